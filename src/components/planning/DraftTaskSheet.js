import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '../common/Sheet';
import ScopeField from './ScopeField';
import TaskSheetActions from './TaskSheetActions';

/** Edits the scope of a task in ScheduleTurnForm, or removes the task. Closing keeps the scope. */
export default function DraftTaskSheet({ task, onEdit, onClose }) {
  const { t } = useTranslation();
  const [scope, setScope] = useState(task.scope);
  const removeTask = () => onEdit({ isIncluded: false });

  function applyScope() {
    if (scope !== task.scope) {
      onEdit({ scope: scope.trim() });
    }
    onClose();
  }

  return (
    <Sheet
      title={t(`trades.${task.trade}`)}
      onClose={applyScope}
      footer={<TaskSheetActions onRemove={task.trade !== 'inspection' && removeTask} onDone={applyScope} />}
    >
      <ScopeField trade={task.trade} value={scope} onChange={setScope} />
    </Sheet>
  );
}
