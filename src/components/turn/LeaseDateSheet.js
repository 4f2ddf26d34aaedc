import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OPEN_STAGES } from '../../config/turns';
import { useTurnMutation } from '../../hooks/useTurnMutation';
import Banner from '../common/Banner';
import DateField from '../common/DateField';
import FormField from '../common/FormField';
import FormSheet from './FormSheet';
import UnfinishedWork from './UnfinishedWork';

export default function LeaseDateSheet({ turn, ...sheetProps }) {
  const { t } = useTranslation();
  const updateTurn = useTurnMutation('updateTurn', turn.id, t('turn.lease.saved'));
  const form = useForm({ defaultValues: { lease_date: turn.lease_date } });
  const leaseDate = useWatch({ control: form.control, name: 'lease_date' });
  const isOpen = OPEN_STAGES.includes(turn.stage);
  const leasesOpenTurn = isOpen && leaseDate !== null && leaseDate !== turn.lease_date;
  const closesTurn = leasesOpenTurn && (turn.stage === 'ready' || leaseDate <= turn.today);

  return (
    <FormSheet
      title={turn.lease_date ? t('turn.lease.change') : t('turn.lease.enter')}
      form={form}
      submitLabel={closesTurn ? t('turn.lease.markLeased') : t('common.save')}
      onSave={updateTurn}
      {...sheetProps}
    >
      <FormField
        as={DateField}
        form={form}
        name="lease_date"
        label={t('turn.lease.label')}
        hint={t('turn.lease.hint')}
        today={turn.today}
        minDate={turn.move_out_date}
        isRequired={!turn.lease_date}
        isClearable={isOpen}
      />
      {leasesOpenTurn && (
        <Banner icon="key" message={closesTurn ? t('turn.lease.closes') : t('turn.lease.preLeases')} />
      )}
      {closesTurn && <UnfinishedWork turn={turn} />}
    </FormSheet>
  );
}
