import { useTranslation } from 'react-i18next';

import { translateError } from '../utils/errors';
import { useSubmission } from './useSubmission';

/**
 * useSubmission for a react-hook-form `form`. It validates before `save(values, idempotencyKey)`, and
 * shows a server error under the field that has its name.
 */
export function useFormSubmission(form, save) {
  const { t } = useTranslation();
  const findFieldError = (error) => error?.fieldErrors?.find(({ field }) => form.getValues(field) !== undefined);

  const submission = useSubmission(save, (error) => {
    const fieldError = findFieldError(error);
    if (fieldError) {
      form.setError(fieldError.field, { message: translateError(t, fieldError) }, { shouldFocus: true });
    }
  });

  return {
    submit: () => form.handleSubmit(submission.submit)(),
    isSubmitting: submission.isSubmitting,
    error: findFieldError(submission.error) ? null : submission.error,
  };
}
