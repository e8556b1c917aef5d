import { queryKeys } from './queryKeys';

/** Reduces a DispatchJob to the JobSummary that boards hold. */
function summarizeJob({ fieldValues, reports, photos, signatures, documents, rejectedChanges, ...header }) {
  return { ...header, rejectedChangeCount: rejectedChanges.length };
}

const isOlder = (job, cachedJob) => cachedJob !== undefined && job.version < cachedJob.version;

/** Writes a JobSummary to every cached board; each board shows only the jobs that belong to its day. */
function storeJobSummary(queryClient, summary) {
  queryClient.setQueriesData({ queryKey: queryKeys.boards }, (board) => {
    if (!board || isOlder(summary, board.jobsById[summary.id])) return undefined;
    return { ...board, jobsById: { ...board.jobsById, [summary.id]: summary } };
  });
}

/** Writes a DispatchJob to the cache, unless a later version is already there. */
export function storeJob(queryClient, job) {
  queryClient.setQueryData(queryKeys.job(job.id), (cachedJob) => (isOlder(job, cachedJob) ? undefined : job));
  storeJobSummary(queryClient, summarizeJob(job));
}
