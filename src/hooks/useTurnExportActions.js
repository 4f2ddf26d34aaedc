import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { listReportPhotoIds, MAX_REPORT_PHOTO_COUNT } from '../reports/reportPhotos';
import { renderTurnReport } from '../reports/turnReport';
import { downloadThumbnails, fetchTurnReport, shareExport } from '../store/exports';
import { selectIsOnline } from '../store/slices/connectionSlice';
import { buildFileName } from '../utils/fileNames';
import { showErrorToast, showToast } from '../utils/toast';
import { useServices } from './useServices';
import { useSubmission } from './useSubmission';

/** Returns the MenuSheet actions that share `turn`'s report and photos. They report progress and failure in toasts. */
export function useTurnExportActions(turn) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { printing } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const submission = useSubmission(
    (shareFile) => shareFile(),
    (error) => showErrorToast(t, error),
  );
  const getFileName = (title, extension) => buildFileName([title, turn.unit_number, turn.property_name], extension);

  async function shareReport() {
    showToast(t('export.report.preparing'));
    const report = await dispatch(fetchTurnReport(turn.id));
    const imageUris = await dispatch(downloadThumbnails(listReportPhotoIds(report).slice(0, MAX_REPORT_PHOTO_COUNT)));
    const reportHtml = renderTurnReport(report, { t, language: i18n.language, imageUris });
    await printing.sharePdf(reportHtml, getFileName(t('turnReport.title'), 'pdf'));
  }

  async function sharePhotos() {
    const report = await dispatch(fetchTurnReport(turn.id));
    if (report.photo_count === 0) {
      showToast(t('export.archive.empty'), 'error');
      return;
    }
    showToast(t('export.archive.preparing'));
    const fileName = getFileName(t('photo.viewer'), 'zip');
    await dispatch(shareExport({ path: `/turns/${turn.id}/photo-archive`, fileName, mimeType: 'application/zip' }));
  }

  const createAction = (name, icon, shareFile) => ({
    label: t(`export.${name}.action`),
    subtitle: isOnline ? t(`export.${name}.hint`) : t('common.needsConnection'),
    icon,
    disabled: !isOnline || submission.isSubmitting,
    onPress: () => submission.submit(shareFile),
  });

  return [createAction('report', 'document-text', shareReport), createAction('archive', 'images', sharePhotos)];
}
