import { createFormatter } from '../utils/formatter';
import { html } from '../utils/html';
import { renderReportDocument, renderTiles } from './reportDocument';
import { listReportPhotoIds, PHOTO_STYLES } from './reportPhotos';
import {
  renderPunchList,
  renderResidentDamage,
  renderTaskPhotos,
  renderTasks,
  renderWalk,
  SECTION_STYLES,
} from './turnReportSections';

const DAY_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' };
const TIME_FORMAT = { ...DAY_FORMAT, hour: 'numeric', minute: '2-digit' };

/**
 * Returns the HTML document of `report`, a result of fetchTurnReport.
 *
 * @param {{ t: Function, language: string, imageUris: Map<string, string> }} options A photo that is not in
 *   `imageUris` is only counted.
 */
export function renderTurnReport(report, { t, language, imageUris }) {
  const { formatDate } = createFormatter(language);
  const createTimeFormatter = (format) => {
    const formatter = new Intl.DateTimeFormat(`${language}-US`, { ...format, timeZone: report.time_zone });
    return (timestamp) => (timestamp ? formatter.format(new Date(timestamp)) : '—');
  };
  const context = {
    t,
    imageUris,
    formatDay: createTimeFormatter(DAY_FORMAT),
    formatTime: createTimeFormatter(TIME_FORMAT),
    formatName: (name) => name || t('common.formerUser'),
  };
  const omittedPhotoCount = listReportPhotoIds(report).length - imageUris.size;

  return renderReportDocument({
    language,
    label: `${t('turnReport.title')} · ${report.organization_name}`,
    title: `${t('common.unit', { number: report.unit_number })} · ${report.property_name}`,
    subtitle: [report.address, report.floor_plan].filter(Boolean).join(' · '),
    extraStyles: SECTION_STYLES + PHOTO_STYLES,
    body: [
      renderTiles([
        { label: t('turnReport.moveOut'), value: formatDate(report.move_out_date, 'withYear') },
        { label: t('turnReport.ready'), value: context.formatDay(report.ready_at) },
        { label: t('turnReport.issued'), value: formatDate(report.today, 'withYear') },
      ]),
      renderResidentDamage(report, context),
      renderTasks(report.tasks, context),
      sortWalks(report.walks).map((walk) => renderWalk(walk, context)),
      renderPunchList(report.punch_items, context),
      renderTaskPhotos(report.tasks, context),
      omittedPhotoCount > 0 && html`<p>${t('turnReport.omittedPhotos', { count: omittedPhotoCount })}</p>`,
    ],
    footer: t('turnReport.footer'),
  });
}

function sortWalks(walks) {
  return [...walks].sort((a, b) => Date.parse(a.walked_at) - Date.parse(b.walked_at));
}
