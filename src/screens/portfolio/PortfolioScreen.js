import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionHeader from '../../components/common/SectionHeader';
import AverageCard from '../../components/portfolio/AverageCard';
import RankingCard from '../../components/portfolio/RankingCard';
import TotalTiles from '../../components/portfolio/TotalTiles';
import SetupChecklist from '../../components/setup/SetupChecklist';
import { usePortfolioSharing } from '../../hooks/usePortfolioSharing';
import { usePropertyFilter } from '../../hooks/usePropertyFilter';
import { useGetPortfolioQuery } from '../../store/api/portfolioApi';
import { spacing } from '../../theme/layout';

export default function PortfolioScreen({ navigation }) {
  const { t } = useTranslation();
  const { setPropertyId } = usePropertyFilter();
  const portfolioQuery = useGetPortfolioQuery();
  const portfolio = portfolioQuery.currentData;
  const shareAction = usePortfolioSharing(portfolio);
  const hasTurns = portfolio?.totals.turn_count > 0 || portfolio?.totals.active_turn_count > 0;

  function openBoard(propertyId) {
    setPropertyId(propertyId);
    navigation.navigate('Board');
  }

  const renderEmptyState = () => (
    <ScrollContent onRefresh={portfolioQuery.refetch}>
      <EmptyState
        icon="stats-chart-outline"
        title={t('portfolio.empty.title')}
        message={t('portfolio.empty.message')}
        action={{ label: t('schedule.scheduleTurn'), icon: 'add', onPress: () => navigation.navigate('ScheduleTurn') }}
      />
      <SetupChecklist />
    </ScrollContent>
  );

  const renderRanking = ({ items, totals, trend }) => (
    <CardList
      data={items}
      keyExtractor={(item) => item.property_id}
      ListHeaderComponent={
        <View style={styles.header}>
          <AverageCard figures={totals} trend={trend} />
          <TotalTiles figures={totals} />
          <SectionHeader
            title={t('portfolio.slowestFirst')}
            action={{ label: t('portfolio.scorecards.title'), onPress: () => navigation.navigate('Scorecards') }}
          />
        </View>
      }
      renderItem={({ item, index }) => (
        <RankingCard
          item={item}
          rank={index + 1}
          onOpenBoard={() => openBoard(item.property_id)}
          onOpenInsights={() => navigation.navigate('PropertyInsights', { propertyId: item.property_id })}
        />
      )}
      onRefresh={portfolioQuery.refetch}
    />
  );

  return (
    <Screen
      title={t('tabs.Portfolio')}
      subtitle={portfolio && t('portfolio.subtitle', { count: portfolio.items.length })}
      actions={hasTurns ? [shareAction] : []}
    >
      <QueryContent query={portfolioQuery} skeletonShape="summary">
        {hasTurns ? renderRanking : renderEmptyState}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap },
});
