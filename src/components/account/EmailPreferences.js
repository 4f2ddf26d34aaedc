import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSession } from '../../hooks/useSession';
import { useUpdatePreferencesMutation } from '../../store/api/accountApi';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { translateError } from '../../utils/errors';
import Banner from '../common/Banner';
import ListGroup from '../common/ListGroup';
import SectionHeader from '../common/SectionHeader';
import SwitchRow from '../common/SwitchRow';

export default function EmailPreferences({ user }) {
  const { t } = useTranslation();
  const { role } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const [updatePreferences, { error }] = useUpdatePreferencesMutation();

  const renderSwitch = (name) => (
    <SwitchRow
      title={t(`account.emails.${name}.title`)}
      subtitle={t(`account.emails.${name}.subtitle`)}
      value={user[name]}
      disabled={!isOnline}
      onChange={(isEnabled) => updatePreferences({ [name]: isEnabled })}
    />
  );

  return (
    <>
      <SectionHeader title={t('account.emails.title')} />
      {!isOnline && <Banner tone="amber" icon="cloud-offline" message={t('common.needsConnection')} />}
      {isOnline && error && <Banner tone="red" message={translateError(t, error)} />}
      <ListGroup>
        {renderSwitch('email_work_updates')}
        {renderSwitch('email_reminders')}
        {role === 'sm' && renderSwitch('email_morning_summary')}
      </ListGroup>
    </>
  );
}
