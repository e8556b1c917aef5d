import { getDayBounds, getInstant } from '@console/utils/zonedTime';

import { getBlockSpan, getInitialInstant, layOutJobs } from './timelineLayout';
import { createJobSummary } from '../../testing/factories';

const dayBounds = getDayBounds('2027-03-13', 'UTC');
const parseTime = (clockTime) => getInstant('2027-03-13', clockTime, 'UTC');
const createJob = (clockTime, durationMin, status = 'assigned') =>
  createJobSummary({ scheduledStart: `2027-03-13T${clockTime}:00Z`, durationMin, status });
const listPlacements = (jobs) =>
  layOutJobs(jobs, dayBounds).blocks.map((block) => [block.laneIndex, block.isOverlapping]);

test('back-to-back jobs share a lane', () => {
  expect(listPlacements([createJob('09:00', 60), createJob('10:00', 60)])).toEqual([
    [0, false],
    [0, false],
  ]);
});

test('overlapping jobs are stacked and marked', () => {
  const jobs = [createJob('09:00', 120), createJob('10:00', 120), createJob('12:00', 60)];

  expect(listPlacements(jobs)).toEqual([
    [0, true],
    [1, true],
    [0, false],
  ]);
});

test('a cancelled job is stacked but is no conflict', () => {
  expect(listPlacements([createJob('09:00', 60, 'cancelled'), createJob('09:30', 60)])).toEqual([
    [0, false],
    [1, false],
  ]);
});

test('very short jobs do not cover each other', () => {
  expect(listPlacements([createJob('09:00', 1), createJob('09:05', 1)])).toEqual([
    [0, false],
    [1, false],
  ]);
});

test('a block is clipped to the day', () => {
  expect(getBlockSpan(createJob('18:00', 600), dayBounds)).toEqual({ left: '75%', width: '25%' });
});

test('a block is positioned by elapsed time on a 25-hour day', () => {
  const job = createJobSummary({ scheduledStart: '2027-11-07T14:00:00Z' });

  expect(getBlockSpan(job, getDayBounds('2027-11-07', 'America/New_York')).left).toBe('40%');
});

test.each([
  ['another day opens at its first job', 0, '09:00'],
  ['today opens an hour before now if the first job is later', parseTime('07:10'), '06:00'],
  ['today keeps now in view in the evening', parseTime('19:10'), '15:00'],
])('%s', (_, now, expected) => {
  expect(getInitialInstant([createJob('09:30', 60)], dayBounds, now)).toBe(parseTime(expected));
});
