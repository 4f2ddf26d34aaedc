import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme/layout';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** One labelled date of the summary card. `onPress` opens its editor. */
export default function SummaryDate({ label, text, note, color, isHalfWidth, onPress }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={[styles.cell, isHalfWidth && styles.halfWidth]}>
      <AppText variant="metadata" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" color={color}>
        {text}
      </AppText>
      {Boolean(note) && <AppText variant="caption">{note}</AppText>}
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: sizes.touchTarget, gap: 2 },
  halfWidth: { flexBasis: '45%' },
  label: { fontSize: 12 },
});
