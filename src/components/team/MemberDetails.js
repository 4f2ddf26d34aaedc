import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MANAGER_ROLES } from '../../config/roles';
import { useSession } from '../../hooks/useSession';
import { composeEmail } from '../../utils/email';
import { callPhone } from '../../utils/phone';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import { describeProperties, describeTrades } from './accessText';
import ActivationButton from './ActivationButton';
import MemberTasks from './MemberTasks';
import ProfileCard from './ProfileCard';

export default function MemberDetails({ member, properties }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, role } = useSession();
  const isSelf = member.user_id === userId;
  // A worker without properties can still be given work at any of them.
  const hasPropertiesRow = MANAGER_ROLES.includes(member.role) || member.property_ids.length > 0;
  const emptyPropertiesText = member.role === 'pm' ? t('common.allProperties') : t('team.access.noProperties');

  return (
    <>
      {!member.active && <Banner tone="amber" message={t('team.member.inactive')} />}
      <ProfileCard
        name={member.name}
        role={member.role}
        details={[member.name !== member.display_name && member.display_name, member.email, member.phone]}
      >
        {!isSelf && (
          <ButtonRow>
            {Boolean(member.phone) && (
              <Button icon="call-outline" label={t('common.call')} onPress={() => callPhone(member.phone)} />
            )}
            <Button
              variant="tinted"
              icon="mail-outline"
              label={t('team.member.email')}
              onPress={() => composeEmail(member.email)}
            />
          </ButtonRow>
        )}
      </ProfileCard>
      <ListGroup>
        {member.trades.length > 0 && (
          <ListRow
            title={t('team.access.trades')}
            subtitle={describeTrades(t, member.trades)}
            leading={<IconTile icon="construct" />}
          />
        )}
        {hasPropertiesRow && (
          <ListRow
            title={t('team.access.properties')}
            subtitle={describeProperties(t, member.property_ids, properties) || emptyPropertiesText}
            leading={<IconTile icon="business" />}
          />
        )}
        <ListRow
          title={t('team.member.capacity')}
          subtitle={t('team.member.capacityValue', { count: member.daily_capacity })}
          leading={<IconTile icon="speedometer" />}
        />
      </ListGroup>
      {member.active && (
        <MemberTasks
          userId={member.user_id}
          formatTitle={(count) => t('team.openTaskCount', { count })}
          onOpenTurn={(turnId) => navigation.navigate('TurnDetail', { turnId })}
        />
      )}
      {member.editable && (!isSelf || role === 'pm') && <ActivationButton member={member} isSelf={isSelf} />}
    </>
  );
}
