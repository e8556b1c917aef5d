const PREFIXES_BY_KIND = { quote: 'Q', invoice: 'I' };
const SEQUENCE_DIGIT_COUNT = 4;

/** Returns a number such as `I-7K2-0012`. */
export function formatDocumentNumber(kind, shortId, sequence) {
  return `${PREFIXES_BY_KIND[kind]}-${shortId}-${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}
