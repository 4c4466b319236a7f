import { isLight } from '../../domain/devices/capabilities';
import { BUTTON_ACTION_LABELS, formatCount, formatList, joinDetails } from '../../domain/labels';
import type { ProgramSource } from '../../domain/programs/lightProgram';
import { getTarget } from '../../domain/records/collections';
import { getRecord, indexMembersByGroup } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { describeSensorBehaviour } from '../../domain/sensorBehaviour';
import type { TakeOverNote, Topic } from '../../domain/takeOver/notes';
import { formatPercent } from '../../ui/values/formatValues';
import { findNamedSetting } from '../findings/describeDifferences';
import { formatTimeOfDay } from '../../domain/programs/localTime';
import { describeTimerTime } from '../../domain/timerLabels';
import { describeDays, describeTimerAction, describeWeekdays } from '../timers/describeTimer';

export const NOTE_SECTIONS = ['skipped', 'removed', 'changed', 'kept', 'untouched'] as const;
export type NoteSection = (typeof NOTE_SECTIONS)[number];

export interface NoteText {
  title: string;
  subtitle: string;
}

/** In the order of the rows within a section. */
const SECTIONS_BY_KIND: Record<Topic['kind'], NoteSection> = {
  notResponding: 'skipped',
  asleep: 'skipped',
  refused: 'skipped',
  drivesUnmanaged: 'skipped',
  scenes: 'removed',
  oldTimer: 'removed',
  sceneButton: 'removed',
  unusedLinks: 'removed',
  setting: 'changed',
  daylight: 'changed',
  lostSensor: 'changed',
  gainedSensor: 'changed',
  newGroup: 'changed',
  newButton: 'changed',
  newSchedule: 'changed',
  mustWake: 'changed',
  group: 'kept',
  sensorSettings: 'kept',
  trim: 'kept',
  switchSensor: 'kept',
  button: 'kept',
  timer: 'kept',
  link: 'untouched',
  kineticLink: 'untouched',
  statusReports: 'untouched',
  vendorLinks: 'untouched',
};
const KINDS = Object.keys(SECTIONS_BY_KIND);
const MAX_NAME_COUNT = 20;

export function listSectionNotes(notes: TakeOverNote[], section: NoteSection): TakeOverNote[] {
  const getTime = ({ topic }: TakeOverNote): string => ('time' in topic && topic.time) || '';
  return notes
    .filter(({ topic }) => SECTIONS_BY_KIND[topic.kind] === section)
    .sort(
      (first, second) =>
        KINDS.indexOf(first.topic.kind) - KINDS.indexOf(second.topic.kind) ||
        getTime(first).localeCompare(getTime(second)),
    );
}

/** `formatTime` takes "HH:mm". */
export function describeNote(
  data: ZoneData,
  { topic, deviceIds }: TakeOverNote,
  formatTime: (time: string) => string,
): NoteText {
  const deviceNames = deviceIds.map((id) => getRecord(data, 'devices', id).name);
  const names =
    SECTIONS_BY_KIND[topic.kind] === 'skipped'
      ? formatList(deviceNames, MAX_NAME_COUNT)
      : describeLights(data, deviceIds);
  const withNames = (title: string, advice?: string): NoteText => ({
    title,
    subtitle: advice === undefined ? names : `${names}. ${advice}`,
  });

  switch (topic.kind) {
    case 'notResponding':
      return withNames('Not responding', 'Check the power, or move closer.');
    case 'asleep':
      return withNames('Asleep', 'Press a button or walk past to wake a device, then try again.');
    case 'refused':
      return withNames('Refused this app', 'Export the file from the other app again.');
    case 'drivesUnmanaged':
      return withNames(
        'Waiting for other lights',
        'The sensor also controls lights that aren’t being taken over. Take them over together.',
      );
    case 'scenes':
      return withNames(
        'Stored scenes',
        'A scene can’t be read without changing the lights. Create the ones you need afterwards.',
      );
    case 'oldTimer': {
      const { time, weekdays, action } = topic;
      return {
        title:
          time === null
            ? 'Timer that isn’t weekly'
            : joinDetails(formatTime(time), describeWeekdays(weekdays)),
        subtitle: `${action === 'recall' ? 'Recall a scene in' : BUTTON_ACTION_LABELS[action]} ${names}`,
      };
    }
    case 'sceneButton':
      return {
        title: getSenderName(data, topic),
        subtitle: `No longer recalls a scene${names && ` in ${names}`}, until you assign it again.`,
      };
    case 'unusedLinks':
      return { title: 'Unused links', subtitle: `In ${names}. No device in this zone needs them.` };
    case 'setting': {
      const { name, formatValue } = findNamedSetting(topic.setting) ?? {};
      const values = [topic.deviceValue ?? false, topic.plannedValue].map((value) =>
        formatValue?.(value),
      );
      return withNames(`${name}: from ${values.join(' to ')}`);
    }
    case 'daylight':
      return withNames('Daylight dimming stops', 'Calibrate the group to start it again.');
    case 'lostSensor':
      return withNames('Stops following a motion sensor', 'A sensor controls only one group.');
    case 'gainedSensor':
      return withNames('Also follows the group’s other sensors');
    case 'newGroup': {
      const title = `Joins the group ${getRecord(data, 'groups', topic.groupId).name}`;
      return { title, subtitle: formatList(deviceNames) };
    }
    case 'newSchedule':
      return withNames(describeNewSchedule(topic.source, formatTime(topic.time ?? '00:00')));
    case 'mustWake':
      return withNames('Wake afterwards', 'A battery device works as before until it has saved.');
    case 'group': {
      const { name } = getRecord(data, 'groups', topic.groupId);
      const title = joinDetails(name, formatCount(deviceIds.length, 'light'));
      return { title, subtitle: formatList(deviceNames) };
    }
    case 'sensorSettings': {
      const group = getRecord(data, 'groups', topic.groupId);
      return { title: `${group.name} sensor settings`, subtitle: describeSensorBehaviour(group) };
    }
    case 'trim': {
      const { name, highEndTrim } = getRecord(data, 'groups', topic.groupId);
      const subtitle = `Lights go no higher than ${formatPercent(highEndTrim)}.`;
      return { title: `${name} high-end trim`, subtitle };
    }
    case 'switchSensor':
      return withNames('Sensor that switches its group');
    case 'button':
    case 'newButton': {
      const binding = getRecord(data, 'bindings', topic.bindingId);
      const { collection, id } = getTarget(binding);
      const targetName = data[collection].get(id)?.name ?? '';
      return {
        title: getSenderName(data, { senderId: binding.switchDeviceId, button: binding.button }),
        subtitle: `${BUTTON_ACTION_LABELS[binding.action]} ${targetName}`,
      };
    }
    case 'timer': {
      const timer = getRecord(data, 'timers', topic.timerId);
      return {
        title: joinDetails(
          describeTimerTime(timer, (minute) => formatTime(formatTimeOfDay(minute))),
          describeDays(timer),
        ),
        subtitle: describeTimerAction(data, timer),
      };
    }
    case 'link':
      return {
        title: getSenderName(data, topic),
        subtitle: `Still controls ${names || 'what it did, which isn’t in this zone'}.`,
      };
    case 'kineticLink':
      return {
        title: `EnOcean switch at ${getRecord(data, 'devices', topic.senderId).name}`,
        subtitle: `Still controls ${names || 'what it did'}. To change that, scan its label in Add devices.`,
      };
    case 'statusReports':
      return {
        title: 'Status reports',
        subtitle: `From ${names}. Switches and gateways still get them.`,
      };
    case 'vendorLinks':
      return withNames('The maker’s own features', 'This app doesn’t read or change them.');
  }
}

/** Names a group instead of its lights, if it has several and `deviceIds` has all that are managed. */
function describeLights(data: ZoneData, deviceIds: string[]): string {
  const remainingIds = new Set(deviceIds);
  const groupNames: string[] = [];
  for (const [groupId, members] of indexMembersByGroup(data)) {
    const lights = members.filter((member) => isLight(member) && member.node.isManaged);
    if (lights.length < 2 || !lights.every(({ id }) => remainingIds.has(id))) continue;
    for (const { id } of lights) remainingIds.delete(id);
    groupNames.push(getRecord(data, 'groups', groupId).name);
  }
  const deviceNames = [...remainingIds].map((id) => getRecord(data, 'devices', id).name);
  return formatList([...groupNames, ...deviceNames], MAX_NAME_COUNT);
}

function getSenderName(
  data: ZoneData,
  { senderId, button }: { senderId: string; button: number | null },
): string {
  const { name } = getRecord(data, 'devices', senderId);
  return button === null ? name : `${name}, button ${button}`;
}

function describeNewSchedule(source: ProgramSource, time: string): string {
  if (source === 'circadian') return 'Follows this zone’s circadian rhythm';
  if (source === 'nightlyReturn') return `Gets the nightly return at ${time}`;
  if (source === 'afterHours') return `Changes between working and after hours at ${time}`;
  if (source === 'duskToDawn') return `Follows dusk and dawn, with a change at ${time}`;
  return `Gets this zone’s timer at ${time}`;
}
