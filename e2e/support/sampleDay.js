import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';

import { pushFieldValue } from './board';
import { DISPATCHER, WORKERS } from '../../dev/seed/accounts';
import { FIELD_DEFINITIONS } from '../../dev/seed/catalog';
import { JOBS } from '../../dev/seed/jobs';
import { sendWorkHistory } from '../../dev/seed/workHistory';
import { createApiSession } from '../../testing/server';

const LOCAL_HOUR = 10;
const QUARTER_HOUR_MS = 15 * 60_000;
const ROUTE_PING_COUNT = 40;
const ROUTE_END_OFFSETS = { on_site: -0.001, en_route: 0.014, paused: -0.003 };
const POSITION_AGES_MIN = { on_site: 1, en_route: 0, paused: 14 };

/** Returns a time zone in which it is mid-morning, so that the whole sample falls on one day. */
export function findMorningTimeZone() {
  const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Puts a worker on shift with a route that ends near `job`, by an offset in degrees of latitude. */
async function sendRoute({ api }, job, status) {
  const ageMin = POSITION_AGES_MIN[status];
  const pings = Array.from({ length: ROUTE_PING_COUNT }, (_, index) => ({
    id: randomUUID(),
    lat: job.lat + ROUTE_END_OFFSETS[status] + Math.floor(index / 8) * 0.003,
    lng: job.lng - 0.004 - Math.floor((index + 4) / 8) * 0.005,
    accuracyM: 12,
    batteryPct: 76 - ageMin * 4,
    recordedAt: subMinutes(new Date(), ageMin + index * 2),
  }));
  await api.put('/location/sharing', { sharingLocation: true });
  await api.post('/location/pings', pings);
}

/** Fills `company` with the sample jobs and their history. Returns workers and jobs by display and customer name. */
export async function createSampleDay(server, company) {
  await company.api.patch('/dispatch/organization', { timeZone: findMorningTimeZone() });
  await company.api.patch(`/dispatch/workers/${company.dispatcher.id}`, { displayName: DISPATCHER.displayName });
  for (const definition of FIELD_DEFINITIONS) await company.api.post('/dispatch/field-definitions', definition);

  const workers = {};
  const sessions = new Map();
  for (const { username, displayName } of WORKERS) {
    workers[displayName] = await company.createWorker({ displayName });
    sessions.set(username, await createApiSession(server.url, workers[displayName]));
  }

  const jobs = {};
  const lastQuarterHour = Date.now() - (Date.now() % QUARTER_HOUR_MS);
  for (const { username, details, startOffsetHours, status } of JOBS) {
    const session = sessions.get(username);
    const scheduledStart = addHours(lastQuarterHour, startOffsetHours);
    const job = await company.createJob({ ...details, scheduledStart, assigneeId: session?.worker.id });
    jobs[job.customerName] = job;
    if (session) await sendWorkHistory(session, job, status);
    if (status in POSITION_AGES_MIN) await sendRoute(session, job, status);
    if (status === 'cancelled') await company.updateJob(job.id, { status });
  }

  // The job is completed, so the server rejects this value.
  await pushFieldValue(server, workers['Aisha Khan'], {
    jobId: jobs['Linden Court'].id,
    fieldKey: 'fault_type',
    value: 'Blockage',
  });
  for (const { api } of [...sessions.values()].slice(0, -1)) {
    await api.get('/sync', { params: { since: (await api.get('/sync')).data.cursor } });
  }
  return { workers, jobs };
}
