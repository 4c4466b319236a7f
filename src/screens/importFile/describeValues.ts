// A record's values in the user's words, for the previews of a merge and of a template.
import { ENERGY_CODES } from '../../domain/energy/codes';
import {
  BUTTON_ACTION_LABELS,
  formatList,
  joinDetails,
  ROOM_TYPE_LABELS,
} from '../../domain/labels';
import { formatLocation } from '../../domain/location';
import { describeMonths, describeTimerTime } from '../../domain/timerLabels';
import type { MergeItem, RecordSummary } from '../../domain/merge/describeChanges';
import type { EditedField, ShownField } from '../../domain/merge/fieldRoles';
import { capitalize, summarizeLayout, summarizeScene } from '../../domain/profiles/partTexts';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { getMonths } from '../../domain/programs/months';
import { getNightlyReturn, getWorkingHours } from '../../domain/programs/workingHours';
import { getTarget, listTimerTargets, type Reference } from '../../domain/records/collections';
import type {
  CircadianProfile,
  DeviceRecord,
  Group,
  RoomProfile,
  Scene,
  SwitchBinding,
  Timer,
  Zone,
} from '../../domain/records/schemas';
import { formatDuration } from '../../domain/sensorBehaviour';
import { SETTING_TEXTS } from '../../domain/settingTexts';
import { formatLux } from '../../ui/values/formatValues';
import { formatLight } from '../common/formatting';
import { describeDays, describeWeekdays } from '../timers/describeTimer';
import { getTimeZoneName } from '../timeZone/describeTimeZone';
import { describeWorkingHours } from '../workingHours/describeWorkingHours';
import { FIELD_LABELS } from './importErrorTexts';

export interface Wording {
  getName(reference: Reference): string;
  formatTime(minuteOfDay: number): string;
}

/** Each of `VALUE_TEXTS` reads only the fields of the record types that have its field. */
type AnyFields = Zone &
  DeviceRecord &
  Group &
  Scene &
  SwitchBinding &
  CircadianProfile &
  Pick<RoomProfile, 'curve' | 'rows' | 'scenes' | 'keypads'> &
  Pick<Timer, 'time' | 'sun' | 'weekdays' | 'months' | 'sceneId'>;

function describeTime(time: string, { formatTime }: Wording): string {
  return formatTime(parseTimeOfDay(time));
}

/** Of a button or a timer. */
function describeTargets(record: SwitchBinding | Timer, { getName }: Wording): string {
  const targets = 'targetId' in record ? [getTarget(record)] : listTimerTargets(record);
  return formatList(targets.map(getName));
}

function describeAction(record: AnyFields, wording: Wording): string {
  return `${BUTTON_ACTION_LABELS[record.action]} ${describeTargets(record, wording)}`;
}

function describeGroups(groupIds: string[], { getName }: Wording): string {
  return formatList(groupIds.map((id) => getName({ collection: 'groups', id }))) || 'No group';
}

function describePoints(points: CircadianProfile['points'], wording: Wording): string {
  return points
    .map((point) => `${formatLight(point)} at ${describeTime(point.time, wording)}`)
    .join(', ');
}

type DescribeValue = (record: AnyFields, wording: Wording) => string;

/** A scene's `entries` are described one by one. */
const VALUE_TEXTS: Record<Exclude<EditedField, 'entries'>, DescribeValue> &
  Partial<Record<ShownField, DescribeValue>> = {
  name: ({ name }) => name,
  defaultSceneId: ({ defaultSceneId: id }, { getName }) =>
    id === null ? 'None' : getName({ collection: 'scenes', id }),
  energyCode: ({ energyCode }) => ENERGY_CODES[energyCode].name,
  timeZone: ({ timeZone }) => (timeZone === undefined ? 'Not set' : getTimeZoneName(timeZone)),
  location: ({ location }) => (location ? formatLocation(location) : 'Not set'),
  workingHours: (zone, { formatTime }) => describeWorkingHours(getWorkingHours(zone), formatTime),
  nightlyReturnTime: (zone, wording) =>
    describeTime(zone.nightlyReturnTime ?? getNightlyReturn(zone).time, wording),
  isNightlyReturnEnabled: (zone) => (getNightlyReturn(zone).enabled ? 'On' : 'Off'),
  groupIds: ({ groupIds }, wording) => describeGroups(groupIds, wording),
  switchMode: ({ switchMode }) => (switchMode ? 'On' : 'Off'),
  disableMotion: ({ disableMotion }) => (disableMotion ? 'Off' : 'On'),
  ...SETTING_TEXTS,
  isDaylightZone: ({ isDaylightZone }) => (isDaylightZone ? 'Yes' : 'No'),
  calibration: ({ calibration }) =>
    calibration ? formatLux(calibration.targetLux) : 'Not calibrated',
  linkedRoomIds: ({ linkedRoomIds = [] }, wording) =>
    linkedRoomIds.length === 0 ? 'None' : describeGroups(linkedRoomIds, wording),
  expectedLightCount: ({ expectedLightCount }) => String(expectedLightCount ?? 'Not set'),
  time: (timer, { formatTime }) => describeTimerTime(timer, formatTime),
  months: (timer) => describeMonths(getMonths(timer)),
  weekdays: ({ weekdays }) => describeWeekdays(weekdays),
  action: describeAction,
  enabled: ({ enabled }) => (enabled ? 'On' : 'Off'),
  points: ({ points }, wording) => describePoints(points, wording),
  profileId: ({ profileId: id }, { getName }) =>
    id === undefined ? 'None' : getName({ collection: 'profiles', id }),
  curve: ({ curve }, wording) => (curve ? describePoints(curve, wording) : 'Off'),
  rows: ({ rows }) => rows.map(({ name }) => name).join(', ') || 'None',
  scenes: (profile) =>
    profile.scenes.map((each) => `${each.name} (${summarizeScene(each, profile)})`).join(', ') ||
    'None',
  keypads: (profile) =>
    profile.keypads.map((each) => summarizeLayout(each, profile)).join('; ') || 'None',
};

/** A field, or with `itemId` one group's entry in a scene. */
interface Part {
  field: ShownField;
  itemId?: string;
}

/** "Timeout", or the name of a scene entry's group. */
export function describePart({ field, itemId }: Part, { getName }: Wording): string {
  if (itemId !== undefined) return getName({ collection: 'groups', id: itemId });
  return capitalize(FIELD_LABELS[field]);
}

/** Undefined for a field that users do not edit. */
export function describeValue(
  { field, itemId }: Part,
  record: object,
  wording: Wording,
): string | undefined {
  if (itemId === undefined) return VALUE_TEXTS[field]?.(record as AnyFields, wording);
  const entry = (record as Scene).entries.find(({ groupId }) => groupId === itemId);
  return entry ? formatLight(entry) : 'Not included';
}

/** A line such as "Timeout: 18 min → 5 min" for each part of the record that changes. */
export function listChangeTexts(
  { fields, record, previous = record }: MergeItem,
  wording: Wording,
): string[] {
  const parts = fields.flatMap((field): Part[] => {
    if (field !== 'entries') return [{ field }];
    const entries = [previous, record].flatMap((scene) => (scene as Scene).entries);
    return entries.map(({ groupId }) => ({ field, itemId: groupId }));
  });
  const texts = parts.flatMap((part) => {
    const [before, after] = [previous, record].map((each) => describeValue(part, each, wording));
    const label = describePart(part, wording);
    if (before !== after) return `${label}: ${before} → ${after}`;
    return part.itemId === undefined ? label : [];
  });
  return [...new Set(texts)];
}

export function describeRecordTitle(
  { kind, name, record }: RecordSummary,
  wording: Wording,
): string {
  return kind === 'timers'
    ? describeTimerTime(record as Timer, wording.formatTime)
    : name || 'Removed';
}

/** What tells a record from the others of its title, such as a button's number. */
export function identifyRecord({ kind, record }: RecordSummary, wording: Wording): string {
  const fields = record as AnyFields;
  if (kind === 'timers') return describeTargets(fields, wording);
  return kind === 'bindings' ? `Button ${fields.button}` : '';
}

/** What a record that is added, removed or restored does. */
export function describeContent({ kind, record }: RecordSummary, wording: Wording): string {
  const fields = record as AnyFields;
  switch (kind) {
    case 'groups':
    case 'profiles':
      return joinDetails(
        fields.roomType && ROOM_TYPE_LABELS[fields.roomType],
        `${formatDuration(fields.occupancyTimeoutS)} timeout`,
      );
    case 'scenes':
      return describeGroups(
        fields.entries.map(({ groupId }) => groupId),
        wording,
      );
    case 'timers':
      return joinDetails(
        describeAction(fields, wording),
        describeDays(fields),
        !fields.enabled && 'switched off',
      );
    case 'bindings':
      return `Button ${fields.button}: ${describeAction(fields, wording)}`;
    case 'circadian':
      return fields.enabled ? 'On' : 'Off';
    default:
      return '';
  }
}
