import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is plain, filled or active. `label` is read by screen readers. */
export default function IconButton({ icon, label, variant = 'plain', onPress, ...touchableProps }) {
  const { colors, tones } = useTheme();
  const backgroundColor = { plain: 'transparent', filled: colors.input, active: tones.blue.tint }[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
      {...touchableProps}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={variant === 'active' ? 'blue' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
