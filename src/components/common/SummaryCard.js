import { StyleSheet, View } from 'react-native';

import { summaryTheme } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { ThemeContext, useTheme } from '../../theme/ThemeContext';

/** The dark card with a screen's headline figure. Its children get light-on-dark colours from the theme. */
export default function SummaryCard({ children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.summaryCard }]}>
      <ThemeContext value={summaryTheme}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap, padding: 18, borderRadius: radii.summaryCard },
});
