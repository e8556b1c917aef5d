import { validateJobDetails } from './jobDetails';

const VALID_DETAILS = {
  customerName: 'Elm Court',
  address: '705 N Elm Dr',
  scheduledStart: '2027-01-12T16:30:00.000Z',
  durationMin: 60,
};

test.each([
  ['only the required properties', {}],
  ['a name of 500 emoji', { customerName: '🔧'.repeat(500) }],
  ['an email address', { contactEmail: 'sam.lee+work@example.co.uk' }],
  ['a duration of 7 days', { durationMin: 10_080 }],
])('accepts %s', (_, overrides) => {
  expect(validateJobDetails({ ...VALID_DETAILS, ...overrides })).toEqual({});
});

test.each([
  ['customerName', '  '],
  ['customerName', 'x'.repeat(501)],
  ['address', ''],
  ['town', 'x'.repeat(501)],
  ['contactEmail', 'sam@example'],
  ['description', 'x'.repeat(5001)],
  ['scheduledStart', null],
  ['durationMin', 0],
  ['durationMin', 1.5],
  ['durationMin', 10_081],
])('rejects an invalid %s (case %#)', (key, value) => {
  expect(Object.keys(validateJobDetails({ ...VALID_DETAILS, [key]: value }))).toEqual([key]);
});
