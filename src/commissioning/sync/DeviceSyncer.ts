import { compareStructural } from 'mobx';

import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Device } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import type { Setting } from '../../domain/settings/setting';
import {
  chooseOperation,
  clearDeviceValues,
  listDifferences,
  type SettingDifference,
  type SettingStates,
} from '../../domain/settings/settingState';
import type { RequestOptions } from '../../mesh/transport';
import { cacheReplies, createDeviceLink, type PlannedLink } from '../clients/deviceLink';
import type { ZoneContext } from '../zoneContext';
import { DevicePass } from './DevicePass';
import type { FlashChecks } from './FlashChecks';
import { getHandler } from './handlers/getHandler';
import { type Leftover, listLeftovers } from './leftovers';
import { createLegacyPlan, findLegacyStep, isOutdated } from './legacySettings';
import { listSyncSteps, sortByPhase, type SyncStep } from './syncSteps';
import { verifySetting } from './verifySetting';
import type { ZonePlans } from './ZonePlans';

interface PassOptions {
  request: RequestOptions;
  /** Asked before each step, so that a pause or a removal ends the pass. */
  canRun(step: SyncStep): boolean;
  onProgress(): void;
}

export type SettingFilter = (setting: Setting, plan: DevicePlan) => boolean;

export interface Comparison {
  /** The steps that the engine may run. */
  steps: SyncStep[];
  heldSteps: SyncStep[];
  differences: SettingDifference[];
  leftovers: Leftover[];
}

/** Compares one device with its plan, and writes or reads the difference. */
export class DeviceSyncer {
  private lastPlan: DevicePlan | undefined;
  /** True at first, since a file may have been merged while the zone was closed. */
  private hasUnseenMerge = true;
  /** True from a merge until nothing is pending: the other phone has probably sent the same. */
  private expectsOtherWrites = false;

  constructor(
    private readonly deviceId: string,
    private readonly context: ZoneContext,
    private readonly plans: ZonePlans,
    private readonly flashChecks: FlashChecks,
  ) {
    flashChecks.resumeCheck(deviceId);
  }

  recordMerge(): void {
    this.hasUnseenMerge = true;
  }

  /** Whether the device's plan differs from that at the previous call. False at the first. */
  checkPlanChanged(device: Device): boolean {
    const { lastPlan } = this;
    this.lastPlan = this.plans.getPlan(device);
    return lastPlan !== undefined && !compareStructural(this.lastPlan.settings, lastPlan.settings);
  }

  /** The plan that the device follows now: its legacy settings while it is outdated. */
  getPlanInEffect(device: Device): DevicePlan {
    const plan = this.plans.getPlan(device);
    const status = this.context.statuses.get(device.id);
    const isHeld = status.hasLegacySettings && this.splitSteps(device).heldSteps.length > 0;
    return isHeld ? createLegacyPlan(plan, status) : plan;
  }

  /** Compares the device with its present plan. */
  compare(device: Device): Comparison {
    const { statuses } = this.context;
    if (this.hasUnseenMerge) {
      const status = statuses.get(device.id);
      const settings = clearDeviceValues(status.settings);
      if (settings !== status.settings) statuses.publish(device.id, { ...status, settings });
    }
    const { steps, heldSteps } = this.splitSteps(device);
    this.expectsOtherWrites =
      (this.hasUnseenMerge || this.expectsOtherWrites) &&
      steps.some(({ operation }) => operation === 'write');
    this.hasUnseenMerge = false;
    const { settings } = statuses.get(device.id);
    const differences = listDifferences(settings, this.plans.getPlan(device));
    const leftovers = listLeftovers([...steps, ...heldSteps], settings);
    return { steps, heldSteps, differences, leftovers };
  }

  /** False for a disputed setting that has been read, and waits for the user's choice. */
  isRunnable({ operation, key }: SyncStep): boolean {
    if (operation !== 'verify') return true;
    const state = this.context.statuses.get(this.deviceId).settings.get(key);
    return state?.state === 'disputed' && state.deviceValue === undefined;
  }

  runPass(device: Device, options: PassOptions): Promise<void> {
    const { document } = this.context;
    const findDevice = (): Device | undefined => document.data.devices.get(this.deviceId);
    return new DevicePass({
      flashChecks: this.flashChecks,
      listSteps: () => {
        const current = findDevice();
        const steps = current ? this.splitSteps(current).steps : [];
        return steps.filter((step) => this.isRunnable(step) && options.canRun(step));
      },
      createLink: () => this.createLink(findDevice() ?? device, options.request),
      expectsOtherWrites: () => this.expectsOtherWrites,
      isPlannedInNode: (subject) =>
        'elementAddress' in subject &&
        listNodeDevices(document.data, device.nodeId).some((each) =>
          this.plans.getPlan(each).has(subject),
        ),
      onProgress: options.onProgress,
    }).run();
  }

  /** Reads each included setting of the plan that awaits no write, and returns all that differ. */
  async readBack(
    device: Device,
    options: RequestOptions,
    isIncluded: SettingFilter,
  ): Promise<SettingDifference[]> {
    const link = cacheReplies(this.createLink(device, options));
    const getStates = (): SettingStates => this.context.statuses.get(device.id).settings;
    const plan = this.plans.getPlan(device);
    const planned = [...plan.settings].map(([key, setting]) => ({
      key,
      setting,
      phase: getHandler(setting).phase,
    }));
    for (const { key, setting } of sortByPhase(planned)) {
      if (isIncluded(setting, plan) && chooseOperation(getStates().get(key), setting) !== 'write')
        await verifySetting(link, setting);
    }
    return listDifferences(getStates(), plan);
  }

  private splitSteps(device: Device): Pick<Comparison, 'steps' | 'heldSteps'> {
    const plan = this.plans.getPlan(device);
    const status = this.context.statuses.get(device.id);
    const steps = listSyncSteps(plan, status);
    if (!isOutdated(steps, plan, status)) return { steps, heldSteps: [] };
    return {
      steps: steps.flatMap((step) => findLegacyStep(step, plan, status) ?? []),
      heldSteps: steps.filter((step) => !findLegacyStep(step, plan, status)),
    };
  }

  private createLink(device: Device, options: RequestOptions): PlannedLink {
    return {
      ...createDeviceLink(this.context, device, options),
      plan: this.getPlanInEffect(device),
    };
  }
}
