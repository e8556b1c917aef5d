import { expect, test } from '../support/fixtures';

const START_POSITION = { lat: 34.0736, lng: -118.4004 };

const getShiftToggle = (page) => page.getByRole('switch', { name: 'On shift' });

async function listLocations(company) {
  const { data } = await company.api.get('/dispatch/locations');
  return data.locations;
}

async function goOnShift(page) {
  await getShiftToggle(page).click();
  await page.waitForFunction(() => globalThis.preview.location.getPersistentNotification());
}

test('acceptance 9: on shift, a walk of 150 m reaches the dispatcher', async ({ company, worker, phone }) => {
  const { page } = phone;
  await phone.open({ location: { position: START_POSITION } });
  await phone.signIn(worker);

  await goOnShift(page);
  await expect
    .poll(() => listLocations(company))
    .toMatchObject([{ workerId: worker.id, ...START_POSITION, batteryPct: 76 }]);
  await page.evaluate(() => globalThis.preview.location.walkNorth(150));

  await expect.poll(async () => (await listLocations(company))[0].lat).toBeGreaterThan(START_POSITION.lat + 0.00089);
  await getShiftToggle(page).click();
  await expect.poll(() => listLocations(company)).toEqual([]);
});

test('acceptance 10: with permission denied, the toggle reverts and explains', async ({ company, worker, phone }) => {
  const { page } = phone;
  await phone.open({ location: { access: { foreground: 'denied' }, answers: { foreground: 'denied' } } });
  await phone.signIn(worker);

  await getShiftToggle(page).click();

  await expect(page.getByRole('heading', { name: 'Location permission is off' })).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(getShiftToggle(page)).not.toBeChecked();
  expect(await page.evaluate(() => globalThis.preview.links.getOpenedUrls())).toEqual(['app-settings:']);
  expect(await listLocations(company)).toEqual([]);
});

test('a shift begun offline survives a restart and reports on reconnect', async ({ company, worker, phone }) => {
  const { page } = phone;
  await phone.open({ location: { position: START_POSITION, fixIntervalMs: null } });
  await phone.signIn(worker);
  await phone.goOffline();
  await goOnShift(page);
  await page.evaluate(() => globalThis.preview.location.emitFix({ lat: 34.2 }));

  await phone.restart();
  await expect(getShiftToggle(page)).toBeChecked();
  await phone.goOnline();

  await expect.poll(() => listLocations(company)).toMatchObject([{ lat: 34.2 }]);
});

test('a job assigned on shift raises a notification that opens it', async ({ company, worker, phone }) => {
  const { page } = phone;
  await phone.signIn(worker);
  await goOnShift(page);

  await company.createJob({ assigneeId: worker.id, customerName: 'Burst Pipe Cafe' });

  const listShown = () => page.evaluate(() => globalThis.preview.notifications.listShown());
  await expect.poll(listShown).toMatchObject([{ title: 'New job: Burst Pipe Cafe' }]);
  await page.evaluate((id) => globalThis.preview.notifications.press(id), (await listShown())[0].id);
  await expect(page.getByRole('heading', { name: 'Burst Pipe Cafe' })).toBeVisible();
});

test("the map draws pins in their relative positions, and links to and from a job's details", async ({
  company,
  worker,
  phone,
}) => {
  const { page } = phone;
  await company.createJob({ assigneeId: worker.id, customerName: 'South West', lat: 34.05, lng: -118.43 });
  await company.createJob({ assigneeId: worker.id, customerName: 'North East', lat: 34.09, lng: -118.38 });
  await phone.signIn(worker);
  await page.getByRole('tab', { name: 'Map' }).click();
  const northEastPin = page.getByRole('button', { name: 'Pin: North East' });

  const southWestBox = await page.getByRole('button', { name: 'Pin: South West' }).boundingBox();
  const northEastBox = await northEastPin.boundingBox();
  expect(northEastBox.x).toBeGreaterThan(southWestBox.x);
  expect(northEastBox.y).toBeLessThan(southWestBox.y);

  await northEastPin.click();
  await expect(page.getByRole('heading', { name: 'North East' })).toBeVisible();
  await page.getByRole('button', { name: /418 N Bedford Dr/ }).click();
  await expect(page.getByTestId('stop-strip').getByText('North East')).toBeInViewport({ ratio: 1 });
});
