import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme/layout';
import AppText from './AppText';
import Touchable from './Touchable';

/** A section label, with either a `trailing` element or an `action` of `{ label, onPress }`. */
export default function SectionHeader({ title, action, trailing }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
      {trailing}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="metadata" color="blue" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 4 },
  title: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -10,
  },
  actionLabel: { fontWeight: '700' },
});
