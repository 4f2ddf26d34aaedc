import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useGetPropertyInsightsQuery } from '../../store/api/portfolioApi';
import { describeStanding, formatDecimal } from '../../utils/portfolio';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Divider from '../common/Divider';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import CompactFigure from './CompactFigure';
import ProgressBar from './ProgressBar';

const TARGET_RATIO = 0.5;

export default function RankingCard({ item, rank, onOpenBoard, onOpenInsights }) {
  const { t } = useTranslation();
  const { formatDollars } = useFormatter();
  const { currentData: insights } = useGetPropertyInsightsQuery(item.property_id, { skip: !item.over_target });
  const averageDays = item.average_days_to_ready;
  const restingTone = averageDays === null ? 'neutral' : 'green';

  return (
    <Card tone={item.needs_attention ? 'red' : restingTone} style={styles.card}>
      <Touchable accessibilityHint={t('portfolio.boardHint')} onPress={onOpenBoard} style={styles.summary}>
        <View style={styles.row}>
          <AppText variant="cardTitle" color="secondaryText">
            {rank}
          </AppText>
          <AppText variant="cardTitle" style={styles.name}>
            {item.property_name}
          </AppText>
          {item.needs_attention && <Badge tone="red" icon="alert-circle" label={t('portfolio.attention')} />}
        </View>
        <View style={styles.row}>
          <ProgressBar
            ratio={((averageDays ?? 0) / item.target_days) * TARGET_RATIO}
            markerRatio={TARGET_RATIO}
            tone={item.over_target ? 'red' : 'green'}
          />
          <AppText variant="strong" style={styles.average}>
            {averageDays === null ? formatDecimal(null) : t('portfolio.days', { days: formatDecimal(averageDays) })}
          </AppText>
        </View>
        <AppText variant="metadata">{describeStanding(t, item, insights?.duration_breakdown)}</AppText>
      </Touchable>
      <Divider />
      <View style={[styles.row, styles.figures]}>
        <CompactFigure name="activeTurns" value={item.active_turn_count} />
        <CompactFigure name="overdue" value={item.overdue_count} color={item.overdue_count > 0 ? 'red' : 'text'} />
        <CompactFigure name="openLoss" value={formatDollars(item.open_loss_cents)} />
        <IconButton
          variant="active"
          icon="analytics"
          label={t('portfolio.insights.open', { name: item.property_name })}
          onPress={onOpenInsights}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  summary: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  average: { minWidth: 72, textAlign: 'right' },
  figures: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
