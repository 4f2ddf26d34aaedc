import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLOSED_STAGES, STAGE_TONES } from '../../config/turns';
import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import StageBadge from '../turn/StageBadge';
import TurnFlags from '../turn/TurnFlags';
import BlockerFlag from './BlockerFlag';
import { describeProgress, describeTiming } from './cardText';
import TaskTiles from './TaskTiles';

/** @param {{ turn: import('../../services/apiTypes').components['schemas']['BoardTurn'] }} props */
function TurnCard({ turn, hasStageBadge = false }) {
  const { t } = useTranslation();
  const { formatDate, formatDollars } = useFormatter();
  const navigation = useNavigation();
  const isOverdue = turn.days_overdue > 0;
  const [timing, timingDetail] = describeTiming(turn, t, formatDate);

  return (
    <Card
      tone={isOverdue ? 'red' : STAGE_TONES[turn.stage]}
      onPress={() => navigation.navigate('TurnDetail', { turnId: turn.id })}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="cardTitle">{t('common.unit', { number: turn.unit_number })}</AppText>
          <AppText variant="metadata">{[turn.property_name, turn.floor_plan].filter(Boolean).join(' · ')}</AppText>
        </View>
        <View style={styles.loss}>
          <AppText variant="cardTitle" color={isOverdue ? 'red' : 'text'}>
            {formatDollars(turn.vacancy_loss_cents)}
          </AppText>
          <AppText variant="metadata">
            {CLOSED_STAGES.includes(turn.stage) ? t('board.lost') : t('board.lostSoFar')}
          </AppText>
        </View>
      </View>
      <View style={styles.wrappingRow}>
        <AppText variant="metadata" style={styles.timing}>
          <AppText variant="metadata" color="text" style={styles.emphasis}>
            {timing}
          </AppText>
          {` · ${timingDetail}`}
        </AppText>
        {hasStageBadge && <StageBadge stage={turn.stage} />}
        <TurnFlags turn={turn} />
      </View>
      {turn.blocked && <BlockerFlag turn={turn} />}
      <Divider />
      <View style={styles.wrappingRow}>
        <TaskTiles tasks={turn.tasks} />
        <AppText variant="metadata">{describeProgress(turn, t, formatDate)}</AppText>
      </View>
    </Card>
  );
}

/** Compares by value, because a refetch replaces the object of every turn whose index in the response changed. */
function arePropsEqual(previousProps, nextProps) {
  return JSON.stringify(previousProps) === JSON.stringify(nextProps);
}

export default memo(TurnCard, arePropsEqual);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1 },
  loss: { alignItems: 'flex-end' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  timing: { flexGrow: 1, flexShrink: 1 },
  emphasis: { fontSize: 14, fontWeight: '600' },
});
