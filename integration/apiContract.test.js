import { createHttpApi } from '@/services/api/httpApi';
import { createId } from '@/services/createId';

import { createFakeApi } from '../dev/fakes/api';
import { buildJob, buildOrganization, buildWorker } from '../testing/factories';
import { createPngImage } from '../testing/pngImage';
import { createCompany, startTestServer } from '../testing/server';

let server;
let company;

beforeAll(async () => {
  server = await startTestServer();
  company = await createCompany(server);
  await company.api.post('/dispatch/field-definitions', { key: 'pressure', label: 'Pressure', type: 'text' });
});

afterAll(() => server?.stop());

async function createRealBackend() {
  const worker = await company.createWorker();
  const job = await company.createJob({ assigneeId: worker.id });
  return {
    api: createHttpApi({ baseUrl: server.url }),
    credentials: worker,
    jobId: job.id,
    updateJob: (changes) => company.updateJob(job.id, changes),
    rotateEpoch: () => server.runCommand(['rotate-sync-epoch']),
  };
}

function createFakeBackend() {
  const api = createFakeApi({ organization: buildOrganization(), fieldDefinitions: [], priceListItems: [] });
  const credentials = { username: buildWorker().username, password: createId() };
  const job = buildJob();
  api.addWorker(buildWorker(), credentials.password);
  api.saveJob(job);
  return {
    api,
    credentials,
    jobId: job.id,
    updateJob: (changes) => api.updateJob(job.id, changes),
    rotateEpoch: () => api.createBackup()(),
  };
}

function buildWireEntry(entity, op, payload, recordId = createId()) {
  return { id: createId(), entity, op, recordId, payload, createdAt: new Date().toISOString() };
}

const buildStatusEntry = (jobId, statusFrom, statusTo) =>
  buildWireEntry('progressReport', 'create', {
    jobId,
    note: '',
    statusFrom,
    statusTo,
    createdAt: new Date().toISOString(),
  });

const buildFieldEntry = (jobId, value, updatedAt) =>
  buildWireEntry('fieldValue', 'update', { jobId, fieldKey: 'pressure', value, updatedAt }, jobId);

const getProblem = (status) => ({ kind: 'problem', status });

describe.each([
  ['the fake api', createFakeBackend],
  ['the real server', createRealBackend],
])('%s', (name, createBackend) => {
  let backend, api, jobId, session, accessToken;

  const pushEntries = async (...entries) => (await api.pushOutbox(accessToken, { entries })).results;
  const pullJob = async () => (await api.pullChanges(accessToken, {})).jobs.find(({ id }) => id === jobId);

  beforeEach(async () => {
    backend = await createBackend();
    ({ api, jobId } = backend);
    session = await api.login(backend.credentials);
    ({ accessToken } = session);
  });

  test('refuses a wrong password with 401', async () => {
    await expect(api.login({ ...backend.credentials, password: 'incorrect' })).rejects.toMatchObject(getProblem(401));
  });

  test('refuses an unknown access token with 401', async () => {
    await expect(api.pullChanges('unknown', {})).rejects.toMatchObject(getProblem(401));
  });

  test('keeps a refresh token valid until logout', async () => {
    const { refreshToken } = session;
    expect(await api.refreshSession(refreshToken)).toMatchObject({ refreshToken, worker: { role: 'worker' } });
    await api.logout(refreshToken);
    await expect(api.refreshSession(refreshToken)).rejects.toMatchObject(getProblem(401));
  });

  test('answers a pull without a cursor in full', async () => {
    const page = await api.pullChanges(accessToken, {});

    expect(page).toMatchObject({ isFullSync: true, startsFullSync: true, hasMore: false, jobs: [{ id: jobId }] });
    expect(Object.keys(page.jobs[0]).sort()).toEqual(Object.keys(buildJob()).sort());
    expect(Object.keys(page.organization).sort()).toEqual(Object.keys(buildOrganization()).sort());
  });

  test('delivers a change after the cursor once, with a higher dispatchVersion', async () => {
    const firstPage = await api.pullChanges(accessToken, {});
    await backend.updateJob({ town: 'Malibu' });

    const secondPage = await api.pullChanges(accessToken, { since: firstPage.cursor });
    const thirdPage = await api.pullChanges(accessToken, { since: secondPage.cursor });

    expect([secondPage, thirdPage]).toMatchObject([{ isFullSync: false, jobs: [{ town: 'Malibu' }] }, { jobs: [] }]);
    expect(secondPage.jobs[0].dispatchVersion).toBeGreaterThan(firstPage.jobs[0].dispatchVersion);
  });

  test('reports a job that was taken away as removed', async () => {
    const { cursor } = await api.pullChanges(accessToken, {});
    await backend.updateJob({ assigneeId: null });
    expect(await api.pullChanges(accessToken, { since: cursor })).toMatchObject({ jobs: [], removedJobIds: [jobId] });
  });

  test('applies a replayed entry once, and returns the same result', async () => {
    const entry = buildStatusEntry(jobId, 'assigned', 'en_route');
    const results = await pushEntries(entry);

    expect(results).toMatchObject([{ id: entry.id, result: 'accepted', statusCode: 200 }]);
    expect(await pushEntries(entry)).toEqual(results);
    expect((await pullJob()).reports.filter(({ id }) => id === entry.recordId)).toHaveLength(1);
  });

  test.each([
    ['status_conflict', { status: 'cancelled' }],
    ['reassigned', { assigneeId: null }],
  ])('rejects a status change with 409 %s', async (reason, changes) => {
    await backend.updateJob(changes);
    const results = await pushEntries(buildStatusEntry(jobId, 'assigned', 'en_route'));
    expect(results).toMatchObject([{ result: 'rejected', statusCode: 409, reason }]);
  });

  test('rejects an entry for an unknown job alone', async () => {
    const results = await pushEntries(
      buildStatusEntry(createId(), 'assigned', 'en_route'),
      buildStatusEntry(jobId, 'assigned', 'en_route'),
    );
    expect(results).toMatchObject([{ statusCode: 404, reason: 'not_found' }, { result: 'accepted' }]);
  });

  test('rejects a field value that is older than the stored one', async () => {
    const results = await pushEntries(
      buildFieldEntry(jobId, '12', '2026-01-05T10:30:00Z'),
      buildFieldEntry(jobId, '10', '2026-01-05T10:00:00Z'),
    );
    expect(results).toMatchObject([{ result: 'accepted' }, { reason: 'stale_value' }]);
  });

  test('rejects a field value for a closed job', async () => {
    await backend.updateJob({ status: 'completed' });
    const results = await pushEntries(buildFieldEntry(jobId, '12', new Date().toISOString()));
    expect(results).toMatchObject([{ reason: 'job_closed' }]);
  });

  test('answers an old cursor with 412 in a push and a full pull after the epoch changed', async () => {
    const { cursor, epoch } = await api.pullChanges(accessToken, {});
    await backend.rotateEpoch();

    const batch = { cursor, entries: [buildStatusEntry(jobId, 'assigned', 'en_route')] };
    await expect(api.pushOutbox(accessToken, batch)).rejects.toMatchObject(getProblem(412));
    const page = await api.pullChanges(accessToken, { since: cursor });
    expect(page).toMatchObject({ startsFullSync: true, jobs: [{ status: 'assigned' }] });
    expect(page.epoch).not.toBe(epoch);
  });

  test('stores a repeated upload once, and serves its file', async () => {
    const image = createPngImage();
    const fields = { id: createId(), signerName: 'Sam Lee', file: new Blob([image], { type: 'image/png' }) };
    await api.uploadSignature(accessToken, jobId, fields);
    const { remotePath } = await api.uploadSignature(accessToken, jobId, fields);

    expect((await pullJob()).signatures).toMatchObject([{ id: fields.id, signerName: 'Sam Lee', remotePath }]);
    expect([...(await api.downloadFile(accessToken, remotePath))]).toEqual([...image]);
  });

  test('answers an upload for an unknown job with 404', async () => {
    const fields = { id: createId(), file: new Blob([createPngImage()]) };
    await expect(api.uploadPhoto(accessToken, createId(), fields)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('answers an unknown postcode with 404', async () => {
    await expect(api.lookupPostcode(accessToken, '00000')).rejects.toMatchObject(getProblem(404));
  });

  test('acknowledges location sharing and pings', async () => {
    const ping = { id: createId(), lat: 34.09, lng: -118.4, accuracyM: 10, recordedAt: new Date().toISOString() };
    expect(await api.setLocationSharing(accessToken, true)).toEqual({ sharingLocation: true });
    expect(await api.sendPings(accessToken, [ping])).toEqual({ skippedCount: 0 });
  });
});
