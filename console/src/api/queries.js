import { fetchJson } from './client';
import { getErrorStatus } from './errors';
import { queryKeys } from './queryKeys';

const indexBy = (records, key) => Object.fromEntries(records.map((record) => [record[key], record]));

/** Resolves to null if nobody is signed in. */
export const sessionQuery = {
  queryKey: queryKeys.session,
  queryFn: () =>
    fetchJson('/auth/session').catch((error) => {
      if (getErrorStatus(error) === 401) return null;
      throw error;
    }),
  staleTime: 'static',
};

export const organizationQuery = {
  queryKey: queryKeys.organization,
  queryFn: () => fetchJson('/dispatch/organization'),
  refetchOnMount: false,
};

export const workersQuery = {
  queryKey: queryKeys.workers,
  queryFn: async () => (await fetchJson('/dispatch/workers')).workers,
  // A sync that changes nothing but `lastSyncAt` sends no event.
  refetchInterval: 60_000,
};

export const fieldDefinitionsQuery = {
  queryKey: queryKeys.fieldDefinitions,
  queryFn: async () => (await fetchJson('/dispatch/field-definitions')).fieldDefinitions,
};

export const activityQuery = {
  queryKey: queryKeys.activity,
  queryFn: async () => (await fetchJson('/dispatch/activity')).activities,
};

/** The latest position of each worker on shift, keyed by worker id. */
export const locationsQuery = {
  queryKey: queryKeys.locations,
  queryFn: async () => indexBy((await fetchJson('/dispatch/locations')).locations, 'workerId'),
};

export const createJobQuery = (jobId) => ({
  queryKey: queryKeys.job(jobId),
  queryFn: () => fetchJson(`/dispatch/jobs/${encodeURIComponent(jobId)}`),
});

/** Jobs are keyed by id so that structural sharing keeps the identity of every job that did not change. */
export const createBoardQuery = (day) => ({
  queryKey: queryKeys.board(day),
  queryFn: async () => {
    const { jobs, unassignedJobs, hasMoreUnassignedJobs } = await fetchJson('/dispatch/board', {
      params: { date: day },
    });
    return { day, jobsById: indexBy([...jobs, ...unassignedJobs], 'id'), hasMoreUnassignedJobs };
  },
});
