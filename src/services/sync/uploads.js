import { FAILED_ATTEMPT_COUNT } from '@/domain/outbox/backoff';
import { getUploadPath } from '@/domain/outbox/mediaPaths';
import { selectUpload } from '@/domain/outbox/selection';
import { MISSING_FILE_ERROR } from '@/domain/outbox/wording';

import { recordFailedAttempt, saveResults, shouldCountAttempt } from './entryOutcomes';
import { deleteUnusedFiles, getUploadFile } from './pruning';
import { isProblem } from '../api/apiError';
import { selectPendingEntries } from '../database/outboxRows';
import { getSyncState } from '../database/syncState';

async function sendFile({ api, files }, { entity, jobId, recordId: id, payload }, path) {
  if (entity === 'photo') {
    const file = await files.createFormPart(path, 'image/jpeg');
    return api.uploadPhoto(jobId, { id, takenAt: payload.takenAt, file });
  }
  const file = await files.createFormPart(path, 'image/png');
  return api.uploadSignature(jobId, { id, signerName: payload.signerName, signedAt: payload.signedAt, file });
}

async function requestResult(context, entry, path) {
  try {
    await sendFile(context, entry, path);
    return { result: 'accepted' };
  } catch (error) {
    if (isProblem(error, 404, 409, 422)) return { result: 'rejected', reason: error.code };
    throw error;
  }
}

async function uploadEntry(context, entry, path) {
  const { store } = context;
  const { epoch } = await store.read(getSyncState);
  const result = await requestResult(context, entry, path);
  await store.write(async (connection, change) => {
    // If the epoch changed meanwhile, the restored database may lack this upload, so the entry stays pending.
    if ((await getSyncState(connection)).epoch === epoch) await saveResults(connection, change, [entry], [result]);
  });
  if (result.result === 'rejected') await deleteUnusedFiles(context, [getUploadFile(store.worker, entry)]);
}

/** Sends the due uploads one at a time, and resolves to whether the server answered any of them. */
export async function uploadFiles(context) {
  const { store, clock, files, connectivity } = context;
  let hasUploaded = false;

  for (;;) {
    const entry = selectUpload(await store.read(selectPendingEntries), clock.getDeviceTime());
    if (!entry) return hasUploaded;

    const path = getUploadPath(store.worker.id, entry);
    if (!(await files.hasFile(path))) {
      await recordFailedAttempt(context, [entry], MISSING_FILE_ERROR, FAILED_ATTEMPT_COUNT);
      continue;
    }
    try {
      await uploadEntry(context, entry, path);
      hasUploaded = true;
    } catch (error) {
      if (!shouldCountAttempt(error, connectivity)) throw error;
      await recordFailedAttempt(context, [entry], error.kind);
      // Without a reply the other uploads would fail too, and slow uploads could keep becoming due without end.
      if (error.kind !== 'problem') return hasUploaded;
    }
  }
}
