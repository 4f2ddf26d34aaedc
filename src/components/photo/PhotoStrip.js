import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import PhotoFailure from './PhotoFailure';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

/**
 * Rows of thumbnails that open the viewer. A failed upload shows its cause, and can be retried, retaken or removed.
 *
 * @param {object} props
 * @param {object[]} props.photos Server photos, results of useOwnerPhotos, or a draft's local photos.
 * @param {() => void} [props.onAdd] Shows the add tile, which is labelled `addLabel` and spins while `isAdding`.
 * @param {(photo: object) => void} [props.onRemove] Shows a remove button on each of a draft's photos.
 * @param {string} [props.timeZone] The property's, for the times in the viewer.
 */
export default function PhotoStrip({ photos, onAdd, addLabel, isAdding = false, onRemove, timeZone, tileStyle }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [viewedIndex, setViewedIndex] = useState(null);

  if (photos.length === 0 && !onAdd) {
    return null;
  }

  return (
    <View style={styles.strip}>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            number={index + 1}
            onOpen={() => setViewedIndex(index)}
            onRemove={photo.upload_state ? undefined : onRemove}
            style={tileStyle ?? styles.tile}
          />
        ))}
        {onAdd && (
          <Touchable
            aria-label={addLabel ?? t('photo.add')}
            aria-busy={isAdding}
            disabled={isAdding}
            onPress={() => onAdd()}
            style={[styles.tile, styles.addTile, { borderColor: tones.blue.text }]}
          >
            {isAdding ? (
              <ActivityIndicator aria-hidden color={tones.blue.text} />
            ) : (
              <Icon name="camera" size={24} color="blue" />
            )}
          </Touchable>
        )}
      </View>
      {photos.map((photo, index) => photo.error && <PhotoFailure key={photo.id} photo={photo} number={index + 1} />)}
      {photos[viewedIndex] && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          timeZone={timeZone}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { width: 76, height: 76 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.input,
  },
});
