import fs from 'node:fs/promises';
import path from 'node:path';

import { getPhotoPath, getSignaturePath } from '@/domain/outbox/mediaPaths';
import { ApiError } from '@/services/api/apiError';
import { createHttpApi } from '@/services/api/httpApi';
import { createConnectivity } from '@/services/connectivity';
import { createId } from '@/services/createId';
import { createSession } from '@/services/session/session';

import { waitUntil } from '../dev/stack/processes';
import { buildLineItem } from '../testing/factories';
import { createMemoryAdapters } from '../testing/platform';
import { createPngImage } from '../testing/pngImage';
import { createCompany, startTestServer } from '../testing/server';

const WAIT_TIMEOUT_MS = 30_000;

let server, company, worker, job, account, files, pushOutbox;

const buildInvoice = (overrides) => ({ id: createId(), kind: 'invoice', lineItems: [buildLineItem()], ...overrides });

/** Signs in on a new phone that syncs only when a test says so. */
async function signInOnNewPhone() {
  const adapters = createMemoryAdapters();
  const api = createHttpApi({ baseUrl: server.url });
  pushOutbox = jest.fn(api.pushOutbox);
  const session = createSession({
    adapters,
    api: { ...api, pushOutbox },
    connectivity: createConnectivity(adapters.network),
    getDeviceTime: Date.now,
    startSyncTriggers: () => () => {},
  });
  await session.signIn(worker);
  ({ account } = session.getState());
  ({ files } = adapters);
}

async function syncUntilNothingIsPending() {
  const isSynced = async () => (await account.sync.syncNow()) && account.sync.getStatus().pendingCount === 0;
  await waitUntil('nothing is pending', isSynced, WAIT_TIMEOUT_MS);
}

beforeAll(async () => {
  server = await startTestServer();
  company = await createCompany(server);
});

beforeEach(async () => {
  worker = await company.createWorker();
  job = await company.createJob({ assigneeId: worker.id });
  await signInOnNewPhone();
});

afterEach(() => account.close());

afterAll(() => server?.stop());

test('a lost reply to an issued invoice gives one invoice, the same number and one email', async () => {
  const sendRequest = pushOutbox.getMockImplementation();
  pushOutbox.mockImplementationOnce(async (...args) => {
    await sendRequest(...args);
    throw new ApiError('network');
  });
  const number = await account.actions.issueDocument(job.id, buildInvoice({ recipientEmail: 'sam@example.com' }));

  await syncUntilNothingIsPending();

  const getDocuments = async () => (await company.getJob(job.id)).documents;
  await waitUntil('the email is sent', async () => (await getDocuments())[0].emailState === 'sent', WAIT_TIMEOUT_MS);
  expect(pushOutbox).toHaveBeenCalledTimes(2);
  expect(await getDocuments()).toMatchObject([{ number, originalNumber: null }]);
  expect(await fs.readdir(path.join(server.dataDirectory, 'mail'))).toHaveLength(1);
});

test('a note, photo, signature and invoice reach the office from a job that was reassigned meanwhile', async () => {
  const [photoId, signatureId] = [createId(), createId()];
  await files.writeFile(getPhotoPath(worker.id, photoId), createPngImage());
  await files.writeFile(getSignaturePath(worker.id, signatureId), createPngImage());
  await account.actions.addNote(job.id, 'Replaced the valve');
  await account.actions.addPhoto(job.id, { id: photoId });
  await account.actions.addSignature(job.id, { id: signatureId, signerName: 'Sam Lee' });
  const number = await account.actions.issueDocument(job.id, buildInvoice());
  await company.updateJob(job.id, { assigneeId: (await company.createWorker()).id });

  await syncUntilNothingIsPending();

  expect(await company.getJob(job.id)).toMatchObject({
    reports: expect.arrayContaining([expect.objectContaining({ note: 'Replaced the valve' })]),
    photos: [{ id: photoId, remotePath: expect.any(String) }],
    signatures: [{ signerName: 'Sam Lee' }],
    documents: [{ number, state: 'issued' }],
  });
  expect(await account.jobs.getJob(job.id)).toBeNull();
  expect(await account.notices.list()).toMatchObject([{ jobId: job.id }]);
});

test("a reinstalled phone continues the worker's sequence", async () => {
  await account.actions.issueDocument(job.id, buildInvoice());
  await syncUntilNothingIsPending();
  await account.close();

  await signInOnNewPhone();

  expect(await account.actions.issueDocument(job.id, buildInvoice())).toBe(`I-${worker.shortId}-0002`);
});
