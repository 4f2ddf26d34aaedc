import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmission } from '../../hooks/useSubmission';
import SelectField from '../common/SelectField';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';

const UNUSED = -1;

export function getColumnName(t, headers, index) {
  return headers[index] || t('import.columns.unnamed', { number: index + 1 });
}

export default function ColumnsSheet({ preview, onChoose, onClose }) {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(preview.columns);
  const isDirty = columns !== preview.columns;
  const submission = useSubmission(() => onChoose(columns).then(onClose));
  const options = preview.headers.map((_name, index) => ({
    value: index,
    label: getColumnName(t, preview.headers, index),
  }));

  function selectColumn(field, value) {
    setColumns(
      columns.map((column) => (column.field === field ? { field, index: value === UNUSED ? null : value } : column)),
    );
  }

  return (
    <Sheet
      title={t('import.columns.title')}
      subtitle={t('import.columns.hint')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SubmitButton submission={submission} label={t('import.columns.submit')} disabled={!isDirty} />}
    >
      {columns.map(({ field, index }) => (
        <SelectField
          key={field}
          label={t(`import.fields.${field}`)}
          options={field === 'unit' ? options : [{ value: UNUSED, label: t('import.columns.unused') }, ...options]}
          value={index ?? UNUSED}
          onChange={(value) => selectColumn(field, value)}
        />
      ))}
    </Sheet>
  );
}
