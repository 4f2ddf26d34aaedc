import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRADE_ICONS, WORK_TRADES } from '../../config/tasks';
import { isDefect, MAX_ITEM_NOTE_LENGTH, MAX_ITEM_PHOTO_COUNT } from '../../config/walkChecklist';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Divider from '../common/Divider';
import MenuSheet from '../common/MenuSheet';
import SwitchRow from '../common/SwitchRow';
import TextField from '../common/TextField';
import PhotoStrip from '../photo/PhotoStrip';

/** An item's note and photos and, for a defect, what becomes of it. `onAddPhotos` receives the number that still fit. */
export default function WalkItemDetails({ entry, label, isAddingPhotos, onChange, onAddPhotos }) {
  const { t } = useTranslation();
  const [isChoosingTrade, setIsChoosingTrade] = useState(false);
  const remainingPhotoCount = MAX_ITEM_PHOTO_COUNT - entry.photos.length;
  const tradeName = t(`trades.${entry.trade}`);

  return (
    <>
      <TextField
        aria-label={t('walk.note', { item: label })}
        placeholder={t('walk.notePlaceholder')}
        value={entry.note}
        multiline
        maxLength={MAX_ITEM_NOTE_LENGTH}
        onChange={(note) => onChange({ note })}
      />
      <PhotoStrip
        photos={entry.photos}
        addLabel={t('walk.addPhoto', { item: label })}
        isAdding={isAddingPhotos}
        onAdd={remainingPhotoCount > 0 ? () => onAddPhotos(remainingPhotoCount) : undefined}
        onRemove={(photo) => onChange({ photos: entry.photos.filter(({ id }) => id !== photo.id) })}
      />
      {remainingPhotoCount === 0 && (
        <AppText variant="metadata">{t('walk.photoLimit', { limit: MAX_ITEM_PHOTO_COUNT })}</AppText>
      )}
      {isDefect(entry) && (
        <View>
          <Divider />
          <SwitchRow
            title={t('walk.addToPunchList')}
            value={entry.isPunchItem}
            onChange={(isPunchItem) => onChange({ isPunchItem })}
          />
          <View style={styles.chips}>
            {entry.isPunchItem && (
              <Chip
                role="button"
                aria-label={`${t('punch.trade')}: ${tradeName}`}
                label={tradeName}
                icon="chevron-down"
                onPress={() => setIsChoosingTrade(true)}
              />
            )}
            <Chip
              role="checkbox"
              label={t('punch.residentDamage')}
              icon={entry.residentDamage ? 'checkbox' : 'square-outline'}
              isSelected={entry.residentDamage}
              onPress={() => onChange({ residentDamage: !entry.residentDamage })}
            />
          </View>
        </View>
      )}
      {isChoosingTrade && (
        <MenuSheet
          title={t('punch.trade')}
          subtitle={label}
          actions={WORK_TRADES.map((trade) => ({
            label: t(`trades.${trade}`),
            icon: TRADE_ICONS[trade],
            onPress: () => onChange({ trade }),
          }))}
          onClose={() => setIsChoosingTrade(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
