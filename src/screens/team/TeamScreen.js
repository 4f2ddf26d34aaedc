import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/common/Banner';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/common/FloatingButton';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import InviteSheet from '../../components/team/InviteSheet';
import TeamFilters from '../../components/team/TeamFilters';
import TeamRow from '../../components/team/TeamRow';
import { listTeamRows } from '../../components/team/teamRows';
import { useListPropertiesQuery } from '../../store/api/propertyApi';
import { useListInvitesQuery, useListMembersQuery } from '../../store/api/teamApi';

const NO_FILTERS = { role: null, searchText: '' };

export default function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const membersQuery = useListMembersQuery();
  const invitesQuery = useListInvitesQuery();
  const properties = useListPropertiesQuery().data?.items ?? [];
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openInvite, setOpenInvite] = useState(null);

  // A deleted account has no e-mail address.
  const members = membersQuery.data?.items.filter(({ email }) => email) ?? [];
  const invites = invitesQuery.data?.items;
  const rows = listTeamRows(t, { members, invites: invites ?? [], ...filters });
  const isOnlyMember = members.length === 1 && invites?.length === 0;

  return (
    <Screen title={t('team.title')} toolbar={<TeamFilters filters={filters} onChange={setFilters} />}>
      <QueryContent query={membersQuery} skeletonShape="rows">
        {() => (
          <>
            <CardList
              data={rows}
              getItemType={({ type }) => type}
              renderItem={({ item }) => (
                <TeamRow
                  row={item}
                  properties={properties}
                  onOpenInvite={setOpenInvite}
                  onOpenMember={(member) => navigation.navigate('Member', { userId: member.user_id })}
                />
              )}
              ListHeaderComponent={
                invitesQuery.error && !invites ? <Banner tone="red" message={t('team.invitesFailed')} /> : null
              }
              ListEmptyComponent={
                <EmptyState
                  icon="search-outline"
                  tone="neutral"
                  title={t('team.noMatch')}
                  action={{ variant: 'tinted', label: t('team.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
                />
              }
              ListFooterComponent={
                isOnlyMember && rows.length > 0 ? (
                  <EmptyState icon="people-outline" title={t('team.empty.title')} message={t('team.empty.message')} />
                ) : null
              }
              bottomPadding={FLOATING_BUTTON_CLEARANCE}
              onRefresh={() => Promise.all([membersQuery.refetch(), invitesQuery.refetch()])}
            />
            <FloatingButton label={t('team.invite.title')} onPress={() => navigation.navigate('InviteForm')} />
          </>
        )}
      </QueryContent>
      {openInvite && <InviteSheet invite={openInvite} properties={properties} onClose={() => setOpenInvite(null)} />}
    </Screen>
  );
}
