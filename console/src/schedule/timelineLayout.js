import { isActiveStatus } from '@/domain/jobStatus';
import { HOUR_MS, MINUTE_MS } from '@console/utils/zonedTime';

import { findOverlappingJobs, getJobInterval } from './daySchedule';

// A shorter block would be too narrow to click.
const MIN_BLOCK_DURATION_MS = 20 * MINUTE_MS;

/** Returns how far through the day an instant is, from 0 to 1. */
export const getDayFraction = (instant, dayBounds) => (instant - dayBounds.start) / (dayBounds.end - dayBounds.start);

/** Returns the start of each hour of the day: 23 or 25 of them when daylight saving time changes. */
export const listHourStarts = ({ start, end }) =>
  Array.from({ length: Math.ceil((end - start) / HOUR_MS) }, (_, index) => start + index * HOUR_MS);

function getBlockInterval(job, dayBounds) {
  const interval = getJobInterval(job);
  const start = Math.min(Math.max(interval.start, dayBounds.start), dayBounds.end - MIN_BLOCK_DURATION_MS);
  return { start, end: Math.min(Math.max(interval.end, start + MIN_BLOCK_DURATION_MS), dayBounds.end) };
}

/** Returns the CSS `left` and `width` of a job's block, clipped to the day. */
export function getBlockSpan(job, dayBounds) {
  const { start, end } = getBlockInterval(job, dayBounds);
  const left = getDayFraction(start, dayBounds);
  return { left: `${left * 100}%`, width: `${(getDayFraction(end, dayBounds) - left) * 100}%` };
}

/**
 * Puts each job in the first lane where it covers no other. `isOverlapping` marks active jobs that collide.
 *
 * @param jobs One worker's jobs, in order of start.
 * @returns {{laneCount: number, blocks: {job: object, laneIndex: number, isOverlapping: boolean}[]}}
 */
export function layOutJobs(jobs, dayBounds) {
  const laneEnds = [];
  const blocks = jobs.map((job) => {
    const { start, end } = getBlockInterval(job, dayBounds);
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = end;
    return { job, laneIndex, isOverlapping: isActiveStatus(job.status) && findOverlappingJobs(job, jobs).length > 0 };
  });
  return { laneCount: Math.max(laneEnds.length, 1), blocks };
}

const DEFAULT_START_OFFSET_MS = 8 * HOUR_MS;
const MAX_LEAD_BEFORE_NOW_MS = 4 * HOUR_MS;

/** Returns the instant at the left edge when a day opens: the hour of its first job, but today keeping now in view. */
export function getInitialInstant(jobs, dayBounds, now) {
  const starts = jobs.map((job) => getJobInterval(job).start).filter((start) => start >= dayBounds.start);
  const firstStart = starts.length > 0 ? Math.min(...starts) : dayBounds.start + DEFAULT_START_OFFSET_MS;
  const isToday = now >= dayBounds.start && now < dayBounds.end;
  const instant = isToday ? Math.min(Math.max(firstStart, now - MAX_LEAD_BEFORE_NOW_MS), now - HOUR_MS) : firstStart;
  return listHourStarts(dayBounds).findLast((hourStart) => hourStart <= instant) ?? dayBounds.start;
}
