import pg from 'pg';

import { createHttpApi } from '@/services/api/httpApi';

import { createBackups } from './backups';
import { createCompany } from '../../testing/server';

export const FIELD_KEYS = ['serial_number', 'remarks'];

/** No step touches the jobs with this description; they only fill the pages of a pull. */
export const FILLER_DESCRIPTION = 'filler';
const FILLER_JOB_COUNT = 199;

/** Creates the company that every run starts from. Runs share its sessions, because hashing a password is slow. */
export async function createFixture(server) {
  const api = createHttpApi({ baseUrl: server.url });
  const company = await createCompany(server);
  const [firstWorker, secondWorker] = [await company.createWorker(), await company.createWorker()];
  // Two phones of one worker compete for document numbers, drafts and photos.
  const phoneSessions = await Promise.all([firstWorker, firstWorker, secondWorker].map(api.login));
  const dispatcherSession = await api.login(company.dispatcher);

  for (const key of FIELD_KEYS)
    await company.api.post('/dispatch/field-definitions', { key, label: key, type: 'text' });
  for (const [index, worker] of [firstWorker, firstWorker, secondWorker].entries()) {
    await company.createJob({ assigneeId: worker.id, description: `initial ${index}` });
  }

  const client = new pg.Client({ connectionString: server.databaseUrl });
  await client.connect();
  const backups = await createBackups(client);
  const fewJobsBackup = await backups.create();
  for (let index = 0; index < FILLER_JOB_COUNT; index += 1) {
    await company.createJob({ assigneeId: firstWorker.id, description: FILLER_DESCRIPTION });
  }
  const manyJobsBackup = await backups.create();

  return {
    server,
    api,
    company,
    backups,
    phoneSessions,
    workers: [firstWorker, secondWorker],
    query: async (sql, parameters) => (await client.query(sql, parameters)).rows,

    /** Returns the database to the start of a run, and resolves to that backup. */
    async reset(hasManyJobs) {
      const backup = hasManyJobs ? manyJobsBackup : fewJobsBackup;
      await backups.restore(backup);
      const { accessToken } = await api.refreshSession(dispatcherSession.refreshToken);
      company.api.defaults.headers.Authorization = `Bearer ${accessToken}`;
      return backup;
    },

    close: () => client.end(),
  };
}
