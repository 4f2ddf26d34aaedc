import { lightTheme } from '../theme/colors';
import { html } from '../utils/html';
import { formatDecimal } from '../utils/portfolio';
import { renderBadge, renderReportDocument, renderTiles } from './reportDocument';

/** The rows that fit on one page under the chart. */
const MAX_ROW_COUNT = 16;

const STYLES = `
  table { table-layout: fixed; }
  th:first-child { width: 32%; }
  td { padding-top: 6px; padding-bottom: 6px; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .chart { position: relative; display: flex; align-items: flex-end; gap: 8px; height: 90px; }
  .bar { flex: 1; border-radius: 4px 4px 0 0; background: ${lightTheme.colors.primary}; }
  .target { position: absolute; width: 100%; border-top: 1px dashed ${lightTheme.colors.text}; }
  .axis { display: flex; gap: 8px; font-size: 9px; text-align: center; }
  .axis span { flex: 1; }
  .axis strong { display: block; font-size: 11px; }
`;

/** Returns the one-page owner report of a portfolio that has at least one property. */
export function renderPortfolioReport({ portfolio: { items, totals, trend }, title }, context) {
  const { t, language, formatDate, formatDollars } = context;
  const getLabel = (name) => t(`portfolio.figures.${name}.label`);
  const omittedCount = items.length - MAX_ROW_COUNT;

  const renderRow = (item) =>
    html`<tr>
      <td><strong>${item.property_name}</strong></td>
      <td>${item.needs_attention && renderBadge(t('portfolio.attention'), 'red')}</td>
      ${[formatDecimal(item.average_days_to_ready), item.target_days, item.active_turn_count, item.overdue_count, formatDollars(item.open_loss_cents)].map((value) => html`<td class="number">${value}</td>`)}
    </tr>`;
  const columnLabels = [
    t('portfolio.report.days'),
    t('portfolio.report.target'),
    t('portfolio.figures.activeTurns.shortLabel'),
    getLabel('overdue'),
    getLabel('openLoss'),
  ];

  return renderReportDocument({
    language,
    title,
    label: t('portfolio.report.label'),
    subtitle: t('portfolio.subtitle', { count: items.length }),
    body: html`
      ${renderTiles([
        { label: getLabel('average'), value: formatDecimal(totals.average_days_to_ready) },
        { label: getLabel('activeTurns'), value: totals.active_turn_count },
        { label: getLabel('overdue'), value: totals.overdue_count },
        { label: getLabel('openLoss'), value: formatDollars(totals.open_loss_cents) },
      ])}
      ${trend.weeks.some((week) => week.average_days_to_ready !== null) && renderTrend(trend.weeks, totals.target_days, context)}
      <h2>${t('portfolio.slowestFirst')}</h2>
      <table>
        <tr>
          <th>${t('common.property')}</th>
          <th></th>
          ${columnLabels.map((label) => html`<th class="number">${label}</th>`)}
        </tr>
        ${items.slice(0, MAX_ROW_COUNT).map(renderRow)}
      </table>
      <p class="secondary">
        ${omittedCount > 0 && t('portfolio.report.omitted', { count: omittedCount })}
        ${t('portfolio.report.attentionNote')}
      </p>
    `,
    footer: t('common.reportFooter', { date: formatDate(trend.weeks.at(-1).end_date, 'withYear') }),
    extraStyles: STYLES,
  });
}

function renderTrend(weeks, targetDays, { t, formatDate }) {
  const maxDays = Math.max(targetDays, ...weeks.map((week) => week.average_days_to_ready ?? 0));
  const renderBar = ({ average_days_to_ready: days }) =>
    html`<div class="bar" style="height: ${(100 * (days ?? 0)) / maxDays}%"></div>`;

  return html`<h2>${t('portfolio.report.trend', { target: Number(formatDecimal(targetDays)) })}</h2>
    <div class="chart">
      ${weeks.map(renderBar)}
      <div class="target" style="bottom: ${(100 * targetDays) / maxDays}%"></div>
    </div>
    <div class="axis">
      ${weeks.map((week) => html`<span><strong>${formatDecimal(week.average_days_to_ready)}</strong>${formatDate(week.end_date, 'short')}</span>`)}
    </div>`;
}
