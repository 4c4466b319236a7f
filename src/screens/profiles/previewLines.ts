// The preview of a profile's edit in the installer's words.
import { findTargetName } from '../../domain/edits/targetUsage';
import { BUTTON_ACTION_LABELS, formatCount, formatList } from '../../domain/labels';
import { compareNames } from '../../domain/names';
import { findPart, parseItemKey, type PartKey } from '../../domain/profiles/parts';
import {
  capitalize,
  getPartLabel,
  PLAIN_ROW_TEXT,
  summarizePart,
} from '../../domain/profiles/partTexts';
import type { ProfilePreview } from '../../domain/profiles/previewProfileEdit';
import type { Deletion, RoomPreview } from '../../domain/profiles/previewRoom';
import type { SwitchBinding } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { SETTING_TEXTS } from '../../domain/settingTexts';
import { groupBy } from '../../runtime/groupBy';
import type { FormatTime } from './describeProfile';

export interface PreviewLine {
  kind: 'added' | 'changed' | 'removed' | 'kept';
  title: string;
  detail?: string;
}

/** The rooms in which the edit does the same. */
export interface PreviewCard {
  roomNames: string[];
  lines: PreviewLine[];
}

export function listPreviewCards(preview: ProfilePreview, formatTime: FormatTime): PreviewCard[] {
  const rooms = preview.rooms.map((room) => ({
    name: getRecord(preview.data, 'groups', room.roomId).name,
    lines: [
      ...room.changedKeys.map((key) => describeChange(key, room, preview, formatTime)),
      ...room.replacedBindings.map((binding) => describeReplacedBinding(preview.data, binding)),
      ...room.keptKeys.map((key) => describeKeptPart(key, room, preview, formatTime)),
    ],
  }));
  rooms.sort((first, second) => compareNames(first.name, second.name));
  return [...groupBy(rooms, ({ lines }) => JSON.stringify(lines)).values()].map((cardRooms) => ({
    roomNames: cardRooms.map(({ name }) => name),
    lines: cardRooms[0]?.lines ?? [],
  }));
}

function describeChange(
  key: PartKey,
  { roomId, before, after, deletions }: RoomPreview,
  { data }: ProfilePreview,
  formatTime: FormatTime,
): PreviewLine {
  const label = getPartLabel(key, before, after);
  const deletion = deletions.find((each) => each.key === key);
  if (deletion)
    return { kind: 'removed', title: `Deletes ${label}`, detail: describeLosses(deletion) };

  const title = capitalize(label);
  if (key === 'turnOnMode' && before.turnOnMode !== after.turnOnMode) {
    const room = getRecord(data, 'groups', roomId);
    const detail = [before, room].map(SETTING_TEXTS.turnOnMode).join(' → ');
    return { kind: 'changed', title, detail };
  }
  const next = summarizePart(key, after, before, formatTime);
  const list = parseItemKey(key)?.list;
  if ((list === 'rows' || list === 'scenes') && findPart(before, key) === undefined)
    return {
      kind: 'added',
      title: `Adds ${label}`,
      detail: next === PLAIN_ROW_TEXT ? undefined : next,
    };
  const previous = summarizePart(key, before, after, formatTime);
  return { kind: 'changed', title, detail: `${previous} → ${next}` };
}

/** For example "With its calibration, its part in 2 timers and its level in “Cleaning”". */
function describeLosses(deletion: Deletion): string | undefined {
  const { hasCalibration, timerCount, buttonCount, sceneNames } = deletion;
  const losses = [
    hasCalibration && 'its calibration',
    timerCount > 0 && `its part in ${formatCount(timerCount, 'timer')}`,
    buttonCount > 0 && `${formatCount(buttonCount, 'button')} outside the room`,
    sceneNames.length > 0 && `its level in ${formatList(sceneNames.map((name) => `“${name}”`))}`,
  ].filter((loss) => loss !== false);
  return losses.length > 0 ? `With ${formatList(losses, losses.length)}` : undefined;
}

function describeReplacedBinding(data: ZoneData, binding: SwitchBinding): PreviewLine {
  const { name } = getRecord(data, 'devices', binding.switchDeviceId);
  return {
    kind: 'removed',
    title: `Replaces button ${binding.button} of “${name}”`,
    detail: `Until now: ${BUTTON_ACTION_LABELS[binding.action]} ${findTargetName(data, binding) ?? ''}`,
  };
}

function describeKeptPart(
  key: PartKey,
  { after }: RoomPreview,
  { profile }: ProfilePreview,
  formatTime: FormatTime,
): PreviewLine {
  const label = getPartLabel(key, after, profile);
  if (parseItemKey(key) && findPart(after, key) === undefined)
    return { kind: 'kept', title: `Stays without ${label}` };
  const detail = summarizePart(key, after, after, formatTime);
  return { kind: 'kept', title: `Keeps its own ${label}`, detail };
}
