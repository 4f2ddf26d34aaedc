import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';

export default function Logo({ size }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.primary} />
      <Path
        d="M50 22 77 43V75H23V43Z"
        fill={colors.onPrimary}
        stroke={colors.onPrimary}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="m38 55 9 9 16-18"
        fill="none"
        stroke={colors.primary}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
