import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import PlanBanner from '../account/PlanBanner';
import SyncPill from '../sync/SyncPill';
import StackHeader from './StackHeader';
import TabHeader from './TabHeader';

/**
 * The frame of every signed-in screen: header, sync pill, content and a footer that stays above the
 * keyboard. Other props go to TabHeader in a tab, and to StackHeader otherwise. `toolbar` extends the header.
 */
export default function Screen({ toolbar, footer, hasSyncPill = true, children, ...headerProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useNavigation().getState().type === 'tab';
  const Header = isTab ? TabHeader : StackHeader;
  const barColors = { backgroundColor: colors.card, borderColor: colors.border };
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.page, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, barColors, { paddingTop: insets.top }]}>
        <Header {...headerProps} />
        {toolbar}
      </View>
      {isTab && <PlanBanner />}
      {hasSyncPill && <SyncPill />}
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {Boolean(footer) && (
        <View style={[styles.footer, barColors, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  footer: { borderTopWidth: 1 },
  footerContent: { ...contentColumn, gap: spacing.cardGap, paddingHorizontal: spacing.gutter, paddingVertical: 12 },
});
