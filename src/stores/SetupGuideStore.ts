import { computed } from 'mobx';
import { z } from 'zod';

import type { ZoneContext } from '../commissioning/zoneContext';
import { isLight, isSwitch } from '../domain/devices/capabilities';
import type { Device } from '../domain/records/schemas';
import { findPrimaryGroup } from '../domain/records/selectors';

const PROGRESS_KEY = 'setupGuide';
const progressSchema = z.object({ isHidden: z.boolean(), doneSteps: z.array(z.string()) });

export const SETUP_STEPS = ['add', 'group', 'behaviour', 'check', 'handOver'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** What is left to do in a new zone. */
export class SetupGuideStore {
  private readonly lightCountWithoutGroup = computed((): number => {
    const { data } = this.context.document;
    return [...data.devices.values()].filter(
      (device) => isLight(device) && findPrimaryGroup(data, device) === undefined,
    ).length;
  });
  private readonly firstUnboundSwitch = computed((): Device | undefined => {
    const { devices, bindings } = this.context.document.data;
    const boundIds = new Set([...bindings.values()].map((binding) => binding.switchDeviceId));
    return [...devices.values()].find((device) => isSwitch(device) && !boundIds.has(device.id));
  });

  constructor(private readonly context: ZoneContext) {}

  /** Only lights count, because a sensor or a switch may be a spare. */
  get ungroupedLightCount(): number {
    return this.lightCountWithoutGroup.get();
  }

  get unboundSwitch(): Device | undefined {
    return this.firstUnboundSwitch.get();
  }

  /** Null once every step is done, or the user has hidden the guide. */
  get nextStep(): SetupStep | null {
    const { isHidden, doneSteps } = this.getProgress();
    if (isHidden || doneSteps.includes('handOver')) return null;
    return SETUP_STEPS.find((step) => !this.isStepDone(step)) ?? null;
  }

  /** The zone's data shows the first steps. The screens report the others through `markStepDone`. */
  isStepDone(step: SetupStep): boolean {
    const { devices, groups } = this.context.document.data;
    const isMarkedDone = this.getProgress().doneSteps.includes(step);
    switch (step) {
      case 'add':
        return devices.size > 0;
      case 'group':
        return devices.size > 0 && groups.size > 0 && this.ungroupedLightCount === 0;
      case 'behaviour': {
        const havePresets =
          groups.size > 0 && [...groups.values()].every(({ roomType }) => roomType !== null);
        return devices.size > 0 && !this.unboundSwitch && (isMarkedDone || havePresets);
      }
      default:
        return isMarkedDone;
    }
  }

  markStepDone(step: SetupStep): void {
    const progress = this.getProgress();
    const doneSteps = [...new Set([...progress.doneSteps, step])];
    this.context.document.local.set(PROGRESS_KEY, { ...progress, doneSteps });
  }

  hideGuide(): void {
    this.context.document.local.set(PROGRESS_KEY, { ...this.getProgress(), isHidden: true });
  }

  private getProgress(): z.infer<typeof progressSchema> {
    const progress = this.context.document.local.get(PROGRESS_KEY, progressSchema);
    return progress ?? { isHidden: false, doneSteps: [] };
  }
}
