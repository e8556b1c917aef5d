import { Big } from 'big.js';

import { LIMITS } from '../limits';
import { formatMoney, formatMoneyInput, getMinorUnitDigits, parseMoney } from '../money';
import { countDecimalPlaces, formatDecimal, parseDecimal } from '../numbers';
import { getLengthError, isBlank } from '../text';

/**
 * @typedef {{ currency: string, languageTag?: string, decimalSeparator?: string }} MoneyLocale
 * @typedef {{ id: string, description: string, quantity: string, unitPriceCents: string, taxRatePct: string }} LineForm
 *   The text of each input, under the name of the line item property that it sets.
 * @typedef {{ value: any, error?: undefined } | { value?: undefined, error: string }} ParseResult
 */

const MINUTES_PER_HOUR = 60;

const describeDecimalLimit = (count) => (count === 0 ? 'Use a whole number.' : `Use at most ${count} decimal places.`);

/** @returns {ParseResult} */
export function parseDescription(text) {
  const error = isBlank(text) ? 'Say what this is for.' : getLengthError(text.trim(), LIMITS.shortTextLength);
  return error ? { error } : { value: text.trim() };
}

/** @returns {ParseResult} */
function parseQuantity(text, { decimalSeparator }) {
  const value = parseDecimal(text, decimalSeparator);
  if (value === null || Big(value).lte(0)) return { error: 'Enter a quantity above 0.' };
  if (Big(value).gt(LIMITS.quantity)) return { error: `The most is ${LIMITS.quantity}.` };
  if (countDecimalPlaces(value) > LIMITS.quantityDecimalPlaces) {
    return { error: describeDecimalLimit(LIMITS.quantityDecimalPlaces) };
  }
  return { value };
}

/** @returns {ParseResult} */
export function parseUnitPrice(text, { currency, languageTag, decimalSeparator }) {
  const decimal = parseDecimal(text, decimalSeparator);
  if (decimal === null || Big(decimal).lt(0)) return { error: 'Enter a price of 0 or more.' };

  const value = parseMoney(text, currency, decimalSeparator);
  if (value === null) return { error: describeDecimalLimit(getMinorUnitDigits(currency)) };
  if (value > LIMITS.unitPriceCents) {
    return { error: `The most is ${formatMoney(LIMITS.unitPriceCents, currency, languageTag)}.` };
  }
  return { value };
}

/** A blank rate is 0. @returns {ParseResult} */
export function parseTaxRate(text, { decimalSeparator }) {
  const value = isBlank(text) ? '0' : parseDecimal(text, decimalSeparator);
  if (value === null || Big(value).lt(0) || Big(value).gt(LIMITS.taxRatePct)) {
    return { error: `Enter a rate from 0 to ${LIMITS.taxRatePct}.` };
  }
  if (countDecimalPlaces(value) > LIMITS.taxRateDecimalPlaces) {
    return { error: describeDecimalLimit(LIMITS.taxRateDecimalPlaces) };
  }
  return { value };
}

const PARSERS = {
  description: parseDescription,
  quantity: parseQuantity,
  unitPriceCents: parseUnitPrice,
  taxRatePct: parseTaxRate,
};

/**
 * Parses every input. A property of `lineItem` is undefined if `errors` has a message for it.
 * @param {LineForm} form
 * @param {MoneyLocale} locale
 */
export function parseLineForm(form, locale) {
  const lineItem = { id: form.id };
  const errors = {};
  for (const [name, parseInput] of Object.entries(PARSERS)) {
    const { value, error } = parseInput(form[name], locale);
    lineItem[name] = value;
    if (error) errors[name] = error;
  }
  return { lineItem, errors, isValid: Object.keys(errors).length === 0 };
}

/**
 * Returns the inputs' text for `lineItem`. A null `unitPriceCents` leaves the price empty.
 * @returns {LineForm}
 */
export function createLineForm(lineItem, { currency, decimalSeparator }) {
  const { id, description, quantity, unitPriceCents, taxRatePct } = lineItem;
  return {
    id,
    description,
    quantity: formatDecimal(quantity, decimalSeparator),
    unitPriceCents: unitPriceCents === null ? '' : formatMoneyInput(unitPriceCents, currency, decimalSeparator),
    taxRatePct: formatDecimal(taxRatePct, decimalSeparator),
  };
}

/** Creates a line for one unit of `priceListItem`, or an empty one. The tax rate defaults to the organization's. */
export function createLineItem(id, organization, priceListItem) {
  return {
    id,
    description: priceListItem?.description ?? '',
    quantity: '1',
    unitPriceCents: priceListItem?.unitPriceCents ?? null,
    taxRatePct: priceListItem?.taxRatePct ?? organization.defaultTaxRatePct,
  };
}

/** Replaces the line that has the id of `lineItem`, or appends it. */
export function upsertLineItem(lineItems, lineItem) {
  if (!lineItems.some(({ id }) => id === lineItem.id)) return [...lineItems, lineItem];
  return lineItems.map((current) => (current.id === lineItem.id ? lineItem : current));
}

/** Returns minutes as a quantity of hours, rounded to 2 decimal places. */
export function convertMinutesToHours(minutes) {
  return Big(minutes).div(MINUTES_PER_HOUR).round(2, Big.roundHalfUp).toFixed();
}

/** Returns text such as "2 × $45.00 · 10% tax". */
export function describeCalculation({ quantity, unitPriceCents, taxRatePct }, locale) {
  const { currency, languageTag, decimalSeparator } = locale;
  const tax = Big(taxRatePct).eq(0) ? 'no tax' : `${formatDecimal(taxRatePct, decimalSeparator)}% tax`;
  return `${formatDecimal(quantity, decimalSeparator)} × ${formatMoney(unitPriceCents, currency, languageTag)} · ${tax}`;
}
