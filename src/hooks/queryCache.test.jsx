import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ServicesProvider } from '@/contexts/ServicesContext';

import { useJob } from './useJob';
import { useJobIndex } from './useJobIndex';
import { useMarkJobSeen } from './useMarkJobSeen';
import { useNotices } from './useNotices';
import { useSyncStatus } from './useSyncStatus';
import { buildJob } from '../../testing/factories';
import { createTestServices } from '../../testing/services';

async function renderWithJobs(useHooks, options) {
  const jobs = [buildJob(), buildJob(), buildJob()];
  const phone = await createTestServices({ jobs, ...options });
  const wrapper = ({ children }) => (
    <ServicesProvider adapters={phone.adapters} services={phone.services}>
      {children}
    </ServicesProvider>
  );
  const { result } = renderHook(() => ({ index: useJobIndex().jobs, ...useHooks(jobs) }), { wrapper });
  await waitFor(() => expect(result.current.index).toHaveLength(3));
  return { phone, jobs, result };
}

test('a write updates the row and the query of its job, and reads no other job', async () => {
  const { phone, jobs, result } = await renderWithJobs(
    ([first, second]) => ({ first: useJob(first.id).job, second: useJob(second.id).job }),
    { isOnline: false },
  );
  const previous = result.current;
  const listJobIndex = jest.spyOn(phone.account.jobs, 'listJobIndex');
  const getJob = jest.spyOn(phone.account.jobs, 'getJob');

  await act(() => phone.account.actions.changeStatus(jobs[0].id, 'en_route'));

  await waitFor(() => expect(result.current.first.status).toBe('en_route'));
  const changedRows = result.current.index.filter((row) => !previous.index.includes(row));
  expect(changedRows).toMatchObject([{ id: jobs[0].id, status: 'en_route', pendingCount: 1 }]);
  expect(listJobIndex.mock.calls).toEqual([[new Set([jobs[0].id])]]);
  expect(getJob.mock.calls).toEqual([[jobs[0].id]]);
});

test('a reassigned job leaves the index and its open query, and a notice appears', async () => {
  const { phone, jobs, result } = await renderWithJobs(([first]) => ({ ...useJob(first.id), ...useNotices() }));

  await act(async () => phone.api.removeJob(jobs[0].id));

  await waitFor(() => expect(result.current.notices).toHaveLength(1));
  expect(result.current.job).toBeNull();
  expect(result.current.index).toHaveLength(2);
});

test('a change of the job that is open is not left marked, and that of another job is', async () => {
  const { phone, jobs, result } = await renderWithJobs(([first]) => useMarkJobSeen(useJob(first.id).job));

  await act(async () => jobs.slice(0, 2).forEach(({ id }) => phone.api.updateJob(id, { durationMin: 30 })));

  await waitFor(() => expect(result.current.index.map((row) => row.changeMark)).toEqual([null, 'changed', null]));
});

test('the sync status follows the network and the pending count', async () => {
  const { phone, jobs, result } = await renderWithJobs(useSyncStatus);

  await act(async () => {
    phone.setOnline(false);
    await phone.account.actions.addNote(jobs[0].id, 'Replaced the valve.');
  });

  await waitFor(() => expect(result.current).toMatchObject({ isOnline: false, pendingCount: 1, hasSyncError: false }));
});
