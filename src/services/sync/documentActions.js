import { formatDocumentNumber } from '@/domain/documents/numbering';
import { createCustomerSnapshot, createIssuerSnapshot } from '@/domain/documents/snapshot';
import { isBillableStatus } from '@/domain/jobStatus';
import { findRecord } from '@/domain/outbox/records';

import { ActionError } from './actionError';
import { requireJob } from './entryRecorder';
import { getOrganizationData, incrementDocumentSequence } from '../database/syncState';

function requireBillableJob(job) {
  requireJob(job);
  if (!isBillableStatus(job.status)) throw new ActionError('job_closed');
}

async function requireOrganization(connection) {
  const { organization } = await getOrganizationData(connection);
  if (!organization) throw new ActionError('not_downloaded');
  return organization;
}

function buildDraftEntry(job, organization, { id, kind, currency, lineItems, sourceQuoteId }) {
  const current = findRecord(job.documents, id);
  const payload = {
    jobId: job.id,
    kind,
    state: 'draft',
    currency: currency ?? current?.currency ?? organization.currency,
    lineItems,
    sourceQuoteId: sourceQuoteId ?? current?.sourceQuoteId ?? null,
  };
  return { entity: 'document', op: current ? 'update' : 'create', recordId: id, payload };
}

export function createDocumentActions({ recordEntries, clock, worker }) {
  function requireOwnDraft(document) {
    if (document.state !== 'draft' || document.authorId !== worker.id) throw new ActionError('document_locked');
  }

  function requireWritableDraft(job, { id, sourceQuoteId }) {
    const current = findRecord(job.documents, id);
    if (current) requireOwnDraft(current);
    else if (findRecord(job.documents, sourceQuoteId)?.state === 'converted') throw new ActionError('document_locked');
  }

  async function buildIssueEntry(connection, job, document) {
    const organization = await requireOrganization(connection);
    const sequence = await incrementDocumentSequence(connection, document.kind);
    const entry = buildDraftEntry(job, organization, document);
    const payload = {
      ...entry.payload,
      state: 'issued',
      number: formatDocumentNumber(document.kind, worker.shortId, sequence),
      issuedAt: clock.createTimestamp(),
      recipientEmail: document.recipientEmail ?? null,
      issuer: createIssuerSnapshot(organization),
      customer: createCustomerSnapshot(job),
    };
    return { ...entry, payload };
  }

  return {
    async saveDraftDocument(jobId, document) {
      await recordEntries(jobId, async (job, connection) => {
        requireBillableJob(job);
        requireWritableDraft(job, document);
        return [buildDraftEntry(job, await requireOrganization(connection), document)];
      });
    },

    async deleteDraftDocument(jobId, documentId) {
      await recordEntries(jobId, (job) => {
        requireJob(job);
        const draft = findRecord(job.documents, documentId);
        if (!draft) return [];
        requireOwnDraft(draft);
        return [{ entity: 'document', op: 'delete', recordId: documentId, payload: { jobId } }];
      });
    },

    /** Resolves to the document's number. Issuing it again, as by a double tap, resolves to the same number. */
    async issueDocument(jobId, document) {
      let existingNumber = null;
      const [entry] = await recordEntries(jobId, async (job, connection) => {
        existingNumber = job && findRecord(job.documents, document.id)?.number;
        if (existingNumber) return [];
        requireBillableJob(job);
        return [await buildIssueEntry(connection, job, document)];
      });
      return entry ? entry.payload.number : existingNumber;
    },
  };
}
