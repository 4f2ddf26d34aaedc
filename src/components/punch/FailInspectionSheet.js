import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMPTY_PUNCH_ITEM } from '../../config/punchItems';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useTaskPunchActions } from '../../hooks/usePunchActions';
import { useTaskPunchItems } from '../../hooks/usePunchItems';
import { showToast } from '../../utils/toast';
import Banner from '../common/Banner';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import TradeTile from '../task/TradeTile';
import PunchItemFields from './PunchItemFields';

/** Fails the inspection `task` with the turn's open punch items and those that are entered here. */
export default function FailInspectionSheet({ task, requestedAt, isLocked, onClose }) {
  const { t } = useTranslation();
  const openItems = useTaskPunchItems(task, requestedAt).filter(({ done }) => !done);
  const actions = useTaskPunchActions(task);
  const form = useForm({ defaultValues: EMPTY_PUNCH_ITEM });
  const hasDescription = Boolean(useWatch({ control: form.control, name: 'description' }).trim());

  const addition = useFormSubmission(form, async (values, id) => {
    await actions.addItem(id, values);
    form.reset({ ...EMPTY_PUNCH_ITEM, trade: values.trade });
  });

  const failure = useFormSubmission(form, async (values, id) => {
    await actions.failInspection(id, hasDescription ? [values] : []);
    showToast(t('punch.fail.done'));
    onClose();
  });

  const requireItem = (description) =>
    Boolean(description.trim()) || openItems.length > 0 || t('errors.punch_item_required');

  return (
    <Sheet
      title={t('punch.fail.title')}
      subtitle={t('common.unit', { number: task.unit_number })}
      isDirty={hasDescription}
      onClose={onClose}
      footer={
        <SubmitButton
          submission={failure}
          variant="danger"
          label={t('punch.fail.confirm')}
          disabled={isLocked}
          isQueued
        />
      }
    >
      <Banner tone="amber" icon="arrow-undo" message={t('punch.fail.explanation')} />
      {openItems.length > 0 && (
        <ListGroup>
          {openItems.map(({ id, description, trade }) => (
            <ListRow
              key={id}
              title={description}
              subtitle={t(`trades.${trade}`)}
              leading={<TradeTile trade={trade} tone="amber" />}
            />
          ))}
        </ListGroup>
      )}
      <PunchItemFields form={form} isRequired={false} rules={{ validate: requireItem }} />
      {hasDescription && (
        <SubmitButton submission={addition} variant="tinted" icon="add" label={t('punch.fail.addAnother')} isQueued />
      )}
    </Sheet>
  );
}
