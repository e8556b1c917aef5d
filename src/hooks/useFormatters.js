import { useMemo } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { createDateFormatters } from '@/utils/dateFormats';

import { useNow } from './useNow';

/** Returns the date and time formatters for the phone's region and 12- or 24-hour clock. */
export function useFormatters() {
  // Renders the caller again as time passes, so that "Today" and a changed clock setting do not go stale.
  useNow();
  const { languageTag, uses24HourClock } = useAdapters().locale.getLocale();
  return useMemo(() => createDateFormatters({ languageTag, uses24HourClock }), [languageTag, uses24HourClock]);
}
