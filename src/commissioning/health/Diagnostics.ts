import { hasModel } from '../../domain/devices/capabilities';
import { updateGroup } from '../../domain/edits/groupEdits';
import { findReceiver, isKineticSwitch } from '../../domain/kinetic/receivers';
import type { Device, KineticSwitch, SensorSettings } from '../../domain/records/schemas';
import { findPrimaryGroup, findRow, getRecord } from '../../domain/records/selectors';
import { hasLostBinding } from '../../domain/settings/settingState';
import { ModelId } from '../../mesh/models';
import type { DeviceFindings } from '../../storage/StoredFindings';
import { createDeviceLink } from '../clients/deviceLink';
import { clearFaults, isBatteryLow } from '../maintenance/deviceReads';
import type { ReplayLists } from '../replay/ReplayLists';
import type { SyncEngine } from '../sync/SyncEngine';
import { isTimeoutCause } from '../sync/syncProgress';
import type { ZoneContext } from '../zoneContext';
import { type Finding, isProblem } from './finding';
import { convertToSensorSettings } from './keepDeviceValues';

/** The findings of a node that may stop it publishing for a kinetic switch. */
const RECEIVER_PROBLEMS: Finding['kind'][] = [
  'noResponse',
  'addFailed',
  'addressConflict',
  'syncFailed',
  'repairPending',
  'settingsDiffer',
];

/** Says what is known to be wrong with each device, and repairs it. `DeviceCheck` does the reads. */
export class Diagnostics {
  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly replayLists: ReplayLists,
  ) {}

  /** From a check or from normal use, in this run of the app or an earlier one. */
  listFindings(deviceId: string): Finding[] {
    const device = this.context.document.data.devices.get(deviceId);
    if (!device) return [];
    if (isKineticSwitch(device)) return this.listSwitchFindings(device);
    if (device.node.hasAddressConflict) return [{ kind: 'addressConflict' }];
    if (device.node.state === 'failed') return [{ kind: 'addFailed' }];
    const stored = this.getStoredFindings(device);
    const { differences, pendingSteps, heldSteps } = this.sync.getProgress(deviceId);
    // A status is loaded on first use, and loading every device's would delay opening the zone.
    const hasBattery = hasModel(device, ModelId.batteryServer);
    const batteryPct = hasBattery ? this.context.statuses.get(deviceId).batteryPct : null;
    const responseFinding = this.findResponseFinding(device, stored);
    const isResponding = responseFinding?.kind !== 'noResponse';

    const { zoneClock } = this.context;
    const findings: Finding[] = responseFinding ? [responseFinding] : [];
    if (stored.fault) findings.push({ kind: 'fault', faultCodes: stored.fault.faultCodes });
    // `stuckOn` compares with planned levels, which an outdated light does not hold.
    if (isResponding && stored.stuckOn && heldSteps.length === 0)
      findings.push({ kind: 'stuckOn' });
    if (isResponding && zoneClock.hasLostClock(device)) findings.push({ kind: 'clockLost' });
    else if (isResponding && zoneClock.hasPendingTimers(device))
      findings.push({ kind: 'timersPending' });
    const replayProblem = this.replayLists.getProblem(device);
    if (isResponding && replayProblem) findings.push({ kind: 'replayList', ...replayProblem });
    if (batteryPct !== null && isBatteryLow(batteryPct)) {
      findings.push({ kind: 'lowBattery', batteryPct });
    }
    if (pendingSteps.some(({ operation }) => operation === 'verify')) {
      const deviceSettings = this.findDeviceSettings(device);
      findings.push({ kind: 'settingsDiffer', differences, deviceSettings });
    }
    return findings;
  }

  /** When `finding` was first observed. Null for one that is derived from the zone or a status. */
  getFoundAt(device: Device, { kind }: Finding): number | null {
    const stored: Partial<Record<Finding['kind'], { foundAt: number }>> =
      this.getStoredFindings(device);
    const finding = kind === 'noResponse' ? (stored.noResponse ?? stored.syncFailed) : stored[kind];
    return finding?.foundAt ?? null;
  }

  needsAttention(deviceId: string): boolean {
    return this.listFindings(deviceId).some(isProblem);
  }

  canRepair(deviceId: string): boolean {
    return this.listFindings(deviceId).some(
      (finding) =>
        finding.kind === 'stuckOn' ||
        (finding.kind === 'settingsDiffer' && finding.differences.length > 0),
    );
  }

  /** Sends the zone's value of each setting that differs, and restarts a controller that is stuck on. */
  repair(deviceIds: readonly string[]): void {
    const { findings } = this.context;
    const repairableIds = new Set(deviceIds.filter((deviceId) => this.canRepair(deviceId)));
    this.sync.updates.startUpdate(deviceIds);
    for (const deviceId of deviceIds) {
      if (findings.get(deviceId).stuckOn) this.sync.invalidate(deviceId, [{ kind: 'lcMode' }]);
      this.sync.repair(deviceId);
      if (repairableIds.has(deviceId)) findings.record(deviceId, 'repairPending', {});
    }
  }

  /** For when the user has removed the cause. It rejects if the node does not confirm. */
  async clearFaults(deviceId: string): Promise<void> {
    const { data } = this.context.document;
    const { nodeId } = getRecord(data, 'devices', deviceId);
    await clearFaults(createDeviceLink(this.context, getRecord(data, 'devices', nodeId)));
  }

  /** Makes the device's values its group's settings. The other members then get them too. */
  keepDeviceValues(deviceId: string): void {
    const { document } = this.context;
    const device = getRecord(document.data, 'devices', deviceId);
    const group = findPrimaryGroup(document.data, device);
    const fields = this.findDeviceSettings(device);
    if (group && fields) document.commit([updateGroup(group.id, fields)]);
  }

  /** The device's own findings, with those of its node. */
  private getStoredFindings({ id, nodeId }: Device): DeviceFindings {
    const { findings } = this.context;
    const { noResponse, fault, clockLost } = findings.get(nodeId);
    return { ...findings.get(id), noResponse, fault, clockLost };
  }

  /** Of the findings about how the device responds, only the one that explains the others. */
  private findResponseFinding(device: Device, stored: DeviceFindings): Finding | null {
    if (stored.noResponse) return { kind: 'noResponse', cause: stored.noResponse.cause };
    const progress = this.sync.getProgress(device.id);
    const cause = progress.cause ?? stored.syncFailed?.cause;
    if (isTimeoutCause(cause)) return { kind: 'noResponse', cause };
    if (cause) return { kind: 'syncFailed', cause };
    if (stored.repairPending) return { kind: 'repairPending' };
    // A model does not answer until it is bound.
    const isBindingPending = progress.pendingSteps.some(({ phase }) => phase === 'binding');
    if (isBindingPending || hasLostBinding(progress.differences)) return null;
    if (stored.ignoresCommands) return { kind: 'ignoresCommands' };
    return stored.checkIncomplete ? { kind: 'checkIncomplete' } : null;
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
    const { data } = this.context.document;
    if (findPrimaryGroup(data, device)?.calibration !== null || findRow(data, device)?.calibration)
      return null;
    const plan = this.sync.getPlan(device.id);
    if (!plan || plan.holdLevels) return null;
    const { differences } = this.sync.getProgress(device.id);
    return convertToSensorSettings(differences, plan.countsTimeoutInProlong);
  }
}
