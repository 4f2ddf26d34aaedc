import { useTranslation } from 'react-i18next';

import { MAX_ROOM_COUNT, ROOM_ICONS } from '../../config/walkChecklist';
import { addRoom, getProgress, removeRoom } from '../../utils/walkDraft';
import { getRoomLabel } from '../../utils/walkRooms';
import ConfirmSheet from '../common/ConfirmSheet';
import MenuSheet from '../common/MenuSheet';
import WalkKindField from './WalkKindField';

/** The walk's options, and the sheets that they open. It renders the one that `sheetName` names, if any. */
export default function WalkMenu({ draft, sheetName, onChangeSheet, onUpdate, onDiscard }) {
  const { t } = useTranslation();
  const closeSheet = () => onChangeSheet(null);
  const removeLabel = t('walk.menu.removeRoom', { room: getRoomLabel(t, draft.currentRoom) });
  const isRoomStarted = getProgress(draft, [draft.currentRoom]).checkedCount > 0;
  const confirmationProps = { isDestructive: true, isQueued: true, onClose: closeSheet };

  function removeCurrentRoom() {
    onUpdate((current) => removeRoom(current, draft.currentRoom));
  }

  const menuActions = [
    {
      label: t('walk.menu.addRoom'),
      icon: 'add',
      disabled: draft.rooms.length >= MAX_ROOM_COUNT,
      onPress: () => onChangeSheet('addRoom'),
    },
    {
      label: removeLabel,
      icon: 'remove',
      disabled: draft.rooms.length === 1,
      onPress: () => (isRoomStarted ? onChangeSheet('removeRoom') : removeCurrentRoom()),
    },
    { label: t('walk.review.title'), icon: 'checkmark-done', onPress: () => onChangeSheet('review') },
    { label: t('walk.menu.discard'), icon: 'trash', isDestructive: true, onPress: () => onChangeSheet('discard') },
  ];

  switch (sheetName) {
    case 'menu':
      return (
        <MenuSheet title={t('walk.menu.title')} actions={menuActions} onClose={closeSheet}>
          <WalkKindField draft={draft} onUpdate={onUpdate} />
        </MenuSheet>
      );
    case 'addRoom':
      return (
        <MenuSheet
          title={t('walk.menu.addRoom')}
          subtitle={draft.unit.floorPlan && t('walk.menu.roomsRemembered', { floorPlan: draft.unit.floorPlan })}
          actions={Object.entries(ROOM_ICONS).map(([type, icon]) => ({
            label: getRoomLabel(t, type),
            icon,
            onPress: () => onUpdate((current) => addRoom(current, type)),
          }))}
          onClose={closeSheet}
        />
      );
    case 'removeRoom':
      return (
        <ConfirmSheet
          title={t('walk.menu.removeRoomTitle')}
          message={t('walk.menu.deletionWarning')}
          confirmLabel={removeLabel}
          onConfirm={removeCurrentRoom}
          {...confirmationProps}
        />
      );
    case 'discard':
      return (
        <ConfirmSheet
          title={t('walk.menu.discardTitle')}
          message={t('walk.menu.deletionWarning')}
          confirmLabel={t('common.discard')}
          onConfirm={onDiscard}
          {...confirmationProps}
        />
      );
    default:
      return null;
  }
}
