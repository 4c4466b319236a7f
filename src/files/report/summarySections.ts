import {
  describeCheckLimits,
  describeDaylightCaveat,
  ENERGY_CODES,
  listRules,
} from '../../domain/energy/codes';
import type { Finding } from '../../domain/energy/findings';
import { describeDevices, ROOM_TYPE_LABELS } from '../../domain/labels';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { html, type Html } from './html';
import {
  formatDate,
  formatDateAndTime,
  formatNames,
  renderCheckStatus,
  renderName,
  renderSection,
  renderStatus,
  renderTable,
} from './parts';
import type { ReportInput } from './reportInput';
import type { ReportSummary } from './reportSummary';

export function renderSummary(input: ReportInput, summary: ReportSummary): Html {
  const { data, checks } = input;
  const devices = [...data.devices.values()];
  return html`<header>
      <p class="eyebrow">Lighting handover report</p>
      <h1>${renderName(data.zone.name)}</h1>
      <p class="secondary">
        Made ${formatDateAndTime(input, input.createdAt)} · ${describeDevices(devices)}
      </p>
    </header>
    <div class="row">
      ${renderFigure(summary.verifiedDeviceCount, devices.length, 'devices verified', 'Settings confirmed, and answering')}
      ${renderFigure(summary.passingGroupCount, checks.length, `groups pass ${ENERGY_CODES[data.zone.energyCode].name}`, describeDaylightCaveat(data))}
      ${renderFigure(summary.walkTestedGroupCount, summary.walkTestableGroupCount, 'groups passed a walk test', 'Of the groups with sensors')}
    </div>
    <p class="secondary evidence">${describeEvidence(input)}</p>`;
}

function describeEvidence(input: ReportInput): string {
  const connection = input.isConnected
    ? 'The phone was connected to the lights when this report was made.'
    : 'The phone was not connected to the lights when this report was made.';
  const check =
    input.checkedAt === null
      ? 'Check devices has not been run on it.'
      : `All devices were last checked on ${formatDateAndTime(input, input.checkedAt)}.`;
  return `${connection} ${check} Each result below has its own date.`;
}

function renderFigure(count: number, total: number, label: string, caveat: string): Html {
  const percent = total === 0 ? 0 : Math.floor((100 * count) / total);
  return html`<div class="figure fill">
    <p><strong>${count}</strong> of ${total}</p>
    <p>${label}</p>
    <p class="secondary caveat">${caveat}</p>
    <div class="bar"><div style="width:${percent}%"></div></div>
  </div>`;
}

export function renderOpenProblems(
  { hasRecentCheck }: ReportInput,
  { problems }: ReportSummary,
): Html {
  const rows = problems.map(({ tone, label, records }) => [
    renderStatus(tone, label),
    formatNames(records),
  ]);
  // Only a check reads a device's faults, and its findings stay on the phone that ran it.
  const emptyStatus = hasRecentCheck
    ? renderStatus('success', 'No open problems')
    : renderStatus('warning', 'None known, but the devices were not checked in the last day');
  const content = rows.length === 0 ? emptyStatus : renderTable({ Problem: 30, Affects: 70 }, rows);
  return renderSection('Open problems', content);
}

/** By primary group ID: the oldest of its devices' dates, since the group's result rests on them all. */
function indexObservedTimes({ data, getDeviceResult }: ReportInput): Map<string, number> {
  const times = new Map<string, number>();
  for (const device of data.devices.values()) {
    const groupId = findPrimaryGroup(data, device)?.id;
    const { observedAt } = getDeviceResult(device);
    if (groupId === undefined || observedAt === null) continue;
    times.set(groupId, Math.min(observedAt, times.get(groupId) ?? observedAt));
  }
  return times;
}

export function renderCodeCheck(input: ReportInput): Html {
  const { data, checks } = input;
  const observedTimes = indexObservedTimes(input);
  const code = data.zone.energyCode;
  const rows = checks.map(({ group, status, findings }) => {
    const rules = group.roomType === null ? [] : listRules(code, group.roomType);
    const sections = [...new Set(rules.map((rule) => rule.section))];
    const observedAt = observedTimes.get(group.id);
    return [
      renderName(group.name),
      group.roomType && ROOM_TYPE_LABELS[group.roomType],
      renderCheckStatus(status),
      [
        status === 'passing' &&
          sections.length > 0 &&
          html`<div class="secondary">Checked against ${sections.join(', ')}</div>`,
        findings.map(renderFinding),
      ],
      observedAt !== undefined && formatDate(input, observedAt, 'D MMM YYYY'),
    ];
  });
  return renderSection(`Energy code check: ${ENERGY_CODES[code].name}`, [
    html`<p class="note">
      ${describeCheckLimits(code)} Levels are perceived brightness; power is taken as the square of
      the level. It is nominal light output, not measured watts.
    </p>`,
    renderTable({ Group: 18, 'Room type': 15, Result: 17, Findings: 37, 'As of': 13 }, rows),
  ]);
}

function renderFinding({ reason, section }: Finding): Html {
  return html`<div>
    ${reason} ${section && html`<span class="secondary section">(${section})</span>`}
  </div>`;
}
