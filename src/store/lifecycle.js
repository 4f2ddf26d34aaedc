import { addListener, createAction } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { baseApi, listTurnTags } from './api/baseApi';
import { connectionChanged } from './slices/connectionSlice';
import { selectSession } from './slices/sessionSlice';
import { restoreSettings } from './slices/settingsSlice';
import { subscriptionPromptOpened } from './slices/subscriptionSlice';

/** Dispatched with a mutation that has just become failed or rejected. */
export const mutationRefused = createAction('queue/mutationRefused');

/** Loads the settings and the session from the phone's storage. */
export const restoreState =
  () =>
  async (dispatch, _getState, { session }) => {
    await dispatch(restoreSettings());
    await session.restoreSession();
  };

/** Refetches queries and replays the queue on reconnection and on foreground. Returns a function that stops it. */
export const startSynchronization =
  () =>
  (dispatch, _getState, { connectionMonitor, queue }) =>
    setupListeners(dispatch, (_, { onFocus, onOnline }) => {
      const synchronize = (action) => {
        queue.replayQueue();
        dispatch(baseApi.util.getRunningQueriesThunk()).forEach(refetchAfterFailure);
        dispatch(action);
      };
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          synchronize(onFocus());
        }
      });
      const removeConnectionListener = dispatch(
        addListener({
          predicate: (action) => connectionChanged.match(action) && action.payload,
          effect: () => synchronize(onOnline()),
        }),
      );
      connectionMonitor.startMonitoring();

      return () => {
        appStateSubscription.remove();
        removeConnectionListener();
        connectionMonitor.stopMonitoring();
        queue.loadQueue(null);
        // Unmounting components start their queries' removal timers after this call, and the reset cancels those.
        queueMicrotask(() => dispatch(baseApi.util.resetApiState()));
      };
    });

/** RTK Query does not refetch a running query, although its request may predate the reconnection. */
async function refetchAfterFailure(runningQuery) {
  const { error } = await runningQuery;
  if (error?.status === 0) {
    runningQuery.refetch();
  }
}

export const handleMutationAttempt =
  (mutation) =>
  (dispatch, getState, { connectionMonitor }) => {
    connectionMonitor.recordResult(mutation.error);
    if (mutation.error?.code === 'plan_lapsed' && mutation.membershipId === selectSession(getState()).membershipId) {
      dispatch(subscriptionPromptOpened());
    }
    if (mutation.state === 'pending') {
      return;
    }
    dispatch(baseApi.util.invalidateTags(listTurnTags(mutation.turnId)));
    if (mutation.error) {
      dispatch(mutationRefused(mutation));
    }
  };
