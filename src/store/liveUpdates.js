import { addListener, isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { createEventBuffer } from './eventBuffer';
import { createTurnListRefresher } from './turnListRefresher';

const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Everything that a missed event or a change of access can affect. */
const LIVE_TAGS = ['Account', 'Member', 'Notification', 'Property', 'Task', 'Turn', 'TurnList'];

/**
 * Keeps the queries of `membershipId` current: from socket events while connected, and by polling
 * otherwise. Returns a function that stops it.
 */
export const startLiveUpdates =
  (membershipId, navigation) =>
  (dispatch, _getState, { services, session }) => {
    const invalidateTags = (tags) => dispatch(baseApi.util.invalidateTags(tags));
    const turnListRefresher = createTurnListRefresher(navigation, invalidateTags);
    const eventBuffer = createEventBuffer((events) => {
      const listTags = events.some(({ name }) => name !== 'notification:new') ? turnListRefresher.markListsStale() : [];
      invalidateTags([...new Set(events.flatMap(listEventTags)), ...listTags]);
    });
    let pollTimer = null;

    function startPolling() {
      pollTimer ??= setInterval(() => invalidateTags(LIVE_TAGS), POLL_INTERVAL_MS);
    }

    function stopPolling() {
      clearInterval(pollTimer);
      pollTimer = null;
    }

    startPolling();
    const connection = maintainConnection(services.socket, {
      getToken: (refusedToken) => session.getAccessToken(membershipId, refusedToken),
      onEvent: eventBuffer.addEvent,
      onConnect() {
        stopPolling();
        invalidateTags(LIVE_TAGS);
      },
      onClose({ isTokenRefused }) {
        startPolling();
        if (isTokenRefused) {
          invalidateTags(['Account']);
        }
      },
    });
    const { onFocus, onOnline } = baseApi.internalActions;
    const removeListener = dispatch(addListener({ matcher: isAnyOf(onFocus, onOnline), effect: connection.skipDelay }));

    return () => {
      removeListener();
      connection.close();
      eventBuffer.discardEvents();
      turnListRefresher.stopRefreshing();
      stopPolling();
    };
  };

/** Returns the tags that an event invalidates at once, whichever screen is current. */
function listEventTags({ name, payload }) {
  return name === 'notification:new' ? ['Notification'] : [{ type: 'Turn', id: payload.turn_id }, 'Task'];
}

/** Connects `socket`, and again after each failure, with a growing delay and never with a refused token. */
function maintainConnection(socket, { getToken, onConnect, onEvent, onClose }) {
  let closeSocket = null;
  let refusedToken = null;
  let retryTimer = null;
  let failureCount = 0;
  let isConnecting = false;
  let isClosed = false;

  async function openSocket() {
    clearTimeout(retryTimer);
    retryTimer = null;
    closeSocket?.();
    isConnecting = false;
    const [{ value: token }] = await Promise.allSettled([getToken(refusedToken)]);
    if (isClosed) {
      return;
    }
    if (!token) {
      scheduleRetry();
      return;
    }
    refusedToken = null;
    isConnecting = true;
    closeSocket = socket.connect(token, {
      onEvent,
      onConnect() {
        isConnecting = false;
        failureCount = 0;
        onConnect();
      },
      onClose(cause) {
        refusedToken = cause.isTokenRefused ? token : null;
        scheduleRetry();
        onClose(cause);
      },
    });
  }

  /** The random part keeps all phones from reconnecting in the same instant after a server restart. */
  function scheduleRetry() {
    const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(openSocket, (maxDelay * (1 + Math.random())) / 2);
  }

  openSocket();
  return {
    /** Also replaces an unanswered attempt: one that began without a network fails only at its timeout. */
    skipDelay() {
      if (retryTimer || isConnecting) {
        openSocket();
      }
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      closeSocket?.();
    },
  };
}
