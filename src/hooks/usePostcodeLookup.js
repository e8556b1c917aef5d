import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/SessionContext';
import { isProblem } from '@/services/api/apiError';

import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';

const DEBOUNCE_MS = 400;
const POSTCODE_PATTERN = /^[a-z\d][a-z\d\s-]{1,19}$/i;

/**
 * Looks `postcode` up once typing pauses. `lookup` is always the result for the current `postcode`, or undefined.
 * @returns {{status: 'idle' | 'loading' | 'found' | 'notFound' | 'offline' | 'failed', lookup?: object}}
 */
export function usePostcodeLookup(postcode) {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const code = postcode.trim().toUpperCase();
  const isTyping = useDebouncedValue(code, DEBOUNCE_MS) !== code;
  const isPlausible = POSTCODE_PATTERN.test(code);
  const { data, error } = useQuery({
    queryKey: ['postcode', code],
    queryFn: ({ signal }) => api.lookupPostcode(code, { signal }),
    enabled: isPlausible && isOnline && !isTyping,
  });

  if (!isPlausible) return { status: 'idle' };
  if (data) return { status: 'found', lookup: data };
  if (!isOnline) return { status: 'offline' };
  if (!error) return { status: 'loading' };
  return { status: isProblem(error, 404) ? 'notFound' : 'failed' };
}
