import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMembersQuery } from '../../store/api/teamApi';
import { DEFAULT_FILTERS, FLAGS, SORTS, STAGES } from '../../utils/boardFilters';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ChipField from '../common/ChipField';
import SelectField from '../common/SelectField';
import Sheet from '../common/Sheet';

export default function BoardFilterSheet({ filters, onApply, onClose }) {
  const { t } = useTranslation();
  const members = useListMembersQuery().data?.items ?? [];
  const [draft, setDraft] = useState(filters);

  const bindField = (name) => ({ value: draft[name], onChange: (value) => setDraft({ ...draft, [name]: value }) });
  const listOptions = (values, keyPrefix) => values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
  const memberOptions = members
    .filter((member) => member.active || member.user_id === filters.assigneeId)
    .map((member) => ({ value: member.user_id, label: member.name }));

  function applyFilters(nextFilters) {
    onApply(nextFilters);
    onClose();
  }

  return (
    <Sheet
      title={t('board.filters.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('board.filters.reset')} onPress={() => applyFilters(DEFAULT_FILTERS)} />
          <Button label={t('board.filters.apply')} onPress={() => applyFilters(draft)} />
        </ButtonRow>
      }
    >
      <ChipField label={t('board.filters.sort')} options={listOptions(SORTS, 'board.sorts')} {...bindField('sort')} />
      <ChipField
        label={t('board.filters.flags')}
        options={listOptions(FLAGS, 'board.flags')}
        isMultiple
        {...bindField('flags')}
      />
      <ChipField
        label={t('board.filters.stages')}
        hint={t('board.filters.stagesHint')}
        options={listOptions(STAGES, 'stages')}
        isMultiple
        {...bindField('stages')}
      />
      <SelectField
        label={t('board.filters.assignee')}
        options={[{ value: '', label: t('board.filters.anyone') }, ...memberOptions]}
        {...bindField('assigneeId')}
      />
    </Sheet>
  );
}
