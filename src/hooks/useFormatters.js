import { useMemo } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { createDateFormatters } from '@/utils/dateFormats';

/** Returns the date and time formatters for the phone's region and 12- or 24-hour clock. */
export function useFormatters() {
  const { languageTag, uses24HourClock } = useAdapters().locale.getLocale();
  return useMemo(() => createDateFormatters({ languageTag, uses24HourClock }), [languageTag, uses24HourClock]);
}
