import { captureScreen, test } from '../support/fixtures';
import {
  arriveOnSite,
  createJpeg,
  drawSignature,
  FAULT_TYPE_FIELD,
  getButton,
  openJob,
  selectPhotos,
  uploadPhotos,
} from '../support/onSite';

const BRANDS = [
  'A. O. Smith',
  'Bosch',
  'Bradford White',
  'Navien',
  'Noritz',
  'Rheem',
  'Rinnai',
  'Ruud',
  'State',
  'Takagi',
];

const FIELD_DEFINITIONS = [
  FAULT_TYPE_FIELD,
  { key: 'pressure', label: 'Water pressure (psi)', type: 'number' },
  { key: 'next_service', label: 'Next service', type: 'date' },
  { key: 'serial', label: 'Serial number', type: 'text', maxLength: 20 },
  { key: 'isolated', label: 'Supply isolated', type: 'checkbox' },
  { key: 'brand', label: 'Heater brand', type: 'picklist', options: BRANDS },
  { key: 'advice', label: 'Advice given to the customer about servicing, warranty and safe use', type: 'text' },
];

const FIELD_VALUES = Object.entries({
  signature_required: 'true',
  pressure: '62.5',
  next_service: '2027-07-12',
  serial: 'RH-4471-B',
  isolated: 'true',
  advice: 'Flush the tank every six months and keep the plant room vents clear. The anode rod is due next visit.',
}).map(([fieldKey, value]) => ({ fieldKey, value }));

/** Opens a job that is on site, offline, with `photoCount` uploaded photos. */
async function openPreparedJob({ server, company, worker, phone }, photoCount) {
  const { page } = phone;
  for (const definition of FIELD_DEFINITIONS) await company.api.post('/dispatch/field-definitions', definition);
  const job = await company.createJob({ assigneeId: worker.id, fieldValues: FIELD_VALUES });
  const photos = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => createJpeg(page, { hue: index * 70 })),
  );
  await uploadPhotos({ server, worker, job }, photos);
  await phone.signIn(worker);
  await openJob(page, job);
  await arriveOnSite(page);
  await page.getByAltText(`Photo ${photoCount}`).waitFor();
  await phone.goOffline();
  return page;
}

async function captureAround(locator, name) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(locator.page(), name);
}

test('fields, signature and completion', async ({ server, company, worker, phone }) => {
  const page = await openPreparedJob({ server, company, worker, phone }, 3);
  await captureAround(page.getByRole('heading', { name: 'Work', exact: true }), 'job-work');
  await getButton(page, 'Complete').click();
  await captureScreen(page, 'completion-blocked');

  await getButton(page.getByRole('dialog'), /^Fault type/).click();
  await captureScreen(page, 'fields');
  await getButton(page, /^Heater brand,/).click();
  await captureScreen(page, 'fields-pick-list');
  await page.getByRole('radio', { name: 'Rheem' }).click();
  await captureAround(getButton(page, 'Add photo'), 'fields-photos');
  await getButton(page, /^Fault type,/).click();
  await page.getByRole('radio', { name: 'No heat' }).click();
  await page.getByLabel('Water pressure (psi)', { exact: true }).fill('high');
  await getButton(page, /^Next service,/).click();
  await captureScreen(page, 'fields-error');
  await page.getByLabel('Water pressure (psi)', { exact: true }).fill('58');
  await getButton(page, 'Save').click();

  await getButton(page, /^Signature/).click();
  await captureScreen(page, 'signature-empty');
  await drawSignature(page);
  await page.getByLabel('Signer’s name').fill('Sam Lee');
  await page.getByLabel('Signer’s name').blur();
  await captureScreen(page, 'signature');
  await getButton(page, 'Accept').click();

  await captureAround(page.getByRole('heading', { name: 'Recorded' }), 'job-recorded');
  await captureAround(page.getByRole('heading', { name: 'Photos', exact: true }), 'job-signature');
  await getButton(page, 'Complete').click();
  await captureScreen(page, 'completion-confirm');
});

test('photos', async ({ server, company, worker, phone }) => {
  const page = await openPreparedJob({ server, company, worker, phone }, 9);
  await page.evaluate(() => globalThis.preview.photoPicker.setDeniedSources(['camera']));
  await getButton(page, /^Add photos/).click();
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'photos-permission-denied');

  await selectPhotos(page, [await createJpeg(page, { width: 900, height: 1200, hue: 30 })]);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, /^Add photos/).click();
  await captureScreen(page, 'photos-limit');
  await getButton(page, 'Close').click();

  await getButton(page, /^Photo 10,/).click();
  await getButton(page, 'Add caption').click();
  await page.getByLabel('Caption', { exact: true }).fill('Corroded union below the relief valve, before replacement');
  await captureScreen(page, 'photo-caption');
  await getButton(page, 'Save caption').click();
  await captureScreen(page, 'photo-viewer');
});

test('photos that are not on the phone', async ({ server, company, worker, phone }) => {
  const page = await openPreparedJob({ server, company, worker, phone }, 2);
  await page.evaluate((workerId) => globalThis.preview.files.deleteDirectory(workerId), worker.id);
  await phone.restart();
  await openJob(page, { customerName: 'Harbor Dental' });
  await captureAround(page.getByRole('heading', { name: 'Photos', exact: true }), 'photos-offline');
  await getButton(page, /^Photo 1,/).click();
  await captureScreen(page, 'photo-viewer-offline');
});
