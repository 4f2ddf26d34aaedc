import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

export default function PhotoSourceSheet({ isCameraDenied, onTakePhoto, onChoosePhotos, onClose }) {
  const { t } = useTranslation();
  const { camera } = useServices();

  function openSettings() {
    onClose();
    camera.openSettings();
  }

  return (
    <Sheet title={t('photo.add')} onClose={onClose}>
      {isCameraDenied ? (
        <Banner tone="amber" message={t('photo.cameraDenied')} />
      ) : (
        <Button icon="camera" label={t('photo.take')} onPress={onTakePhoto} />
      )}
      <Button
        variant={isCameraDenied ? 'primary' : 'secondary'}
        icon="images"
        label={t('photo.choose')}
        onPress={onChoosePhotos}
      />
      {isCameraDenied && (
        <Button variant="secondary" icon="settings" label={t('photo.openSettings')} onPress={openSettings} />
      )}
    </Sheet>
  );
}
