import { useTranslation } from 'react-i18next';

import { renderWeekReport } from '../reports/weekReport';
import { showErrorToast } from '../utils/toast';
import { useFormatter } from './useFormatter';
import { useMembers } from './useMembers';
import { useServices } from './useServices';
import { useSubmission } from './useSubmission';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Returns the header action that prints `week`. `property` is null for all properties. */
export function useWeekPrinting(week, property) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatter();
  const { getMemberName } = useMembers();
  const { printing } = useServices();
  const { submit } = useSubmission(
    () =>
      printing.printHtml(
        renderWeekReport({ week, property }, { t, language: i18n.language, formatDate, getMemberName }),
      ),
    (error) => error.code !== PRINT_CANCELLED_CODE && showErrorToast(t, error),
  );

  return { icon: 'print-outline', label: t('schedule.week.print'), disabled: !week, onPress: submit };
}
