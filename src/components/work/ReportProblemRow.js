import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from '../../hooks/useFormatter';
import { selectMutations } from '../../store/slices/queueSlice';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

/** The server sends no blocker to a worker, so the user's latest report comes from this phone's queue. */
export default function ReportProblemRow({ taskId, onPress }) {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatter();
  const isReport = ({ type, state, payload }) =>
    type === 'reportProblem' && payload.taskId === taskId && (state === 'pending' || state === 'sent');
  const report = useSelector((state) => selectMutations(state).findLast(isReport));

  return (
    <ListGroup>
      <ListRow
        title={t('work.problem.title')}
        subtitle={
          report &&
          t('work.problem.latest', {
            category: t(`blockerCategories.${report.payload.category}`),
            elapsed: formatElapsedTime(report.occurredAt),
          })
        }
        leading={<IconTile icon="warning" tone="amber" />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
