// A list of records is stored as one row of property names followed by one row of values per record, without jobId.
// That is less than half the size of the plain JSON, and size decides how long a first download takes to store.

function encodeList(records) {
  if (records.length === 0) return records;
  const keys = Object.keys(Object.assign({}, ...records)).filter((key) => key !== 'jobId');
  return [keys, ...records.map((record) => keys.map((key) => record[key]))];
}

function decodeList([keys, ...rows], jobId) {
  return rows.map((values) => ({ jobId, ...Object.fromEntries(keys.map((key, index) => [key, values[index]])) }));
}

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

/** @param {Record<string, object[]>} children A job's lists of child records, by name. */
export function encodeChildRecords(children) {
  return JSON.stringify(mapValues(children, encodeList));
}

/** A property that only some records of a list had is null on the others. */
export function decodeChildRecords(text, jobId) {
  return mapValues(JSON.parse(text), (list) => decodeList(list, jobId));
}
