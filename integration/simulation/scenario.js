import * as fc from 'fast-check';

const PHONE_COUNT = 3;

const HOUR_MS = 60 * 60_000;

// An index is reduced modulo the number of records that exist when its step runs.
const index = fc.nat(11);
const phoneIndex = fc.nat(PHONE_COUNT - 1);

/** What happens to one request; `network.js` implements each. */
const fault = fc.oneof(
  { weight: 12, arbitrary: fc.constant('none') },
  {
    weight: 10,
    arbitrary: fc.constantFrom(
      'dropRequest',
      'dropReply',
      'duplicateRequest',
      'deliverRequestLate',
      'holdRequest',
      'holdReply',
      'expireToken',
      'captivePortal',
      'crashBeforeReply',
    ),
  },
  { weight: 1, arbitrary: fc.constant('revokeSession') },
);

const defineStep = (weight, type, properties = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...properties }, { noNullPrototype: true }),
});

const defineAction = (weight, action) =>
  defineStep(weight, 'act', { phoneIndex, action: fc.constant(action), jobIndex: index, choice: index });

const defineDispatch = (weight, action) =>
  defineStep(weight, 'dispatch', { action: fc.constant(action), jobIndex: index, choice: index });

const step = fc.oneof(
  defineAction(8, 'changeStatus'),
  defineAction(2, 'addNote'),
  defineAction(5, 'setFieldValue'),
  defineAction(2, 'createJob'),
  defineAction(3, 'updateJobDetails'),
  defineAction(3, 'addPhotos'),
  defineAction(2, 'setPhotoCaption'),
  defineAction(2, 'deletePhoto'),
  defineAction(2, 'addSignature'),
  defineAction(5, 'saveDraftDocument'),
  defineAction(2, 'deleteDraftDocument'),
  defineAction(5, 'issueDocument'),

  defineDispatch(1, 'createJob'),
  defineDispatch(3, 'reassignJob'),
  defineDispatch(3, 'setStatus'),
  defineDispatch(2, 'updateJobDetails'),
  defineDispatch(3, 'setFieldValue'),
  defineDispatch(1, 'addNote'),

  defineStep(22, 'sync', { phoneIndex, faults: fc.array(fault, { maxLength: 5 }), skipsBackoff: fc.boolean() }),
  defineStep(5, 'releaseHeldRequests', { phoneIndex }),
  defineStep(3, 'deliverLateRequest'),
  defineStep(2, 'restartPhone', { phoneIndex }),
  defineStep(3, 'scheduleCrash', { phoneIndex, statementCount: fc.nat(60) }),
  defineStep(2, 'renewSession', { phoneIndex }),
  defineStep(2, 'skewClock', { phoneIndex, skewMs: fc.integer({ min: -3 * HOUR_MS, max: 3 * HOUR_MS }) }),
  defineStep(1, 'createBackup'),
  defineStep(1, 'restoreBackup'),
);

const rarely = (oddsAgainst) => fc.nat(oddsAgainst).map((value) => value === oddsAgainst);

export const scenario = fc.record(
  {
    // More jobs than fit one page of a pull.
    hasManyJobs: rarely(19),
    failsFirstDownload: fc.array(rarely(7), { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
    steps: fc.array(step, { maxLength: 120, size: 'max' }),
  },
  { noNullPrototype: true },
);
