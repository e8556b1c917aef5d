/**
 * The `kind` of a failed call:
 * - `network`, `timeout`: no reply.
 * - `unexpected_reply`: a reply that is not the server's, such as a captive portal's page or a proxy's error.
 * - `problem`: the server's problem details, with their `status` and `code`.
 * - `session_expired`: the refresh token was refused, so the worker must enter the password.
 * - `credentials_unavailable`: the secure store cannot be read, as on a locked phone.
 */
export class ApiError extends Error {
  constructor(kind, { message = kind, status = null, code = null, retryAfterSeconds = null } = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Whether the server itself answered with one of `statuses`. */
export function isProblem(error, ...statuses) {
  return error.kind === 'problem' && statuses.includes(error.status);
}

export function isSessionError(error) {
  return error.kind === 'session_expired' || error.kind === 'credentials_unavailable';
}
