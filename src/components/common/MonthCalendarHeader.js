import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import AppText from './AppText';
import IconButton from './IconButton';

/** `month` is the XDate that react-native-calendars shows, and `addMonth` changes it. */
export default function MonthCalendarHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const { formatDate, listWeekdayNames } = useFormatter();

  return (
    <View>
      <View style={styles.row}>
        <IconButton icon="chevron-back" label={t('common.previousMonth')} onPress={() => addMonth(-1)} />
        <AppText role="heading" variant="strong" style={styles.centered}>
          {formatDate(month.toString('yyyy-MM-dd'), 'month')}
        </AppText>
        <IconButton icon="chevron-forward" label={t('common.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdayNames().map((name) => (
          <AppText key={name} variant="caption" maxFontSizeMultiplier={1.4} style={styles.centered}>
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: 8 },
  centered: { flex: 1, textAlign: 'center' },
});
