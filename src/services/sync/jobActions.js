import { findFieldValue, getFieldValue } from '@/domain/fields';
import { DEFAULT_JOB_DETAILS } from '@/domain/outbox/applyJobEntry';
import { isSameDetail } from '@/domain/outbox/records';

import { requireActiveJob } from './entryRecorder';
import { createId } from '../createId';
import { getOrganizationData } from '../database/syncState';

function listDetails(details) {
  return Object.entries(details).filter(([key, value]) => key in DEFAULT_JOB_DETAILS && value !== undefined);
}

export function createJobActions({ recordEntries, clock }) {
  function buildFieldValueEntry(job, fieldKey, value) {
    const updatedAt = clock.createTimestamp(findFieldValue(job, fieldKey)?.updatedAt);
    const payload = { jobId: job.id, fieldKey, value, updatedAt };
    return { entity: 'fieldValue', op: 'update', recordId: job.id, payload };
  }

  return {
    /** Resolves to the job's id. A second call with the same `jobId` changes nothing. */
    async createJob(details, jobId = createId()) {
      await recordEntries(jobId, async (job, connection) => {
        if (job) return [];
        const { organization } = await getOrganizationData(connection);
        const context = { isSignatureRequired: organization?.signatureRequiredDefault ?? false };
        const payload = Object.fromEntries(listDetails(details));
        return [{ entity: 'job', op: 'create', recordId: jobId, payload, context }];
      });
      return jobId;
    },

    /** Sends the `details` that differ from `originalDetails`, which are what the form showed when it opened. */
    async updateJobDetails(jobId, details, originalDetails) {
      await recordEntries(jobId, (job) => {
        requireActiveJob(job);
        const original = { ...job, ...originalDetails };
        const changes = listDetails(details)
          .filter(([key, value]) => !isSameDetail(key, value, original[key]) && !isSameDetail(key, value, job[key]))
          .map(([key, newValue]) => [key, { oldValue: original[key], newValue }]);
        if (changes.length === 0) return [];
        return [{ entity: 'job', op: 'update', recordId: jobId, payload: { changes: Object.fromEntries(changes) } }];
      });
    },

    /** @param {Record<string, string | null>} valuesByKey Values that are unchanged are skipped. */
    async setFieldValues(jobId, valuesByKey) {
      await recordEntries(jobId, (job) => {
        requireActiveJob(job);
        return Object.entries(valuesByKey)
          .filter(([fieldKey, value]) => value !== getFieldValue(job, fieldKey))
          .map(([fieldKey, value]) => buildFieldValueEntry(job, fieldKey, value));
      });
    },
  };
}
