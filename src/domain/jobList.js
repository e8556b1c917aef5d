import { isActiveStatus } from './jobStatus';
import { normalizeSearchText } from './text';

const MILLISECONDS_PER_MINUTE = 60_000;
const SEARCHED_PROPERTIES = ['number', 'customerName', 'address', 'town', 'postcode', 'contactPhone', 'description'];

// The current job is one that is under way, else the next one due, else one that waits to be resumed.
const CURRENT_JOB_RANKS = { on_site: 0, en_route: 1, assigned: 2, paused: 3 };

const FILTER_PREDICATES = {
  active: (row) => row.isActive,
  completedToday: (row, today) => row.completedDay === today,
  all: () => true,
};

// Keyed by the job object, which is replaced when the job changes. A write therefore parses one job's dates, not all.
const rowCache = new WeakMap();

/** Returns the timestamp of local midnight on the day of `value`. */
export const getDayStart = (value) => new Date(value).setHours(0, 0, 0, 0);

function createRow(job, today) {
  const startTime = Date.parse(job.scheduledStart);
  const endTime = startTime + job.durationMin * MILLISECONDS_PER_MINUTE;
  const startDay = getDayStart(startTime);
  const isActive = isActiveStatus(job.status);
  const carriedOverKey = endTime > today ? today : 'overdue';
  const sectionKey = isActive && startDay < today ? carriedOverKey : startDay;
  return {
    job,
    today,
    startTime,
    isActive,
    isDue: isActive && startDay <= today,
    isUnderWay: job.status === 'on_site' || job.status === 'en_route',
    completedDay: job.status === 'completed' ? getDayStart(job.completedAt) : null,
    searchText: null,
    item: { type: 'job', id: job.id, job, sectionKey, endTime, isUnderOwnDay: sectionKey === startDay },
  };
}

function getRow(job, today) {
  const cachedRow = rowCache.get(job);
  if (cachedRow?.today === today) return cachedRow;
  const row = createRow(job, today);
  rowCache.set(job, row);
  return row;
}

function containsWord(row, word) {
  const { job } = row;
  row.searchText ??= normalizeSearchText(
    [...SEARCHED_PROPERTIES.map((key) => job[key]), job.contactPhone?.replace(/\D/g, '')].join(' '),
  );
  return row.searchText.includes(word);
}

const compareByStart = (first, second) => first.startTime - second.startTime || (first.job.id < second.job.id ? -1 : 1);

function selectRows(rows, { filter, query, today }) {
  const passesFilter = FILTER_PREDICATES[filter];
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return rows
    .filter((row) => passesFilter(row, today) && words.every((word) => containsWord(row, word)))
    .sort(compareByStart);
}

const compareAsCurrent = (first, second) =>
  CURRENT_JOB_RANKS[first.job.status] - CURRENT_JOB_RANKS[second.job.status] || compareByStart(first, second);

function findCurrentRow(rows) {
  const candidates = rows.filter((row) => row.isDue || row.isUnderWay);
  return candidates.reduce((best, row) => (compareAsCurrent(row, best) < 0 ? row : best), candidates[0]);
}

/** Groups sorted rows into `{ key, items }`: overdue, then today and later days, then past days from the newest. */
function groupByDay(sortedRows, today) {
  const sectionsByKey = new Map();
  let section;
  for (const { item } of sortedRows) {
    if (section?.key !== item.sectionKey) {
      section = sectionsByKey.get(item.sectionKey) ?? { key: item.sectionKey, items: [] };
      sectionsByKey.set(section.key, section);
    }
    section.items.push(item);
  }
  const sections = [...sectionsByKey.values()];
  return [
    ...sections.filter(({ key }) => key === 'overdue'),
    ...sections.filter(({ key }) => key >= today),
    ...sections.filter(({ key }) => key < today).reverse(),
  ];
}

function flattenSections(sections) {
  const listItems = [];
  for (const { key, items } of sections) {
    listItems.push({ type: 'section', id: `section-${key}`, sectionKey: key, jobCount: items.length }, ...items);
  }
  return listItems;
}

/**
 * Computes all that Job List shows from the job index.
 *
 * @param {object[]} jobs
 * @param {{ filter: 'active' | 'completedToday' | 'all', query: string, today: number }} options A job must contain
 *   every word of `query`. `today` is a result of getDayStart.
 * @returns {{ items: object[], currentJobId: string | undefined, jobsLeftCount: number, isDayDone: boolean }}
 *   `items` has a `section` item before each day's `job` items. A `sectionKey` is `overdue` or the start of a day.
 */
export function buildJobList(jobs, options) {
  const { today } = options;
  const rows = jobs.map((job) => getRow(job, today));
  const jobsLeftCount = rows.filter((row) => row.isDue).length;
  return {
    items: flattenSections(groupByDay(selectRows(rows, options), today)),
    currentJobId: findCurrentRow(rows)?.job.id,
    jobsLeftCount,
    isDayDone: jobsLeftCount === 0 && rows.some((row) => row.completedDay === today),
  };
}

/** Returns the jobs that buildJobList would list for the same options, by scheduled start. */
export function filterJobs(jobs, { filter, query, today = getDayStart(Date.now()) }) {
  const rows = jobs.map((job) => getRow(job, today));
  return selectRows(rows, { filter, query, today }).map((row) => row.job);
}

/** A job is late when its scheduled window has ended and the worker has not arrived. */
export function isJobLate({ job, endTime }, now) {
  return (job.status === 'assigned' || job.status === 'en_route') && endTime < now;
}
