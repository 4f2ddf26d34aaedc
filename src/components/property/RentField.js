import { useTranslation } from 'react-i18next';

import { parseRent } from '../../utils/rent';
import FormField from '../common/FormField';

/** A monthly rent in dollars. The form's value is text, which parseRent converts to cents. */
export default function RentField(fieldProps) {
  const { t } = useTranslation();

  return (
    <FormField
      label={t('units.form.rent')}
      rules={{ validate: (text) => parseRent(text) !== null || t('units.form.rentInvalid') }}
      prefix="$"
      inputMode="decimal"
      maxLength={11}
      {...fieldProps}
    />
  );
}
