/**
 * A change recorded on the phone. The server receives only the properties that `toWireEntry` keeps.
 *
 * @typedef {object} OutboxEntry
 * @property {string} id
 * @property {string} jobId
 * @property {'job' | 'fieldValue' | 'progressReport' | 'document' | 'photo' | 'signature'} entity
 * @property {'create' | 'update' | 'delete'} op
 * @property {string} recordId
 * @property {object} payload
 * @property {string} createdAt
 * @property {{ jobLabel: string, isSignatureRequired?: boolean }} context Local data that outlives the job's snapshot.
 * @property {import('@/services/api/schema').components['schemas']['Worker']} author
 * @property {'pending' | 'accepted' | 'confirmed'} state An accepted entry becomes confirmed once a pull includes it.
 * @property {number} attempts
 * @property {number} nextAttemptAt Device time in milliseconds; 0 if there is no delay.
 * @property {string | null} lastError
 */

export function isUploadEntry({ entity, op }) {
  return op === 'create' && (entity === 'photo' || entity === 'signature');
}

export function toWireEntry({ id, entity, recordId, op, payload, createdAt }) {
  return { id, entity, recordId, op, payload, createdAt };
}

/** Returns the properties that mark a child record as not yet sent. */
export function getPendingFlag(entry) {
  return entry.state === 'pending' ? { isPending: true } : {};
}
