import { useClockValue } from '@console/hooks/useNow';
import { formatAge } from '@console/utils/formatters';

/** The age of `instant`, such as "14 min ago". It follows the clock without rendering its parent. */
export function TimeAgo({ instant }) {
  return useClockValue((now) => formatAge(instant, now));
}
