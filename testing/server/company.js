import { randomBytes } from 'node:crypto';

import { createApiSession } from '../../dev/stack/apiSession';
import { createOrganization } from '../../dev/stack/organization';

export const TEST_TIME_ZONE = 'America/Los_Angeles';

const DEFAULT_ORGANIZATION = { name: 'Canyon Plumbing', country: 'US', currency: 'USD', timeZone: TEST_TIME_ZONE };

const DEFAULT_JOB = {
  customerName: 'Harbor Dental',
  contactPhone: '(310) 555-0142',
  address: '418 N Bedford Dr',
  town: 'Beverly Hills',
  postcode: '90210',
  description: 'No hot water in surgery 2. The heater is in the rear plant room; ask reception for the key.',
  durationMin: 90,
};

// Usernames are unique across organizations, and tests share a server.
function generateCredentials(prefix) {
  return { username: `${prefix}.${randomBytes(4).toString('hex')}`, password: randomBytes(12).toString('hex') };
}

/** Creates an organization on `server`, and returns its dispatcher's API client with factories for its records. */
export async function createCompany(server, organizationOverrides = {}) {
  const credentials = generateCredentials('dispatch');
  await createOrganization(server.runCommand, { ...DEFAULT_ORGANIZATION, ...organizationOverrides, ...credentials });
  const { api, worker: dispatcher } = await createApiSession(server.url, credentials);

  return {
    api,
    dispatcher: { ...dispatcher, ...credentials },

    /** Returns the account with its `password`. */
    async createWorker(overrides = {}) {
      const account = { ...generateCredentials('m.ortiz'), displayName: 'Marco Ortiz', role: 'worker', ...overrides };
      const { data } = await api.post('/dispatch/workers', account);
      return { ...data, password: account.password };
    },

    /** Creates a job that starts now. It is unassigned unless `overrides` has an `assigneeId`. */
    async createJob(overrides = {}) {
      const job = { ...DEFAULT_JOB, scheduledStart: new Date().toISOString(), ...overrides };
      const { data } = await api.post('/dispatch/jobs', job);
      return data;
    },

    async getJob(jobId) {
      const { data } = await api.get(`/dispatch/jobs/${jobId}`);
      return data;
    },

    async updateJob(jobId, changes) {
      const { data } = await api.patch(`/dispatch/jobs/${jobId}`, changes);
      return data;
    },
  };
}
