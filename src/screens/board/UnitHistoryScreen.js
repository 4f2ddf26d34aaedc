import { useTranslation } from 'react-i18next';

import TurnCard from '../../components/board/TurnCard';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import NextPageButton from '../../components/common/NextPageButton';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import { useListTurnsInfiniteQuery } from '../../store/api/boardApi';
import { STAGES } from '../../utils/boardFilters';

export default function UnitHistoryScreen({ route }) {
  const { unitId, unitNumber } = route.params;
  const { t } = useTranslation();
  const turnsQuery = useListTurnsInfiniteQuery({ unit_id: unitId, stage: STAGES, sort: 'move_out_date' });

  return (
    <Screen title={unitNumber ? t('board.history.title', { number: unitNumber }) : t('turn.actions.history')}>
      <QueryContent query={turnsQuery}>
        {({ pages }) => (
          <CardList
            data={pages.flatMap((page) => page.items)}
            renderItem={({ item }) => <TurnCard turn={item} hasStageBadge />}
            onRefresh={turnsQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="time-outline"
                title={t('board.history.emptyTitle')}
                message={t('board.history.emptyMessage')}
              />
            }
            ListFooterComponent={<NextPageButton query={turnsQuery} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
