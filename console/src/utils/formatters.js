import { formatMoney } from '@/domain/money';

import { MINUTE_MS } from './zonedTime';

const TIME = { hour: 'numeric', minute: '2-digit' };
const DATE = { year: 'numeric', month: 'short', day: 'numeric' };
const SHORT_DATE = { month: 'short', day: 'numeric' };

/** Creates the console's formatters. Those for dates accept whatever `new Date` accepts, except where they take a day. */
export function createFormatters({ locale, timeZone }) {
  const createFormat = (options) => new Intl.DateTimeFormat(locale, { timeZone, ...options });
  const createFormatter = (options) => {
    const format = createFormat(options);
    return (instant) => format.format(new Date(instant));
  };
  const timeFormat = createFormat(TIME);
  const formatTime = createFormatter(TIME);
  const formatShortDateTime = createFormatter({ ...SHORT_DATE, ...TIME });
  const formatDate = createFormatter(DATE);
  const isSameDay = (first, second) => formatDate(first) === formatDate(second);

  return {
    locale,
    timeZone,
    decimalSeparator: (1.5).toLocaleString(locale).includes(',') ? ',' : '.',
    formatMoney: (minorUnits, currency) => formatMoney(minorUnits, currency, locale),
    formatTime,
    formatHour: createFormatter({ hour: 'numeric' }),
    formatDate,
    formatShortDate: createFormatter({ weekday: 'short', ...SHORT_DATE }),
    formatDateTime: createFormatter({ ...DATE, ...TIME }),
    /** Formats a `YYYY-MM-DD` day, which is the same in every time zone. */
    formatDay: createFormatter({ ...DATE, timeZone: 'UTC' }),
    formatDayHeading: createFormatter({ weekday: 'long', ...SHORT_DATE, timeZone: 'UTC' }),

    /** Formats the time, with the date unless the instant is on the same day as `now`. */
    formatRecentTime: (instant, now) => (isSameDay(instant, now) ? formatTime(instant) : formatShortDateTime(instant)),

    /** Formats a job's scheduled window, such as "9:00 – 10:30 AM". */
    formatTimeWindow({ scheduledStart, durationMin }) {
      const start = new Date(scheduledStart);
      const end = new Date(start.getTime() + durationMin * MINUTE_MS);
      return isSameDay(start, end)
        ? timeFormat.formatRange(start, end)
        : `${formatTime(start)} – ${formatShortDateTime(end)}`;
    },
  };
}
