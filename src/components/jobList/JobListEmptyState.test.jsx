import { screen } from '@testing-library/react-native';

import { JobListEmptyState } from './JobListEmptyState';
import { renderScreen } from '../../../testing/render';
import { createTestServices } from '../../../testing/services';

const NO_JOBS_TITLE = 'No jobs assigned to you';

const renderEmptyState = (props, options) =>
  renderScreen(() => <JobListEmptyState filter="active" {...props} />, options);

test('says so when the worker has no jobs', async () => {
  await renderEmptyState();
  expect(screen.getByText(NO_JOBS_TITLE)).toBeOnTheScreen();
});

test('is a skeleton while the jobs load', async () => {
  await renderEmptyState({ isLoading: true });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a read error is not shown as having no jobs', async () => {
  await renderEmptyState({ isError: true });
  expect(screen.getByText('Couldn’t open your jobs')).toBeOnTheScreen();
});

test('a failed first download is not shown as having no jobs', async () => {
  const environment = await createTestServices({ isSignedIn: false });
  environment.api.failNext('pullChanges', 500);
  environment.adapters.appState.setForeground(false);
  await environment.services.session.signIn(environment.credentials);

  await renderEmptyState({}, { environment });

  expect(await screen.findByText('Your jobs haven’t downloaded yet')).toBeOnTheScreen();
});
