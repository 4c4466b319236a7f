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
import { runSteps, runWhile, type Steps } from '../runtime/steps';

const CONCURRENT_READ_COUNT = 16;

/** The counts are of devices. */
export type TakeOverState =
  | { status: 'idle' }
  | { status: 'reading' | 'stopped' | 'interrupted'; readCount: number; totalCount: number }
  | {
      status: 'preview';
      proposal: TakeOverProposal;
      hasUnreadDevices: boolean;
      /** The zone has changed, and the next preview is being computed. */
      isOutdated: boolean;
    };

/** Reads the devices that another app has set up, and takes them over as its preview says. */
export class TakeOverStore {
  private readonly stateBox = observable.box<TakeOverState>({ status: 'idle' }, { deep: false });
  /** By node ID. */
  private readonly results = new Map<string, DeviceReading[] | ReadFailure>();
  private readonly unsubscribe: Unsubscribe;
  private selectedNodeId: string | undefined;
  private abortController = new AbortController();
  /** Since the computation of the preview began. */
  private hasZoneChanged = false;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
  ) {
    this.unsubscribe = context.document.onChange(() => this.handleZoneChange());
  }

  get state(): TakeOverState {
    return this.stateBox.get();
  }

  /**
   * Reads the node of `deviceId`, or else every unmanaged node, unless it has been read since the last
   * `reset`. Never rejects.
   */
  async readDevices(deviceId?: string): Promise<void> {
    const signal = this.restartWork();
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
      await this.showPreview(signal);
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
    if (state.status !== 'preview' || state.isOutdated)
      throw new Error(`No current preview with status=${state.status}`);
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

  /** Aborts the reading or the preview that is under way, and returns the signal for the next. */
  private restartWork(): AbortSignal {
    this.abortController.abort();
    this.abortController = new AbortController();
    return this.abortController.signal;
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

  /** Starts over when the zone changes between two steps. */
  private async showPreview(signal: AbortSignal): Promise<void> {
    const isCurrent = (): boolean => !signal.aborted && !this.hasZoneChanged;
    while (!signal.aborted) {
      this.hasZoneChanged = false;
      const preview = await runSteps(this.context.clock, runWhile(this.createPreview(), isCurrent));
      if (preview && isCurrent()) return this.setState(preview);
    }
  }

  private handleZoneChange(): void {
    this.hasZoneChanged = true;
    const { state } = this;
    if (state.status !== 'preview' || state.isOutdated) return;
    this.setState({ ...state, isOutdated: true });
    // The readings are kept, so only the preview is computed again.
    this.showPreview(this.restartWork()).catch((error: unknown) => {
      this.context.logger.error('Take-over preview failed', { error: String(error) });
    });
  }

  private *createPreview(): Steps<TakeOverState> {
    const { document, statuses, random, clock } = this.context;
    const readings = new Map<string, DeviceReading>();
    const failures = [];
    for (const { nodeId } of this.listSelectedNodes()) {
      const result = this.results.get(nodeId) ?? 'notResponding';
      if (Array.isArray(result)) result.forEach((each) => readings.set(each.device.id, each));
      else failures.push(createNote({ kind: result }, ...listNodeDevices(document.data, nodeId)));
    }
    const proposal = yield* proposeTakeOver(document.data, readings, {
      installationId: document.installationId,
      random,
      timeMs: clock.getTimeMs(),
      getStatus: (id) => statuses.get(id),
    });
    return {
      status: 'preview',
      proposal: { ...proposal, notes: [...mergeNotes(failures), ...proposal.notes] },
      hasUnreadDevices: failures.length > 0,
      isOutdated: false,
    };
  }

  private setState(state: TakeOverState): void {
    runInAction(() => this.stateBox.set(state));
  }
}
