package httpapi_test

import (
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

// convertQuote issues a quote and saves its draft invoice. secondInvoice is the same conversion on another phone.
func (f fixture) convertQuote() (quote, invoice, secondInvoice phoneDocument) {
	jobID := f.company.CreateJob(f.worker).ID
	quote = buildQuote(jobID)
	invoice = buildInvoice(jobID).with("sourceQuoteId", quote.id)
	f.worker.RequireAccepted(quote.issueNew(f.formatNumber("Q", 1)), invoice.createDraft())
	return quote, invoice, buildInvoice(jobID).with("sourceQuoteId", quote.id)
}

func TestConvertedQuoteStaysLinkedToItsIssuedInvoice(t *testing.T) {
	f := startFixture(t)
	quote, invoice, _ := f.convertQuote()

	f.worker.RequireAccepted(invoice.issueDraft(f.formatNumber("I", 1)))

	testsupport.RequireEqual(t, f.getDocument(quote).State, api.DocumentStateConverted)
	testsupport.RequireEqual(t, f.getDocument(invoice).SourceQuoteID, &quote.id)
	testsupport.RequireEqual(t, f.getDocument(invoice).NeedsReview, false)
}

func TestQuoteRefusesASecondDraftInvoice(t *testing.T) {
	f := startFixture(t)
	_, _, secondInvoice := f.convertQuote()

	f.worker.RequireRejected(secondInvoice.createDraft(), api.RejectionReasonDocumentLocked)
}

func TestSecondIssuedInvoiceOfAQuoteIsFlaggedAndUnlinked(t *testing.T) {
	f := startFixture(t)
	_, _, secondInvoice := f.convertQuote()

	f.worker.RequireAccepted(secondInvoice.issueNew(f.formatNumber("I", 1)))

	testsupport.RequireEqual(t, f.getDocument(secondInvoice).SourceQuoteID, nil)
	testsupport.RequireEqual(t, f.getDocument(secondInvoice).NeedsReview, true)
}

func TestDeletingTheDraftInvoiceReturnsItsQuoteToIssued(t *testing.T) {
	f := startFixture(t)
	quote, invoice, _ := f.convertQuote()

	f.worker.RequireAccepted(invoice.deleteDraft())

	testsupport.RequireEqual(t, f.getDocument(quote).State, api.DocumentStateIssued)
}

func TestDraftInvoiceThatArrivesBeforeItsQuoteIsStoredUnlinked(t *testing.T) {
	f := startFixture(t)
	jobID := f.company.CreateJob(f.worker).ID
	draftQuote, missingQuote := buildQuote(jobID), buildQuote(jobID)
	f.worker.RequireAccepted(draftQuote.createDraft())

	for _, quote := range []phoneDocument{draftQuote, missingQuote} {
		invoice := buildInvoice(jobID).with("sourceQuoteId", quote.id)
		f.worker.RequireAccepted(invoice.createDraft())

		testsupport.RequireEqual(t, f.getDocument(invoice).SourceQuoteID, nil)
	}
}

func TestInvoiceCannotBeConverted(t *testing.T) {
	f := startFixture(t)
	jobID := f.company.CreateJob(f.worker).ID
	invoice := buildInvoice(jobID)
	f.worker.RequireAccepted(invoice.issueNew(f.formatNumber("I", 1)))

	f.worker.RequireRejected(buildInvoice(jobID).with("sourceQuoteId", invoice.id).createDraft(), api.RejectionReasonInvalid)
}
