import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemLabel } from '../../utils/walkRooms';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import PhotoStrip from '../photo/PhotoStrip';
import ConditionBadge from './ConditionBadge';

/** A saved walk's item with its condition, note and `photos`. */
export default function WalkFinding({ item, photos, timeZone }) {
  const { t } = useTranslation();
  const missingPhotoCount = item.photo_ids.length - photos.length;

  return (
    <View style={styles.finding}>
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.title}>
          {getItemLabel(t, item.item)}
        </AppText>
        {item.resident_damage && <Badge tone="violet" label={t('punch.residentDamage')} />}
        <ConditionBadge condition={item.condition} />
      </View>
      {item.note !== '' && <AppText>{item.note}</AppText>}
      <PhotoStrip photos={photos} timeZone={timeZone} />
      {missingPhotoCount > 0 && (
        <AppText variant="metadata">{t('walk.missingPhotoCount', { count: missingPhotoCount })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  finding: { gap: 8, paddingVertical: 12 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
});
