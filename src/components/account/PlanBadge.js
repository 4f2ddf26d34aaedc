import { useTranslation } from 'react-i18next';

import Badge from '../common/Badge';

const PLAN_TONES = { trial: 'blue', active: 'green', past_due: 'amber', lapsed: 'red' };

export default function PlanBadge({ planStatus }) {
  const { t } = useTranslation();
  return <Badge tone={PLAN_TONES[planStatus]} label={t(`subscription.statuses.${planStatus}`)} />;
}
