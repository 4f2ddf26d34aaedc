import { useFormState } from 'react-hook-form';

import { spacing } from '../../theme/layout';
import DiscardGuard from './DiscardGuard';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import SubmitButton from './SubmitButton';

/** A screen of fields for `form`, with the button of `submission`. Leaving it after an edit asks first. */
export default function FormScreen({ form, submission, submitLabel, children, ...screenProps }) {
  const { isDirty } = useFormState({ control: form.control });

  return (
    <Screen isModal footer={<SubmitButton submission={submission} label={submitLabel} />} {...screenProps}>
      <ScrollContent gap={spacing.gutter}>{children}</ScrollContent>
      <DiscardGuard isDirty={isDirty && !submission.isSubmitting} />
    </Screen>
  );
}
