import { findTransition } from '@/domain/jobStatus';
import { LIMITS } from '@/domain/limits';
import { countCodePoints, isBlank } from '@/domain/text';

import { ActionError } from './actionError';
import { requireActiveJob } from './entryRecorder';
import { createId } from '../createId';

/** Prefixes `detail` with the transition's wording, unless that would exceed the note limit. */
function composeStatusNote(transition, detail) {
  if (isBlank(detail)) return transition.note;
  const note = `${transition.note}: ${detail.trim()}`;
  return countCodePoints(note) <= LIMITS.noteLength ? note : detail.trim();
}

export function createReportActions({ recordEntries, clock, getCoordinates }) {
  function buildReportEntry(job, report) {
    // The log is ordered by time, so a report must not precede the one before it, even if the clock was corrected.
    const createdAt = clock.createTimestamp(job.reports.at(-1)?.createdAt);
    const payload = { jobId: job.id, statusFrom: job.status, createdAt, ...report };
    return { entity: 'progressReport', op: 'create', recordId: createId(), payload };
  }

  return {
    /** Changes nothing if the job already has `statusTo`, as after a double tap. */
    async changeStatus(jobId, statusTo, detail) {
      const coordinates = await getCoordinates();
      await recordEntries(jobId, (job) => {
        if (job?.status === statusTo) return [];
        requireActiveJob(job);
        const transition = findTransition(job.status, statusTo);
        if (!transition) throw new ActionError('status_conflict');
        return [buildReportEntry(job, { note: composeStatusNote(transition, detail), statusTo, ...coordinates })];
      });
    },

    async addNote(jobId, note) {
      const coordinates = await getCoordinates();
      await recordEntries(jobId, (job) => {
        requireActiveJob(job);
        return [buildReportEntry(job, { note: note.trim(), ...coordinates })];
      });
    },
  };
}
