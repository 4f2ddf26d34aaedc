import { Text } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { typography } from '../../theme/typography';

const SECONDARY_VARIANTS = ['metadata', 'label', 'caption'];
const MAX_FONT_SCALES = { figure: 1.2, display: 1.4, title: 1.6, cardTitle: 1.8, badge: 1.6 };

/** `variant` is a key of `typography`. `color` names a theme colour or a tone. */
export default function AppText({ variant = 'body', color, style, ...textProps }) {
  const { colors, tones } = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text');

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[colorName] ?? tones[colorName].text }, style]}
      {...textProps}
    />
  );
}
