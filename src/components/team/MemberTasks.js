import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useListMemberTasksQuery } from '../../store/api/teamApi';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import QueryContent from '../common/QueryContent';
import SectionHeader from '../common/SectionHeader';
import TradeTile from '../task/TradeTile';

/** A member's unfinished tasks, if any, under `formatTitle(count)`. With `onOpenTurn`, each opens its turn. */
export default function MemberTasks({ userId, formatTitle, onOpenTurn }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const tasksQuery = useListMemberTasksQuery(userId);

  return (
    <QueryContent query={tasksQuery} skeletonShape="inline">
      {({ items, total_count: totalCount }) =>
        totalCount > 0 && (
          <>
            <SectionHeader title={formatTitle(totalCount)} />
            <ListGroup>
              {items.map((task) => (
                <ListRow
                  key={task.id}
                  title={`${t('common.unit', { number: task.unit_number })} · ${task.property_name}`}
                  subtitle={[t(`trades.${task.trade}`), formatDate(task.due_date), t(`statuses.${task.status}`)].join(
                    ' · ',
                  )}
                  leading={<TradeTile trade={task.trade} status={task.status} />}
                  onPress={onOpenTurn && (() => onOpenTurn(task.turn_id))}
                />
              ))}
              {totalCount > items.length && (
                <ListRow
                  title={t('team.member.moreTasks', { count: totalCount - items.length })}
                  titleColor="secondaryText"
                  leading={<IconTile icon="ellipsis-horizontal" />}
                />
              )}
            </ListGroup>
          </>
        )
      }
    </QueryContent>
  );
}
