import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BoardColumns from '../../components/board/BoardColumns';
import BoardFilterSheet from '../../components/board/BoardFilterSheet';
import EmptyBoard from '../../components/board/EmptyBoard';
import StageChips from '../../components/board/StageChips';
import DebouncedSearchField from '../../components/common/DebouncedSearchField';
import FloatingButton from '../../components/common/FloatingButton';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import PropertyFilter from '../../components/property/PropertyFilter';
import { useBoardColumns } from '../../hooks/useBoardColumns';
import { usePreference } from '../../hooks/usePreference';
import { usePropertyFilter } from '../../hooks/usePropertyFilter';
import { useSelectedStage } from '../../hooks/useSelectedStage';
import { spacing } from '../../theme/layout';
import { countActiveFilters, createBoardParams, DEFAULT_FILTERS, listVisibleStages } from '../../utils/boardFilters';

export default function BoardScreen({ navigation }) {
  const { t } = useTranslation();
  const { propertyId } = usePropertyFilter();
  const [filters, setFilters] = usePreference('boardFilters', DEFAULT_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [searchText, setSearchText] = useState(null);
  const isSearchOpen = searchText !== null;
  const search = searchText?.trim() || undefined;

  const stages = listVisibleStages(filters);
  const params = { ...createBoardParams(filters, propertyId), search };
  const boardQuery = useBoardColumns(stages, params);
  const columns = boardQuery.currentData?.columns;
  const filterKey = JSON.stringify({ ...params, sort: undefined, stages });
  const [selectedStage, selectStage] = useSelectedStage(stages, columns, filterKey);

  const filterCount = countActiveFilters(filters);
  const isFiltered = filterCount > 0 || Boolean(search);
  const isEmpty = columns?.every((column) => column.turn_count === 0);
  const scheduleAction = {
    label: t('board.scheduleTurn'),
    onPress: () => navigation.navigate('ScheduleTurn', propertyId ? { propertyId } : undefined),
  };

  function clearFilters() {
    setFilters({ ...DEFAULT_FILTERS, sort: filters.sort });
    setSearchText(null);
  }

  return (
    <Screen
      title={t('board.title')}
      subtitle={<PropertyFilter />}
      actions={[
        {
          icon: 'search-outline',
          label: isSearchOpen ? t('board.closeSearch') : t('board.search'),
          variant: isSearchOpen ? 'active' : 'filled',
          onPress: () => setSearchText(isSearchOpen ? null : ''),
        },
        {
          icon: filterCount > 0 ? 'funnel' : 'funnel-outline',
          label: t('board.filters.title'),
          variant: filterCount > 0 ? 'active' : 'filled',
          onPress: () => setIsFilterSheetOpen(true),
        },
      ]}
      toolbar={
        <>
          {isSearchOpen && (
            <View style={styles.toolbarRow}>
              <DebouncedSearchField
                label={t('board.searchLabel')}
                value={searchText}
                onChange={setSearchText}
                autoFocus
              />
            </View>
          )}
          {!isEmpty && (
            <StageChips stages={stages} columns={columns} selectedStage={selectedStage} onSelect={selectStage} />
          )}
          {filterCount > 0 && !isEmpty && (
            <View style={styles.toolbarRow}>
              <SectionHeader
                title={t('board.filters.count', { count: filterCount })}
                action={{ label: t('board.filters.clear'), onPress: clearFilters }}
              />
            </View>
          )}
        </>
      }
    >
      <QueryContent query={boardQuery}>
        {() =>
          isEmpty ? (
            <EmptyBoard
              isFiltered={isFiltered}
              scheduleAction={scheduleAction}
              onClearFilters={clearFilters}
              onRefresh={boardQuery.refetch}
            />
          ) : (
            <>
              <BoardColumns
                columns={columns}
                selectedStage={selectedStage}
                onSelect={selectStage}
                onRefresh={boardQuery.refetch}
              />
              {!isSearchOpen && <FloatingButton {...scheduleAction} />}
            </>
          )
        }
      </QueryContent>
      {isFilterSheetOpen && (
        <BoardFilterSheet filters={filters} onApply={setFilters} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbarRow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
});
