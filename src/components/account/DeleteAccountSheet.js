import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useSession } from '../../hooks/useSession';
import { useDeleteAccountMutation, useListSuccessionsQuery } from '../../store/api/accountApi';
import { selectPendingCount } from '../../store/slices/queueSlice';
import { signOut } from '../../store/slices/sessionSlice';
import { deleteUserStorage } from '../../store/userStorage';
import { showToast } from '../../utils/toast';
import Banner from '../common/Banner';
import ConfirmSheet from '../common/ConfirmSheet';
import SuccessorField from './SuccessorField';

/** The server refuses a deletion without the successors and closures that it needs, so nothing unseen is closed. */
export default function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { userId } = useSession();
  const pendingCount = useSelector(selectPendingCount);
  const successions = useListSuccessionsQuery().data?.items ?? [];
  const [deleteAccount] = useDeleteAccountMutation();
  const [successorIdsByOrgId, setSuccessorIdsByOrgId] = useState({});

  async function confirmDeletion() {
    await deleteAccount({
      successor_membership_ids: Object.values(successorIdsByOrgId),
      closed_org_ids: successions.filter(({ candidates }) => candidates.length === 0).map(({ org_id: id }) => id),
    }).unwrap();
    await dispatch(signOut());
    await dispatch(deleteUserStorage(userId));
    showToast(t('account.deletion.done'));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {pendingCount > 0 && <Banner tone="amber" message={t('account.deletion.pending', { count: pendingCount })} />}
      {successions.map((succession) => (
        <SuccessorField
          key={succession.org_id}
          succession={succession}
          value={successorIdsByOrgId[succession.org_id]}
          onChange={(id) => setSuccessorIdsByOrgId({ ...successorIdsByOrgId, [succession.org_id]: id })}
        />
      ))}
    </ConfirmSheet>
  );
}
