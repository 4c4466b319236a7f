import { isBatteryPowered } from '../../domain/devices/capabilities';
import { getSettingsHolderId } from '../../domain/kinetic/receivers';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Device } from '../../domain/records/schemas';
import { getRecord, listNodeDevices } from '../../domain/records/selectors';
import type { SettingSubject } from '../../domain/settings/setting';
import {
  markUnknown,
  rejectDeviceValues,
  type SettingDifference,
} from '../../domain/settings/settingState';
import type { Unsubscribe } from '../../runtime/Emitter';
import { isKnownReset } from '../health/noResponse';
import type { ZoneContext } from '../zoneContext';
import { DeviceSyncer, type SettingFilter } from './DeviceSyncer';
import { FlashChecks } from './FlashChecks';
import { LastSync, readLastSyncedAt } from './LastSync';
import { PassScheduler, type PassType } from './PassScheduler';
import { RefreshQueue } from './RefreshQueue';
import { runScheduledPass } from './scheduledPass';
import {
  createSyncProgress,
  createUnsyncedProgress,
  type SyncCounts,
  type SyncProgress,
} from './syncProgress';
import type { SyncStep } from './syncSteps';
import { UpdateTrigger } from './UpdateTrigger';
import { ZonePlans } from './ZonePlans';
import { ZoneProgress } from './ZoneProgress';

export function isSyncable(device: Device | undefined): device is Device {
  return device?.node.state === 'active' && device.node.isManaged && !device.kinetic;
}

/**
 * Brings every device to the settings that the zone plans for it. Each setting goes to its node by
 * unicast: the status is the confirmation, so a group message first would only add traffic.
 */
export class SyncEngine {
  readonly updates: UpdateTrigger;
  readonly progress: ZoneProgress;
  private readonly plans: ZonePlans;
  private readonly flashChecks: FlashChecks;
  private readonly scheduler: PassScheduler;
  private readonly syncers = new Map<string, DeviceSyncer>();
  private readonly refreshQueue: RefreshQueue;
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];
  private readonly lastSync: LastSync;

  constructor(private readonly context: ZoneContext) {
    const { document, transport, clock } = context;
    const refreshLater = (deviceId: string): void => this.refreshQueue.add(deviceId);
    this.lastSync = new LastSync(context);
    this.progress = new ZoneProgress(clock);
    this.plans = new ZonePlans(() => document.data, refreshLater);
    this.updates = new UpdateTrigger(context, () => this.plans.update().index, refreshLater);
    this.flashChecks = new FlashChecks(context, {
      getPlan: (device) => this.plans.getPlan(device),
      onCheckFailed: (deviceId, subjects) =>
        this.invalidate(deviceId, subjects, { mustRead: true }),
    });
    this.scheduler = new PassScheduler(clock, {
      canStart: () => this.canSend,
      countWaitingPasses: () => context.storingSlots.waitingCount,
      runPass: (deviceId, type) => this.runPass(deviceId, type),
      onDue: refreshLater,
    });
    this.refreshQueue = new RefreshQueue(clock, {
      startBatch: () => this.plans.update(),
      onDelayed: (deviceIds) => this.progress.markStale(deviceIds),
      refreshDevice: (deviceId) => this.refreshDevice(deviceId),
      finishBatch: (isQueueEmpty) => {
        this.scheduler.startPasses();
        if (!isQueueEmpty) return;
        this.updates.clearCauses();
        this.lastSync.storeIfSaved(this.counts);
      },
      isSyncing: (deviceId) =>
        this.scheduler.isRunning(deviceId) || (this.canSend && this.scheduler.isQueued(deviceId)),
    });
    this.subscriptions = [
      document.onChange((event) => {
        const { origin, changed, hasZoneChanged } = event;
        if (origin === 'import') this.handleMerge();
        else if (hasZoneChanged) this.plans.discardAll();
        this.plans.recordChanges(changed);
        this.updates.recordChange(event);
        this.refreshQueue.scheduleBatch();
      }),
      transport.onConnectionState((state) => {
        if (state === 'connected') this.retry();
        this.refreshQueue.scheduleBatch();
      }),
      context.findings.onChange(({ id, kind }) => {
        if (kind !== 'noResponse') return;
        for (const device of listNodeDevices(document.data, id)) refreshLater(device.id);
      }),
      transport.onMessage(({ src }) => {
        const deviceId = document.findDeviceByAddress(src)?.id;
        const wasUnresponsive =
          deviceId && this.scheduler.getFailureCause(deviceId) === 'notResponding';
        if (wasUnresponsive) this.scheduler.endBackoff(deviceId);
      }),
    ];
    this.plans.discardAll();
  }

  get counts(): SyncCounts {
    return this.progress.counts;
  }

  get unsavedDeviceIds(): string[] {
    return [...this.progress.listDeviceIds('failed'), ...this.progress.listDeviceIds('waiting')];
  }

  get outdatedDeviceIds(): string[] {
    return this.progress.listDeviceIds('outdated');
  }

  /** The last time at which `counts.saved` reached `counts.total`. */
  get lastSyncedAt(): number | null {
    return readLastSyncedAt(this.context.document.local);
  }

  /** A kinetic switch has the progress of the device that receives it. */
  getProgress(deviceId: string): SyncProgress {
    return this.progress.get(getSettingsHolderId(this.context.document.data, deviceId));
  }

  /** With `isRelevantStep`, a device counts as saved once none of those steps is pending. */
  countDevices(
    deviceIds: Iterable<string>,
    isRelevantStep?: (step: SyncStep) => boolean,
  ): SyncCounts {
    return this.progress.count({ deviceIds: this.listHolderIds(deviceIds), isRelevantStep });
  }

  /** For an outdated device, its legacy settings. */
  getPlan(deviceId: string): DevicePlan | undefined {
    const device = this.context.document.data.devices.get(deviceId);
    return device && this.getSyncer(deviceId).getPlanInEffect(device);
  }

  retry(deviceIds: Iterable<string> = this.scheduler.listFailedDeviceIds()): void {
    for (const deviceId of this.listHolderIds(deviceIds)) this.scheduler.endBackoff(deviceId);
  }

  /** Stores `subjects` as `unknown`, so that they are written again, after a crash too. */
  invalidate(
    deviceId: string,
    subjects: readonly SettingSubject[],
    options?: { mustRead: true },
  ): void {
    this.context.statuses.updateSettings(deviceId, (states) =>
      markUnknown(states, subjects, options),
    );
    this.refreshQueue.add(deviceId);
  }

  /** Resolves to the resume function once nothing is being sent to the devices. */
  pauseDevices(deviceIds: readonly string[]): Promise<() => void> {
    for (const deviceId of deviceIds) this.context.storingSlots.withdrawRequest(deviceId);
    return this.scheduler.pause(deviceIds);
  }

  /** Runs a short `task` ahead of the device's pending steps. Unlike a pause, it delays `waitForDevices`. */
  async runBeforeSync(deviceId: string, task: () => Promise<void>): Promise<void> {
    const resumeSync = await this.pauseDevices([deviceId]);
    await this.scheduler.runExclusively(deviceId, task).finally(resumeSync);
  }

  isPaused(deviceId: string): boolean {
    return this.scheduler.isPaused(deviceId);
  }

  /** Resolves when nothing more can be sent to the devices now, whether or not they are saved. */
  async waitForDevices(deviceIds: readonly string[]): Promise<SyncCounts> {
    await this.refreshQueue.waitUntilIdle(this.listHolderIds(deviceIds));
    return this.countDevices(deviceIds);
  }

  waitForZone(): Promise<SyncCounts> {
    return this.waitForDevices([...this.context.document.data.devices.keys()]);
  }

  /** Sends the difference to a device that is being added or is paused. Rejects when it is not confirmed. */
  configureDevice(
    deviceId: string,
    canRun: (step: SyncStep) => boolean = () => true,
  ): Promise<void> {
    return this.scheduler.runExclusively(deviceId, async () => {
      const device = getRecord(this.context.document.data, 'devices', deviceId);
      await this.getSyncer(deviceId).runPass(device, {
        request: { signal: this.abortController.signal },
        canRun,
        onProgress: () => this.lastSync.recordConfirmation(),
      });
    });
  }

  /** Reads the device's settings. Differences stay in its state until `repair` or an edit ends them. */
  readBack(
    deviceId: string,
    signal = this.abortController.signal,
    isIncluded: SettingFilter = () => true,
  ): Promise<SettingDifference[]> {
    return this.scheduler.runExclusively(deviceId, async () => {
      const device = getRecord(this.context.document.data, 'devices', deviceId);
      return this.getSyncer(deviceId).readBack(device, { signal }, isIncluded);
    });
  }

  /** Writes the zone's value of each setting that differs. */
  repair(deviceId: string): void {
    this.context.statuses.updateSettings(deviceId, rejectDeviceValues);
    this.retry([deviceId]);
    this.refreshQueue.add(deviceId);
  }

  dispose(): void {
    this.abortController.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.refreshQueue.dispose();
    this.scheduler.dispose();
    this.flashChecks.dispose();
    this.progress.dispose();
  }

  private get canSend(): boolean {
    const isDisposed = this.abortController.signal.aborted;
    return !isDisposed && this.context.transport.getConnectionState() === 'connected';
  }

  private listHolderIds(deviceIds: Iterable<string>): string[] {
    const { data } = this.context.document;
    return [...new Set([...deviceIds].map((id) => getSettingsHolderId(data, id)))];
  }

  private getSyncer(deviceId: string): DeviceSyncer {
    const syncer =
      this.syncers.get(deviceId) ??
      new DeviceSyncer(deviceId, this.context, this.plans, this.flashChecks);
    this.syncers.set(deviceId, syncer);
    return syncer;
  }

  /** A merge also changes `statuses`, which `ZoneChangeEvent.changed` does not list. */
  private handleMerge(): void {
    for (const deviceId of this.context.document.data.devices.keys()) {
      this.getSyncer(deviceId).recordMerge();
    }
    this.plans.discardAll();
  }

  private refreshDevice(deviceId: string): void {
    const { data, statuses } = this.context.document;
    const device = data.devices.get(deviceId);
    const hasReceiver = getSettingsHolderId(data, deviceId) !== deviceId;
    if (!isSyncable(device)) {
      this.scheduler.enqueue(deviceId, null);
      this.scheduler.clearFailure(deviceId);
      this.progress.set(deviceId, device && createUnsyncedProgress(device, hasReceiver, statuses));
      if (!device) this.syncers.delete(deviceId);
      return;
    }

    const syncer = this.getSyncer(deviceId);
    if (syncer.checkPlanChanged(device)) {
      this.updates.recordPlanChange(deviceId);
      // A switch that has left may have freed its receiver for another.
      for (const { id } of this.plans.update().index.kineticSwitchesByNode.get(deviceId) ?? [])
        this.refreshQueue.add(id);
      this.context.storingSlots.withdrawRequest(deviceId);
      this.scheduler.endBackoff(deviceId);
    }
    const comparison = syncer.compare(device);
    const { steps } = comparison;
    if (steps.length === 0) this.scheduler.clearFailure(deviceId);
    if (steps.every(({ operation }) => operation === 'verify')) {
      this.context.findings.clear(deviceId, 'syncFailed');
      this.context.findings.clear(deviceId, 'repairPending');
    }
    const nextStep = steps.find((step) => syncer.isRunnable(step));
    const passType = nextStep?.operation === 'verify' ? 'verify' : 'write';
    // The plan lacks the settings of an unreadable group, so a pass would undo them.
    const canRun = nextStep !== undefined && !this.context.document.hasOnlyUnreadableGroups(device);
    this.scheduler.enqueue(deviceId, canRun ? passType : null);
    this.progress.set(
      deviceId,
      createSyncProgress(comparison, {
        isRunning: this.scheduler.isRunning(deviceId),
        wasReset: isKnownReset(this.context, device),
        isBatteryPowered: isBatteryPowered(device),
        cause: this.scheduler.getFailureCause(deviceId),
      }),
    );
  }

  private async runPass(deviceId: string, type: PassType): Promise<void> {
    const { context, scheduler, plans } = this;
    const findDevice = (): Device | undefined => context.document.data.devices.get(deviceId);
    const device = findDevice();
    if (!isSyncable(device)) return;
    this.refreshQueue.add(deviceId);
    await runScheduledPass(device, type, {
      context,
      scheduler,
      plans,
      syncer: this.getSyncer(deviceId),
      signal: this.abortController.signal,
      canContinue: () => isSyncable(findDevice()),
      onProgress: () => {
        this.lastSync.recordConfirmation();
        this.refreshQueue.add(deviceId);
      },
    });
  }
}
