import { isWorkRoom } from '../../domain/edits/turnOnMode';
import { formatCount, formatList, joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import type { RoomComparison } from '../../domain/profiles/describeRoom';
import { findPart, parseItemKey, type PartKey } from '../../domain/profiles/parts';
import { capitalize, getPartLabel, summarizePart } from '../../domain/profiles/partTexts';
import type { RoomPreview } from '../../domain/profiles/previewProfileEdit';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import type { RoomDescription, RoomProfile } from '../../domain/records/schemas';
import { formatDuration, type SensorBehaviour } from '../../domain/sensorBehaviour';
import { useClockTimeFormat } from '../common/formatting';

export type FormatTime = (time: string) => string;

export interface PreviewLine {
  kind: 'added' | 'changed' | 'removed' | 'kept';
  title: string;
  detail?: string;
}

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

export function listPreviewLines(
  { before, after, changedKeys, keptKeys }: RoomPreview,
  profile: RoomDescription,
  formatTime: FormatTime,
): PreviewLine[] {
  const describeChange = (key: PartKey): PreviewLine => {
    const label = getPartLabel(key, before, after);
    const previous = summarizePart(key, before, after, formatTime);
    const next = summarizePart(key, after, before, formatTime);
    const list = parseItemKey(key)?.list;
    const isRecord = list === 'rows' || list === 'scenes';
    if (isRecord && findPart(before, key) === undefined) {
      return { kind: 'added', title: `Adds ${label}`, ...(list === 'scenes' && { detail: next }) };
    }
    if (isRecord && findPart(after, key) === undefined) {
      return { kind: 'removed', title: `Deletes ${label}`, detail: 'With its timers and buttons' };
    }
    return { kind: 'changed', title: capitalize(label), detail: `${previous} → ${next}` };
  };
  const describeKept = (key: PartKey): PreviewLine => {
    const label = getPartLabel(key, after, profile);
    if (parseItemKey(key) && findPart(after, key) === undefined) {
      return { kind: 'kept', title: `Stays without ${label}` };
    }
    return {
      kind: 'kept',
      title: `Keeps its own ${label}`,
      detail: summarizePart(key, after, after, formatTime),
    };
  };
  return [...changedKeys.map(describeChange), ...keptKeys.map(describeKept)];
}

/** What the profile does in a room that has a switch. */
export function getProfileBehaviour(profile: RoomDescription): SensorBehaviour {
  const modeByRoomType = isWorkRoom(profile.roomType) ? 'manual' : 'automatic';
  return {
    ...profile,
    turnOnMode: profile.turnOnRule ? modeByRoomType : profile.turnOnMode,
    fadesOut: profile.scenes.length > 0,
  };
}
