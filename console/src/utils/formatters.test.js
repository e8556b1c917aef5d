import { createFormatters } from './formatters';

const formatters = createFormatters({ locale: 'en-US', timeZone: 'America/Los_Angeles' });
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test('formats a time in the organization’s time zone', () => {
  expect(normalizeSpaces(formatters.formatTime('2027-01-12T17:00:00Z'))).toBe('9:00 AM');
});

test('formats a calendar day without shifting it', () => {
  expect(formatters.formatDay('2027-03-15')).toBe('Mar 15, 2027');
});

test.each([
  [90, '9:00 – 10:30 AM'],
  [24 * 60, '9:00 AM – Jan 13, 9:00 AM'],
])('formats a window of %d minutes', (durationMin, expected) => {
  expect(normalizeSpaces(formatters.formatTimeWindow({ scheduledStart: '2027-01-12T17:00:00Z', durationMin }))).toBe(
    expected,
  );
});

test('names the date of a recent time only on another day', () => {
  const instant = '2027-01-12T17:00:00Z';

  expect(normalizeSpaces(formatters.formatRecentTime(instant, '2027-01-13T07:59:00Z'))).toBe('9:00 AM');
  expect(normalizeSpaces(formatters.formatRecentTime(instant, '2027-01-13T08:00:00Z'))).toBe('Jan 12, 9:00 AM');
});

test('takes the decimal separator from the locale', () => {
  expect(createFormatters({ locale: 'de-DE', timeZone: 'UTC' }).decimalSeparator).toBe(',');
});
