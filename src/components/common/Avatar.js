import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

export default function Avatar({ name, tone = 'blue', size = 36 }) {
  const { tones } = useTheme();
  const initials = getInitials(name ?? '');

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      {initials ? (
        <AppText
          variant="cardTitle"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.45} color={tone} />
      )}
    </View>
  );
}

export function getInitials(name) {
  const firstCharacters = name.split(/[\s&]+/).map((word) => [...word][0] ?? '');
  return firstCharacters.slice(0, 2).join('').toUpperCase();
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
