import { createHttpClient } from './httpClient';
import * as checks from './replyChecks';

function createUploadForm({ file, ...fields }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file);
  return form;
}

function parseEvent(frame) {
  try {
    return JSON.parse(frame);
  } catch {
    return null;
  }
}

/**
 * The `api` interface over HTTP. It keeps no session: each call that needs an access token takes it first, and each
 * failure is an `ApiError`. The shapes are those of `schema.d.ts`.
 */
export function createHttpApi({ baseUrl, timeoutMs, WebSocketClass = globalThis.WebSocket }) {
  const { request, requestWithStallTimeout } = createHttpClient({ baseUrl, timeoutMs });

  const post = (url, data, isExpectedReply, accessToken) =>
    request({ method: 'POST', url, data, isExpectedReply, accessToken });

  const upload = (accessToken, url, fields) =>
    requestWithStallTimeout({
      method: 'POST',
      url,
      accessToken,
      data: createUploadForm(fields),
      isExpectedReply: (data) => data?.id === fields.id,
    });

  return {
    login: ({ username, password }) => post('/auth/login', { username, password }, checks.isSession),
    refreshSession: (refreshToken) => post('/auth/refresh', { refreshToken }, checks.isSession),
    logout: (refreshToken) => post('/auth/logout', { refreshToken }, checks.isNoContent),

    pullChanges: (accessToken, params) =>
      requestWithStallTimeout({ method: 'GET', url: '/sync', params, accessToken, isExpectedReply: checks.isSyncPage }),
    pushOutbox: (accessToken, batch) =>
      post('/sync/outbox', batch, (data) => checks.hasResultForEachEntry(data, batch.entries), accessToken),

    uploadPhoto: (accessToken, jobId, fields) => upload(accessToken, `/jobs/${jobId}/photos`, fields),
    uploadSignature: (accessToken, jobId, fields) => upload(accessToken, `/jobs/${jobId}/signature`, fields),
    async downloadFile(accessToken, remotePath) {
      const config = { method: 'GET', url: remotePath, responseType: 'arraybuffer', accessToken };
      return new Uint8Array(await requestWithStallTimeout({ ...config, isExpectedReply: checks.isImage }));
    },

    lookupPostcode: (accessToken, code, { signal } = {}) =>
      request({
        method: 'GET',
        url: `/geo/postcode/${encodeURIComponent(code)}`,
        signal,
        accessToken,
        isExpectedReply: checks.isPostcodeLookup,
      }),
    sendPings: (accessToken, pings) => post('/location/pings', pings, checks.isPingBatchResult, accessToken),
    setLocationSharing: (accessToken, sharingLocation) =>
      request({
        method: 'PUT',
        url: '/location/sharing',
        data: { sharingLocation },
        accessToken,
        isExpectedReply: checks.isLocationSharing,
      }),

    /** Opens the event socket and returns the function that closes it, after which no handler is called. */
    openEvents(accessToken, { onEvent, onClose }) {
      const socket = new WebSocketClass(`${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`);
      socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
      socket.onmessage = ({ data }) => {
        const event = parseEvent(data);
        if (event) onEvent(event);
      };
      // Every error is followed by a close event.
      socket.onerror = () => {};
      socket.onclose = ({ code }) => onClose(code);
      return function closeSocket() {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
