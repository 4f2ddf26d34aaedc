import { useTranslation } from 'react-i18next';

import { isUnfinished } from '../../config/tasks';
import Banner from '../common/Banner';
import ListGroup from '../common/ListGroup';
import TurnTaskRow from './TurnTaskRow';

/** Lists the work that is left undone when `turn` is marked ready or leased. */
export default function UnfinishedWork({ turn }) {
  const { t } = useTranslation();
  const tasks = turn.tasks.filter(isUnfinished);
  const punchDescriptions = turn.punch_items.filter((item) => !item.done).map((item) => item.description);

  return (
    <>
      {tasks.length > 0 && (
        <>
          <Banner tone="amber" message={t('turn.unfinished.tasks', { count: tasks.length })} />
          <ListGroup>
            {tasks.map((task) => (
              <TurnTaskRow key={task.id} task={task} today={turn.today} />
            ))}
          </ListGroup>
        </>
      )}
      {punchDescriptions.length > 0 && (
        <Banner
          tone="amber"
          message={t('turn.unfinished.punchItems', {
            count: punchDescriptions.length,
            descriptions: punchDescriptions.join('; '),
          })}
        />
      )}
    </>
  );
}
