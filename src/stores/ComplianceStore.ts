import { computed } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import type { Diagnostics } from '../commissioning/maintenance/Diagnostics';
import type { SyncStatus } from '../commissioning/sync/syncProgress';
import { findManualClockChange } from '../commissioning/time/scheduledLights';
import type { ZoneContext } from '../commissioning/zoneContext';
import { isBatteryPowered } from '../domain/devices/capabilities';
import { checkZone } from '../domain/energy/checkZone';
import type { CheckStatus, DeviceFacts, Fix, GroupCheck } from '../domain/energy/findings';
import { toFileName } from '../domain/names';
import { findReceiver, isKineticSwitch } from '../domain/kinetic/receivers';
import { findSensorControl } from '../domain/planning/zoneIndex';
import type { Device, EnergyCode } from '../domain/records/schemas';
import { toZoneData } from '../domain/records/stampedZone';
import { createReportHtml } from '../files/report/createReportHtml';
import type { Verification } from '../files/report/reportInput';
import { createReportSummary, type ReportSummary } from '../files/report/reportSummary';
import { runSteps } from '../runtime/steps';
import type { Services } from '../services';
import type { GroupStore } from './GroupStore';
import type { SceneLevelStore } from './SceneLevelStore';
import type { WalkTestStore } from './WalkTestStore';

const VERIFICATIONS: Record<SyncStatus, Verification> = {
  saved: 'verified',
  waiting: 'waiting',
  sending: 'waiting',
  checking: 'waiting',
  failed: 'failed',
  differs: 'differs',
  outdated: 'outdated',
  adding: 'incomplete',
  addFailed: 'incomplete',
  removing: 'incomplete',
  noReceiver: 'incomplete',
  wasReset: 'failed',
  unmanaged: 'unmanaged',
};

interface Engines extends LightingEngines {
  groups: GroupStore;
  sceneLevels: SceneLevelStore;
  diagnostics: Diagnostics;
  walkTest: WalkTestStore;
}

/** The energy code check of the open zone, its fixes, and the handover report. */
export class ComplianceStore {
  private readonly groupChecks = computed(() =>
    checkZone(this.context.document.data, this.createDeviceFacts()),
  );

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: Engines,
    private readonly services: Pick<Services, 'files' | 'system'>,
  ) {}

  get code(): EnergyCode {
    return this.context.document.data.zone.energyCode;
  }

  get checks(): GroupCheck[] {
    return this.groupChecks.get();
  }

  get counts(): Record<CheckStatus | 'total', number> {
    const { checks } = this;
    const counts = { passing: 0, toFix: 0, notChecked: 0, total: checks.length };
    for (const { status } of checks) counts[status]++;
    return counts;
  }

  get reportSummary(): ReportSummary {
    return createReportSummary({
      data: this.context.document.data,
      checks: this.checks,
      walkTests: this.engines.walkTest.verdicts,
      getVerification: (device) => this.getVerification(device),
    });
  }

  setCode(energyCode: EnergyCode): void {
    this.context.document.commit([{ type: 'updateZone', fields: { energyCode } }]);
  }

  /** A fix of type `navigate` is the screen's to carry out. */
  applyFix(groupId: string, fix: Exclude<Fix, { type: 'navigate' }>): void {
    switch (fix.type) {
      case 'changes':
        return this.context.document.commit(fix.changes);
      case 'returnToAuto':
        return this.engines.lights.returnToAuto({ type: 'group', id: groupId });
      case 'restoreTurnOnLevel':
        return this.engines.sceneLevels.restore(groupId);
      case 'retrySync':
        return this.engines.sync.retry();
    }
  }

  async shareReport(): Promise<void> {
    const { clock, document } = this.context;
    const { files, system } = this.services;
    // The page is built over several tasks, so it reads copies that later changes leave alone.
    const data = toZoneData(document.copyStampedZone());
    const verifications = new Map(
      [...data.devices.values()].map((device) => [device, this.getVerification(device)]),
    );
    const steps = createReportHtml({
      data,
      checks: this.checks,
      walkTests: this.engines.walkTest.verdicts,
      getVerification: (device) => verifications.get(device) ?? 'incomplete',
      createdAt: clock.getTimeMs(),
      timeZone: this.context.zoneClock.timeZone,
      manualClockChange: findManualClockChange(this.context),
      uses24HourClock: system.uses24HourClock(),
      appVersion: system.appVersion,
    });
    const html = await runSteps(clock, steps);
    await files.sharePdf(toFileName(`${data.zone.name} handover report`, 'pdf'), html);
  }

  private createDeviceFacts(): DeviceFacts {
    const { live, sync, groups, sceneLevels } = this.engines;
    const index = live.getIndex();
    return {
      isConfirmed: (device) => sync.getProgress(device.id).status === 'saved',
      isOutdated: (device) => sync.getProgress(device.id).heldSteps.length > 0,
      // The models of a device that is still being added are unknown; it counts as unconfirmed.
      hasMotionControl: (light) =>
        light.node.composition === null || findSensorControl(index, light)?.hasMotionInput === true,
      getControlMode: (groupId) => groups.getControlMode(groupId),
      findSceneLevel: (groupId) => sceneLevels.find(groupId),
    };
  }

  private getVerification(device: Device): Verification {
    if (isKineticSwitch(device)) {
      const receiver = findReceiver(this.context.document.data, device);
      return receiver ? this.getVerification(receiver.host) : 'incomplete';
    }
    if (device.node.state !== 'active') return 'incomplete';
    const isOffline = this.engines.live.getDevice(device.id).isOnline === false;
    if (isOffline && !isBatteryPowered(device)) return 'notResponding';
    const findingKinds = this.engines.diagnostics.listFindings(device.id).map(({ kind }) => kind);
    if (findingKinds.includes('fault')) return 'fault';
    if (findingKinds.includes('stuckOn')) return 'stuckOn';
    if (findingKinds.includes('clockLost')) return 'waiting';
    const verification = VERIFICATIONS[this.engines.sync.getProgress(device.id).status];
    const isBatteryLow = findingKinds.includes('lowBattery');
    return verification === 'verified' && isBatteryLow ? 'lowBattery' : verification;
  }
}
