import { lightTheme } from '../theme/colors';
import { html } from '../utils/html';
import { groupPhotosByPhase } from '../utils/photos';

/** The phone holds every embedded photo in memory while it renders the PDF. */
export const MAX_REPORT_PHOTO_COUNT = 300;

export const PHOTO_STYLES = `
  .photos { margin-right: -6px; font-size: 0; }
  figure { display: inline-block; width: 25%; margin: 6px 0 0; padding-right: 6px; vertical-align: top;
    font-size: 9px; break-inside: avoid; }
  figure img { display: block; width: 100%; height: 1.55in; margin-bottom: 2px; border-radius: 6px;
    object-fit: contain; background: ${lightTheme.colors.input}; }
  .phases { display: flex; gap: 12px; margin-top: 8px; }
  .phase { flex: 1; }
  .phase + .phase { padding-left: 12px; border-left: 1px solid ${lightTheme.colors.border}; }
  .phase figure { width: 50%; }
`;

/** Lists each photo's id once, starting with those that a report needs most: the photos of resident damage. */
export function listReportPhotoIds(report) {
  const owners = [...report.punch_items, ...report.tasks, ...report.walks.flatMap((walk) => walk.items)];
  const orderedOwners = [...owners.filter((owner) => owner.resident_damage), ...owners];
  return [...new Set(orderedOwners.flatMap((owner) => owner.photos.map(({ id }) => id)))];
}

/** Renders those of `photos` that `imageUris` has, each with its time and author. */
export function renderPhotos(photos, { imageUris, formatTime, formatName }) {
  const figures = photos
    .filter(({ id }) => imageUris.has(id))
    .map(
      (photo) =>
        html`<figure>
          <img src="${imageUris.get(photo.id)}" alt="" />
          <figcaption class="secondary">${formatTime(photo.taken_at)} · ${formatName(photo.author_name)}</figcaption>
        </figure>`,
    );
  return html`<div class="photos">${figures}</div>`;
}

export function renderBeforeAfterPhotos(photos, context) {
  const { t } = context;
  const columns = Object.entries(groupPhotosByPhase(photos)).map(
    ([phase, phasePhotos]) =>
      html`<div class="phase">
        <div class="label">${t(`photo.phases.${phase}`)}</div>
        ${phasePhotos.length > 0 ? renderPhotos(phasePhotos, context) : html`<p class="secondary">${t('turnReport.noPhoto')}</p>`}
      </div>`,
  );
  return photos.length > 0 && html`<div class="phases">${columns}</div>`;
}
