import { findAccessProblem } from '@/domain/location/access';

import { requestForegroundAccess } from './requestAccess';
import { bindTrackerToSession, logSharingError } from './trackerBinding';

/**
 * @typedef {object} SharingState
 * @property {boolean} isOnShift
 * @property {boolean} isStarting True from the worker's tap until the system prompts are answered.
 * @property {number | null} lastSentAt Device milliseconds.
 * @property {string | null} prompt The sheet to show: `background` or a key of SHARING_PROBLEMS.
 * @property {boolean} hasShiftEnded Whether `prompt` explains a shift that ended by itself.
 */

/** The worker's controls for location sharing, and the state that the screens show. */
export function createLocationSharing({ adapters, session }) {
  const { location, notifications } = adapters;
  const listeners = new Set();
  const { getTracker, loadTracker } = bindTrackerToSession({ adapters, session, onChange: () => updateState({}) });
  let flow = { isStarting: false, prompt: null };
  let state = buildState();

  /** @returns {SharingState} */
  function buildState() {
    const { startedAt = null, lastSentAt = null, endReason = null } = getTracker()?.store.getShift() ?? {};
    return {
      isOnShift: startedAt !== null,
      isStarting: flow.isStarting,
      lastSentAt,
      prompt: endReason ?? flow.prompt,
      hasShiftEnded: endReason !== null,
    };
  }

  function updateState(flowChanges) {
    flow = { ...flow, ...flowChanges };
    state = buildState();
    listeners.forEach((listener) => listener());
  }

  /** Resolves to the prompt that the worker sees next, or null. */
  async function requestAccessAndStart() {
    const access = await requestForegroundAccess(location);
    const problem = findAccessProblem(access);
    if (problem !== null) return problem;

    // Android 13 hides the persistent notification too without this permission.
    if ((await notifications.getPermission()) === 'undetermined') await notifications.requestPermission();
    const tracker = await loadTracker();
    await tracker.start();
    const isBackgroundPromptDue = access.background !== 'granted' && !tracker.store.getShift().hasSeenBackgroundPrompt;
    return isBackgroundPromptDue ? 'background' : null;
  }

  async function startShift() {
    if (state.isStarting || state.isOnShift) return;
    updateState({ isStarting: true, prompt: null });
    const prompt = await requestAccessAndStart().catch((error) => {
      logSharingError(error);
      return 'failed';
    });
    updateState({ isStarting: false, prompt });
  }

  async function endShift() {
    await getTracker()?.end();
  }

  async function dismissPrompt() {
    const changes = state.prompt === 'background' ? { hasSeenBackgroundPrompt: true } : { endReason: null };
    updateState({ prompt: null });
    await getTracker()
      ?.store.update(() => changes)
      .catch(logSharingError);
  }

  /** Handles one delivery of the location task. Resolves to whether the worker is still on shift. */
  async function processFixes(fixes) {
    const tracker = await loadTracker();
    if (tracker?.store.isOnShift()) await tracker.recordFixes(fixes);
    else await location.stopUpdates();
    return state.isOnShift;
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getState: () => state, subscribe, startShift, endShift, dismissPrompt, processFixes };
}
