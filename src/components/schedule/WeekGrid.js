import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '../../config/tasks';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { contentColumn, spacing } from '../../theme/layout';
import { buildWeekGrid } from '../../utils/week';
import Badge from '../common/Badge';
import Card from '../common/Card';
import ScrollContent from '../common/ScrollContent';
import DateHeading from './DateHeading';
import ScheduleEmptyState from './ScheduleEmptyState';
import WeekGridRow, { UNIT_COLUMN_WIDTH } from './WeekGridRow';

const LEGEND_STATUSES = ['assigned', 'accepted', 'started', 'finished'];

export default function WeekGrid({ week, onEditTask, onRefresh, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  const { dates, rows } = buildWeekGrid(week);

  if (rows.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <ScheduleEmptyState
          icon="calendar-outline"
          title={t('schedule.week.empty')}
          action={{
            label: t('schedule.scheduleTurn'),
            icon: 'add',
            onPress: () => navigation.navigate('ScheduleTurn'),
          }}
          onClearFilter={onClearFilter}
        />
      </ScrollContent>
    );
  }

  const hasSeveralProperties = rows.some(({ turn }) => turn.property_name !== rows[0].turn.property_name);
  const legend = (
    <View aria-hidden style={styles.legend}>
      {LEGEND_STATUSES.map((status) => (
        <Badge key={status} tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      ))}
      <Badge tone="red" label={t('schedule.week.blocking')} />
    </View>
  );

  return (
    <View style={styles.container}>
      <Card style={styles.grid}>
        <View aria-hidden style={styles.header}>
          {dates.map((date) => (
            <View key={date} style={styles.column}>
              <DateHeading date={date} isHighlighted={date === week.today} />
            </View>
          ))}
        </View>
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item: row, index }) => (
            <WeekGridRow
              row={row}
              todayIndex={dates.indexOf(week.today)}
              startsProperty={hasSeveralProperties && row.turn.property_name !== rows[index - 1]?.turn.property_name}
              onEditTask={onEditTask}
            />
          )}
          ListFooterComponent={legend}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...contentColumn,
    flex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.cardGap,
  },
  grid: { flex: 1, gap: 0, padding: 0 },
  header: { flexDirection: 'row', paddingLeft: UNIT_COLUMN_WIDTH },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: spacing.cardPadding,
  },
});
