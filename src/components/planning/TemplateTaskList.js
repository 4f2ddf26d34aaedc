import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Badge from '../common/Badge';
import Field from '../common/Field';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import TradeTile from '../task/TradeTile';
import TemplateTaskSheet from './TemplateTaskSheet';

const MAX_TASK_COUNT = 20;
const NEW_TASK = { trade: 'maintenance', scope: '', working_day_offset: 1 };

/** Edits a template's tasks, which `value` holds in working order. */
export default function TemplateTaskList({ value: tasks, error, onChange }) {
  const { t } = useTranslation();
  // The index after the last task stands for a new task.
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEditedTask(replacements) {
    onChange(sortTasks([...tasks.slice(0, editedIndex), ...replacements, ...tasks.slice(editedIndex + 1)]));
    setEditedIndex(null);
  }

  return (
    <Field hint={t('templates.daysHint')} error={error}>
      <SectionHeader
        title={t('planning.work')}
        action={
          tasks.length < MAX_TASK_COUNT && {
            label: t('planning.task.add'),
            onPress: () => setEditedIndex(tasks.length),
          }
        }
      />
      <ListGroup>
        {tasks.map((task, index) => (
          <ListRow
            key={index}
            title={t(`trades.${task.trade}`)}
            subtitle={task.scope}
            leading={<TradeTile trade={task.trade} />}
            trailing={<Badge label={t('templates.day', { offset: task.working_day_offset })} />}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </ListGroup>
      {editedIndex !== null && (
        <TemplateTaskSheet
          initialTask={tasks[editedIndex] ?? NEW_TASK}
          isNew={editedIndex === tasks.length}
          onSave={(task) => replaceEditedTask([task])}
          onRemove={() => replaceEditedTask([])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}

/** Sorts by day, and keeps the inspection last by postponing it if other work is later. */
function sortTasks(tasks) {
  const lastOffset = Math.max(...tasks.map((task) => task.working_day_offset));
  const work = tasks.filter(({ trade }) => trade !== 'inspection');
  const inspections = tasks.filter(({ trade }) => trade === 'inspection');
  return [
    ...work.sort((a, b) => a.working_day_offset - b.working_day_offset),
    ...inspections.map((task) => ({ ...task, working_day_offset: lastOffset })),
  ];
}
