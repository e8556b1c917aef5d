package domain

import (
	"cmp"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// getSourceQuoteID returns the quote that document comes from after payload. An invoice keeps its link by default.
func getSourceQuoteID(document *DocumentRecord, payload api.DocumentPayload) *uuid.UUID {
	if *payload.Kind != api.DocumentKindInvoice {
		return nil
	}
	return cmp.Or(payload.SourceQuoteID, document.SourceQuoteID)
}

// isQuoteUnsynced reports whether the server lacks the issue of a quote. After a restore from backup,
// one phone can resend an invoice before another has resent its quote.
func (p *Push) isQuoteUnsynced(job *JobState, quoteID uuid.UUID) bool {
	quote := p.Documents.Records[quoteID]
	return quote == nil || (quote.JobID == job.ID && !quote.IsIssued())
}

// checkSourceQuote returns an error unless invoice may be the one invoice of quoteID.
func (p *Push) checkSourceQuote(invoice *DocumentRecord, quoteID *uuid.UUID) error {
	if quoteID == nil || *quoteID == GetOrDefault(invoice.SourceQuoteID, uuid.Max) {
		return nil
	}
	quote := p.Documents.Records[*quoteID]
	if quote == nil || quote.JobID != invoice.JobID || quote.Kind != api.DocumentKindQuote || !quote.IsIssued() {
		return NewFieldError("sourceQuoteId", "must be an issued quote of the same job")
	}
	if quote.State == api.DocumentStateConverted {
		return Errorf(CodeDocumentLocked, "the quote is already converted")
	}
	return nil
}

// setSourceQuote keeps a quote `converted` exactly while an invoice links to it.
func (p *Push) setSourceQuote(job *JobState, invoice *DocumentRecord, quoteID *uuid.UUID) {
	p.setQuoteState(job, invoice.SourceQuoteID, api.DocumentStateIssued)
	p.setQuoteState(job, quoteID, api.DocumentStateConverted)
	invoice.SourceQuoteID = quoteID
}

func (p *Push) setQuoteState(job *JobState, quoteID *uuid.UUID, state api.DocumentState) {
	if quoteID != nil {
		quote := p.Documents.Records[*quoteID]
		quote.State = state
		p.markDocumentChanged(job, quote)
	}
}
