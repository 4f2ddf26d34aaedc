import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRADE_ICONS, WORK_TRADES } from '../../config/tasks';
import Icon from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import MenuSheet from '../common/MenuSheet';
import SectionHeader from '../common/SectionHeader';
import TradeTile from '../task/TradeTile';
import DraftTaskRow from './DraftTaskRow';
import { createTaskKey } from './draftTasks';

const MAX_TASK_COUNT = 30;

/** The work of ScheduleTurnForm. `value` holds the edits from which listDraftTasks made `tasks`. */
export default function DraftTaskList({
  tasks,
  plan,
  propertyId,
  today,
  moveOutDate,
  deadline,
  value: edits,
  onChange,
}) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const canAddTask = tasks.length < MAX_TASK_COUNT;
  const hasPaint = tasks.some(({ trade }) => trade === 'paint');

  const editTask = (key, fields) => onChange({ ...edits, [key]: { ...edits[key], ...fields } });
  const addTask = (trade) => editTask(createTaskKey(tasks, trade), { trade, isIncluded: true });

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('planning.work')}
        action={canAddTask && { label: t('planning.task.add'), onPress: () => setIsAdding(true) }}
      />
      <ListGroup>
        {tasks.map((task) => (
          <DraftTaskRow
            key={task.key}
            task={task}
            propertyId={propertyId}
            plannedTask={plan?.tasks.find(({ key }) => key === task.key)}
            today={today}
            moveOutDate={moveOutDate}
            deadline={deadline}
            onEdit={(fields) => editTask(task.key, fields)}
          />
        ))}
        {!hasPaint && canAddTask && (
          <ListRow
            title={t('planning.task.addPaint')}
            titleColor="blue"
            subtitle={t('planning.optional')}
            leading={<TradeTile trade="paint" tone="blue" />}
            trailing={<Icon name="add-circle" size={24} color="blue" />}
            onPress={() => addTask('paint')}
          />
        )}
      </ListGroup>
      {isAdding && (
        <MenuSheet
          title={t('planning.task.add')}
          actions={WORK_TRADES.map((trade) => ({
            label: t(`trades.${trade}`),
            icon: TRADE_ICONS[trade],
            onPress: () => addTask(trade),
          }))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
});
