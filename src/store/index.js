import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createCache } from '../offline/cache';
import { createConnectionMonitor } from '../offline/connectionMonitor';
import { createDatabase } from '../offline/database';
import { createDrafts } from '../offline/drafts';
import { createMutationQueue } from '../offline/mutationQueue';
import { createMutationTable } from '../offline/mutationTable';
import { createSession } from '../services/session';
import { baseApi } from './api/baseApi';
import { handleMutationAttempt } from './lifecycle';
import { createListeners } from './listeners';
import { connectionChanged, connectionSlice } from './slices/connectionSlice';
import { mutationsChanged, queueSlice } from './slices/queueSlice';
import { identityChanged, sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { subscriptionSlice } from './slices/subscriptionSlice';

/** Builds the store. Thunks, listeners and the base query receive `extra` as their dependencies. */
export function createStore(services) {
  const database = createDatabase(services.openDatabase);
  const mutationTable = createMutationTable(database);
  const session = createSession(services, (identity) => store.dispatch(identityChanged(identity)));
  const extra = {
    services,
    session,
    mutationTable,
    cache: createCache(database),
    drafts: createDrafts(database),
    connectionMonitor: createConnectionMonitor({
      session,
      network: services.network,
      onChange: (isOnline) => store.dispatch(connectionChanged(isOnline)),
    }),
    queue: createMutationQueue({
      table: mutationTable,
      session,
      services,
      onChange: (mutations) => store.dispatch(mutationsChanged(mutations)),
      onAttempt: (mutation) => store.dispatch(handleMutationAttempt(mutation)),
    }),
  };

  const store = configureStore({
    reducer: combineSlices(baseApi, connectionSlice, queueSlice, sessionSlice, settingsSlice, subscriptionSlice),
    // The default batches store updates until the next frame, which delays cached content by that frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    // Both development checks walk the whole state on each action, which stalls a large board.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(createListeners(extra))
        .concat(baseApi.middleware),
  });
  return store;
}
