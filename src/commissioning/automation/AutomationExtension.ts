import type { SettingKind, SyncExtension } from '../sync/settingKind';
import { createAutomationPlanner } from './automationPlanner';
import { restoreKind } from './restoreKind';
import { createSceneKind } from './sceneKind';
import { sceneNumbersKind } from './sceneNumbersKind';
import { createScheduleKind } from './scheduleKind';
import { StoringSlots } from './StoringSlots';
import { timePublicationKind, timeRoleKind } from './timeSharingKinds';

/** Adds scenes, scheduler entries and time sharing to the sync engine. */
export class AutomationExtension implements SyncExtension {
  readonly kinds: readonly SettingKind[];
  readonly createPlanner = createAutomationPlanner;
  readonly slots = new StoringSlots();

  constructor() {
    this.kinds = [
      restoreKind,
      timePublicationKind,
      timeRoleKind,
      sceneNumbersKind,
      createSceneKind(this.slots),
      createScheduleKind(),
    ];
  }
}
