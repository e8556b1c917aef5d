import { randomUUID } from 'node:crypto';

import { createApiSession } from '../../testing/server';

const SIGNATURE_POINT_COUNT = 70;

export const FAULT_TYPE_FIELD = {
  key: 'fault_type',
  label: 'Fault type',
  type: 'picklist',
  options: ['Leak', 'No heat', 'Low pressure'],
  required: true,
};

export const getButton = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export async function openJob(page, job) {
  await page.getByText(job.customerName).first().click();
  await getButton(page, /^Add photos/).waitFor();
}

export async function arriveOnSite(page) {
  await getButton(page, 'Start travel').click();
  await getButton(page, 'Arrive').click();
  await getButton(page, 'Complete').waitFor();
}

/** Draws a row of loops across the pad. */
export async function drawSignature(page) {
  const { x, y, width, height } = await page.getByRole('group', { name: 'Signature pad' }).boundingBox();
  for (let index = 0; index <= SIGNATURE_POINT_COUNT; index += 1) {
    const progress = index / SIGNATURE_POINT_COUNT;
    const angle = progress * Math.PI * 9;
    const radius = 34 - progress * 20;
    await page.mouse.move(
      x + width * (0.2 + progress * 0.5) - Math.cos(angle) * 14,
      y + height * 0.58 + Math.sin(angle) * radius,
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

// Runs in the page.
function drawJpeg({ width, height, hue }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${hue} 20% 35%)`;
  context.fillRect(0, 0, width, height);
  context.fillStyle = `hsl(${hue} 25% 80%)`;
  context.fillRect(0, 0, width / 2, height / 2);
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

function insertOrientation(jpeg, orientation) {
  const exifSegment = Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
}

/** Returns a JPEG whose stored top left quarter is light, with an EXIF `orientation`. */
export async function createJpeg(page, { width = 800, height = 600, hue = 210, orientation = 1 } = {}) {
  const base64 = await page.evaluate(drawJpeg, { width, height, hue });
  return insertOrientation(Buffer.from(base64, 'base64'), orientation);
}

/** Selects `buffers` in the gallery of the open Add photos sheet. */
export async function selectPhotos(page, buffers) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from gallery').click(),
  ]);
  await chooser.setFiles(buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** Uploads `buffers` as photos of `job`, as another phone of `worker` would. */
export async function uploadPhotos({ server, worker, job }, buffers) {
  const { api } = await createApiSession(server.url, worker);
  for (const buffer of buffers) {
    await api.postForm(`/jobs/${job.id}/photos`, { id: randomUUID(), file: buffer });
  }
}

// Runs in the page.
async function readPixels(base64) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const isLight = (x) => data[(10 * width + x) * 4] > 150;
  const opaquePixelCount = data.filter((value, index) => index % 4 === 3 && value > 200).length;
  return { width, height, opaquePixelCount, isTopLeftLight: isLight(10), isTopRightLight: isLight(width - 10) };
}

/** Downloads a photo or signature as the dispatcher, and describes its pixels. */
export async function inspectImage(page, company, { remotePath }) {
  const { data, headers } = await company.api.get(remotePath, { responseType: 'arraybuffer' });
  return { contentType: headers['content-type'], ...(await page.evaluate(readPixels, data.toString('base64'))) };
}
