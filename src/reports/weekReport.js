import { STATUS_TONES } from '../config/tasks';
import { addDays } from '../utils/dates';
import { html } from '../utils/html';
import { buildWeekGrid } from '../utils/week';
import { renderBadge, renderReportDocument } from './reportDocument';

const GRID_STYLES =
  'table { table-layout: fixed; margin-top: 10px; font-size: 10px; } .task + .task { margin-top: 8px; }';

export function renderWeekReport({ week, property }, { t, language, formatDate, getMemberName }) {
  const { dates, rows } = buildWeekGrid(week);

  const renderTask = (task) =>
    html`<div class="task">
      <strong>${t(`trades.${task.trade}`)}</strong>
      <p class="secondary">${getMemberName(task.assignee_id)}</p>
      ${task.blocking ? renderBadge(t('schedule.week.blocking'), 'red') : renderBadge(t(`statuses.${task.status}`), STATUS_TONES[task.status])}
    </div>`;

  const renderRow = ({ turn, cells }) =>
    html`<tr>
      <td>
        <h3>${turn.unit_number}</h3>
        <p class="secondary">${!property && turn.property_name}</p>
      </td>
      ${cells.map((tasks) => html`<td>${tasks.map(renderTask)}</td>`)}
    </tr>`;

  return renderReportDocument({
    language,
    label: t('schedule.week.reportLabel'),
    title: `${formatDate(week.start_date, 'short')} – ${formatDate(addDays(week.start_date, 6), 'withYear')}`,
    subtitle: property?.name ?? t('common.allProperties'),
    body: html`<table>
      <thead>
        <tr>
          <th>${t('schedule.week.unit')}</th>
          ${dates.map((date) => html`<th>${formatDate(date)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>`,
    footer: t('common.reportFooter', { date: formatDate(week.today, 'withYear') }),
    extraStyles: GRID_STYLES,
  });
}
