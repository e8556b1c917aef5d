import { QueryClient } from '@tanstack/react-query';

import { getErrorStatus } from './errors';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 60_000;

function shouldRetry(failureCount, error) {
  const isClientError = getErrorStatus(error) < 500;
  return !isClientError && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Offline requests fail visibly instead of waiting: a write that runs later could undo a colleague's change.
      queries: { networkMode: 'always', retry: shouldRetry, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}
