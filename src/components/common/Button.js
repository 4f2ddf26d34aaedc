import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is primary, secondary, tinted, danger, link or dangerLink. `onPress` receives no event. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: 'onPrimary' },
    secondary: { backgroundColor: colors.input, color: 'text' },
    tinted: { backgroundColor: tones.blue.tint, color: 'blue' },
    danger: { backgroundColor: colors.danger, color: 'onPrimary' },
    link: { backgroundColor: 'transparent', color: 'blue' },
    dangerLink: { backgroundColor: 'transparent', color: 'red' },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color] ?? tones.blue.text} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
