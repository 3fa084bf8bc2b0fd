import { EventEmitter } from 'node:events';

import { connectRealtime, REFUSAL_RETRY_DELAY_MS } from './connectRealtime';

jest.useFakeTimers();

function openConnection(serverUrl = 'https://lintel.test') {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
    onAny: jest.fn(),
  });
  const transport = { httpAdapter: jest.fn(), openSocket: jest.fn().mockReturnValue(socket) };
  const callbacks = { onEvent: jest.fn(), onConnect: jest.fn(), onRefused: jest.fn() };
  const disconnect = connectRealtime({
    serverUrl,
    transport,
    getToken: () => 'token',
    ...callbacks,
  });
  return { socket, transport, disconnect, ...callbacks };
}

test('reports the error code of a refusal', () => {
  const { socket, onRefused } = openConnection();

  socket.emit('connect_error', new Error('tokenExpired'));

  expect(onRefused).toHaveBeenCalledWith('tokenExpired');
});

test.each([
  ['connect_error', new Error('tokenExpired')],
  ['disconnect', 'io server disconnect'],
])('connects again after the server causes %s', (eventName, reason) => {
  const { socket } = openConnection();

  socket.emit(eventName, reason);
  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('stays closed after the caller disconnects', () => {
  const { socket, disconnect } = openConnection();

  socket.emit('connect_error', new Error('terminalRevoked'));
  disconnect();
  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(socket.connect).not.toHaveBeenCalled();
});

test('keeps the path prefix of a proxy', () => {
  const { transport } = openConnection('https://example.com/lintel');

  expect(transport.openSocket).toHaveBeenCalledWith(
    'https://example.com',
    expect.objectContaining({ path: '/lintel/socket.io' }),
  );
});
