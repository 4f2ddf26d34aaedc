import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnfinished, STATUS_TONES } from '../../config/tasks';
import { useFormatter } from '../../hooks/useFormatter';
import { sizes, spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import PendingMarker from '../sync/PendingMarker';
import TaskStatusBadge from '../task/TaskStatusBadge';
import BlockedFinishNotice from './BlockedFinishNotice';
import TaskButtons from './TaskButtons';
import TaskCardChecklist from './TaskCardChecklist';
import TaskFlags from './TaskFlags';
import { formatTaskTitle, getReadiness, isOverdue } from './taskText';

function TaskCard({ task, actions, isQueueDelayed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTimestamp } = useFormatter();
  const title = formatTaskTitle(t, task);
  const readiness = getReadiness(task);

  function listLocationParts() {
    if (task.status === 'assigned') {
      return [task.property_name, task.floor_plan];
    }
    if (task.status === 'finished') {
      return [task.property_name, formatTimestamp(task.finished_at, task.time_zone)];
    }
    return [[task.property_name, task.address].filter(Boolean).join(', '), !readiness && task.entry_instructions];
  }

  return (
    <Card role="group" aria-label={title} tone={isOverdue(task) ? 'red' : STATUS_TONES[task.status]}>
      <Touchable onPress={() => navigation.navigate('Task', { taskId: task.id })} style={styles.header}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" style={styles.text}>
            {title}
          </AppText>
          <TaskStatusBadge task={task} />
        </View>
        {Boolean(task.scope) && <AppText>{task.scope}</AppText>}
        <View style={styles.locationRow}>
          <Icon name="location-outline" size={14} color="secondaryText" style={styles.icon} />
          <AppText variant="metadata" numberOfLines={3} style={styles.text}>
            {listLocationParts().filter(Boolean).join(' · ')}
            {readiness && (
              <AppText variant="metadata" color={readiness.tone}>
                {` · ${t(`work.readiness.${readiness.name}`, { date: formatDate(task.move_out_date, 'short') })}`}
              </AppText>
            )}
          </AppText>
          <Icon name="chevron-forward" size={14} color="secondaryText" style={styles.icon} />
        </View>
      </Touchable>
      <TaskFlags task={task} />
      {isUnfinished(task) && <TaskCardChecklist task={task} />}
      <TaskButtons key={task.id} task={task} actions={actions} isCompact />
      <BlockedFinishNotice taskId={task.id} />
      {task.isPending && isQueueDelayed && <PendingMarker />}
    </Card>
  );
}

export default memo(TaskCard);

const styles = StyleSheet.create({
  // The target also covers the card's top padding.
  header: { minHeight: sizes.touchTarget, gap: 2, marginTop: -spacing.cardPadding, paddingTop: spacing.cardPadding },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  locationRow: { flexDirection: 'row', gap: 4 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
