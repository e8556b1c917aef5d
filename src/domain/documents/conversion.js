/** Returns the other half of a conversion: an invoice's source quote, or a quote's invoice. */
export function findLinkedDocument(documents, document) {
  return documents.find(({ id, sourceQuoteId }) => id === document.sourceQuoteId || sourceQuoteId === document.id);
}

export function isConvertible(document) {
  return document.kind === 'quote' && document.state === 'issued';
}

/** Returns the content of a draft with the lines of `document`, under new ids from `createId`. */
export function copyContent(document, createId) {
  return {
    kind: document.kind,
    currency: document.currency,
    lineItems: document.lineItems.map((lineItem) => ({ ...lineItem, id: createId() })),
    sourceQuoteId: null,
  };
}

/** Returns the content of the invoice that `quote` converts to. */
export function convertQuote(quote, createId) {
  return { ...copyContent(quote, createId), kind: 'invoice', sourceQuoteId: quote.id };
}
