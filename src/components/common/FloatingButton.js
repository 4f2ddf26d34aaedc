import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

export default function FloatingButton({ label, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.text, boxShadow: `0 6px 16px ${colors.shadow}` }]}
    >
      <Icon name="add" color="page" />
      <AppText variant="strong" color="page" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    minHeight: 52,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 20,
    borderRadius: radii.round,
  },
});
