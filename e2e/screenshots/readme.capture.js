import { ORGANIZATION_DETAILS, PRICE_LIST } from '../../dev/seed/catalog';
import { openLivePage } from '../support/board';
import { issueDocument, openDocumentEditor } from '../support/documents';
import { captureScreen, expect, test } from '../support/fixtures';
import { getButton } from '../support/onSite';
import { createSampleDay, findMorningTimeZone } from '../support/sampleDay';
import { addPriceListItem, getJobCard, returnToJobList } from '../support/workerSteps';

const EMPTY_GEOMETRY = { type: 'GeometryCollection', geometries: [] };
const LAND_GEOMETRY = { type: 'GeometryCollection', geometries: [{ type: 'Polygon', arcs: [[0]] }] };
const LAND_RING = [
  [-130, 20],
  [-100, 20],
  [-100, 50],
  [-130, 50],
  [-130, 20],
];

// Replaces both atlases with one rectangle of land around the sample jobs.
const BLANK_ATLAS = {
  type: 'Topology',
  arcs: [LAND_RING],
  objects: { countries: EMPTY_GEOMETRY, states: LAND_GEOMETRY, counties: EMPTY_GEOMETRY },
};

test('the phone for the README', async ({ server, company, addPhone }) => {
  await company.api.patch('/dispatch/organization', ORGANIZATION_DETAILS);
  for (const item of PRICE_LIST) await company.api.post('/dispatch/price-list-items', item);
  const { workers } = await createSampleDay(server, company);
  const phone = await addPhone({ timezoneId: findMorningTimeZone() });
  const { page } = phone;
  await phone.signIn(workers['Marco Ortiz']);
  await page.getByRole('switch', { name: 'On shift' }).click();
  await captureScreen(page, 'readme-job-list');

  await getJobCard(page, 'Harbor Dental').click();
  await captureScreen(page, 'readme-job-detail');

  await openDocumentEditor(page);
  for (const description of ['Call-out fee', 'Labor', 'Thermocouple']) await addPriceListItem(page, description);
  await issueDocument(page);
  await expect(page.getByText(/^Invoice \S+ issued$/)).toBeHidden();
  await captureScreen(page, 'readme-invoice');

  await getButton(page, 'Done').click();
  await returnToJobList(page);
  await page.getByRole('tab', { name: 'Map' }).click();
  await getButton(page, 'Show all jobs').click();
  await captureScreen(page, 'readme-map');
});

test('the board for the README, without third-party map data', async ({ server, company, consolePage: page }) => {
  await createSampleDay(server, company);
  await page.route(/\/(countries|counties)-.*\.json$/, (route) => route.fulfill({ json: BLANK_ATLAS }));
  await page.route('**/dispatch/towns?*', (route) => route.fulfill({ json: { towns: [] } }));
  await page.setViewportSize({ width: 1440, height: 1040 });
  await openLivePage(page, '/board');
  await expect(page.getByRole('button', { name: /^Marco Ortiz/ })).toBeVisible();
  await captureScreen(page, 'readme-board');
});
