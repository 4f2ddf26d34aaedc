import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** `action` holds the props of a Button. */
export default function EmptyState({ icon, tone = 'blue', title, message, action }) {
  const { tones } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 40,
  },
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: radii.round,
  },
  text: { textAlign: 'center' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: 12, paddingHorizontal: 18 },
});
