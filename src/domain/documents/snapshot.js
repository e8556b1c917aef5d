/** Returns the `DocumentCustomer` for the job's current details. */
export function createCustomerSnapshot(job) {
  return {
    name: job.customerName,
    address: job.address,
    town: job.town ?? null,
    postcode: job.postcode ?? null,
    phone: job.contactPhone ?? null,
    email: job.contactEmail ?? null,
  };
}

/** Returns the `DocumentIssuer` for the organization's current details. */
export function createIssuerSnapshot({ name, address, phone, taxId, paymentTerms, footer }) {
  return { name, address, phone, taxId, paymentTerms, footer };
}
