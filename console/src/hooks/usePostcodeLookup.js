import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { fetchJson } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';

/** Returns the towns that have `postcode`, or the lookup's error. Both are absent while it is typed or loading. */
export function usePostcodeLookup(postcode) {
  const debouncedPostcode = useDebouncedValue(postcode, 350);
  const { data, error } = useQuery({
    queryKey: queryKeys.postcode(debouncedPostcode),
    queryFn: () => fetchJson(`/geo/postcode/${encodeURIComponent(debouncedPostcode)}`),
    enabled: debouncedPostcode !== '',
    retry: false,
  });
  return debouncedPostcode === postcode ? { lookup: data, error } : {};
}
