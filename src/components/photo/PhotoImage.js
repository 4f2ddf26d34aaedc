import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePhotoSource } from '../../hooks/usePhotoSource';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Fills its parent, which carries the label. A thumbnail is cropped to fit, and the file is shown whole. */
export default function PhotoImage({ photo, variant }) {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, variant);
  const [status, setStatus] = useState('loading');
  const isThumbnail = variant === 'thumbnail';

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {status === 'loading' && !isThumbnail && <ActivityIndicator aria-label={t('common.loading')} />}
      {status === 'failed' && <Icon name="image-outline" size={isThumbnail ? 24 : 44} color="secondaryText" />}
      {status === 'failed' && !isThumbnail && (
        <AppText color="secondaryText" style={styles.message}>
          {t('photo.loadFailed')}
        </AppText>
      )}
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={[StyleSheet.absoluteFill, status === 'failed' && styles.hidden]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 8, pointerEvents: 'none' },
  message: { paddingHorizontal: spacing.gutter, textAlign: 'center' },
  hidden: { opacity: 0 },
});
