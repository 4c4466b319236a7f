import { observable, runInAction } from 'mobx';

import { listDevicesRemovedWith } from '../../domain/edits/removalEdits';
import type { Device } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import { MeshError } from '../../mesh/errors';
import { forEachConcurrently } from '../../runtime/concurrency';
import { createPingRequest } from '../live/stateRequests';
import type { ZoneContext } from '../zoneContext';
import type { DeviceRemoval, RemovalState } from './DeviceRemoval';

/** `kept`: the batch was stopped before the device's turn, or its removal was cancelled. */
export type BatchState = 'waiting' | RemovalState | 'removed' | 'forced' | 'kept';

const CONCURRENT_PING_COUNT = 4;
const PING_TIMEOUT_MS = 3000;
const CONCURRENT_SILENT_COUNT = 12;

/** Removes several devices, and keeps the result of each until the next batch. */
export class BatchRemoval {
  private readonly devicesBox = observable.box<Device[]>([], { deep: false });
  private readonly forcedIds = observable.set<string>();
  private readonly abortController = observable.box<AbortController | null>(null, { deep: false });

  constructor(
    private readonly context: ZoneContext,
    private readonly removal: DeviceRemoval,
  ) {}

  /** As they were at the start, with those that are removed with the chosen ones. */
  get devices(): Device[] {
    return this.devicesBox.get();
  }

  get isRunning(): boolean {
    return this.abortController.get() !== null;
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
    this.abortController.get()?.abort();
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
    const abortController = new AbortController();
    const { signal } = abortController;
    const removeDevice = async ({ id }: Device): Promise<void> => {
      if (!signal.aborted && this.context.document.data.devices.has(id))
        await this.removal.remove(id);
    };
    this.keepRemaining();
    runInAction(() => this.abortController.set(abortController));
    try {
      for (const device of kineticSwitches) await removeDevice(device);
      const primaries = this.listRemainingPrimaries();
      const replyTimesMs = await this.measureReplyTimes(primaries, signal);
      const silent = primaries.filter((device) => !replyTimesMs.has(device));
      await forEachConcurrently(silent, CONCURRENT_SILENT_COUNT, removeDevice);
      const slowestFirst = [...replyTimesMs].sort(([, first], [, second]) => second - first);
      for (const [device] of slowestFirst) await removeDevice(device);
    } finally {
      abortController.abort();
      runInAction(() => this.abortController.set(null));
    }
  }

  /** Leaves out the devices that do not answer. */
  private async measureReplyTimes(
    devices: Device[],
    signal: AbortSignal,
  ): Promise<Map<Device, number>> {
    const { transport, clock } = this.context;
    const replyTimesMs = new Map<Device, number>();
    await forEachConcurrently(devices, CONCURRENT_PING_COUNT, async (device) => {
      const startMs = clock.getMonotonicTimeMs();
      try {
        await transport.request(createPingRequest(device), { signal, timeoutMs: PING_TIMEOUT_MS });
        replyTimesMs.set(device, clock.getMonotonicTimeMs() - startMs);
      } catch (error) {
        if (!(error instanceof MeshError)) throw error;
      }
    });
    return replyTimesMs;
  }
}
