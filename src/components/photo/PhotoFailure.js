import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { dismissMutation } from '../../store/slices/queueSlice';
import { translateError } from '../../utils/errors';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import RetakeButton from './RetakeButton';

/** The cause of a failed upload, and the ways to resolve it. */
export default function PhotoFailure({ photo, number }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <>
      <Banner tone="red" message={t('photo.uploadFailed', { number, cause: translateError(t, photo.error) })} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('photo.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
          style={styles.action}
        />
        <RetakeButton photoId={photo.id} variant="tinted" style={styles.action} />
      </View>
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          isQueued
          title={t('photo.removeTitle')}
          message={t('photo.removeMessage')}
          confirmLabel={t('photo.removeNumber', { number })}
          onConfirm={() => dispatch(dismissMutation(photo.id))}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexBasis: 120 },
});
