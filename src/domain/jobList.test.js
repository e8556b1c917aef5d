import { countJobsLeftToday, findCurrentJob, getDayStart, groupJobsByDay, isJobLate, selectJobs } from './jobList';

const createTime = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const getDay = (day) => getDayStart(createTime(day, 12));
const today = getDay(12);

const createJob = (id, day, hour, overrides) => ({
  id,
  customerName: id,
  status: 'assigned',
  scheduledStart: createTime(day, hour),
  durationMin: 60,
  completedAt: null,
  ...overrides,
});

const selectIds = (jobs, filter, query = '') => selectJobs(jobs, { filter, query, today }).map((job) => job.id);

describe('selectJobs', () => {
  const jobs = [
    createJob('afternoon', 12, 14),
    createJob('morning', 12, 9, { status: 'paused' }),
    createJob('cancelled', 12, 10, { status: 'cancelled' }),
    createJob('finishedToday', 11, 9, { status: 'completed', completedAt: createTime(12, 8) }),
    createJob('finishedYesterday', 11, 8, { status: 'completed', completedAt: createTime(11, 23) }),
  ];

  test('Active has the open jobs by scheduled start', () => {
    expect(selectIds(jobs, 'active')).toEqual(['morning', 'afternoon']);
  });

  test('Completed today goes by the completion time, not the schedule', () => {
    expect(selectIds(jobs, 'completedToday')).toEqual(['finishedToday']);
  });

  test('All has closed jobs too', () => {
    expect(selectIds(jobs, 'all')).toHaveLength(5);
  });

  test.each(['cafe', "O'NEIL", 'oneil bedford', 'j-1042', '5550142'])('the query %p matches', (query) => {
    const details = {
      customerName: 'Café O’Neil',
      address: '418 Bedford Dr',
      number: 'J-1042',
      contactPhone: '555-0142',
    };
    expect(selectIds([...jobs, createJob('match', 12, 9, details)], 'all', query)).toEqual(['match']);
  });
});

describe('groupJobsByDay', () => {
  const listSectionKeys = (jobs) => groupJobsByDay(jobs, today).map((section) => section.key);

  test('overdue jobs come first, then coming days, then past days from the newest', () => {
    const jobs = [
      createJob('a', 8, 9, { status: 'completed' }),
      createJob('b', 9, 9),
      createJob('c', 10, 9, { status: 'cancelled' }),
      createJob('d', 12, 9),
      createJob('e', 13, 9),
    ];
    expect(listSectionKeys(jobs)).toEqual(['overdue', today, getDay(13), getDay(10), getDay(8)]);
  });

  test('a job whose window runs past midnight is under today', () => {
    expect(listSectionKeys([createJob('night', 11, 23, { durationMin: 120 })])).toEqual([today]);
  });
});

describe('findCurrentJob', () => {
  test('prefers a job under way to an earlier one', () => {
    const jobs = [createJob('first', 12, 8), createJob('started', 12, 14, { status: 'en_route' })];
    expect(findCurrentJob(jobs, today).id).toBe('started');
  });

  test('prefers the next job due to a paused one', () => {
    const jobs = [createJob('paused', 12, 8, { status: 'paused' }), createJob('next', 12, 14)];
    expect(findCurrentJob(jobs, today).id).toBe('next');
  });

  test("does not offer tomorrow's job", () => {
    expect(findCurrentJob([createJob('tomorrow', 13, 8)], today)).toBeUndefined();
  });
});

test('the jobs left today include overdue ones', () => {
  const jobs = [
    createJob('a', 11, 9),
    createJob('b', 12, 9),
    createJob('c', 13, 9),
    createJob('d', 12, 9, { status: 'completed' }),
  ];
  expect(countJobsLeftToday(jobs, today)).toBe(2);
});

test.each([
  ['assigned', 8, true],
  ['assigned', 10, false],
  ['on_site', 8, false],
])('at 10:30, a job that is %s and started at %d:00 is late: %p', (status, hour, isLateExpected) => {
  expect(isJobLate(createJob('a', 12, hour, { status }), new Date(2027, 0, 12, 10, 30))).toBe(isLateExpected);
});
