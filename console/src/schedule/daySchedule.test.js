import { getDayBounds } from '@console/utils/zonedTime';

import { applyPendingUpdates, buildDaySchedule, findStartedJob } from './daySchedule';
import { createJobSummary, createTeamMember } from '../../testing/factories';

const dayBounds = getDayBounds('2027-03-13', 'UTC');
const worker = createTeamMember();

test('a row has the jobs that overlap the day, in order of start', () => {
  const [afternoon, overnight, endsAtMidnight, tomorrow] = [
    ['2027-03-13T15:00:00Z', 60],
    ['2027-03-12T23:00:00Z', 120],
    ['2027-03-12T23:00:00Z', 60],
    ['2027-03-14T00:00:00Z', 60],
  ].map(([scheduledStart, durationMin]) => createJobSummary({ assigneeId: worker.id, scheduledStart, durationMin }));

  const { rows } = buildDaySchedule([afternoon, overnight, endsAtMidnight, tomorrow], [worker], dayBounds);

  expect(rows).toEqual([{ worker, jobs: [overnight, afternoon] }]);
});

test('the unassigned jobs are the active ones of any day', () => {
  const nextMonth = createJobSummary({ scheduledStart: '2027-04-13T15:00:00Z' });

  const schedule = buildDaySchedule([nextMonth, createJobSummary({ status: 'cancelled' })], [], dayBounds);

  expect(schedule.unassignedJobs).toEqual([nextMonth]);
});

test('dispatchers have no row, and a deactivated worker has one only with jobs', () => {
  const deactivated = createTeamMember({ isActive: false });
  const accounts = [createTeamMember({ role: 'dispatcher' }), createTeamMember({ isActive: false }), deactivated];

  const { rows } = buildDaySchedule([createJobSummary({ assigneeId: deactivated.id })], accounts, dayBounds);

  expect(rows.map((row) => row.worker)).toEqual([deactivated]);
});

test('a pending reassignment returns the job to Assigned', () => {
  const job = createJobSummary({ assigneeId: worker.id, status: 'on_site' });

  const jobsById = applyPendingUpdates({ [job.id]: job }, [{ jobId: job.id, changes: { assigneeId: 'other' } }]);

  expect(jobsById[job.id]).toMatchObject({ assigneeId: 'other', status: 'assigned', isOnPhone: false });
});

test('a job in progress is more current than a paused one', () => {
  const jobs = ['completed', 'paused', 'assigned', 'en_route'].map((status) => createJobSummary({ status }));

  expect(findStartedJob(jobs).status).toBe('en_route');
});
