import { useSearchParams } from 'react-router';

import { isCalendarDate } from '@/domain/fields';

import { useToday } from './useToday';

/** The day in the `date` search parameter. Without one it is today, and so rolls over at midnight. */
export function useSelectedDay() {
  const [searchParams, setSearchParams] = useSearchParams();
  const today = useToday();
  const requestedDay = searchParams.get('date') ?? '';

  function selectDay(day) {
    setSearchParams((params) => {
      if (day === today) params.delete('date');
      else params.set('date', day);
      return params;
    });
  }

  return { day: isCalendarDate(requestedDay) ? requestedDay : today, today, selectDay };
}
