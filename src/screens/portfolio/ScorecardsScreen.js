import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import ScorecardCard from '../../components/portfolio/ScorecardCard';
import { useListScorecardsQuery } from '../../store/api/portfolioApi';
import { useListMembersQuery } from '../../store/api/teamApi';

const ROLES = ['vendor', 'tech'];

export default function ScorecardsScreen({ navigation }) {
  const { t } = useTranslation();
  const scorecardsQuery = useListScorecardsQuery();
  const membersQuery = useListMembersQuery();
  const [role, setRole] = useState(ROLES[0]);
  const roleOptions = ROLES.map((value) => ({ value, label: t(`portfolio.scorecards.roles.${value}`) }));

  const renderList = (scorecards, members) => (
    <CardList
      data={joinMembers(scorecards, members, role)}
      ListHeaderComponent={<SegmentedControl options={roleOptions} value={role} onChange={setRole} />}
      renderItem={({ item }) => <ScorecardCard member={item.member} scorecard={item.scorecard} />}
      ListEmptyComponent={
        <EmptyState
          icon="ribbon-outline"
          title={t('portfolio.scorecards.emptyTitle')}
          message={t('portfolio.scorecards.emptyMessage')}
          action={{ label: t('portfolio.scorecards.openTeam'), onPress: () => navigation.navigate('Team') }}
        />
      }
      onRefresh={scorecardsQuery.refetch}
    />
  );

  return (
    <Screen title={t('portfolio.scorecards.title')}>
      <QueryContent query={membersQuery.currentData ? scorecardsQuery : membersQuery}>
        {({ items }) => renderList(items, membersQuery.currentData.items)}
      </QueryContent>
    </Screen>
  );
}

function joinMembers(scorecards, members, role) {
  return members
    .map((member) => ({
      id: member.user_id,
      member,
      scorecard: scorecards.find((scorecard) => scorecard.user_id === member.user_id),
    }))
    .filter(({ member, scorecard }) => scorecard && member.role === role);
}
