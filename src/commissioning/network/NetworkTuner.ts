import { observable, runInAction } from 'mobx';

import { listMainsDevices } from '../../domain/network/radioGraph';
import { getTuning, isTuned } from '../../domain/network/tuning';
import type { CollectionName } from '../../domain/records/collections';
import type { ZoneData } from '../../domain/records/zoneData';
import { isUnicastAddress } from '../../mesh/addresses';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { IncomingMessage } from '../../mesh/messages';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';
import type { SyncEngine } from '../sync/SyncEngine';
import { countReplyHops } from './countReplyHops';
import { TrafficMonitor } from './TrafficMonitor';
import { TuningRun, type TuningStage } from './TuningRun';

/** Up to this many mains-powered nodes can all relay without crowding the air. */
const MAX_UNTUNED_NODE_COUNT = 40;
/** A reply over more hops leaves TTL 12 too little margin, so that even a small zone is tuned. */
const MAX_UNTUNED_HOP_COUNT = 8;
/** A run starts this long after the last change, so that a series of edits is tuned once. */
const START_DELAY_MS = 10_000;
/** The records that say who publishes to whom. */
const TUNED_COLLECTIONS: CollectionName[] = ['nodes', 'devices', 'groups', 'bindings', 'scenes'];

/** Changes when a mains-powered node is added, removed or regrouped. */
function describeLayout(data: ZoneData): string {
  return listMainsDevices(data)
    .map(({ nodeId, groupIds }) => `${nodeId}:${groupIds[0]}`)
    .join();
}

/** Starts a `TuningRun` in the background after each connection, and after each change that may need one. */
export class NetworkTuner {
  private readonly stageBox = observable.box<TuningStage | null>(null);
  private readonly isIdleBox = observable.box(true);
  private readonly failedNodeIds = new Set<string>();
  /** A node that ignores Heartbeats answers other requests, so each is tried again once per connection. */
  private readonly retriedNodeIds = new Set<string>();
  private readonly traffic: TrafficMonitor;
  private readonly subscriptions: Unsubscribe[];
  private cancelStart: CancelTimer | null = null;
  /** Set during a run. */
  private abortController: AbortController | null = null;
  private isRunDue = false;
  private hasLongPath = false;
  /** As at the start of the last run that finished, or else when the zone was opened. */
  private tunedLayout: string;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    /** Tuning waits while this returns true, which leaves the proxy to other work. */
    private readonly isSuspended: () => boolean,
  ) {
    const { document, transport } = context;
    this.tunedLayout = describeLayout(document.data);
    this.traffic = new TrafficMonitor(context);
    this.subscriptions = [
      () => this.traffic.dispose(),
      transport.onConnectionState(() => {
        this.abortController?.abort();
        this.failedNodeIds.clear();
        this.retriedNodeIds.clear();
        this.scheduleRun();
      }),
      document.onChange(({ origin, changed }) => {
        // A run would replace the merged tuning with one that it derived before the merge.
        if (origin === 'import') this.abortController?.abort();
        if (
          origin === 'import' ||
          changed.some(({ collection }) => TUNED_COLLECTIONS.includes(collection))
        )
          this.scheduleRun();
      }),
      transport.onMessage((message) => {
        this.retryFailedNode(message);
        this.detectLongPath(message);
      }),
    ];
  }

  /** Null while nothing is being measured or written. */
  get stage(): TuningStage | null {
    return this.stageBox.get();
  }

  /** False while a run is in progress or about to start. */
  get isIdle(): boolean {
    return this.isIdleBox.get();
  }

  /** True while closing the zone would leave a tuning unmade, outdated, half written or unverified. */
  get isUnfinished(): boolean {
    if (this.isIdle) return false;
    if (this.stage !== null) return true;
    const { data } = this.context.document;
    if (!isTuned(data)) return this.needsTuning();
    return (
      getTuning(data).unverifiedAddresses.length > 0 || describeLayout(data) !== this.tunedLayout
    );
  }

  scheduleRun(): void {
    this.cancelStart?.();
    this.isRunDue = this.context.transport.getConnectionState() === 'connected';
    this.updateIdleState();
    if (!this.isRunDue || this.abortController) return;
    this.cancelStart = this.context.clock.startTimer(START_DELAY_MS, () => void this.run());
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.isRunDue = false;
    this.cancelStart?.();
    this.abortController?.abort();
  }

  private retryFailedNode({ src }: IncomingMessage): void {
    if (this.failedNodeIds.size === 0) return;
    const nodeId = this.context.document.findDeviceByAddress(src)?.nodeId ?? '';
    if (this.retriedNodeIds.has(nodeId) || !this.failedNodeIds.delete(nodeId)) return;
    this.retriedNodeIds.add(nodeId);
    this.scheduleRun();
  }

  private detectLongPath(message: IncomingMessage): void {
    const { document, statuses } = this.context;
    if (this.hasLongPath || isTuned(document.data) || !isUnicastAddress(message.dst)) return;
    const device = document.findDeviceByAddress(message.src);
    const hopCount = device && countReplyHops(statuses.get(device.id), message);
    if ((hopCount ?? 0) <= MAX_UNTUNED_HOP_COUNT) return;
    if (!this.needsTuning()) this.scheduleRun();
    this.hasLongPath = true;
  }

  private updateIdleState(): void {
    runInAction(() => this.isIdleBox.set(this.abortController === null && !this.isRunDue));
  }

  private needsTuning(): boolean {
    const { data } = this.context.document;
    const managedDevices = listMainsDevices(data).filter(({ node }) => node.isManaged);
    return isTuned(data) || this.hasLongPath || managedDevices.length > MAX_UNTUNED_NODE_COUNT;
  }

  private async run(): Promise<void> {
    this.isRunDue = false;
    if (!this.needsTuning()) return this.updateIdleState();
    const abortController = new AbortController();
    const { signal } = abortController;
    this.abortController = abortController;
    const layout = describeLayout(this.context.document.data);
    try {
      await new TuningRun(this.context, this.sync, {
        signal,
        failedNodeIds: this.failedNodeIds,
        traffic: this.traffic,
        isSuspended: this.isSuspended,
        onStage: (stage) => runInAction(() => this.stageBox.set(stage)),
      }).run();
      this.tunedLayout = layout;
    } catch (error) {
      if (!hasMeshErrorCode(error, 'cancelled', 'disconnected', 'bluetoothUnavailable'))
        this.context.logger.error('Network tuning failed', { error: String(error) });
    }
    // Ends the requests that are still queued after a failure.
    abortController.abort();
    this.abortController = null;
    runInAction(() => this.stageBox.set(null));
    this.updateIdleState();
    if (this.isRunDue) this.scheduleRun();
  }
}
