import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MONTH_FIRST_LANGUAGE_TAG = /-(US|CA|PH)\b/;

const MONTH_FIRST_PATTERNS = { date: 'MMM d, yyyy', weekday: 'EEE, MMM d' };
const DAY_FIRST_PATTERNS = { date: 'd MMM yyyy', weekday: 'EEE d MMM' };

// parseISO reads a calendar date such as "2027-03-15" as local midnight; the Date constructor would read it as UTC.
const toDate = (value) => (typeof value === 'string' ? parseISO(value) : new Date(value));

/** Returns "45 min", "1 h" or "1 h 30 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatTimeAgo(value, now = new Date()) {
  const minutes = differenceInMinutes(now, toDate(value));
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}

/** Creates formatters for the phone's clock and date order. Each takes a Date, an ISO string or a timestamp. */
export function createDateFormatters({ languageTag, uses24HourClock }) {
  const patterns = MONTH_FIRST_LANGUAGE_TAG.test(languageTag) ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;

  const formatTime = (value) => format(toDate(value), uses24HourClock ? 'HH:mm' : 'h:mm a');
  const formatDate = (value) => format(toDate(value), patterns.date);
  const formatWeekday = (value) => format(toDate(value), patterns.weekday);
  const formatDateTime = (value) => `${formatDate(value)}, ${formatTime(value)}`;
  const formatDayAndTime = (value, now) => `${formatDay(value, now)}, ${formatTime(value)}`;

  function formatDay(value, now = new Date()) {
    const date = toDate(value);
    const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
    return relativeName ?? (isSameYear(date, now) ? formatWeekday(date) : formatDate(date));
  }

  /** Names the day only if it is not today. */
  function formatRecentTime(value, now = new Date()) {
    return differenceInCalendarDays(toDate(value), now) === 0 ? formatTime(value) : formatDayAndTime(value, now);
  }

  function formatTimeWindow(startValue, durationMin) {
    const start = toDate(startValue);
    const end = addMinutes(start, durationMin);
    if (differenceInCalendarDays(end, start) > 0)
      return `${formatTime(start)} – ${format(end, 'EEE')} ${formatTime(end)}`;
    const sharesDayPeriod = !uses24HourClock && format(start, 'a') === format(end, 'a');
    return `${sharesDayPeriod ? format(start, 'h:mm') : formatTime(start)} – ${formatTime(end)}`;
  }

  return {
    formatDate,
    formatDateTime,
    formatDay,
    formatDayAndTime,
    formatDuration,
    formatRecentTime,
    formatTime,
    formatTimeAgo,
    formatTimeWindow,
    formatWeekday,
  };
}
