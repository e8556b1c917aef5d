package domain

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// issueDocument cannot fail, because the customer has already seen the document. A conflict sets NeedsReview instead.
func (p *Push) issueDocument(job *JobState, entry Entry, payload api.DocumentPayload, stored *DocumentRecord) *DocumentRecord {
	if stored != nil && stored.IsIssued() && isSameIssue(stored, payload) {
		if stored.RecipientEmail == nil {
			p.requestEmail(job, stored, entry.ID, payload)
		}
		return stored
	}

	document := p.getIssueTarget(entry, stored)
	quoteID := getSourceQuoteID(document, payload)
	if p.checkSourceQuote(document, quoteID) != nil {
		quoteID, document.NeedsReview = nil, true
	}
	p.setDocumentContent(job, document, payload)
	p.setSourceQuote(job, document, quoteID)

	document.State, document.AuthorID = api.DocumentStateIssued, p.Actor.WorkerID
	document.IssuedAt = new(ClampTime(GetOrDefault(payload.IssuedAt, entry.CreatedAt), p.Now))
	document.Issuer = cmp.Or(payload.Issuer, new(getIssuer(p.Documents.Organization)))
	document.Customer = cmp.Or(payload.Customer, new(getCustomer(job)))
	document.Number = new(p.Documents.Numbers.Reserve(*payload.Number))
	if *document.Number != *payload.Number {
		document.OriginalNumber = payload.Number
	}
	if document.Kind == api.DocumentKindInvoice {
		document.PaymentState = new(api.PaymentStateUnpaid)
	}
	p.requestEmail(job, document, entry.ID, payload)
	return document
}

// isSameIssue reports whether payload repeats the number and the content of the issued document.
func isSameIssue(issued *DocumentRecord, payload api.DocumentPayload) bool {
	hasSameNumber := *payload.Number == *issued.Number || *payload.Number == GetOrDefault(issued.OriginalNumber, "")
	return hasSameNumber && *payload.Kind == issued.Kind && *payload.Currency == issued.Currency &&
		areLineItemsEqual(normalizeLineItems(*payload.LineItems), issued.LineItems)
}

// getIssueTarget returns the record that entry issues: its draft, or a new record.
func (p *Push) getIssueTarget(entry Entry, stored *DocumentRecord) *DocumentRecord {
	switch {
	case stored == nil:
		document := p.createDraft(entry.RecordID, entry)
		document.NeedsReview = entry.Op == api.OutboxOperationUpdate
		return document
	case stored.IsIssued():
		// The entry's id gives the copy the same id if the phone resends the entry after a restore from backup.
		copyID := entry.ID
		if p.Documents.Records[copyID] != nil {
			copyID = uuid.New()
		}
		document := p.createDraft(copyID, entry)
		document.NeedsReview = true
		return document
	default:
		stored.NeedsReview = stored.IsDeleted
		return stored
	}
}

// requestEmail queues the email that payload asks for. One that cannot be sent fails without refusing the document.
func (p *Push) requestEmail(job *JobState, document *DocumentRecord, emailID uuid.UUID, payload api.DocumentPayload) {
	recipient := strings.TrimSpace(GetOrDefault(payload.RecipientEmail, ""))
	if recipient == "" {
		return
	}
	if p.Documents.CanSendEmail && IsEmailAddress(recipient) {
		p.Documents.Emails = append(p.Documents.Emails, document.queueEmail(emailID, job.OrgID, recipient))
	} else {
		document.RecipientEmail, document.EmailState = &recipient, new(api.EmailStateFailed)
	}
	p.markDocumentChanged(job, document)
}
