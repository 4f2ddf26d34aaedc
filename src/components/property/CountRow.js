import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';

/** Shows `counts` of `{ label, value }` side by side. */
export default function CountRow({ counts }) {
  return (
    <View style={styles.row}>
      {counts.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.count}>
          <AppText variant="display">{value.toLocaleString('en-US')}</AppText>
          <AppText variant="metadata">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  count: { flexGrow: 1, flexShrink: 1 },
});
