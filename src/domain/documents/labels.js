export const KIND_LABELS = { quote: 'Quote', invoice: 'Invoice' };

export const CUSTOMER_LABELS = { quote: 'Prepared for', invoice: 'Bill to' };

// `tone` names the job status whose colors the pill takes.
const STATE_LABELS = {
  draft: { label: 'Draft', tone: 'assigned' },
  issued: { label: 'Issued', tone: 'en_route' },
  converted: { label: 'Invoiced', tone: 'completed' },
  paid: { label: 'Paid', tone: 'on_site' },
  void: { label: 'Void', tone: 'cancelled' },
};

/** Returns "Draft invoice" or "Invoice I-7K2-0012". */
export function getDocumentTitle({ kind, number }) {
  return number ? `${KIND_LABELS[kind]} ${number}` : `Draft ${kind}`;
}

/** Returns `{ label, tone }` for a document. A recorded payment or voiding replaces "Issued". */
export function getStateLabel({ state, paymentState }) {
  return STATE_LABELS[paymentState] ?? STATE_LABELS[state];
}
