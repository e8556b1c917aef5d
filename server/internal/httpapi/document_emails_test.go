package httpapi_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"sync"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/app"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/mail"
	"fielddispatch/internal/testsupport"
)

var errServiceDown = errors.New("connection refused")

// fakeSender records the recipients of delivered messages, and fails while failure is set.
type fakeSender struct {
	mutex      sync.Mutex
	failure    error
	recipients []string
}

func (s *fakeSender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure == nil {
		s.recipients = append(s.recipients, message.Recipient)
	}
	return s.failure
}

func (s *fakeSender) setFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

func (s *fakeSender) getRecipients() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.recipients
}

type emailFixture struct {
	fixture
	t       *testing.T
	sender  *fakeSender
	invoice phoneDocument
}

// unreachableFiles is a file store that is down.
type unreachableFiles struct{}

func (unreachableFiles) Put(context.Context, string, string, io.ReadSeeker) error {
	return errServiceDown
}

func (unreachableFiles) Get(context.Context, string) (io.ReadCloser, error) {
	return nil, errServiceDown
}

func startEmailFixture(t *testing.T, failure error, configure ...func(options *app.Options)) emailFixture {
	sender := &fakeSender{failure: failure}
	f := startFixture(t, append(configure, func(options *app.Options) { options.Services.Mail = sender })...)
	job := f.company.CreateJob(f.worker, testsupport.Object{"contactEmail": "contact@example.com"})
	return emailFixture{fixture: f, t: t, sender: sender, invoice: buildInvoice(job.ID)}
}

func (f emailFixture) issueTo(recipient string) testsupport.Object {
	return f.invoice.with("recipientEmail", recipient).issueNew(f.formatNumber("I", 1))
}

func (f emailFixture) waitForEmailState(expected api.EmailState) {
	f.t.Helper()
	testsupport.WaitUntil(f.t, "the email is "+string(expected), func() bool {
		return *f.getDocument(f.invoice).EmailState == expected
	})
}

func (f emailFixture) countTasks(condition string) int {
	return testsupport.QueryValue[int](f.server, `SELECT count(*) FROM river_job WHERE kind = 'document_email' AND `+condition)
}

// skipToAttempt waits for a failed attempt, and makes the task run next as the given attempt.
func (f emailFixture) skipToAttempt(attempt int) {
	testsupport.WaitUntil(f.t, "the task waits for a retry", func() bool {
		return testsupport.QueryValue[bool](f.server, `
			WITH skipped AS (
				UPDATE river_job SET attempt = $1 - 1, state = 'available', scheduled_at = now()
				WHERE kind = 'document_email' AND attempt > 0 AND state <> 'running' RETURNING id
			) SELECT EXISTS (SELECT FROM skipped)`, attempt)
	})
}

func TestResentIssueEntryGivesOneInvoiceOneNumberAndOneEmail(t *testing.T) {
	f := startEmailFixture(t, nil)
	entry := f.issueTo("sam@example.com")
	firstResults := f.worker.RequireAccepted(entry)

	secondResults := f.worker.RequireAccepted(entry)

	f.waitForEmailState(api.EmailStateSent)
	testsupport.RequireEqual(t, secondResults[0].DocumentNumber, firstResults[0].DocumentNumber)
	testsupport.RequireEqual(t, len(f.worker.Pull("").Jobs[0].Documents), 1)
	testsupport.RequireEqual(t, f.countTasks("true"), 1)
	testsupport.RequireEqual(t, f.sender.getRecipients(), []string{"sam@example.com"})
}

func TestEmailStaysQueuedThroughAnOutageAndThenReachesThePhoneAsSent(t *testing.T) {
	f := startEmailFixture(t, errServiceDown)
	f.worker.RequireAccepted(f.issueTo("sam@example.com"))
	f.skipToAttempt(300)
	testsupport.WaitUntil(t, "attempt 300 has failed", func() bool {
		return f.countTasks(`attempt = 300 AND state = 'retryable' AND scheduled_at < now() + '11 minutes'`) == 1
	})
	page := f.worker.Pull("")
	testsupport.RequireEqual(t, *page.Jobs[0].Documents[0].EmailState, api.EmailStateQueued)

	f.sender.setFailure(nil)
	f.skipToAttempt(301)

	f.waitForEmailState(api.EmailStateSent)
	testsupport.RequireEqual(t, *f.worker.Pull(page.Cursor).Jobs[0].Documents[0].EmailState, api.EmailStateSent)
}

func TestEntryResentAfterARestoreSendsNoSecondEmail(t *testing.T) {
	f := startEmailFixture(t, nil)
	entry := f.issueTo("sam@example.com")
	f.worker.RequireAccepted(entry)
	f.waitForEmailState(api.EmailStateSent)
	f.server.Exec(`DELETE FROM documents; DELETE FROM outbox_results`)

	f.worker.RequireAccepted(entry)

	f.waitForEmailState(api.EmailStateSent)
	testsupport.RequireEqual(t, f.countTasks("true"), 2)
	testsupport.RequireEqual(t, f.sender.getRecipients(), []string{"sam@example.com"})
}

func TestTaskThatARestoreQueuesAgainSendsNoSecondEmail(t *testing.T) {
	f := startEmailFixture(t, nil)
	f.worker.RequireAccepted(f.issueTo("sam@example.com"))
	testsupport.WaitUntil(t, "the task is completed", func() bool { return f.countTasks(`state = 'completed'`) == 1 })

	f.server.Exec(`
		UPDATE documents SET email_state = 'queued';
		UPDATE river_job SET state = 'available', finalized_at = NULL WHERE kind = 'document_email'`)

	f.waitForEmailState(api.EmailStateSent)
	testsupport.RequireEqual(t, f.sender.getRecipients(), []string{"sam@example.com"})
}

func TestEmailIsSentWhileFileStorageIsDown(t *testing.T) {
	f := startEmailFixture(t, nil, func(options *app.Options) { options.Services.Files = unreachableFiles{} })

	f.worker.RequireAccepted(f.issueTo("sam@example.com"))

	f.waitForEmailState(api.EmailStateSent)
	testsupport.RequireEqual(t, f.sender.getRecipients(), []string{"sam@example.com"})
}

func TestEmailFailsAfterTheLastAttempt(t *testing.T) {
	f := startEmailFixture(t, errServiceDown)
	f.worker.RequireAccepted(f.issueTo("sam@example.com"))

	f.skipToAttempt(450)

	f.waitForEmailState(api.EmailStateFailed)
}

func TestDispatcherResendsAnUndeliverableEmailToAnotherAddress(t *testing.T) {
	f := startEmailFixture(t, mail.ErrUndeliverable)
	f.worker.RequireAccepted(f.issueTo("typo@example.com"))
	f.waitForEmailState(api.EmailStateFailed)
	f.sender.setFailure(nil)

	f.dispatcher.Post(f.invoice.getPath()+"/emails", testsupport.Object{"recipientEmail": "sam@example.com"}).RequireStatus(http.StatusCreated)

	f.waitForEmailState(api.EmailStateSent)
	testsupport.RequireEqual(t, f.sender.getRecipients(), []string{"sam@example.com"})
}

func TestResendDefaultsToTheCustomersAddress(t *testing.T) {
	f := startEmailFixture(t, nil)
	f.worker.RequireAccepted(f.issueTo(""))

	response := f.dispatcher.Post(f.invoice.getPath()+"/emails", testsupport.Object{})

	testsupport.RequireEqual(t, *testsupport.Decode[api.Document](response, http.StatusCreated).RecipientEmail, "contact@example.com")
}

func TestResendRefusesADraft(t *testing.T) {
	f := startEmailFixture(t, nil)
	f.worker.RequireAccepted(f.invoice.createDraft())

	f.dispatcher.Post(f.invoice.getPath()+"/emails", testsupport.Object{}).RequireProblem(domain.CodeConflict)
}

func TestMalformedRecipientFailsTheEmailAndNotTheIssue(t *testing.T) {
	f := startEmailFixture(t, nil)

	f.worker.RequireAccepted(f.issueTo("sam@example.com\r\nBcc: other@example.com"))

	testsupport.RequireEqual(t, *f.getDocument(f.invoice).EmailState, api.EmailStateFailed)
	testsupport.RequireEqual(t, f.countTasks("true"), 0)
}

func TestServerWithoutAMailerSendsNothing(t *testing.T) {
	f := startFixture(t)
	invoice := buildInvoice(f.company.CreateJob(f.worker).ID).with("recipientEmail", "sam@example.com")

	f.worker.RequireAccepted(invoice.issueNew(f.formatNumber("I", 1)))

	testsupport.RequireEqual(t, f.worker.Pull("").Organization.CanSendEmail, false)
	testsupport.RequireEqual(t, *f.getDocument(invoice).EmailState, api.EmailStateFailed)
	f.dispatcher.Post(invoice.getPath()+"/emails", testsupport.Object{}).RequireProblem(domain.CodeConflict)
}

func TestAPhoneLearnsThatTheServerWasRestartedWithAMailer(t *testing.T) {
	f := startFixture(t)
	cursor := f.worker.Pull("").Cursor
	phone := f.worker.WithServer(f.server.StartPeer(func(options *app.Options) { options.Services.Mail = &fakeSender{} }))

	page := phone.Pull(cursor)

	testsupport.RequireEqual(t, page.Organization != nil && page.Organization.CanSendEmail, true)
	testsupport.RequireEqual(t, page.IsFullSync, false)
	testsupport.RequireEqual(t, phone.Pull(page.Cursor).Organization, nil)
}
