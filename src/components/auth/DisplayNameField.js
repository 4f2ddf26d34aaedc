import { useTranslation } from 'react-i18next';

import FormField from '../common/FormField';

export default function DisplayNameField({ form }) {
  const { t } = useTranslation();

  return (
    <FormField
      form={form}
      name="display_name"
      label={t('auth.displayName')}
      isRequired
      maxLength={100}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
