import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { createSocket } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function openConnection(apiUrl = 'https://api.example.com') {
  const client = new EventEmitter();
  client.off = () => client.removeAllListeners();
  client.disconnect = jest.fn(() => client.emit('disconnect', 'io client disconnect'));
  io.mockReturnValue(client);
  const listeners = { onConnect: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };
  const closeConnection = createSocket(apiUrl).connect('token-1', listeners);
  return { client, closeConnection, ...listeners };
}

it.each([
  ['https://api.example.com', '/socket.io/'],
  ['https://api.example.com/turnstead/', '/turnstead/socket.io/'],
])('opens a WebSocket under %s with the token', (apiUrl, path) => {
  openConnection(apiUrl);

  expect(io).toHaveBeenLastCalledWith(
    'https://api.example.com',
    expect.objectContaining({ path, auth: { token: 'token-1' }, transports: ['websocket'] }),
  );
});

it.each(['turn:updated', 'task:updated', 'notification:new'])('passes on %s', (name) => {
  const { client, onEvent } = openConnection();

  client.emit(name, { turn_id: 'turn-1' });

  expect(onEvent.mock.calls).toEqual([[name, { turn_id: 'turn-1' }]]);
});

it.each([
  ['connect_error', new Error('unauthenticated'), true],
  ['connect_error', new Error('unavailable'), false],
  ['disconnect', 'io server disconnect', true],
  ['disconnect', 'transport close', false],
])('reports %s with %s as isTokenRefused %s', (name, cause, isTokenRefused) => {
  const { client, onClose } = openConnection();

  client.emit(name, cause);

  expect(onClose.mock.calls).toEqual([[{ isTokenRefused }]]);
});

it('closes without calling onClose', () => {
  const { client, closeConnection, onClose } = openConnection();

  closeConnection();

  expect(client.disconnect).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
