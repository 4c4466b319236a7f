import { ROOM_TYPE_LABELS } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import { type Group, type RoomType, roomTypeSchema } from '../../domain/records/schemas';
import { groupBy } from '../../runtime/groupBy';
import { sortByName } from '../common/sortByName';

/** Fewer rooms of a type are listed with the `other` ones, since a header takes the height of a tile. */
const MIN_SECTION_ROOM_COUNT = 3;

export interface RoomSection {
  roomType: RoomType;
  /** Sorted by name. */
  rooms: Group[];
}

/** In the order of `roomTypeSchema`, which ends with `other`. No section is empty. */
export function listRoomSections(rooms: Group[]): RoomSection[] {
  const roomsByType = groupBy(rooms, ({ roomType }) => roomType);
  const roomsBySection = groupBy(sortByName(rooms), ({ roomType }) =>
    roomType && (roomsByType.get(roomType)?.length ?? 0) >= MIN_SECTION_ROOM_COUNT
      ? roomType
      : 'other',
  );
  return roomTypeSchema.options.flatMap((roomType) => {
    const sectionRooms = roomsBySection.get(roomType);
    return sectionRooms ? { roomType, rooms: sectionRooms } : [];
  });
}

/** Keeps the rooms that have each word of `searchText` in their name or room type. */
export function searchRoomSections(sections: RoomSection[], searchText: string): RoomSection[] {
  const words = normalizeNameForMatch(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return sections;
  const isMatch = ({ name, roomType }: Group): boolean => {
    const text = normalizeNameForMatch(`${name} ${roomType ? ROOM_TYPE_LABELS[roomType] : ''}`);
    return words.every((word) => text.includes(word));
  };
  return sections
    .map((section) => ({ ...section, rooms: section.rooms.filter(isMatch) }))
    .filter(({ rooms }) => rooms.length > 0);
}
