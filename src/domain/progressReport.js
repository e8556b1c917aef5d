import { findTransition } from './jobStatus';
import { LIMITS } from './limits';
import { countCodePoints, getLengthError, isBlank } from './text';

export const PAUSE_REASONS = ['Waiting for parts', 'Nobody home', 'Break'];
const REASON_SEPARATOR = '. ';

/** Returns the Pause or Resume transition that a report on a job with `status` can include, or null. */
export function findReportTransition(status) {
  return findTransition(status, status === 'paused' ? 'on_site' : 'paused');
}

const getPauseReason = ({ transition, reason }) => (transition?.statusTo === 'paused' ? reason?.toLowerCase() : null);

/** Returns the text that follows the transition's own wording: "waiting for parts. Valve arrives on Friday". */
export function composeReportDetail(report) {
  return [getPauseReason(report), report.note.trim()].filter(Boolean).join(REASON_SEPARATOR);
}

/** Returns the length left for the note, because the stored note also holds the transition's wording and the reason. */
export function getNoteLimit(report) {
  const reason = getPauseReason(report);
  const transitionPrefix = report.transition ? `${report.transition.note}: ` : '';
  return LIMITS.noteLength - countCodePoints(reason ? transitionPrefix + reason + REASON_SEPARATOR : transitionPrefix);
}

/** Returns the message for a report that cannot be saved, or null. A pause reason counts as its note. */
export function getReportError(report) {
  if (!isBlank(composeReportDetail(report))) return getLengthError(report.note.trim(), getNoteLimit(report));
  return report.transition?.statusTo === 'paused' ? 'Choose a reason, or write your own.' : 'Write a note first.';
}
