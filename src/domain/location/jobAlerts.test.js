import { listJobAlerts } from './jobAlerts';

const JOB = {
  id: '1',
  customerName: 'Harbor Dental',
  address: '418 N Bedford Dr',
  scheduledStart: '2027-01-12T17:00:00Z',
  status: 'assigned',
  createdInField: false,
  dispatchVersion: 1,
};
const LATER_START = '2027-01-12T19:00:00Z';

const formatStart = (isoTime) => isoTime.slice(11, 16);
const createOfficeChange = (changes) => ({ before: JOB, after: { ...JOB, dispatchVersion: 2, ...changes } });

test('a new job is announced with its time and address', () => {
  expect(listJobAlerts([{ before: null, after: JOB }], formatStart)).toEqual([
    { id: 'job-1', title: 'New job: Harbor Dental', body: '17:00 · 418 N Bedford Dr', jobId: '1' },
  ]);
});

test.each([
  ['Job moved', createOfficeChange({ scheduledStart: LATER_START }), '1'],
  ['Job address changed', createOfficeChange({ address: '1 Main St' }), '1'],
  ['Job cancelled', createOfficeChange({ status: 'cancelled' }), '1'],
  ['New job', { ...createOfficeChange(), before: { ...JOB, status: 'completed' } }, '1'],
  ['Job taken off your list', { before: JOB, after: null }, null],
])('announces "%s"', (title, change, jobId) => {
  expect(listJobAlerts([change], formatStart)).toMatchObject([{ title: `${title}: Harbor Dental`, jobId }]);
});

test.each([
  ['a job that the worker raised', { before: null, after: { ...JOB, createdInField: true, dispatchVersion: 0 } }],
  ["the worker's own reschedule", { before: JOB, after: { ...JOB, scheduledStart: LATER_START } }],
  ['a corrected description', createOfficeChange({ description: 'Bring a ladder' })],
  ['the same start in another notation', createOfficeChange({ scheduledStart: '2027-01-12T17:00:00.000Z' })],
  ['a closed job that leaves the phone', { before: { ...JOB, status: 'completed' }, after: null }],
])('does not announce %s', (_, change) => {
  expect(listJobAlerts([change], formatStart)).toEqual([]);
});

test('six changes at once become one summary', () => {
  const changes = Array.from({ length: 6 }, (_, index) => ({ before: null, after: { ...JOB, id: String(index) } }));

  expect(listJobAlerts(changes, formatStart)).toMatchObject([{ title: '6 jobs changed', jobId: null }]);
});
