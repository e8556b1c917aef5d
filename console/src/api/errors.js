import { isAxiosError } from 'axios';

/** @returns {number | undefined} The HTTP status, or undefined if there was no response. */
export const getErrorStatus = (error) => error?.response?.status;

/** Returns a sentence for the dispatcher that says why a request failed. */
export function getErrorMessage(error) {
  if (!isAxiosError(error)) return 'Something went wrong. Try again.';
  if (!error.response) return 'The server can’t be reached. Check your connection and try again.';

  const { status, data } = error.response;
  if (status === 401) return 'Your session has ended. Sign in and try again.';
  if (status >= 500 || !data?.detail) return 'The server had a problem. Try again in a moment.';
  return formatSentence(data.detail);
}

/** @returns {Record<string, string>} The messages of a problem response, keyed by property path. */
export function getFieldErrors(error) {
  const fieldErrors = error?.response?.data?.errors ?? [];
  return Object.fromEntries(fieldErrors.map(({ field, message }) => [field, formatSentence(message)]));
}

function formatSentence(text) {
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}${/[.!?]$/.test(text) ? '' : '.'}`;
}
