import { isSameDetail } from './records';
import { SIGNATURE_REQUIRED_KEY } from '../fields';

/** The details that a worker can set, with the value of each optional one when it is absent. */
export const DEFAULT_JOB_DETAILS = {
  customerName: '',
  contactPhone: null,
  contactEmail: null,
  address: '',
  town: null,
  postcode: null,
  lat: null,
  lng: null,
  description: '',
  scheduledStart: null,
  durationMin: null,
};

export const EMPTY_CHILD_RECORDS = { fieldValues: [], reports: [], photos: [], signatures: [], documents: [] };

export function createJob({ recordId, author, payload, createdAt, context }) {
  const signatureRequired = {
    jobId: recordId,
    fieldKey: SIGNATURE_REQUIRED_KEY,
    value: String(Boolean(context.isSignatureRequired)),
    updatedAt: createdAt,
  };
  return {
    ...DEFAULT_JOB_DETAILS,
    ...payload,
    ...EMPTY_CHILD_RECORDS,
    id: recordId,
    orgId: author.orgId,
    assigneeId: author.id,
    number: null,
    status: 'assigned',
    createdInField: true,
    completedAt: null,
    updatedAt: createdAt,
    version: 0,
    dispatchVersion: 0,
    fieldValues: [signatureRequired],
  };
}

/** Like the server, applies all of the changes or none. */
export function updateJob(job, { payload }) {
  const changes = Object.entries(payload.changes);
  const isApplicable = ([key, { oldValue, newValue }]) =>
    isSameDetail(key, job[key], oldValue) || isSameDetail(key, job[key], newValue);
  if (!changes.every(isApplicable)) return job;
  return { ...job, ...Object.fromEntries(changes.map(([key, { newValue }]) => [key, newValue])) };
}
