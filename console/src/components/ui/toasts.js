import { getErrorMessage } from '@console/api/errors';

const TOAST_DURATION_MS = 6_000;
const ERROR_TOAST_DURATION_MS = 12_000;
const MAX_TOAST_COUNT = 3;

const listeners = new Set();
let toasts = [];
let lastToastId = 0;

function setToasts(nextToasts) {
  toasts = nextToasts;
  listeners.forEach((notify) => notify());
}

export const getToasts = () => toasts;

export function subscribeToToasts(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const dismissToast = (toastId) => setToasts(toasts.filter(({ id }) => id !== toastId));

/**
 * @param {string} message
 * @param {{isError?: boolean, action?: {label: string, onSelect: () => void}}} [options]
 */
export function showToast(message, { isError = false, action } = {}) {
  const id = ++lastToastId;
  setToasts([...toasts, { id, message, isError, action }].slice(-MAX_TOAST_COUNT));
  setTimeout(() => dismissToast(id), isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS);
}

/** Says why a request failed. */
export const showErrorToast = (error) => showToast(getErrorMessage(error), { isError: true });
