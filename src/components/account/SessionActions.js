import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectPendingCount } from '../../store/slices/queueSlice';
import { signOut } from '../../store/slices/sessionSlice';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import DeleteAccountSheet from './DeleteAccountSheet';

/** Sign out, which warns about unsent changes, and Delete account. Neither needs a membership. */
export default function SessionActions({ signOutVariant }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pendingCount = useSelector(selectPendingCount);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <Button
        variant={signOutVariant}
        label={t('common.signOut')}
        onPress={() => (pendingCount > 0 ? setSheetName('signOut') : dispatch(signOut()))}
      />
      <Button variant="dangerLink" label={t('account.deletion.title')} onPress={() => setSheetName('deletion')} />
      {sheetName === 'signOut' && (
        <ConfirmSheet
          isDestructive
          isQueued
          title={t('account.signOut.title', { count: pendingCount })}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.confirm')}
          onConfirm={() => dispatch(signOut())}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
