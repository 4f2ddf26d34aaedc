import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../hooks/useFormatter';
import { darkTheme } from '../../theme/colors';
import { MODAL_ORIENTATIONS, sizes, spacing } from '../../theme/layout';
import { ThemeContext } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import PhotoPager from './PhotoPager';

/** Shows `photos` on the whole screen, each with its author and time. */
export default function PhotoViewer({ photos, initialIndex, timeZone, onClose }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.min(selectedIndex, photos.length - 1);
  // A photo on the phone has `takenAt` and no author. A deleted account's name is empty.
  const { author_name: authorName = t('common.you'), taken_at: takenAt = photos[index].takenAt } = photos[index];

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      animationType="fade"
      aria-label={t('photo.viewer')}
      onRequestClose={onClose}
    >
      <ThemeContext value={darkTheme}>
        <StatusBar style="light" />
        <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={styles.bar}>
            <IconButton variant="filled" icon="close" label={t('common.close')} onPress={onClose} />
            <AppText role="heading" variant="strong" style={styles.position}>
              {t('photo.position', { number: index + 1, total: photos.length })}
            </AppText>
          </View>
          <PhotoPager photos={photos} index={index} onIndexChange={setSelectedIndex} />
          <View style={styles.bar}>
            <IconButton
              variant="filled"
              icon="chevron-back"
              label={t('photo.previous')}
              disabled={index === 0}
              onPress={() => setSelectedIndex(index - 1)}
            />
            <View accessible style={styles.caption}>
              <AppText variant="strong" numberOfLines={1}>
                {authorName || t('common.formerUser')}
              </AppText>
              <AppText variant="metadata">{formatTimestamp(takenAt, timeZone)}</AppText>
            </View>
            <IconButton
              variant="filled"
              icon="chevron-forward"
              label={t('photo.next')}
              disabled={index === photos.length - 1}
              onPress={() => setSelectedIndex(index + 1)}
            />
          </View>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.photoBackground },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter, paddingVertical: 12 },
  position: { flex: 1, marginRight: sizes.touchTarget, textAlign: 'center' },
  caption: { flex: 1, alignItems: 'center', paddingHorizontal: 8 },
});
