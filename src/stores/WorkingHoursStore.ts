import { computed } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { countSavedLights } from '../commissioning/sync/savedCounts';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import { moveNightlyReturn, setWorkingHours } from '../domain/edits/workingHoursEdits';
import { listAfterHoursRooms } from '../domain/planning/afterHoursRooms';
import { listReturnGroups, type ReturnKind } from '../domain/planning/nightlyReturn';
import { type HoursChange, planHoursChanges } from '../domain/programs/hoursProgram';
import { planNightlyReturn } from '../domain/programs/lightProgram';
import {
  getNightlyReturn,
  getWorkingHours,
  type NightlyReturn,
} from '../domain/programs/workingHours';
import type { Group, WorkingHours } from '../domain/records/schemas';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The working hours of the open zone, the recalls at their ends, and the nightly return outside them. */
export class WorkingHoursStore {
  private readonly groupsByReturnKind = computed(() =>
    listReturnGroups(this.engines.live.getIndex()),
  );
  private readonly roomsWithAfterHours = computed(() =>
    listAfterHoursRooms(this.engines.live.getIndex()),
  );

  constructor(
    private readonly document: ZoneDocument,
    private readonly engines: LightingEngines,
  ) {}

  get hours(): WorkingHours {
    return getWorkingHours(this.document.data.zone);
  }

  get nightlyReturn(): NightlyReturn {
    return getNightlyReturn(this.document.data.zone);
  }

  /** The groups that have the nightly return while it is enabled. */
  get returnGroups(): Record<ReturnKind, Group[]> {
    return this.groupsByReturnKind.get();
  }

  get hasReturnGroups(): boolean {
    return Object.values(this.returnGroups).flat().length > 0;
  }

  /** For a disabled return, "saved" means that the light no longer runs it. */
  getReturnSavedCounts(): SyncCounts {
    const { sync, live } = this.engines;
    const groupIds = [...this.returnGroups.standby, ...this.returnGroups.lit].map(({ id }) => id);
    return countSavedLights(sync, live.getIndex(), groupIds, (profile) =>
      planNightlyReturn(live.getIndex(), profile),
    );
  }

  /** The rooms that change their settings at the opening and the closing. */
  get afterHoursRooms(): Group[] {
    return this.roomsWithAfterHours.get();
  }

  getChangeSavedCounts(change: HoursChange): SyncCounts {
    const { sync, live } = this.engines;
    const roomIds = this.afterHoursRooms.map(({ id }) => id);
    return countSavedLights(sync, live.getIndex(), roomIds, (profile) =>
      planHoursChanges(this.document.data, profile, change),
    );
  }

  setHours(hours: WorkingHours): void {
    this.document.commit(setWorkingHours(this.document.data, hours));
  }

  moveReturn(time: string): void {
    this.document.commit(moveNightlyReturn(this.document.data, time));
  }

  setReturnEnabled(isNightlyReturnEnabled: boolean): void {
    this.document.commit([{ type: 'updateZone', fields: { isNightlyReturnEnabled } }]);
  }
}
