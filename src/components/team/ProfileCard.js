import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Card from '../common/Card';
import { ROLE_TONES } from './roleTones';

/** A person's name and role, the non-empty lines of `details`, and their actions as `children`. */
export default function ProfileCard({ name, role, details, children }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} tone={ROLE_TONES[role]} size={72} />
        <AppText role="heading" variant="title" style={styles.centered}>
          {name}
        </AppText>
        <Badge tone={ROLE_TONES[role]} label={t(`roles.${role}`)} />
        <AppText selectable variant="metadata" style={styles.centered}>
          {details.filter(Boolean).join('\n')}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardPadding, paddingTop: 20 },
  identity: { alignItems: 'center', gap: 8 },
  centered: { maxWidth: '100%', textAlign: 'center' },
});
