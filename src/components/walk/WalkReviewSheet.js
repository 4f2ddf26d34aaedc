import { useTranslation } from 'react-i18next';

import { isDefect } from '../../config/walkChecklist';
import { useSubmission } from '../../hooks/useSubmission';
import { getProgress, listRatedEntries } from '../../utils/walkDraft';
import { getEntryLabel, getRoomLabel } from '../../utils/walkRooms';
import Banner from '../common/Banner';
import Field from '../common/Field';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import ConditionBadge from './ConditionBadge';
import WalkKindField from './WalkKindField';

/** Sums up `draft` before it is saved: its defects, and the rooms that are not complete. Each row opens its room. */
export default function WalkReviewSheet({ draft, isAddingPhotos, onUpdate, onOpenRoom, onSave, onClose }) {
  const { t } = useTranslation();
  const submission = useSubmission(onSave);
  const ratedEntries = listRatedEntries(draft);
  const defects = ratedEntries.filter(isDefect);
  const incompleteRooms = draft.rooms
    .map((room) => ({ room, ...getProgress(draft, [room]) }))
    .filter(({ checkedCount, itemCount }) => checkedCount < itemCount);
  const isEmpty = ratedEntries.length === 0;

  function returnToRoom(room) {
    onOpenRoom(room);
    onClose();
  }

  return (
    <Sheet
      title={t('walk.review.title')}
      subtitle={t('walk.progress', getProgress(draft))}
      onClose={onClose}
      footer={
        <SubmitButton
          submission={submission}
          label={t('walk.review.save')}
          disabled={isEmpty || isAddingPhotos}
          isQueued
        />
      }
    >
      {isEmpty && <Banner tone="amber" message={t('walk.review.empty')} />}
      {!isEmpty && defects.length === 0 && <Banner tone="green" message={t('walk.review.noDefects')} />}
      {defects.length > 0 && (
        <Field label={t('walk.defectCount', { count: defects.length })}>
          <ListGroup>
            {defects.map((entry) => (
              <ListRow
                key={`${entry.room}/${entry.item}`}
                title={getEntryLabel(t, entry)}
                subtitle={
                  entry.isPunchItem
                    ? `${t('punch.title')} · ${t(`trades.${entry.trade}`)}`
                    : t('walk.review.recordOnly')
                }
                trailing={<ConditionBadge condition={entry.condition} />}
                onPress={() => returnToRoom(entry.room)}
              />
            ))}
          </ListGroup>
        </Field>
      )}
      {incompleteRooms.length > 0 && (
        <Field label={t('walk.review.incomplete')} hint={t('walk.review.incompleteHint')}>
          <ListGroup>
            {incompleteRooms.map(({ room, ...progress }) => (
              <ListRow
                key={room}
                title={getRoomLabel(t, room)}
                subtitle={t('walk.progress', progress)}
                onPress={() => returnToRoom(room)}
              />
            ))}
          </ListGroup>
        </Field>
      )}
      <WalkKindField draft={draft} onUpdate={onUpdate} />
    </Sheet>
  );
}
