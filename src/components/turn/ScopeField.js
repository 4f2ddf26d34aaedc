import { useTranslation } from 'react-i18next';

import FormField from '../common/FormField';

const MAX_SCOPE_LENGTH = 100;

export default function ScopeField({ form, autoFocus }) {
  const { t } = useTranslation();

  return (
    <FormField
      form={form}
      name="scope"
      label={t('turn.task.scope')}
      placeholder={t('turn.task.scopeExample')}
      maxLength={MAX_SCOPE_LENGTH}
      autoFocus={autoFocus}
    />
  );
}
