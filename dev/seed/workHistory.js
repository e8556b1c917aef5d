import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { PRICE_LIST } from './catalog';

const TRAVEL = { statusFrom: 'assigned', statusTo: 'en_route', note: 'Started travel', startOffsetMin: -45 };
const ARRIVAL = { statusFrom: 'en_route', statusTo: 'on_site', note: 'Arrived', startOffsetMin: -2 };
const PAUSE = { statusFrom: 'on_site', statusTo: 'paused', note: 'Paused: waiting for parts', startOffsetMin: 35 };
const COMPLETION = { statusFrom: 'on_site', statusTo: 'completed', note: 'Completed', startOffsetMin: 55 };

const STEPS_BY_STATUS = {
  en_route: [TRAVEL],
  on_site: [TRAVEL, ARRIVAL],
  paused: [TRAVEL, ARRIVAL, PAUSE],
  completed: [TRAVEL, ARRIVAL, COMPLETION],
};

function createEntry(entity, op, recordId, payload) {
  return { id: randomUUID(), entity, op, recordId, payload, createdAt: new Date() };
}

function createReportEntry(job, { startOffsetMin, ...report }) {
  const createdAt = addMinutes(job.scheduledStart, startOffsetMin);
  return createEntry('progressReport', 'create', randomUUID(), { ...report, jobId: job.id, createdAt });
}

function createFaultEntry(job) {
  const payload = { jobId: job.id, fieldKey: 'fault_type', value: 'Leak', updatedAt: new Date() };
  return createEntry('fieldValue', 'update', job.id, payload);
}

function createInvoiceEntry(job, worker) {
  const lineItems = PRICE_LIST.slice(0, 2).map((item) => ({ ...item, id: randomUUID(), quantity: '1' }));
  return createEntry('document', 'create', randomUUID(), {
    jobId: job.id,
    kind: 'invoice',
    number: `I-${worker.shortId}-0001`,
    state: 'issued',
    currency: 'USD',
    lineItems,
    issuedAt: addMinutes(job.scheduledStart, COMPLETION.startOffsetMin + 3),
  });
}

/** Sends what a worker's phone would have sent to bring `job` to `status`. */
export async function sendWorkHistory({ api, worker }, job, status) {
  const reports = (STEPS_BY_STATUS[status] ?? []).map((step) => createReportEntry(job, step));
  if (reports.length === 0) return;
  const isCompleted = status === 'completed';
  const entries = isCompleted ? [createFaultEntry(job), ...reports, createInvoiceEntry(job, worker)] : reports;
  const { data } = await api.post('/sync/outbox', { entries });
  const rejection = data.results.find(({ result }) => result === 'rejected');
  if (rejection) throw new Error(`The server rejected a seed entry of ${job.number}: ${JSON.stringify(rejection)}`);
}

/** Puts a worker on shift, near `job`. */
export async function sendPosition({ api }, job) {
  const ping = { id: randomUUID(), lat: job.lat + 0.004, lng: job.lng - 0.009, accuracyM: 12, batteryPct: 76 };
  await api.put('/location/sharing', { sharingLocation: true });
  await api.post('/location/pings', [{ ...ping, recordedAt: new Date() }]);
}

/** Pulls as a phone does: the second pull confirms the first, so the console shows the jobs as delivered. */
export async function confirmDelivery({ api }) {
  const { data: page } = await api.get('/sync');
  await api.get('/sync', { params: { since: page.cursor } });
}
