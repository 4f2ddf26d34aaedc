import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoubleTapLock } from '../../hooks/useDoubleTapLock';
import { useSession } from '../../hooks/useSession';
import { canWalkUnit, getWalkParams } from '../../utils/taskWalk';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

/** The assignee's next steps. `actions` is a result of useTaskActions. A card `isCompact`, and leaves out the rare steps. */
export default function TaskButtons({ task, actions, isCompact = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();
  const [tappedAt, setTappedAt] = useState(0);
  const isLocked = useDoubleTapLock(tappedAt);

  function advanceStatus(status) {
    setTappedAt(Date.now());
    actions.requestStatus(task, status);
  }

  const buttons = {
    accept: { onPress: () => advanceStatus('accepted') },
    decline: { variant: 'secondary', onPress: () => actions.requestStatus(task, 'declined') },
    start: { icon: 'play', onPress: () => advanceStatus('started') },
    walk: { variant: 'secondary', onPress: () => navigation.navigate('Walk', getWalkParams(task)) },
    finish: { icon: 'camera', onPress: () => actions.requestStatus(task, 'finished') },
    fail: { variant: 'secondary', onPress: () => actions.openSheet('failInspection', task) },
    pass: { icon: 'camera', onPress: () => actions.requestStatus(task, 'finished') },
  };

  return listButtonRows(task, role, isCompact).map((names) => (
    <ButtonRow key={names.join()}>
      {names.map((name) => (
        <Button key={name} label={t(`work.actions.${name}`)} disabled={isLocked} {...buttons[name]} />
      ))}
    </ButtonRow>
  ));
}

function listButtonRows(task, role, isCompact) {
  switch (task.status) {
    case 'assigned':
      return [['decline', 'accept']];
    case 'accepted':
      return [isCompact ? ['start'] : ['decline', 'start']];
    case 'started':
      if (task.trade === 'inspection') {
        return [['walk'], ['fail', 'pass']];
      }
      return [canWalkUnit(task, role) ? ['walk', 'finish'] : ['finish']];
    default:
      return [];
  }
}
