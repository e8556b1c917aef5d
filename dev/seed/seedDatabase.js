import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { DISPATCHER, PASSWORD, WORKERS } from './accounts';
import { FIELD_DEFINITIONS, ORGANIZATION, ORGANIZATION_DETAILS, PRICE_LIST } from './catalog';
import { JOBS } from './jobs';
import { importPostcodes } from './postcodes';
import { confirmDelivery, sendPosition, sendWorkHistory } from './workHistory';
import { createApiSession } from '../stack/apiSession';
import { queryDatabase } from '../stack/database';
import { createOrganization } from '../stack/organization';

const STATUSES_ON_SHIFT = ['en_route', 'paused'];

async function seedOrganization({ url, runCommand }) {
  const credentials = { username: DISPATCHER.username, password: PASSWORD };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await createOrganization(runCommand, { ...ORGANIZATION, ...credentials, timeZone });

  const { api, worker: dispatcher } = await createApiSession(url, credentials);
  await api.patch(`/dispatch/workers/${dispatcher.id}`, { displayName: DISPATCHER.displayName });
  await api.patch('/dispatch/organization', ORGANIZATION_DETAILS);
  for (const definition of FIELD_DEFINITIONS) await api.post('/dispatch/field-definitions', definition);
  for (const item of PRICE_LIST) await api.post('/dispatch/price-list-items', item);
  return api;
}

async function seedWorkers(url, api) {
  const sessionsByUsername = new Map();
  for (const worker of WORKERS) {
    const account = { ...worker, password: PASSWORD, role: 'worker' };
    await api.post('/dispatch/workers', account);
    sessionsByUsername.set(worker.username, await createApiSession(url, account));
  }
  return sessionsByUsername;
}

async function seedJob(api, workerSession, { details, startOffsetHours, status, needsSignature }) {
  const lastQuarterHour = roundToNearestMinutes(new Date(), { nearestTo: 15, roundingMethod: 'floor' });
  const { data: job } = await api.post('/dispatch/jobs', {
    ...details,
    scheduledStart: addHours(lastQuarterHour, startOffsetHours),
    assigneeId: workerSession?.worker.id,
    fieldValues: [{ fieldKey: 'signature_required', value: String(needsSignature) }],
  });
  if (!workerSession) return;

  await sendWorkHistory(workerSession, job, status);
  if (STATUSES_ON_SHIFT.includes(status)) await sendPosition(workerSession, job);
  if (status === 'cancelled') await api.patch(`/dispatch/jobs/${job.id}`, { status });
}

/** Fills a database that has no organization with a sample company, through the server's commands and API. */
export async function seedDatabaseOnce(server) {
  const organizations = await queryDatabase(server.databaseUrl, 'SELECT 1 FROM organizations LIMIT 1');
  if (organizations.length > 0) return;

  console.log('Seeding a sample company…');
  await importPostcodes(server.runCommand);
  const api = await seedOrganization(server);
  const sessionsByUsername = await seedWorkers(server.url, api);
  for (const job of JOBS) await seedJob(api, sessionsByUsername.get(job.username), job);
  for (const workerSession of sessionsByUsername.values()) await confirmDelivery(workerSession);
}
