package domain

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// issueDocument cannot fail, because the customer has already seen the document. A conflict sets NeedsReview instead.
func (b *DocumentBatch) issueDocument(job *JobState, entry DocumentEntry, stored *DocumentRecord) *DocumentRecord {
	payload := entry.Payload
	if stored != nil && stored.IsIssued() && isSameIssue(stored, payload) {
		if stored.RecipientEmail == nil {
			b.requestEmail(job, stored, entry)
		}
		return stored
	}

	document := b.getIssueTarget(entry, stored)
	quoteID := getSourceQuoteID(document, payload)
	if b.checkSourceQuote(document, quoteID) != nil {
		quoteID, document.NeedsReview = nil, true
	}
	b.setContent(job, document, payload)
	b.setSourceQuote(job, document, quoteID)

	document.State = api.DocumentStateIssued
	document.IssuedAt = new(ClampTime(GetOrDefault(payload.IssuedAt, entry.CreatedAt), b.Now))
	document.Issuer = cmp.Or(payload.Issuer, new(getIssuer(b.Organization)))
	document.Customer = cmp.Or(payload.Customer, new(getCustomer(job)))
	document.Number = new(b.Numbers.Reserve(*payload.Number))
	if *document.Number != *payload.Number {
		document.OriginalNumber = payload.Number
	}
	if document.Kind == api.DocumentKindInvoice {
		document.PaymentState = new(api.PaymentStateUnpaid)
	}
	b.requestEmail(job, document, entry)
	return document
}

// isSameIssue reports whether payload repeats the number and the content of the issued document.
func isSameIssue(issued *DocumentRecord, payload api.DocumentPayload) bool {
	hasSameNumber := *payload.Number == *issued.Number || *payload.Number == GetOrDefault(issued.OriginalNumber, "")
	return hasSameNumber && *payload.Kind == issued.Kind && *payload.Currency == issued.Currency &&
		areLineItemsEqual(normalizeLineItems(*payload.LineItems), issued.LineItems)
}

// getIssueTarget returns the record that entry issues: its draft, or a new record.
func (b *DocumentBatch) getIssueTarget(entry DocumentEntry, stored *DocumentRecord) *DocumentRecord {
	switch {
	case stored == nil:
		document := b.createRecord(entry.DocumentID, entry)
		document.NeedsReview = entry.Op == api.OutboxOperationUpdate
		return document
	case stored.IsIssued():
		// The entry's id gives the copy the same id if the phone resends the entry after a restore from backup.
		copyID := entry.ID
		if b.Documents[copyID] != nil {
			copyID = uuid.New()
		}
		document := b.createRecord(copyID, entry)
		document.NeedsReview = true
		return document
	default:
		stored.NeedsReview = stored.IsDeleted
		return stored
	}
}

// requestEmail queues the email that entry asks for. One that cannot be sent fails without refusing the document.
func (b *DocumentBatch) requestEmail(job *JobState, document *DocumentRecord, entry DocumentEntry) {
	recipient := strings.TrimSpace(GetOrDefault(entry.Payload.RecipientEmail, ""))
	if recipient == "" {
		return
	}
	if b.Organization.CanSendEmail && IsEmailAddress(recipient) {
		b.Emails = append(b.Emails, document.queueEmail(entry.ID, job.OrgID, recipient))
	} else {
		document.RecipientEmail, document.EmailState = &recipient, new(api.EmailStateFailed)
	}
	b.markChanged(job, document)
}
