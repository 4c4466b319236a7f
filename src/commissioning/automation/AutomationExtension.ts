import { action, observable } from 'mobx';

import type { SettingKind, SyncExtension } from '../sync/settingKind';
import type { ZoneContext } from '../zoneContext';
import { createAutomationPlanner } from './automationPlanner';
import { checkProgramCapacity } from './programCapacity';
import { restoreKind } from './restoreKind';
import { createSceneKind } from './sceneKind';
import { sceneNumbersKind } from './sceneNumbersKind';
import { createScheduleKind } from './scheduleKind';
import { timePublicationKind, timeRoleKind } from './timeSharingKinds';

/** Adds scenes, scheduler entries and time sharing to the sync engine, and guards their capacity. */
export class AutomationExtension implements SyncExtension {
  readonly kinds: readonly SettingKind[];
  readonly createPlanner = createAutomationPlanner;
  private readonly storingLightIds = observable.set<string>();

  constructor(context: ZoneContext) {
    const setStoring = action((deviceId: string, isStoring: boolean) => {
      if (isStoring) this.storingLightIds.add(deviceId);
      else this.storingLightIds.delete(deviceId);
    });
    this.kinds = [
      restoreKind,
      timePublicationKind,
      timeRoleKind,
      sceneNumbersKind,
      createSceneKind(setStoring),
      createScheduleKind(),
    ];
    context.document.addValidator(checkProgramCapacity);
  }

  /** How many lights are being driven to store their scenes. */
  get storingLightCount(): number {
    return this.storingLightIds.size;
  }
}
