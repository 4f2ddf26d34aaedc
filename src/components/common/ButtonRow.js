import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';

/** Lays out buttons side by side with equal widths. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  cell: { flex: 1 },
});
