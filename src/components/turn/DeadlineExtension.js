import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import Banner from '../common/Banner';
import ReasonField from './ReasonField';

/** Asks for a reason while the `due_date` of `form` is after `deadline`. */
export default function DeadlineExtension({ form, deadline }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dueDate = useWatch({ control: form.control, name: 'due_date' });

  if (dueDate <= deadline) {
    return null;
  }
  return (
    <>
      <Banner
        tone="amber"
        message={t('turn.task.extendsDeadline', { previousDate: formatDate(deadline), date: formatDate(dueDate) })}
      />
      <ReasonField form={form} />
    </>
  );
}
