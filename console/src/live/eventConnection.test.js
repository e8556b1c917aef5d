import { openEventConnection } from './eventConnection';
import { installFakeWebSocket } from '../../testing/fakeWebSocket';

let sockets;
let listeners;
let closeConnection;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = installFakeWebSocket();
  listeners = { onEvent: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() };
  closeConnection = openEventConnection(listeners);
});

afterEach(() => {
  closeConnection();
  jest.restoreAllMocks();
});

test('delivers parsed events', () => {
  sockets[0].receiveEvent({ type: 'job', jobId: 'job-1' });

  expect(listeners.onEvent).toHaveBeenCalledWith({ type: 'job', jobId: 'job-1' });
});

test.each([
  [0, 1_000],
  [1, 4_000],
])('with a jitter of %d, the second reconnect waits %d ms', (jitter, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  sockets[0].receiveClose();
  jest.advanceTimersToNextTimer();
  sockets[1].receiveClose();

  jest.advanceTimersByTime(expectedDelayMs - 1);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test('treats two missed heartbeats as a lost connection', () => {
  sockets[0].receiveEvent({ type: 'ready' });

  jest.advanceTimersByTime(69_000);
  expect(listeners.onDisconnect).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1_000);
  expect(listeners.onDisconnect).toHaveBeenCalled();
});

test('reconnects at once when the browser comes online', () => {
  window.dispatchEvent(new Event('offline'));
  window.dispatchEvent(new Event('online'));

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('does not reconnect with a revoked session', () => {
  sockets[0].receiveClose(4401);
  jest.advanceTimersByTime(60_000);

  expect(listeners.onUnauthorized).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('does not reconnect after it was closed', () => {
  sockets[0].receiveClose();
  closeConnection();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
