import { getDay } from '@console/utils/zonedTime';

import { useClockValue } from './useNow';
import { useOrganization } from './useOrganization';

/** Returns the organization's current day as `YYYY-MM-DD`. */
export function useToday() {
  const { timeZone } = useOrganization();
  return useClockValue((now) => getDay(now, timeZone));
}
