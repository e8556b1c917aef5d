import { QueryClient } from '@tanstack/react-query';

import { patchJobIndex } from '@/domain/outbox/jobView';

export const queryKeys = {
  jobIndex: ['jobIndex'],
  job: (jobId) => ['job', jobId],
  organizationData: ['organizationData'],
  failedEntries: ['failedEntries'],
  notices: (jobId) => ['notices', jobId ?? null],
};

// Queries read SQLite, so they run offline, and stay fresh until the store reports a change.
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
  mutations: { networkMode: 'always', gcTime: Infinity },
};

function isQueryAffected([name, jobId], change) {
  if (name === 'job') return change.jobIds.has(jobId);
  if (name === 'organizationData') return change.hasOrganizationData;
  return name === 'failedEntries' || name === 'notices';
}

async function reloadQueries(queryClient, predicate) {
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A refetch would join a first fetch that is in flight, which may have read the earlier state.
  await queryClient.cancelQueries({ predicate: (query) => query.state.data === undefined && predicate(query) });
  await queryClient.refetchQueries({ predicate });
}

async function updateJobIndex(queryClient, store, jobIds) {
  const state = queryClient.getQueryState(queryKeys.jobIndex);
  if (!state || jobIds.size === 0) return;
  if (!state.data || state.fetchStatus !== 'idle') {
    await reloadQueries(queryClient, ({ queryKey }) => queryKey[0] === queryKeys.jobIndex[0]);
    return;
  }
  const changedRows = await store.listJobIndex(jobIds);
  queryClient.setQueryData(queryKeys.jobIndex, (rows) => rows && patchJobIndex(rows, jobIds, changedRows));
}

/** Creates the React Query cache of `account`, which is null while nobody is signed in. */
export function createQueryCache(account) {
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
  return {
    queryClient,
    /** Updates the cache after each write, touching only the changed jobs. Returns the function that stops this. */
    followStore: () =>
      account?.jobs.subscribe(async (change) => {
        // An open job covers the list, so it is read and rendered first.
        await reloadQueries(queryClient, ({ queryKey }) => isQueryAffected(queryKey, change));
        await updateJobIndex(queryClient, account.jobs, change.jobIds);
      }),
  };
}
