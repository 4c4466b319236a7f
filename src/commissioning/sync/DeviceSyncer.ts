import { compareShallow } from 'mobx';

import type { Device } from '../../domain/schemas';
import type { RequestOptions } from '../../mesh/transport';
import { DevicePlan } from '../../domain/planning/DevicePlan';
import type { ZoneContext } from '../zoneContext';
import { DevicePass, type DeviceSyncCache } from './DevicePass';
import type { FlashChecks } from './FlashChecks';
import { dependsOnProperties, type KindRegistry } from './KindRegistry';
import { readDifferences } from './readBack';
import type { DeviceLink } from './settingKind';
import type { SettingDifference } from './syncState';
import { listSyncSteps, recordSettings, type SyncStep } from './syncSteps';
import type { ZonePlans } from './ZonePlans';

export interface SyncerDependencies {
  context: ZoneContext;
  plans: ZonePlans;
  kinds: KindRegistry;
  flashChecks: FlashChecks;
}

interface PassOptions {
  request: RequestOptions;
  /** Asked before each step, so that a pause or a removal ends the pass. */
  canRun(step: SyncStep): boolean;
  onProgress(): void;
}

/** Compares one device with its plan, and writes or reads the difference. */
export class DeviceSyncer {
  private readonly cache: DeviceSyncCache = { readFirstKeys: new Set(), differences: [] };
  private lastPlan: DevicePlan | undefined;
  /** True at first, since a file may have been merged while the zone was closed. */
  private hasMerged = true;

  constructor(
    private readonly deviceId: string,
    private readonly dependencies: SyncerDependencies,
  ) {}

  get differences(): readonly SettingDifference[] {
    return this.cache.differences;
  }

  /** The other phone has probably sent what the merge brings, so that is read before it is written. */
  noteMerge(): void {
    this.hasMerged = true;
    this.cache.differences = [];
  }

  /** Returns whether the plan has changed since the last call. */
  updatePlan(device: Device): boolean {
    const previous = this.lastPlan ?? new DevicePlan();
    const plan = this.dependencies.plans.getPlan(device);
    this.lastPlan = plan;
    for (const { key, kind, operation } of this.hasMerged ? this.listPendingSteps(device) : []) {
      // A read shows that a scene exists, but not what it holds.
      if (operation === 'write' && !dependsOnProperties(kind)) this.cache.readFirstKeys.add(key);
    }
    this.hasMerged = false;
    if (plan === previous || compareShallow(plan.settings, previous.settings)) return false;

    this.cache.differences = this.cache.differences.filter(
      ({ key, plannedValue }) => plan.settings.get(key) === plannedValue,
    );
    return true;
  }

  listPendingSteps(device: Device): SyncStep[] {
    const { context, plans, kinds } = this.dependencies;
    return listSyncSteps(plans.getPlan(device), context.statuses.get(device.id), kinds);
  }

  /** False for a step that waits for the user's choice, or for the end of an override. */
  isRunnable(device: Device, step: SyncStep): boolean {
    if (step.operation === 'verify') return !this.differences.some(({ key }) => key === step.key);
    return !(dependsOnProperties(step.kind) && this.dependencies.plans.isOverridden(device));
  }

  runPass(device: Device, options: PassOptions): Promise<void> {
    const getDevice = (): Device | undefined =>
      this.dependencies.context.document.data.devices.get(this.deviceId);
    return new DevicePass({
      kinds: this.dependencies.kinds,
      flashChecks: this.dependencies.flashChecks,
      cache: this.cache,
      listSteps: () => {
        const current = getDevice();
        if (!current) return [];
        return this.listPendingSteps(current).filter(
          (step) => this.isRunnable(current, step) && options.canRun(step),
        );
      },
      createLink: () => this.createLink(getDevice() ?? device, options.request),
      onProgress: options.onProgress,
    }).run();
  }

  /**
   * Reads every setting that the device is believed to hold. One that differs is stored as
   * disputed: it no longer counts as confirmed, and is not written until the user chooses.
   */
  async readBack(device: Device, options: RequestOptions): Promise<SettingDifference[]> {
    const { context, kinds } = this.dependencies;
    const link = this.createLink(device, options);
    const keys = new Set(link.plan.settings.keys());
    for (const step of this.listPendingSteps(device)) {
      if (step.operation !== 'verify') keys.delete(step.key);
    }
    const differences = await readDifferences(link, kinds, [...keys]);

    const status = context.statuses.get(device.id);
    const confirmed = { ...status.confirmed };
    const disputed = { ...status.disputed };
    for (const [key, value] of link.plan.settings) {
      if (!keys.has(key) || confirmed[key] === null) continue;
      if (differences.some((difference) => difference.key === key)) {
        disputed[key] = value;
        delete confirmed[key];
      } else {
        confirmed[key] = value;
        delete disputed[key];
      }
    }
    context.statuses.update(device.id, { confirmed, disputed });
    this.cache.differences = differences;
    return differences;
  }

  /** Makes the next pass read the settings, and write those that the device does not hold. */
  markForRecheck(keys: readonly string[]): void {
    for (const key of keys) this.cache.readFirstKeys.add(key);
    recordSettings(this.dependencies.context.statuses, this.deviceId, keys, null);
  }

  /** Marks the differing settings for writing. Those that could not be read are read first. */
  repair(): void {
    const { differences, readFirstKeys } = this.cache;
    const keys = differences.map(({ key }) => key);
    recordSettings(this.dependencies.context.statuses, this.deviceId, keys, null);
    for (const { key, deviceValue } of differences) {
      if (deviceValue === null) readFirstKeys.add(key);
    }
    this.cache.differences = [];
  }

  private createLink(device: Device, options: RequestOptions): DeviceLink {
    const { context, plans } = this.dependencies;
    return {
      context,
      device,
      plan: plans.getPlan(device),
      request: (message, overrides) =>
        context.transport.request(message, { ...options, ...overrides }),
    };
  }
}
