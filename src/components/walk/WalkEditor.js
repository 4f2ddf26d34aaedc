import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useWalkDraft } from '../../hooks/useWalkDraft';
import { showToast } from '../../utils/toast';
import { completeRoom, getEntry, getWalkDraftKey, listEntries, updateEntry } from '../../utils/walkDraft';
import { getRoomLabel } from '../../utils/walkRooms';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import WalkItemCard from './WalkItemCard';
import WalkMenu from './WalkMenu';
import WalkReviewSheet from './WalkReviewSheet';
import WalkToolbar from './WalkToolbar';

/** The checklist of one room at a time. Leaving keeps the draft. */
export default function WalkEditor({ unit, storedDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, storageState, updateDraft, openRoom, saveWalk, discardWalk } = useWalkDraft(unit, storedDraft);
  const [sheetName, setSheetName] = useState(null);
  const [photoTarget, setPhotoTarget] = useState(null);
  const { rooms, currentRoom } = draft;
  const nextRoom = rooms[rooms.indexOf(currentRoom) + 1];

  const capture = usePhotoCapture(getWalkDraftKey(unit.turnId), (photos, target) =>
    updateDraft((current) =>
      updateEntry(current, target, { photos: [...getEntry(current, target).photos, ...photos] }),
    ),
  );

  function addPhotos({ room, item }, limit) {
    setPhotoTarget({ room, item });
    capture.addPhotos({ room, item }, limit);
  }

  const advanceWalk = () => (nextRoom ? openRoom(nextRoom) : setSheetName('review'));

  function markRestGood() {
    Haptics.selectionAsync();
    updateDraft((current) => completeRoom(current, currentRoom));
    advanceWalk();
  }

  async function saveAndClose() {
    await saveWalk();
    showToast(t('walk.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      title={[t(`walk.titles.${draft.kind}`), draft.unit.unitNumber].filter(Boolean).join(' · ')}
      actions={[{ icon: 'ellipsis-horizontal', label: t('walk.menu.title'), onPress: () => setSheetName('menu') }]}
      toolbar={<WalkToolbar draft={draft} isSaved={storageState === 'saved'} onOpenRoom={openRoom} />}
      hasSyncPill={false}
      footer={
        <>
          {storageState === 'failed' && <Banner tone="red" message={t('walk.storageFailed')} />}
          <ButtonRow>
            <Button variant="secondary" icon="checkmark-done" label={t('walk.restIsGood')} onPress={markRestGood} />
            <Button
              label={nextRoom ? t('walk.next', { room: getRoomLabel(t, nextRoom) }) : t('walk.nextReview')}
              onPress={advanceWalk}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollContent key={currentRoom}>
        {listEntries(draft, [currentRoom]).map((entry) => (
          <WalkItemCard
            key={entry.item}
            entry={entry}
            isAddingPhotos={capture.isSaving && photoTarget?.room === entry.room && photoTarget.item === entry.item}
            onChange={(changes) => updateDraft((current) => updateEntry(current, entry, changes))}
            onAddPhotos={(limit) => addPhotos(entry, limit)}
          />
        ))}
      </ScrollContent>
      {capture.sheet}
      <WalkMenu
        draft={draft}
        sheetName={sheetName}
        onChangeSheet={setSheetName}
        onUpdate={updateDraft}
        onDiscard={() => discardWalk().then(() => navigation.goBack())}
      />
      {sheetName === 'review' && (
        <WalkReviewSheet
          draft={draft}
          isAddingPhotos={capture.isSaving}
          onUpdate={updateDraft}
          onOpenRoom={openRoom}
          onSave={saveAndClose}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}
