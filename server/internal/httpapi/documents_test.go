package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func (f fixture) listDocuments(query string) api.DocumentPage {
	return testsupport.Decode[api.DocumentPage](f.dispatcher.Get("/dispatch/documents?"+query), http.StatusOK)
}

func getDocumentNumbers(page api.DocumentPage) []string {
	numbers := []string{}
	for _, document := range page.Documents {
		numbers = append(numbers, document.Number)
	}
	return numbers
}

func (f fixture) setPaymentState(document phoneDocument, state api.PaymentState) testsupport.Response {
	return f.dispatcher.Put(document.getPath()+"/payment", testsupport.Object{"paymentState": state})
}

// issueSampleDocuments issues three documents, 100 days apart and oldest first, and saves a draft.
func (f fixture) issueSampleDocuments() (quote, firstInvoice, secondInvoice phoneDocument) {
	cafeID := f.company.CreateJob(f.worker, testsupport.Object{"customerName": "Café O'Brien"}).ID
	clinicID := f.company.CreateJob(f.worker, testsupport.Object{"customerName": "Westside Physiotherapists"}).ID
	quote = buildQuote(cafeID).with("issuedAt", time.Now().AddDate(0, 0, -200))
	firstInvoice = buildInvoice(cafeID).with("issuedAt", time.Now().AddDate(0, 0, -100))
	secondInvoice = buildInvoice(clinicID)
	f.worker.RequireAccepted(quote.issueNew("Q-7K2-0001"), firstInvoice.issueNew("I-7K2-0012"),
		secondInvoice.issueNew("I-7K2-0012"), buildInvoice(cafeID).createDraft())
	return quote, firstInvoice, secondInvoice
}

func TestListDocumentsFiltersAndSearches(t *testing.T) {
	f := startFixture(t)
	_, firstInvoice, _ := f.issueSampleDocuments()
	f.setPaymentState(firstInvoice, api.PaymentStatePaid).RequireStatus(http.StatusOK)
	expectedByQuery := map[string][]string{
		"":                                  {"I-7K2-0012-2", "I-7K2-0012", "Q-7K2-0001"},
		"kind=quote":                        {"Q-7K2-0001"},
		"paymentState=unpaid":               {"I-7K2-0012-2"},
		"kind=quote&paymentState=paid":      {},
		"q=i-7k2-0012":                      {"I-7K2-0012-2", "I-7K2-0012"},
		"q=I-7K2-0012-2":                    {"I-7K2-0012-2"},
		"q=obri+cafe":                       {"I-7K2-0012", "Q-7K2-0001"},
		"q=cafe&kind=invoice":               {"I-7K2-0012"},
		"q=physiotherapists":                {"I-7K2-0012-2"},
		"q=" + url.QueryEscape(`%_\'" & |`): {},
	}

	for query, expected := range expectedByQuery {
		t.Run(query, func(t *testing.T) {
			testsupport.RequireEqual(t, getDocumentNumbers(f.listDocuments(query)), expected)
		})
	}
}

func TestListDocumentsPagesWithoutGapsOrRepeats(t *testing.T) {
	f := startFixture(t)
	f.issueSampleDocuments()

	for _, query := range []string{"limit=2", "limit=2&q=7k2"} {
		firstPage := f.listDocuments(query)
		lastPage := f.listDocuments(query + "&cursor=" + *firstPage.NextCursor)

		testsupport.RequireEqual(t, getDocumentNumbers(firstPage), []string{"I-7K2-0012-2", "I-7K2-0012"})
		testsupport.RequireEqual(t, getDocumentNumbers(lastPage), []string{"Q-7K2-0001"})
		testsupport.RequireEqual(t, lastPage.NextCursor, nil)
	}
}

func TestOutstandingSumsUnpaidInvoicesPerCurrency(t *testing.T) {
	f := startFixture(t)
	_, invoice, _ := f.issueSampleDocuments()
	f.worker.RequireAccepted(buildInvoice(f.company.CreateJob(f.worker).ID).with("currency", "JPY").issueNew("I-7K2-0013"))
	unpaidCounts := map[api.PaymentState]int{api.PaymentStatePaid: 1, api.PaymentStateVoid: 1, api.PaymentStateUnpaid: 2}

	for state, count := range unpaidCounts {
		f.setPaymentState(invoice, state).RequireStatus(http.StatusOK)

		testsupport.RequireEqual(t, f.listDocuments("").Outstanding, []api.OutstandingTotal{
			{Currency: "JPY", Total: 9900, InvoiceCount: 1},
			{Currency: "USD", Total: 9900 * int64(count), InvoiceCount: count},
		})
	}
}

func TestPaymentReachesThePhone(t *testing.T) {
	f := startFixture(t)
	_, _, invoice := f.issueSampleDocuments()
	cursor := f.worker.Pull("").Cursor

	f.setPaymentState(invoice, api.PaymentStateVoid).RequireStatus(http.StatusOK)

	testsupport.RequireEqual(t, *f.worker.Pull(cursor).Jobs[0].Documents[0].PaymentState, api.PaymentStateVoid)
}

func TestQuoteHasNoPaymentState(t *testing.T) {
	f := startFixture(t)
	quote, _, _ := f.issueSampleDocuments()

	f.setPaymentState(quote, api.PaymentStatePaid).RequireProblem(domain.CodeConflict)
}

func TestDocumentsAreScopedToTheOrganization(t *testing.T) {
	f := startFixture(t)
	_, invoice, _ := f.issueSampleDocuments()

	f.dispatcher = f.server.CreateCompany().Dispatcher

	f.dispatcher.Get(invoice.getPath()).RequireProblem(domain.CodeNotFound)
	f.dispatcher.Post(invoice.getPath()+"/emails", testsupport.Object{}).RequireProblem(domain.CodeNotFound)
	f.setPaymentState(invoice, api.PaymentStatePaid).RequireProblem(domain.CodeNotFound)
	testsupport.RequireEqual(t, f.listDocuments("q=cafe"), api.DocumentPage{Documents: []api.DocumentSummary{}, Outstanding: []api.OutstandingTotal{}})
}
