/** Returns the first number in `phoneText`, without a note such as "ext. 12", or an empty string. */
export function getDialableNumber(phoneText) {
  const [number = ''] = phoneText?.match(/\+?\(?\d[\d\s().-]*/) ?? [];
  return number.replace(/[^\d+]/g, '');
}

export const createCallUrl = (job) => `tel:${getDialableNumber(job.contactPhone)}`;

export const createTextUrl = (job) => `sms:${getDialableNumber(job.contactPhone)}`;

export const createEmailUrl = (job) => `mailto:${encodeURIComponent(job.contactEmail).replace('%40', '@')}`;

/** Uses the street address, because a job's coordinates may be only the center of its postcode. */
export function createDirectionsUrl({ address, town, postcode }, platform) {
  const destination = encodeURIComponent([address, town, postcode].filter(Boolean).join(', '));
  return platform === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}
