import { screen, waitFor, within } from '@testing-library/react';

import { BoardPage } from './BoardPage';
import { createBoardHandlers, listRequestBodies } from '../../testing/boardStubs';
import { createJobSummary, createTeamMember } from '../../testing/factories';
import { renderPage } from '../../testing/renderPage';
import { createProblem, stubApi } from '../../testing/stubApi';

jest.mock('@console/components/map/BaseLayers', () => ({ BaseLayers: () => null }));

const marco = createTeamMember({ displayName: 'Marco Ortiz' });
const aisha = createTeamMember({ displayName: 'Aisha Khan' });

// The job starts at 09:00 in New York, on the day before daylight saving time.
const createMarcoJob = (overrides) =>
  createJobSummary({ customerName: 'Harbor Dental', assigneeId: marco.id, assigneeName: 'Marco Ortiz', ...overrides });

const queryJobOf = (worker) =>
  within(screen.getByRole('listitem', { name: worker.displayName })).queryByRole('button', { name: /Harbor Dental/ });

async function renderBoard(jobs) {
  const handlers = createBoardHandlers({ workers: [marco, aisha], jobs });
  const requests = stubApi(handlers);
  const { user } = renderPage(<BoardPage />, { path: '/board', url: '/board?date=2027-03-13' });
  const handle = await screen.findByRole('button', { name: /Harbor Dental/ });
  handle.focus();
  return { user, handlers, handle, listUpdates: () => listRequestBodies(requests, 'PATCH') };
}

test('“Move to next day” keeps 09:00 across the start of daylight saving time', async () => {
  const { user, handle, listUpdates } = await renderBoard([createMarcoJob()]);

  await user.click(handle);
  await user.click(screen.getByRole('menuitem', { name: 'Move to next day' }));

  await screen.findByText(/is with Marco Ortiz on Sun, Mar 14 at 9:00\sAM/);
  expect(listUpdates()).toEqual([{ scheduledStart: '2027-03-14T13:00:00.000Z' }]);
});

test('the keyboard moves a job to another worker and time, and keeps the focus on it', async () => {
  const { user, listUpdates } = await renderBoard([createMarcoJob()]);

  await user.keyboard(' {ArrowDown}{ArrowRight} ');

  await screen.findByText(/is with Aisha Khan/);
  expect(listUpdates()).toEqual([{ assigneeId: aisha.id, scheduledStart: '2027-03-13T14:15:00.000Z' }]);
  expect(document.activeElement).toBe(queryJobOf(aisha));
});

test('a keyboard move announces its target and any overlap', async () => {
  const { user } = await renderBoard([
    createMarcoJob(),
    createJobSummary({ customerName: 'Nora', assigneeId: aisha.id }),
  ]);

  await user.keyboard(' {ArrowDown}');

  expect(screen.getByRole('status', { name: 'Move' }).textContent).toMatch(
    /^Aisha Khan, Sat, Mar 13, .*overlaps Nora$/,
  );
});

test('Escape cancels a keyboard move', async () => {
  const { user, listUpdates } = await renderBoard([createMarcoJob()]);

  await user.keyboard(' {ArrowDown}{Escape}');

  expect(screen.getByRole('status', { name: 'Move' }).textContent).toBe('');
  expect(listUpdates()).toEqual([]);
});

test('a move shows before the server answers, and rolls back if it is refused', async () => {
  const job = createMarcoJob();
  const { user, handlers } = await renderBoard([job]);
  let refuseUpdate;
  handlers[`PATCH /dispatch/jobs/${job.id}`] = () => new Promise((_, reject) => (refuseUpdate = reject));

  await user.keyboard(' {ArrowDown} ');
  await waitFor(() => expect(queryJobOf(aisha)).not.toBeNull());
  refuseUpdate(createProblem(409, 'the job is closed'));

  await screen.findByText('Harbor Dental wasn’t moved. The job is closed.');
  await waitFor(() => expect(queryJobOf(marco)).not.toBeNull());
});

test('Undo returns a job to where it was', async () => {
  const { user, listUpdates } = await renderBoard([createMarcoJob()]);
  await user.keyboard(' {ArrowDown}{ArrowLeft} ');

  await user.click(await screen.findByRole('button', { name: 'Undo' }));

  await screen.findByText(/is with Marco Ortiz/);
  expect(listUpdates()[1]).toEqual({ assigneeId: marco.id, scheduledStart: '2027-03-13T14:00:00.000Z' });
});

test('taking a started job from its worker asks first', async () => {
  const { user, listUpdates } = await renderBoard([createMarcoJob({ status: 'on_site' })]);

  await user.keyboard(' {ArrowDown} ');
  expect(listUpdates()).toEqual([]);
  await user.click(screen.getByRole('button', { name: 'Reassign' }));

  await screen.findByText(/is with Aisha Khan/);
});

test('a closed job can be opened but not moved', async () => {
  const { user } = await renderBoard([createMarcoJob({ status: 'completed' })]);

  await user.keyboard(' ');

  expect(screen.getAllByRole('menuitem').map((item) => item.textContent)).toEqual(['Open job']);
});

test('the menu assigns an unassigned job', async () => {
  const { user, listUpdates } = await renderBoard([createMarcoJob({ assigneeId: null, assigneeName: null })]);

  await user.keyboard('{Enter}{ArrowDown}{Enter}');
  await user.selectOptions(screen.getByLabelText('Worker'), 'Aisha Khan');
  await user.click(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/^Saved/);
  expect(listUpdates()).toEqual([{ assigneeId: aisha.id }]);
});

test('a block names what needs attention', async () => {
  const { handle } = await renderBoard([
    createMarcoJob({ isOnPhone: false, rejectedChangeCount: 1 }),
    createJobSummary({ assigneeId: marco.id }),
  ]);

  expect(handle.title).toMatch(/Overlaps another job, Has changes that were not applied, Not on the phone yet$/);
});

test('a failed request is shown as an error that can be retried, not as an empty day', async () => {
  const { 'GET /dispatch/board': getBoard, ...handlers } = createBoardHandlers({ workers: [marco] });
  stubApi(handlers);
  const { user } = renderPage(<BoardPage />);
  await screen.findByText('The board didn’t load');
  handlers['GET /dispatch/board'] = getBoard;

  await user.click(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('listitem', { name: 'Marco Ortiz' })).not.toBeNull();
});
