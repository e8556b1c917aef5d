import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { fetchJson } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';

const SUGGESTION_COUNT = 6;

/** Queries the first few jobs that match `searchText`. */
export function useJobSuggestions(searchText) {
  const params = { q: useDebouncedValue(searchText), limit: SUGGESTION_COUNT };
  return useQuery({
    queryKey: [...queryKeys.jobLists, 'suggestions', params],
    queryFn: async ({ signal }) => (await fetchJson('/dispatch/jobs', { params, signal })).jobs,
    enabled: params.q !== '',
    placeholderData: params.q === '' ? undefined : keepPreviousData,
  });
}
