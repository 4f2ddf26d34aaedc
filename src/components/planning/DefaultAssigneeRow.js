import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Field from '../common/Field';
import ListRow from '../common/ListRow';
import AssigneeSheet from '../task/AssigneeSheet';
import TradeTile from '../task/TradeTile';
import { useMemberName } from './useMemberName';

/** Chooses the default assignee of `trade`. `fallbackId` is who the server suggests while `value` is null. */
export default function DefaultAssigneeRow({ trade, propertyId, fallbackId, value, error, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = useMemberName(value ?? fallbackId) ?? '—';

  function describeAssignee() {
    if (value) {
      return name;
    }
    if (fallbackId) {
      return t('propertyScheduling.fallback', { name });
    }
    return trade === 'inspection' ? t('propertyScheduling.schedulingManager') : t('propertyScheduling.noDefault');
  }

  return (
    <Field error={error}>
      <ListRow
        title={t(`trades.${trade}`)}
        subtitle={describeAssignee()}
        leading={<TradeTile trade={trade} tone={value ? 'blue' : 'neutral'} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AssigneeSheet
          propertyId={propertyId}
          trade={trade}
          assigneeId={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
