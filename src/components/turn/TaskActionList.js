import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnfinished } from '../../config/tasks';
import { OPEN_STAGES } from '../../config/turns';
import { useFormatter } from '../../hooks/useFormatter';
import { useMembers } from '../../hooks/useMembers';
import { callPhone } from '../../utils/phone';
import Banner from '../common/Banner';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import TaskStatusBadge from '../task/TaskStatusBadge';
import { describeDecline } from './turnText';

/** A manager's actions on `task`. `onEdit` receives assignee, dueDate, scope, reopen or withdraw. */
export default function TaskActionList({ turn, task, onEdit, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const assignee = useMembers().findMember(task.assignee_id);
  const isEditable = isUnfinished(task);

  function openTask() {
    onClose();
    navigation.navigate('Task', { taskId: task.id });
  }

  return (
    <>
      {task.status === 'declined' && <Banner tone="amber" message={describeDecline(task, t)} />}
      <View>
        <ListRow
          title={t('turn.task.open')}
          subtitle={isEditable ? t('turn.task.openUnfinishedHint') : t('turn.task.openHint')}
          leading={<IconTile icon="document-text" />}
          trailing={<TaskStatusBadge task={task} />}
          onPress={openTask}
        />
        {isEditable && (
          <>
            <ListRow
              title={task.assignee_id ? t('turn.task.reassign') : t('turn.task.assign')}
              subtitle={task.assignee_name}
              leading={<IconTile icon="person" />}
              onPress={() => onEdit('assignee')}
            />
            <ListRow
              title={t('turn.task.reschedule')}
              subtitle={formatDate(task.due_date)}
              leading={<IconTile icon="calendar" />}
              onPress={() => onEdit('dueDate')}
            />
            <ListRow
              title={t('turn.task.editScope')}
              subtitle={task.scope}
              leading={<IconTile icon="create" />}
              onPress={() => onEdit('scope')}
            />
          </>
        )}
        {Boolean(assignee?.phone) && (
          <ListRow
            title={t('turn.task.call', { name: assignee.name })}
            subtitle={assignee.phone}
            leading={<IconTile icon="call" />}
            onPress={() => callPhone(assignee.phone)}
          />
        )}
        {!isEditable && OPEN_STAGES.includes(turn.stage) && (
          <ListRow
            title={t('turn.task.reopen')}
            leading={<IconTile icon="refresh" />}
            onPress={() => onEdit('reopen')}
          />
        )}
        {isEditable && !isOnlyInspection(task, turn.tasks) && (
          <ListRow
            title={t('turn.task.withdraw')}
            titleColor="red"
            leading={<IconTile icon="remove-circle" tone="red" />}
            onPress={() => onEdit('withdraw')}
          />
        )}
      </View>
    </>
  );
}

function isOnlyInspection(task, tasks) {
  const inspections = tasks.filter(({ trade, status }) => trade === 'inspection' && status !== 'withdrawn');
  return task.trade === 'inspection' && inspections.length === 1;
}
