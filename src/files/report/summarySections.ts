import { describeCheckLimits, ENERGY_CODES, listRules } from '../../domain/energy/codes';
import type { Finding } from '../../domain/energy/findings';
import { describeDevices, formatList, ROOM_TYPE_LABELS } from '../../domain/labels';
import type { Group, WalkTest } from '../../domain/schemas';
import { listDevicesByAddress, VERIFICATION_STATUSES } from './deviceSections';
import { type Content, html, type Html } from './html';
import {
  formatDate,
  renderCheckStatus,
  renderName,
  renderSection,
  renderStatus,
  renderTable,
} from './parts';
import type { ReportInput } from './reportInput';

const MAX_LISTED_NAME_COUNT = 12;

export function renderSummary(input: ReportInput): Html {
  const { data, checks } = input;
  const devices = [...data.devices.values()];
  const verifiedCount = devices.filter(
    (device) => input.getVerification(device) === 'verified',
  ).length;
  const passingCount = checks.filter((check) => check.status === 'passing').length;
  const walkTests = checks.flatMap(({ group }) => data.walkTests.get(group.id) ?? []);
  return html`<header>
      <p class="eyebrow">Lighting handover report</p>
      <h1>${renderName(data.zone.name)}</h1>
      <p class="secondary">${formatDate(input, input.createdAt)} · ${describeDevices(devices)}</p>
    </header>
    <div class="row">
      ${renderFigure(verifiedCount, devices.length, 'devices verified')}
      ${renderFigure(passingCount, checks.length, `groups pass ${ENERGY_CODES[data.zone.energyCode].name}`)}
      ${renderFigure(walkTests.filter(isComplete).length, checks.length, 'groups passed a walk test')}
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

function isComplete(walkTest: WalkTest): boolean {
  return walkTest.didLightsTimeOut && walkTest.sensors.every((sensor) => sensor.detectionCount > 0);
}

export function renderOpenProblems(input: ReportInput): Html {
  const rows = [...listDeviceProblems(input), ...listGroupProblems(input)];
  const content =
    rows.length === 0
      ? renderStatus('success', 'No open problems')
      : renderTable({ Problem: 24, Affects: 76 }, rows);
  return renderSection('Open problems', content);
}

function listDeviceProblems(input: ReportInput): Content[][] {
  const devices = listDevicesByAddress(input.data);
  return Object.entries(VERIFICATION_STATUSES)
    .filter(([verification]) => verification !== 'verified')
    .flatMap(([verification, status]) =>
      createProblemRows(
        renderStatus(...status),
        devices.filter((device) => input.getVerification(device) === verification),
      ),
    );
}

function listGroupProblems({ data, checks }: ReportInput): Content[][] {
  const listGroups = (status: string): Group[] =>
    checks.filter((check) => check.status === status).map((check) => check.group);
  const incompleteGroups = [...data.walkTests.values()]
    .filter((walkTest) => !isComplete(walkTest))
    .flatMap((walkTest) => data.groups.get(walkTest.id) ?? []);
  return [
    ...createProblemRows(renderStatus('danger', 'Code: to fix'), listGroups('toFix')),
    ...createProblemRows(renderStatus('warning', 'Code: not checked'), listGroups('notChecked')),
    ...createProblemRows(renderStatus('warning', 'Walk test incomplete'), incompleteGroups),
  ];
}

/** One row that names the records, or no row when there are none. */
function createProblemRows(status: Html, records: { name: string }[]): Content[][] {
  // U+2068 and U+2069 isolate each name's text direction.
  const names = records.map(({ name }) => `\u2068${name}\u2069`);
  return names.length === 0 ? [] : [[status, formatList(names, MAX_LISTED_NAME_COUNT)]];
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
    renderTable({ Group: 24, 'Room type': 16, Result: 14, Findings: 46 }, rows),
  ]);
}

function renderFinding({ reason, section }: Finding): Html {
  return html`<div>${reason} <span class="secondary">${section}</span></div>`;
}
