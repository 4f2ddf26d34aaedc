import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '../../hooks/useMembers';
import ButtonField from '../common/ButtonField';
import AssigneeSheet from '../task/AssigneeSheet';

/** Chooses who does a task of `trade`. `value` is a user id, or null for unassigned. */
export default function AssigneeField({ trade, propertyId, error, value, onChange }) {
  const { t } = useTranslation();
  const assignee = useMembers().findMember(value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ButtonField
        label={t('common.assignTo')}
        error={error}
        text={assignee?.name}
        placeholder={t('common.unassigned')}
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
    </>
  );
}
