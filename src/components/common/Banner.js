import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

const DEFAULT_ICONS = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

/** One sentence on a tint. A red banner is an error, and is announced. */
export default function Banner({ message, tone = 'blue', icon }) {
  const { tones } = useTheme();
  const isError = tone === 'red';
  useAnnouncement(isError && message);

  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} size={17} color={tone} />
      <AppText variant="metadata" color={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingVertical: 9, borderRadius: radii.input },
  message: { flex: 1, fontWeight: '600' },
});
