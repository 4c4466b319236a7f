import { formatCount, joinDetails } from '../../domain/labels';
import {
  listSharedCauseRows,
  type NetworkCheckResult,
  type NetworkRow,
} from '../../domain/network/checkResult';
import {
  countNetworkRows,
  describeAnswers,
  describeBatteryDevices,
  describeNetworkAction,
  describeTries,
} from '../../domain/network/checkTexts';
import { type Content, html, type Html } from './html';
import {
  formatDate,
  formatNames,
  renderName,
  renderSection,
  renderStatus,
  renderTable,
} from './parts';
import type { ReportInput } from './reportInput';

const TITLE = 'Network check';

function renderProblem({ data }: ReportInput, row: NetworkRow): Content[][] {
  if (row.action === null || row.action.kind === 'checkElsewhere') return [];
  const status =
    row.status === 'weak'
      ? renderStatus('warning', 'Weak link')
      : renderStatus('danger', 'No answer');
  return [
    [
      renderName(row.device.name),
      status,
      `${describeTries(row)} ${describeNetworkAction(data, row.action)}`,
    ],
  ];
}

function renderSharedProblem({ data }: ReportInput, result: NetworkCheckResult): Content[][] {
  const devices = listSharedCauseRows(result).map(({ device }) => device);
  if (devices.length === 0) return [];
  return [
    [
      formatNames(devices),
      renderStatus('warning', 'Weak links'),
      describeNetworkAction(data, { kind: 'checkElsewhere' }),
    ],
  ];
}

export function renderNetworkCheck(input: ReportInput): Html {
  const result = input.networkCheck;
  if (result === null) return renderSection(TITLE, renderStatus('neutral', 'Not run'));

  const { rows } = result;
  const problems = [
    ...renderSharedProblem(input, result),
    ...rows.flatMap((row) => renderProblem(input, row)),
  ];
  const maxHopCount = Math.max(0, ...rows.map(({ hopCount }) => hopCount ?? 0));
  const { relay: relayCount } = countNetworkRows(result);
  const relays = rows.filter(({ isRelay }) => isRelay).map(({ device }) => device);
  return renderSection(TITLE, [
    html`<p>
      ${joinDetails(
        formatDate(input, result.checkedAt),
        describeAnswers(result),
        formatCount(relayCount, 'relay'),
        maxHopCount > 0 && `up to ${formatCount(maxHopCount, 'hop')} from the phone`,
      )}
    </p>`,
    result.isOutdated &&
      html`<p>${renderStatus('warning', 'Out of date: devices or relays have changed since')}</p>`,
    relayCount > 0 &&
      relayCount < rows.length &&
      html`<p class="secondary">Relays: ${formatNames(relays)}.</p>`,
    html`<p class="secondary">${describeBatteryDevices(result)}</p>`,
    problems.length === 0
      ? !result.isOutdated && renderStatus('success', 'No weak links')
      : renderTable({ Device: 24, Result: 16, 'What to do': 60 }, problems),
  ]);
}
