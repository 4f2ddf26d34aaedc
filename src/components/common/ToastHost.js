import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

/**
 * Shows the messages of showToast. A Modal covers the app's host, so each Sheet has one of its own, which
 * passes its toast to the host beneath it when the sheet closes.
 */
export default function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const visibleToastRef = useRef(null);

  useEffect(
    () => () => {
      if (visibleToastRef.current) {
        Toast.show(visibleToastRef.current);
      }
    },
    [],
  );

  function setVisibleToast(toast) {
    visibleToastRef.current = toast;
  }

  const renderToast = ({ type, text1, isVisible }) =>
    isVisible && (
      <View
        role="status"
        style={[
          styles.toast,
          { backgroundColor: colors.text, borderColor: colors.secondaryText, boxShadow: `0 6px 16px ${colors.shadow}` },
        ]}
      >
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="page" />
        <AppText variant="strong" color="page" style={styles.message}>
          {text1}
        </AppText>
      </View>
    );

  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      topOffset={insets.top + 68}
      onShow={setVisibleToast}
      onHide={() => setVisibleToast(null)}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  message: { flexShrink: 1 },
});
