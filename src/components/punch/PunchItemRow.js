import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePunchItemPhotos } from '../../hooks/usePunchItemPhotos';
import { sizes } from '../../theme/layout';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import PunchCheckbox from './PunchCheckbox';
import PunchDescription from './PunchDescription';

/** `assignButton` is shown while the item needs an assignee. */
export default function PunchItemRow({ item, requestedAt, assigneeName, assignButton, isReadOnly, onToggle, onOpen }) {
  const { t } = useTranslation();
  const photos = usePunchItemPhotos(item, requestedAt);
  const needsAssignee = item.needs_assignee && !item.done && !isReadOnly;
  const details = [
    t(`trades.${item.trade}`),
    !needsAssignee && assigneeName,
    photos.length > 0 && t('punch.photoCount', { count: photos.length }),
  ];
  const badges = [
    needsAssignee && { tone: 'amber', icon: 'person-add', label: t('punch.needsAssignee') },
    item.resident_damage && { tone: 'violet', label: t('punch.residentDamage') },
    photos.some(({ error }) => error) && { tone: 'red', icon: 'refresh', label: t('punch.photoFailed') },
    item.isPending && { icon: 'cloud-upload-outline', label: t('sync.notSent') },
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <PunchCheckbox item={item} disabled={isReadOnly} onToggle={onToggle} />
      <View style={styles.fill}>
        <Touchable onPress={() => onOpen(item)} style={styles.summary}>
          <View style={[styles.fill, styles.texts]}>
            <PunchDescription item={item} numberOfLines={3} />
            <AppText variant="metadata">{details.filter(Boolean).join(' · ')}</AppText>
            {badges.length > 0 && (
              <View style={styles.badges}>
                {badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </View>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Touchable>
        {needsAssignee && assignButton && <View style={styles.action}>{assignButton}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  summary: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  texts: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
  action: { paddingBottom: 12 },
});
