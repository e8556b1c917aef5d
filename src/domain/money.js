import { Big } from 'big.js';

import { countDecimalPlaces, formatDecimal, parseDecimal } from './numbers';

// ISO 4217 exponents other than 2. `Intl` is not the source, because its data differs between JavaScript engines.
const CURRENCIES_BY_DIGIT_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const digitCountsByCurrency = new Map(
  Object.entries(CURRENCIES_BY_DIGIT_COUNT).flatMap(([digitCount, currencies]) =>
    currencies.split(' ').map((currency) => [currency, Number(digitCount)]),
  ),
);

const currencyFormats = new Map();

/** Returns the number of decimal places of a currency: 2 for USD, 0 for JPY, 3 for KWD. */
export function getMinorUnitDigits(currency) {
  return digitCountsByCurrency.get(currency) ?? 2;
}

function getCurrencyFormat(currency, languageTag) {
  const cacheKey = `${currency} ${languageTag}`;
  if (!currencyFormats.has(cacheKey)) {
    const digitCount = getMinorUnitDigits(currency);
    const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
    currencyFormats.set(cacheKey, new Intl.NumberFormat(languageTag, { style: 'currency', currency, ...options }));
  }
  return currencyFormats.get(cacheKey);
}

function convertToMajorUnits(minorUnits, currency) {
  const digitCount = getMinorUnitDigits(currency);
  return Big(minorUnits)
    .div(10 ** digitCount)
    .toFixed(digitCount);
}

/** Formats minor units for display, such as `$1,250.00`. The digits are exact up to the largest document total. */
export function formatMoney(minorUnits, currency, languageTag) {
  return getCurrencyFormat(currency, languageTag).format(Number(convertToMajorUnits(minorUnits, currency)));
}

/** Formats minor units as the text of an input, such as `1250.00`. */
export function formatMoneyInput(minorUnits, currency, decimalSeparator = '.') {
  return formatDecimal(convertToMajorUnits(minorUnits, currency), decimalSeparator);
}

/** Parses typed text into minor units. Returns null for a non-number, or more decimal places than `currency` has. */
export function parseMoney(text, currency, decimalSeparator = '.') {
  const decimal = parseDecimal(text, decimalSeparator);
  const digitCount = getMinorUnitDigits(currency);
  if (decimal === null || countDecimalPlaces(decimal) > digitCount) return null;
  return Big(decimal)
    .times(10 ** digitCount)
    .toNumber();
}
