import type { CheckStatus } from '../../domain/energy/findings';
import { formatLevelAndPower } from '../../domain/levels';
import { formatList } from '../../domain/labels';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { toLocalTime, UTC } from '../../domain/programs/timeZone';
import { MAX_CCT_K, MIN_CCT_K } from '../../domain/records/schemas';
import { type Content, html, type Html } from './html';
import type { ReportInput } from './reportInput';

const MAX_LISTED_NAME_COUNT = 12;

export type Tone = 'success' | 'warning' | 'danger' | 'neutral';

/** The symbol keeps the statuses apart on a black-and-white print. */
const TONE_SYMBOLS: Record<Tone, string> = {
  success: '✓',
  warning: '…',
  danger: '!',
  neutral: '–',
};

const CHECK_STATUSES: Record<CheckStatus, [Tone, string]> = {
  passing: ['success', 'Passing'],
  toFix: ['danger', 'To fix'],
  notChecked: ['warning', 'Not checked'],
};

export function renderStatus(tone: Tone, label: string): Html {
  return html`<span class="status ${tone}"><i>${TONE_SYMBOLS[tone]}</i>${label}</span>`;
}

export function renderCheckStatus(status: CheckStatus): Html {
  return renderStatus(...CHECK_STATUSES[status]);
}

/** Isolates the text direction, so that a right-to-left name does not reorder its neighbours. */
export function renderName(name: string): Html {
  return html`<bdi class="name">${name}</bdi>`;
}

export function formatNames(records: { name: string }[]): string {
  // U+2068 and U+2069 isolate each name's text direction.
  return formatList(
    records.map(({ name }) => `\u2068${name}\u2069`),
    MAX_LISTED_NAME_COUNT,
  );
}

/** The swatch shows one point of a gradient from the warmest light to the coolest. */
export function renderLightChip(
  label: string,
  { level, cctK }: { level: number; cctK: number },
): Html {
  const positionPct = Math.round((100 * (cctK - MIN_CCT_K)) / (MAX_CCT_K - MIN_CCT_K));
  const swatch =
    level > 0 && html`<i class="swatch" style="background-position:${positionPct}% 0"></i>`;
  const light = level === 0 ? 'Off' : `${formatLevelAndPower(level)} · ${cctK} K`;
  return html`<span class="chip">${swatch}<bdi>${label}</bdi> <b>${light}</b></span>`;
}

export function renderSection(title: string, content: Content): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** `columns` maps each heading to its width in percent. */
export function renderTable(columns: Record<string, number>, rows: Content[][]): Html {
  return wrapTableRows(columns, rows.map(renderTableRow));
}

export function renderTableRow(cells: Content[]): Html {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function wrapTableRows(columns: Record<string, number>, rows: Html[]): Html {
  if (rows.length === 0) return html`<p class="secondary">None.</p>`;
  const headings = Object.entries(columns).map(
    ([heading, width]) => html`<th style="width:${width}%">${heading}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function formatDate(input: ReportInput, timeMs: number, format = 'D MMMM YYYY'): string {
  return toLocalTime(input.timeZone, timeMs).format(format);
}

export function formatDateAndTime(input: ReportInput, timeMs: number): string {
  return formatDate(input, timeMs, `D MMMM YYYY, ${getTimeFormat(input)}`);
}

export function formatTime(input: ReportInput, time: string): string {
  return toLocalTime(UTC, 0).add(parseTimeOfDay(time), 'minute').format(getTimeFormat(input));
}

function getTimeFormat({ uses24HourClock }: ReportInput): string {
  return uses24HourClock ? 'HH:mm' : 'h:mm a';
}
