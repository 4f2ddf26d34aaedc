import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import TaskTile from '../task/TaskTile';

export const UNIT_COLUMN_WIDTH = 72;

const MAX_TILE_SIZE = 32;
const TILE_WIDTH_RATIO = 0.72;
const STAGES_WITH_DAY_COUNT = ['vacant', 'in_progress', 'inspection'];

/** One row of buildWeekGrid. `startsProperty` puts the property's name above it. */
export default function WeekGridRow({ row: { turn, cells }, todayIndex, startsProperty, onEditTask }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const columnWidth = (useWindowDimensions().width - 2 * spacing.gutter - UNIT_COLUMN_WIDTH) / cells.length;
  const tileSize = Math.min(MAX_TILE_SIZE, Math.floor(columnWidth * TILE_WIDTH_RATIO));
  const unitName = t('common.unit', { number: turn.unit_number });

  const describeTask = (task) =>
    [
      unitName,
      t(`trades.${task.trade}`),
      formatDate(task.due_date, 'long'),
      task.blocking ? t('schedule.week.blocking') : t(`statuses.${task.status}`),
    ].join(', ');

  return (
    <>
      {startsProperty && (
        <AppText role="heading" variant="label" style={[styles.propertyName, { backgroundColor: colors.input }]}>
          {turn.property_name}
        </AppText>
      )}
      <View style={[styles.row, { borderColor: colors.border }]}>
        <Touchable onPress={() => navigation.navigate('TurnDetail', { turnId: turn.turn_id })} style={styles.unit}>
          <AppText variant="strong" maxFontSizeMultiplier={1.3}>
            {turn.unit_number}
          </AppText>
          <AppText variant="metadata" color={turn.days_overdue > 0 ? 'red' : undefined} maxFontSizeMultiplier={1.2}>
            {STAGES_WITH_DAY_COUNT.includes(turn.stage) && turn.days_since_move_out >= 0
              ? t('schedule.week.dayCount', { day: turn.days_since_move_out })
              : t(`stages.${turn.stage}`)}
          </AppText>
        </Touchable>
        {cells.map((tasks, index) => (
          <View
            key={index}
            style={[styles.cell, { borderColor: index === todayIndex ? colors.primary : 'transparent' }]}
          >
            {tasks.map((task) => (
              <Touchable
                key={task.id}
                aria-label={describeTask(task)}
                onPress={() => onEditTask({ turnId: turn.turn_id, taskId: task.id })}
                style={styles.task}
              >
                <TaskTile task={task} isBlocking={task.blocking} size={tileSize} />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  propertyName: { paddingHorizontal: 10, paddingVertical: 6 },
  row: { flexDirection: 'row', borderTopWidth: 1 },
  unit: { width: UNIT_COLUMN_WIDTH, justifyContent: 'center', paddingVertical: 6, paddingLeft: 10 },
  cell: { flex: 1, justifyContent: 'center', paddingVertical: 5, borderLeftWidth: 1, borderRightWidth: 1 },
  task: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
