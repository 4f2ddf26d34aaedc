import { useTranslation } from 'react-i18next';

import { NEXT_STATUSES } from '../../hooks/useTasksWithMutations';
import MenuSheet from '../common/MenuSheet';

const STATUS_ICONS = { accepted: 'thumbs-up', started: 'play', finished: 'camera', declined: 'close' };

/** Lets a manager record a status that the assignee phoned in. */
export default function RecordStatusSheet({ task, actions, onClose }) {
  const { t } = useTranslation();
  const menuActions = NEXT_STATUSES[task.status].map((status) => ({
    label: t(`statuses.${status}`),
    icon: STATUS_ICONS[status],
    isDestructive: status === 'declined',
    onPress: () => actions.requestStatus(task, status),
  }));
  if (task.trade === 'inspection') {
    menuActions.push({
      label: t('work.flags.inspectionFailed'),
      icon: 'arrow-undo',
      isDestructive: true,
      onPress: () => actions.openSheet('failInspection', task),
    });
  }

  return (
    <MenuSheet
      title={t('work.task.recordStatus')}
      subtitle={t('work.task.recordStatusFor', { name: task.assignee_name })}
      actions={menuActions}
      onClose={onClose}
    />
  );
}
