import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmission } from '../../hooks/useSubmission';
import { useUpdateMemberMutation } from '../../store/api/teamApi';
import { showToast } from '../../utils/toast';
import ConfirmSheet from '../common/ConfirmSheet';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SubmitButton from '../common/SubmitButton';
import MemberTasks from './MemberTasks';

/** Reactivates a member, or deactivates one after showing the work that this unassigns. */
export default function ActivationButton({ member, isSelf }) {
  const { t } = useTranslation();
  const [updateMember] = useUpdateMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { user_id: userId, name } = member;

  async function setActive(active) {
    await updateMember({ userId, data: { active } }).unwrap();
    showToast(active ? t('team.member.reactivated', { name }) : t('team.member.deactivated', { name }));
  }
  const reactivation = useSubmission(() => setActive(true));

  if (!member.active) {
    return <SubmitButton submission={reactivation} label={t('team.member.reactivate')} />;
  }

  const label = isSelf ? t('team.member.leave') : t('team.member.deactivate');
  return (
    <>
      <ListGroup>
        <ListRow
          title={label}
          titleColor="red"
          leading={<IconTile icon="person-remove" tone="red" />}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={isSelf ? t('team.member.leaveTitle') : t('team.member.deactivateTitle', { name })}
          message={t('team.member.deactivateMessage')}
          confirmLabel={label}
          onConfirm={() => setActive(false)}
          onClose={() => setIsConfirming(false)}
        >
          <MemberTasks userId={userId} formatTitle={(count) => t('team.member.unassignedCount', { count })} />
        </ConfirmSheet>
      )}
    </>
  );
}
