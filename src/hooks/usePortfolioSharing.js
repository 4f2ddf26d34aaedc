import { useTranslation } from 'react-i18next';

import { renderPortfolioReport } from '../reports/portfolioReport';
import { useGetAccountQuery } from '../store/api/accountApi';
import { buildFileName } from '../utils/fileNames';
import { showErrorToast } from '../utils/toast';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';
import { useSubmission } from './useSubmission';

/** Returns the header action that shares `portfolio` as a PDF. */
export function usePortfolioSharing(portfolio) {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const { printing } = useServices();
  const title = useGetAccountQuery().data?.organization.name ?? t('tabs.Portfolio');

  const { submit, isSubmitting } = useSubmission(
    () =>
      printing.sharePdf(
        renderPortfolioReport({ portfolio, title }, { t, language: i18n.language, ...formatter }),
        buildFileName([title, t('portfolio.report.label')], 'pdf'),
      ),
    (error) => showErrorToast(t, error),
  );

  return { icon: 'share-outline', label: t('portfolio.report.share'), disabled: isSubmitting, onPress: submit };
}
