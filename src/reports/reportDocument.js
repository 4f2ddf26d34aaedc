import { lightTheme } from '../theme/colors';
import { html } from '../utils/html';

const { colors, tones } = lightTheme;

const TONE_RULES = Object.entries(tones).map(
  ([name, { text, tint }]) => `.${name} { color: ${text}; background: ${tint}; }`,
);

const STYLES = `
  @page { size: letter; margin: 0.5in; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { max-width: 7.5in; margin: 0 auto; color: ${colors.text}; background: ${colors.card};
    font: 12px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { padding-bottom: 12px; border-bottom: 3px solid ${colors.primary}; }
  h1 { margin: 2px 0; font-size: 26px; line-height: 1.2; letter-spacing: -0.4px; }
  h2 { margin: 22px 0 8px; font-size: 16px; break-after: avoid; }
  h3 { margin: 0; font-size: 13px; break-after: avoid; }
  p { margin: 2px 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 7px 10px 7px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  th, .label { color: ${colors.secondaryText}; font-size: 10px; font-weight: 700; letter-spacing: 0.5px;
    text-transform: uppercase; overflow-wrap: normal; }
  footer { margin-top: 20px; color: ${colors.secondaryText}; font-size: 10px; }
  .secondary { color: ${colors.secondaryText}; }
  .nowrap { white-space: nowrap; }
  .number { text-align: right; font-variant-numeric: tabular-nums; overflow-wrap: normal; }
  .tiles { display: flex; gap: 8px; margin-top: 14px; }
  .tile { flex: 1; padding: 10px 12px; border-radius: 10px; background: ${colors.input}; }
  .tile strong { display: block; font-size: 15px; }
  .card { margin: 8px 0; padding: 10px 12px; border: 1px solid ${colors.border}; border-radius: 10px;
    break-inside: avoid; }
  .badge { padding: 2px 7px; border-radius: 6px; font-size: 10px; font-weight: 700; white-space: nowrap; }
  ${TONE_RULES.join('\n')}
`;

/**
 * Returns a complete HTML document, as a string for `printing.sharePdf`. `body` is an `html` result, which may
 * use the classes of STYLES, a tone's name as a class, and the rules in `extraStyles` (CSS without quotes or ">").
 */
export function renderReportDocument({ language, label, title, subtitle, body, footer, extraStyles }) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLES}
          ${extraStyles}
        </style>
      </head>
      <body>
        <header>
          <div class="label">${label}</div>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.toString();
}

/** Renders a row of figures from `tiles` of `{ label, value }`. */
export function renderTiles(tiles) {
  return html`<div class="tiles">
    ${tiles.map(({ label, value }) => html`<div class="tile"><span class="label">${label}</span><strong>${value}</strong></div>`)}
  </div>`;
}

/** Each of `rows` is a list of cells, which are text or `html` results. */
export function renderTable(headings, rows) {
  const renderRow = (cells) =>
    html`<tr>
      ${cells}
    </tr>`;
  return html`<table>
    <thead>
      ${renderRow(headings.map((heading) => html`<th>${heading}</th>`))}
    </thead>
    <tbody>
      ${rows.map((cells) => renderRow(cells.map((cell) => html`<td>${cell}</td>`)))}
    </tbody>
  </table>`;
}

export function renderBadge(label, tone) {
  return html`<span class="badge ${tone}">${label}</span>`;
}
