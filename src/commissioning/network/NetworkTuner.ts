import { observable, reaction, runInAction } from 'mobx';

import { listMainsDevices } from '../../domain/network/radioGraph';
import { getTuning, isTuned } from '../../domain/network/tuning';
import type { CollectionName } from '../../domain/records/collections';
import type { Device } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import { isUnicastAddress } from '../../mesh/addresses';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { IncomingMessage } from '../../mesh/messages';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { countReplyHops } from './countReplyHops';
import { HopMonitor } from './HopMonitor';
import type { SurveyHost, TuningStage } from './Surveyor';
import { TrafficMonitor } from './TrafficMonitor';
import { tuneGroups } from './tuneGroups';
import { TuningRun } from './TuningRun';
import { verifyGroups } from './verifyGroups';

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
    .map(({ nodeId, groupIds }) => `${nodeId}:${groupIds}`)
    .join();
}

/** These stay in force while a new light is unmeasured, so they may not reach it. */
function hasBatteryTtls({ groupTtls }: ZoneData): boolean {
  return [...groupTtls.values()].some(({ batteryTtls }) => Object.keys(batteryTtls).length > 0);
}

export interface TunerHost {
  sync: SyncEngine;
  /** Observable. */
  isAdding(): boolean;
  /** Tuning waits while this returns true, which leaves the proxy to other work. */
  isSuspended(): boolean;
}

/**
 * Runs in the background after each connection, and after each change that may need it. A run looks for
 * moved groups, gives the groups their TTLs, and then, in a zone that needs it, chooses the relays.
 */
export class NetworkTuner {
  private readonly stageBox = observable.box<TuningStage | null>(null);
  private readonly isIdleBox = observable.box(true);
  private readonly failedNodeIds = new Set<string>();
  /** A node that ignores Heartbeats answers other requests, so each is tried again once per connection. */
  private readonly retriedNodeIds = new Set<string>();
  private readonly traffic: TrafficMonitor;
  private readonly hops: HopMonitor;
  private readonly subscriptions: Unsubscribe[];
  private cancelStart: CancelTimer | null = null;
  /** Set during a run. */
  private abortController: AbortController | null = null;
  private isRunDue = false;
  private hasLongPath = false;
  /** As at the start of the last run that finished, or else when the zone was opened. */
  private tunedLayout: string;
  /** The devices as they were when the zone was opened. */
  private readonly openedDevices: ReadonlyMap<string, Device>;

  constructor(
    private readonly context: ZoneContext,
    private readonly host: TunerHost,
  ) {
    const { document, transport } = context;
    this.tunedLayout = describeLayout(document.data);
    this.openedDevices = new Map(document.data.devices);
    this.traffic = new TrafficMonitor(context);
    this.hops = new HopMonitor(context);
    this.subscriptions = [
      () => this.traffic.dispose(),
      transport.onConnectionState(() => {
        this.abortController?.abort();
        this.failedNodeIds.clear();
        this.retriedNodeIds.clear();
        this.hops.reset();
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
      // New devices' rooms are measured first, and at once, while battery devices are awake.
      reaction(host.isAdding, () => {
        this.abortController?.abort();
        this.scheduleRun(0);
      }),
      transport.onMessage((message) => {
        this.retryFailedNode(message);
        this.recordHopCount(message);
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
    const hasNewLayout = describeLayout(data) !== this.tunedLayout;
    if (!isTuned(data)) return this.needsTuning() || (hasNewLayout && hasBatteryTtls(data));
    return getTuning(data).unverifiedAddresses.length > 0 || hasNewLayout;
  }

  scheduleRun(delayMs = START_DELAY_MS): void {
    const { transport, clock } = this.context;
    this.cancelStart?.();
    this.isRunDue = transport.getConnectionState() === 'connected';
    this.updateIdleState();
    if (this.isRunDue) this.cancelStart = clock.startTimer(delayMs, () => void this.run());
  }

  /** Makes the next run verify that no group has been moved since it was measured. */
  scheduleVerification(): void {
    this.hops.suspectAllGroups();
    this.scheduleRun();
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

  private recordHopCount(message: IncomingMessage): void {
    const { document, statuses } = this.context;
    if (!isUnicastAddress(message.dst)) return;
    const device = document.findDeviceByAddress(message.src);
    const hopCount = device && countReplyHops(statuses.get(device.id), message);
    if (!device || !hopCount) return;
    if (this.hops.recordReply(device, hopCount) && !this.isRunDue) this.scheduleRun();
    if (hopCount <= MAX_UNTUNED_HOP_COUNT || this.hasLongPath || isTuned(document.data)) return;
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

  /** In a small zone, a room without TTLs is measured once it gains a device, so that opening starts no work. */
  private listDueGroupIds(): string[] {
    const { devices, groups, groupTtls } = this.context.document.data;
    if (this.needsTuning()) return [...groups.keys()];
    const listJoinedIds = ({ id, groupIds }: Device): string[] =>
      groupIds.filter((groupId) => !this.openedDevices.get(id)?.groupIds.includes(groupId));
    return [...groupTtls.keys(), ...[...devices.values()].flatMap(listJoinedIds)];
  }

  private async tuneZone(signal: AbortSignal): Promise<void> {
    const surveyHost: SurveyHost = {
      signal,
      failedNodeIds: this.failedNodeIds,
      traffic: this.traffic,
      isSuspended: this.host.isSuspended,
      // A small zone's few seconds of work are not shown.
      onStage: (stage) => runInAction(() => this.stageBox.set(this.needsTuning() ? stage : null)),
    };
    await verifyGroups(this.context, surveyHost, this.hops);
    await tuneGroups(this.context, surveyHost, {
      listDueGroupIds: () => this.listDueGroupIds(),
      willChooseRelays: this.needsTuning(),
    });
    if (this.needsTuning()) await new TuningRun(this.context, this.host.sync, surveyHost).run();
  }

  private async run(): Promise<void> {
    // The end of the present run starts the next.
    if (this.abortController) return;
    this.isRunDue = false;
    const abortController = new AbortController();
    this.abortController = abortController;
    const layout = describeLayout(this.context.document.data);
    try {
      await this.tuneZone(abortController.signal);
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
    if (this.isRunDue) this.scheduleRun(0);
  }
}
