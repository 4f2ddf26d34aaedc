import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'neutral', size = 36 }) {
  const { tones } = useTheme();

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
