import { getDayBounds, getInstant, MINUTE_MS } from '@console/utils/zonedTime';

import { createMove, getKeyboardMove, getMoveChanges, getPointerMove } from './jobMove';
import { createJobSummary } from '../../testing/factories';

const dayBounds = getDayBounds('2027-03-13', 'UTC');
const parseTime = (clockTime) => getInstant('2027-03-13', clockTime, 'UTC');
const job = createJobSummary({ assigneeId: 'marco', scheduledStart: '2027-03-13T09:10:00Z' });

describe('getPointerMove', () => {
  const getChanges = (target, offsetMs = 0) => getMoveChanges(getPointerMove(job, target, offsetMs, dayBounds));

  test('snaps the start to a quarter hour, allowing for where the job was picked up', () => {
    expect(getChanges({ assigneeId: 'marco', instant: parseTime('11:50') }, 30 * MINUTE_MS)).toEqual({
      scheduledStart: '2027-03-13T11:15:00.000Z',
    });
  });

  test('a vertical drag changes only the worker', () => {
    expect(getChanges({ assigneeId: 'aisha', instant: parseTime('09:14') })).toEqual({ assigneeId: 'aisha' });
  });

  test('a target without a time keeps the start', () => {
    expect(getChanges({ assigneeId: null })).toEqual({ assigneeId: null });
  });

  test('the start stays within the day', () => {
    expect(getChanges({ assigneeId: 'marco', instant: parseTime('00:05') }, 50 * MINUTE_MS)).toEqual({
      scheduledStart: '2027-03-13T00:00:00.000Z',
    });
  });
});

describe('getKeyboardMove', () => {
  const pressKeys = (keys, move = createMove(job)) =>
    keys.reduce((current, key) => getKeyboardMove(current, key, [null, 'marco', 'aisha'], dayBounds), move);

  test.each([
    [['ArrowRight'], '09:15'],
    [['ArrowRight', 'ArrowRight'], '09:30'],
    [['ArrowLeft'], '09:00'],
  ])('%j moves to %s', (keys, expected) => {
    expect(pressKeys(keys).start).toBe(parseTime(expected));
  });

  test('stops at the last worker', () => {
    expect(pressKeys(['ArrowDown', 'ArrowDown']).assigneeId).toBe('aisha');
  });

  test('stops at the unassigned list', () => {
    expect(pressKeys(['ArrowUp', 'ArrowUp']).assigneeId).toBeNull();
  });

  test('does not leave the day', () => {
    expect(pressKeys(['ArrowRight'], { ...createMove(job), start: parseTime('23:45') }).start).toBe(parseTime('23:45'));
  });
});
