import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Touchable from './Touchable';

/** `tone` adds the status stripe. With `onPress` the card is one control, so it must not contain others. */
export default function Card({ tone, onPress, style, children, ...viewProps }) {
  const { colors, tones } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[
        styles.card,
        tone && styles.stripedCard,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    >
      {tone && <View style={[styles.stripe, { backgroundColor: tones[tone].text }]} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.cardGap,
    padding: spacing.cardPadding,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  stripedCard: { paddingLeft: spacing.cardPadding + sizes.stripe },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.stripe },
});
