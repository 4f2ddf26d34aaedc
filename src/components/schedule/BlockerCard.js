import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';
import CauseActions from './CauseActions';
import { useCauseDescription } from './useCauseDescription';

export default function BlockerCard({ blocker, onOpenSheet }) {
  const { t } = useTranslation();
  const { formatDate, formatDollars } = useFormatter();
  const navigation = useNavigation();
  const describeCause = useCauseDescription();
  // A task that has not started usually waits for the cause before it, so it is only counted.
  const laterCauses = blocker.causes.slice(1).filter(({ kind }) => kind === 'task_not_started');
  const causes = blocker.causes.filter((cause) => !laterCauses.includes(cause));

  return (
    <Card tone={causes.every(({ kind }) => kind === 'task_not_started') ? 'amber' : 'red'}>
      <Touchable
        onPress={() => navigation.navigate('TurnDetail', { turnId: blocker.turn_id })}
        style={[styles.row, styles.header]}
      >
        <AppText variant="cardTitle" style={styles.texts}>
          {`${t('common.unit', { number: blocker.unit_number })} · ${blocker.property_name}`}
        </AppText>
        <AppText variant="strong">
          {t('schedule.dailyLoss', { amount: formatDollars(blocker.daily_loss_cents) })}
        </AppText>
      </Touchable>
      {blocker.lease_date && (
        <View style={styles.row}>
          <Badge
            tone="amber"
            icon="key"
            label={t('schedule.blocking.movesIn', { date: formatDate(blocker.lease_date, 'short') })}
          />
        </View>
      )}
      {causes.map((cause) => {
        const { icon, tone, title, detail } = describeCause(blocker, cause);
        return (
          <Fragment key={cause.task?.id ?? blocker.turn_id}>
            <View style={styles.row}>
              <IconTile icon={icon} tone={tone} />
              <View style={styles.texts}>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="metadata">{detail}</AppText>
              </View>
            </View>
            <CauseActions
              turnId={blocker.turn_id}
              task={cause.task}
              onAction={(action) => onOpenSheet({ action, blocker, task: cause.task })}
            />
          </Fragment>
        );
      })}
      {laterCauses.length > 0 && (
        <AppText variant="metadata">{t('schedule.blocking.laterTasks', { count: laterCauses.length })}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  header: { alignItems: 'baseline', marginVertical: -11, paddingVertical: 11 },
  texts: { flex: 1 },
});
