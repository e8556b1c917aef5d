import { LIMITS } from '@/domain/limits';
import { countCodePoints, getLengthError, isBlank } from '@/domain/text';

/** Returns `blankMessage` for blank text, the length error for a long one, or null. */
export const getRequiredTextError = (text, blankMessage) =>
  isBlank(text) ? blankMessage : getLengthError(text, LIMITS.shortTextLength);

export function getPasswordError(password) {
  if (countCodePoints(password) < LIMITS.passwordMinLength) {
    return `Use at least ${LIMITS.passwordMinLength} characters.`;
  }
  const isTooLong = new TextEncoder().encode(password).length > LIMITS.passwordBytes;
  return isTooLong ? `Use at most ${LIMITS.passwordBytes} characters; accented ones count double.` : null;
}
