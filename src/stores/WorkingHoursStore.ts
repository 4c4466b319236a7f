import { computed } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { countSavedLights } from '../commissioning/sync/savedCounts';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import { moveNightlyReturn, setWorkingHours } from '../domain/edits/workingHoursEdits';
import { listReturnGroups, type ReturnKind } from '../domain/planning/nightlyReturn';
import { planNightlyReturn } from '../domain/programs/lightProgram';
import {
  getNightlyReturn,
  getWorkingHours,
  type NightlyReturn,
} from '../domain/programs/workingHours';
import type { Group, WorkingHours } from '../domain/records/schemas';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The working hours of the open zone, and the nightly return that lies outside them. */
export class WorkingHoursStore {
  private readonly groupsByReturnKind = computed(() =>
    listReturnGroups(this.engines.live.getIndex()),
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
      planNightlyReturn(this.document.data, profile),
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
