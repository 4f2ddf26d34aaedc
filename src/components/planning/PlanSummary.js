import { useTranslation } from 'react-i18next';

import Banner from '../common/Banner';

export default function PlanSummary({ plan }) {
  const { t } = useTranslation();
  const isLate = plan.move_in_at_risk || plan.days_over_target > 0;
  const message = t('planning.summary.sentence', {
    ready: t('planning.summary.ready', { count: plan.days_to_ready }),
    assessment: plan.move_in_at_risk
      ? t('planning.summary.moveInAtRisk')
      : t('planning.summary.overTarget', { count: plan.days_over_target }),
    notified: t('planning.summary.notified', { count: plan.notified_count }),
  });

  return <Banner tone={isLate ? 'amber' : 'blue'} message={message} />;
}
