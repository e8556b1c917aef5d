const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// Codes that have a display name but are not countries in ISO 3166-1.
const NON_COUNTRY_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

/** Includes `selectedValue` even if this browser does not list it, such as the alias of a time zone. */
function createOptions(values, selectedValue, getLabel) {
  return [...new Set([selectedValue, ...values])]
    .map((value) => ({ value, label: getLabel(value) ?? value }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

export function listCountryOptions(selectedCountry) {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  // Intl has no list of regions. A withdrawn code, such as DD, canonicalizes to its successor.
  const isCountry = (code) =>
    names.of(code) && new Intl.Locale(`und-${code}`).region === code && !NON_COUNTRY_CODES.includes(code);
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(isCountry);
  return createOptions(codes, selectedCountry, (code) => names.of(code));
}

export function listCurrencyOptions(selectedCurrency) {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return createOptions(Intl.supportedValuesOf('currency'), selectedCurrency, (code) => `${code}: ${names.of(code)}`);
}

export function listTimeZoneOptions(selectedTimeZone) {
  const names = ['UTC', ...Intl.supportedValuesOf('timeZone')];
  return createOptions(names, selectedTimeZone, (name) => name.replaceAll('_', ' '));
}
