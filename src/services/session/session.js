import { logger } from '@/utils/logger';

import { eraseAccount, openAccount } from './account';
import { SignInError, toSignInError } from './signInError';
import { ApiError } from '../api/apiError';
import { createEmitter, createStateStore } from '../emitter';
import { createTaskQueue } from '../taskQueue';

// The worker is kept outside the secure store, so the session is restored even while that store is locked.
const CURRENT_WORKER_KEY = 'currentWorker';

const SIGNED_OUT_STATE = { status: 'signedOut', account: null, isExpired: false };

/**
 * Tracks who is signed in. `status` is `loading`, `signedOut`, `signedIn`, or `failed` if local storage could not be
 * opened. An expired session stays `signedIn` with `isExpired`, so its data remains usable.
 */
export function createSession(dependencies) {
  const { adapters, api } = dependencies;
  const state = createStateStore({ ...SIGNED_OUT_STATE, status: 'loading' });
  const signOuts = createEmitter();
  const enqueue = createTaskQueue();
  let provideCoordinates = async () => null;

  async function getCoordinates() {
    try {
      const position = await provideCoordinates();
      return position ? { lat: position.lat, lng: position.lng } : null;
    } catch (error) {
      logger.warn('Could not get the coordinates of a report', error.message);
      return null;
    }
  }

  function openWorkerAccount(worker) {
    function onExpire() {
      if (state.getState().account?.worker === worker) state.update({ isExpired: true });
    }
    return openAccount(worker, { ...dependencies, getCoordinates, onExpire });
  }

  function activateAccount(account) {
    state.update({ status: 'signedIn', account, isExpired: false });
    account.restartSyncTriggers();
  }

  const isRestored = () => ['signedIn', 'signedOut'].includes(state.getState().status);

  async function restoreAccount() {
    if (isRestored()) return;
    try {
      const worker = JSON.parse(await adapters.settingsStore.getItem(CURRENT_WORKER_KEY));
      if (!worker) return state.update(SIGNED_OUT_STATE);
      const account = await openWorkerAccount(worker);
      activateAccount(account);
      account.sync.run();
    } catch (error) {
      logger.error('Could not restore the session', error.message);
      state.update({ status: 'failed' });
    }
  }

  async function requestSession({ username, password }) {
    const session = await api.login({ username: username.trim(), password });
    if (session.worker.role === 'worker') return session;
    api.logout(session.refreshToken).catch(() => {});
    throw new SignInError('dispatcher');
  }

  async function startSession(credentials) {
    const { worker, ...tokens } = await requestSession(credentials);
    if (state.getState().account?.worker.id !== worker.id) await endSession();

    const expiredAccount = state.getState().account;
    await adapters.settingsStore.setItem(CURRENT_WORKER_KEY, JSON.stringify(worker));
    const account = expiredAccount ?? (await openWorkerAccount(worker));
    await account.tokens.setTokens(tokens);
    await account.sync.syncNow();
    activateAccount(account);
  }

  async function endSession() {
    const { account } = state.getState();
    if (!account) return;
    await signOuts.emit(account);
    await adapters.settingsStore.deleteItem(CURRENT_WORKER_KEY);
    state.update(SIGNED_OUT_STATE);

    // The count is queued directly before the close, so no write can come between them.
    const [{ pendingCount, draftCount }] = await Promise.all([account.countUnsavedWork(), account.close()]);
    await account.tokens.revokeTokens();
    if (pendingCount === 0 && draftCount === 0) await eraseAccount(account.worker, adapters);
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    /** Sign-out waits for the listener, which receives the account while that is still open. */
    subscribeToSignOut: signOuts.subscribe,

    /** Opens the account that was signed in last. It can be called at any time, and tries again after `failed`. */
    restore: async () => (isRestored() ? undefined : enqueue(restoreAccount)),

    /** Also renews an expired session. Resolves after the first sync, and rejects with a `SignInError`. */
    signIn: (credentials) =>
      enqueue(() => startSession(credentials)).catch((error) => {
        if (!(error instanceof ApiError || error instanceof SignInError))
          logger.error('Could not sign in', error.message);
        throw toSignInError(error);
      }),

    /** Erases the account's local data, unless it holds unsent entries or unsaved forms. */
    signOut: () => enqueue(endSession),

    countUnsavedWork: () => state.getState().account.countUnsavedWork(),

    /** `provider` resolves to the `{ lat, lng }` of a new report, or to null off shift. */
    setCoordinatesProvider(provider) {
      provideCoordinates = provider;
    },
  };
}
