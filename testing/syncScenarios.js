import { getPhotoPath, getSignaturePath } from '@/domain/outbox/mediaPaths';
import { createId } from '@/services/createId';

import { buildJob } from './factories';
import { createTestServices } from './services';

export const IMAGE_BYTES = new Uint8Array([1, 2, 3]);

/** Returns `createTestServices`' result as `phone`, with the id of its one job. */
export async function createPhoneWithJob({ job: jobOverrides, ...options } = {}) {
  const job = buildJob(jobOverrides);
  return { phone: await createTestServices({ jobs: [job], ...options }), jobId: job.id };
}

export async function addPhoto({ adapters, account }, jobId, bytes = IMAGE_BYTES) {
  const id = createId();
  const path = getPhotoPath(account.worker.id, id);
  await adapters.files.writeFile(path, bytes);
  await account.actions.addPhoto(jobId, { id });
  return { id, path };
}

export async function addSignature({ adapters, account }, jobId, bytes = IMAGE_BYTES) {
  const id = createId();
  const path = getSignaturePath(account.worker.id, id);
  await adapters.files.writeFile(path, bytes);
  await account.actions.addSignature(jobId, { id, signerName: 'Sam Lee' });
  return { id, path };
}

export async function reconnect(phone) {
  phone.setOnline(true);
  await phone.waitForSync();
}

/** Resolves once all work that waits on no timer and no paused reply has run. Works under fake timers too. */
export function waitUntilIdle() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}
