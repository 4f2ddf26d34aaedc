import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnfinished } from '../../config/tasks';
import { useFormatter } from '../../hooks/useFormatter';
import { useSession } from '../../hooks/useSession';
import { preventLineBreaks } from '../../utils/lineBreaks';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import PendingMarker from '../sync/PendingMarker';
import TaskStatusBadge from '../task/TaskStatusBadge';
import TradeTile from '../task/TradeTile';
import { describeAssignee } from './turnText';

export default function TurnTaskRow({ task, today, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { userId } = useSession();
  const lateWarning = task.due_date < today && t('turn.task.late');
  const warning = task.inspection_failed_at ? t('turn.task.failed') : lateWarning;

  return (
    <ListRow
      title={[t(`trades.${task.trade}`), task.scope].filter(Boolean).join(' · ')}
      titleColor={task.status === 'withdrawn' ? 'secondaryText' : 'text'}
      subtitle={`${describeAssignee(task, t, userId)} · ${preventLineBreaks(formatDate(task.due_date))}`}
      leading={<TradeTile trade={task.trade} status={task.status} />}
      trailing={
        <View style={styles.status}>
          <TaskStatusBadge task={task} />
          {isUnfinished(task) && warning && (
            <AppText variant="badge" color="red">
              {warning}
            </AppText>
          )}
          {task.isPending && <PendingMarker />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: 2 },
});
