import { createId } from '@/services/createId';

import { createProblem } from './faults';

export function createFakeSessions() {
  const accountsByUsername = new Map();
  const workersByAccessToken = new Map();
  const workersByRefreshToken = new Map();

  function getWorker(workersByToken, token) {
    if (!workersByToken.has(token)) throw createProblem(401, 'unauthorized');
    return workersByToken.get(token);
  }

  function issueSession(worker, refreshToken) {
    const accessToken = createId();
    workersByAccessToken.set(accessToken, worker);
    workersByRefreshToken.set(refreshToken, worker);
    return { accessToken, refreshToken, worker };
  }

  return {
    authenticate: (accessToken) => getWorker(workersByAccessToken, accessToken),

    methods: {
      login({ username, password }) {
        const account = accountsByUsername.get(username.toLowerCase());
        if (!account || account.password !== password) throw createProblem(401, 'unauthorized');
        return issueSession(account.worker, createId());
      },
      refreshSession: (refreshToken) => issueSession(getWorker(workersByRefreshToken, refreshToken), refreshToken),
      logout(refreshToken) {
        workersByRefreshToken.delete(refreshToken);
      },
    },

    controls: {
      addWorker(worker, password) {
        accountsByUsername.set(worker.username.toLowerCase(), { worker: { ...worker }, password });
      },
      getWorker: (username) => accountsByUsername.get(username.toLowerCase()).worker,
      expireAccessTokens: () => workersByAccessToken.clear(),
      revokeSessions() {
        workersByAccessToken.clear();
        workersByRefreshToken.clear();
      },
    },
  };
}
