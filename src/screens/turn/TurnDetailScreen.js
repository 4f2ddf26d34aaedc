import { useTranslation } from 'react-i18next';

import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import TurnDetail from '../../components/turn/TurnDetail';
import { useGetTurnQuery } from '../../store/api/turnApi';
import { isAccessError } from '../../utils/errors';

export default function TurnDetailScreen({ route }) {
  const { t } = useTranslation();
  const turnQuery = useGetTurnQuery(route.params.turnId);
  const turn = turnQuery.currentData;

  if (turn && !isAccessError(turnQuery.error)) {
    return <TurnDetail key={turn.id} turnQuery={turnQuery} />;
  }
  return (
    <Screen title={t('turn.loadingTitle')}>
      <QueryContent query={turnQuery} skeletonShape="summary" noAccessTitle={t('turn.noAccess')} />
    </Screen>
  );
}
