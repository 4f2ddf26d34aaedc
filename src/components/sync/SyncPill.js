import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsQueueDelayed } from '../../hooks/useIsQueueDelayed';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { selectPendingCount, selectPendingError, selectRefusedCount } from '../../store/slices/queueSlice';
import { contentColumn, radii, sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function SyncPill() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const status = useSyncStatus();

  if (!status) {
    return null;
  }

  return (
    <View style={styles.container}>
      <Touchable
        onPress={() => navigation.navigate('Sync')}
        style={[styles.pill, { backgroundColor: colors.syncPill }]}
      >
        <Icon name={status.icon} size={18} color="onPrimary" />
        <AppText variant="metadata" color="onPrimary" style={styles.label}>
          {status.label}
        </AppText>
        <Icon name="chevron-forward" size={16} color="onPrimary" />
      </Touchable>
    </View>
  );
}

/** Returns the pill's `icon` and `label`, or null when there is nothing to report. */
function useSyncStatus() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingCount);
  const refusedCount = useSelector(selectRefusedCount);
  const hasError = useSelector((state) => Boolean(selectPendingError(state)));
  const isDelayed = useIsQueueDelayed();

  if (!isOnline) {
    return { icon: 'cloud-offline', label: t('sync.pill.offline', { count: pendingCount }) };
  }
  if (refusedCount > 0) {
    return { icon: 'alert-circle', label: t('sync.pill.refused', { count: refusedCount }) };
  }
  if (hasError) {
    return { icon: 'time', label: t('sync.pill.waiting', { count: pendingCount }) };
  }
  return isDelayed ? { icon: 'cloud-upload', label: t('sync.pill.sending', { count: pendingCount }) } : null;
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingTop: spacing.cardGap, paddingBottom: 4 },
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
    borderRadius: radii.sheet,
  },
  label: { flex: 1, fontWeight: '600' },
});
