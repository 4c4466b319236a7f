import { isWorkRoom } from '../../domain/edits/turnOnMode';
import { formatCount, formatList, joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import type { RoomComparison } from '../../domain/profiles/describeRoom';
import { capitalize, getPartLabel } from '../../domain/profiles/partTexts';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import type { RoomDescription, RoomProfile } from '../../domain/records/schemas';
import { formatDuration, type SensorBehaviour } from '../../domain/sensorBehaviour';
import { useClockTimeFormat } from '../common/formatting';

export type FormatTime = (time: string) => string;

export function useFormatTime(): FormatTime {
  const { formatValue } = useClockTimeFormat();
  return (time) => formatValue(parseTimeOfDay(time));
}

/** "Classroom · 15 min timeout · 3 rows · 4 scenes", without a room type that is also the name. */
export function summarizeProfile(profile: RoomProfile): string {
  const { name, roomType, occupancyTimeoutS, rows, scenes } = profile;
  const typeLabel = roomType && ROOM_TYPE_LABELS[roomType];
  return joinDetails(
    typeLabel !== name && typeLabel,
    `${formatDuration(occupancyTimeoutS)} timeout`,
    rows.length > 0 && formatCount(rows.length, 'row'),
    scenes.length > 0 && formatCount(scenes.length, 'scene'),
  );
}

/** The optional settings that the profile has, which its diagram does not show. Undefined for none. */
export function summarizeOptionalSettings(profile: RoomProfile): string | undefined {
  const { afterHours, fadeOnS, fadeOffS, lowEndTrim, luxTarget } = profile;
  const summary = joinDetails(
    afterHours && 'after hours',
    (fadeOnS ?? fadeOffS) !== undefined && 'fades',
    lowEndTrim !== undefined && 'low-end trim',
    luxTarget && `${luxTarget.lux} lux`,
  );
  return capitalize(summary) || undefined;
}

/** "Differs in timeout and scene “Film”". Undefined for a room that follows its profile. */
export function describeDifferences({
  differences,
  expected,
  actual,
}: RoomComparison): string | undefined {
  if (differences.length === 0) return undefined;
  return `Differs in ${formatList(
    differences.map((key) => getPartLabel(key, expected, actual)),
    2,
  )}`;
}

/** What the profile does in a room that has a switch. */
export function getProfileBehaviour(profile: RoomDescription): SensorBehaviour {
  const modeByRoomType = isWorkRoom(profile.roomType) ? 'manual' : 'automatic';
  return {
    ...profile,
    turnOnMode: profile.turnOnRule ? modeByRoomType : profile.turnOnMode,
    fadesOut: profile.scenes.length > 0 || profile.afterHours !== undefined,
  };
}
