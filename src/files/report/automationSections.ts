import { findDefaultScene, listScenes } from '../../domain/automation/sceneEdits';
import { findTimerTargetName, listTimers } from '../../domain/automation/timerEdits';
import { BUTTON_ACTION_LABELS } from '../../domain/labels';
import { html, type Html } from './html';
import { formatTime, renderName, renderSection, renderStatus, renderTable } from './parts';
import type { ReportInput } from './reportInput';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function renderScenes({ data }: ReportInput): Html {
  const defaultScene = findDefaultScene(data);
  const rows = listScenes(data).map((scene) => [
    html`${renderName(scene.name)}${scene === defaultScene && html`<div class="secondary">Default scene</div>`}`,
    scene.entries.map(({ groupId, level, cctK }) => {
      const group = data.groups.get(groupId);
      const light = level === 0 ? 'Off' : `${level}% · ${cctK} K`;
      return group && html`<span class="chip"><bdi>${group.name}</bdi> <b>${light}</b></span>`;
    }),
  ]);
  return renderSection('Scenes', renderTable({ Scene: 24, Groups: 76 }, rows));
}

export function renderTimers(input: ReportInput): Html {
  const rows = listTimers(input.data).map((timer) => [
    html`<b>${formatTime(input, timer.time)}</b>`,
    WEEKDAY_NAMES.filter((_, index) => timer.weekdays & (1 << index)).join(' '),
    html`${BUTTON_ACTION_LABELS[timer.action]}
      <bdi>${findTimerTargetName(input.data, timer) ?? 'Removed'}</bdi>`,
    timer.enabled ? renderStatus('success', 'On') : renderStatus('neutral', 'Off'),
  ]);
  return renderSection('Timers', renderTable({ Time: 12, Days: 34, Action: 42, State: 12 }, rows));
}
