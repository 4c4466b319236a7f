import { findDefaultScene, listScenes } from '../../domain/edits/sceneEdits';
import { findTargetName } from '../../domain/edits/targetUsage';
import { listTimers } from '../../domain/edits/timerEdits';
import { BUTTON_ACTION_LABELS } from '../../domain/labels';
import { EVERY_DAY } from '../../domain/programs/localTime';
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
    timer.weekdays === EVERY_DAY
      ? 'Every day'
      : WEEKDAY_NAMES.filter((_, index) => timer.weekdays & (1 << index)).join(', '),
    html`${BUTTON_ACTION_LABELS[timer.action]}
      <bdi>${findTargetName(input.data, timer) ?? 'Removed'}</bdi>`,
    timer.enabled ? renderStatus('success', 'Enabled') : renderStatus('neutral', 'Disabled'),
  ]);
  return renderSection('Timers', [
    renderTable({ Time: 22, Days: 29, Action: 32, State: 17 }, rows),
    timeZone !== undefined &&
      html`<p class="secondary">Timers and curves follow the time zone ${timeZone}.</p>`,
    renderManualClockChange(input),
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
