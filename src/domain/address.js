/** Returns "Beverly Hills 90210", or an empty string if there is neither a town nor a postcode. */
export function formatLocality({ town, postcode }) {
  return [town, postcode].filter(Boolean).join(' ');
}

/** Returns the address of a job or of a document's customer on one line. */
export function formatAddress(record) {
  return [record.address, formatLocality(record)].filter(Boolean).join(', ');
}
