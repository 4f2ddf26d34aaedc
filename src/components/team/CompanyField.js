import { useTranslation } from 'react-i18next';

import FormField from '../common/FormField';

export default function CompanyField(fieldProps) {
  const { t } = useTranslation();
  return <FormField name="company" label={t('team.company')} maxLength={100} autoCapitalize="words" {...fieldProps} />;
}
