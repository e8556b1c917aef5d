import assert from 'node:assert/strict';

import { findFieldValue } from '@/domain/fields';
import { findRecord, isSameDetail } from '@/domain/outbox/records';
import { selectNotices } from '@/services/database/noticeRows';

import { FILLER_DESCRIPTION } from './fixture';
import { getDecisionId } from './history';

const omitKeys = (object, keys) => Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));
const countMatches = (records, predicate) => records.filter(predicate).length;
const listVersions = (jobs) => jobs.map(({ id, version }) => `${id}@${version}`).sort();

function removeLocalState(job) {
  const removeFileState = (record) => omitKeys(record, ['localPath', 'uploadState']);
  return {
    ...omitKeys(job, ['isActive', 'changeMark', 'pendingCount']),
    photos: job.photos.map(removeFileState),
    signatures: job.signatures.map(removeFileState),
  };
}

async function assertPhoneEqualsServer({ account, worker }, fixture, serverJobs) {
  const assignedJobs = await fixture.query('SELECT id, version FROM jobs WHERE assignee_id = $1', [worker.id]);
  assert.deepEqual(listVersions(await account.jobs.listJobIndex()), listVersions(assignedJobs));

  for (const job of [...serverJobs.values()].filter(({ assigneeId }) => assigneeId === worker.id)) {
    const expectedJob = omitKeys(job, ['assigneeName', 'isOnPhone', 'rejectedChanges']);
    assert.deepEqual(removeLocalState(await account.jobs.getJob(job.id)), expectedJob);
  }
}

const VALUE_CHECKS = {
  field: (job, key, value) => (findFieldValue(job, key)?.value ?? null) === value,
  detail: (job, key, value) => isSameDetail(key, job[key], value),
  caption: (job, id, value) => !findRecord(job.photos, id) || findRecord(job.photos, id).caption === value,
  draft(job, id, value) {
    const document = findRecord(job.documents, id);
    return (document?.state === 'draft' ? document.lineItems[0].description : null) === value;
  },
};

/** A value that differs from the last write means that a write was lost, or that a replay applied one again. */
function assertLastWritesStand(job, history) {
  for (const [name, value] of history.getFinalValues(job.id)) {
    const [kind, key] = name.split('/');
    assert(VALUE_CHECKS[kind](job, key, value), `Expected ${name} to be ${value} in ${JSON.stringify(job)}`);
  }
}

function assertIssuedOnce({ entry, job, result, notice }) {
  const { lineItems, number } = entry.payload;
  const documents = job.documents.filter((document) => document.lineItems[0].description === lineItems[0].description);
  assert.deepEqual(
    documents.map((document) => [document.number, document.state === 'draft']),
    [[result.documentNumber, false]],
  );
  if (result.documentNumber !== number) assert.equal(notice?.details.number, result.documentNumber);
}

function assertStoredOnce(outcome, deletedPhotoIds) {
  const { entry, job } = outcome;
  const { entity, op, recordId, payload } = entry;
  assert(job, 'Its job is not on the server');
  if (entity === 'progressReport') {
    const reports = job.reports.filter(({ id }) => id === recordId).map(({ note, isApplied }) => [note, isApplied]);
    assert.deepEqual(reports, [[payload.note, true]]);
  } else if (entity === 'signature') {
    assert.equal(
      countMatches(job.signatures, ({ signerName }) => signerName === payload.signerName),
      1,
    );
  } else if (entity === 'photo' && op !== 'update') {
    const storedCount = countMatches(job.photos, ({ id, remotePath }) => id === recordId && remotePath);
    assert.equal(storedCount, deletedPhotoIds.has(recordId) ? 0 : 1);
  } else if (entity === 'document' && payload.state === 'issued') {
    assertIssuedOnce(outcome);
  }
}

function assertRejectionIsVisible({ entry, job, result, notice }, rejectedChangeIds) {
  assert.equal(notice?.kind, 'entry_rejected', 'The worker was not told');
  // A rejection that a restore erased is not resent.
  if (!result) return;
  assert.notEqual(result.reason, 'invalid', 'The phone recorded what the server finds invalid');
  assert(rejectedChangeIds.has(getDecisionId(entry)), 'The office cannot read it');
  if (entry.entity === 'progressReport' && result.reason !== 'not_found') {
    assert.equal(findRecord(job.reports, entry.recordId)?.isApplied, false);
  }
}

async function listOutcomes(phone, history, serverJobs) {
  const notices = await phone.account.database.read(selectNotices);
  return [...phone.recordedEntries.values()].map((entry) => ({
    entry,
    job: serverJobs.get(entry.jobId),
    result: history.findDecision(getDecisionId(entry)),
    notice: findRecord(notices, entry.id),
  }));
}

function assertOutcomes(outcomes, rejectedChangeIds) {
  const isAccepted = ({ result }) => result?.result === 'accepted';
  const deletions = outcomes
    .filter(isAccepted)
    .filter(({ entry }) => entry.entity === 'photo' && entry.op === 'delete');
  const deletedPhotoIds = new Set(deletions.map(({ entry }) => entry.recordId));

  for (const outcome of outcomes) {
    try {
      if (isAccepted(outcome)) assertStoredOnce(outcome, deletedPhotoIds);
      else assertRejectionIsVisible(outcome, rejectedChangeIds);
    } catch (error) {
      throw new Error(`${error.message}\nOutcome: ${JSON.stringify(outcome)}`, { cause: error });
    }
  }
}

/**
 * Asserts that every phone equals the server, and that every recorded change is on the server exactly once or was
 * reported to its worker. Resolves to the outcome of each recorded entry.
 */
export async function assertInvariants({ fixture, phones, history }) {
  const rows = await fixture.query('SELECT id FROM jobs WHERE description <> $1', [FILLER_DESCRIPTION]);
  const jobs = await Promise.all(rows.map(({ id }) => fixture.company.getJob(id)));
  const serverJobs = new Map(jobs.map((job) => [job.id, job]));
  const rejectedChanges = await fixture.query('SELECT id FROM rejected_changes');

  for (const phone of phones) await assertPhoneEqualsServer(phone, fixture, serverJobs);
  jobs.forEach((job) => assertLastWritesStand(job, history));
  const outcomes = (await Promise.all(phones.map((phone) => listOutcomes(phone, history, serverJobs)))).flat();
  assertOutcomes(outcomes, new Set(rejectedChanges.map(({ id }) => id)));
  return outcomes;
}
