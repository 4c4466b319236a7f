import { observable, runInAction } from 'mobx';

import type { SyncEngine } from '../commissioning/sync/SyncEngine';
import { applyTakeOver } from '../commissioning/takeOver/applyTakeOver';
import { readNode } from '../commissioning/takeOver/readNode';
import type { ZoneContext } from '../commissioning/zoneContext';
import { isBatteryPowered } from '../domain/devices/capabilities';
import type { Device } from '../domain/records/schemas';
import { listNodeDevices, listPrimaryDevices } from '../domain/records/selectors';
import { createNote, mergeNotes } from '../domain/takeOver/notes';
import { proposeTakeOver, type TakeOverProposal } from '../domain/takeOver/proposeTakeOver';
import type { DeviceReading, ReadFailure } from '../domain/takeOver/reading';
import { hasMeshErrorCode } from '../mesh/errors';
import { forEachConcurrently } from '../runtime/concurrency';
import type { Unsubscribe } from '../runtime/Emitter';

const CONCURRENT_READ_COUNT = 16;

/** The counts are of devices. */
export type TakeOverState =
  | { status: 'idle' }
  | { status: 'reading' | 'stopped' | 'interrupted'; readCount: number; totalCount: number }
  | { status: 'preview'; proposal: TakeOverProposal; hasUnreadDevices: boolean };

/** Reads the devices that another app has set up, and takes them over as its preview says. */
export class TakeOverStore {
  private readonly stateBox = observable.box<TakeOverState>({ status: 'idle' }, { deep: false });
  /** By node ID. */
  private readonly results = new Map<string, DeviceReading[] | ReadFailure>();
  private readonly unsubscribe: Unsubscribe;
  private selectedNodeId: string | undefined;
  private abortController = new AbortController();

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
  ) {
    this.unsubscribe = context.document.onChange(() => {
      if (this.state.status === 'preview') this.showPreview();
    });
  }

  get state(): TakeOverState {
    return this.stateBox.get();
  }

  /**
   * Reads the node of `deviceId`, or else every unmanaged node, unless it has been read since the last
   * `reset`. Never rejects.
   */
  async readDevices(deviceId?: string): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const { document, logger } = this.context;
    this.selectedNodeId = deviceId && (document.data.devices.get(deviceId)?.nodeId ?? deviceId);
    const selected = this.listSelectedNodes();
    // A battery device that the user has just woken soon sleeps again.
    const pending = selected
      .filter(({ id }) => !Array.isArray(this.results.get(id)))
      .sort((first, second) => Number(isBatteryPowered(second)) - Number(isBatteryPowered(first)));
    const totalCount = this.countDevices(selected);
    let readCount = totalCount - this.countDevices(pending);
    this.setState({ status: 'reading', readCount, totalCount });
    try {
      await forEachConcurrently(pending, CONCURRENT_READ_COUNT, async (device) => {
        if (signal.aborted) return;
        const result = await this.tryReading(device, signal);
        if (signal.aborted) return;
        this.results.set(device.id, result);
        readCount += this.countDevices([device]);
        this.setState({ status: 'reading', readCount, totalCount });
      });
      if (!signal.aborted) this.showPreview();
    } catch (error) {
      if (signal.aborted) return;
      this.abortController.abort();
      logger.warn('Reading for a take-over was interrupted', { error: String(error) });
      this.setState({ status: 'interrupted', readCount, totalCount });
    }
  }

  /** Keeps what has been read. */
  stop(): void {
    this.abortController.abort();
    if (this.state.status === 'reading') this.setState({ ...this.state, status: 'stopped' });
  }

  /** Does what the preview says. Throws a `RuleError` if the lights cannot hold the result. */
  confirm(): void {
    const { state } = this;
    if (state.status !== 'preview') throw new Error(`No preview with status=${state.status}`);
    runInAction(() => {
      applyTakeOver(this.context, this.sync, state.proposal);
      this.reset();
    });
  }

  /** Discards the readings, which another app or phone may outdate. */
  reset(): void {
    this.abortController.abort();
    this.results.clear();
    this.setState({ status: 'idle' });
  }

  dispose(): void {
    this.reset();
    this.unsubscribe();
  }

  /** Their primary devices. */
  private listSelectedNodes(): Device[] {
    return listPrimaryDevices(this.context.document.data).filter(
      ({ node }) =>
        !node.isManaged && node.state === 'active' && node.id === (this.selectedNodeId ?? node.id),
    );
  }

  private countDevices(primaryDevices: Device[]): number {
    const { data } = this.context.document;
    return primaryDevices.flatMap(({ nodeId }) => listNodeDevices(data, nodeId)).length;
  }

  private async tryReading(
    device: Device,
    signal: AbortSignal,
  ): Promise<DeviceReading[] | ReadFailure> {
    try {
      return await readNode(this.context, device.nodeId, signal);
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout', 'refused')) throw error;
      const fields = { address: device.node.unicastAddress, error: String(error) };
      this.context.logger.warn('Device was not read for a take-over', fields);
      if (hasMeshErrorCode(error, 'refused')) return 'refused';
      return isBatteryPowered(device) ? 'asleep' : 'notResponding';
    }
  }

  private showPreview(): void {
    const { document, statuses } = this.context;
    const readings = new Map<string, DeviceReading>();
    const failures = [];
    for (const { nodeId } of this.listSelectedNodes()) {
      const result = this.results.get(nodeId) ?? 'notResponding';
      if (Array.isArray(result)) result.forEach((each) => readings.set(each.device.id, each));
      else failures.push(createNote({ kind: result }, ...listNodeDevices(document.data, nodeId)));
    }
    const proposal = proposeTakeOver(document.data, readings, (id) => statuses.get(id));
    this.setState({
      status: 'preview',
      proposal: { ...proposal, notes: [...mergeNotes(failures), ...proposal.notes] },
      hasUnreadDevices: failures.length > 0,
    });
  }

  private setState(state: TakeOverState): void {
    runInAction(() => this.stateBox.set(state));
  }
}
