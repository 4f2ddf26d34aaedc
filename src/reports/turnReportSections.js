import { STATUS_TONES } from '../config/tasks';
import { CONDITION_TONES } from '../config/walkChecklist';
import { html } from '../utils/html';
import { getEntryLabel, getItemLabel, getRoomLabel } from '../utils/walkRooms';
import { renderBadge, renderTable } from './reportDocument';
import { renderBeforeAfterPhotos, renderPhotos } from './reportPhotos';

export const SECTION_STYLES = `
  .card-heading { display: flex; align-items: flex-start; gap: 6px; }
  .card-heading h3 { flex: 1; }
  .damage th:last-child { width: 36%; }
  .byline { break-after: avoid; }
  .multiline { white-space: pre-line; }
`;

/** Lists the damage that walks found, and separately its repairs, since a finding often becomes a punch item. */
export function renderResidentDamage(report, { t, formatDay }) {
  const findingRows = report.walks.flatMap((walk) =>
    walk.items
      .filter((item) => item.resident_damage)
      .map((item) => [
        html`<strong>${getEntryLabel(t, item)}</strong><br />${item.note}`,
        renderDetail(`${t(`walk.titles.${walk.kind}`)} · ${formatDay(walk.walked_at)}`),
      ]),
  );
  const repairRows = report.punch_items
    .filter((item) => item.resident_damage)
    .map((item) => [item.description, renderDetail(item.done_at ? formatDay(item.done_at) : t('turnReport.open'))]);

  return html`<h2>${t('punch.residentDamage')}</h2>
    <div class="damage">
      ${findingRows.length > 0 && renderTable([t('turnReport.finding'), t('turnReport.recorded')], findingRows)}
      ${repairRows.length > 0 && renderTable([t('turnReport.repair'), t('turnReport.done')], repairRows)}
      ${findingRows.length + repairRows.length === 0 && html`<p class="secondary">${t('turnReport.noDamage')}</p>`}
    </div>`;
}

export function renderTasks(tasks, { t, formatTime, formatName }) {
  const headings = ['work', 'assignee', 'status', 'started', 'finished'].map((key) => t(`turnReport.columns.${key}`));
  const rows = tasks.map((task) => [
    html`<strong>${t(`trades.${task.trade}`)}</strong><br />${task.scope}`,
    task.assignee_id ? formatName(task.assignee_name) : t('common.unassigned'),
    renderBadge(t(`statuses.${task.status}`), STATUS_TONES[task.status]),
    renderDetail(formatTime(task.started_at)),
    renderDetail(formatTime(task.finished_at)),
  ]);
  return renderSection(t('turnReport.tasks'), rows.length > 0 ? [renderTable(headings, rows)] : []);
}

export function renderWalk(walk, context) {
  const { t, formatTime, formatName } = context;
  const isFinding = (item) => item.condition !== 'good' || item.resident_damage || item.note || item.photos.length > 0;
  const findings = walk.items
    .filter(isFinding)
    .map((item) =>
      renderCard(
        getEntryLabel(t, item),
        [
          renderDamageBadge(item, t),
          renderBadge(t(`walk.conditions.${item.condition}`), CONDITION_TONES[item.condition]),
        ],
        [item.note && html`<p class="multiline">${item.note}</p>`, renderPhotos(item.photos, context)],
      ),
    );

  return renderSection(t(`walk.titles.${walk.kind}`), [
    html`<p class="secondary byline">${formatName(walk.walked_by_name)} · ${formatTime(walk.walked_at)}</p>`,
    findings,
    renderGoodItems(
      walk.items.filter((item) => !isFinding(item)),
      t,
    ),
  ]);
}

function renderGoodItems(items, t) {
  const rooms = [...new Set(items.map(({ room }) => room))].map((room) => {
    const labels = items.filter((entry) => entry.room === room).map(({ item }) => getItemLabel(t, item));
    return html`<p><strong>${getRoomLabel(t, room)}:</strong> <span class="secondary">${labels.join(' · ')}</span></p>`;
  });
  return rooms.length > 0 && renderCard(t('turnReport.goodItems'), [], rooms);
}

export function renderPunchList(items, context) {
  const { t, formatTime, formatName } = context;
  const cards = items.map((item) => {
    const completion = item.done_at ? [formatName(item.done_by_name), formatTime(item.done_at)] : [];
    const statusBadge = item.done_at
      ? renderBadge(t('turnReport.done'), 'green')
      : renderBadge(t('turnReport.open'), 'amber');
    return renderCard(
      item.description,
      [renderDamageBadge(item, t), statusBadge],
      [
        html`<p class="secondary">${[t(`trades.${item.trade}`), ...completion].join(' · ')}</p>`,
        renderBeforeAfterPhotos(item.photos, context),
      ],
    );
  });
  return renderSection(t('punch.title'), cards);
}

export function renderTaskPhotos(tasks, context) {
  const { t } = context;
  const cards = tasks
    .filter((task) => task.photos.length > 0)
    .map((task) => renderCard(t(`trades.${task.trade}`), [], renderPhotos(task.photos, context)));
  return renderSection(t('turnReport.taskPhotos'), cards);
}

function renderSection(title, blocks) {
  return blocks.length > 0 && [html`<h2>${title}</h2>`, blocks];
}

function renderCard(title, badges, content) {
  return html`<div class="card">
    <div class="card-heading">
      <h3>${title}</h3>
      ${badges}
    </div>
    ${content}
  </div>`;
}

function renderDamageBadge(item, t) {
  return item.resident_damage && renderBadge(t('punch.residentDamage'), 'violet');
}

function renderDetail(text) {
  return html`<span class="nowrap">${text}</span>`;
}
