const { once } = require('node:events');
const http = require('node:http');
const { buffer } = require('node:stream/consumers');

const { SMTPServer } = require('smtp-server');

/**
 * Starts an SMTP sink that passes each message to `onMessage`. `GET /?to=<address>` on the mailbox port
 * lists an address's messages, newest first. It answers for example.com only, because other devices can reach it.
 */
async function startMailbox({ ports, host, onMessage }) {
  const { default: PostalMime } = await import('postal-mime');
  const messages = [];

  async function receiveMessage(stream) {
    const { to, subject, text } = await PostalMime.parse(await buffer(stream));
    const message = { to: to[0].address, subject, text };
    messages.unshift(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => receiveMessage(stream).then(() => callback(), callback),
  });

  const httpServer = http.createServer((request, response) => {
    const recipient = new URL(request.url, 'http://localhost').searchParams.get('to');
    response.writeHead(200, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' });
    response.end(JSON.stringify(messages.filter(({ to }) => to === recipient && to.endsWith('@example.com'))));
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, '127.0.0.1'), 'listening'),
    once(httpServer.listen(ports.mailbox, host), 'listening'),
  ]);
}

module.exports = { startMailbox };
