import { isActiveStatus } from '../jobStatus';

const MAX_SEPARATE_ALERT_COUNT = 5;

const TITLES = {
  new: 'New job',
  rescheduled: 'Job moved',
  relocated: 'Job address changed',
  cancelled: 'Job cancelled',
  removed: 'Job taken off your list',
};

function classifyChange({ before, after }) {
  const wasActive = before !== null && isActiveStatus(before.status);
  if (after === null) return wasActive ? 'removed' : null;
  if (after.status === 'cancelled') return wasActive ? 'cancelled' : null;
  if (!isActiveStatus(after.status)) return null;
  if (before === null) return after.createdInField && after.dispatchVersion === 0 ? null : 'new';
  // A pull also delivers the worker's own edits.
  if (after.dispatchVersion === before.dispatchVersion) return null;
  if (!wasActive) return 'new';
  if (Date.parse(after.scheduledStart) !== Date.parse(before.scheduledStart)) return 'rescheduled';
  return after.address === before.address ? null : 'relocated';
}

/**
 * Returns the notifications for the jobs that a pull changed. Many at once become one summary.
 * @param {{before: object | null, after: object | null}[]} changes
 * @param {(isoTime: string) => string} formatStart
 * @returns {{id: string, title: string, body: string, jobId: string | null}[]}
 */
export function listJobAlerts(changes, formatStart) {
  const alerts = changes.flatMap((change) => {
    const kind = classifyChange(change);
    if (kind === null) return [];
    const job = change.after ?? change.before;
    return {
      id: `job-${job.id}`,
      title: `${TITLES[kind]}: ${job.customerName}`,
      body: `${formatStart(job.scheduledStart)} · ${job.address}`,
      jobId: change.after?.id ?? null,
    };
  });
  if (alerts.length <= MAX_SEPARATE_ALERT_COUNT) return alerts;
  return [{ id: 'jobs', title: `${alerts.length} jobs changed`, body: 'Open your list to see them.', jobId: null }];
}
