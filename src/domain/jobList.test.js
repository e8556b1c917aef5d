import { buildJobList, getDayStart, isJobLate } from './jobList';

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

const buildList = (jobs, options) => buildJobList(jobs, { filter: 'all', query: '', today, ...options });
const listItems = (type, ...args) => buildList(...args).items.filter((item) => item.type === type);
const selectIds = (jobs, filter, query = '') => listItems('job', jobs, { filter, query }).map((item) => item.id);

describe('filters and search', () => {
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

describe('sections', () => {
  const listSectionKeys = (...args) => listItems('section', ...args).map((item) => item.sectionKey);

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

  test('an unchanged job becomes overdue on the next day', () => {
    const jobs = [createJob('a', 12, 9)];
    expect(listSectionKeys(jobs)).toEqual([today]);
    expect(listSectionKeys(jobs, { today: getDay(13) })).toEqual(['overdue']);
  });

  test('a job whose window runs past midnight is under today', () => {
    expect(listSectionKeys([createJob('night', 11, 23, { durationMin: 120 })])).toEqual([today]);
  });
});

describe('the current job', () => {
  test('is a job under way rather than an earlier one', () => {
    const jobs = [createJob('first', 12, 8), createJob('started', 12, 14, { status: 'en_route' })];
    expect(buildList(jobs).currentJobId).toBe('started');
  });

  test('is the next job due rather than a paused one', () => {
    const jobs = [createJob('paused', 12, 8, { status: 'paused' }), createJob('next', 12, 14)];
    expect(buildList(jobs).currentJobId).toBe('next');
  });

  test("is never tomorrow's job", () => {
    expect(buildList([createJob('tomorrow', 13, 8)]).currentJobId).toBeUndefined();
  });
});

test('the jobs left today include overdue ones', () => {
  const jobs = [
    createJob('a', 11, 9),
    createJob('b', 12, 9),
    createJob('c', 13, 9),
    createJob('d', 12, 9, { status: 'completed' }),
  ];
  expect(buildList(jobs).jobsLeftCount).toBe(2);
});

test.each([
  ['assigned', 8, true],
  ['assigned', 10, false],
  ['on_site', 8, false],
])('at 10:30, a job that is %s and started at %d:00 is late: %p', (status, hour, isLateExpected) => {
  const [item] = listItems('job', [createJob('a', 12, hour, { status })]);
  expect(isJobLate(item, new Date(2027, 0, 12, 10, 30))).toBe(isLateExpected);
});
