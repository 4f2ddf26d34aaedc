import { useTranslation } from 'react-i18next';

import { TRADES } from '../../config/tasks';
import { useListMembersQuery } from '../../store/api/teamApi';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ChipField from '../common/ChipField';
import Sheet from '../common/Sheet';
import { NO_FILTER } from './scheduleData';

export default function ScheduleFilterSheet({ filter, onChange, onClose }) {
  const { t } = useTranslation();
  const members = useListMembersQuery().data?.items ?? [];
  const assigneeOptions = [
    { value: null, label: t('common.unassigned') },
    ...members.filter(({ active }) => active).map((member) => ({ value: member.user_id, label: member.name })),
  ];

  return (
    <Sheet
      title={t('schedule.filter.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('schedule.filter.clear')} onPress={() => onChange(NO_FILTER)} />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <ChipField
        isMultiple
        label={t('schedule.filter.trade')}
        options={TRADES.map((trade) => ({ value: trade, label: t(`trades.${trade}`) }))}
        value={filter.trades}
        onChange={(trades) => onChange({ ...filter, trades })}
      />
      <ChipField
        isMultiple
        label={t('schedule.filter.assignee')}
        options={assigneeOptions}
        value={filter.assigneeIds}
        onChange={(assigneeIds) => onChange({ ...filter, assigneeIds })}
      />
    </Sheet>
  );
}
