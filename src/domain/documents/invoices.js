/** Returns the draft and issued invoices of `job` that are not void. */
export function listInvoices(job) {
  return job.documents.filter(({ kind, paymentState }) => kind === 'invoice' && paymentState !== 'void');
}
