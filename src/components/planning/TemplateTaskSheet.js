import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WORK_TRADES } from '../../config/tasks';
import ChipField from '../common/ChipField';
import Sheet from '../common/Sheet';
import OffsetStepper from './OffsetStepper';
import ScopeField from './ScopeField';
import TaskSheetActions from './TaskSheetActions';

/** Edits one task of a template. The inspection keeps its trade and cannot be removed. */
export default function TemplateTaskSheet({ initialTask, isNew, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState(null);
  const task = { ...initialTask, ...edits };
  const isInspection = task.trade === 'inspection';
  const getFieldProps = (name) => ({ value: task[name], onChange: (value) => setEdits({ ...edits, [name]: value }) });

  return (
    <Sheet
      title={isNew ? t('planning.task.add') : t(`trades.${task.trade}`)}
      isDirty={edits !== null}
      onClose={onClose}
      footer={<TaskSheetActions onRemove={!isNew && !isInspection && onRemove} onDone={() => onSave(task)} />}
    >
      {!isInspection && (
        <ChipField
          label={t('templates.trade')}
          options={WORK_TRADES.map((trade) => ({ value: trade, label: t(`trades.${trade}`) }))}
          {...getFieldProps('trade')}
        />
      )}
      <OffsetStepper {...getFieldProps('working_day_offset')} />
      <ScopeField trade={task.trade} {...getFieldProps('scope')} />
    </Sheet>
  );
}
