import { calculateLineTotals, calculateTotals } from './totals';
import totalsCases from '../../../testdata/document-totals.json';

describe('calculateTotals', () => {
  it.each(totalsCases)('$name', ({ lineItems, expected }) => {
    expect(calculateTotals(lineItems)).toEqual(expected);
  });

  it('is exact for 200 of the largest line', () => {
    const lineItems = Array(200).fill({ quantity: '99999', unitPriceCents: 99_999_999, taxRatePct: '100' });

    expect(String(calculateTotals(lineItems).total)).toBe('3999959960000400');
  });
});

describe('calculateLineTotals', () => {
  it('gives 31.40 for 0.69 x 45.50, where floats give 31.39', () => {
    expect(calculateLineTotals({ quantity: '0.69', unitPriceCents: 4550, taxRatePct: '0' }).amount).toBe(3140);
  });
});
