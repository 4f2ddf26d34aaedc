import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

/** Switches between views. `options` are `{ value, label }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.input }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText variant="metadata" color={isSelected ? 'onPrimary' : 'secondaryText'} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.button },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: radii.button - 3 },
  label: { fontWeight: '600', textAlign: 'center' },
});
