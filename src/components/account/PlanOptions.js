import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import Avatar from '../common/Avatar';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import CallButton from '../team/CallButton';
import { ROLE_TONES } from '../team/roleTones';
import PurchaseActions from './PurchaseActions';

/** What the user can do about the plan: a pm buys it, and everyone else sees whom to ask. */
export default function PlanOptions({ subscription }) {
  const { t } = useTranslation();
  const { role } = useSession();

  if (role === 'pm') {
    return <PurchaseActions planStatus={subscription.plan_status} supportEmail={subscription.support_email} />;
  }
  return (
    <>
      <SectionHeader title={t('subscription.whoToAsk')} />
      <ListGroup>
        {subscription.contacts.map(({ user_id: userId, display_name: name, phone }) => (
          <ListRow
            key={userId}
            title={name}
            subtitle={t('roles.pm')}
            leading={<Avatar name={name} tone={ROLE_TONES.pm} />}
            trailing={<CallButton name={name} phone={phone} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
