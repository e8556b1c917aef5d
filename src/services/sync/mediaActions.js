import { LIMITS } from '@/domain/limits';
import { findRecord } from '@/domain/outbox/records';
import { trimToNull } from '@/domain/text';

import { ActionError } from './actionError';
import { requireActiveJob } from './entryRecorder';

/** The caller writes a photo or signature to its path in `mediaPaths.js` first. Adding an id twice changes nothing. */
export function createMediaActions({ recordEntries, clock }) {
  return {
    async addPhoto(jobId, { id, takenAt = clock.createTimestamp() }) {
      await recordEntries(jobId, (job) => {
        if (job && findRecord(job.photos, id)) return [];
        requireActiveJob(job);
        if (job.photos.length >= LIMITS.photoCount) throw new ActionError('photo_limit');
        return [{ entity: 'photo', op: 'create', recordId: id, payload: { jobId, takenAt, caption: null } }];
      });
    },

    async setPhotoCaption(jobId, photoId, text) {
      const caption = trimToNull(text);
      await recordEntries(jobId, (job) => {
        requireActiveJob(job);
        const photo = findRecord(job.photos, photoId);
        if (!photo || photo.caption === caption) return [];
        return [{ entity: 'photo', op: 'update', recordId: photoId, payload: { jobId, caption } }];
      });
    },

    async deletePhoto(jobId, photoId) {
      await recordEntries(jobId, (job) => {
        requireActiveJob(job);
        if (!findRecord(job.photos, photoId)) return [];
        return [{ entity: 'photo', op: 'delete', recordId: photoId, payload: { jobId } }];
      });
    },

    async addSignature(jobId, { id, signerName }) {
      await recordEntries(jobId, (job) => {
        if (job && findRecord(job.signatures, id)) return [];
        requireActiveJob(job);
        const signedAt = clock.createTimestamp(job.signatures.at(-1)?.signedAt);
        const payload = { jobId, signerName: signerName.trim(), signedAt };
        return [{ entity: 'signature', op: 'create', recordId: id, payload }];
      });
    },
  };
}
