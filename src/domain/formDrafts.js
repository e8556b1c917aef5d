import { isActiveStatus, isBillableStatus } from './jobStatus';

// A draft's key starts with the name of its form. Any other form of a job needs that job to be active.
const STATUS_CHECKS_BY_FORM = { document: isBillableStatus, followUp: () => true };

/** Whether the worker can still open the form of the draft `key` on `job`, which is undefined if it left the phone. */
export function canOpenJobDraft(key, job) {
  const [formName] = key.split(':');
  const isStatusAllowed = STATUS_CHECKS_BY_FORM[formName] ?? isActiveStatus;
  return Boolean(job) && isStatusAllowed(job.status);
}
