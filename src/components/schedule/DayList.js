import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useMembers } from '../../hooks/useMembers';
import { preventLineBreaks } from '../../utils/lineBreaks';
import AppText from '../common/AppText';
import CardList from '../common/CardList';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import TaskStatusBadge from '../task/TaskStatusBadge';
import TradeTile from '../task/TradeTile';
import StageBadge from '../turn/StageBadge';
import { groupJobsByAssignee, listMoves } from './scheduleData';
import ScheduleEmptyState from './ScheduleEmptyState';

const MOVE_APPEARANCES = { moveOut: { icon: 'exit', tone: 'amber' }, moveIn: { icon: 'key', tone: 'green' } };

export default function DayList({ week, date, onEditTask, onRefresh, onClearFilter }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getMemberName } = useMembers();
  const navigation = useNavigation();

  const jobRows = groupJobsByAssignee(week, date, getMemberName).flatMap(({ assigneeId, jobs }) => [
    { id: `assignee-${assigneeId}`, type: 'header', title: `${getMemberName(assigneeId)} · ${jobs.length}` },
    ...jobs.map((job) => ({ id: job.task.id, type: 'job', ...job })),
  ]);
  const moveRows = listMoves(week, date).map((move) => ({
    id: `${move.kind}-${move.turn.turn_id}`,
    type: 'move',
    ...move,
  }));
  const moveSection =
    moveRows.length > 0 ? [{ id: 'moves', type: 'header', title: t('schedule.day.moves') }, ...moveRows] : [];

  const renderers = {
    header: ({ title }) => <SectionHeader title={title} />,
    job: ({ turn, task }) => (
      <ListGroup>
        <ListRow
          title={`${t('common.unit', { number: turn.unit_number })} · ${t(`trades.${task.trade}`)}`}
          subtitle={
            <>
              {turn.property_name}
              {task.due_date < date && (
                <AppText
                  variant="metadata"
                  color="red"
                >{` · ${preventLineBreaks(t('schedule.day.wasDue', { date: formatDate(task.due_date, 'short') }))}`}</AppText>
              )}
            </>
          }
          leading={<TradeTile trade={task.trade} status={task.status} tone={task.blocking ? 'red' : undefined} />}
          trailing={<TaskStatusBadge task={task} />}
          onPress={() => onEditTask({ turnId: turn.turn_id, taskId: task.id })}
        />
      </ListGroup>
    ),
    move: ({ kind, turn }) => (
      <ListGroup>
        <ListRow
          title={t(`schedule.day.${kind}`, { number: turn.unit_number })}
          subtitle={turn.property_name}
          leading={<IconTile {...MOVE_APPEARANCES[kind]} />}
          trailing={<StageBadge stage={turn.stage} />}
          onPress={() => navigation.navigate('TurnDetail', { turnId: turn.turn_id })}
        />
      </ListGroup>
    ),
  };

  return (
    <CardList
      data={[...jobRows, ...moveSection]}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => renderers[row.type](row)}
      ListEmptyComponent={
        <ScheduleEmptyState
          icon="calendar-outline"
          title={t('schedule.day.empty')}
          action={{
            label: t('schedule.scheduleTurn'),
            icon: 'add',
            onPress: () => navigation.navigate('ScheduleTurn'),
          }}
          onClearFilter={onClearFilter}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
