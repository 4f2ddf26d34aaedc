import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDecimal, formatRate } from '../../utils/portfolio';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Divider from '../common/Divider';
import ListRow from '../common/ListRow';
import CompactFigure from './CompactFigure';

export default function ScorecardCard({ member, scorecard }) {
  const { t } = useTranslation();
  const getRateProps = (part, total) => ({
    value: formatRate(part, total),
    detail: t('portfolio.sample', { part, total }),
    style: styles.figure,
  });
  const hours = scorecard.average_hours_to_accept;

  return (
    <Card style={styles.card}>
      <ListRow
        title={member.name || t('common.formerUser')}
        subtitle={member.trades.map((trade) => t(`trades.${trade}`)).join(', ')}
        leading={<Avatar name={member.name} size={44} />}
        trailing={<CompactFigure name="jobs" value={scorecard.finished_count} style={styles.jobs} />}
      />
      <Divider />
      <View style={styles.figures}>
        <CompactFigure name="onTimeJobs" {...getRateProps(scorecard.on_time_count, scorecard.finished_count)} />
        <CompactFigure
          name="timeToAccept"
          value={
            scorecard.accepted_count > 0
              ? t('portfolio.scorecards.hours', { hours: formatDecimal(hours) })
              : formatDecimal(null)
          }
          detail={t('portfolio.scorecards.jobCount', { count: scorecard.accepted_count })}
          style={styles.figure}
        />
        <CompactFigure name="declined" {...getRateProps(scorecard.declined_count, scorecard.assigned_count)} />
        <CompactFigure name="rework" {...getRateProps(scorecard.rework_count, scorecard.finished_count)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4 },
  jobs: { minWidth: 44, alignItems: 'flex-end' },
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { width: '50%', paddingTop: 12, paddingRight: 8 },
});
