import { act, fireEvent, screen } from '@testing-library/react-native';

import { useJob } from '@/hooks/useJob';

import { StatusButton } from './StatusButton';
import { buildJob } from '../../../testing/factories';
import { renderScreen } from '../../../testing/render';

function Subject({ route }) {
  const { job } = useJob(route.params.jobId);
  return job && <StatusButton job={job} />;
}

afterEach(() => jest.useRealTimers());

test('a double tap advances the job one step', async () => {
  const job = buildJob();
  await renderScreen(Subject, { params: { jobId: job.id }, jobs: [job], isOnline: false });
  const button = await screen.findByRole('button', { name: 'Start travel' });
  jest.useFakeTimers();

  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(200));
  fireEvent.press(screen.getByRole('button', { name: 'Arrive' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'Arrive' })).toBeEnabled();
});
