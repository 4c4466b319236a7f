import { computed } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { findManualClockChange } from '../commissioning/time/scheduledLights';
import type { ZoneContext } from '../commissioning/zoneContext';
import { checkZone } from '../domain/energy/checkZone';
import type { CheckStatus, DeviceFacts, Fix, GroupCheck } from '../domain/energy/findings';
import { toFileName } from '../domain/names';
import { findSensorControl } from '../domain/planning/sensorControl';
import type { EnergyCode } from '../domain/records/schemas';
import { toZoneData } from '../domain/records/stampedZone';
import type { ZoneData } from '../domain/records/zoneData';
import { hasCalibrationLapsed } from '../domain/results/fingerprints';
import { createReportHtml } from '../files/report/createReportHtml';
import {
  createReportSummary,
  type ReportSummary,
  type SummaryInput,
} from '../files/report/reportSummary';
import { runSteps } from '../runtime/steps';
import type { Services } from '../services';
import {
  createDeviceVerifier,
  isOutOfOrder,
  MAX_EVIDENCE_AGE_MS,
  type VerifierEngines,
} from './deviceVerifier';
import type { GroupStore } from './GroupStore';
import type { NetworkStore } from './NetworkStore';
import type { SceneLevelStore } from './SceneLevelStore';
import type { WalkTestStore } from './WalkTestStore';

interface Engines extends LightingEngines, VerifierEngines {
  groups: GroupStore;
  network: NetworkStore;
  sceneLevels: SceneLevelStore;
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
    const { data } = this.context.document;
    return createReportSummary(this.createSummaryInput(data));
  }

  /** Whether "Check devices" has covered the zone recently enough to count in the report. */
  get hasRecentCheck(): boolean {
    const checkedAt = this.engines.deviceCheck.lastZoneCheck?.finishedAt ?? -Infinity;
    return this.context.clock.getTimeMs() - checkedAt <= MAX_EVIDENCE_AGE_MS;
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
    const steps = createReportHtml({
      ...this.createSummaryInput(data),
      isConnected: this.engines.isConnected(),
      checkedAt: this.engines.deviceCheck.lastZoneCheck?.finishedAt ?? null,
      hasRecentCheck: this.hasRecentCheck,
      createdAt: clock.getTimeMs(),
      timeZone: this.context.zoneClock.timeZone,
      manualClockChange: findManualClockChange(this.context),
      uses24HourClock: system.uses24HourClock(),
      appVersion: system.appVersion,
    });
    const html = await runSteps(clock, steps);
    await files.sharePdf(toFileName(`${data.zone.name} handover report`, 'pdf'), html);
  }

  private createSummaryInput(data: ZoneData): SummaryInput {
    const index = this.engines.live.getIndex();
    const getResult = createDeviceVerifier(this.context, this.engines);
    const results = new Map([...data.devices.values()].map((each) => [each.id, getResult(each)]));
    return {
      data,
      checks: this.checks,
      unaddedDevices: this.engines.sync.progress
        .listQueuedDevices()
        .map(({ uuid, name }) => ({ id: uuid, name })),
      walkTests: this.engines.walkTest.verdicts,
      networkCheck: this.engines.network.result,
      lapsedCalibrationIds: new Set(
        [...data.groups.keys()].filter((id) => hasCalibrationLapsed(index, id)),
      ),
      getDeviceResult: (device) => results.get(device.id) ?? getResult(device),
    };
  }

  private createDeviceFacts(): DeviceFacts {
    const { live, sync, groups, sceneLevels, diagnostics } = this.engines;
    const index = live.getIndex();
    return {
      isConfirmed: (device) => sync.getProgress(device.id).status === 'saved',
      countUnaddedDevices: (id) =>
        sync.progress.listQueuedDevices().filter(({ groupId }) => groupId === id).length,
      isOutdated: (device) => sync.getProgress(device.id).heldSteps.length > 0,
      isOutOfOrder: (device) => diagnostics.listFindings(device.id).some(isOutOfOrder),
      // The models of a device that is still being added are unknown; it counts as unconfirmed.
      hasMotionControl: (light) =>
        light.node.composition === null || findSensorControl(index, light)?.hasMotionInput === true,
      getControlMode: (groupId) => groups.getControlMode(groupId),
      findSceneLevel: (groupId) => sceneLevels.find(groupId),
    };
  }
}
