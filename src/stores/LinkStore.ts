import type { LiveState } from '../commissioning/live/LiveState';
import { updateGroup } from '../domain/edits/groupEdits';
import { changeLinkedRooms } from '../domain/edits/linkEdits';
import { listLinkSensorChoices, listRoomLinks, type RoomLink } from '../domain/planning/roomLinks';
import type { Device, Group } from '../domain/records/schemas';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The links by which a room stays on while other rooms are occupied. */
export class LinkStore {
  constructor(
    private readonly document: ZoneDocument,
    private readonly live: LiveState,
  ) {}

  list(group: Group): RoomLink[] {
    return listRoomLinks(this.live.getIndex(), group);
  }

  listSensorChoices(room: Group): Device[] {
    return listLinkSensorChoices(this.document.data, room, this.live.getMembers(room.id));
  }

  change(groupId: string, links: { addedIds: string[]; removedIds: string[] }): void {
    this.document.commit(changeLinkedRooms(this.document.data, groupId, links));
  }

  /** The choice holds for every room that links to `roomId`. */
  chooseSensor(roomId: string, linkSensorId: string): void {
    this.document.commit([updateGroup(roomId, { linkSensorId })]);
  }
}
