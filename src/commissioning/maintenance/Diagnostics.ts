import { observable, runInAction } from 'mobx';

import { hasModel, isBatteryPowered } from '../../domain/devices/capabilities';
import { updateGroup } from '../../domain/edits/groupEdits';
import { findReceiver, isKineticSwitch } from '../../domain/kinetic/receivers';
import type { Device, KineticSwitch, SensorSettings } from '../../domain/records/schemas';
import { findPrimaryGroup, getRecord } from '../../domain/records/selectors';
import type { SettingDifference } from '../../domain/settings/settingState';
import { hasMeshErrorCode } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { forEachConcurrently } from '../../runtime/concurrency';
import { ObservableRecords } from '../../storage/ObservableRecords';
import { createDeviceLink } from '../clients/deviceLink';
import type { LiveState } from '../live/LiveState';
import { createPingRequest, listStateRequests } from '../live/stateRequests';
import { findNoResponseCause } from '../sync/failureCause';
import type { SyncEngine } from '../sync/SyncEngine';
import type { SyncFailureCause } from '../sync/syncProgress';
import { isScheduled } from '../time/scheduledLights';
import { checkLightClock } from '../time/setClocks';
import type { ZoneContext } from '../zoneContext';
import { isBatteryLow, readDetails, readFaults } from './deviceReads';
import { convertToSensorSettings } from './keepDeviceValues';

/** `wasReset`: the device advertises as new, so it has lost its keys and must be added again. */
export type NoResponseCause = 'notResponding' | 'replayListFull' | 'asleep' | 'wasReset';

export type Finding =
  | { kind: 'noResponse'; cause: NoResponseCause }
  | { kind: 'addFailed' }
  /** Another phone gave the same address to an older device. Retrying its add resolves it. */
  | { kind: 'addressConflict' }
  | { kind: 'fault'; faultCodes: number[] }
  /** The controller's timeout has stopped while the light is lit, as after a power cut. */
  | { kind: 'stuckOn' }
  /** It has no time, so its timers and curve are not running. */
  | { kind: 'clockLost' }
  | { kind: 'lowBattery'; batteryPct: number }
  /** Of a kinetic switch: no node publishes for it, or the one that should has a problem. */
  | { kind: 'noReceiver' }
  | { kind: 'receiverProblem'; hostName: string }
  | { kind: 'syncFailed'; cause: SyncFailureCause }
  | {
      kind: 'settingsDiffer';
      differences: readonly SettingDifference[];
      /** What `keepDeviceValues` would give the group; null when only `repair` is possible. */
      deviceSettings: Partial<SensorSettings> | null;
    };

export interface CheckProgress {
  /** `interrupted`: the connection was lost. The findings so far stay. */
  status: 'idle' | 'contacting' | 'readingSettings' | 'finished' | 'stopped' | 'interrupted';
  /** Of the present stage. */
  checkedCount: number;
  totalCount: number;
}

interface CheckResult {
  noResponse: NoResponseCause | null;
  faultCodes: number[];
}

const CONCURRENT_CHECK_COUNT = 12;
/** The findings of a node that may stop it publishing for a kinetic switch. */
const RECEIVER_PROBLEMS: Finding['kind'][] = [
  'noResponse',
  'addFailed',
  'addressConflict',
  'syncFailed',
  'settingsDiffer',
];

/** "Check devices": asks every device, and says what is wrong with each. */
export class Diagnostics {
  private readonly results = new ObservableRecords<CheckResult>();
  private readonly progressBox = observable.box<CheckProgress>(
    { status: 'idle', checkedCount: 0, totalCount: 0 },
    { deep: false },
  );
  private abortController: AbortController | undefined;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
  ) {}

  get progress(): CheckProgress {
    return this.progressBox.get();
  }

  get isChecking(): boolean {
    return this.progress.status === 'contacting' || this.progress.status === 'readingSettings';
  }

  /** Everything that is known to be wrong with the device, from a check or from normal use. */
  listFindings(deviceId: string): Finding[] {
    const device = this.context.document.data.devices.get(deviceId);
    if (!device) return [];
    if (isKineticSwitch(device)) return this.listSwitchFindings(device);
    if (device.node.hasAddressConflict) return [{ kind: 'addressConflict' }];
    if (device.node.state === 'failed') return [{ kind: 'addFailed' }];
    const { cause, differences, heldSteps } = this.sync.getProgress(deviceId);
    // A status is loaded on first use, and loading every device's would delay opening the zone.
    const hasBattery = hasModel(device, ModelId.batteryServer);
    const batteryPct = hasBattery ? this.context.statuses.get(deviceId).batteryPct : null;
    const faultCodes = this.results.get(device.nodeId)?.faultCodes ?? [];
    const noResponseCause = this.findKnownNoResponseCause(device);

    const findings: Finding[] = [];
    if (noResponseCause) findings.push({ kind: 'noResponse', cause: noResponseCause });
    else if (cause) findings.push({ kind: 'syncFailed', cause });
    if (faultCodes.length > 0) findings.push({ kind: 'fault', faultCodes });
    // `isStuckOn` compares with planned levels, which an outdated light does not hold.
    if (this.live.getDevice(deviceId).isStuckOn && heldSteps.length === 0)
      findings.push({ kind: 'stuckOn' });
    if (!noResponseCause && this.context.zoneClock.hasLostClock(device))
      findings.push({ kind: 'clockLost' });
    if (batteryPct !== null && isBatteryLow(batteryPct)) {
      findings.push({ kind: 'lowBattery', batteryPct });
    }
    if (differences.length > 0) {
      const deviceSettings = this.findDeviceSettings(device);
      findings.push({ kind: 'settingsDiffer', differences, deviceSettings });
    }
    return findings;
  }

  /** A sleeping battery device is normal, and needs no attention by itself. */
  needsAttention(deviceId: string): boolean {
    return this.listFindings(deviceId).some(
      (finding) => finding.kind !== 'noResponse' || finding.cause !== 'asleep',
    );
  }

  /** Contacts all the devices first, so that the urgent findings appear early. Never rejects. */
  async checkDevices(deviceIds?: readonly string[]): Promise<void> {
    const { document, transport, logger } = this.context;
    this.abortController?.abort();
    const abortController = new AbortController();
    this.abortController = abortController;
    const { signal } = abortController;
    // Only the primary device has the Health Server, so each device of a node is checked.
    const nodeIds = deviceIds?.map((deviceId) => document.data.devices.get(deviceId)?.nodeId);
    const devices = [...document.data.devices.values()].filter(
      ({ node }) => node.state === 'active' && (nodeIds?.includes(node.id) ?? true),
    );
    const unprovisionedUuids = new Set<string>();
    const stopScan = transport.startScan((result) => {
      if (result.kind === 'unprovisioned') unprovisionedUuids.add(result.uuid);
    });
    try {
      await this.runStage('contacting', devices, signal, unprovisionedUuids, (device) =>
        this.contactDevice(device, signal),
      );
      const readable = devices.filter(
        ({ id, node }) => node.isManaged && !this.results.get(id)?.noResponse,
      );
      await this.runStage('readingSettings', readable, signal, unprovisionedUuids, ({ id }) =>
        this.sync.readBack(id, signal),
      );
      if (!signal.aborted) this.updateProgress({ status: 'finished' });
    } catch (error) {
      if (signal.aborted) return;
      abortController.abort();
      logger.warn('Device check was interrupted', { error: String(error) });
      this.updateProgress({ status: 'interrupted' });
    } finally {
      stopScan();
    }
  }

  stop(): void {
    this.abortController?.abort();
    if (this.isChecking) this.updateProgress({ status: 'stopped' });
  }

  canRepair(deviceId: string): boolean {
    return this.listFindings(deviceId).some(
      ({ kind }) => kind === 'settingsDiffer' || kind === 'stuckOn',
    );
  }

  /** Sends the zone's value of each setting that differs, and restarts a controller that is stuck on. */
  repair(deviceIds: readonly string[]): void {
    this.sync.updates.startUpdate(deviceIds);
    for (const deviceId of deviceIds) {
      if (this.live.getDevice(deviceId).isStuckOn)
        this.sync.invalidate(deviceId, [{ kind: 'lcMode' }]);
      this.sync.repair(deviceId);
    }
  }

  /** Makes the device's values its group's settings. The other members then get them too. */
  keepDeviceValues(deviceId: string): void {
    const { document } = this.context;
    const device = getRecord(document.data, 'devices', deviceId);
    const group = findPrimaryGroup(document.data, device);
    const fields = this.findDeviceSettings(device);
    if (group && fields) document.commit([updateGroup(group.id, fields)]);
  }

  dispose(): void {
    this.stop();
  }

  private listSwitchFindings(device: KineticSwitch): Finding[] {
    const { data } = this.context.document;
    const host = data.devices.get(device.nodeId);
    const findings = this.listFindings(device.nodeId);
    if (host && findings.some(({ kind }) => RECEIVER_PROBLEMS.includes(kind))) {
      return [{ kind: 'receiverProblem', hostName: host.name }];
    }
    const isBeingAdded = device.node.composition === null;
    return isBeingAdded || findReceiver(data, device) ? [] : [{ kind: 'noReceiver' }];
  }

  /** The properties of a light that is calibrated or has `holdLevels` cannot be converted back. */
  private findDeviceSettings(device: Device): Partial<SensorSettings> | null {
    if (findPrimaryGroup(this.context.document.data, device)?.calibration !== null) return null;
    const plan = this.sync.getPlan(device.id);
    if (!plan || plan.holdLevels) return null;
    const { differences } = this.sync.getProgress(device.id);
    return convertToSensorSettings(differences, plan.countsTimeoutInProlong);
  }

  private findKnownNoResponseCause(device: Device): NoResponseCause | null {
    const { cause, isAsleep } = this.sync.getProgress(device.id);
    const isOffline = this.live.getDevice(device.id).isOnline === false;
    const noResponse = this.results.get(device.id)?.noResponse;
    // A device with a full replay list still publishes, so a message from it does not end that finding.
    if (noResponse && (isOffline || noResponse === 'replayListFull')) return noResponse;
    if (cause === 'notResponding' || cause === 'replayListFull') return cause;
    if (isAsleep || (isOffline && isBatteryPowered(device))) return 'asleep';
    return isOffline ? 'notResponding' : null;
  }

  private async contactDevice(device: Device, signal: AbortSignal): Promise<void> {
    const link = createDeviceLink(this.context, device, { signal });
    await link.request(createPingRequest(device));
    this.setResult(device.id, { noResponse: null, faultCodes: [] });
    try {
      const faultCodes = await readFaults(link);
      this.setResult(device.id, { noResponse: null, faultCodes });
      await readDetails(link);
      if (device.node.isManaged && this.sync.getPlan(device.id)?.holdLevels) {
        // `LiveState` tells from the replies whether the light is stuck on.
        for (const request of listStateRequests(this.live.getIndex(), device))
          await link.request(request);
      }
      if (isScheduled(this.context, device)) await checkLightClock(link);
    } catch (error) {
      // A model that lost its binding does not respond. The read-back reports that.
      if (!hasMeshErrorCode(error, 'timeout')) throw error;
    }
  }

  private async runStage(
    status: CheckProgress['status'],
    devices: Device[],
    signal: AbortSignal,
    unprovisionedUuids: ReadonlySet<string>,
    checkDevice: (device: Device) => Promise<unknown>,
  ): Promise<void> {
    if (signal.aborted) return;
    this.updateProgress({ status, checkedCount: 0, totalCount: devices.length });
    await forEachConcurrently(devices, CONCURRENT_CHECK_COUNT, async (device) => {
      if (signal.aborted) return;
      try {
        // A kinetic switch cannot be asked, and the check of its node covers its settings.
        const canBeAsked = !device.kinetic && this.context.document.data.devices.has(device.id);
        if (canBeAsked) await checkDevice(device);
      } catch (error) {
        if (!hasMeshErrorCode(error, 'timeout')) throw error;
        this.recordNoResponse(device, unprovisionedUuids.has(device.node.macOrUuid));
      }
      this.updateProgress({ checkedCount: this.progress.checkedCount + 1 });
    });
  }

  private recordNoResponse(device: Device, isUnprovisioned: boolean): void {
    let cause: NoResponseCause = findNoResponseCause(this.context, this.live.getIndex(), device);
    if (isBatteryPowered(device)) cause = 'asleep';
    if (isUnprovisioned) cause = 'wasReset';
    this.live.markUnreachable(device.id);
    this.setResult(device.id, { noResponse: cause, faultCodes: [] });
  }

  private setResult(deviceId: string, result: CheckResult): void {
    runInAction(() => this.results.set(deviceId, result));
  }

  private updateProgress(fields: Partial<CheckProgress>): void {
    runInAction(() => this.progressBox.set({ ...this.progress, ...fields }));
  }
}
