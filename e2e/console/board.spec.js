import { dragWithoutDropping, getCenter, getJobHandle, getWorkerRow, openLivePage } from '../support/board';
import { expect, test } from '../support/fixtures';

const BOARD_PATH = '/board?date=2027-03-10';
const NINE_AM = '2027-03-10T17:00:00Z';

async function expectSavedJob(company, job, { assigneeId, scheduledStart }) {
  await expect
    .poll(async () => {
      const savedJob = await company.getJob(job.id);
      return [savedJob.assigneeId, new Date(savedJob.scheduledStart)];
    })
    .toEqual([assigneeId, new Date(scheduledStart)]);
}

test('dropping an unassigned job on a worker’s name assigns it and keeps its time', async ({
  consolePage: page,
  company,
  worker,
}) => {
  const job = await company.createJob({ scheduledStart: NINE_AM });
  await openLivePage(page, BOARD_PATH);

  await dragWithoutDropping(
    page,
    getJobHandle(page, job),
    await getCenter(getWorkerRow(page, worker).getByText(worker.displayName)),
  );
  await page.mouse.up();

  await expect(getJobHandle(getWorkerRow(page, worker), job)).toBeVisible();
  await expectSavedJob(company, job, { assigneeId: worker.id, scheduledStart: NINE_AM });
});

test('dragging a job changes its worker and time', async ({ consolePage: page, company, worker }) => {
  const aisha = await company.createWorker({ displayName: 'Aisha Khan' });
  const job = await company.createJob({ assigneeId: worker.id, scheduledStart: NINE_AM, durationMin: 60 });
  await openLivePage(page, BOARD_PATH);
  const handle = getJobHandle(page, job);
  const { width: hourWidth } = await handle.boundingBox();

  const target = { x: (await getCenter(handle)).x + 2 * hourWidth, y: (await getCenter(getWorkerRow(page, aisha))).y };
  await dragWithoutDropping(page, handle, target);
  await page.mouse.up();

  await expectSavedJob(company, job, { assigneeId: aisha.id, scheduledStart: '2027-03-10T19:00:00Z' });
  await expect(page.getByRole('menu')).toBeHidden();
});

test('dropping a job on the unassigned list unassigns it', async ({ consolePage: page, company, worker }) => {
  const job = await company.createJob({ assigneeId: worker.id, scheduledStart: NINE_AM });
  await openLivePage(page, BOARD_PATH);

  await dragWithoutDropping(page, getJobHandle(page, job), await getCenter(page.getByText('Every job has a worker.')));
  await page.mouse.up();

  await expectSavedJob(company, job, { assigneeId: null, scheduledStart: NINE_AM });
});

test('dragging to the edge scrolls to workers that are out of view', async ({ consolePage: page, company }) => {
  for (let index = 10; index < 24; index += 1) await company.createWorker({ displayName: `Worker ${index}` });
  const job = await company.createJob({ scheduledStart: NINE_AM });
  await openLivePage(page, BOARD_PATH);
  const lastRow = getWorkerRow(page, { displayName: 'Worker 23' });
  const { x, y, height } = await page.getByRole('group', { name: 'Timeline' }).boundingBox();
  await expect(lastRow).not.toBeInViewport();

  await dragWithoutDropping(page, getJobHandle(page, job), { x: x + 120, y: y + height - 20 });

  await expect(page.getByRole('status', { name: 'Move' })).toContainText('Worker 23');
});

test('the keyboard assigns and moves a job', async ({ consolePage: page, company, worker }) => {
  const job = await company.createJob({ scheduledStart: NINE_AM });
  await openLivePage(page, BOARD_PATH);

  await getJobHandle(page, job).focus();
  for (const key of ['Space', 'ArrowDown', 'ArrowRight', 'ArrowRight', 'Space']) await page.keyboard.press(key);

  await expectSavedJob(company, job, { assigneeId: worker.id, scheduledStart: '2027-03-10T17:30:00Z' });
  await expect(getJobHandle(getWorkerRow(page, worker), job)).toBeFocused();
  await expect(page.getByRole('menu')).toBeHidden();
});

test('a New York job moved onto the first day of daylight saving time stays at 09:00', async ({
  consolePage: page,
  company,
  worker,
}) => {
  await company.api.patch('/dispatch/organization', { timeZone: 'America/New_York' });
  const job = await company.createJob({ assigneeId: worker.id, scheduledStart: '2027-03-13T14:00:00Z' });
  await openLivePage(page, '/board?date=2027-03-13');

  await getJobHandle(page, job).click();
  await page.getByRole('menuitem', { name: 'Move to next day' }).click();
  await expectSavedJob(company, job, { assigneeId: worker.id, scheduledStart: '2027-03-14T13:00:00Z' });
  await page.getByRole('button', { name: 'Next day' }).click();

  await expect(getJobHandle(page, job)).toHaveAccessibleName(/9:00\s–\s10:30\sAM/);
});

test('overlapping jobs are marked, and neither covers the other', async ({ consolePage: page, company, worker }) => {
  const first = await company.createJob({ assigneeId: worker.id, scheduledStart: NINE_AM });
  await openLivePage(page, BOARD_PATH);

  const second = await company.createJob({ assigneeId: worker.id, scheduledStart: '2027-03-10T17:30:00Z' });

  await expect(getJobHandle(page, first)).toHaveAccessibleName(/Overlaps another job/);
  const [firstBox, secondBox] = await Promise.all([first, second].map((job) => getJobHandle(page, job).boundingBox()));
  expect(secondBox.y).toBeGreaterThanOrEqual(firstBox.y + firstBox.height);
});

test('double-clicking a free slot starts a job for that worker and time', async ({
  consolePage: page,
  company,
  worker,
}) => {
  const job = await company.createJob({ assigneeId: worker.id, scheduledStart: NINE_AM, durationMin: 60 });
  await openLivePage(page, BOARD_PATH);
  const { x, y, width: hourWidth } = await getJobHandle(page, job).boundingBox();

  await page.mouse.dblclick(x + 2 * hourWidth, y + 10);

  await expect(page.getByLabel('Worker', { exact: true })).toHaveValue(worker.id);
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('11:00');
});

test('the board says that the connection is lost, and catches up afterwards', async ({
  consolePage: page,
  company,
  worker,
}) => {
  await openLivePage(page, BOARD_PATH);
  await expect(getWorkerRow(page, worker)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Connection lost at/)).toBeVisible();
  const job = await company.createJob({ assigneeId: worker.id, scheduledStart: NINE_AM });
  await page.context().setOffline(false);

  await expect(getJobHandle(page, job)).toBeVisible();
  await expect(page.getByText(/^Connection lost at/)).toBeHidden();
});

test('a move without a connection rolls back and says so', async ({ consolePage: page, company, worker }) => {
  const job = await company.createJob({ assigneeId: worker.id, scheduledStart: NINE_AM });
  await openLivePage(page, BOARD_PATH);
  await getJobHandle(page, job).click();

  await page.context().setOffline(true);
  await page.getByRole('menuitem', { name: 'Unassign' }).click();

  await expect(page.getByText('Harbor Dental wasn’t moved. The server can’t be reached.')).toBeVisible();
  await expect(getJobHandle(getWorkerRow(page, worker), job)).toBeVisible();
});
