import { useTranslation } from 'react-i18next';

import FormField from '../common/FormField';

export default function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <FormField
      name="email"
      placeholder={t('auth.email.placeholder')}
      isRequired
      maxLength={254}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...fieldProps}
    />
  );
}
