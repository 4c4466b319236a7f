import { describeCheckLimits, ENERGY_CODES, listRules } from '../../domain/energy/codes';
import type { Finding } from '../../domain/energy/findings';
import { describeDevices, ROOM_TYPE_LABELS } from '../../domain/labels';
import { html, type Html } from './html';
import {
  formatDate,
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
      <p class="secondary">${formatDate(input, input.createdAt)} · ${describeDevices(devices)}</p>
    </header>
    <div class="row">
      ${renderFigure(summary.verifiedDeviceCount, devices.length, 'devices verified')}
      ${renderFigure(summary.passingGroupCount, checks.length, `groups pass ${ENERGY_CODES[data.zone.energyCode].name}`)}
      ${renderFigure(summary.walkTestedGroupCount, summary.walkTestableGroupCount, 'groups with sensors passed a walk test')}
    </div>`;
}

function renderFigure(count: number, total: number, label: string): Html {
  const percent = total === 0 ? 0 : Math.floor((100 * count) / total);
  return html`<div class="figure fill">
    <p><strong>${count}</strong> of ${total}</p>
    <p class="secondary">${label}</p>
    <div class="bar"><div style="width:${percent}%"></div></div>
  </div>`;
}

export function renderOpenProblems({ problems }: ReportSummary): Html {
  const rows = problems.map(({ tone, label, records }) => [
    renderStatus(tone, label),
    formatNames(records),
  ]);
  const content =
    rows.length === 0
      ? renderStatus('success', 'No open problems')
      : renderTable({ Problem: 22, Affects: 78 }, rows);
  return renderSection('Open problems', content);
}

export function renderCodeCheck({ data, checks }: ReportInput): Html {
  const code = data.zone.energyCode;
  const rows = checks.map(({ group, status, findings }) => {
    const rules = group.roomType === null ? [] : listRules(code, group.roomType);
    const sections = [...new Set(rules.map((rule) => rule.section))];
    return [
      renderName(group.name),
      group.roomType && ROOM_TYPE_LABELS[group.roomType],
      renderCheckStatus(status),
      [
        status === 'passing' &&
          html`<div class="secondary">Checked against ${sections.join(', ')}</div>`,
        findings.map(renderFinding),
      ],
    ];
  });
  return renderSection(`Energy code check: ${ENERGY_CODES[code].name}`, [
    html`<p class="note">
      ${describeCheckLimits(code)} Levels are perceived brightness; power is taken as the square of
      the level.
    </p>`,
    renderTable({ Group: 22, 'Room type': 15, Result: 14, Findings: 49 }, rows),
  ]);
}

function renderFinding({ reason, section }: Finding): Html {
  return html`<div>
    ${reason} ${section && html`<span class="secondary section">(${section})</span>`}
  </div>`;
}
