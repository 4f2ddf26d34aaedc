import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { replaceFailedPhoto } from '../../store/photos';
import Button from '../common/Button';

/** Replaces the image of the failed upload `photoId`. Other props go to Button. */
export default function RetakeButton({ photoId, ...buttonProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const capture = usePhotoCapture(`retake/${photoId}`, ([photo]) => dispatch(replaceFailedPhoto(photoId, photo)));

  return (
    <>
      <Button
        icon="camera"
        label={t('photo.retake')}
        isLoading={capture.isSaving}
        onPress={() => capture.takePhoto(null, 1)}
        {...buttonProps}
      />
      {capture.sheet}
    </>
  );
}
