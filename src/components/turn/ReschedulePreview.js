import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRADE_ICONS } from '../../config/tasks';
import ListGroup from '../common/ListGroup';
import SectionHeader from '../common/SectionHeader';
import DateChangeRow from './DateChangeRow';
import RiskBadge from './RiskBadge';

export default function ReschedulePreview({ turn, preview }) {
  const { t } = useTranslation();

  return (
    <View style={styles.preview}>
      <SectionHeader
        title={t('turn.reschedule.preview')}
        trailing={preview.tasks.length > 0 && <RiskBadge risk={preview.risk} />}
      />
      <ListGroup>
        {preview.tasks.map((task) => (
          <DateChangeRow
            key={task.id}
            icon={TRADE_ICONS[task.trade]}
            label={t(`trades.${task.trade}`)}
            previousDate={task.previous_due_date}
            date={task.due_date}
          />
        ))}
        <DateChangeRow
          icon="alarm"
          label={t('turn.dates.deadline')}
          previousDate={turn.deadline}
          date={preview.deadline}
          changeColor="amber"
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 6 },
});
