import { createDateFormatters, formatDuration } from './dateFormats';

const american = createDateFormatters({ languageTag: 'en-US', uses24HourClock: false });
const british = createDateFormatters({ languageTag: 'en-GB', uses24HourClock: true });
const now = new Date(2027, 0, 12, 10, 0);

test.each([
  [new Date(2027, 0, 12, 9, 0), 90, '9:00 – 10:30 AM', '09:00 – 10:30'],
  [new Date(2027, 0, 12, 11, 15), 45, '11:15 AM – 12:00 PM', '11:15 – 12:00'],
  [new Date(2027, 0, 12, 23, 0), 120, '11:00 PM – Wed 1:00 AM', '23:00 – Wed 01:00'],
])('a time window follows the 12- or 24-hour clock (%#)', (start, durationMin, expected12Hour, expected24Hour) => {
  expect(american.formatTimeWindow(start, durationMin)).toBe(expected12Hour);
  expect(british.formatTimeWindow(start, durationMin)).toBe(expected24Hour);
});

test.each([
  [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 12, 0, 0), 'Today'],
  [new Date(2027, 0, 13, 0, 0), 'Tomorrow'],
  [new Date(2027, 0, 14), 'Thu, Jan 14'],
  [new Date(2026, 11, 30), 'Dec 30, 2026'],
])('a day is named relative to today (%#)', (date, expectedName) => {
  expect(american.formatDay(date, now)).toBe(expectedName);
});

test('a calendar date keeps its day, in the order of the region', () => {
  expect(american.formatDate('2027-03-15')).toBe('Mar 15, 2027');
  expect(british.formatDate('2027-03-15')).toBe('15 Mar 2027');
});

test('a recent time names its day only if that is not today', () => {
  expect(american.formatRecentTime(new Date(2027, 0, 12, 9, 12), now)).toBe('9:12 AM');
  expect(american.formatRecentTime(new Date(2027, 0, 11, 9, 12), now)).toBe('Yesterday, 9:12 AM');
});

test.each([
  [-3, 'just now'],
  [5, '5 min ago'],
  [150, '2 h ago'],
  [4320, '3 days ago'],
])('an age of %d minutes reads "%s"', (minutes, expectedText) => {
  expect(american.formatTimeAgo(now - minutes * 60_000, now)).toBe(expectedText);
});

test('a duration omits its zero parts', () => {
  expect([45, 60, 90].map(formatDuration)).toEqual(['45 min', '1 h', '1 h 30 min']);
});
