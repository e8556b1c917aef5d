import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** Same-origin client: the browser sends the HttpOnly session cookie. Array parameters repeat their key. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

/** Sends a GET request and returns the response body. */
export async function fetchJson(path, config) {
  return (await apiClient.get(path, config)).data;
}
