import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CLOSED_STAGES } from '../../config/turns';
import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import SummaryCard from '../common/SummaryCard';
import StageBadge from './StageBadge';
import StageBar from './StageBar';
import TurnDates from './TurnDates';
import TurnFlags from './TurnFlags';

/** The narrowest window, at a font scale of 1, that fits six stage names or four dates in a row. */
const MIN_REGULAR_WIDTH = 360;

export default function TurnSummary({ turn, onOpenSheet }) {
  const { t } = useTranslation();
  const { formatDate, formatDollars } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const isCancelled = turn.stage === 'cancelled';
  const dailyLoss = t('turn.summary.dailyLoss', { amount: formatDollars(turn.daily_loss_cents) });

  function describeDays() {
    if (CLOSED_STAGES.includes(turn.stage)) {
      return t('turn.daysVacant', { count: turn.days_vacant });
    }
    return turn.days_since_move_out < 0
      ? t('turn.summary.startsIn', { count: -turn.days_since_move_out })
      : t('turn.summary.day', { day: turn.days_since_move_out });
  }

  return (
    <SummaryCard>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="label" style={styles.label}>
            {t('turn.summary.loss')}
          </AppText>
          {turn.risk ? <TurnFlags turn={turn} /> : <StageBadge stage={turn.stage} />}
        </View>
        <View style={styles.figures}>
          <AppText variant="figure">{formatDollars(turn.vacancy_loss_cents)}</AppText>
          <AppText variant="metadata">{`${describeDays()} · ${dailyLoss}`}</AppText>
        </View>
        {turn.lease_date > turn.today && !isCancelled && (
          <AppText variant="metadata">
            {t('turn.summary.projectedLoss', {
              amount: formatDollars(turn.projected_loss_cents),
              date: formatDate(turn.lease_date, 'short'),
            })}
          </AppText>
        )}
      </View>
      {!isCancelled && <StageBar stage={turn.stage} isCompact={isCompact} />}
      <Divider />
      <TurnDates turn={turn} isCompact={isCompact} onOpenSheet={onOpenSheet} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginBottom: 2 },
  label: { flexGrow: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
});
