import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { createOpenAction, getNotificationDestination } from './destination';

/** Registers for push once the navigator `isReady`, and opens the screen of each push. */
export function usePushNavigation(navigation, isReady) {
  const { push } = useServices();
  const { isManager } = useSession();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    push.register();
    return push.onReceive((event) => {
      const destination = getNotificationDestination(event, isManager);
      navigation.dispatch(createOpenAction(destination, navigation.getCurrentRoute()));
    });
  }, [push, navigation, isReady, isManager]);
}
