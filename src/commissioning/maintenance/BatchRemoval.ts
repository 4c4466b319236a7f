import { observable, runInAction } from 'mobx';

import { listDevicesRemovedWith } from '../../domain/edits/removalEdits';
import type { Device } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import type { RequestOptions } from '../../mesh/transport';
import { forEachConcurrently } from '../../runtime/concurrency';
import { createPingRequest } from '../live/stateRequests';
import { listAnsweringNodes } from '../network/listAnsweringNodes';
import type { ZoneContext } from '../zoneContext';
import type { DeviceRemoval, RemovalState } from './DeviceRemoval';

/** `kept`: the batch was stopped before the device's turn, or its removal was cancelled. */
export type BatchState = 'waiting' | RemovalState | 'removed' | 'forced' | 'kept';

const CONCURRENT_REQUEST_COUNT = 12;
const PING_TIMEOUT_MS = 3000;
/** 0 reaches only the proxy, 1 is prohibited, and each further one crosses one more relay. */
const RING_TTLS = [0, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const RING_TIMEOUT_MS = 1500;

/** Removes several devices, and keeps the result of each until the next batch. */
export class BatchRemoval {
  private readonly devicesBox = observable.box<Device[]>([], { deep: false });
  private readonly forcedIds = observable.set<string>();
  private readonly status = observable.box<'idle' | 'running' | 'stopping'>('idle');
  private abortController: AbortController | undefined;

  constructor(
    private readonly context: ZoneContext,
    private readonly removal: DeviceRemoval,
  ) {}

  /** As they were at the start, with those that are removed with the chosen ones. */
  get devices(): Device[] {
    return this.devicesBox.get();
  }

  get isRunning(): boolean {
    return this.status.get() !== 'idle';
  }

  get isStopping(): boolean {
    return this.status.get() === 'stopping';
  }

  /** The devices that are still in the zone. */
  get remainingDevices(): Device[] {
    return this.devices.flatMap(({ id }) => this.context.document.data.devices.get(id) ?? []);
  }

  getState(deviceId: string): BatchState {
    if (!this.context.document.data.devices.has(deviceId)) {
      return this.forcedIds.has(deviceId) ? 'forced' : 'removed';
    }
    return this.removal.getState(deviceId) ?? (this.isRunning ? 'waiting' : 'kept');
  }

  /** Does nothing while another batch runs. */
  async start(deviceIds: string[]): Promise<void> {
    if (this.isRunning) return;
    const { data } = this.context.document;
    const chosen = deviceIds.map((id) => getRecord(data, 'devices', id));
    runInAction(() => {
      this.devicesBox.set(listDevicesRemovedWith(data, chosen));
      this.forcedIds.clear();
    });
    await this.run(chosen.filter(({ kinetic }) => kinetic));
  }

  async retry(): Promise<void> {
    if (!this.isRunning) await this.run([]);
  }

  /** A reset that has been sent is awaited. */
  stop(): void {
    this.abortController?.abort();
    if (this.isRunning) runInAction(() => this.status.set('stopping'));
  }

  forceRemoveRemaining(): void {
    const devices = this.remainingDevices;
    for (const { id } of this.listRemainingPrimaries()) this.removal.forceRemove(id);
    runInAction(() => devices.forEach(({ id }) => this.forcedIds.add(id)));
  }

  keepRemaining(): void {
    for (const { id } of this.listRemainingPrimaries()) this.removal.cancel(id);
  }

  dispose(): void {
    this.stop();
  }

  private listRemainingPrimaries(): Device[] {
    return this.remainingDevices.filter(({ outputIndex }) => outputIndex === 0);
  }

  /**
   * A reset node stops relaying. So the nodes that answer are reset last, one at a time, and from
   * the farthest to the nearest.
   */
  private async run(kineticSwitches: Device[]): Promise<void> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const removeDevice = async ({ id }: Device): Promise<void> => {
      if (!signal.aborted && this.context.document.data.devices.has(id))
        await this.removal.remove(id);
    };
    this.keepRemaining();
    runInAction(() => this.status.set('running'));
    try {
      for (const device of kineticSwitches) await removeDevice(device);
      const primaries = this.listRemainingPrimaries();
      const answering = await this.listAnswering(primaries, { signal, timeoutMs: PING_TIMEOUT_MS });
      const silent = primaries.filter((device) => !answering.includes(device));
      await forEachConcurrently(silent, CONCURRENT_REQUEST_COUNT, removeDevice);
      const farthestFirst = await this.sortFarthestFirst(answering, signal);
      for (const device of farthestFirst) await removeDevice(device);
      // A node that lost its relay can become the proxy, now that the previous proxy is gone.
      await forEachConcurrently(farthestFirst, CONCURRENT_REQUEST_COUNT, removeDevice);
    } finally {
      this.abortController.abort();
      runInAction(() => this.status.set('idle'));
    }
  }

  /** A node's distance is the lowest TTL at which it answers. */
  private async sortFarthestFirst(devices: Device[], signal: AbortSignal): Promise<Device[]> {
    let farther = devices;
    const nearer: Device[] = [];
    for (const ttl of RING_TTLS) {
      if (farther.length < 2) break;
      const ring = await this.listAnswering(farther, { signal, timeoutMs: RING_TIMEOUT_MS }, ttl);
      farther = farther.filter((device) => !ring.includes(device));
      nearer.unshift(...ring);
    }
    return [...farther, ...nearer];
  }

  private listAnswering(
    devices: Device[],
    options: RequestOptions,
    ttl?: number,
  ): Promise<Device[]> {
    return listAnsweringNodes(devices, CONCURRENT_REQUEST_COUNT, (device) =>
      this.context.transport.request({ ...createPingRequest(device), ttl }, options),
    );
  }
}
