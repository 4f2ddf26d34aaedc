import { useFormState } from 'react-hook-form';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';

/** A sheet of fields for `form`. It closes when `onSave(values, idempotencyKey)` resolves. */
export default function FormSheet({
  form,
  message,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  onSave,
  onClose,
  children,
  ...sheetProps
}) {
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, async (values, idempotencyKey) => {
    await onSave(values, idempotencyKey);
    onClose();
  });

  return (
    <Sheet
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          submission={submission}
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          disabled={isSubmitDisabled}
        />
      }
      {...sheetProps}
    >
      {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
      {children}
    </Sheet>
  );
}
