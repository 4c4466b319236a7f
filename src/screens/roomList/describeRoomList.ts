import { formatCount, joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import { formatLevelAndPower } from '../../domain/levels';
import { listShownFields } from '../../domain/merge/fieldRoles';
import type { Group } from '../../domain/records/schemas';
import { listChangedFields } from '../../domain/records/stamps';
import type { ZoneData } from '../../domain/records/zoneData';
import type { ListDifference } from '../../domain/roomList/listDifferences';
import { formatDuration } from '../../domain/sensorBehaviour';
import { listChangeTexts, type Wording } from '../importFile/describeValues';

/** "Classroom · 12 lights", and the main settings on a second line. */
export function describeNewRoom(data: ZoneData, room: Group): string {
  const { roomType, expectedLightCount, occupancyTimeoutS, turnOnLevel } = room;
  const profile = data.profiles.get(room.profileId ?? '');
  const kindText = joinDetails(
    profile ? `Profile: ${profile.name}` : roomType && ROOM_TYPE_LABELS[roomType],
    expectedLightCount !== undefined && formatCount(expectedLightCount, 'light'),
  );
  const settingsText = `${formatLevelAndPower(turnOnLevel)} · ${formatDuration(occupancyTimeoutS)} timeout`;
  return [kindText, settingsText].filter(Boolean).join('\n');
}

/** A line such as "Timeout: 18 min → 5 min" for each setting that the import changes. */
export function listRoomChanges(previous: Group, room: Group, wording: Wording): string[] {
  const changedFields = listChangedFields(previous, room).filter((each) => each !== 'listedValues');
  const fields = listShownFields('groups', changedFields);
  const { id, name } = room;
  return listChangeTexts({ kind: 'groups', id, name, record: room, previous, fields }, wording);
}

export function describeDifference({ label, listed, actual }: ListDifference): string {
  return `${label}: ${actual} (planned: ${listed})`;
}
