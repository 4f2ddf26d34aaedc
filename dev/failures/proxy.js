const { once } = require('node:events');
const net = require('node:net');

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Starts a TCP proxy to a loopback service, so that the service can be interrupted without stopping it. */
async function startProxy(host, port) {
  if (!LOOPBACK_HOSTS.includes(host)) {
    throw new Error(`Host is ${host}, expected ${LOOPBACK_HOSTS.join(' or ')}`);
  }
  const peersBySocket = new Map();
  let state = 'forwarding';
  let refusedCount = 0;

  function linkSocket(socket, peer) {
    peersBySocket.set(socket, peer);
    socket.on('error', () => peer.destroy());
    socket.on('close', () => {
      peersBySocket.delete(socket);
      peer.end();
    });
    if (state === 'forwarding') {
      socket.pipe(peer);
    }
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (state === 'refusing') {
      refusedCount += 1;
      client.destroy();
      return;
    }
    const upstream = net.connect({ host, port, noDelay: true });
    linkSocket(client, upstream);
    linkSocket(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    getRefusedCount: () => refusedCount,
    /** Ends every connection, and each new one. */
    refuseConnections() {
      state = 'refusing';
      peersBySocket.forEach((_peer, socket) => socket.destroy());
    },
    /** Keeps connections open and forwards nothing, as a failed network does. */
    pauseTraffic() {
      state = 'paused';
      peersBySocket.forEach((peer, socket) => socket.unpipe(peer));
    },
    resumeTraffic() {
      state = 'forwarding';
      peersBySocket.forEach((peer, socket) => socket.pipe(peer));
    },
  };
}

/** Starts a proxy to the service of `serviceUrl`. The result's `url` reaches the service through it. */
async function startUrlProxy(serviceUrl, defaultPort) {
  const url = new URL(serviceUrl);
  const proxy = await startProxy(url.hostname, Number(url.port || defaultPort));
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}

module.exports = { startProxy, startUrlProxy };
