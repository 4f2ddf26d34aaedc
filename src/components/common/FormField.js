import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from './TextField';

/**
 * Binds the field component `as` to the value `name` of a react-hook-form `form`. Use the API's field
 * name, so that a server error appears under it. `isRequired` refuses an empty or blank value.
 */
export default function FormField({ as: Component = TextField, form, name, rules, isRequired, ...fieldProps }) {
  const { t } = useTranslation();
  const message = t('errors.required');
  const requiredRules = isRequired
    ? { required: message, pattern: { value: /\S/, message } }
    : { required: false, pattern: undefined };
  const { field, fieldState } = useController({ control: form.control, name, rules: { ...requiredRules, ...rules } });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Component
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
