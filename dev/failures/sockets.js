const { io } = require('socket.io-client');

const { waitUntil } = require('./waitUntil');

const SOCKETS_PER_TECHNICIAN = 10;
const RECONNECT_DELAY_MS = 3000;

function openSocket(instance, { user, noticeTurn }) {
  const socket = io(instance.url, {
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: user.tokens.access_token }),
    forceNew: true,
    // The library's own reconnection gives up after a refused handshake.
    reconnection: false,
  });
  const scheduleReconnect = () => setTimeout(() => socket.connect(), RECONNECT_DELAY_MS * (1 + Math.random()));
  socket.on('disconnect', scheduleReconnect).on('connect_error', scheduleReconnect);
  return { socket, noticeTurn };
}

/** Opens each technician's sockets, half of them on each instance. */
function openSockets(instances, technicians) {
  return technicians.flatMap((technician) =>
    Array.from({ length: SOCKETS_PER_TECHNICIAN }, (_, index) =>
      openSocket(instances[index % instances.length], technician),
    ),
  );
}

function waitUntilConnected(sockets) {
  return waitUntil('every socket is connected', () => sockets.every(({ socket }) => socket.connected));
}

module.exports = { openSockets, waitUntilConnected };
