package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp/cmpopts"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

func (f fixture) listActivity() []api.Activity {
	return testsupport.Decode[api.ActivityList](f.dispatcher.Get("/dispatch/activity"), http.StatusOK).Activities
}

func TestActivityListsJobsAndReportsNewestFirst(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(nil)
	f.server.AdvanceClock(time.Minute)
	f.company.UpdateJob(job.ID, testsupport.Object{"status": "cancelled"})
	f.server.AdvanceClock(time.Minute)
	f.company.CreateJob(f.worker, testsupport.Object{"customerName": "Harbor Dental"})

	testsupport.RequireEqual(t, f.listActivity(), []api.Activity{
		{Kind: api.ActivityKindJobCreated, JobNumber: "J-1002", CustomerName: "Harbor Dental", ActorName: "Dana Dispatcher"},
		{
			Kind: api.ActivityKindStatusChanged, JobNumber: "J-1001", CustomerName: "Sam Lee", ActorName: "Dana Dispatcher",
			StatusFrom: new(api.JobStatusAssigned), StatusTo: new(api.JobStatusCancelled),
		},
		{Kind: api.ActivityKindJobCreated, JobNumber: "J-1001", CustomerName: "Sam Lee", ActorName: "Dana Dispatcher"},
	}, cmpopts.IgnoreFields(api.Activity{}, "ID", "JobID", "OccurredAt", "Note"))
}

func TestActivityKeepsTheLatest50AndIncludesWorkOnAnOldJob(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.insertFillerJobs(200)
	f.server.AdvanceClock(time.Minute)
	f.dispatcher.Post("/dispatch/jobs/"+job.ID.String()+"/notes", testsupport.Object{"note": "Ring first"}).RequireStatus(http.StatusCreated)

	activities := f.listActivity()

	testsupport.RequireEqual(t, len(activities), 50)
	testsupport.RequireEqual(t, activities[0].Kind, api.ActivityKindNoteAdded)
	testsupport.RequireEqual(t, activities[0].Note, new("Ring first"))
}

func TestActivityListsEveryKindOfWorkFromAPhone(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	uploadPhotos(t, f.worker, job.ID, 1)
	buildSignatureUpload(t, job.ID).requireSignature(f.worker)
	f.worker.RequireAccepted(buildQuote(job.ID).createDraft(), buildInvoice(job.ID).issueNew(f.formatNumber("I", 1)))
	f.worker.RequireRejected(testsupport.BuildStatusEntry(job.ID, api.JobStatusEnRoute, api.JobStatusOnSite, time.Now()),
		api.RejectionReasonStatusConflict)

	testsupport.RequireEqual(t, f.listActivity(), []api.Activity{
		{Kind: api.ActivityKindChangeRejected, ActorName: "Wes Worker"},
		{
			Kind: api.ActivityKindDocumentIssued, ActorName: "Wes Worker",
			DocumentNumber: new(f.formatNumber("I", 1)), Total: new(int64(9900)), Currency: new("USD"),
		},
		{Kind: api.ActivityKindSignatureAdded, ActorName: "Wes Worker", SignerName: new("Sam Lee")},
		{Kind: api.ActivityKindPhotoAdded, ActorName: "Wes Worker"},
		{Kind: api.ActivityKindJobCreated, ActorName: "Dana Dispatcher"},
	},
		cmpopts.IgnoreFields(api.Activity{}, "ID", "JobID", "JobNumber", "CustomerName", "OccurredAt"),
		cmpopts.SortSlices(func(first, second api.Activity) bool { return first.Kind < second.Kind }))
}
