import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsQueueDelayed } from '../../hooks/useIsQueueDelayed';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import SummaryCard from '../common/SummaryCard';
import PendingMarker from '../sync/PendingMarker';
import TaskStatusBadge from '../task/TaskStatusBadge';
import TaskFlags from './TaskFlags';
import { isOverdue } from './taskText';

export default function TaskSummary({ task }) {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useFormatter();
  const isQueueDelayed = useIsQueueDelayed();
  const dates = [
    { label: t('work.task.due'), value: formatDate(task.due_date), color: isOverdue(task) ? 'red' : 'text' },
    { label: t('work.task.deadline'), value: formatDate(task.deadline) },
    task.started_at && { label: t('work.task.startedAt'), value: formatTimestamp(task.started_at, task.time_zone) },
    task.finished_at && { label: t('work.task.finishedAt'), value: formatTimestamp(task.finished_at, task.time_zone) },
  ];

  return (
    <SummaryCard>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText variant="display">{t(`trades.${task.trade}`)}</AppText>
          <TaskStatusBadge task={task} />
        </View>
        <AppText color="secondaryText">{[task.scope, task.floor_plan].filter(Boolean).join(' · ')}</AppText>
      </View>
      <TaskFlags task={task} />
      <Divider />
      <View style={styles.dates}>
        {dates.filter(Boolean).map(({ label, value, color }) => (
          <View key={label} accessible style={styles.date}>
            <AppText variant="metadata">{label}</AppText>
            <AppText variant="strong" color={color}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      {task.isPending && isQueueDelayed && <PendingMarker />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  dates: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  date: { width: '50%', paddingRight: 8 },
});
