import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRADE_ICONS } from '../../config/tasks';
import { formatDecimal, roundParts, translateSegment } from '../../utils/portfolio';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Explainable from './Explainable';
import ProgressBar from './ProgressBar';

const SEGMENT_ICONS = { ...TRADE_ICONS, waiting_to_start: 'hourglass', between_trades: 'pause' };

export default function DurationBreakdown({ segments }) {
  const { t } = useTranslation();
  const days = segments.map((segment) => segment.average_days);
  const roundedDays = roundParts(days);
  const longestDays = Math.max(...days);

  return (
    <Explainable name="breakdown">
      <Card>
        {segments.length === 0 && <AppText color="secondaryText">{t('portfolio.insights.noBreakdown')}</AppText>}
        {segments.map(({ segment }, index) => {
          const tone = days[index] === longestDays ? 'amber' : 'blue';
          return (
            <View key={segment} style={styles.row}>
              <IconTile icon={SEGMENT_ICONS[segment]} tone={tone} size={28} />
              <AppText variant="metadata" color="text" maxFontSizeMultiplier={1.4} style={styles.name}>
                {translateSegment(t, segment)}
              </AppText>
              <ProgressBar ratio={days[index] / longestDays} tone={tone} />
              <AppText variant="strong" maxFontSizeMultiplier={1.4} style={styles.days}>
                {t('portfolio.days', { days: formatDecimal(roundedDays[index]) })}
              </AppText>
            </View>
          );
        })}
      </Card>
    </Explainable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { width: '37%' },
  days: { minWidth: 58, textAlign: 'right' },
});
