import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppearanceSettings from '../../components/account/AppearanceSettings';
import EmailPreferences from '../../components/account/EmailPreferences';
import OrganizationSwitcher from '../../components/account/OrganizationSwitcher';
import PlanBadge from '../../components/account/PlanBadge';
import ProfileSheet from '../../components/account/ProfileSheet';
import SessionActions from '../../components/account/SessionActions';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import IconTile from '../../components/common/IconTile';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionHeader from '../../components/common/SectionHeader';
import ProfileCard from '../../components/team/ProfileCard';
import { useSession } from '../../hooks/useSession';
import { useGetAccountQuery, useListOwnMembershipsQuery } from '../../store/api/accountApi';

/** The phone's settings and Sign out stay available when the account does not load. */
export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const accountQuery = useGetAccountQuery();
  const membershipsQuery = useListOwnMembershipsQuery();
  const [isEditing, setIsEditing] = useState(false);

  const renderAccount = ({ user, role, membership, organization }) => (
    <>
      <ProfileCard name={user.display_name} role={role} details={[membership.company, user.email, user.phone]}>
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('account.editProfile')}
          onPress={() => setIsEditing(true)}
        />
      </ProfileCard>
      <SectionHeader title={organization.name} />
      <ListGroup>
        {isManager && (
          <ListRow
            title={t('subscription.title')}
            leading={<IconTile icon="card" tone="violet" />}
            trailing={<PlanBadge planStatus={organization.plan_status} />}
            onPress={() => navigation.navigate('Subscription')}
          />
        )}
        <ListRow
          title={t('account.export')}
          leading={<IconTile icon="download" tone="green" />}
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
      <OrganizationSwitcher displayName={user.display_name} />
      <EmailPreferences user={user} />
    </>
  );

  return (
    <Screen title={t('tabs.Account')} subtitle={accountQuery.data?.organization.name}>
      <ScrollContent onRefresh={() => Promise.all([accountQuery.refetch(), membershipsQuery.refetch()])}>
        <QueryContent query={accountQuery} skeletonShape="inline">
          {renderAccount}
        </QueryContent>
        <AppearanceSettings />
        <View style={styles.footer}>
          <SessionActions signOutVariant="tinted" />
          <AppText variant="metadata" style={styles.version}>
            {t('account.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </ScrollContent>
      {isEditing && <ProfileSheet account={accountQuery.data} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 4, marginTop: 10 },
  version: { textAlign: 'center' },
});
