import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTurnMutation } from '../../hooks/useTurnMutation';
import { formatRentInput, parseRent } from '../../utils/rent';
import RentField from '../property/RentField';
import FormSheet from './FormSheet';

export default function RentSheet({ turn, ...sheetProps }) {
  const { t } = useTranslation();
  const updateTurn = useTurnMutation('updateTurn', turn.id, t('turn.rent.saved'));
  const form = useForm({ defaultValues: { market_rent_cents: formatRentInput(turn.market_rent_cents) } });

  return (
    <FormSheet
      title={t('turn.actions.rent')}
      form={form}
      submitLabel={t('common.save')}
      onSave={(values, idempotencyKey) =>
        updateTurn({ market_rent_cents: parseRent(values.market_rent_cents) }, idempotencyKey)
      }
      {...sheetProps}
    >
      <RentField form={form} name="market_rent_cents" hint={t('turn.rent.hint')} />
    </FormSheet>
  );
}
