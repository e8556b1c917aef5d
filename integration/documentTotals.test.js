import { randomUUID } from 'node:crypto';

import { Big } from 'big.js';
import * as fc from 'fast-check';

import { calculateTotals } from '@/domain/documents/totals';
import { LIMITS } from '@/domain/limits';

import { createApiSession, createCompany, startTestServer } from '../testing/server';

const SEED = 20270112;
const RUN_COUNT = 150;

const formatThousandths = (thousandths) => Big(thousandths).div(1000).toFixed();

// Small values produce exact halves often; large ones exceed what a float multiplies exactly.
const generateInteger = (min, max) => fc.oneof(fc.integer({ min, max: 5000 }), fc.integer({ min, max }));

const lineItemArbitrary = fc.record({
  quantity: generateInteger(1, LIMITS.quantity * 1000).map(formatThousandths),
  unitPriceCents: generateInteger(0, LIMITS.unitPriceCents),
  taxRatePct: fc.oneof(
    fc.constantFrom('0', '5', '10', '12.5', '50', '100'),
    generateInteger(0, LIMITS.taxRatePct * 1000).map(formatThousandths),
  ),
});

let server;
let company;
let workerApi;
let jobId;

beforeAll(async () => {
  server = await startTestServer();
  company = await createCompany(server);
  const worker = await company.createWorker();
  ({ api: workerApi } = await createApiSession(server.url, worker));
  ({ id: jobId } = await company.createJob({ assigneeId: worker.id }));
});

afterAll(() => server.stop());

async function getServerTotals(amounts) {
  const recordId = randomUUID();
  const lineItems = amounts.map((amount) => ({ id: randomUUID(), description: 'Part', ...amount }));
  const payload = { jobId, kind: 'invoice', state: 'draft', currency: 'USD', lineItems };
  const createdAt = new Date().toISOString();
  await workerApi.post('/sync/outbox', {
    entries: [{ id: randomUUID(), entity: 'document', recordId, op: 'create', payload, createdAt }],
  });
  const { data } = await company.api.get(`/dispatch/documents/${recordId}`);
  return { subtotal: data.subtotal, tax: data.tax, total: data.total };
}

it('calculates the same totals in JavaScript and on the server', async () => {
  const lineItemsArbitrary = fc.array(lineItemArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(lineItemsArbitrary, async (lineItems) => {
      expect(await getServerTotals(lineItems)).toEqual(calculateTotals(lineItems));
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});

it('agrees on the largest document', async () => {
  const largestLine = { quantity: '99999', unitPriceCents: LIMITS.unitPriceCents, taxRatePct: '100' };
  const lineItems = Array(LIMITS.lineItemCount).fill(largestLine);

  expect(await getServerTotals(lineItems)).toEqual(calculateTotals(lineItems));
});
