import { useTranslation } from 'react-i18next';

import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionHeader from '../../components/common/SectionHeader';
import AverageCard from '../../components/portfolio/AverageCard';
import DurationBreakdown from '../../components/portfolio/DurationBreakdown';
import Figure from '../../components/portfolio/Figure';
import FigureRow from '../../components/portfolio/FigureRow';
import FinishedAverageFigure from '../../components/portfolio/FinishedAverageFigure';
import TotalTiles from '../../components/portfolio/TotalTiles';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetPropertyInsightsQuery } from '../../store/api/portfolioApi';
import { describeStanding, formatRate } from '../../utils/portfolio';

export default function PropertyInsightsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatDollars } = useFormatter();
  const { propertyId } = route.params;
  const insightsQuery = useGetPropertyInsightsQuery(propertyId);
  const summary = insightsQuery.currentData?.summary;

  const renderEmptyState = () => (
    <ScrollContent onRefresh={insightsQuery.refetch}>
      <EmptyState
        icon="stats-chart-outline"
        title={t('portfolio.empty.title')}
        message={t('portfolio.insights.emptyMessage')}
        action={{
          label: t('schedule.scheduleTurn'),
          icon: 'add',
          onPress: () => navigation.navigate('ScheduleTurn', { propertyId }),
        }}
      />
    </ScrollContent>
  );

  const renderInsights = (insights) => (
    <ScrollContent onRefresh={insightsQuery.refetch}>
      {summary.needs_attention && (
        <Banner tone="amber" message={describeStanding(t, summary, insights.duration_breakdown)} />
      )}
      <AverageCard figures={summary} trend={insights.trend} />
      <SectionHeader
        title={t('portfolio.insights.breakdown')}
        action={{ label: t('portfolio.scorecards.title'), onPress: () => navigation.navigate('Scorecards') }}
      />
      <DurationBreakdown segments={insights.duration_breakdown} />
      <FigureRow>
        <FinishedAverageFigure insights={insights} />
        <Figure
          name="onTimeTurns"
          value={formatRate(insights.on_time_turn_count, insights.finished_turn_count)}
          detail={t('portfolio.sample', { part: insights.on_time_turn_count, total: insights.finished_turn_count })}
        />
      </FigureRow>
      <SectionHeader title={t('portfolio.insights.loss')} />
      <FigureRow>
        <Figure name="lossBeforeReady" value={formatDollars(insights.loss_before_ready_cents)} />
        <Figure name="lossWhileReady" value={formatDollars(insights.loss_while_ready_cents)} />
      </FigureRow>
      <SectionHeader title={t('portfolio.insights.current')} />
      <TotalTiles figures={summary} />
    </ScrollContent>
  );

  return (
    <Screen title={summary?.property_name ?? t('portfolio.insights.title')}>
      <QueryContent query={insightsQuery} skeletonShape="summary">
        {summary?.turn_count > 0 ? renderInsights : renderEmptyState}
      </QueryContent>
    </Screen>
  );
}
