import { calculateTotals } from '@/domain/documents/totals';
import { createId } from '@/services/createId';

const ORGANIZATION_ID = '6f1d3c52-7a40-4b1e-9a55-0c8e2f4d7b10';
export const WORKER_ID = '2b9e4a17-5c3d-4f68-8d21-7e6a1b0c9f34';

const EARLIER_TIME = '2026-01-05T09:00:00.000Z';

const defineFactory = (createDefaults) => (overrides) => ({ ...createDefaults(), ...overrides });

export const buildWorker = defineFactory(() => ({
  id: WORKER_ID,
  orgId: ORGANIZATION_ID,
  username: 'm.ortiz',
  displayName: 'Marco Ortiz',
  role: 'worker',
  shortId: '7K2',
  sharingLocation: false,
  isActive: true,
}));

export const buildOrganization = defineFactory(() => ({
  id: ORGANIZATION_ID,
  name: 'Canyon Plumbing',
  country: 'US',
  currency: 'USD',
  timeZone: 'America/Los_Angeles',
  defaultTaxRatePct: '10',
  address: '12 Canyon Rd, Los Angeles',
  phone: '(310) 555-0100',
  taxId: '95-1234567',
  paymentTerms: 'Due in 14 days.',
  footer: '',
  signatureRequiredDefault: false,
  canSendEmail: true,
}));

export const buildFieldDefinition = defineFactory(() => ({
  id: createId(),
  orgId: ORGANIZATION_ID,
  key: 'serial_number',
  label: 'Serial number',
  type: 'text',
  options: [],
  required: false,
  maxLength: null,
  position: 0,
  isArchived: false,
}));

export const buildPriceListItem = defineFactory(() => ({
  id: createId(),
  description: 'Call-out fee',
  unitPriceCents: 4500,
  taxRatePct: null,
}));

export const buildJob = defineFactory(() => ({
  id: createId(),
  orgId: ORGANIZATION_ID,
  assigneeId: WORKER_ID,
  number: 'J-1042',
  customerName: 'Harbor Dental',
  contactPhone: '(310) 555-0142',
  contactEmail: null,
  address: '418 N Bedford Dr',
  town: 'Beverly Hills',
  postcode: '90210',
  lat: 34.0901,
  lng: -118.4065,
  description: 'No hot water in surgery 2.',
  scheduledStart: new Date().toISOString(),
  durationMin: 90,
  status: 'assigned',
  createdInField: false,
  completedAt: null,
  updatedAt: new Date().toISOString(),
  version: 1,
  dispatchVersion: 1,
  fieldValues: [],
  reports: [],
  photos: [],
  signatures: [],
  documents: [],
}));

export const buildFieldValue = defineFactory(() => ({
  jobId: createId(),
  fieldKey: 'serial_number',
  value: 'A-100',
  updatedAt: EARLIER_TIME,
}));

const createChildDefaults = () => ({ id: createId(), jobId: createId(), authorId: WORKER_ID });

export const buildReport = defineFactory(() => ({
  ...createChildDefaults(),
  authorName: 'Marco Ortiz',
  authorRole: 'worker',
  note: 'Isolated the supply.',
  statusFrom: 'on_site',
  statusTo: null,
  createdAt: EARLIER_TIME,
  lat: null,
  lng: null,
  isApplied: true,
}));

export const buildPhoto = defineFactory(() => {
  const photo = createChildDefaults();
  return { ...photo, caption: null, takenAt: EARLIER_TIME, remotePath: `/jobs/${photo.jobId}/photos/${photo.id}` };
});

export const buildSignature = defineFactory(() => {
  const signature = createChildDefaults();
  const remotePath = `/jobs/${signature.jobId}/signatures/${signature.id}`;
  return { ...signature, signerName: 'Sam Lee', signedAt: EARLIER_TIME, remotePath };
});

export const buildLineItem = defineFactory(() => ({
  id: createId(),
  description: 'Labour',
  quantity: '2',
  unitPriceCents: 4500,
  taxRatePct: '10',
}));

/** Builds a draft invoice whose totals match its `lineItems`. */
export function buildDocument({ lineItems = [buildLineItem()], ...overrides } = {}) {
  return {
    ...createChildDefaults(),
    kind: 'invoice',
    number: null,
    originalNumber: null,
    state: 'draft',
    currency: 'USD',
    lineItems,
    ...calculateTotals(lineItems),
    issuedAt: null,
    sourceQuoteId: null,
    issuer: null,
    customer: null,
    recipientEmail: null,
    emailState: null,
    paymentState: null,
    needsReview: false,
    createdAt: EARLIER_TIME,
    ...overrides,
  };
}

/** Builds a pending outbox entry that adds a note. */
export const buildEntry = defineFactory(() => ({
  id: createId(),
  jobId: createId(),
  entity: 'progressReport',
  op: 'create',
  recordId: createId(),
  payload: { note: 'Isolated the supply.', statusFrom: 'assigned', createdAt: EARLIER_TIME },
  createdAt: EARLIER_TIME,
  context: { jobLabel: 'Harbor Dental (J-1042)' },
  author: buildWorker(),
  state: 'pending',
  attempts: 0,
  nextAttemptAt: 0,
  lastError: null,
}));
