import { LIMITS } from '@/domain/limits';

const USER_MESSAGES = {
  job_gone: 'This job is no longer assigned to you.',
  job_closed: 'This job is closed and can no longer be changed.',
  status_conflict: 'The status of this job has just changed. Check it and try again.',
  photo_limit: `A job can have at most ${LIMITS.photoCount} photos. Delete one to add another.`,
  document_locked: 'This document can no longer be changed.',
  not_downloaded: 'Your company’s details have not been downloaded yet. Connect and sync, then try again.',
};

/** An action that the job's current state does not allow. */
export class ActionError extends Error {
  constructor(code) {
    super(`The action was refused: ${code}`);
    this.name = 'ActionError';
    this.code = code;
    this.userMessage = USER_MESSAGES[code];
  }
}

/** Words any failure of an action for the worker. */
export function getSaveErrorMessage(error) {
  return error?.userMessage ?? 'That could not be saved. Check that the phone has free storage, then try again.';
}
