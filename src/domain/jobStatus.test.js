import { findTransition, getNextTransition, JOB_STATUSES } from './jobStatus';
import { statuses, workerTransitions } from '../../testdata/status-transitions.json';

test('has the statuses of the server', () => {
  expect(JOB_STATUSES).toEqual(statuses);
});

test('allows exactly the transitions that the server allows', () => {
  const pairs = statuses.flatMap((from) => statuses.map((to) => ({ from, to })));
  expect(new Set(pairs.filter(({ from, to }) => findTransition(from, to)))).toEqual(new Set(workerTransitions));
});

test.each([
  ['assigned', 'Start travel'],
  ['en_route', 'Arrive'],
  ['on_site', 'Complete'],
  ['paused', 'Resume'],
  ['completed', undefined],
  ['cancelled', undefined],
])('the main action of %s is %s', (status, expectedLabel) => {
  expect(getNextTransition(status)?.label).toBe(expectedLabel);
});
