import { formatMoney, formatMoneyInput, getMinorUnitDigits, parseMoney } from './money';
import minorUnitDigits from '../../testdata/currency-minor-units.json';

describe('getMinorUnitDigits', () => {
  it.each(Object.entries(minorUnitDigits))('gives %s %d digits', (currency, expected) => {
    expect(getMinorUnitDigits(currency)).toBe(expected);
  });
});

describe('formatMoney', () => {
  it.each([
    [11900, 'USD', 'en-US', '$119.00'],
    [125000, 'EUR', 'de-DE', '1.250,00\u00a0€'],
    [4500, 'JPY', 'en-US', '¥4,500'],
    [4500, 'KWD', 'en-US', 'KWD\u00a04.500'],
    [3999959960000399, 'USD', 'en-US', '$39,999,599,600,003.99'],
    [3999959960000399, 'KWD', 'en-US', 'KWD\u00a03,999,959,960,000.399'],
  ])('formats %d %s in %s as %s', (minorUnits, currency, languageTag, expected) => {
    expect(formatMoney(minorUnits, currency, languageTag)).toBe(expected);
  });
});

describe('formatMoneyInput', () => {
  it('writes every minor digit with the locale separator and no grouping', () => {
    expect(formatMoneyInput(125000, 'EUR', ',')).toBe('1250,00');
  });
});

describe('parseMoney', () => {
  it.each([
    ['45', 'USD', 4500],
    ['19.99', 'USD', 1999],
    ['12,50 €', 'EUR', 1250],
    ['¥4,500', 'JPY', 4500],
    ['4.505', 'KWD', 4505],
  ])('parses %s in %s as %d', (text, currency, expected) => {
    expect(parseMoney(text, currency, '.')).toBe(expected);
  });

  it.each([
    ['19.999', 'USD'],
    ['45.5', 'JPY'],
    ['free', 'USD'],
  ])('returns null for %s in %s', (text, currency) => {
    expect(parseMoney(text, currency, '.')).toBeNull();
  });
});
