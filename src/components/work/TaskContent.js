import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isUnfinished } from '../../config/tasks';
import { useFormatter } from '../../hooks/useFormatter';
import { useSession } from '../../hooks/useSession';
import { canWalkUnit, getWalkParams } from '../../utils/taskWalk';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ScrollContent from '../common/ScrollContent';
import TaskPunchList from '../punch/TaskPunchList';
import WalkHistory from '../walk/WalkHistory';
import BlockedFinishNotice from './BlockedFinishNotice';
import ReportProblemRow from './ReportProblemRow';
import TaskDetailRows from './TaskDetailRows';
import TaskNotes from './TaskNotes';
import TaskPhotos from './TaskPhotos';
import TaskSummary from './TaskSummary';
import { getReadiness } from './taskText';

export default function TaskContent({ task, actions, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { userId, role } = useSession();
  const { requestedAt } = task;
  const readiness = getReadiness(task);
  const canWalk = canWalkUnit(task, role) && task.status !== 'withdrawn';
  const isWalkInFooter = task.status === 'started' && task.assignee_id === userId;

  return (
    <ScrollContent onRefresh={onRefresh}>
      <TaskSummary task={task} />
      <BlockedFinishNotice taskId={task.id} />
      {task.status === 'withdrawn' && <Banner tone="amber" message={t('work.task.withdrawn')} />}
      {readiness && (
        <Banner
          tone={readiness.tone}
          message={t(`work.task.readiness.${readiness.name}`, { date: formatDate(task.move_out_date) })}
        />
      )}
      <TaskDetailRows task={task} />
      {isUnfinished(task) && <ReportProblemRow taskId={task.id} onPress={() => actions.openSheet('problem', task)} />}
      <TaskPunchList task={task} requestedAt={requestedAt} />
      <TaskPhotos task={task} requestedAt={requestedAt} />
      {canWalk && <WalkHistory turnId={task.turn_id} />}
      {canWalk && !isWalkInFooter && (
        <Button
          variant="tinted"
          icon="walk"
          label={t('work.actions.walk')}
          onPress={() => navigation.navigate('Walk', getWalkParams(task))}
        />
      )}
      <TaskNotes task={task} requestedAt={requestedAt} />
    </ScrollContent>
  );
}
