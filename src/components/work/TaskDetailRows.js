import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { useListMembersQuery } from '../../store/api/teamApi';
import { callPhone } from '../../utils/phone';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

/** Where the task is and how to get in. A manager also sees who has it, and can open its turn. */
export default function TaskDetailRows({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, isManager } = useSession();
  const showsAssignee = task.assignee_id !== userId;
  const { data: members } = useListMembersQuery(undefined, { skip: !showsAssignee });
  const assignee = members?.items.find((member) => member.user_id === task.assignee_id);

  const renderCallButton = (name, phone) =>
    phone ? (
      <IconButton icon="call" variant="active" label={t('work.task.call', { name })} onPress={() => callPhone(phone)} />
    ) : null;

  return (
    <ListGroup>
      <ListRow
        title={task.property_name}
        subtitle={[task.address, task.contact_phone].filter(Boolean).join('\n')}
        leading={<IconTile icon="location" />}
        trailing={renderCallButton(task.property_name, task.contact_phone)}
      />
      {Boolean(task.entry_instructions) && (
        <ListRow title={t('work.task.entry')} subtitle={task.entry_instructions} leading={<IconTile icon="key" />} />
      )}
      {showsAssignee && (
        <ListRow
          title={task.assignee_id ? task.assignee_name || t('common.formerUser') : t('common.unassigned')}
          subtitle={t(task.assignee_id ? 'work.task.assignee' : 'work.task.assignHint')}
          leading={<Avatar name={task.assignee_name} tone={task.assignee_id ? 'blue' : 'neutral'} />}
          trailing={renderCallButton(task.assignee_name, assignee?.phone)}
        />
      )}
      {isManager && (
        <ListRow
          title={t('work.task.openTurn')}
          leading={<IconTile icon="albums" />}
          onPress={() => navigation.navigate('TurnDetail', { turnId: task.turn_id }, { pop: true })}
        />
      )}
    </ListGroup>
  );
}
