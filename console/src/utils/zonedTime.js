import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

// A "day" is a calendar date, `YYYY-MM-DD`. A "clock time" is `HH:mm`. An "instant" is whatever `new Date` accepts.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const createZonedDate = (instant, timeZone) => new TZDate(new Date(instant).getTime(), timeZone);

export const getDay = (instant, timeZone) => lightFormat(createZonedDate(instant, timeZone), 'yyyy-MM-dd');

export const getClockTime = (instant, timeZone) => lightFormat(createZonedDate(instant, timeZone), 'HH:mm');

export const shiftDay = (day, dayCount) => getDay(addDays(createZonedDate(day, 'UTC'), dayCount), 'UTC');

/** Returns the epoch milliseconds at which the clocks of `timeZone` show `clockTime` on `day`. */
export function getInstant(day, clockTime, timeZone) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new TZDate(year, month - 1, dayOfMonth, hours, minutes, timeZone).getTime();
}

/** Returns a day's bounds in epoch milliseconds. They are 23 or 25 hours apart when daylight saving time changes. */
export const getDayBounds = (day, timeZone) => ({
  start: getInstant(day, '00:00', timeZone),
  end: getInstant(shiftDay(day, 1), '00:00', timeZone),
});

/** Moves an instant by whole calendar days, keeping its clock time in `timeZone`. Returns epoch milliseconds. */
export const shiftInstantByDays = (instant, dayCount, timeZone) =>
  addDays(createZonedDate(instant, timeZone), dayCount).getTime();
