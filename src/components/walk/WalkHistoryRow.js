import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDefect } from '../../config/walkChecklist';
import { useFormatter } from '../../hooks/useFormatter';
import { useOwnerPhotos } from '../../hooks/useOwnerPhotos';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

/** Who walked and when, what they found, and what the server does not have yet. */
export default function WalkHistoryRow({ walk, timeZone, onPress }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { userId } = useSession();
  const uploadStates = useOwnerPhotos(walk.id).map((photo) => photo.upload_state);
  const defectCount = walk.items.filter(isDefect).length;
  const tone = defectCount > 0 ? 'amber' : 'green';
  const authorName = walk.walked_by === userId ? t('common.you') : walk.walked_by_name || t('common.formerUser');
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      <IconTile icon="walk" tone={tone} />
      <View style={styles.texts}>
        <AppText variant="strong">{t(`walk.titles.${walk.kind}`)}</AppText>
        <AppText variant="metadata">{`${authorName} · ${formatTimestamp(walk.walked_at, timeZone)}`}</AppText>
        <View style={styles.badges}>
          <Badge tone={tone} label={t('walk.defectCount', { count: defectCount })} />
          {(walk.isPending || uploadStates.includes('pending')) && (
            <Badge icon="cloud-upload-outline" label={t('sync.notSent')} />
          )}
          {uploadStates.includes('failed') && <Badge tone="red" icon="refresh" label={t('punch.photoFailed')} />}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 5 },
});
