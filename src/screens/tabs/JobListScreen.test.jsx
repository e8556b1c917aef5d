import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { AccessibilityInfo, BackHandler, Platform, RefreshControl } from 'react-native';

import * as statusPillModule from '@/components/ui/StatusPill';

import { JobListScreen } from './JobListScreen';
import { buildJob } from '../../../testing/factories';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/render';

const renderJobList = (options) => renderScreen(JobListScreen, options);
const getDayOffset = (dayCount) => addDays(new Date(), dayCount).toISOString();

afterEach(() => jest.restoreAllMocks());

describe('rows', () => {
  test('show the customer, address, time window and status', async () => {
    const scheduledStart = new Date(2099, 0, 12, 9).toISOString();
    await renderJobList({ jobs: [buildJob({ scheduledStart })] });

    const name = /^Harbor Dental, Assigned, 9:00 – 10:30 AM, 418 N Bedford Dr, Beverly Hills/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test("follow the phone's 24-hour clock", async () => {
    const scheduledStart = new Date(2099, 0, 12, 14).toISOString();
    await renderJobList({ jobs: [buildJob({ scheduledStart })], locale: { uses24HourClock: true } });
    expect(await screen.findByText('14:00 – 15:30')).toBeOnTheScreen();
  });

  test('are in day sections, overdue first', async () => {
    await renderJobList({ jobs: [1, 0, -3].map((days) => buildJob({ scheduledStart: getDayOffset(days) })) });
    await screen.findByText('Today');

    const labels = screen.getAllByText(/^(Overdue|Today|Tomorrow)$/).map((label) => label.props.children);
    expect(labels).toEqual(['Overdue', 'Today', 'Tomorrow']);
  });

  test('move to Today when the app returns after midnight', async () => {
    const { adapters } = await renderJobList({
      jobs: [buildJob({ scheduledStart: getDayOffset(1) })],
      isOnline: false,
    });
    await screen.findByText('Tomorrow');

    jest.spyOn(Date, 'now').mockReturnValue(addDays(new Date(), 1).getTime());
    await act(async () => adapters.appState.setForeground(true));

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('open Job Detail', async () => {
    const job = buildJob();
    const { navigation } = await renderJobList({ jobs: [job] });

    await pressButton(/^Harbor Dental/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: job.id } });
  });

  test('render only when their own job changes', async () => {
    const pillSpy = jest.spyOn(statusPillModule, 'StatusPill');
    const jobs = [buildJob({ status: 'en_route' }), buildJob(), buildJob(), buildJob()];
    const { account } = await renderJobList({ jobs, isOnline: false });
    await screen.findByText('En route');
    pillSpy.mockClear();

    await act(() => account.actions.changeStatus(jobs[0].id, 'on_site'));
    await screen.findByText('On site');

    expect(pillSpy.mock.calls.map(([props]) => props.status)).toEqual(['on_site']);
  });
});

test("the header says so once today's last job is completed", async () => {
  await renderJobList({ jobs: [buildJob({ status: 'completed', completedAt: getDayOffset(0) })] });

  expect(await screen.findByText(/· all done today$/)).toBeOnTheScreen();
});

describe('filters and search', () => {
  const createJobs = () => [
    buildJob(),
    buildJob({ customerName: 'Priya Raman', status: 'completed', completedAt: getDayOffset(0) }),
    buildJob({ customerName: 'Westside Storage', status: 'cancelled' }),
  ];
  const listCustomers = () =>
    screen.queryAllByText(/^(Harbor Dental|Priya Raman|Westside Storage)$/).map((text) => text.props.children);

  test.each([
    ['Active', ['Harbor Dental']],
    ['Completed today', ['Priya Raman']],
    ['All', ['Harbor Dental', 'Priya Raman', 'Westside Storage']],
  ])('%s lists %j', async (filterLabel, expectedCustomers) => {
    await renderJobList({ jobs: createJobs() });
    expect(screen.getByRole('radio', { name: 'Active' })).toBeChecked();

    fireEvent.press(screen.getByRole('radio', { name: filterLabel }));

    await waitFor(() => expect(listCustomers().sort()).toEqual(expectedCustomers));
  });

  test("Android's back button closes the search", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderJobList();
    const subscribeSpy = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Search');
    const [, handleBackPress] = subscribeSpy.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByLabelText('Search jobs')).not.toBeOnTheScreen();
  });

  test('a search with no active match offers to search all jobs', async () => {
    await renderJobList({ jobs: createJobs() });
    await pressButton('Search');

    fireEvent.changeText(screen.getByLabelText('Search jobs'), 'priya');
    await pressButton('Search all jobs');

    await waitFor(() => expect(listCustomers()).toEqual(['Priya Raman']));
  });
});

describe('the next action', () => {
  test('is on the current job only', async () => {
    await renderJobList({ jobs: [buildJob(), buildJob({ status: 'en_route' })] });

    expect(await screen.findByRole('button', { name: 'Arrive' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start travel' })).not.toBeOnTheScreen();
  });

  test('gives a haptic tap and an announcement', async () => {
    const { adapters } = await renderJobList({ jobs: [buildJob()], isOnline: false });

    await pressButton('Start travel');

    await waitFor(() => expect(adapters.haptics.getPlayedEffects()).toEqual(['impact']));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Status: En route');
  });
});

describe('sync', () => {
  test('the banner shows the offline state and the pending count until the change is sent', async () => {
    const { setOnline } = await renderJobList({ jobs: [buildJob()], isOnline: false });
    await pressButton('Start travel');
    expect(await screen.findByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();

    await act(async () => setOnline(true));

    await waitFor(() => expect(screen.queryByText(/waiting to sync/)).not.toBeOnTheScreen());
  });

  test('pulling to refresh brings a new job, marked as new', async () => {
    const { api } = await renderJobList({ isOnline: false });
    api.setReachable(true);
    api.saveJob(buildJob());
    await screen.findByText('No jobs assigned to you');

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByRole('button', { name: /^Harbor Dental, Assigned.*New$/ })).toBeOnTheScreen();
  });

  test('starting a new job from its card clears its mark', async () => {
    const { api } = await renderJobList();
    await screen.findByText('No jobs assigned to you');
    await act(async () => api.saveJob(buildJob()));
    await screen.findByText('New');

    await pressButton('Start travel');

    await waitFor(() => expect(screen.queryByText('New')).not.toBeOnTheScreen());
  });

  test('a job that the office changed is marked', async () => {
    const job = buildJob();
    const { api } = await renderJobList({ jobs: [job] });

    await act(async () => api.updateJob(job.id, { description: 'Bring a ladder.' }));

    expect(await screen.findByText('Changed')).toBeOnTheScreen();
  });

  test('a job that was reassigned leaves a notice until it is dismissed', async () => {
    const job = buildJob();
    const { api } = await renderJobList({ jobs: [job] });

    await act(async () => api.removeJob(job.id));
    expect(await screen.findByText(/Harbor Dental.*No longer assigned to you/)).toBeOnTheScreen();
    await pressButton('Got it');

    await waitFor(() => expect(screen.queryByText(/Harbor Dental/)).not.toBeOnTheScreen());
  });
});
