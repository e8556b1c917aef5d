import { fetchJson } from '@console/api/client';
import { storeJob } from '@console/api/jobCache';
import { createJobQuery } from '@console/api/queries';
import { queryKeys } from '@console/api/queryKeys';

const BATCH_DELAY_MS = 150;
// Past this many records in a batch, such as after an import, reloading the lists takes fewer requests.
const MAX_SINGLE_FETCH_COUNT = 10;

/**
 * Applies server events to the query cache. Job and worker events are batched, and one batch runs at a time,
 * so responses are stored in order.
 */
export function createCacheUpdater(queryClient) {
  const jobIds = new Set();
  const workerIds = new Set();
  let isBatchScheduled = false;

  function scheduleBatch() {
    if (isBatchScheduled || jobIds.size + workerIds.size === 0) return;
    isBatchScheduled = true;
    setTimeout(runBatch, BATCH_DELAY_MS);
  }

  async function runBatch() {
    await Promise.all([refreshJobs(queryClient, drainSet(jobIds)), refreshWorkers(queryClient, drainSet(workerIds))]);
    isBatchScheduled = false;
    scheduleBatch();
  }

  const handlers = {
    // Events that occurred before the socket was ready are not replayed.
    ready: () => reloadAll(queryClient),
    sync: () => reloadAll(queryClient),
    organization: () =>
      invalidateKeys(queryClient, [
        queryKeys.organization,
        queryKeys.fieldDefinitions,
        queryKeys.priceListItems,
        queryKeys.boards,
      ]),
    location: ({ location }) => {
      storeLocation(queryClient, location);
      invalidateKeys(queryClient, [queryKeys.workerPings(location.workerId)]);
    },
    job: ({ jobId }) => jobIds.add(jobId),
    worker: ({ workerId }) => workerIds.add(workerId),
  };

  return function applyEvent(event) {
    handlers[event.type]?.(event);
    scheduleBatch();
  };
}

function drainSet(set) {
  const values = [...set];
  set.clear();
  return values;
}

async function reloadAll(queryClient) {
  // Invalidation alone would reuse a query's first request, which may have been answered before the event.
  await queryClient.cancelQueries({ type: 'active', predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries();
}

function invalidateKeys(queryClient, keys) {
  return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

async function storeLocation(queryClient, location) {
  // A response that is in flight may predate the ping, so it is stored first.
  const filters = { queryKey: queryKeys.locations };
  if (queryClient.isFetching(filters) > 0) await queryClient.refetchQueries(filters, { cancelRefetch: false });

  queryClient.setQueryData(queryKeys.locations, (locations) => {
    const cachedLocation = locations?.[location.workerId];
    const isLate = cachedLocation && Date.parse(location.recordedAt) < Date.parse(cachedLocation.recordedAt);
    return locations && !isLate ? { ...locations, [location.workerId]: location } : undefined;
  });
}

/** Refreshes each record by id. Invalidates `listKeys` instead if there are too many or a request fails. */
async function refreshRecords(queryClient, { ids, refreshRecord, listKeys }) {
  const isListLoading = listKeys.some((queryKey) => queryClient.isFetching({ queryKey }) > 0);
  if (ids.length <= MAX_SINGLE_FETCH_COUNT && !isListLoading) {
    const results = await Promise.allSettled(ids.map(refreshRecord));
    if (results.every(({ status }) => status === 'fulfilled')) return;
  }
  // A list response that is in flight may predate the event, and would overwrite a refreshed record.
  await Promise.all(listKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  await invalidateKeys(queryClient, listKeys);
}

async function refreshJobs(queryClient, jobIds) {
  if (jobIds.length === 0) return;
  await Promise.all([
    refreshRecords(queryClient, {
      ids: jobIds,
      refreshRecord: async (jobId) => storeJob(queryClient, await createJobQuery(jobId).queryFn()),
      listKeys: [queryKeys.boards, queryKeys.jobs],
    }),
    invalidateKeys(queryClient, [queryKeys.activity, queryKeys.jobLists, queryKeys.documents]),
  ]);
}

async function refreshWorkers(queryClient, workerIds) {
  if (workerIds.length === 0) return;
  await Promise.all([
    refreshRecords(queryClient, {
      ids: workerIds,
      refreshRecord: (workerId) => refreshWorker(queryClient, workerId),
      listKeys: [queryKeys.workers, queryKeys.locations],
    }),
    invalidateKeys(queryClient, workerIds.map(queryKeys.rejectedChanges)),
  ]);
}

async function refreshWorker(queryClient, workerId) {
  const worker = await fetchJson(`/dispatch/workers/${workerId}`);
  const cachedWorker = queryClient.getQueryData(queryKeys.workers)?.find(({ id }) => id === workerId);
  if (!cachedWorker) return invalidateKeys(queryClient, [queryKeys.workers]);

  queryClient.setQueryData(queryKeys.workers, (workers) =>
    workers.map((member) => (member.id === workerId ? worker : member)),
  );
  if (worker.sharingLocation !== cachedWorker.sharingLocation) await invalidateKeys(queryClient, [queryKeys.locations]);
}
