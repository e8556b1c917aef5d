import { screen, waitFor } from '@testing-library/react';

import { JobHandle } from '@console/components/board/JobHandle';
import { WorkerStatus } from '@console/components/board/WorkerStatus';
import { MapMarker } from '@console/components/map/MapMarker';
import { createCacheUpdater } from '@console/live/cacheUpdater';
import { getDay, getInstant, HOUR_MS } from '@console/utils/zonedTime';

import { BoardPage } from './BoardPage';
import { createBoardHandlers } from '../../testing/boardStubs';
import { createDispatchJob, createJobSummary, createLocation, createTeamMember } from '../../testing/factories';
import { renderPage } from '../../testing/renderPage';
import { stubApi } from '../../testing/stubApi';

jest.mock('@console/components/map/BaseLayers', () => ({ BaseLayers: () => null }));
// The real components run inside mock functions, which record each render. Every row renders a WorkerStatus.
jest.mock('@console/components/board/JobHandle', () => mockComponent('@console/components/board/JobHandle'));
jest.mock('@console/components/board/WorkerStatus', () => mockComponent('@console/components/board/WorkerStatus'));
jest.mock('@console/components/map/MapMarker', () => mockComponent('@console/components/map/MapMarker'));

function mockComponent(path) {
  const actualModule = jest.requireActual(path);
  const name = path.split('/').at(-1);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

const WORKER_COUNT = 100;
const JOBS_PER_WORKER = 8;
const TIME_ZONE = 'America/New_York';
const WAIT_OPTIONS = { timeout: 30_000 };

const listRendered = (component, selectKey) => [...new Set(component.mock.calls.map(([props]) => selectKey(props)))];
const getRenders = () => ({
  rowWorkerIds: listRendered(WorkerStatus, ({ worker }) => worker.id),
  blockWorkerIds: listRendered(JobHandle, ({ job }) => job.assigneeId),
  markerLats: listRendered(MapMarker, ({ lat }) => lat),
});

async function renderLargeBoard() {
  const firstStart = getInstant(getDay(Date.now(), TIME_ZONE), '08:00', TIME_ZONE);
  const workers = Array.from({ length: WORKER_COUNT }, () => createTeamMember({ sharingLocation: true }));
  const locations = workers.map(({ id }, index) => createLocation({ workerId: id, lat: 41 + index / 1000 }));
  const jobs = Array.from({ length: WORKER_COUNT * JOBS_PER_WORKER }, (_, index) =>
    createJobSummary({
      assigneeId: workers[Math.floor(index / JOBS_PER_WORKER)].id,
      scheduledStart: new Date(firstStart + (index % JOBS_PER_WORKER) * HOUR_MS).toISOString(),
      lat: 40 + index / 1000,
      lng: -74,
    }),
  );
  const handlers = createBoardHandlers({ workers, jobs, locations });
  stubApi(handlers);
  const { queryClient } = renderPage(<BoardPage />);

  await waitFor(() => expect(screen.getAllByText('80%')).toHaveLength(workers.length), WAIT_OPTIONS);
  expect(screen.getAllByTitle(/^[0-9]+ jobs$/).length).toBeGreaterThan(1);
  expect(document.querySelectorAll('[data-job-id]')).toHaveLength(jobs.length);
  jest.clearAllMocks();

  function changeJob(job, changes) {
    handlers[`GET /dispatch/jobs/${job.id}`] = createDispatchJob({ ...job, ...changes, version: 2 });
    applyEvent({ type: 'job', jobId: job.id });
  }
  const applyEvent = createCacheUpdater(queryClient);
  return { workers, jobs, locations, applyEvent, changeJob };
}

// Only the date is frozen, so that no age label changes during a test.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.now()));

describe('with 100 workers and 800 jobs', () => {
  test('a ping renders only that worker’s marker and status line', async () => {
    const { locations, applyEvent } = await renderLargeBoard();
    const location = { ...locations[42], lat: 45, batteryPct: 7 };

    applyEvent({ type: 'location', location });
    await screen.findByText('7%', {}, WAIT_OPTIONS);

    expect(getRenders()).toEqual({ rowWorkerIds: [location.workerId], blockWorkerIds: [], markerLats: [45] });
  });

  test('a job change renders only its row and its pin', async () => {
    const { jobs, changeJob } = await renderLargeBoard();
    const job = jobs[345];

    changeJob(job, { status: 'cancelled' });
    await screen.findByText('Cancelled', {}, WAIT_OPTIONS);

    expect(getRenders()).toEqual({
      rowWorkerIds: [job.assigneeId],
      blockWorkerIds: [job.assigneeId],
      markerLats: [expect.closeTo(job.lat, 0)],
    });
  });

  test('a reassignment renders only the two rows and the pin', async () => {
    const { workers, jobs, changeJob } = await renderLargeBoard();
    const workerIds = [workers[0].id, workers[70].id];

    changeJob(jobs[0], { assigneeId: workers[70].id, customerName: 'Moved' });
    await screen.findByText('Moved', {}, WAIT_OPTIONS);

    expect(getRenders()).toEqual({
      rowWorkerIds: workerIds,
      blockWorkerIds: workerIds,
      markerLats: [expect.closeTo(jobs[0].lat, 0)],
    });
  });
});
