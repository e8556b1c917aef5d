/** The limits that the server enforces too. Lengths count Unicode code points. */
export const LIMITS = {
  noteLength: 1000,
  shortTextLength: 500,
  longTextLength: 5000,
  durationMin: 10_080,
  quantity: 99_999,
  quantityDecimalPlaces: 3,
  unitPriceCents: 99_999_999,
  taxRatePct: 100,
  taxRateDecimalPlaces: 3,
  lineItemCount: 200,
  photoCount: 10,
  photoEdgePixels: 1600,
  outboxBatchSize: 200,
  pingQueueSize: 5000,
  passwordMinLength: 8,
  passwordBytes: 72,
};
