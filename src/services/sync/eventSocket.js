import { getReconnectDelayMs } from '@/domain/outbox/backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 30 seconds.
const HEARTBEAT_TIMEOUT_MS = 75_000;

/** Keeps the event socket open, reconnecting with jitter, and returns the function that closes it permanently. */
export function startEventSocket({ api, tokens, onEvent }) {
  let isStopped = false;
  let failureCount = 0;
  let closeSocket = null;
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function scheduleReconnect(refusedToken) {
    closeSocket?.();
    closeSocket = null;
    if (isStopped) return;
    setTimer(() => connect(refusedToken), getReconnectDelayMs(failureCount, Math.random()));
    failureCount += 1;
  }

  function receiveEvent(event) {
    if (event.type === 'ready') failureCount = 0;
    setTimer(() => scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    onEvent(event);
  }

  async function connect(refusedToken) {
    try {
      const accessToken = await (refusedToken ? tokens.refreshAccessToken(refusedToken) : tokens.getAccessToken());
      if (isStopped) return;
      setTimer(() => scheduleReconnect(), READY_TIMEOUT_MS);
      closeSocket = api.openEvents(accessToken, {
        onEvent: receiveEvent,
        onClose: (code) => scheduleReconnect(code === UNAUTHORIZED_CLOSE_CODE ? accessToken : undefined),
      });
    } catch {
      scheduleReconnect(refusedToken);
    }
  }

  connect();
  return function stopEventSocket() {
    isStopped = true;
    clearTimeout(timer);
    closeSocket?.();
  };
}
