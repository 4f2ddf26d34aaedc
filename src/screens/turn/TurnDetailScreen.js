import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import TurnDetail from '../../components/turn/TurnDetail';
import WalkUnitButton from '../../components/turn/WalkUnitButton';
import { selectBoardTurn } from '../../store/api/boardApi';
import { useGetTurnQuery } from '../../store/api/turnApi';
import { isAccessError } from '../../utils/errors';

export default function TurnDetailScreen({ route }) {
  const { t } = useTranslation();
  const turnQuery = useGetTurnQuery(route.params.turnId);
  const turn = turnQuery.currentData;
  // A turn that was never opened does not load offline, but its card holds all that a walk needs.
  const isUnreachable = !turn && turnQuery.error?.status === 0;
  const boardTurn = useSelector((state) => isUnreachable && selectBoardTurn(state, route.params.turnId));

  if (turn && !isAccessError(turnQuery.error)) {
    return <TurnDetail key={turn.id} turnQuery={turnQuery} />;
  }
  const title = boardTurn
    ? t('turn.title', { number: boardTurn.unit_number, property: boardTurn.property_name })
    : t('turn.loadingTitle');
  return (
    <Screen title={title} footer={boardTurn && <WalkUnitButton turn={boardTurn} />}>
      <QueryContent query={turnQuery} skeletonShape="summary" noAccessTitle={t('turn.noAccess')} />
    </Screen>
  );
}
