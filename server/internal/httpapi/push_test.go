package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func TestPushAppliesANewJobAndItsWorkInOneBatch(t *testing.T) {
	f := startFixture(t)
	f.defineField("meter", api.FieldTypeNumber)
	jobID := uuid.New()

	results := f.worker.RequireAccepted(
		buildJobCreateEntry(jobID),
		testsupport.BuildStatusEntry(jobID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now()),
		buildFieldEntry(jobID, "meter", "12.5", time.Now()),
	)

	job := f.company.GetJob(jobID)
	testsupport.RequireEqual(t, job.Number, "J-1001")
	testsupport.RequireEqual(t, job.AssigneeID, &f.worker.ID)
	testsupport.RequireEqual(t, job.CreatedInField, true)
	testsupport.RequireEqual(t, job.Status, api.JobStatusEnRoute)
	testsupport.RequireEqual(t, findFieldValue(job, "meter").Value, new("12.5"))
	testsupport.RequireEqual(t, results[0].ServerVersion, &job.Version)
	testsupport.RequireEqual(t, f.worker.Pull("").Jobs, []api.Job{job.Job})
}

func TestReplayReturnsTheStoredResultsAndChangesNothing(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	entries := []testsupport.Object{
		testsupport.BuildNoteEntry(job.ID, "Gate code 4411"),
		testsupport.BuildStatusEntry(job.ID, api.JobStatusEnRoute, api.JobStatusOnSite, time.Now()),
	}
	firstResults := f.worker.Push(entries...)
	f.worker.RequireAccepted(testsupport.BuildStatusEntry(job.ID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now()))
	jobBeforeReplay := f.company.GetJob(job.ID)

	replayResults := f.worker.Push(entries...)

	testsupport.RequireEqual(t, replayResults, firstResults)
	testsupport.RequireEqual(t, f.company.GetJob(job.ID), jobBeforeReplay)
}

func TestConcurrentReplaysOnTwoInstancesApplyABatchOnce(t *testing.T) {
	f := startFixture(t)
	phones := []*testsupport.Client{f.worker, f.worker.WithServer(f.server.StartPeer())}
	jobID := uuid.New()
	entries := []testsupport.Object{
		buildJobCreateEntry(jobID),
		testsupport.BuildStatusEntry(jobID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now()),
	}

	results := make([][]api.OutboxResult, 8)
	runConcurrently(len(results), func(index int) { results[index] = phones[index%2].RequireAccepted(entries...) })

	for _, result := range results {
		testsupport.RequireEqual(t, result, results[0])
	}
	job := f.company.GetJob(jobID)
	testsupport.RequireEqual(t, len(job.Reports), 1)
	testsupport.RequireEqual(t, job.Version, 1)
}

func TestAnEntryRepeatedWithinABatchIsAppliedOnce(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	entry := testsupport.BuildNoteEntry(job.ID, "Once")

	results := f.worker.RequireAccepted(entry, entry)

	testsupport.RequireEqual(t, results[1], results[0])
	testsupport.RequireEqual(t, listNotes(f.company.GetJob(job.ID)), []string{"Once"})
}

func TestAnEntryIDOfAnotherWorkerIsNotAReplay(t *testing.T) {
	f := startFixture(t)
	colleague := f.company.CreateWorker()
	firstEntry := testsupport.BuildNoteEntry(f.company.CreateJob(f.worker).ID, "First")
	job := f.company.CreateJob(colleague)
	secondEntry := testsupport.BuildNoteEntry(job.ID, "Second")
	secondEntry["id"], secondEntry["recordId"] = firstEntry["id"], firstEntry["recordId"]
	f.worker.RequireAccepted(firstEntry)

	colleague.RequireAccepted(secondEntry)

	testsupport.RequireEqual(t, listNotes(f.company.GetJob(job.ID)), []string{"Second"})
}

func TestAMalformedEntryIsRejectedAloneAndKept(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	withProperty := func(key string, value any) any {
		entry := testsupport.BuildNoteEntry(job.ID, "Malformed")
		entry[key] = value
		return entry
	}
	withPayload := func(properties string) any {
		return withProperty("payload", json.RawMessage(`{"jobId":"`+job.ID.String()+`",`+properties+`}`))
	}
	malformedEntries := []any{
		nil,
		"text",
		withProperty("id", "not a UUID\x00"),
		withProperty("id", 7),
		withProperty("recordId", "not a UUID"),
		withProperty("entity", "invoice\x00"),
		withProperty("op", "delete"),
		withProperty("createdAt", "yesterday"),
		withProperty("createdAt", "0000-01-01T00:00:00Z"),
		withProperty("payload", nil),
		withProperty("payload", []int{1}),
		withProperty("payload", testsupport.Object{"jobId": "7"}),
		withPayload(`"note":7`),
		withPayload(`"lat":1e999999`),
		withPayload(`"note":"\ud800 and ` + "\xff" + `"`),
		testsupport.BuildNoteEntry(job.ID, "NUL \x00"),
	}
	batch := testsupport.Object{"entries": append(malformedEntries, testsupport.BuildNoteEntry(job.ID, "Valid"))}

	results := testsupport.Decode[api.OutboxResults](f.worker.Post("/sync/outbox", batch), http.StatusOK).Results

	for _, result := range results[:len(malformedEntries)] {
		testsupport.RequireEqual(t, result.Reason, new(api.RejectionReasonInvalid))
		testsupport.RequireEqual(t, result.StatusCode, http.StatusUnprocessableEntity)
	}
	testsupport.RequireEqual(t, listNotes(f.company.GetJob(job.ID)), []string{"Valid"})
	replay := testsupport.Decode[api.OutboxResults](f.worker.Post("/sync/outbox", batch), http.StatusOK).Results
	testsupport.RequireEqual(t, replay, results)
	testsupport.RequireEqual(t, len(f.listRejectedChanges(f.worker)), len(malformedEntries))
}

func TestANoteMayContainTheTextOfANULEscape(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	f.worker.RequireAccepted(testsupport.BuildNoteEntry(job.ID, `C:\u0000`))

	testsupport.RequireEqual(t, listNotes(f.company.GetJob(job.ID)), []string{`C:\u0000`})
}

func TestAJobThatWasNeverTheSendersIsNotFound(t *testing.T) {
	f := startFixture(t)
	otherCompany := f.server.CreateCompany()
	jobIDs := []uuid.UUID{uuid.New(), f.company.CreateJob(f.company.CreateWorker()).ID, otherCompany.CreateJob(nil).ID}

	for _, jobID := range jobIDs {
		result := f.worker.RequireRejected(testsupport.BuildNoteEntry(jobID, "Not mine"), api.RejectionReasonNotFound)

		testsupport.RequireEqual(t, result.StatusCode, http.StatusNotFound)
		testsupport.RequireEqual(t, result.ServerVersion, nil)
	}
	testsupport.RequireEqual(t, otherCompany.GetJob(jobIDs[2]).RejectedChanges, []api.RejectedChange{})
}

func TestTheDispatcherReadsARejectedChangeOnItsJobAndItsWorker(t *testing.T) {
	f := startFixture(t)
	f.defineField("meter", api.FieldTypeText)
	job := f.company.CreateJob(f.worker)
	f.company.UpdateJob(job.ID, testsupport.Object{"status": "cancelled"})
	entry := buildFieldEntry(job.ID, "meter", "4471", time.Now())

	f.worker.RequireRejected(entry, api.RejectionReasonJobClosed)

	changes := f.company.GetJob(job.ID).RejectedChanges
	testsupport.RequireEqual(t, f.listRejectedChanges(f.worker), changes)
	testsupport.RequireEqual(t, changes[0].ID, entry["id"].(uuid.UUID))
	testsupport.RequireEqual(t, changes[0].WorkerName, f.worker.DisplayName)
	testsupport.RequireEqual(t, strings.Contains(string(changes[0].Payload), `"value":"4471"`), true)
}

func TestABatchHoldsAtMost200Entries(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	entries := make([]testsupport.Object, 201)
	for index := range entries {
		entries[index] = testsupport.BuildNoteEntry(job.ID, "Note")
	}

	problem := f.worker.Post("/sync/outbox", testsupport.Object{"entries": entries}).RequireInvalidField("entries")

	testsupport.RequireEqual(t, problem.Detail, "entries must hold at most 200 entries")
	testsupport.RequireEqual(t, len(f.worker.RequireAccepted(entries[:200]...)), 200)
}

func TestABatchWithoutEntriesIsInvalid(t *testing.T) {
	f := startFixture(t)

	f.worker.Post("/sync/outbox", testsupport.Object{}).RequireInvalidField("entries")
}

func TestAnEmptyBatchHasNoResults(t *testing.T) {
	f := startFixture(t)

	testsupport.RequireEqual(t, f.worker.Push([]testsupport.Object{}...), []api.OutboxResult{})
}

func TestAPushWithACursorOfAnotherEpochAppliesNothing(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	entries := []testsupport.Object{testsupport.BuildNoteEntry(job.ID, "After the restore")}
	oldCursor := f.worker.Pull("").Cursor
	testsupport.RequireNoError(t, f.server.Store.RotateSyncEpoch(t.Context()))

	f.worker.Post("/sync/outbox", testsupport.Object{"cursor": oldCursor, "entries": entries}).RequireProblem(domain.CodeEpochChanged)

	testsupport.RequireEqual(t, listNotes(f.company.GetJob(job.ID)), []string{})
	newCursor := f.worker.Pull(oldCursor).Cursor
	f.worker.Post("/sync/outbox", testsupport.Object{"cursor": newCursor, "entries": entries}).RequireStatus(http.StatusOK)
}

func (f fixture) listRejectedChanges(worker *testsupport.Client) []api.RejectedChange {
	response := f.dispatcher.Get(formatWorkerPath(worker) + "/rejected-changes")
	return testsupport.Decode[api.RejectedChangeList](response, http.StatusOK).RejectedChanges
}
