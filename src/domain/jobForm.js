import { addDays } from 'date-fns/addDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';

import { hasCoordinates } from './geo';
import { isBlank, trimToNull } from './text';

export const DURATION_PRESETS_MIN = [30, 60, 120];
export const OTHER_DURATION = 'other';
const MAX_TOWN_SUGGESTION_COUNT = 6;

const foldCase = (text) => text.trim().toUpperCase();

/** Returns the values that the postcode rules below read and change. */
export function toLocationValues(job) {
  return {
    postcode: job.postcode ?? '',
    town: job.town ?? '',
    // The origin of `town`: 'job', 'lookup' or 'typed'.
    townSource: 'job',
    coordinates: hasCoordinates(job) ? { lat: job.lat, lng: job.lng } : null,
  };
}

/** Returns the values of the job form for `job`, which may be partial. Texts are never null. */
export function toFormValues(job) {
  return {
    customerName: job.customerName ?? '',
    contactPhone: job.contactPhone ?? '',
    contactEmail: job.contactEmail ?? '',
    ...toLocationValues(job),
    address: job.address ?? '',
    description: job.description ?? '',
    scheduledStart: job.scheduledStart,
    durationChoice: DURATION_PRESETS_MIN.includes(job.durationMin) ? job.durationMin : OTHER_DURATION,
    durationText: String(job.durationMin),
  };
}

/** A new job starts at the next quarter hour and takes one hour. */
export function createBlankFormValues(now) {
  const start = roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
  return toFormValues({ scheduledStart: start.toISOString(), durationMin: 60 });
}

/** A follow-up keeps the customer and the site, and starts tomorrow at the time of day of `job`. */
export function createFollowUpFormValues(job, now) {
  const previousStart = new Date(job.scheduledStart);
  const timeOfDay = {
    hours: previousStart.getHours(),
    minutes: previousStart.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  };
  return toFormValues({
    ...job,
    scheduledStart: set(addDays(now, 1), timeOfDay).toISOString(),
    description: job.number ? `Follow-up to ${job.number}.` : 'Follow-up visit.',
  });
}

/** Returns NaN for a duration that is not a whole number. */
export function getDurationMin({ durationChoice, durationText }) {
  if (durationChoice !== OTHER_DURATION) return durationChoice;
  return /^\d+$/.test(durationText.trim()) ? Number(durationText) : NaN;
}

/** @returns {import('./jobDetails').JobDetails} */
export function toJobDetails(values) {
  return {
    customerName: values.customerName.trim(),
    contactPhone: trimToNull(values.contactPhone),
    contactEmail: trimToNull(values.contactEmail),
    address: values.address.trim(),
    town: trimToNull(values.town),
    postcode: trimToNull(foldCase(values.postcode)),
    lat: values.coordinates?.lat ?? null,
    lng: values.coordinates?.lng ?? null,
    description: values.description.trim(),
    scheduledStart: values.scheduledStart,
    durationMin: getDurationMin(values),
  };
}

/** A new postcode drops what the old one supplied. Returning to the initial postcode restores the job's own values. */
export function changePostcode(values, postcode, initialValues) {
  if (foldCase(postcode) === foldCase(values.postcode)) return { postcode };
  const isInitialPostcode = foldCase(postcode) === foldCase(initialValues.postcode);
  const changes = { postcode, coordinates: isInitialPostcode ? initialValues.coordinates : null };
  if (values.townSource !== 'lookup') return changes;
  return { ...changes, town: isInitialPostcode ? initialValues.town : '', townSource: 'job' };
}

export function chooseTown({ town, lat, lng }) {
  return { town, townSource: 'lookup', coordinates: { lat, lng } };
}

const findTown = (lookup, name) => lookup.towns.find(({ town }) => foldCase(town) === foldCase(name));

/**
 * Fills the coordinates from a postcode lookup, and the town unless the user typed one. Among several towns it
 * leaves the choice to the user, because the postcode data marks none as the main one.
 */
export function applyPostcodeLookup(values, lookup) {
  const match = findTown(lookup, values.town);
  const changes = chooseTown(match ?? lookup);
  if (values.townSource === 'typed' && !isBlank(values.town)) return { coordinates: changes.coordinates };
  return match || lookup.towns.length === 1 ? changes : { ...changes, town: '' };
}

/** Typing the name of one of the postcode's towns moves the coordinates to it. `lookup` may be undefined. */
export function typeTown(town, lookup) {
  const match = lookup && findTown(lookup, town);
  return { ...(match && chooseTown(match)), town, townSource: 'typed' };
}

/** Returns a few towns to offer. A postcode can have over a hundred, so typing narrows them. */
export function listTownSuggestions(lookup, typedTown) {
  const matches = lookup.towns.filter(({ town }) => foldCase(town).includes(foldCase(typedTown)));
  const firstTowns = lookup.towns.slice(0, MAX_TOWN_SUGGESTION_COUNT);
  // Choosing one of the first towns must not hide the others.
  if (matches.every((town) => firstTowns.includes(town))) return firstTowns;
  return matches.slice(0, MAX_TOWN_SUGGESTION_COUNT);
}
