import { useTranslation } from 'react-i18next';

import NoAccessState from '../../components/common/NoAccessState';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import WalkRecord from '../../components/walk/WalkRecord';
import { useWalks } from '../../hooks/useWalks';

export default function WalkDetailScreen({ route }) {
  const { turnId, walkId } = route.params;
  const { t } = useTranslation();
  const { query, walks } = useWalks(turnId);
  const walk = walks.find(({ id }) => id === walkId);

  if (!walk) {
    return (
      <Screen title={t('walk.history.title')}>
        <QueryContent query={query} skeletonShape="rows">
          {() => <NoAccessState />}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen title={t('common.unit', { number: query.currentData?.unit_number ?? walk.unit_number })}>
      <WalkRecord walk={walk} timeZone={query.currentData?.time_zone} onRefresh={query.refetch} />
    </Screen>
  );
}
