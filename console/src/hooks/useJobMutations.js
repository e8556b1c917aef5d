import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '@console/api/client';
import { storeJob } from '@console/api/jobCache';
import { queryKeys } from '@console/api/queryKeys';

import { useSingleFlightMutation } from './useSingleFlightMutation';

const UPDATE_JOB_KEY = ['updateJob'];

/** Selects the job updates that the server has not answered yet. */
export const PENDING_JOB_UPDATES = { mutationKey: UPDATE_JOB_KEY, status: 'pending' };

function useStoreJob() {
  const queryClient = useQueryClient();
  return (job) => {
    storeJob(queryClient, job);
    queryClient.invalidateQueries({ queryKey: queryKeys.jobLists });
  };
}

export function useCreateJob() {
  return useSingleFlightMutation({
    mutationFn: async (job) => (await apiClient.post('/dispatch/jobs', job)).data,
    onSuccess: useStoreJob(),
  });
}

/** Takes `{jobId, changes}`. Updates are sent one at a time, so they reach the server in the order they were made. */
export function useUpdateJob() {
  return useMutation({
    mutationKey: UPDATE_JOB_KEY,
    scope: { id: 'updateJob' },
    mutationFn: async ({ jobId, changes }) => (await apiClient.patch(`/dispatch/jobs/${jobId}`, changes)).data,
    onSuccess: useStoreJob(),
  });
}

export function useAddJobNote(jobId) {
  const queryClient = useQueryClient();
  return useSingleFlightMutation({
    mutationFn: (note) => apiClient.post(`/dispatch/jobs/${jobId}/notes`, { note }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.job(jobId) }),
  });
}

/** Takes an object of values by field key. */
export function useSetFieldValues(jobId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (valuesByKey) => {
      for (const [key, value] of Object.entries(valuesByKey)) {
        await apiClient.put(`/dispatch/jobs/${jobId}/fields/${key}`, { value });
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.job(jobId) }),
  });
}
