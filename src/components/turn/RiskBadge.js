import { useTranslation } from 'react-i18next';

import Badge from '../common/Badge';

const APPEARANCES = {
  on_track: { tone: 'green', icon: 'checkmark-circle' },
  at_risk: { tone: 'amber', icon: 'time' },
  move_in_at_risk: { tone: 'amber', icon: 'key' },
};

export default function RiskBadge({ risk }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[risk]} label={t(`risks.${risk}`)} />;
}
