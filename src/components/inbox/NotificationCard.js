import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import { describeNotification } from './describeNotification';

export default function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTimestamp } = useFormatter();
  const { icon, tone, sentence, detail } = describeNotification(notification, { t, formatDate });
  const metadata = `${notification.property_name} · ${formatTimestamp(notification.created_at, notification.time_zone)}`;
  const label = [!notification.read && t('inbox.unread'), sentence, detail, metadata].filter(Boolean).join('. ');

  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant={notification.read ? 'body' : 'strong'}>{sentence}</AppText>
        {Boolean(detail) && (
          <AppText color="secondaryText" numberOfLines={3}>
            {detail}
          </AppText>
        )}
        <AppText variant="metadata">{metadata}</AppText>
      </View>
      <View style={[styles.unreadDot, !notification.read && { backgroundColor: colors.primary }]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  texts: { flex: 1, gap: 3 },
  unreadDot: { width: 10, height: 10, marginTop: 5, borderRadius: radii.round },
});
