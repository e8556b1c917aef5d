import { getPendingFlag } from './entries';
import { findRecord, patchRecord, removeRecord } from './records';
import { calculateTotals } from '../documents/totals';

function buildDocument(entry, draft) {
  const { payload } = entry;
  const isIssued = payload.state === 'issued';
  return {
    id: entry.recordId,
    authorId: entry.author.id,
    number: null,
    originalNumber: null,
    issuedAt: null,
    sourceQuoteId: null,
    issuer: null,
    customer: null,
    recipientEmail: null,
    ...payload,
    ...calculateTotals(payload.lineItems),
    emailState: isIssued && payload.recipientEmail ? 'queued' : null,
    paymentState: isIssued && payload.kind === 'invoice' ? 'unpaid' : null,
    needsReview: false,
    createdAt: draft?.createdAt ?? entry.createdAt,
    ...getPendingFlag(entry),
  };
}

// After a restore, the snapshot can hold the quote as a draft.
function setQuoteState(documents, quoteId, state) {
  return findRecord(documents, quoteId)?.state === 'draft' ? documents : patchRecord(documents, quoteId, { state });
}

export function saveDocument(job, entry) {
  const current = findRecord(job.documents, entry.recordId);
  if (current && current.state !== 'draft') return job;

  const document = buildDocument(entry, current);
  const documents = current ? patchRecord(job.documents, document.id, document) : [...job.documents, document];
  return { ...job, documents: setQuoteState(documents, document.sourceQuoteId, 'converted') };
}

/** Deleting the only invoice of a converted quote returns that quote to `issued`. */
export function deleteDocument(job, entry) {
  const draft = findRecord(job.documents, entry.recordId);
  if (draft?.state !== 'draft') return job;

  const documents = removeRecord(job.documents, draft.id);
  if (documents.some((document) => document.sourceQuoteId === draft.sourceQuoteId)) return { ...job, documents };
  return { ...job, documents: setQuoteState(documents, draft.sourceQuoteId, 'issued') };
}
