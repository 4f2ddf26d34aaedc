import { useForm } from 'react-hook-form';

import FormSheet from './FormSheet';
import ReasonField from './ReasonField';

/** Confirms an action and asks why. `onSave` receives `{ reason }`; other props go to FormSheet. */
export default function ReasonSheet({ isReasonRequired = true, placeholder, children, ...sheetProps }) {
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <FormSheet form={form} {...sheetProps}>
      {children}
      <ReasonField form={form} isRequired={isReasonRequired} placeholder={placeholder} />
    </FormSheet>
  );
}
