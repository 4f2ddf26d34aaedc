import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '../../config/tasks';
import Badge from '../common/Badge';

export default function TaskStatusBadge({ task }) {
  const { t } = useTranslation();

  if (task.status === 'assigned' && !task.assignee_id) {
    return <Badge tone="amber" label={t('common.unassigned')} />;
  }
  return <Badge tone={STATUS_TONES[task.status]} label={t(`statuses.${task.status}`)} />;
}
