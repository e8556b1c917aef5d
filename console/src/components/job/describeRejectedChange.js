import { KIND_LABELS } from '@/domain/documents/labels';
import { calculateTotals } from '@/domain/documents/totals';
import { formatFieldValue } from '@/domain/fields';
import { STATUS_LABELS } from '@/domain/jobStatus';

export const REJECTION_EXPLANATIONS = {
  status_conflict: 'The job’s status had already changed.',
  reassigned: 'The job had been reassigned.',
  stale_value: 'Someone else had changed this first.',
  job_closed: 'The job was already closed.',
  document_locked: 'The document was already issued or deleted.',
  photo_limit: 'The job already had as many photos as it can take.',
  not_found: 'The job could not be found.',
  invalid: 'The server could not accept the content.',
};

const PROPERTY_LABELS = {
  customerName: 'Customer',
  contactPhone: 'Phone',
  contactEmail: 'Email',
  address: 'Address',
  town: 'Town',
  postcode: 'Postcode',
  lat: 'Latitude',
  lng: 'Longitude',
  description: 'Description',
  scheduledStart: 'Start',
  durationMin: 'Minutes',
};

function formatRawValue(value) {
  if (value === null || value === undefined || value === '') return '(empty)';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

function describeJobProperty(key, value, { formatters }) {
  const text = key === 'scheduledStart' ? formatters.formatDateTime(value) : formatRawValue(value);
  return [PROPERTY_LABELS[key] ?? key, text];
}

function describeJob({ op, payload }, context) {
  const entries =
    op === 'create'
      ? Object.entries(payload).filter(([, value]) => value !== null)
      : Object.entries(payload.changes).map(([key, { newValue }]) => [key, newValue]);
  const details = entries.map(([key, value]) => describeJobProperty(key, value, context));
  return { title: op === 'create' ? 'New job' : 'Job details', details };
}

function describeFieldValue({ payload: { fieldKey, value } }, { definitions, formatters }) {
  const definition = definitions.find(({ key }) => key === fieldKey);
  const options = { decimalSeparator: formatters.decimalSeparator, formatDate: formatters.formatDay };
  const text = definition && value ? formatFieldValue(definition, value, options) : value;
  return { title: 'Field value', details: [[definition?.label ?? fieldKey, formatRawValue(text)]] };
}

function describeReport({ payload: { statusFrom, statusTo, note } }) {
  const formatStatus = (status) => STATUS_LABELS[status] ?? formatRawValue(status);
  const statusDetails = statusTo ? [['Status', `${formatStatus(statusFrom)} → ${formatStatus(statusTo)}`]] : [];
  return { title: statusTo ? 'Status change' : 'Note', details: [...statusDetails, ['Note', formatRawValue(note)]] };
}

function describeDocument({ op, payload: { kind, number, currency, lineItems } }, { formatters }) {
  if (op === 'delete') return { title: 'Draft deletion', details: [] };
  const formatAmount = (minorUnits) => formatters.formatMoney(minorUnits, currency);
  const lines = lineItems.map((line) => [
    formatRawValue(line.description),
    `${line.quantity} × ${formatAmount(line.unitPriceCents)}, ${line.taxRatePct}% tax`,
  ]);
  return {
    title: `${KIND_LABELS[kind] ?? 'Document'} ${number ?? 'draft'}`,
    details: [...lines, ['Total', formatAmount(calculateTotals(lineItems).total)]],
  };
}

const DESCRIBERS_BY_ENTITY = {
  job: describeJob,
  fieldValue: describeFieldValue,
  progressReport: describeReport,
  document: describeDocument,
  photo: ({ op, payload: { caption } }) => ({
    title: { create: 'Photo', update: 'Photo caption', delete: 'Photo deletion' }[op] ?? 'Photo',
    details: caption ? [['Caption', formatRawValue(caption)]] : [],
  }),
  signature: ({ payload }) => ({ title: 'Signature', details: [['Signed by', formatRawValue(payload.signerName)]] }),
};

/**
 * Puts a rejected change into a dispatcher's words.
 *
 * @param {{definitions: object[], formatters: object}} context
 * @returns {{title: string, details: [label: string, text: string][]}}
 */
export function describeRejectedChange(change, context) {
  try {
    return DESCRIBERS_BY_ENTITY[change.entity](change, context);
  } catch {
    // A payload that was rejected as invalid can have any shape, and its content must still be readable.
    const entries = Object.entries(change.payload ?? {});
    return { title: 'Change', details: entries.map(([key, value]) => [key, formatRawValue(value)]) };
  }
}
