import { describeActivity, groupActivities } from './activityFeed';

const formatMoney = (minorUnits, currency) => `${minorUnits / 100} ${currency}`;

test('consecutive photos of one job become one item', () => {
  const activities = ['a', 'a', 'b', 'a'].map((jobId) => ({ kind: 'photo_added', actorName: 'Marco', jobId }));

  expect(groupActivities(activities).map(({ count }) => count)).toEqual([2, 1, 1]);
});

test('consecutive new jobs of one person become one item', () => {
  const activities = ['Rosa', 'Rosa', 'Marco'].map((actorName, jobId) => ({ kind: 'job_created', actorName, jobId }));

  expect(groupActivities(activities).map(({ count }) => count)).toEqual([2, 1]);
});

test('a group that fills the page does not claim an exact count', () => {
  const [group] = groupActivities(Array(50).fill({ kind: 'job_created', actorName: 'Rosa' }));

  expect(describeActivity(group, formatMoney)[0]).toBe('Rosa created at least 50 jobs, the last for');
});

test.each([
  [{ kind: 'status_changed', statusFrom: 'en_route', statusTo: 'on_site' }, 'Aisha arrived at Linden Court'],
  [{ kind: 'status_changed', statusFrom: 'paused', statusTo: 'on_site' }, 'Aisha resumed Linden Court'],
  [{ kind: 'status_changed', statusTo: 'assigned' }, 'Aisha returned Linden Court to Assigned'],
  [{ kind: 'photo_added', count: 2 }, 'Aisha added 2 photos to Linden Court'],
  [{ kind: 'signature_added', signerName: 'R. Gomez' }, 'R. Gomez signed for Linden Court'],
  [
    { kind: 'document_issued', documentNumber: 'I-1', total: 900, currency: 'USD' },
    'Aisha issued I-1 for 9 USD to Linden Court',
  ],
  [{ kind: 'change_rejected' }, 'Aisha made a change to Linden Court that was not applied'],
])('describes %j', (activity, expected) => {
  expect(
    describeActivity({ actorName: 'Aisha', ...activity }, formatMoney)
      .join(' Linden Court ')
      .trim(),
  ).toBe(expected);
});
