import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import PropertyFilter from '../../components/property/PropertyFilter';
import BlockingList from '../../components/schedule/BlockingList';
import DayList from '../../components/schedule/DayList';
import { filterBlockers, filterWeek, isFilterActive, NO_FILTER } from '../../components/schedule/scheduleData';
import ScheduleFilterSheet from '../../components/schedule/ScheduleFilterSheet';
import WeekGrid from '../../components/schedule/WeekGrid';
import WeekNavigation from '../../components/schedule/WeekNavigation';
import TaskEditSheet from '../../components/turn/TaskEditSheet';
import { usePropertyFilter } from '../../hooks/usePropertyFilter';
import { useWeekPrinting } from '../../hooks/useWeekPrinting';
import { useGetScheduleWeekQuery, useListBlockersQuery } from '../../store/api/scheduleApi';
import { contentColumn, spacing } from '../../theme/layout';
import { findMonday } from '../../utils/dates';

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const { property, propertyId } = usePropertyFilter();
  const [view, setView] = useState('blocking');
  // A null selectedDate follows the server's today.
  const [selectedDate, setSelectedDate] = useState(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [editedTaskIds, setEditedTaskIds] = useState(null);

  const blockersQuery = useListBlockersQuery(propertyId);
  const weekQuery = useGetScheduleWeekQuery(
    { propertyId, date: selectedDate && findMonday(selectedDate) },
    { skip: view === 'blocking' },
  );
  const blockers = blockersQuery.currentData && filterBlockers(blockersQuery.currentData, filter);
  const week = weekQuery.currentData && filterWeek(weekQuery.currentData, filter);
  const date = selectedDate ?? week?.today;
  const printAction = useWeekPrinting(week, property);

  const onClearFilter = isFilterActive(filter) ? () => setFilter(NO_FILTER) : undefined;
  const filterAction = {
    icon: 'funnel-outline',
    label: t('schedule.filter.title'),
    variant: onClearFilter ? 'active' : 'filled',
    onPress: () => setIsFilterOpen(true),
  };
  const viewOptions = [
    { value: 'blocking', label: t('schedule.views.blocking', { count: blockers?.items.length ?? 0 }) },
    { value: 'day', label: t('schedule.views.day') },
    { value: 'week', label: t('schedule.views.week') },
  ];
  const workProps = { week, onEditTask: setEditedTaskIds, onClearFilter };

  return (
    <Screen
      title={t('tabs.Schedule')}
      subtitle={<PropertyFilter />}
      actions={view === 'week' ? [printAction, filterAction] : [filterAction]}
      toolbar={
        <View style={styles.toolbar}>
          <SegmentedControl options={viewOptions} value={view} onChange={setView} />
        </View>
      }
    >
      {view === 'blocking' ? (
        <QueryContent query={blockersQuery}>
          {() => <BlockingList blockers={blockers} onRefresh={blockersQuery.refetch} onClearFilter={onClearFilter} />}
        </QueryContent>
      ) : (
        <>
          {date && (
            <WeekNavigation
              date={date}
              today={weekQuery.data?.today}
              hasDayPicker={view === 'day'}
              onChange={setSelectedDate}
            />
          )}
          <QueryContent query={weekQuery} skeletonShape="rows">
            {() =>
              view === 'day' ? (
                <DayList {...workProps} date={date} onRefresh={weekQuery.refetch} />
              ) : (
                <WeekGrid {...workProps} onRefresh={weekQuery.refetch} />
              )
            }
          </QueryContent>
        </>
      )}
      {isFilterOpen && (
        <ScheduleFilterSheet filter={filter} onChange={setFilter} onClose={() => setIsFilterOpen(false)} />
      )}
      {editedTaskIds && <TaskEditSheet {...editedTaskIds} onClose={() => setEditedTaskIds(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
});
