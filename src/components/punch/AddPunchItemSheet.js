import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMPTY_PUNCH_ITEM } from '../../config/punchItems';
import { WORK_TRADES } from '../../config/tasks';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../utils/toast';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import PhotoStrip from '../photo/PhotoStrip';
import PunchItemFields from './PunchItemFields';

const MAX_PHOTO_COUNT = 20;

/** Adds a punch item to the turn of `source`. A task suggests its own trade. */
export default function AddPunchItemSheet({ source, actions, onClose }) {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const [photos, setPhotos] = useState([]);
  const form = useForm({
    defaultValues: { ...EMPTY_PUNCH_ITEM, ...(WORK_TRADES.includes(source.trade) && { trade: source.trade }) },
  });

  // The input is the capture's context, so that it returns with the photos after Android ends the process.
  const capture = usePhotoCapture(`newPunchItem/${source.id}`, (capturedPhotos, values) => {
    if (!form.getValues('description')) {
      form.reset(values, { keepDefaultValues: true });
    }
    setPhotos((currentPhotos) => [...currentPhotos, ...capturedPhotos]);
  });

  const submission = useFormSubmission(form, async (values, id) => {
    await actions.addItem(id, values, photos);
    showToast(t('punch.added', { trade: t(`trades.${values.trade}`) }));
    onClose();
  });

  function removePhoto(photo) {
    setPhotos(photos.filter(({ id }) => id !== photo.id));
    photoFiles.deletePhoto(photo.fileName);
  }

  function discardItem() {
    photos.forEach(({ fileName }) => photoFiles.deletePhoto(fileName));
    onClose();
  }

  const freeSlotCount = MAX_PHOTO_COUNT - photos.length;
  return (
    <Sheet
      title={t('punch.add')}
      subtitle={t('common.unit', { number: source.unit_number })}
      isDirty={Boolean(form.formState.dirtyFields.description) || photos.length > 0}
      onClose={discardItem}
      footer={<SubmitButton submission={submission} label={t('punch.save')} disabled={capture.isSaving} isQueued />}
    >
      <PunchItemFields form={form} autoFocus />
      <PhotoStrip
        photos={photos}
        isAdding={capture.isSaving}
        onAdd={freeSlotCount > 0 ? () => capture.addPhotos(form.getValues(), freeSlotCount) : undefined}
        onRemove={removePhoto}
        timeZone={source.time_zone}
      />
      {capture.sheet}
    </Sheet>
  );
}
