import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePunchItemPhotos } from '../../hooks/usePunchItemPhotos';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import BeforeAfterPhotos from '../photo/BeforeAfterPhotos';
import PunchItemFields from './PunchItemFields';

const PHASES = ['before', 'after'];

/** Shows and edits `item`. Its button saves the edits, or else ticks or reopens the item. */
export default function PunchItemSheet({ source, item, requestedAt, actions, capture, isReadOnly, onClose }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { isManager } = useSession();
  const photos = usePunchItemPhotos(item, requestedAt);
  const form = useForm({
    defaultValues: { description: item.description, trade: item.trade, resident_damage: item.resident_damage },
  });
  const { isDirty, dirtyFields } = form.formState;

  const submission = useFormSubmission(form, async (values) => {
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    await actions.updateItem(item, isDirty ? changes : { done: !item.done });
    onClose();
  });

  const toggleLabel = item.done ? t('punch.reopen') : t('punch.markDone');
  const details = [
    t('common.unit', { number: source.unit_number }),
    t(`trades.${item.trade}`),
    item.done && item.done_at && t('punch.doneAt', { time: formatTimestamp(item.done_at, source.time_zone) }),
  ];

  return (
    <Sheet
      title={t('punch.item')}
      subtitle={details.filter(Boolean).join(' · ')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        !isReadOnly && <SubmitButton submission={submission} label={isDirty ? t('punch.save') : toggleLabel} isQueued />
      }
    >
      {isReadOnly ? <AppText>{item.description}</AppText> : <PunchItemFields form={form} hasTrade={isManager} />}
      <BeforeAfterPhotos photos={photos} timeZone={source.time_zone} />
      {!isReadOnly && (
        <ButtonRow>
          {PHASES.map((phase) => (
            <Button
              key={phase}
              variant="secondary"
              icon="camera"
              label={t(`punch.addPhoto.${phase}`)}
              disabled={capture.isSaving}
              onPress={() => capture.addPhotos({ itemId: item.id, phase })}
            />
          ))}
        </ButtonRow>
      )}
      {capture.sheet}
    </Sheet>
  );
}
