import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;
// Progress events report bytes handed to the socket. Its buffer can hold a whole photo, which then drains unreported.
const MIN_DRAIN_BYTES_PER_MS = 10;
const MAX_SOCKET_BUFFER_BYTES = 1024 * 1024;

const isProblemResponse = ({ headers }) => String(headers['content-type']).startsWith('application/problem+json');

// An axios error holds the request's token and body, so it is never passed on, where it could be logged.
function toApiError(error) {
  if (!isAxiosError(error)) return error;
  const { response, message } = error;
  if (isCancel(error) || error.code === 'ETIMEDOUT') return new ApiError('timeout', { message });
  if (!response) return new ApiError('network', { message });
  if (!isProblemResponse(response)) return new ApiError('unexpected_reply', { message, status: response.status });
  return new ApiError('problem', {
    message: response.data?.detail ?? message,
    status: response.status,
    code: response.data?.code,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  });
}

function createStallTimer(timeoutMs) {
  const controller = new AbortController();
  let timer;
  let isStopped = false;

  function restart(extraMs = 0) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => controller.abort(), timeoutMs + extraMs);
  }

  restart();
  return {
    config: {
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: () => restart(),
      onUploadProgress: ({ loaded }) => restart(Math.min(loaded, MAX_SOCKET_BUFFER_BYTES) / MIN_DRAIN_BYTES_PER_MS),
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

/** Creates the app's one axios client. Both methods take an axios config with `accessToken` and `isExpectedReply`. */
export function createHttpClient({ baseUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const client = createAxios({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  async function request({ accessToken, isExpectedReply, headers, ...config }) {
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const response = await client.request({ ...config, headers: { ...headers, ...authorization } }).catch((error) => {
      throw toApiError(error);
    });
    if (isExpectedReply(response.data, response)) return response.data;
    const message = `The reply to ${config.method} ${config.url} does not match the API contract`;
    throw new ApiError('unexpected_reply', { message, status: response.status });
  }

  /** Like `request`, but the timeout applies to time without progress, so a large body can take longer. */
  async function requestWithStallTimeout(config) {
    const stallTimer = createStallTimer(timeoutMs);
    try {
      return await request({ ...config, ...stallTimer.config });
    } finally {
      stallTimer.stop();
    }
  }

  return { request, requestWithStallTimeout };
}
