export function findRecord(records, id) {
  return records.find((record) => record.id === id);
}

export function patchRecord(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function removeRecord(records, id) {
  return records.filter((record) => record.id !== id);
}

/** Compares two values of a job's detail. The server and the phone format the same instant differently. */
export function isSameDetail(key, first, second) {
  return key === 'scheduledStart' ? Date.parse(first) === Date.parse(second) : (first ?? null) === (second ?? null);
}
