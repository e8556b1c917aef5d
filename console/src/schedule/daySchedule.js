import { isActiveStatus } from '@/domain/jobStatus';
import { MINUTE_MS } from '@console/utils/zonedTime';

/**
 * @typedef {import('@/services/api/schema').components['schemas']} Schemas
 * @typedef {{start: number, end: number}} Interval Epoch milliseconds; `end` is exclusive.
 * @typedef {object} DaySchedule
 * @property {{worker: Schemas['TeamMember'], jobs: Schemas['JobSummary'][]}[]} rows Jobs are in order of start.
 * @property {Schemas['JobSummary'][]} unassignedJobs Active unassigned jobs of any day.
 * @property {Schemas['JobSummary'][]} dayJobs Jobs on this day, assigned or not.
 */

/** @returns {Interval} */
export function getJobInterval({ scheduledStart, durationMin }) {
  const start = new Date(scheduledStart).getTime();
  return { start, end: start + durationMin * MINUTE_MS };
}

export const doIntervalsOverlap = (first, second) => first.start < second.end && second.start < first.end;

/** Returns the active jobs among `jobs`, other than `job` itself, whose time overlaps that of `job`. */
export function findOverlappingJobs(job, jobs) {
  const interval = getJobInterval(job);
  return jobs.filter(
    (other) =>
      other.id !== job.id && isActiveStatus(other.status) && doIntervalsOverlap(interval, getJobInterval(other)),
  );
}

export const isInProgress = (job) => isActiveStatus(job.status) && job.status !== 'assigned';

/** Returns the job that a worker is busy with, or undefined. A paused job counts only if no other is in progress. */
export const findStartedJob = (jobs) =>
  jobs.find((job) => isInProgress(job) && job.status !== 'paused') ?? jobs.find(isInProgress);

/** Returns `jobsById` as it will be once the server has applied `updates`, each `{jobId, changes}`. */
export function applyPendingUpdates(jobsById, updates) {
  return updates.reduce((jobs, { jobId, changes }) => {
    if (!jobs[jobId]) return jobs;
    const job = { ...jobs[jobId], ...changes, isOnPhone: false };
    const isReassigned = job.assigneeId !== jobs[jobId].assigneeId;
    return { ...jobs, [jobId]: isReassigned ? { ...job, status: 'assigned' } : job };
  }, jobsById);
}

const compareJobs = (first, second) =>
  Date.parse(first.scheduledStart) - Date.parse(second.scheduledStart) || (first.id < second.id ? -1 : 1);

/**
 * A deactivated worker keeps a row while jobs of the day are assigned to them, so that no job is hidden.
 *
 * @returns {DaySchedule}
 */
export function buildDaySchedule(jobs, workers, dayBounds) {
  const sortedJobs = jobs.filter((job) => job.assigneeId !== null || isActiveStatus(job.status)).sort(compareJobs);
  const dayJobs = sortedJobs.filter((job) => doIntervalsOverlap(getJobInterval(job), dayBounds));

  const rowsByWorkerId = new Map(workers.map((worker) => [worker.id, { worker, jobs: [] }]));
  dayJobs.forEach((job) => rowsByWorkerId.get(job.assigneeId)?.jobs.push(job));
  const rows = [...rowsByWorkerId.values()].filter(
    (row) => (row.worker.role === 'worker' && row.worker.isActive) || row.jobs.length > 0,
  );

  return { rows, dayJobs, unassignedJobs: sortedJobs.filter((job) => job.assigneeId === null) };
}
