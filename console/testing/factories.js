let lastId = 0;

export const createOrganization = (overrides) => ({
  id: 'organization-1',
  name: 'Bay Plumbing',
  country: 'US',
  currency: 'USD',
  timeZone: 'America/New_York',
  defaultTaxRatePct: '0',
  address: '',
  phone: '',
  taxId: '',
  paymentTerms: '',
  footer: '',
  signatureRequiredDefault: false,
  canSendEmail: true,
  ...overrides,
});

export const createTeamMember = (overrides) => ({
  id: `worker-${++lastId}`,
  orgId: 'organization-1',
  username: `worker${lastId}`,
  displayName: `Worker ${lastId}`,
  role: 'worker',
  shortId: '7K2',
  sharingLocation: false,
  isActive: true,
  lastSyncAt: null,
  pendingCount: 0,
  failedCount: 0,
  ...overrides,
});

export const createJobSummary = (overrides) => ({
  id: `job-${++lastId}`,
  orgId: 'organization-1',
  assigneeId: null,
  assigneeName: null,
  number: `J-${1000 + lastId}`,
  customerName: `Customer ${lastId}`,
  contactPhone: null,
  contactEmail: null,
  address: '12 Harbor St',
  town: null,
  postcode: null,
  lat: null,
  lng: null,
  description: '',
  scheduledStart: '2027-03-13T14:00:00Z',
  durationMin: 60,
  status: 'assigned',
  createdInField: false,
  completedAt: null,
  updatedAt: '2027-03-12T14:00:00Z',
  version: 1,
  dispatchVersion: 1,
  isOnPhone: true,
  rejectedChangeCount: 0,
  ...overrides,
});

export const createDispatchJob = (overrides) => ({
  ...createJobSummary(),
  fieldValues: [],
  reports: [],
  photos: [],
  signatures: [],
  documents: [],
  rejectedChanges: [],
  ...overrides,
});

export const createLocation = (overrides) => ({
  lat: 40.7,
  lng: -74,
  accuracyM: 10,
  recordedAt: new Date().toISOString(),
  batteryPct: 80,
  ...overrides,
});
