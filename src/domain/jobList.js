import { isActiveStatus } from './jobStatus';

const MILLISECONDS_PER_MINUTE = 60_000;
const SEARCHED_PROPERTIES = ['number', 'customerName', 'address', 'town', 'postcode', 'contactPhone', 'description'];

// The current job is the first one that is under way, then the next one due, then one that waits to be resumed.
const CURRENT_JOB_RULES = [
  { status: 'on_site', mustBeDue: false },
  { status: 'en_route', mustBeDue: false },
  { status: 'assigned', mustBeDue: true },
  { status: 'paused', mustBeDue: true },
];

/** Returns the timestamp of local midnight on the day of `value`. */
export const getDayStart = (value) => new Date(value).setHours(0, 0, 0, 0);

const getStartTime = (job) => Date.parse(job.scheduledStart);
const getEndTime = (job) => getStartTime(job) + job.durationMin * MILLISECONDS_PER_MINUTE;
const isDueBy = (job, today) => getDayStart(job.scheduledStart) <= today;
const compareByStart = (first, second) => getStartTime(first) - getStartTime(second) || (first.id < second.id ? -1 : 1);

const FILTER_PREDICATES = {
  active: (job) => isActiveStatus(job.status),
  completedToday: (job, today) => job.status === 'completed' && getDayStart(job.completedAt) === today,
  all: () => true,
};

const normalizeText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

// Keyed by row identity, which changes when the job does.
const searchTextCache = new WeakMap();

function getSearchText(job) {
  if (!searchTextCache.has(job)) {
    const phoneDigits = job.contactPhone?.replace(/\D/g, '');
    searchTextCache.set(job, normalizeText([...SEARCHED_PROPERTIES.map((key) => job[key]), phoneDigits].join(' ')));
  }
  return searchTextCache.get(job);
}

/** Returns the jobs that pass `filter` and contain every word of `query`, by scheduled start. */
export function selectJobs(jobs, { filter, query, today }) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return jobs
    .filter((job) => FILTER_PREDICATES[filter](job, today) && words.every((word) => getSearchText(job).includes(word)))
    .sort(compareByStart);
}

/** Returns `overdue`, or the start of the day under which the job is listed. */
function getSectionKey(job, today) {
  const scheduledDay = getDayStart(job.scheduledStart);
  if (!isActiveStatus(job.status) || scheduledDay >= today) return scheduledDay;
  return getEndTime(job) > today ? today : 'overdue';
}

/** Groups sorted jobs into `{ key, jobs }`: overdue, then today and later days, then past days from the newest. */
export function groupJobsByDay(sortedJobs, today) {
  const sectionsByKey = new Map();
  for (const job of sortedJobs) {
    const key = getSectionKey(job, today);
    if (!sectionsByKey.has(key)) sectionsByKey.set(key, { key, jobs: [] });
    sectionsByKey.get(key).jobs.push(job);
  }
  const sections = [...sectionsByKey.values()];
  return [
    ...sections.filter(({ key }) => key === 'overdue'),
    ...sections.filter(({ key }) => key >= today),
    ...sections.filter(({ key }) => key < today).reverse(),
  ];
}

/** Returns the job whose next action Job List offers, or undefined. */
export function findCurrentJob(jobs, today) {
  const activeJobs = selectJobs(jobs, { filter: 'active', query: '', today });
  return CURRENT_JOB_RULES.map(({ status, mustBeDue }) =>
    activeJobs.find((job) => job.status === status && (!mustBeDue || isDueBy(job, today))),
  ).find(Boolean);
}

export function countJobsLeftToday(jobs, today) {
  return jobs.filter((job) => isActiveStatus(job.status) && isDueBy(job, today)).length;
}

/** A job is late when its scheduled window has ended and the worker has not arrived. */
export function isJobLate(job, now) {
  return (job.status === 'assigned' || job.status === 'en_route') && getEndTime(job) < now;
}
