import { findDefaultScene, listScenes } from '../../domain/edits/sceneEdits';
import { findTargetName } from '../../domain/edits/targetUsage';
import { listTimers } from '../../domain/edits/timerEdits';
import { BUTTON_ACTION_LABELS } from '../../domain/labels';
import { listReturnGroups } from '../../domain/planning/nightlyReturn';
import { createZoneIndex } from '../../domain/planning/zoneIndex';
import { EVERY_DAY } from '../../domain/programs/localTime';
import {
  getNightlyReturn,
  getWorkingHours,
  isAlwaysOpen,
} from '../../domain/programs/workingHours';
import type { Group } from '../../domain/records/schemas';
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
      return group && renderLightChip(group.name, entry);
    }),
  ]);
  return renderSection('Scenes', renderTable({ Scene: 22, Groups: 78 }, rows));
}

export function renderTimers(input: ReportInput): Html {
  const { timeZone } = input.data.zone;
  const rows = listTimers(input.data).map((timer) => [
    html`<b>${formatTime(input, timer.time)}</b>`,
    formatWeekdays(timer.weekdays),
    html`${BUTTON_ACTION_LABELS[timer.action]}
      <bdi>${findTargetName(input.data, timer) ?? 'Removed'}</bdi>`,
    renderEnabled(timer.enabled),
  ]);
  return renderSection('Timers', [
    renderTable({ Time: 22, Days: 29, Action: 32, State: 17 }, [...listReturnRows(input), ...rows]),
    html`<p>Working hours: ${describeWorkingHours(input)}.</p>`,
    timeZone !== undefined &&
      html`<p class="secondary">Timers and curves follow the time zone ${timeZone}.</p>`,
    renderManualClockChange(input),
  ]);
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
