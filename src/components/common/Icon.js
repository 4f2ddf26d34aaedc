import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../theme/ThemeContext';

/** A decorative Ionicon. `color` names a theme colour or a tone. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors, tones } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? tones[color].text} style={style} />;
}
