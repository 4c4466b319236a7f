import { html } from './html';

// Older Android WebViews and iOS's print formatter lack flex gap, and leave out the page numbers.
export const STYLES = html`<style>
  @page {
    margin: 40pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      color: #5f636d;
      font: 7.5pt sans-serif;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0 1pt;
    color: #17181c;
    overflow-wrap: break-word;
    font:
      9pt/1.4 -apple-system,
      Roboto,
      Inter,
      'Helvetica Neue',
      Arial,
      sans-serif;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1 {
    font-size: 26pt;
    line-height: 1.2;
    letter-spacing: -0.5pt;
    margin: 2pt 0 4pt;
  }
  h2 {
    font-size: 13pt;
    margin: 22pt 0 7pt;
    page-break-after: avoid;
  }
  h3 {
    font-size: 11pt;
  }
  header {
    margin-bottom: 16pt;
  }
  header::before {
    content: '';
    display: block;
    height: 6pt;
    margin-bottom: 18pt;
    border-radius: 3pt;
    background: linear-gradient(90deg, #ffb35c, #ffd49c 40%, #fff3e0 70%, #cfe2ff);
  }
  .eyebrow {
    color: #8a5300;
    font-weight: 700;
    letter-spacing: 1pt;
    text-transform: uppercase;
  }
  .secondary,
  .note,
  footer {
    color: #5f636d;
  }
  .note {
    margin-bottom: 6pt;
    page-break-after: avoid;
  }
  .name {
    font-weight: 600;
  }
  h1 .name {
    font-weight: 700;
  }
  .row {
    display: flex;
  }
  .row > * + * {
    margin-left: 12pt;
  }
  .fill {
    flex: 1;
    min-width: 0;
  }
  .figure {
    padding: 10pt 12pt 12pt;
    border-radius: 10pt;
    background: #f4f2ee;
  }
  .figure strong {
    font-size: 22pt;
    line-height: 1.15;
  }
  .caveat {
    font-size: 7.5pt;
  }
  .evidence {
    margin-top: 8pt;
  }
  .bar {
    height: 4pt;
    margin-top: 7pt;
    border-radius: 2pt;
    background: #dcd8cf;
  }
  .bar div {
    height: 100%;
    border-radius: 2pt;
    background: #0b7347;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    font-size: 8.5pt;
  }
  tr {
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 3.5pt 6pt 3.5pt 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    color: #5f636d;
    font-size: 8pt;
    font-weight: 600;
    border-bottom: 1pt solid #17181c;
  }
  td {
    border-bottom: 0.5pt solid #e3e0d9;
    font-variant-numeric: tabular-nums;
  }
  td [dir] {
    text-align: left;
  }
  table + p,
  p + table {
    margin-top: 6pt;
  }
  .section {
    white-space: nowrap;
  }
  .status {
    font-weight: 600;
    white-space: nowrap;
  }
  .status i {
    display: inline-block;
    width: 10pt;
    height: 10pt;
    margin-right: 4pt;
    border-radius: 50%;
    color: #fff;
    font: 700 7pt/10pt sans-serif;
    text-align: center;
    vertical-align: 0.5pt;
  }
  .success {
    color: #0b7347;
  }
  .success i {
    background: #0b7347;
  }
  .warning {
    color: #8a5300;
  }
  .warning i {
    background: #8a5300;
  }
  .danger {
    color: #b8261c;
  }
  .danger i {
    background: #b8261c;
  }
  .neutral {
    color: #5f636d;
  }
  .neutral i {
    background: #5f636d;
  }
  .chip {
    display: inline-block;
    margin: 0 3pt 3pt 0;
    padding: 1pt 6pt;
    border-radius: 5pt;
    background: #f4f2ee;
  }
  .swatch {
    display: inline-block;
    width: 7pt;
    height: 7pt;
    margin-right: 4pt;
    border-radius: 50%;
    background: linear-gradient(90deg, #ffa63d, #ffd08a 35%, #e9e4da 65%, #a9c8ff) 0 0 / 2000% 100%;
    vertical-align: -0.5pt;
  }
  .button {
    display: inline-block;
    width: 49%;
    margin-bottom: 3pt;
    vertical-align: top;
  }
  .button b {
    display: inline-block;
    width: 12pt;
    margin-right: 2pt;
    border-radius: 3pt;
    background: #f4f2ee;
    text-align: center;
  }
  .group {
    margin-bottom: 8pt;
    padding: 10pt 12pt 8pt;
    page-break-inside: avoid;
    border: 0.75pt solid #d6d2c9;
    border-radius: 10pt;
  }
  .behaviour {
    align-self: center;
    margin: 4pt 0 6pt;
    font-size: 10.5pt;
  }
  .details th,
  .details td {
    padding: 3pt 0;
    border: 0;
    border-top: 0.5pt solid #e3e0d9;
    font-size: 8.5pt;
  }
  .details th {
    width: 68pt;
    font-weight: 400;
  }
  .row > .diagram {
    flex: none;
    width: 180pt;
    height: 63pt;
    margin: -8pt 0 4pt 28pt;
  }
  .diagram text {
    font-size: 10px;
    fill: #5f636d;
    text-anchor: middle;
  }
  .diagram .level {
    font-weight: 700;
    fill: #17181c;
  }
  .signatures {
    page-break-inside: avoid;
  }
  .signatures .row > * + * {
    margin-left: 28pt;
  }
  .line {
    margin-top: 28pt;
    padding-top: 2pt;
    border-top: 0.75pt solid #17181c;
    color: #5f636d;
  }
  footer {
    margin-top: 20pt;
    font-size: 8pt;
  }
</style>`;
