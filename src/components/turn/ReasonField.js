import { useTranslation } from 'react-i18next';

import FormField from '../common/FormField';

const MAX_REASON_LENGTH = 500;

/** The `reason` value of `form`, which the server writes to the audit trail. */
export default function ReasonField({ form, isRequired = true, ...fieldProps }) {
  const { t } = useTranslation();

  return (
    <FormField
      form={form}
      name="reason"
      label={isRequired ? t('turn.reason') : t('turn.optionalReason')}
      isRequired={isRequired}
      maxLength={MAX_REASON_LENGTH}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
