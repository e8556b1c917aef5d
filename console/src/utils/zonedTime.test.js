import { getClockTime, getDay, getDayBounds, getInstant, HOUR_MS, shiftDay, shiftInstantByDays } from './zonedTime';

const NEW_YORK = 'America/New_York';

test('moving a job one day on keeps its clock time when daylight saving time starts', () => {
  const start = getInstant('2027-03-13', '09:00', NEW_YORK);

  expect(new Date(shiftInstantByDays(start, 1, NEW_YORK)).toISOString()).toBe('2027-03-14T13:00:00.000Z');
});

test.each([
  ['2027-03-14', 23],
  ['2027-06-01', 24],
  ['2027-11-07', 25],
])('%s has %d hours in New York', (day, hourCount) => {
  const { start, end } = getDayBounds(day, NEW_YORK);

  expect((end - start) / HOUR_MS).toBe(hourCount);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const { start } = getDayBounds('2027-09-05', 'America/Santiago');

  expect([getDay(start, 'America/Santiago'), getClockTime(start, 'America/Santiago')]).toEqual(['2027-09-05', '01:00']);
});

test('the day of an instant depends on the time zone', () => {
  expect(getDay('2027-03-14T03:00:00Z', NEW_YORK)).toBe('2027-03-13');
  expect(getDay('2027-03-13T13:00:00Z', 'Pacific/Auckland')).toBe('2027-03-14');
});

test('shiftDay crosses months and years', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  expect(shiftDay('2027-01-01', -1)).toBe('2026-12-31');
});
