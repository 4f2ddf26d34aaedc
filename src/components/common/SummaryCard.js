import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { summaryTheme } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { ThemeContext, useTheme } from '../../theme/ThemeContext';

/**
 * The dark card with a screen's headline figure. Its children get light-on-dark colours from the theme, whose
 * `pageTheme` is for a sheet that they open.
 */
export default function SummaryCard({ children }) {
  const pageTheme = useTheme();
  const theme = useMemo(() => ({ ...summaryTheme, pageTheme }), [pageTheme]);

  return (
    <View style={[styles.card, { backgroundColor: pageTheme.colors.summaryCard }]}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap, padding: 18, borderRadius: radii.summaryCard },
});
