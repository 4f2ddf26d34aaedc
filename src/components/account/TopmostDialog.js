import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Card from '../common/Card';

/** A dialog that also appears above an open Sheet. */
export default function TopmostDialog({ label, onClose, children }) {
  const { colors } = useTheme();
  const dialog = (
    <ScrollView bounces={false} style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
      <Card onAccessibilityEscape={onClose} style={styles.card}>
        {children}
      </Card>
    </ScrollView>
  );

  // iOS does not present a Modal while a sibling Modal is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter, paddingVertical: 60 },
  card: { width: '100%', maxWidth: 400, alignSelf: 'center', padding: 20, borderRadius: radii.sheet },
});
