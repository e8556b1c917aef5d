import { calculateMinutesOnSite } from './timeOnSite';

const createReport = (time, statusTo, isApplied = true) => ({
  createdAt: `2027-01-12T${time}:00Z`,
  statusTo,
  isApplied,
});
const now = new Date('2027-01-12T10:00:00Z');

test('is null before the worker arrives', () => {
  expect(calculateMinutesOnSite([createReport('08:40', 'en_route')], now)).toBeNull();
});

test('runs until now while the worker is on site, across notes', () => {
  expect(calculateMinutesOnSite([createReport('09:22', 'on_site'), createReport('09:30', null)], now)).toBe(38);
});

test('excludes pauses and stops at completion', () => {
  const reports = [
    createReport('09:00', 'on_site'),
    createReport('09:10', 'paused'),
    createReport('09:40', 'on_site'),
    createReport('09:45', 'completed'),
  ];
  expect(calculateMinutesOnSite(reports, now)).toBe(15);
});

test('ignores a status change that was not applied', () => {
  expect(calculateMinutesOnSite([createReport('09:00', 'on_site', false)], now)).toBeNull();
});

test('is never negative when the arrival is later than now', () => {
  expect(calculateMinutesOnSite([createReport('10:02', 'on_site')], now)).toBe(0);
});
