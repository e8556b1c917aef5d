import * as fc from 'fast-check';

import { countDecimalPlaces, formatDecimal, parseDecimal } from './numbers';

describe('parseDecimal', () => {
  describe.each(['.', ','])('with the locale separator "%s"', (decimalSeparator) => {
    it.each([
      ['1.5', '1.5'],
      ['1,5', '1.5'],
      ['12,50', '12.5'],
      [',5', '0.5'],
      ['5.', '5'],
      ['007', '7'],
      ['0,125', '0.125'],
      ['1234.567', '1234.567'],
      ['1,250.75', '1250.75'],
      ['1.250,75', '1250.75'],
      ['1,250,000', '1250000'],
      ['1,00,000.5', '100000.5'],
      ['1\u202f250,75 €', '1250.75'],
      ["CHF 1'250.75", '1250.75'],
      [' $ 45.00 ', '45'],
      ['R$ 12,50', '12.5'],
      ['10%', '10'],
      ['-3.5', '-3.5'],
      ['-0', '0'],
      ['١٢٫٥', '12.5'],
    ])('parses %j as %s', (text, expected) => {
      expect(parseDecimal(text, decimalSeparator)).toBe(expected);
    });

    it.each([
      '',
      ' ',
      '.',
      '$',
      '-',
      'abc',
      '12abc',
      '1e5',
      '1.2.3',
      '1,2.3',
      '1..5',
      '1.250,000.5',
      '1-2',
      'Infinity',
    ])('returns null for %j', (text) => {
      expect(parseDecimal(text, decimalSeparator)).toBeNull();
    });

    it('reads back what formatDecimal wrote', () => {
      const decimals = fc.integer({ min: 0, max: 99_999_000 }).map((thousandths) => String(thousandths / 1000));

      fc.assert(
        fc.property(decimals, (decimal) => {
          expect(parseDecimal(formatDecimal(decimal, decimalSeparator), decimalSeparator)).toBe(decimal);
        }),
      );
    });
  });

  it.each([
    ['1,250', '.', '1250'],
    ['1,250', ',', '1.25'],
    ['1.250', '.', '1.25'],
    ['1.250', ',', '1250'],
  ])('parses the ambiguous %s with the locale separator "%s" as %s', (text, decimalSeparator, expected) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expected);
  });
});

describe('countDecimalPlaces', () => {
  it('ignores trailing zeros', () => {
    expect(['10', '1.50', '0.0001'].map(countDecimalPlaces)).toEqual([0, 1, 4]);
  });
});
