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
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedSource, setFailedSource] = useState();
  const hasFailed = source === failedSource;
  const isThumbnail = variant === 'thumbnail';

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {!isLoaded && !hasFailed && !isThumbnail && <ActivityIndicator aria-label={t('common.loading')} />}
      {hasFailed && <Icon name="image-outline" size={isThumbnail ? 24 : 44} color="secondaryText" />}
      {hasFailed && !isThumbnail && (
        <AppText color="secondaryText" style={styles.message}>
          {t('photo.loadFailed')}
        </AppText>
      )}
      {source && !hasFailed && (
        <Image
          accessibilityLabel=""
          source={source}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 8, pointerEvents: 'none' },
  message: { paddingHorizontal: spacing.gutter, textAlign: 'center' },
});
