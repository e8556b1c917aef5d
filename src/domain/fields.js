import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { LIMITS } from './limits';
import { formatDecimal, parseDecimal } from './numbers';
import { createSearchPredicate, getLengthError, isBlank } from './text';

/** The checkbox field that decides whether a job needs a signature. Only dispatchers change it. */
export const SIGNATURE_REQUIRED_KEY = 'signature_required';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const sortByPosition = (definitions) => [...definitions].sort((first, second) => first.position - second.position);

export const isCalendarDate = (text) => CALENDAR_DATE_PATTERN.test(text) && isValid(parseISO(text));

export const getMaxLength = (definition) => definition.maxLength ?? LIMITS.longTextLength;

/** Returns the definitions that a worker fills in, in form order. */
export function listWorkerFields(definitions) {
  return sortByPosition(definitions).filter(({ key, isArchived }) => !isArchived && key !== SIGNATURE_REQUIRED_KEY);
}

export function findFieldValue(job, fieldKey) {
  return job.fieldValues.find((fieldValue) => fieldValue.fieldKey === fieldKey);
}

/** Returns the stored value of a field, or null. */
export function getFieldValue(job, key) {
  return findFieldValue(job, key)?.value ?? null;
}

/** `0` is filled, white space is not, and a checkbox is filled only when it is ticked. */
export function isFieldFilled(definition, value) {
  return definition.type === 'checkbox' ? value === 'true' : !isBlank(value);
}

/** Returns `{definition, value}` for each field of `job` that has a value, archived fields included. */
export function listRecordedFields(job, definitions) {
  return sortByPosition(definitions)
    .map((definition) => ({ definition, value: getFieldValue(job, definition.key) }))
    .filter(({ definition, value }) => definition.key !== SIGNATURE_REQUIRED_KEY && !isBlank(value));
}

/** Converts a stored value to the string that its form control holds. */
export function formatFieldInput(definition, value, decimalSeparator = '.') {
  if (definition.type === 'checkbox') return String(value === 'true');
  return definition.type === 'number' ? formatDecimal(value ?? '', decimalSeparator) : (value ?? '');
}

/** Converts a stored value to display text. `formatDate` receives a calendar date such as `2027-03-15`. */
export function formatFieldValue(definition, value, { decimalSeparator, formatDate }) {
  if (definition.type === 'checkbox') return value === 'true' ? 'Yes' : 'No';
  if (definition.type === 'date' && isCalendarDate(value)) return formatDate(value);
  return formatFieldInput(definition, value, decimalSeparator);
}

function checkLength(value, maxLength) {
  const error = getLengthError(value, maxLength);
  return error ? { error } : { value };
}

/**
 * Converts a form control's string to `{value}`, or returns `{error}`. A blank input is null even for a required
 * field, which may stay empty until the job is completed. A pick list keeps an option that was removed meanwhile.
 */
export function parseFieldInput(definition, input, decimalSeparator = '.') {
  const text = input.replaceAll('\0', '').trim();
  if (text === '') return { value: null };

  switch (definition.type) {
    case 'text':
      return checkLength(text, getMaxLength(definition));
    case 'number': {
      const value = parseDecimal(text, decimalSeparator);
      if (value === null) return { error: `Enter a number, such as ${formatDecimal('12.5', decimalSeparator)}.` };
      return checkLength(value, LIMITS.shortTextLength);
    }
    case 'date':
      return isCalendarDate(text) ? { value: text } : { error: 'Choose a valid date.' };
    default:
      return { value: input };
  }
}

/** Parses the edited inputs, a map from field key to string, into `{values, errors}` with the same keys. */
export function parseFieldEdits(definitions, inputsByKey, decimalSeparator) {
  const values = {};
  const errors = {};
  for (const definition of definitions.filter(({ key }) => Object.hasOwn(inputsByKey, key))) {
    const { value, error } = parseFieldInput(definition, inputsByKey[definition.key], decimalSeparator);
    if (error) errors[definition.key] = error;
    else values[definition.key] = value;
  }
  return { values, errors };
}

/** Returns the options that contain every word of `query`, ignoring case and accents. */
export function filterOptions(options, query) {
  return options.filter(createSearchPredicate(query));
}
