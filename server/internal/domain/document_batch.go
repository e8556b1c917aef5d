package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/money"
)

// DocumentEntry is an outbox entry for a document.
type DocumentEntry struct {
	ID         uuid.UUID
	DocumentID uuid.UUID
	Op         api.OutboxOperation
	CreatedAt  time.Time
	Payload    api.DocumentPayload
}

// DocumentBatch decides the document entries of one push in memory. The store fills it and saves its changes.
type DocumentBatch struct {
	SenderID     uuid.UUID
	Now          time.Time
	Organization api.Organization
	Numbers      DocumentNumbers
	// Documents holds every document of the entries' jobs, and any other that has an id of an entry.
	Documents map[uuid.UUID]*DocumentRecord

	// Changed and Emails are the output.
	Changed map[uuid.UUID]*DocumentRecord
	Emails  []DocumentEmail
}

// Apply applies entry, or changes nothing and returns why not. It returns the stored number of an issued document.
func (b *DocumentBatch) Apply(job *JobState, entry DocumentEntry) (number *string, err error) {
	stored := b.Documents[entry.DocumentID]
	if !job.WasEverAssignedTo(b.SenderID) || (stored != nil && stored.JobID != job.ID) {
		return nil, NewNotFoundError("job")
	}
	if entry.Op == api.OutboxOperationDelete {
		return nil, b.deleteDraft(job, stored)
	}
	if err := ValidateDocumentPayload(entry.Payload); err != nil {
		return nil, err
	}
	if *entry.Payload.State == api.DocumentStateIssued {
		return b.issueDocument(job, entry, stored).Number, nil
	}
	return nil, b.saveDraft(job, entry, stored)
}

func (b *DocumentBatch) deleteDraft(job *JobState, stored *DocumentRecord) error {
	if stored == nil || stored.IsDeleted {
		return nil
	}
	if err := b.checkOwnDraft(stored); err != nil {
		return err
	}
	b.setSourceQuote(job, stored, nil)
	stored.IsDeleted = true
	b.markChanged(job, stored)
	return nil
}

func (b *DocumentBatch) saveDraft(job *JobState, entry DocumentEntry, stored *DocumentRecord) error {
	if entry.Op == api.OutboxOperationUpdate && (stored == nil || stored.IsDeleted) {
		return Errorf(CodeDocumentLocked, "the draft was deleted")
	}
	if stored != nil {
		if err := b.checkOwnDraft(stored); err != nil {
			return err
		}
	}
	draft := cmp.Or(stored, b.createRecord(entry.DocumentID, entry))
	quoteID := getSourceQuoteID(draft, entry.Payload)
	if err := b.checkSourceQuote(draft, quoteID); err != nil {
		return err
	}
	b.setContent(job, draft, entry.Payload)
	b.setSourceQuote(job, draft, quoteID)
	return nil
}

func (b *DocumentBatch) checkOwnDraft(document *DocumentRecord) error {
	if document.IsIssued() {
		return Errorf(CodeDocumentLocked, "the document is issued and read-only")
	}
	if document.AuthorID != b.SenderID {
		return Errorf(CodeDocumentLocked, "only the author can change a draft")
	}
	return nil
}

func (b *DocumentBatch) createRecord(id uuid.UUID, entry DocumentEntry) *DocumentRecord {
	return &DocumentRecord{Document: api.Document{
		ID: id, JobID: entry.Payload.JobID, State: api.DocumentStateDraft, CreatedAt: ClampTime(entry.CreatedAt, b.Now),
	}}
}

func (b *DocumentBatch) setContent(job *JobState, document *DocumentRecord, payload api.DocumentPayload) {
	document.AuthorID, document.IsDeleted = b.SenderID, false
	document.Kind, document.Currency = *payload.Kind, *payload.Currency
	document.LineItems = normalizeLineItems(GetOrDefault(payload.LineItems, nil))
	totals := money.CalculateTotals(document.LineItems)
	document.Subtotal, document.Tax, document.Total = totals.Subtotal, totals.Tax, totals.Total
	b.markChanged(job, document)
}

func (b *DocumentBatch) markChanged(job *JobState, document *DocumentRecord) {
	b.Documents[document.ID], b.Changed[document.ID] = document, document
	job.MarkChanged()
}
