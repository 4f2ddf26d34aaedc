import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { contentColumn, radii } from '../../theme/layout';
import { addDays, findMonday } from '../../utils/dates';
import { listWeekDates } from '../../utils/week';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import DateHeading from './DateHeading';

/** Moves `date` by weeks, and with `hasDayPicker` within its week. `onChange` receives null for today. */
export default function WeekNavigation({ date, today, hasDayPicker, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const weekDates = listWeekDates(findMonday(date));
  const selectDate = (nextDate) => onChange(nextDate === today ? null : nextDate);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('schedule.week.previous')}
          onPress={() => selectDate(addDays(date, -7))}
        />
        <View style={[styles.row, styles.title]}>
          <AppText
            role="heading"
            variant="strong"
          >{`${formatDate(weekDates[0], 'short')} – ${formatDate(weekDates[6], 'short')}`}</AppText>
          {!weekDates.includes(today) && (
            <Button variant="link" label={t('common.today')} onPress={() => onChange(null)} />
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('schedule.week.next')}
          onPress={() => selectDate(addDays(date, 7))}
        />
      </View>
      {hasDayPicker && (
        <View role="tablist" style={styles.row}>
          {weekDates.map((weekDate) => (
            <Touchable
              key={weekDate}
              role="tab"
              aria-selected={weekDate === date}
              onPress={() => selectDate(weekDate)}
              style={styles.day}
            >
              <DateHeading date={weekDate} isHighlighted={weekDate === date} isToday={weekDate === today} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: 6 },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center' },
  day: { flex: 1, borderRadius: radii.button, overflow: 'hidden' },
});
