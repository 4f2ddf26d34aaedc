import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../theme/layout';
import { preventLineBreaks } from '../../utils/lineBreaks';
import AppText from '../common/AppText';
import DateSheet from '../common/DateSheet';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import AssigneeSheet from '../task/AssigneeSheet';
import DraftAssigneeButton from './DraftAssigneeButton';
import { isDueDateOutOfRange } from './draftTasks';
import DraftTaskSheet from './DraftTaskSheet';
import DueDateButton from './DueDateButton';

/** Shows what the user chose for `task`, and the rest from `plannedTask` once that has loaded. */
export default function DraftTaskRow({ task, plannedTask, propertyId, today, moveOutDate, deadline, onEdit }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const trade = t(`trades.${task.trade}`);
  const dueDateLabel = t('planning.task.dueDate', { trade });
  const assigneeId = task.assignee_id === undefined ? plannedTask?.assignee_id : task.assignee_id;
  const dueDate = task.due_date ?? plannedTask?.first_due_date;
  const lastDueDate = task.due_date ?? plannedTask?.last_due_date;
  const hasError = isDueDateOutOfRange(task, moveOutDate, deadline);
  const countExistingTasks = (userId) => plannedTask?.existing_task_counts[userId] ?? 0;
  useAnnouncement(hasError && t('errors.due_date_out_of_range'));

  return (
    <View>
      <View style={styles.row}>
        <DraftAssigneeButton
          task={task}
          assigneeId={assigneeId}
          existingTaskCount={dueDate === lastDueDate ? countExistingTasks(assigneeId) : 0}
          isOverCapacity={Boolean(plannedTask?.over_capacity)}
          onPress={() => setOpenSheet('assignee')}
        />
        <DueDateButton
          label={dueDateLabel}
          firstDate={dueDate}
          lastDate={lastDueDate}
          hasError={hasError}
          onPress={() => setOpenSheet('dueDate')}
        />
        <Touchable
          aria-label={t('planning.task.edit', { trade })}
          onPress={() => setOpenSheet('task')}
          style={styles.editButton}
        >
          <Icon name="ellipsis-vertical" size={17} color="secondaryText" />
        </Touchable>
      </View>
      {hasError && (
        <AppText role="alert" variant="metadata" color="red" style={styles.error}>
          {t('errors.due_date_out_of_range')}
        </AppText>
      )}
      {openSheet === 'assignee' && (
        <AssigneeSheet
          propertyId={propertyId}
          trade={task.trade}
          assigneeId={assigneeId}
          isClearable={task.trade !== 'inspection'}
          getDetail={
            plannedTask &&
            ((member) => preventLineBreaks(t('planning.task.workload', { count: countExistingTasks(member.user_id) })))
          }
          onSelect={(userId) => onEdit({ assignee_id: userId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dueDate' && (
        <DateSheet
          title={dueDateLabel}
          value={dueDate}
          today={today}
          minDate={moveOutDate}
          maxDate={deadline}
          isClearable={Boolean(task.due_date)}
          onChange={(date) => onEdit({ due_date: date })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'task' && <DraftTaskSheet task={task} onEdit={onEdit} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  editButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -6,
    marginRight: -spacing.cardPadding,
    paddingLeft: 6,
  },
  error: { paddingBottom: spacing.cardGap },
});
