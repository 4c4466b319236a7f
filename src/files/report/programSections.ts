import { listConflictingTimers } from '../../domain/edits/conflictingTimers';
import { findDefaultScene, listScenes } from '../../domain/edits/sceneEdits';
import { listTimers, listTimerTargetNames } from '../../domain/edits/timerEdits';
import { BUTTON_ACTION_LABELS, joinDetails } from '../../domain/labels';
import { formatLocation } from '../../domain/location';
import { listAfterHoursRooms } from '../../domain/planning/afterHoursRooms';
import { listReturnGroups } from '../../domain/planning/nightlyReturn';
import { listOutdoorRooms } from '../../domain/planning/outdoorRooms';
import { createZoneIndex } from '../../domain/planning/zoneIndex';
import { EVERY_DAY, formatTimeOfDay } from '../../domain/programs/localTime';
import { getMonths } from '../../domain/programs/months';
import { PHOTOCELL_RETURN_TIME } from '../../domain/programs/outdoorProgram';
import { planSunSchedule } from '../../domain/programs/sunTimes';
import {
  getClosing,
  getNightlyReturn,
  getOpening,
  getWorkingHours,
  isAlwaysOpen,
} from '../../domain/programs/workingHours';
import type { Group, SunEvent, Timer } from '../../domain/records/schemas';
import { getFullGroupName } from '../../domain/records/selectors';
import { describeMonths, describeTimerTime } from '../../domain/timerLabels';
import { html, type Html } from './html';
import {
  formatDate,
  formatNames,
  formatTime,
  renderLightChip,
  renderName,
  renderSection,
  renderStatus,
  renderTable,
} from './parts';
import type { ReportInput } from './reportInput';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function renderScenes({ data }: ReportInput): Html {
  const defaultScene = findDefaultScene(data);
  const rows = listScenes(data).map((scene) => [
    html`${renderName(scene.name)}${scene === defaultScene && html`<div class="secondary">Default scene</div>`}`,
    scene.entries.map((entry) => {
      const group = data.groups.get(entry.groupId);
      return group && renderLightChip(getFullGroupName(data, group), entry);
    }),
  ]);
  const hasRoomScenes = data.scenes.size > rows.length;
  return renderSection('Scenes', [
    (rows.length > 0 || !hasRoomScenes) && renderTable({ Scene: 22, Groups: 78 }, rows),
    hasRoomScenes && html`<p class="secondary">Each room’s own scenes are listed with it.</p>`,
  ]);
}

export function renderTimers(input: ReportInput): Html {
  const { timeZone, location } = input.data.zone;
  const conflictingIds = listConflictingTimers(input.data).flatMap(({ timerIds }) => timerIds);
  const rows = listTimers(input.data).map((timer) => [
    html`<b>${describeTimerTime(timer, (minute) => formatTime(input, formatTimeOfDay(minute)))}</b
      >${renderSunTimes(input, timer)}`,
    joinDetails(
      formatWeekdays(timer.weekdays),
      timer.months !== undefined && describeMonths(timer.months),
    ),
    html`${BUTTON_ACTION_LABELS[timer.action]}
      <bdi>${listTimerTargetNames(input.data, timer).join(', ') || 'Removed'}</bdi>`,
    conflictingIds.includes(timer.id)
      ? renderStatus('danger', 'Conflicts')
      : renderEnabled(timer.enabled),
  ]);
  return renderSection('Timers', [
    renderTable({ Time: 22, Days: 29, Action: 32, State: 17 }, [
      ...listReturnRows(input),
      ...listRoomScheduleRows(input),
      ...rows,
    ]),
    html`<p>Working hours: ${describeWorkingHours(input)}.</p>`,
    timeZone !== undefined &&
      html`<p class="secondary">Timers and curves follow the time zone ${timeZone}.</p>`,
    location &&
      html`<p class="secondary">Sunrise and sunset are those at ${formatLocation(location)}.</p>`,
    renderManualClockChange(input),
  ]);
}

/** The times that the lights hold for a sun timer. */
function renderSunTimes(
  input: ReportInput,
  { sun, months }: Pick<Timer, 'sun' | 'months'>,
): Html[] {
  const schedule = sun && planSunSchedule(input.data.zone, { ...sun, months });
  if (!schedule) return [];
  const lines = schedule.times.map(
    (time) =>
      `${formatTime(input, formatTimeOfDay(time.minuteOfDay))} in ${describeMonths(getMonths(time))}`,
  );
  return [...lines, `Up to ${schedule.errorMinutes} min early or late`].map(
    (line) => html`<div class="secondary">${line}</div>`,
  );
}

function formatWeekdays(weekdays: number): string {
  if (weekdays === EVERY_DAY) return 'Every day';
  return WEEKDAY_NAMES.filter((_, index) => weekdays & (1 << index)).join(', ');
}

function renderEnabled(isEnabled: boolean): Html {
  return isEnabled ? renderStatus('success', 'Enabled') : renderStatus('neutral', 'Disabled');
}

function describeWorkingHours(input: ReportInput): string {
  const hours = getWorkingHours(input.data.zone);
  if (isAlwaysOpen(hours)) return 'always open, so there is no nightly return';
  const end = `${formatTime(input, hours.end)}${hours.end <= hours.start ? ' on the next day' : ''}`;
  return `${formatWeekdays(hours.weekdays)}, ${formatTime(input, hours.start)} to ${end}`;
}

/** The entries that after-hours settings and dusk to dawn add. */
function listRoomScheduleRows(input: ReportInput): (Html | string)[][] {
  const index = createZoneIndex(input.data);
  const hours = getWorkingHours(input.data.zone);
  const createRow = (
    time: Html,
    weekdays: number,
    action: string,
    rooms: Group[],
  ): (Html | string)[][] => {
    const names = rooms.map(({ name }) => name).join(', ');
    const row = [
      time,
      formatWeekdays(weekdays),
      html`${action}: <bdi>${names}</bdi>`,
      renderEnabled(true),
    ];
    return rooms.length === 0 ? [] : [row];
  };
  const renderTime = (time: string): Html => html`<b>${formatTime(input, time)}</b>`;
  const renderSun = (label: string, event: SunEvent): Html =>
    html`<b>${label}</b>${renderSunTimes(input, { sun: { event, offsetMinutes: 0 } })}`;
  const afterHoursRooms = listAfterHoursRooms(index);
  const sunRooms = listOutdoorRooms(index, 'sun');
  return [
    ...createRow(
      renderTime(hours.start),
      getOpening(hours).weekdays,
      'Working settings',
      afterHoursRooms,
    ),
    ...createRow(
      renderTime(hours.end),
      getClosing(hours).weekdays,
      'After-hours settings',
      afterHoursRooms,
    ),
    ...createRow(renderSun('Sunset', 'sunset'), EVERY_DAY, 'Night level', sunRooms),
    ...createRow(renderSun('Sunrise', 'sunrise'), EVERY_DAY, 'Off for the day', sunRooms),
    ...createRow(
      renderTime(PHOTOCELL_RETURN_TIME),
      EVERY_DAY,
      'Back to the light sensor',
      listOutdoorRooms(index, 'lightSensor'),
    ),
  ];
}

function listReturnRows(input: ReportInput): (Html | string)[][] {
  const { time, weekdays, enabled } = getNightlyReturn(input.data.zone);
  const index = createZoneIndex(input.data);
  const isOutdated = ({ id }: Group): boolean =>
    index.membersByGroup
      .get(id)
      ?.some((device) => input.getDeviceResult(device).verification === 'outdated') ?? false;
  const { standby, lit, omitted } = listReturnGroups(index);
  const kinds = [
    { groups: standby, action: 'Nightly return, lights off', state: renderEnabled(enabled) },
    { groups: lit, action: 'Nightly return, lit for one timeout', state: renderEnabled(enabled) },
    { groups: omitted, action: 'Nightly return', state: renderStatus('warning', 'Doesn’t fit') },
  ];
  return kinds
    .flatMap(({ groups, ...kind }) => [
      { ...kind, groups: groups.filter((group) => !isOutdated(group)) },
      {
        ...kind,
        groups: groups.filter(isOutdated),
        state: renderStatus('warning', 'Needs update'),
      },
    ])
    .filter(({ groups }) => groups.length > 0)
    .map(({ groups, action, state }) => [
      html`<b>${formatTime(input, time)}</b>`,
      formatWeekdays(weekdays),
      html`${action}: <bdi>${groups.map(({ name }) => name).join(', ')}</bdi>`,
      state,
    ]);
}

function renderManualClockChange(input: ReportInput): Html | null {
  if (!input.manualClockChange) return null;
  const { lights, timeMs } = input.manualClockChange;
  const text =
    `${formatNames(lights)} can’t follow daylight saving alone. Open this zone on site on or soon ` +
    `after ${formatDate(input, timeMs)}, and after each later clock change. Until that visit, their ` +
    `timers and curves keep to the old time.`;
  return html`<p>${text}</p>`;
}
