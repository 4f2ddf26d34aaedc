import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/layout';

const MIN_BUTTON_WIDTH = 110;

/** Lays out buttons side by side with equal widths, and stacks them when a large font no longer fits. */
export default function ButtonRow({ children }) {
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale };

  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.cardGap },
});
