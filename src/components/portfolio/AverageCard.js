import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDecimal } from '../../utils/portfolio';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import SummaryCard from '../common/SummaryCard';
import Explainable from './Explainable';
import TrendChart from './TrendChart';

const MIN_CHART_WEEK_COUNT = 2;

/** `figures` is a portfolio item or the portfolio's totals. */
export default function AverageCard({ figures, trend }) {
  const { t } = useTranslation();
  const changeDays = Number(formatDecimal(trend.change_days ?? 0));
  const isFaster = changeDays < 0;
  const weekCount = trend.weeks.filter((week) => week.average_days_to_ready !== null).length;

  return (
    <SummaryCard>
      <Explainable name="average">
        <View style={[styles.row, styles.heading]}>
          <AppText variant="label">{t('portfolio.figures.average.label')}</AppText>
          {changeDays !== 0 && (
            <Badge
              tone={isFaster ? 'green' : 'red'}
              icon={isFaster ? 'arrow-down' : 'arrow-up'}
              label={t(isFaster ? 'portfolio.trend.faster' : 'portfolio.trend.slower', { count: Math.abs(changeDays) })}
            />
          )}
        </View>
        <View style={styles.row}>
          <AppText variant="figure">{formatDecimal(figures.average_days_to_ready)}</AppText>
          {figures.target_days !== null && (
            <AppText variant="metadata">
              {t('portfolio.target', { target: Number(formatDecimal(figures.target_days)) })}
            </AppText>
          )}
        </View>
      </Explainable>
      {weekCount >= MIN_CHART_WEEK_COUNT ? (
        <Explainable name="trend">
          <TrendChart weeks={trend.weeks} targetDays={figures.target_days} />
        </Explainable>
      ) : (
        <AppText variant="metadata">{t('portfolio.trend.tooFewWeeks')}</AppText>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10, rowGap: 4 },
  heading: { alignItems: 'center', justifyContent: 'space-between' },
});
