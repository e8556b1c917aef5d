import assert from 'node:assert/strict';

import { isUploadEntry } from '@/domain/outbox/entries';

/** The server knows an upload by its record's id, and any other entry by its own. */
export const getDecisionId = (entry) => (isUploadEntry(entry) ? entry.recordId : entry.id);

/** Lists the `[name, value]` pairs that an accepted entry overwrites on its job. */
function listOverwrites({ entity, op, recordId, payload }) {
  if (entity === 'fieldValue') return [[`field/${payload.fieldKey}`, payload.value]];
  if (entity === 'progressReport') return payload.statusTo ? [['detail/status', payload.statusTo]] : [];
  if (entity === 'job' && op === 'update') {
    return Object.entries(payload.changes).map(([key, { newValue }]) => [`detail/${key}`, newValue]);
  }
  if (entity === 'photo' && op === 'update') return [[`caption/${recordId}`, payload.caption]];
  if (entity === 'document') {
    return [[`draft/${recordId}`, payload.state === 'draft' ? payload.lineItems[0].description : null]];
  }
  return [];
}

/**
 * The model of the server: what it decided and what was overwritten, in order, as seen on the wire. It includes the
 * replies that never reached a phone, and a restore cuts it back to the backup.
 */
export function createHistory() {
  let events = [];

  const findDecision = (decisionId) => events.findLast((event) => event.decisionId === decisionId)?.result;

  function recordOverwrites(jobId, overwrites) {
    events.push(...overwrites.map(([name, value]) => ({ jobId, name, value })));
  }

  return {
    findDecision,
    recordOverwrites,

    recordEntryResult(entry, result) {
      const earlierResult = findDecision(entry.id);
      if (earlierResult) {
        assert.deepEqual(result, earlierResult, `The replay of ${JSON.stringify(entry)} returned another result`);
        return;
      }
      events.push({ decisionId: entry.id, result });
      if (result.result === 'accepted') recordOverwrites(entry.payload.jobId ?? entry.recordId, listOverwrites(entry));
    },

    recordUploadResult(recordId, result) {
      const wasAccepted = findDecision(recordId)?.result === 'accepted';
      assert(
        !wasAccepted || result.result === 'accepted',
        `The replay of the accepted upload ${recordId} was rejected`,
      );
      events.push({ decisionId: recordId, result });
    },

    /** Returns a map from name to the value that was written last. */
    getFinalValues: (jobId) =>
      new Map(events.filter((event) => event.jobId === jobId).map(({ name, value }) => [name, value])),

    createCheckpoint: () => [...events],
    restoreCheckpoint(checkpoint) {
      events = [...checkpoint];
    },
  };
}
