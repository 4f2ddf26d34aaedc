import { useTranslation } from 'react-i18next';

import { OPEN_STAGES } from '../../config/turns';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import TurnTaskRow from './TurnTaskRow';

export default function TurnTaskList({ turn, onOpenSheet }) {
  const { t } = useTranslation();

  return (
    <>
      <ListGroup>
        {turn.tasks.map((task) => (
          <TurnTaskRow
            key={task.id}
            task={task}
            today={turn.today}
            onPress={() => onOpenSheet('task', { taskId: task.id })}
          />
        ))}
      </ListGroup>
      {OPEN_STAGES.includes(turn.stage) && (
        <Button variant="tinted" icon="add" label={t('turn.task.add')} onPress={() => onOpenSheet('addTask')} />
      )}
    </>
  );
}
