import { convertMinutesToHours, createLineForm, createLineItem, describeCalculation, parseLineForm } from './lineItems';
import { calculateTotals } from './totals';

const US_LOCALE = { currency: 'USD', languageTag: 'en-US', decimalSeparator: '.' };
const GERMAN_LOCALE = { currency: 'EUR', languageTag: 'de-DE', decimalSeparator: ',' };
const FORM = { id: 'line-1', description: 'Labor', quantity: '2', unitPriceCents: '45.00', taxRatePct: '10' };
const LINE_ITEM = { id: 'line-1', description: 'Labor', quantity: '2', unitPriceCents: 4500, taxRatePct: '10' };

describe('parseLineForm', () => {
  it('returns the line item of a valid form', () => {
    expect(parseLineForm(FORM, US_LOCALE)).toEqual({ lineItem: LINE_ITEM, errors: {}, isValid: true });
  });

  it.each([US_LOCALE, GERMAN_LOCALE])('makes 18.75 of "1,5" x "12,50" in $languageTag', (locale) => {
    const { lineItem } = parseLineForm({ ...FORM, quantity: '1,5', unitPriceCents: '12,50', taxRatePct: '' }, locale);

    expect(calculateTotals([lineItem]).total).toBe(1875);
  });

  it.each([
    ['description', '😀'.repeat(500)],
    ['quantity', '0.001'],
    ['quantity', '99999'],
    ['unitPriceCents', '0'],
    ['unitPriceCents', '999999.99'],
    ['taxRatePct', '100'],
    ['taxRatePct', '8.875'],
  ])('accepts %s at its limit', (name, text) => {
    expect(parseLineForm({ ...FORM, [name]: text }, US_LOCALE).errors).toEqual({});
  });

  it.each([
    ['description', '  ', 'Say what this is for.'],
    ['description', 'a'.repeat(501), 'Use at most 500 characters (1 too many).'],
    ['quantity', '0', 'Enter a quantity above 0.'],
    ['quantity', '99999.001', 'The most is 99999.'],
    ['quantity', '0.0001', 'Use at most 3 decimal places.'],
    ['unitPriceCents', '', 'Enter a price of 0 or more.'],
    ['unitPriceCents', '-1', 'Enter a price of 0 or more.'],
    ['unitPriceCents', '1000000', 'The most is $999,999.99.'],
    ['unitPriceCents', '0.005', 'Use at most 2 decimal places.'],
    ['taxRatePct', '100.001', 'Enter a rate from 0 to 100.'],
    ['taxRatePct', '8.8755', 'Use at most 3 decimal places.'],
  ])('refuses an invalid %s (case %#)', (name, text, message) => {
    expect(parseLineForm({ ...FORM, [name]: text }, US_LOCALE)).toMatchObject({
      errors: { [name]: message },
      isValid: false,
    });
  });

  it('refuses a fraction of a zero-decimal currency', () => {
    const { errors } = parseLineForm({ ...FORM, unitPriceCents: '45.5' }, { ...US_LOCALE, currency: 'JPY' });

    expect(errors).toEqual({ unitPriceCents: 'Use a whole number.' });
  });
});

describe('createLineForm', () => {
  it.each([US_LOCALE, GERMAN_LOCALE])('round-trips three decimal places in $languageTag', (baseLocale) => {
    const locale = { ...baseLocale, currency: 'KWD' };
    const lineItem = { ...LINE_ITEM, quantity: '1.125', unitPriceCents: 1250, taxRatePct: '8.875' };

    expect(parseLineForm(createLineForm(lineItem, locale), locale).lineItem).toEqual(lineItem);
  });
});

describe('createLineItem', () => {
  const organization = { defaultTaxRatePct: '9.5' };

  it.each([
    ['an empty line', undefined, '9.5'],
    ['a price list item with no rate', { description: 'Labor', unitPriceCents: 4500, taxRatePct: null }, '9.5'],
    ['a tax-free price list item', { description: 'Permit', unitPriceCents: 4500, taxRatePct: '0' }, '0'],
  ])('sets the tax rate of %s', (_name, priceListItem, expected) => {
    expect(createLineItem('line-1', organization, priceListItem).taxRatePct).toBe(expected);
  });
});

it('converts minutes to hours with 2 decimal places', () => {
  expect([90, 38, 1, 120].map(convertMinutesToHours)).toEqual(['1.5', '0.63', '0.02', '2']);
});

it('describes a line with and without tax', () => {
  expect(describeCalculation(LINE_ITEM, US_LOCALE)).toBe('2 × $45.00 · 10% tax');
  expect(describeCalculation({ ...LINE_ITEM, taxRatePct: '0' }, US_LOCALE)).toBe('2 × $45.00 · no tax');
});
