import { computed, makeObservable } from 'mobx';
import { z } from 'zod';

import type { ZoneContext } from '../commissioning/zoneContext';
import { isSwitch } from '../domain/capabilities';
import type { Device } from '../domain/schemas';
import { findPrimaryGroup } from '../domain/selectors';

const PROGRESS_KEY = 'setupGuide';
const progressSchema = z.object({ isHidden: z.boolean(), openedSteps: z.array(z.string()) });

export const SETUP_STEPS = ['add', 'group', 'behaviour', 'check', 'handOver'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** What is left to do in a new zone. */
export class SetupGuideStore {
  constructor(private readonly context: ZoneContext) {
    makeObservable(this, {
      ungroupedDevices: computed,
      unboundSwitch: computed,
      nextStep: computed,
    });
  }

  /** A bridge belongs in no group. */
  get ungroupedDevices(): Device[] {
    const { data } = this.context.document;
    return [...data.devices.values()].filter(
      (device) => device.type !== 'bridge' && findPrimaryGroup(data, device) === undefined,
    );
  }

  get unboundSwitch(): Device | undefined {
    const { devices, bindings } = this.context.document.data;
    const boundIds = new Set([...bindings.values()].map((binding) => binding.switchDeviceId));
    return [...devices.values()].find((device) => isSwitch(device) && !boundIds.has(device.id));
  }

  /** Null once every step is done, or the user has hidden the guide. */
  get nextStep(): SetupStep | null {
    const { isHidden, openedSteps } = this.getProgress();
    if (isHidden || openedSteps.includes('handOver')) return null;
    return SETUP_STEPS.find((step) => !this.isStepDone(step)) ?? null;
  }

  /** The zone's data shows the first steps. The others count as done once they have been opened. */
  isStepDone(step: SetupStep): boolean {
    const { devices, groups } = this.context.document.data;
    const hasBeenOpened = this.getProgress().openedSteps.includes(step);
    switch (step) {
      case 'add':
        return devices.size > 0;
      case 'group':
        return devices.size > 0 && this.ungroupedDevices.length === 0;
      case 'behaviour': {
        const havePresets =
          groups.size > 0 && [...groups.values()].every(({ roomType }) => roomType !== null);
        return devices.size > 0 && !this.unboundSwitch && (hasBeenOpened || havePresets);
      }
      default:
        return hasBeenOpened;
    }
  }

  markStepOpened(step: SetupStep): void {
    const progress = this.getProgress();
    const openedSteps = [...new Set([...progress.openedSteps, step])];
    this.context.document.local.set(PROGRESS_KEY, { ...progress, openedSteps });
  }

  hideGuide(): void {
    this.context.document.local.set(PROGRESS_KEY, { ...this.getProgress(), isHidden: true });
  }

  private getProgress(): z.infer<typeof progressSchema> {
    const progress = this.context.document.local.get(PROGRESS_KEY, progressSchema);
    return progress ?? { isHidden: false, openedSteps: [] };
  }
}
