import { Big } from 'big.js';

const CURRENCY_SIGN = '(?:[A-Z]{0,2}[$¢£¥฿\\u20a0-\\u20bf]|kr\\.?|zł|Kč|Ft|CHF|R)';
const NUMBER_WITH_SIGNS = new RegExp(`^([-+]?)${CURRENCY_SIGN}?([\\d.,]+)(?:${CURRENCY_SIGN}|%)?$`);
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

function normalizeCharacters(text) {
  return text
    .replace(/[\s'’\u066c]/g, '')
    .replace(/\u2212/g, '-')
    .replace(/\u066b/g, '.')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns the index of the decimal separator in `digits`, or `digits.length` if every separator is a grouping one. */
function findDecimalIndex(digits, decimalSeparator) {
  const separators = digits.match(/[.,]/g) ?? [];
  if (separators.length === 0) return digits.length;

  const lastSeparator = separators[separators.length - 1];
  const isRepeated = separators.indexOf(lastSeparator) < separators.length - 1;
  const isLocaleGrouping =
    separators.length === 1 && GROUPED_INTEGER.test(digits) && (lastSeparator === ',') !== (decimalSeparator === ',');
  return isRepeated || isLocaleGrouping ? digits.length : digits.lastIndexOf(lastSeparator);
}

/**
 * Parses typed text into a plain decimal string such as `-1250.5`, or returns null if it is not a number.
 * A point or a comma is the decimal separator. `decimalSeparator`, the locale's, decides only an ambiguous `1,250`.
 */
export function parseDecimal(text, decimalSeparator = '.') {
  const match = NUMBER_WITH_SIGNS.exec(normalizeCharacters(text));
  if (!match || !/\d/.test(match[2])) return null;

  const [, sign, digits] = match;
  const decimalIndex = findDecimalIndex(digits, decimalSeparator);
  const integerPart = digits.slice(0, decimalIndex);
  const groupingSeparators = new Set(integerPart.match(/[.,]/g));
  if (groupingSeparators.size > 1) return null;
  if (groupingSeparators.size === 1 && !GROUPED_INTEGER.test(integerPart)) return null;

  const magnitude = Big(`0${integerPart.replace(/[.,]/g, '')}.${digits.slice(decimalIndex + 1)}0`);
  return (sign === '-' && !magnitude.eq(0) ? magnitude.neg() : magnitude).toFixed();
}

/** Formats a plain decimal string without grouping, so that `parseDecimal` returns the same value. */
export function formatDecimal(decimal, decimalSeparator = '.') {
  return decimal.replace('.', decimalSeparator);
}

/** Returns the number of significant decimal places of a plain decimal string. */
export function countDecimalPlaces(decimal) {
  return Big(decimal).toFixed().split('.')[1]?.length ?? 0;
}
