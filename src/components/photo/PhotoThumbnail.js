import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { retryMutation } from '../../store/slices/queueSlice';
import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import PhotoImage from './PhotoImage';

const MARKERS = {
  pending: { icon: 'cloud-upload', tone: 'amber' },
  uploaded: { icon: 'checkmark', tone: 'green' },
  failed: { icon: 'alert', tone: 'red' },
};

/** A photo with its upload state. Pressing it calls `onOpen`, or retries the upload when that has an error. */
export default function PhotoThumbnail({ photo, number, onOpen, onRemove, style }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const dispatch = useDispatch();
  const marker = MARKERS[photo.upload_state];

  return (
    <View style={style}>
      <Touchable
        aria-label={t(photo.error ? 'photo.retry' : `photo.thumbnail.${photo.upload_state ?? 'draft'}`, { number })}
        onPress={() => (photo.error ? dispatch(retryMutation(photo.id)) : onOpen())}
        style={[styles.image, { backgroundColor: colors.input }]}
      >
        <PhotoImage photo={photo} variant="thumbnail" />
        {photo.error && (
          <View style={[StyleSheet.absoluteFill, styles.centered, { backgroundColor: colors.scrim }]}>
            <Icon name="refresh" size={26} color="onPrimary" />
          </View>
        )}
        {marker && (
          <View style={[styles.circle, styles.centered, styles.marker, { backgroundColor: tones[marker.tone].tint }]}>
            <Icon name={marker.icon} size={13} color={marker.tone} />
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('photo.removeNumber', { number })}
          onPress={() => onRemove(photo)}
          style={styles.remove}
        >
          <View style={[styles.circle, styles.centered, { backgroundColor: colors.scrim }]}>
            <Icon name="close" size={14} color="onPrimary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, overflow: 'hidden', borderRadius: radii.input },
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 20, height: 20, borderRadius: radii.round },
  marker: { position: 'absolute', right: 4, bottom: 4 },
  // The target overhangs the corner, so that it leaves the thumbnail's centre free.
  remove: {
    position: 'absolute',
    top: -8,
    right: -8,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
