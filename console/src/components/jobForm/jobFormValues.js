import { isCalendarDate } from '@/domain/fields';
import { validateJobDetails } from '@/domain/jobDetails';
import { toLocationValues } from '@/domain/jobForm';
import { trimToNull } from '@/domain/text';
import { getClockTime, getDay, getInstant } from '@console/utils/zonedTime';

const OPTIONAL_TEXT_KEYS = ['contactPhone', 'contactEmail', 'postcode', 'town'];
const TEXT_KEYS = ['customerName', 'address', 'description', ...OPTIONAL_TEXT_KEYS];

/** Converts a job, or part of one, to the form's values. */
export function createFormValues(job, timeZone) {
  return {
    ...Object.fromEntries(TEXT_KEYS.map((key) => [key, job[key] ?? ''])),
    ...toLocationValues(job),
    assigneeId: job.assigneeId ?? '',
    day: getDay(job.scheduledStart, timeZone),
    clockTime: getClockTime(job.scheduledStart, timeZone),
    durationMin: String(job.durationMin),
  };
}

// A date input reads a two-digit year as the first century, which the Date constructor moves to the 1900s.
const isCompleteDay = (day) => isCalendarDate(day) && !day.startsWith('0');

/** Returns the start as an ISO string, or null if it is incomplete or the clocks skip that time. */
function parseStart({ day, clockTime }, timeZone) {
  if (!isCompleteDay(day) || clockTime === '') return null;
  const instant = getInstant(day, clockTime, timeZone);
  return getClockTime(instant, timeZone) === clockTime ? new Date(instant).toISOString() : null;
}

/** Converts form values to job properties. */
export function parseFormValues(values, timeZone) {
  const parseText = (key) => (OPTIONAL_TEXT_KEYS.includes(key) ? trimToNull(values[key]) : values[key].trim());
  return {
    ...Object.fromEntries(TEXT_KEYS.map((key) => [key, parseText(key)])),
    assigneeId: values.assigneeId || null,
    scheduledStart: parseStart(values, timeZone),
    durationMin: Number(values.durationMin),
  };
}

/** @returns {Record<string, string>} A message for each invalid job property. */
export function getFormErrors(values, timeZone) {
  const errors = validateJobDetails(parseFormValues(values, timeZone));
  const isTimeSkipped = errors.scheduledStart && isCompleteDay(values.day) && values.clockTime !== '';
  return isTimeSkipped ? { ...errors, scheduledStart: 'The clocks skip this time on that day.' } : errors;
}

/** Returns only the edited job properties, so that saving cannot undo what a worker changed in the meantime. */
export function getEditedProperties(values, initialValues, timeZone) {
  const initialProperties = parseFormValues(initialValues, timeZone);
  const entries = Object.entries(parseFormValues(values, timeZone));
  return Object.fromEntries(entries.filter(([key, value]) => value !== initialProperties[key]));
}
