import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react';

import { storeJob } from '@console/api/jobCache';
import { createBoardQuery, locationsQuery, workersQuery } from '@console/api/queries';
import { createQueryClient } from '@console/api/queryClient';

import { createCacheUpdater } from './cacheUpdater';
import { createBoardHandlers } from '../../testing/boardStubs';
import { createDispatchJob, createJobSummary, createLocation, createTeamMember } from '../../testing/factories';
import { stubApi } from '../../testing/stubApi';

const boardQuery = createBoardQuery('2027-03-13');

async function setUp() {
  const worker = createTeamMember({ sharingLocation: true });
  const job = createJobSummary({ assigneeId: worker.id, version: 2 });
  const location = createLocation({ workerId: worker.id, recordedAt: '2027-03-13T14:00:00Z' });
  const handlers = createBoardHandlers({ workers: [worker], jobs: [job], locations: [location] });
  const requests = stubApi(handlers);
  const queryClient = createQueryClient();
  const observeQuery = (query) => new QueryObserver(queryClient, query).subscribe(() => {});
  [boardQuery, locationsQuery, workersQuery].forEach(observeQuery);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  requests.length = 0;

  return {
    ...{ worker, job, location, handlers, requests, queryClient, observeQuery },
    applyEvent: createCacheUpdater(queryClient),
    getCachedJob: () => queryClient.getQueryData(boardQuery.queryKey).jobsById[job.id],
    getCachedLocation: () => queryClient.getQueryData(locationsQuery.queryKey)[worker.id],
  };
}

test('a job event fetches only that job', async () => {
  const { job, handlers, requests, applyEvent, getCachedJob } = await setUp();
  handlers[`GET /dispatch/jobs/${job.id}`] = createDispatchJob({ ...job, status: 'en_route', version: 3 });

  applyEvent({ type: 'job', jobId: job.id });

  await waitFor(() => expect(getCachedJob().status).toBe('en_route'));
  expect(requests.map(({ route }) => route)).toEqual([`GET /dispatch/jobs/${job.id}`]);
});

test('a burst of job events reloads the board once', async () => {
  const { requests, applyEvent } = await setUp();

  for (let index = 0; index < 500; index += 1) applyEvent({ type: 'job', jobId: `imported-${index}` });

  await waitFor(() => expect(requests.map(({ route }) => route)).toEqual(['GET /dispatch/board']));
});

test('the board reloads if a changed job cannot be fetched', async () => {
  const { job, applyEvent, getCachedJob } = await setUp();
  job.status = 'cancelled';

  applyEvent({ type: 'job', jobId: job.id });

  await waitFor(() => expect(getCachedJob().status).toBe('cancelled'));
});

test('an older version never replaces a job', async () => {
  const { job, queryClient, getCachedJob } = await setUp();

  storeJob(queryClient, createDispatchJob({ ...job, status: 'paused', version: 1 }));

  expect(getCachedJob().status).toBe('assigned');
});

test('a worker event updates that worker', async () => {
  const { worker, handlers, queryClient, applyEvent } = await setUp();
  handlers[`GET /dispatch/workers/${worker.id}`] = { ...worker, failedCount: 2 };

  applyEvent({ type: 'worker', workerId: worker.id });

  await waitFor(() => expect(queryClient.getQueryData(workersQuery.queryKey)[0].failedCount).toBe(2));
});

test('a late ping never moves the marker back', async () => {
  const { location, applyEvent, getCachedLocation } = await setUp();

  applyEvent({ type: 'location', location: { ...location, lat: 1, recordedAt: '2027-03-13T13:59:00Z' } });

  expect(getCachedLocation()).toEqual(location);
});

test('a ping survives an older response that was in flight', async () => {
  const { location, queryClient, applyEvent, getCachedLocation } = await setUp();
  const refetch = queryClient.invalidateQueries({ queryKey: locationsQuery.queryKey });

  applyEvent({ type: 'location', location: { ...location, lat: 1, recordedAt: '2027-03-13T14:01:00Z' } });
  await refetch;

  await waitFor(() => expect(getCachedLocation().lat).toBe(1));
});

test('reconnecting reloads what was missed', async () => {
  const { job, applyEvent, getCachedJob } = await setUp();
  job.status = 'on_site';

  applyEvent({ type: 'ready' });

  await waitFor(() => expect(getCachedJob().status).toBe('on_site'));
});

test('connecting does not interrupt the download of static data', async () => {
  const { queryClient, observeQuery, applyEvent } = await setUp();
  observeQuery({ queryKey: ['atlas'], queryFn: async () => 'outlines', staleTime: 'static' });

  applyEvent({ type: 'ready' });

  await waitFor(() => expect(queryClient.getQueryData(['atlas'])).toBe('outlines'));
});
