import { formatCount } from '@/utils/wording';

import { isProblem } from '../api/apiError';

const USER_MESSAGES = {
  invalid_credentials: 'That username or password isn’t right.',
  offline: 'Connect to sign in',
  dispatcher: 'This is a dispatcher account. Sign in to the web console instead.',
  failed: 'Signing in did not work. Try again in a moment.',
};

function describeRateLimit(retryAfterSeconds) {
  const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
}

export class SignInError extends Error {
  constructor(code, userMessage = USER_MESSAGES[code]) {
    super(`Sign-in failed: ${code}`);
    this.name = 'SignInError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

export function toSignInError(error) {
  if (error instanceof SignInError) return error;
  if (isProblem(error, 401)) return new SignInError('invalid_credentials');
  if (isProblem(error, 429)) return new SignInError('rate_limited', describeRateLimit(error.retryAfterSeconds));
  const isCaptivePortal = error.kind === 'unexpected_reply' && error.status < 500;
  const isOffline = error.kind === 'network' || error.kind === 'timeout' || isCaptivePortal;
  return new SignInError(isOffline ? 'offline' : 'failed');
}
