package httpapi_test

import (
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

func TestDraftKeepsTheLastEditWithTheServersTotals(t *testing.T) {
	f := startFixture(t)
	invoice := buildInvoice(f.company.CreateJob(f.worker).ID)
	f.worker.RequireAccepted(invoice.createDraft())

	f.worker.RequireAccepted(invoice.with("lineItems", buildLines("0.69")).with("total", 1).updateDraft())

	stored := f.worker.Pull("").Jobs[0].Documents[0]
	testsupport.RequireEqual(t, []int64{stored.Subtotal, stored.Tax, stored.Total}, []int64{3105, 311, 3416})
	testsupport.RequireEqual(t, len(stored.LineItems), 1)
}

func TestDeletedDraftLeavesTheJobAndRefusesEdits(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	invoice := buildInvoice(job.ID)

	f.worker.RequireAccepted(invoice.createDraft(), invoice.deleteDraft())

	f.worker.RequireRejected(invoice.updateDraft(), api.RejectionReasonDocumentLocked)
	testsupport.RequireEqual(t, len(f.company.GetJob(job.ID).Documents), 0)
}

func TestOnlyTheAuthorChangesADraft(t *testing.T) {
	f := startFixture(t)
	job, nextWorker := f.company.CreateJob(f.worker), f.company.CreateWorker()
	invoice := buildInvoice(job.ID)
	f.worker.RequireAccepted(invoice.createDraft())
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": nextWorker.ID})

	nextWorker.RequireRejected(invoice.updateDraft(), api.RejectionReasonDocumentLocked)
	nextWorker.RequireRejected(invoice.deleteDraft(), api.RejectionReasonDocumentLocked)
}

func TestIssuedDocumentIsLocked(t *testing.T) {
	f := startFixture(t)
	invoice := buildInvoice(f.company.CreateJob(f.worker).ID)
	f.worker.RequireAccepted(invoice.createDraft(), invoice.issueDraft(f.formatNumber("I", 1)))
	issued := f.getDocument(invoice)

	f.worker.RequireRejected(invoice.with("lineItems", buildLines("9")).updateDraft(), api.RejectionReasonDocumentLocked)
	f.worker.RequireRejected(invoice.deleteDraft(), api.RejectionReasonDocumentLocked)

	testsupport.RequireEqual(t, f.getDocument(invoice), issued)
}

func TestIssuedDocumentKeepsTheDetailsOfItsIssue(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	issuedAt := time.Date(2026, time.March, 2, 10, 5, 0, 0, time.UTC)
	invoice := buildInvoice(job.ID).with("issuedAt", issuedAt).with("issuer", api.DocumentIssuer{Name: "Name on the phone"})
	f.worker.RequireAccepted(invoice.issueNew(f.formatNumber("I", 1)))

	f.company.UpdateJob(job.ID, testsupport.Object{"customerName": "New tenant"})

	stored := f.getDocument(invoice)
	testsupport.RequireEqual(t, []string{stored.Issuer.Name, stored.Customer.Name}, []string{"Name on the phone", "Sam Lee"})
	testsupport.RequireEqual(t, *stored.IssuedAt, issuedAt)
}

func TestFormerAssigneeIssuesOnAReassignedAndCancelledJob(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": f.company.CreateWorker().ID})
	f.company.UpdateJob(job.ID, testsupport.Object{"status": "cancelled"})

	f.worker.RequireAccepted(buildInvoice(job.ID).issueNew(f.formatNumber("I", 1)))

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Documents[0].State, api.DocumentStateIssued)
}

func TestDocumentNeedsAJobThatWasTheSenders(t *testing.T) {
	f := startFixture(t)

	f.worker.RequireRejected(buildInvoice(f.company.CreateJob(nil).ID).createDraft(), api.RejectionReasonNotFound)
}

func TestDocumentCannotMoveToAnotherJob(t *testing.T) {
	f := startFixture(t)
	invoice := buildInvoice(f.company.CreateJob(f.worker).ID)
	f.worker.RequireAccepted(invoice.createDraft())

	f.worker.RequireRejected(invoice.with("jobId", f.company.CreateJob(f.worker).ID).updateDraft(), api.RejectionReasonNotFound)
}

func TestInvalidDocumentNamesTheProperty(t *testing.T) {
	f := startFixture(t)
	invoice := buildInvoice(f.company.CreateJob(f.worker).ID)
	withLine := func(property string, value any) phoneDocument {
		lines := buildLines("1")
		lines[0][property] = value
		return invoice.with("lineItems", lines)
	}
	cases := []struct {
		expectedDetail string
		document       phoneDocument
	}{
		{"lineItems must have at least one", invoice.with("lineItems", []testsupport.Object{})},
		{"lineItems must have at most 200", invoice.with("lineItems", slices.Repeat(buildLines("1"), 201))},
		{"lineItems.0.quantity", withLine("quantity", "0.000")},
		{"lineItems.0.quantity", withLine("quantity", "99999.001")},
		{"lineItems.0.quantity", withLine("quantity", "1.0001")},
		{"lineItems.0.quantity", withLine("quantity", "1e3")},
		{"lineItems.0.unitPriceCents", withLine("unitPriceCents", -1)},
		{"lineItems.0.unitPriceCents", withLine("unitPriceCents", 100_000_000)},
		{"lineItems.0.taxRatePct", withLine("taxRatePct", "100.001")},
		{"lineItems.0.description", withLine("description", " ")},
		{"currency", invoice.with("currency", "dollars")},
		{"kind", invoice.with("kind", "receipt")},
	}

	for _, testCase := range cases {
		result := f.worker.RequireRejected(testCase.document.issueNew("I-1"), api.RejectionReasonInvalid)
		if !strings.Contains(*result.Detail, testCase.expectedDetail) {
			t.Errorf("detail = %q, expected it to contain %q", *result.Detail, testCase.expectedDetail)
		}
	}
}

func TestTakenNumberGetsTheFirstFreeSuffix(t *testing.T) {
	f := startFixture(t)
	jobID, number := f.company.CreateJob(f.worker).ID, f.formatNumber("I", 12)
	f.worker.RequireAccepted(buildInvoice(jobID).issueNew(number), buildInvoice(jobID).issueNew(number+"-3"))
	second := buildInvoice(jobID)

	results := f.worker.RequireAccepted(second.issueNew(number), buildInvoice(jobID).issueNew(number))

	testsupport.RequireEqual(t, []string{*results[0].DocumentNumber, *results[1].DocumentNumber}, []string{number + "-2", number + "-4"})
	testsupport.RequireEqual(t, f.getDocument(second).OriginalNumber, &number)
}

func TestConcurrentIssuesOfOneNumberStayUnique(t *testing.T) {
	f := startFixture(t)
	numbers := make([]string, 5)
	var pushes sync.WaitGroup

	for index := range numbers {
		worker := f.company.CreateWorker()
		entry := buildInvoice(f.company.CreateJob(worker).ID).issueNew("I-1")
		pushes.Go(func() { numbers[index] = *worker.RequireAccepted(entry)[0].DocumentNumber })
	}
	pushes.Wait()

	slices.Sort(numbers)
	testsupport.RequireEqual(t, numbers, []string{"I-1", "I-1-2", "I-1-3", "I-1-4", "I-1-5"})
}

func TestPullCarriesTheHighestSequenceOfEachKind(t *testing.T) {
	f := startFixture(t)
	jobID := f.company.CreateJob(f.worker).ID
	f.worker.RequireAccepted(buildInvoice(jobID).issueNew(f.formatNumber("I", 12)), buildQuote(jobID).issueNew(f.formatNumber("Q", 3)))

	f.worker.RequireAccepted(buildInvoice(jobID).issueNew(f.formatNumber("I", 5)))

	testsupport.RequireEqual(t, f.worker.Pull("").DocumentSequences, api.DocumentSequences{Invoice: 12, Quote: 3})
}

func TestIssueOfADeletedDraftIsFlagged(t *testing.T) {
	f := startFixture(t)
	invoice := buildInvoice(f.company.CreateJob(f.worker).ID)
	f.worker.RequireAccepted(invoice.createDraft(), invoice.deleteDraft())

	f.worker.RequireAccepted(invoice.issueDraft(f.formatNumber("I", 1)))

	testsupport.RequireEqual(t, f.getDocument(invoice).NeedsReview, true)
}

func TestSecondIssueWithOtherContentIsAFlaggedCopy(t *testing.T) {
	f := startFixture(t)
	job, number := f.company.CreateJob(f.worker), f.formatNumber("I", 1)
	invoice := buildInvoice(job.ID)
	f.worker.RequireAccepted(invoice.createDraft(), invoice.issueDraft(number))
	original := f.getDocument(invoice)

	f.worker.RequireAccepted(invoice.with("lineItems", buildLines("3")).issueDraft(number))

	documents := f.company.GetJob(job.ID).Documents
	testsupport.RequireEqual(t, documents[0], original)
	testsupport.RequireEqual(t, []any{*documents[1].Number, documents[1].Total, documents[1].NeedsReview}, []any{number + "-2", int64(14850), true})
}

func TestSecondIssueWithTheSameContentChangesNothing(t *testing.T) {
	f := startFixture(t)
	job, number := f.company.CreateJob(f.worker), f.formatNumber("I", 1)
	invoice := buildInvoice(job.ID)
	f.worker.RequireAccepted(invoice.issueNew(number))

	results := f.worker.RequireAccepted(invoice.with("lineItems", buildLines("2.00")).issueDraft(number))

	testsupport.RequireEqual(t, *results[0].DocumentNumber, number)
	testsupport.RequireEqual(t, len(f.company.GetJob(job.ID).Documents), 1)
}
