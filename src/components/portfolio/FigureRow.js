import { StyleSheet, View } from 'react-native';

/** Lays out Figure tiles, wrapping instead of clipping a long value. */
export default function FigureRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
