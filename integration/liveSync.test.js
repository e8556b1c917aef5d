import WebSocket from 'ws';

import { createHttpApi } from '@/services/api/httpApi';
import { createConnectivity } from '@/services/connectivity';
import { createSession } from '@/services/session/session';
import { startSyncTriggers } from '@/services/sync/syncTriggers';

import { waitUntil } from '../dev/stack/processes';
import { createMemoryAdapters } from '../testing/platform';
import { createCompany, startTestServer } from '../testing/server';
import { startTcpProxy } from '../testing/server/tcpProxy';

const WAIT_TIMEOUT_MS = 30_000;

let server, company, proxy, session, worker;

const getAccount = () => session.getState().account;
const waitForJob = (jobId) => waitUntil('the job arrives', () => getAccount().jobs.getJob(jobId), WAIT_TIMEOUT_MS);

beforeAll(async () => {
  server = await startTestServer();
  company = await createCompany(server);
});

beforeEach(async () => {
  proxy = await startTcpProxy(Number(new URL(server.url).port));
  worker = await company.createWorker();
  const adapters = createMemoryAdapters();
  const api = createHttpApi({ baseUrl: proxy.url, WebSocketClass: WebSocket });
  const connectivity = createConnectivity(adapters.network);
  session = createSession({ adapters, api, connectivity, getDeviceTime: Date.now, startSyncTriggers });
  await session.signIn(worker);

  // The socket's ready event starts a sync.
  await new Promise((resolve) => getAccount().sync.subscribeToRuns(resolve));
  await getAccount().sync.run();
});

afterEach(async () => {
  await getAccount().close();
  await proxy.stop();
});

afterAll(() => server?.stop());

test('an assignment reaches an idle phone as a new job, and the phone confirms it', async () => {
  const { id } = await company.createJob({ assigneeId: worker.id });

  await waitForJob(id);

  expect(await getAccount().jobs.getJob(id)).toMatchObject({ changeMark: 'new' });
  await waitUntil('the pull is confirmed', async () => (await company.getJob(id)).isOnPhone, WAIT_TIMEOUT_MS);
});

test('the socket reconnects by itself, and the phone pulls what it missed', async () => {
  proxy.disconnect();
  const { id } = await company.createJob({ assigneeId: worker.id });
  proxy.reconnect();

  await waitForJob(id);

  expect(await getAccount().jobs.listJobIndex()).toHaveLength(1);
});

test('deactivating the worker expires the session of an idle phone', async () => {
  await company.api.patch(`/dispatch/workers/${worker.id}`, { isActive: false });

  await waitUntil('the session expires', () => session.getState().isExpired, WAIT_TIMEOUT_MS);

  expect(session.getState().status).toBe('signedIn');
});
