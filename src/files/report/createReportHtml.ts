import type { Steps } from '../../runtime/steps';
import { renderBindings, renderDevices } from './deviceSections';
import { renderGroups } from './groupSection';
import { html, type Html } from './html';
import { renderNetworkCheck } from './networkSection';
import { renderName, renderSection } from './parts';
import { renderScenes, renderTimers } from './programSections';
import type { ReportInput } from './reportInput';
import { createReportSummary } from './reportSummary';
import { renderRoomListDifferences } from './roomListSection';
import { STYLES } from './styles';
import { renderCodeCheck, renderOpenProblems, renderSummary } from './summarySections';

/** Returns the handover report as one self-contained page. It holds no key. */
export function* createReportHtml(input: ReportInput): Steps<string> {
  const { zone } = input.data;
  const summary = createReportSummary(input);
  yield;
  const groups = yield* renderGroups(input);
  const devices = yield* renderDevices(input);
  yield;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${zone.name} handover report</title>
        ${STYLES}
      </head>
      <body>
        ${[
          renderSummary(input, summary),
          renderOpenProblems(input, summary),
          renderCodeCheck(input),
          renderRoomListDifferences(input),
          groups,
          renderScenes(input),
          renderTimers(input),
          renderBindings(input),
          renderNetworkCheck(input),
          devices,
        ]}
        <div class="signatures">
          ${renderSection('Sign-off', html`<div class="row">${['Installer', 'Owner or representative'].map(renderSignature)}</div>`)}
          <footer>
            ${renderName(zone.name)} · revision ${zone.revision} · Lighting Control
            ${input.appVersion}. This report holds no keys. To change the lighting later, keep the
            exported zone file too.
          </footer>
        </div>
      </body>
    </html>`.text;
}

function renderSignature(role: string): Html {
  const lines = ['Name and company', 'Signature', 'Date'].map(
    (label) => html`<p class="line">${label}</p>`,
  );
  return html`<div class="fill">
    <h3>${role}</h3>
    ${lines}
  </div>`;
}
