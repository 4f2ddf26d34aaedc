import { useTranslation } from 'react-i18next';

import { WORK_TRADES } from '../../config/tasks';
import ChipField from '../common/ChipField';
import FormField from '../common/FormField';
import SwitchRow from '../common/SwitchRow';

const MAX_DESCRIPTION_LENGTH = 1000;

/** The fields `description`, `trade` and `resident_damage` of `form`. Other props go to the description. */
export default function PunchItemFields({ form, hasTrade = true, ...descriptionProps }) {
  const { t } = useTranslation();
  const tradeOptions = WORK_TRADES.map((trade) => ({ value: trade, label: t(`trades.${trade}`) }));

  return (
    <>
      <FormField
        form={form}
        name="description"
        label={t('punch.description')}
        placeholder={t('punch.descriptionPlaceholder')}
        isRequired
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        {...descriptionProps}
      />
      {hasTrade && (
        <FormField as={ChipField} form={form} name="trade" label={t('punch.trade')} options={tradeOptions} />
      )}
      <FormField
        as={SwitchRow}
        form={form}
        name="resident_damage"
        title={t('punch.residentDamage')}
        subtitle={t('punch.residentDamageHint')}
      />
    </>
  );
}
