import { io } from 'socket.io-client';

import { createLiveUpdates } from './liveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const API_URL = 'http://127.0.0.1';
let socket;

beforeEach(() => {
  socket = { onAny: jest.fn(), disconnect: jest.fn() };
  io.mockReturnValue(socket);
});

test('authenticates with the token over the only transport that the server accepts', () => {
  createLiveUpdates(API_URL).connect('secret', jest.fn());

  expect(io).toHaveBeenCalledWith(
    API_URL,
    expect.objectContaining({ auth: { token: 'secret' }, transports: ['websocket'] }),
  );
});

test('passes on the name of each event', () => {
  const onEvent = jest.fn();
  createLiveUpdates(API_URL).connect('secret', onEvent);

  socket.onAny.mock.calls[0][0]('backup_updated');

  expect(onEvent).toHaveBeenCalledWith('backup_updated');
});

test('the returned function disconnects', () => {
  createLiveUpdates(API_URL).connect('secret', jest.fn())();

  expect(socket.disconnect).toHaveBeenCalled();
});
