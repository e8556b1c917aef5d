import { formatTimeAgo } from '@/utils/dateFormats';
import { useClockValue } from '@console/hooks/useNow';

/** The age of `instant`, such as "14 min ago". It follows the clock without rendering its parent. */
export function TimeAgo({ instant }) {
  return useClockValue((now) => formatTimeAgo(instant, now));
}
