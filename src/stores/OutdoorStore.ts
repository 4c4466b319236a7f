import type { LightingEngines } from '../commissioning/lights/engines';
import type { RoomMatcher } from '../commissioning/lights/RoomMatcher';
import { countSavedLights } from '../commissioning/sync/savedCounts';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import { listOutdoorRooms } from '../domain/planning/outdoorRooms';
import { type OutdoorChange, planOutdoorChanges } from '../domain/programs/outdoorProgram';
import { planEnabledTimers } from '../domain/programs/timerProgram';
import type { DuskToDawn, Group } from '../domain/records/schemas';

/** The rooms of the open zone that run from dusk to dawn. */
export class OutdoorStore {
  constructor(
    private readonly engines: LightingEngines,
    private readonly roomMatcher: RoomMatcher,
  ) {}

  listRooms(method: DuskToDawn['method']): Group[] {
    return listOutdoorRooms(this.engines.live.getIndex(), method);
  }

  getSavedCounts(rooms: Group[], change?: OutdoorChange): SyncCounts {
    const { sync, live } = this.engines;
    const index = live.getIndex();
    const roomIds = rooms.map(({ id }) => id);
    return countSavedLights(sync, index, roomIds, (light) =>
      planOutdoorChanges(index.data.zone, light, planEnabledTimers(index.data, light), change),
    );
  }

  /** Ends a manual command now, and not only at the next dusk or dawn. */
  resumeSchedule(roomId: string): void {
    this.roomMatcher.followSchedule(roomId);
  }
}
