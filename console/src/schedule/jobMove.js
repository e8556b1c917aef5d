import { MINUTE_MS } from '@console/utils/zonedTime';

import { doIntervalsOverlap, getJobInterval } from './daySchedule';

/**
 * Where a job would go. `assigneeId` is null for the unassigned list, and `start` is in epoch milliseconds.
 *
 * @typedef {{job: object, assigneeId: string | null, start: number}} JobMove
 */

const STEP_MS = 15 * MINUTE_MS;

/** @returns {JobMove} The move that leaves `job` where it is. */
export const createMove = (job) => ({ job, assigneeId: job.assigneeId, start: getJobInterval(job).start });

/** Returns the job as it would be after `move`. */
export const previewMove = ({ job, assigneeId, start }) => ({
  ...job,
  assigneeId,
  scheduledStart: new Date(start).toISOString(),
});

/** Returns the JobUpdate for `move`, with only the properties that change. */
export function getMoveChanges({ job, assigneeId, start }) {
  return {
    ...(assigneeId !== job.assigneeId && { assigneeId }),
    ...(start !== getJobInterval(job).start && { scheduledStart: new Date(start).toISOString() }),
  };
}

/** Rounds to the nearest quarter hour that starts within the day. */
export function snapToStep(instant, dayBounds) {
  const snapped = dayBounds.start + Math.round((instant - dayBounds.start) / STEP_MS) * STEP_MS;
  return Math.min(Math.max(snapped, dayBounds.start), dayBounds.end - STEP_MS);
}

/**
 * Returns the move for a pointer over `target`. The job keeps its time if the target has none (a worker's name, the
 * unassigned list), or if the pointer stayed within half a step, so that a vertical drag changes only the worker.
 *
 * @param {{assigneeId: string | null, instant?: number}} target
 * @param {number} grabOffsetMs From the job's start to the point at which it was picked up.
 */
export function getPointerMove(job, target, grabOffsetMs, dayBounds) {
  const move = { ...createMove(job), assigneeId: target.assigneeId };
  if (target.instant === undefined) return move;
  const start = target.instant - grabOffsetMs;
  if (Math.abs(start - move.start) < STEP_MS / 2) return move;
  // A job that began on an earlier day may stay there.
  const earliestStart = move.start < dayBounds.start && job.assigneeId !== null ? 0 : dayBounds.start;
  return { ...move, start: snapToStep(start, { ...dayBounds, start: earliestStart }) };
}

/**
 * Returns `move` after an arrow key, or null for any other key.
 *
 * @param {(string | null)[]} assigneeIds The targets from top to bottom.
 */
export function getKeyboardMove(move, key, assigneeIds, dayBounds) {
  const rowOffset = { ArrowUp: -1, ArrowDown: 1 }[key];
  if (rowOffset) {
    const index = assigneeIds.indexOf(move.assigneeId) + rowOffset;
    return index in assigneeIds ? { ...move, assigneeId: assigneeIds[index] } : move;
  }

  const stepOffset = { ArrowLeft: -1, ArrowRight: 1 }[key];
  if (!stepOffset) return null;
  const roundStep = stepOffset > 0 ? Math.floor : Math.ceil;
  const nextMove = { ...move, start: (roundStep(move.start / STEP_MS) + stepOffset) * STEP_MS };
  const isOnDay = (candidate) => doIntervalsOverlap(getJobInterval(previewMove(candidate)), dayBounds);
  return isOnDay(move) && !isOnDay(nextMove) ? move : nextMove;
}
