import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { contentColumn, MODAL_ORIENTATIONS, radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import DiscardActions from './DiscardActions';
import IconButton from './IconButton';
import ToastHost from './ToastHost';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 160;

/**
 * A bottom sheet that is open for as long as it is mounted. With `isDirty`, closing it asks first.
 * Pass `isScrollable={false}` when the content is a list of its own.
 */
export default function Sheet({ title, subtitle, footer, isDirty = false, isScrollable = true, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn();
  const scrollViewRef = useRef(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());
  useAnnouncement(isConfirmingDiscard && t('common.discardTitle'));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + spacing.gutter, backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.card,
              paddingBottom: Math.max(insets.bottom, spacing.gutter),
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {Boolean(subtitle) && <AppText variant="metadata">{subtitle}</AppText>}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {isConfirmingDiscard && (
            <View style={styles.footer}>
              <AppText role="alert" variant="strong">
                {t('common.discardTitle')}
              </AppText>
              <DiscardActions onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
            </View>
          )}
          {Boolean(footer) && !isConfirmingDiscard && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

function useSlideIn() {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      const duration = isMotionReduced ? 0 : SLIDE_DURATION_MS;
      Animated.timing(translateY, { toValue: 0, duration, useNativeDriver: true }).start();
    });
    return () => translateY.stopAnimation();
  }, [translateY]);

  return translateY;
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { ...contentColumn, flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 14,
    paddingBottom: 8,
    paddingLeft: spacing.gutter,
    paddingRight: 6,
  },
  titles: { flex: 1, paddingVertical: 4 },
  content: { gap: spacing.cardPadding, paddingHorizontal: spacing.gutter, paddingVertical: 4 },
  footer: { gap: spacing.cardGap, paddingHorizontal: spacing.gutter, paddingTop: spacing.cardPadding },
});
