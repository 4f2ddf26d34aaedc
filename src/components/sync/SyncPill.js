import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/slices/connectionSlice';
import { selectPendingCount, selectRefusedCount } from '../../store/slices/queueSlice';
import { contentColumn, radii, sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function SyncPill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingCount);
  const refusedCount = useSelector(selectRefusedCount);

  if (isOnline && refusedCount === 0) {
    return null;
  }

  return (
    <View style={styles.container}>
      <Touchable onPress={() => navigation.navigate('Sync')} style={[styles.pill, { backgroundColor: colors.text }]}>
        <Icon name={isOnline ? 'alert-circle' : 'cloud-offline'} size={18} color="page" />
        <AppText variant="metadata" color="page" style={styles.label}>
          {isOnline ? t('sync.pill.refused', { count: refusedCount }) : t('sync.pill.offline', { count: pendingCount })}
        </AppText>
        <Icon name="chevron-forward" size={16} color="page" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingTop: spacing.cardGap },
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
  },
  label: { flex: 1, fontWeight: '600' },
});
