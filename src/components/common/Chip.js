import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `role` is radio, checkbox or tab. `detail`, such as a count, and `icon` follow the label. */
export default function Chip({ label, detail, icon, isSelected, role = 'radio', ...touchableProps }) {
  const { colors } = useTheme();
  const stateProps = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  const color = isSelected ? 'onPrimary' : 'text';
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.input, borderColor: colors.border };

  return (
    <Touchable role={role} style={styles.touchTarget} {...stateProps} {...touchableProps}>
      <View style={[styles.chip, chipColors]}>
        <AppText variant="metadata" color={color} style={styles.label}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="metadata" color={isSelected ? 'onPrimary' : 'secondaryText'}>
            {detail}
          </AppText>
        )}
        {icon && <Icon name={icon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '600' },
});
