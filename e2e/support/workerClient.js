import { randomUUID } from 'node:crypto';

import { createApiSession } from '../../testing/server';

const DEFAULT_LINE_ITEMS = [{ description: 'Labor, per hour', quantity: '2', unitPriceCents: 4500, taxRatePct: '10' }];

/** Signs `worker` in over HTTP, for a console test that needs a phone's records but not its screens. */
export async function createWorkerClient(server, worker) {
  const { api } = await createApiSession(server.url, worker);

  async function pushEntry(entity, payload) {
    const entry = { id: randomUUID(), entity, op: 'create', recordId: randomUUID(), payload, createdAt: new Date() };
    const { data } = await api.post('/sync/outbox', { entries: [entry] });
    return { recordId: entry.recordId, ...data.results[0] };
  }

  return {
    reportSyncState: ({ pendingCount, failedCount }) => api.get('/sync', { params: { pendingCount, failedCount } }),

    startShift: () => api.put('/location/sharing', { sharingLocation: true }),

    changeStatus: (jobId, statusFrom, statusTo, note = '') =>
      pushEntry('progressReport', { jobId, statusFrom, statusTo, note, createdAt: new Date() }),

    /** Issues a document, by default an invoice of $99.00. Returns its `id` and the `number` that was stored. */
    async issueDocument(jobId, { kind = 'invoice', sequence = 1, lineItems = DEFAULT_LINE_ITEMS, ...overrides } = {}) {
      const result = await pushEntry('document', {
        jobId,
        kind,
        number: `${kind[0].toUpperCase()}-${worker.shortId}-${String(sequence).padStart(4, '0')}`,
        state: 'issued',
        currency: 'USD',
        lineItems: lineItems.map((lineItem) => ({ id: randomUUID(), ...lineItem })),
        issuedAt: new Date(),
        ...overrides,
      });
      if (result.result !== 'accepted') throw new Error(`The document was rejected: ${result.detail}`);
      return { id: result.recordId, number: result.documentNumber };
    },
  };
}
