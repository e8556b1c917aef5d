import { LIMITS } from './limits';
import { getLengthError, isBlank } from './text';

/** @typedef {import('@/services/api/schema').components['schemas']['JobDetails']} JobDetails */

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MINUTES_PER_DAY = 24 * 60;

const getShortTextError = (text) => getLengthError(text, LIMITS.shortTextLength);

export function getEmailError(email) {
  if (isBlank(email) || EMAIL_PATTERN.test(email.trim())) return getShortTextError(email);
  return 'Enter an email address like name@example.com.';
}

function getDurationError(durationMin) {
  if (Number.isInteger(durationMin) && durationMin >= 1 && durationMin <= LIMITS.durationMin) return null;
  return `Enter a duration from 1 minute to ${LIMITS.durationMin / MINUTES_PER_DAY} days.`;
}

/**
 * Checks what the server checks.
 * @param {JobDetails} details
 * @returns {Record<string, string>} A message for each invalid property, in form order; empty if all are valid.
 */
export function validateJobDetails(details) {
  const errors = {
    customerName: isBlank(details.customerName)
      ? 'Enter the customer’s name.'
      : getShortTextError(details.customerName),
    contactPhone: getShortTextError(details.contactPhone),
    postcode: getShortTextError(details.postcode),
    town: getShortTextError(details.town),
    address: isBlank(details.address) ? 'Enter the street address.' : getShortTextError(details.address),
    scheduledStart: Number.isNaN(Date.parse(details.scheduledStart)) ? 'Choose a start date and time.' : null,
    durationMin: getDurationError(details.durationMin),
    description: getLengthError(details.description, LIMITS.longTextLength),
    contactEmail: getEmailError(details.contactEmail),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== null));
}
