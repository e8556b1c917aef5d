export const JOB_STATUSES = ['assigned', 'en_route', 'on_site', 'paused', 'completed', 'cancelled'];

export const STATUS_LABELS = {
  assigned: 'Assigned',
  en_route: 'En route',
  on_site: 'On site',
  paused: 'Paused',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

// The first transition of each status is its main action.
const WORKER_TRANSITIONS = [
  { statusFrom: 'assigned', statusTo: 'en_route', label: 'Start travel', note: 'Started travel' },
  { statusFrom: 'en_route', statusTo: 'on_site', label: 'Arrive', note: 'Arrived' },
  { statusFrom: 'on_site', statusTo: 'completed', label: 'Complete', note: 'Completed' },
  { statusFrom: 'on_site', statusTo: 'paused', label: 'Pause', note: 'Paused' },
  { statusFrom: 'paused', statusTo: 'on_site', label: 'Resume', note: 'Resumed' },
];

export function isActiveStatus(status) {
  return status !== 'completed' && status !== 'cancelled';
}

/** Billing is not an edit of the job, so a completed job can still be quoted and invoiced. */
export function isBillableStatus(status) {
  return status !== 'cancelled';
}

/** Returns the transition that a worker may make from statusFrom to statusTo, or null. */
export function findTransition(statusFrom, statusTo) {
  return WORKER_TRANSITIONS.find((item) => item.statusFrom === statusFrom && item.statusTo === statusTo) ?? null;
}

/** Returns the main action of a status, or null for a closed job. */
export function getNextTransition(status) {
  return WORKER_TRANSITIONS.find((item) => item.statusFrom === status) ?? null;
}
