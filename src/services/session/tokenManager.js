import { logger } from '@/utils/logger';

import { ApiError, isProblem } from '../api/apiError';

/**
 * Holds one account's tokens. They are read from the secure store on first use, and again after a read that threw.
 * Only a 401 from the refresh, or the absence of tokens, expires the session.
 */
export function createTokenManager({ api, secureStore, workerId, onExpire }) {
  const storageKey = `tokens.${workerId}`;
  // Undefined until read; null once the session has expired or ended.
  let tokens;
  let pendingRefresh = null;

  async function replaceTokens(newTokens) {
    tokens = newTokens;
    try {
      await (tokens ? secureStore.setItem(storageKey, JSON.stringify(tokens)) : secureStore.deleteItem(storageKey));
    } catch (error) {
      logger.warn('Could not write the tokens to the secure store', error.message);
    }
  }

  async function loadTokens() {
    if (tokens !== undefined) return;
    const json = await secureStore.getItem(storageKey).catch((error) => {
      throw new ApiError('credentials_unavailable', { message: error.message });
    });
    if (tokens === undefined) tokens = JSON.parse(json);
  }

  async function getAccessToken() {
    await loadTokens();
    if (tokens) return tokens.accessToken;
    onExpire();
    throw new ApiError('session_expired');
  }

  // The reply is ignored if the worker signed in or out while the request was in flight.
  async function requestRefresh() {
    const staleTokens = tokens;
    try {
      const { accessToken, refreshToken } = await api.refreshSession(staleTokens.refreshToken);
      if (tokens === staleTokens) await replaceTokens({ accessToken, refreshToken });
    } catch (error) {
      if (!isProblem(error, 401)) throw error;
      if (tokens === staleTokens) await replaceTokens(null);
    }
  }

  return {
    getAccessToken,
    setTokens: ({ accessToken, refreshToken }) => replaceTokens({ accessToken, refreshToken }),

    /** Returns a token other than `refusedToken`. Concurrent callers share one request. */
    async refreshAccessToken(refusedToken) {
      if (tokens?.accessToken === refusedToken) {
        pendingRefresh ??= requestRefresh().finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
      return getAccessToken();
    },

    /** Deletes the tokens. Revoking the refresh token on the server is best effort, since sign-out works offline. */
    async revokeTokens() {
      await loadTokens().catch(() => {});
      if (tokens) api.logout(tokens.refreshToken).catch(() => {});
      await replaceTokens(null);
    },
  };
}
