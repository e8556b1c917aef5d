import { findAccessProblem } from '@/domain/location/access';

import { requestForegroundAccess } from './requestAccess';
import { bindTrackerToSession, logSharingError } from './trackerBinding';
import { createStateStore } from '../emitter';

/**
 * @typedef {object} SharingState
 * @property {boolean} isOnShift
 * @property {boolean} isStarting True from the worker's tap until the system prompts are answered.
 * @property {number | null} lastSentAt Device milliseconds.
 * @property {string | null} startPrompt What follows an attempt to start: `background` or a key of SHARING_PROBLEMS.
 * @property {string | null} endReason Why the shift ended by itself: a key of SHARING_PROBLEMS.
 */

function toShiftState({ startedAt = null, lastSentAt = null, endReason = null } = {}) {
  return { isOnShift: startedAt !== null, lastSentAt, endReason };
}

/** The worker's controls for location sharing, and the state that the screens show. */
export function createLocationSharing({ adapters, session }) {
  const { location, notifications } = adapters;
  const { getState, subscribe, update } = createStateStore({ ...toShiftState(), isStarting: false, startPrompt: null });
  const { getTracker, loadTracker } = bindTrackerToSession({
    adapters,
    session,
    onChange: () => update(toShiftState(getTracker()?.store.getShift())),
  });

  /** Resolves to the prompt that the worker sees next, or null. */
  async function requestAccessAndStart() {
    const access = await requestForegroundAccess(location);
    const problem = findAccessProblem(access);
    if (problem !== null) return problem;

    // Android 13 reports `denied` before its first prompt, and hides even the persistent notification until then.
    if (['undetermined', 'denied'].includes(await notifications.getPermission()))
      await notifications.requestPermission();
    const tracker = await loadTracker();
    await tracker.start();
    const isBackgroundPromptDue = access.background !== 'granted' && !tracker.store.getShift().hasSeenBackgroundPrompt;
    return isBackgroundPromptDue ? 'background' : null;
  }

  async function startShift() {
    if (getState().isStarting || getState().isOnShift) return;
    update({ isStarting: true, startPrompt: null });
    const startPrompt = await requestAccessAndStart().catch((error) => {
      logSharingError(error);
      return 'failed';
    });
    update({ isStarting: false, startPrompt });
  }

  async function endShift() {
    await getTracker()?.end();
  }

  async function dismissPrompt() {
    const changes = getState().startPrompt === 'background' ? { hasSeenBackgroundPrompt: true } : { endReason: null };
    update({ startPrompt: null });
    await getTracker()
      ?.store.update(() => changes)
      .catch(logSharingError);
  }

  /** Handles one delivery of the location task. Resolves to whether the worker is still on shift. */
  async function processFixes(fixes) {
    const tracker = await loadTracker();
    if (tracker?.store.isOnShift()) await tracker.recordFixes(fixes);
    else await location.stopUpdates();
    return getState().isOnShift;
  }

  return { getState, subscribe, startShift, endShift, dismissPrompt, processFixes };
}
