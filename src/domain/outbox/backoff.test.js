import { getReconnectDelayMs, getRetryDelayMs, isEntryDue } from './backoff';

test('the retry delay doubles from 30 seconds up to 30 minutes', () => {
  const delaysInSeconds = [1, 2, 3, 4, 5, 6, 7, 8, 2000].map((attemptCount) => getRetryDelayMs(attemptCount) / 1000);
  expect(delaysInSeconds).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800, 1800]);
});

test('an entry is due once its delay has passed', () => {
  expect(isEntryDue({ nextAttemptAt: 30_000 }, 29_999)).toBe(false);
  expect(isEntryDue({ nextAttemptAt: 30_000 }, 30_000)).toBe(true);
});

test('an entry is due if the device clock was set back by a day', () => {
  expect(isEntryDue({ nextAttemptAt: 86_400_000 }, 0)).toBe(true);
});

test('the reconnect delay spreads over a range that grows to a minute', () => {
  expect([getReconnectDelayMs(0, 0), getReconnectDelayMs(0, 1)]).toEqual([500, 2000]);
  expect([getReconnectDelayMs(20, 0), getReconnectDelayMs(20, 1)]).toEqual([15_000, 60_000]);
});
