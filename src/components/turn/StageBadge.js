import { useTranslation } from 'react-i18next';

import { STAGE_TONES } from '../../config/turns';
import Badge from '../common/Badge';

export default function StageBadge({ stage }) {
  const { t } = useTranslation();
  return <Badge tone={STAGE_TONES[stage]} label={t(`stages.${stage}`)} />;
}
