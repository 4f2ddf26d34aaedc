import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useOwnerPhotos } from '../../hooks/useOwnerPhotos';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { enqueueTaskPhotos } from '../../store/taskStatus';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import PhotoStrip from '../photo/PhotoStrip';

const MAX_PHOTO_COUNT = 50;

export default function TaskPhotos({ task, requestedAt }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const photos = useOwnerPhotos(task.id, task.photos, requestedAt);
  const capture = usePhotoCapture(`task/${task.id}`, (newPhotos) => dispatch(enqueueTaskPhotos(task, newPhotos)));
  const remainingCount = task.status === 'withdrawn' ? 0 : MAX_PHOTO_COUNT - photos.length;

  if (photos.length === 0 && remainingCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('work.task.photos')} />
      <Card>
        <PhotoStrip
          photos={photos}
          timeZone={task.time_zone}
          isAdding={capture.isSaving}
          onAdd={remainingCount > 0 ? () => capture.addPhotos(null, remainingCount) : undefined}
        />
        {photos.length === 0 && <AppText variant="metadata">{t('work.task.noPhotos')}</AppText>}
      </Card>
      {capture.sheet}
    </>
  );
}
