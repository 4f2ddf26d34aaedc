import { io } from 'socket.io-client';

const EVENT_NAMES = ['turn:updated', 'task:updated', 'notification:new'];

/**
 * @typedef {object} SocketListeners
 * @property {() => void} onConnect
 * @property {(name: string, payload: { turn_id?: string, task_id?: string }) => void} onEvent
 * @property {(cause: { isTokenRefused: boolean }) => void} onClose The connection failed or ended.
 */

export function createSocket(apiUrl) {
  return {
    /**
     * Opens one connection and returns a function that closes it without calling `onClose`. The caller
     * reconnects, because socket.io does not after a refusal or a server disconnect.
     *
     * @param {string} token
     * @param {SocketListeners} listeners
     */
    connect(token, { onConnect, onEvent, onClose }) {
      const { origin, pathname } = new URL(`${apiUrl.replace(/\/$/, '')}/socket.io/`);
      const socket = io(origin, {
        path: pathname,
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });

      function closeConnection() {
        socket.off();
        socket.disconnect();
      }

      function handleClose(isTokenRefused) {
        closeConnection();
        onClose({ isTokenRefused });
      }

      socket.on('connect', onConnect);
      socket.on('connect_error', (error) => handleClose(error.message === 'unauthenticated'));
      socket.on('disconnect', (reason) => handleClose(reason === 'io server disconnect'));
      for (const name of EVENT_NAMES) {
        socket.on(name, (payload) => onEvent(name, payload));
      }
      return closeConnection;
    },
  };
}
