import { createCompany } from '../../testing/server';
import { captureScreen, expect, test } from '../support/fixtures';
import { importPostcodes } from '../support/postcodes';
import { openTab } from '../support/workerSteps';

const HOUR_MS = 3_600_000;

const JOBS = [
  { customerName: 'Harbor Dental', lat: 34.0692, lng: -118.4051 },
  { customerName: 'Priya Raman', address: '1130 Tower Rd', lat: 34.0902, lng: -118.4155 },
  {
    customerName: 'Olive Street Bakery',
    address: '8840 Burton Way',
    town: 'Los Angeles',
    lat: 34.0721,
    lng: -118.3842,
  },
  { customerName: 'Westside Storage', address: '2210 Cotner Ave', town: 'Los Angeles', lat: 34.0512, lng: -118.4235 },
  { customerName: 'Cotner Auto Body', address: '2240 Cotner Ave', town: 'Los Angeles', lat: 34.0512, lng: -118.4235 },
  {
    customerName: 'The Wilshire Terrace Homeowners Association',
    address: 'Service yard behind the north tower',
    postcode: null,
  },
];

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const fillInput = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

test('the map and its list', async ({ company, worker, phone }) => {
  const { page } = phone;
  await phone.signIn(worker);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-empty');

  const firstStart = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  for (const [index, job] of JOBS.entries()) {
    const scheduledStart = new Date(firstStart + index * 2 * HOUR_MS).toISOString();
    await company.createJob({ ...job, assigneeId: worker.id, scheduledStart });
  }
  await pressButton(page, 'Pin: Harbor Dental');
  await pressButton(page, 'Start travel');
  await pressButton(page, /418 N Bedford Dr/);
  await captureScreen(page, 'map-selected');
  await pressButton(page, 'Show all jobs');
  await captureScreen(page, 'map');
  await pressButton(page, 'Pin: 2 jobs');
  await captureScreen(page, 'map-shared-pin');
  await page.keyboard.press('Escape');

  await phone.goOffline();
  await captureScreen(page, 'map-offline-list');
  await pressButton(page, 'Show map');
  await page.getByTestId('stop-strip').evaluate((strip) => strip.scrollBy({ left: strip.scrollWidth }));
  await captureScreen(page, 'map-offline-no-pin');
});

test('going on shift', async ({ worker, phone }) => {
  const { page } = phone;
  const toggle = page.getByRole('switch', { name: 'On shift' });
  await phone.open({
    location: { access: { foreground: 'blocked', background: 'undetermined' } },
    notifications: { permission: 'blocked' },
  });
  await phone.signIn(worker);
  await toggle.click();
  await captureScreen(page, 'shift-permission-blocked');
  await pressButton(page, 'Not now');

  await page.evaluate(() => globalThis.preview.location.setAccess({ foreground: 'granted' }));
  await toggle.click();
  await captureScreen(page, 'shift-background-explanation');
  await pressButton(page, 'Not now');
  await openTab(page, 'Settings');
  await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shift-settings');

  await page.evaluate(() => globalThis.preview.location.setAccess({ areServicesEnabled: false }));
  await expect(page.getByText('You’re off shift')).toBeVisible();
  await captureScreen(page, 'shift-interrupted');
});

test('a new job', async ({ server, phone }) => {
  const { page } = phone;
  await importPostcodes(server);
  const company = await createCompany(server, { country: 'GB', currency: 'GBP' });
  await phone.signIn(await company.createWorker());
  await openTab(page, 'New job');
  await captureScreen(page, 'new-job-empty');
  await pressButton(page, 'Save job');
  await captureScreen(page, 'new-job-errors');

  await fillInput(page, 'Customer name', 'Elm Court Apartments');
  await fillInput(page, 'Contact phone', '01865 496 017');
  await fillInput(page, 'Street address', '14 Folly Bridge');
  await fillInput(page, 'Postcode', 'OX1 4JU');
  await page.getByRole('radio', { name: 'Oxford' }).click();
  await captureScreen(page, 'new-job-towns');
  await page.getByRole('radio', { name: 'Other' }).click();
  await fillInput(page, 'Minutes', '150');
  await captureScreen(page, 'new-job-duration');

  await pressButton(page, 'Save job');
  await pressButton(page, /^Elm Court Apartments, Assigned/);
  await pressButton(page, /^Edit details/);
  await captureScreen(page, 'edit-job');
});
