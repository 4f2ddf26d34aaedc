import { useTranslation } from 'react-i18next';

import { CONDITION_TONES } from '../../config/walkChecklist';
import Badge from '../common/Badge';

export default function ConditionBadge({ condition }) {
  const { t } = useTranslation();
  return <Badge tone={CONDITION_TONES[condition]} label={t(`walk.conditions.${condition}`)} />;
}
