import { startEventSocket } from './eventSocket';

async function startSocket() {
  const sockets = [];
  const api = {
    openEvents(accessToken, handlers) {
      const close = jest.fn();
      sockets.push({ accessToken, close, ...handlers });
      return close;
    },
  };
  const tokens = { getAccessToken: async () => 'first', refreshAccessToken: async () => 'refreshed' };
  const stopSocket = startEventSocket({ api, tokens, onEvent: () => {} });
  await jest.advanceTimersByTimeAsync(0);
  return { sockets, stopSocket };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('waits longer after each failure', async () => {
  const { sockets } = await startSocket();
  sockets[0].onClose(1006);
  await jest.advanceTimersByTimeAsync(2000);
  sockets[1].onClose(1006);

  await jest.advanceTimersByTimeAsync(3999);
  expect(sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(sockets).toHaveLength(3);
});

test('refreshes the token that the server refused', async () => {
  const { sockets } = await startSocket();
  sockets[0].onClose(4401);
  await jest.advanceTimersByTimeAsync(2000);
  expect(sockets.map(({ accessToken }) => accessToken)).toEqual(['first', 'refreshed']);
});

test('replaces a socket whose heartbeats have stopped', async () => {
  const { sockets } = await startSocket();
  sockets[0].onEvent({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(60_000);
  sockets[0].onEvent({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(17_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('does not reconnect once stopped', async () => {
  const { sockets, stopSocket } = await startSocket();
  sockets[0].onClose(1006);
  stopSocket();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(sockets).toHaveLength(1);
});
