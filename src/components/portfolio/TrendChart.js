import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/ThemeContext';
import { formatDecimal } from '../../utils/portfolio';

const CHART_HEIGHT = 132;
const AXIS_STEP_DAYS = 2;

export default function TrendChart({ weeks, targetDays }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const points = weeks.map((week) => ({ label: formatDate(week.end_date, 'short'), days: week.average_days_to_ready }));
  const values = points.map(({ days }) => days).filter((days) => days !== null);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      {width > 0 && (
        <LineChart
          accessibilityLabel={t('portfolio.trend.summary', {
            first: formatDecimal(values[0]),
            last: formatDecimal(values.at(-1)),
          })}
          data={points}
          xKey="label"
          series={[{ yKey: 'days', color: tones.blue.text, strokeWidth: 2.5, area: true }]}
          width={width}
          height={CHART_HEIGHT}
          connectNulls
          showDots={false}
          labelStrategy="skip"
          labelMinGap={24}
          yDomain={{
            min: Math.max(0, Math.floor((Math.min(...values, targetDays) - 0.5) / AXIS_STEP_DAYS) * AXIS_STEP_DAYS),
            max: Math.ceil((Math.max(...values, targetDays) + 0.5) / AXIS_STEP_DAYS) * AXIS_STEP_DAYS,
            nice: true,
          }}
          formatYLabel={(days) => t('portfolio.trend.axisDays', { days: Number(formatDecimal(days)) })}
          referenceLines={[{ y: targetDays, color: colors.secondaryText, strokeDasharray: [4, 4] }]}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            axis: colors.border,
            grid: colors.border,
            text: colors.secondaryText,
            mutedText: colors.secondaryText,
            typography: { axisLabelSize: 11 },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginLeft: -10, marginRight: -4, marginVertical: -10, pointerEvents: 'none' },
});
