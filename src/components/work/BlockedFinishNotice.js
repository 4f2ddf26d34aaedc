import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findBlockingPhoto } from '../../offline/mutationTypes/task';
import { selectMutations } from '../../store/slices/queueSlice';
import { translateError } from '../../utils/errors';
import Banner from '../common/Banner';
import RetakeButton from '../photo/RetakeButton';

/** Offers Retake while a failed photo holds the task's Finish, and renders nothing otherwise. */
export default function BlockedFinishNotice({ taskId }) {
  const { t } = useTranslation();
  const photo = useSelector((state) => findBlockingPhoto(selectMutations(state), taskId));

  if (!photo) {
    return null;
  }
  return (
    <>
      <Banner tone="red" message={t('work.finish.blocked', { cause: translateError(t, photo.error) })} />
      <RetakeButton key={photo.id} photoId={photo.id} />
    </>
  );
}
