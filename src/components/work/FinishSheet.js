import { useTranslation } from 'react-i18next';

import { useOwnerPhotos } from '../../hooks/useOwnerPhotos';
import { useTaskPunchItems } from '../../hooks/usePunchItems';
import { useSubmission } from '../../hooks/useSubmission';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import PhotoStrip from '../photo/PhotoStrip';
import { formatTaskTitle } from './taskText';

/** Finishes a task, or passes an inspection. Without a photo, the only way on is to add one. */
export default function FinishSheet({ task, requestedAt, actions, isLocked, onClose }) {
  const { t } = useTranslation();
  const photos = useOwnerPhotos(task.id, task.photos, requestedAt).filter((photo) => photo.upload_state !== 'failed');
  const openItems = useTaskPunchItems(task, requestedAt).filter(({ done }) => !done);
  const hasPhoto = photos.length > 0;
  const hasUploadedPhoto = photos.some((photo) => photo.upload_state === 'uploaded');
  const submission = useSubmission(() => actions.saveStatus(task, 'finished', { hasUploadedPhoto }));
  const { isSaving } = actions.capture;
  const kind = task.trade === 'inspection' ? 'inspection' : 'job';

  return (
    <Sheet
      title={t(`work.finish.${kind}.title`)}
      subtitle={formatTaskTitle(t, task)}
      onClose={onClose}
      footer={
        <>
          {hasPhoto && (
            <SubmitButton
              submission={submission}
              icon="checkmark"
              label={t(`work.finish.${kind}.confirm`)}
              disabled={isSaving || isLocked}
              isQueued
            />
          )}
          <Button
            variant={hasPhoto ? 'secondary' : 'primary'}
            icon="camera"
            label={t(`work.finish.${kind}.takePhoto`)}
            isLoading={isSaving}
            onPress={() => actions.finishWithCamera(task)}
          />
          {!hasPhoto && (
            <Button
              variant="secondary"
              icon="images"
              label={t('photo.choose')}
              disabled={isSaving}
              onPress={() => actions.finishWithLibrary(task)}
            />
          )}
        </>
      }
    >
      {hasPhoto ? (
        <PhotoStrip photos={photos} timeZone={task.time_zone} />
      ) : (
        <ListRow
          title={t('errors.photo_required')}
          subtitle={t('work.finish.photoHint')}
          leading={<IconTile icon="camera" tone="blue" size={48} />}
        />
      )}
      {openItems.length > 0 && (
        <>
          <Banner tone="amber" message={t('work.finish.openItems', { count: openItems.length })} />
          <AppText>{openItems.map(({ description }) => `•  ${description}`).join('\n')}</AppText>
        </>
      )}
      {actions.capture.sheet}
    </Sheet>
  );
}
