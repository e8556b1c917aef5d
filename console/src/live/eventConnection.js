const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;
const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 30 s, so this timeout means that two were missed.
const IDLE_TIMEOUT_MS = 70_000;

/**
 * Keeps a WebSocket to `/events` open, reconnecting with exponential backoff.
 *
 * @param {object} listeners
 * @param {(event: import('@/services/api/schema').components['schemas']['Event']) => void} listeners.onEvent
 * @param {() => void} listeners.onDisconnect
 * @param {() => void} listeners.onUnauthorized Called instead of reconnecting when the session is invalid.
 * @returns {() => void} Closes the connection for good.
 */
export function openEventConnection({ onEvent, onDisconnect, onUnauthorized }) {
  let socket = null;
  let timer;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function scheduleTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function openSocket() {
    closeSocket();
    socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/events`);
    socket.onmessage = ({ data }) => {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      scheduleTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) return scheduleReconnect();
      closeConnection();
      onDisconnect();
      onUnauthorized();
    };
    scheduleTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  function scheduleReconnect() {
    closeSocket();
    onDisconnect();
    scheduleTimer(openSocket, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function closeConnection() {
    window.removeEventListener('online', openSocket);
    window.removeEventListener('offline', scheduleReconnect);
    closeSocket();
  }

  window.addEventListener('online', openSocket);
  window.addEventListener('offline', scheduleReconnect);
  openSocket();
  return closeConnection;
}
