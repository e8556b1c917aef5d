import { getJobLabel } from '@/domain/outbox/notices';
import { removeNulCharacters } from '@/domain/text';

import { ActionError } from './actionError';
import { createId } from '../createId';
import { selectJob } from '../database/jobRows';
import { insertEntries } from '../database/outboxRows';

export function requireJob(job) {
  if (!job) throw new ActionError('job_gone');
}

export function requireActiveJob(job) {
  requireJob(job);
  if (!job.isActive) throw new ActionError('job_closed');
}

/**
 * Returns `recordEntries(jobId, decide)`. In one transaction it loads the job (or null), calls
 * `decide(job, connection)` for a list of `{ entity, op, recordId, payload, context? }`, and stores and returns those.
 * The entry is the write: screens show it by applying it to the job's snapshot.
 */
export function createEntryRecorder({ store, clock }) {
  return (jobId, decide) =>
    store.write(async (connection, change) => {
      const job = await selectJob(connection, store.worker, jobId);
      const entries = (await decide(job, connection)).map((entry) => ({
        ...entry,
        payload: removeNulCharacters(entry.payload),
        id: createId(),
        jobId,
        createdAt: clock.createTimestamp(),
        context: { jobLabel: getJobLabel(job ?? entry.payload), ...entry.context },
      }));
      if (entries.length > 0) {
        await insertEntries(connection, entries);
        change.jobIds.add(jobId);
        change.hasNewEntries = true;
      }
      return entries;
    });
}
