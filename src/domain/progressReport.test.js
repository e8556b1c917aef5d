import { composeReportDetail, findReportTransition, getNoteLimit, getReportError } from './progressReport';

const pause = findReportTransition('on_site');
const resume = findReportTransition('paused');

test('only a job on site can be paused, and only a paused one resumed', () => {
  const offeredLabels = ['assigned', 'en_route', 'on_site', 'paused'].map(
    (status) => findReportTransition(status)?.label,
  );
  expect(offeredLabels).toEqual([undefined, undefined, 'Pause', 'Resume']);
});

test('a blank note is refused', () => {
  expect(getReportError({ transition: resume, note: '  ' })).toBe('Write a note first.');
});

test('a note may have 1,000 code points and no more', () => {
  expect(getReportError({ note: '🔧'.repeat(1000) })).toBeNull();
  expect(getReportError({ note: 'a'.repeat(1001) })).toContain('1 too many');
});

test('a pause needs a reason or a note', () => {
  expect(getReportError({ transition: pause, reason: null, note: '' })).toBe('Choose a reason, or write your own.');
  expect(getReportError({ transition: pause, reason: 'Break', note: '' })).toBeNull();
});

test('the longest note of a pause fills the stored note exactly', () => {
  const report = { transition: pause, reason: 'Nobody home' };
  const detail = composeReportDetail({ ...report, note: 'a'.repeat(getNoteLimit(report)) });
  expect(`Paused: ${detail}`).toHaveLength(1000);
});

test('a reason is left out once Pause is no longer chosen', () => {
  expect(composeReportDetail({ transition: null, reason: 'Break', note: 'Pilot holds' })).toBe('Pilot holds');
});
