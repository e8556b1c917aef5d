import { Big } from 'big.js';

/** @typedef {import('@/services/api/schema').components['schemas']['LineItem']} LineItem */

const roundToMinorUnit = (amount) => amount.round(0, Big.roundHalfUp);

/**
 * Returns the net amount and the tax of one line, in minor units. Tax applies to the rounded amount.
 * @param {LineItem} lineItem
 */
export function calculateLineTotals({ quantity, unitPriceCents, taxRatePct }) {
  const amount = roundToMinorUnit(Big(quantity).times(unitPriceCents));
  const tax = roundToMinorUnit(amount.times(taxRatePct).div(100));
  return { amount: amount.toNumber(), tax: tax.toNumber() };
}

/**
 * Returns the totals in minor units. The input limits keep `total` under 4e15, so integer addition is exact.
 * @param {LineItem[]} lineItems
 */
export function calculateTotals(lineItems) {
  const lineTotals = lineItems.map(calculateLineTotals);
  const subtotal = lineTotals.reduce((sum, line) => sum + line.amount, 0);
  const tax = lineTotals.reduce((sum, line) => sum + line.tax, 0);
  return { subtotal, tax, total: subtotal + tax };
}
