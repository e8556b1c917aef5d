import { isProblem } from './apiError';

const METHOD_NAMES = [
  'pullChanges',
  'pushOutbox',
  'uploadPhoto',
  'uploadSignature',
  'downloadFile',
  'lookupPostcode',
  'sendPings',
  'setLocationSharing',
];

/** Binds the calls of `api` to one account. Each sends the access token, and is repeated once after a 401. */
export function createAccountApi(api, tokens) {
  async function callWithToken(methodName, args) {
    const accessToken = await tokens.getAccessToken();
    try {
      return await api[methodName](accessToken, ...args);
    } catch (error) {
      if (!isProblem(error, 401)) throw error;
      return api[methodName](await tokens.refreshAccessToken(accessToken), ...args);
    }
  }

  return Object.fromEntries(METHOD_NAMES.map((name) => [name, (...args) => callWithToken(name, args)]));
}
