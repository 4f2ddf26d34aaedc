import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OPEN_STAGES } from '../../config/turns';
import { useFormatter } from '../../hooks/useFormatter';
import SummaryDate from './SummaryDate';

export default function TurnDates({ turn, isCompact, onOpenSheet }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isOpen = OPEN_STAGES.includes(turn.stage);
  const isCancelled = turn.stage === 'cancelled';
  const currentYear = turn.today.slice(0, 4);
  const formatShortDate = (date) => formatDate(date, isOpen || date.startsWith(currentYear) ? 'short' : 'withYear');

  function describeOutcome() {
    if (isCancelled) {
      return { label: t('turn.dates.cancelled'), text: formatShortDate(turn.cancelled_date) };
    }
    if (!turn.forecast_ready_date) {
      return { label: t('turn.dates.readyIn'), text: t('turn.dates.dayCount', { count: turn.days_to_ready }) };
    }
    const color = turn.risk === 'on_track' ? 'text' : 'amber';
    return { label: t('turn.dates.forecast'), text: formatShortDate(turn.forecast_ready_date), color };
  }

  const dates = [
    {
      label: t('turn.dates.moveOut'),
      text: formatShortDate(turn.move_out_date),
      onPress: isOpen ? () => onOpenSheet('moveOut') : undefined,
    },
    {
      label: t('turn.dates.deadline'),
      text: formatShortDate(turn.deadline),
      color: turn.days_overdue > 0 ? 'red' : 'text',
      note:
        turn.original_deadline !== turn.deadline &&
        t('turn.dates.original', { date: formatShortDate(turn.original_deadline) }),
      onPress: isOpen ? () => onOpenSheet('deadline') : undefined,
    },
    describeOutcome(),
    !isCancelled && {
      label: t('turn.dates.lease'),
      text: turn.lease_date ? formatShortDate(turn.lease_date) : t('turn.dates.add'),
      color: turn.lease_date ? 'text' : 'blue',
      onPress: () => onOpenSheet('lease'),
    },
  ];

  return (
    <View style={styles.dates}>
      {dates.filter(Boolean).map((date) => (
        <SummaryDate key={date.label} isHalfWidth={isCompact} {...date} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: -6 },
});
