import { calculateDistanceM } from '@/domain/geo';

const BEVERLY_HILLS = { lat: 34.0736, lng: -118.4004 };
const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const STEP_LENGTH_M = 25;
const FIX_INTERVAL_MS = 5000;

function interpolateSteps(from, to) {
  const stepCount = Math.max(1, Math.round(calculateDistanceM(from, to) / STEP_LENGTH_M));
  return Array.from({ length: stepCount }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
  });
}

/**
 * The location adapter over a simulated receiver.
 * @param {object} [options]
 * @param {Partial<import('@/domain/location/access').LocationAccess>} [options.access] The initial state.
 * @param {{foreground?: string, background?: string}} [options.answers] What the user answers to each prompt.
 * @param {{lat: number, lng: number}} [options.position]
 * @param {number | null} [options.fixIntervalMs] With null, fixes come only from the control methods.
 */
export function createFakeLocation({
  access,
  answers,
  position = BEVERLY_HILLS,
  fixIntervalMs = FIX_INTERVAL_MS,
} = {}) {
  const state = {
    access: { foreground: 'granted', background: 'granted', isPrecise: true, areServicesEnabled: true, ...access },
    answers: { foreground: 'granted', background: 'granted', ...answers },
    position,
    persistentNotification: null,
    onFixes: null,
    timer: null,
  };
  const watchers = new Set();

  const createFix = (overrides) => ({ ...state.position, accuracyM: 8, timestamp: Date.now(), ...overrides });

  async function emitFix(overrides) {
    const fix = createFix(overrides);
    state.position = { lat: fix.lat, lng: fix.lng };
    const isAvailable = state.access.foreground === 'granted' && state.access.areServicesEnabled;
    if (isAvailable) watchers.forEach((onFix) => onFix(fix));
    if (state.persistentNotification) await state.onFixes?.(isAvailable ? [fix] : []);
  }

  async function walkRoute(waypoints) {
    for (const waypoint of waypoints) {
      for (const step of interpolateSteps(state.position, waypoint)) await emitFix(step);
    }
  }

  async function answerPrompt(scope) {
    if (['undetermined', 'denied'].includes(state.access[scope])) state.access[scope] = state.answers[scope];
  }

  return {
    getAccess: async () => ({ ...state.access }),
    requestForegroundPermission: () => answerPrompt('foreground'),
    requestBackgroundPermission: () => answerPrompt('background'),
    requestServices: async () => {},
    defineTask(onFixes) {
      state.onFixes = onFixes;
    },
    async startUpdates(notification) {
      state.persistentNotification = notification;
      if (fixIntervalMs === null || state.timer !== null) return;
      state.timer = setInterval(emitFix, fixIntervalMs);
      setTimeout(emitFix);
    },
    async stopUpdates() {
      clearInterval(state.timer);
      state.timer = null;
      state.persistentNotification = null;
    },
    async watchPosition(onFix) {
      watchers.add(onFix);
      onFix(createFix());
      return () => watchers.delete(onFix);
    },

    // Controls
    emitFix,
    walkRoute,
    walkNorth: (distanceM) =>
      walkRoute([{ ...state.position, lat: state.position.lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE }]),
    setAccess: (changes) => Object.assign(state.access, changes),
    setAnswers: (changes) => Object.assign(state.answers, changes),
    getPosition: () => state.position,
    getPersistentNotification: () => state.persistentNotification,
  };
}
