import { getReconnectDelayMs } from '@/domain/outbox/backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
// A dispatcher is watching, so the delay stops growing at 16 s.
const MAX_COUNTED_FAILURES = 3;
const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 30 s, so this timeout means that two were missed.
const IDLE_TIMEOUT_MS = 70_000;

/**
 * Keeps a WebSocket to `/events` open, reconnecting with exponential backoff and jitter.
 *
 * @param {object} listeners
 * @param {(event: import('@/services/api/schema').components['schemas']['Event']) => void} listeners.onEvent
 * @param {() => void} listeners.onDisconnect
 * @param {() => void} listeners.onUnauthorized Called instead of reconnecting when the session is invalid.
 * @returns {() => void} Closes the connection permanently.
 */
export function openEventConnection({ onEvent, onDisconnect, onUnauthorized }) {
  let socket = null;
  let timer;
  let failureCount = 0;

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
      failureCount = 0;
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
    scheduleTimer(openSocket, getReconnectDelayMs(failureCount, Math.random()));
    failureCount = Math.min(failureCount + 1, MAX_COUNTED_FAILURES);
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
