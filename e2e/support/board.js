import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createApiSession } from '../../testing/server';

/** Opens a console page and waits until it receives live events. */
export async function openLivePage(page, path) {
  await page.goto(path);
  await expect(page.getByRole('status', { name: 'Connection' })).toHaveText('Live');
}

export const getWorkerRow = (page, worker) => page.getByRole('listitem', { name: worker.displayName });

export const getJobHandle = (container, job) => container.locator(`[data-job-id="${job.id}"]`);

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags `handle` to a point, and leaves the button pressed. */
export async function dragWithoutDropping(page, handle, point) {
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(point.x, point.y, { steps: 8 });
}

/** Sends a field value as the worker's phone would, and returns the entry's result. */
export async function pushFieldValue(server, worker, payload) {
  const { api } = await createApiSession(server.url, worker);
  const createdAt = new Date();
  const entry = { id: randomUUID(), entity: 'fieldValue', op: 'update', recordId: payload.jobId, createdAt };
  const entries = [{ ...entry, payload: { updatedAt: createdAt, ...payload } }];
  return (await api.post('/sync/outbox', { entries })).data.results[0];
}
