import { canOpenJobDraft } from './formDrafts';

test.each([
  ['report:1', 'paused', true],
  ['report:1', 'completed', false],
  ['document:1:new', 'completed', true],
  ['document:1:new', 'cancelled', false],
  ['followUp:1', 'cancelled', true],
])('canOpenJobDraft(%s) on a %s job is %s', (key, status, expected) => {
  expect(canOpenJobDraft(key, { status })).toBe(expected);
});

test('no form of a job that has left the phone can be opened', () => {
  expect(canOpenJobDraft('followUp:1', undefined)).toBe(false);
});
