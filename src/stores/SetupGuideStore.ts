import { computed } from 'mobx';
import { z } from 'zod';

import type { DeviceCheck } from '../commissioning/health/DeviceCheck';
import type { ZoneContext } from '../commissioning/zoneContext';
import { isLight, isSwitch } from '../domain/devices/capabilities';
import { type Device, type Group, sensorSettingsSchema } from '../domain/records/schemas';
import { findPrimaryGroup, listRooms } from '../domain/records/selectors';
import { DEFAULT_SENSOR_SETTINGS } from '../domain/sensorBehaviour';
import type { DeviceStore } from './DeviceStore';
import type { WalkTestStore } from './WalkTestStore';

const PROGRESS_KEY = 'setupGuide';
const progressSchema = z.object({ isHidden: z.boolean(), doneSteps: z.array(z.string()) });

export const SETUP_STEPS = ['add', 'group', 'behaviour', 'check', 'walkTest', 'handOver'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

interface Engines {
  deviceCheck: DeviceCheck;
  devices: DeviceStore;
  walkTest: WalkTestStore;
}

function hasChosenSettings(group: Group): boolean {
  const fields = sensorSettingsSchema.omit({ powerUp: true }).keyof().options;
  return (
    group.roomType !== null ||
    fields.some((field) => group[field] !== DEFAULT_SENSOR_SETTINGS[field])
  );
}

/** What is left to do in a new zone. Each step but the handover is derived, so it can become due again. */
export class SetupGuideStore {
  private readonly lightCountWithoutGroup = computed((): number => {
    const { data } = this.context.document;
    return [...data.devices.values()].filter(
      (device) => isLight(device) && findPrimaryGroup(data, device) === undefined,
    ).length;
  });
  private readonly hasActiveLight = computed(() =>
    [...this.context.document.data.devices.values()].some(
      (device) => isLight(device) && device.node.state === 'active',
    ),
  );
  private readonly hasUncheckedDevice = computed(() => {
    const checkedAt = this.engines.deviceCheck.lastZoneCheck?.finishedAt;
    const devices = [...this.context.document.data.devices.values()];
    return checkedAt === undefined || devices.some(({ createdAt }) => createdAt > checkedAt);
  });
  private readonly firstUnboundSwitch = computed((): Device | undefined => {
    const { devices, bindings } = this.context.document.data;
    const boundIds = new Set([...bindings.values()].map((binding) => binding.switchDeviceId));
    return [...devices.values()].find((device) => isSwitch(device) && !boundIds.has(device.id));
  });

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: Engines,
  ) {}

  /** Only lights count, because a sensor or a switch may be a spare. */
  get ungroupedLightCount(): number {
    return this.lightCountWithoutGroup.get();
  }

  get unboundSwitch(): Device | undefined {
    return this.firstUnboundSwitch.get();
  }

  /** The first group with sensors for which nobody has chosen a room type or a sensor setting. */
  get unsetGroup(): Group | undefined {
    return this.listSensorGroups().find((group) => !hasChosenSettings(group));
  }

  /** The groups with sensors that have no current pass. */
  get untestedGroups(): Group[] {
    const { verdicts } = this.engines.walkTest;
    return this.listSensorGroups().filter(({ id }) => verdicts.get(id)?.status !== 'passed');
  }

  /** 0 until every device has been checked. */
  get checkProblemCount(): number {
    return this.hasUncheckedDevice.get() ? 0 : this.engines.devices.attentionDeviceIds.length;
  }

  /** A zone whose groups have no sensors has no walk test. */
  get steps(): SetupStep[] {
    const hasWalkTest = this.listSensorGroups().length > 0 || !this.isStepDone('group');
    return SETUP_STEPS.filter((step) => step !== 'walkTest' || hasWalkTest);
  }

  /** Null once every step is done, or the user has hidden the guide. */
  get nextStep(): SetupStep | null {
    const { isHidden, doneSteps } = this.getProgress();
    if (isHidden || doneSteps.includes('handOver')) return null;
    return this.steps.find((step) => !this.isStepDone(step)) ?? null;
  }

  isStepDone(step: SetupStep): boolean {
    switch (step) {
      case 'add':
        return this.hasActiveLight.get();
      case 'group':
        return this.isStepDone('add') && this.ungroupedLightCount === 0;
      case 'behaviour':
        return this.isStepDone('group') && !this.unboundSwitch && !this.unsetGroup;
      case 'check':
        return !this.hasUncheckedDevice.get() && this.checkProblemCount === 0;
      case 'walkTest':
        return this.listSensorGroups().length > 0 && this.untestedGroups.length === 0;
      case 'handOver':
        return this.getProgress().doneSteps.includes(step);
    }
  }

  markHandedOver(): void {
    this.context.document.local.set(PROGRESS_KEY, {
      ...this.getProgress(),
      doneSteps: ['handOver'],
    });
  }

  hideGuide(): void {
    this.context.document.local.set(PROGRESS_KEY, { ...this.getProgress(), isHidden: true });
  }

  private listSensorGroups(): Group[] {
    const { verdicts } = this.engines.walkTest;
    const groups = listRooms(this.context.document.data);
    return groups.filter(({ id }) => verdicts.get(id)?.status !== 'notNeeded');
  }

  private getProgress(): z.infer<typeof progressSchema> {
    const progress = this.context.document.local.get(PROGRESS_KEY, progressSchema);
    return progress ?? { isHidden: false, doneSteps: [] };
  }
}
