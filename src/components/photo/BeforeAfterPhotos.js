import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { groupPhotosByPhase } from '../../utils/photos';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PhotoStrip from './PhotoStrip';

const PHASE_TONES = { before: 'amber', after: 'green' };

/** A punch item's `photos` in two columns, by their `phase`. It renders nothing without photos. */
export default function BeforeAfterPhotos({ photos, timeZone }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  if (photos.length === 0) {
    return null;
  }

  return (
    <View style={styles.columns}>
      {Object.entries(groupPhotosByPhase(photos)).map(([phase, phasePhotos]) => (
        <View key={phase} role="group" aria-label={t(`photo.phases.${phase}`)} style={styles.column}>
          <View style={[styles.heading, { borderColor: tones[PHASE_TONES[phase]].text }]}>
            <AppText variant="label" color={PHASE_TONES[phase]}>
              {t(`photo.phases.${phase}`)}
            </AppText>
            <AppText variant="label">· {phasePhotos.length}</AppText>
          </View>
          <PhotoStrip
            photos={phasePhotos}
            timeZone={timeZone}
            tileStyle={phasePhotos.length === 1 ? styles.largeTile : styles.smallTile}
          />
          {phasePhotos.length === 0 && (
            <View style={[styles.largeTile, styles.placeholder, { backgroundColor: colors.input }]}>
              <Icon name="image-outline" size={24} color="secondaryText" />
              <AppText variant="metadata">{t('photo.none')}</AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 10 },
  column: { flex: 1, gap: 8 },
  heading: { flexDirection: 'row', gap: 4, paddingLeft: 8, borderLeftWidth: 3 },
  largeTile: { width: '100%', aspectRatio: 1 },
  smallTile: { width: '47%', aspectRatio: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: radii.input },
});
