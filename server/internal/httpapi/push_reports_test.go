package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

func TestACompletionKeepsTheTimeOfTheWorkNotOfTheSync(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	completedAt := time.Now().Add(-95 * time.Minute).Truncate(time.Second)

	f.worker.RequireAccepted(
		testsupport.BuildStatusEntry(job.ID, api.JobStatusAssigned, api.JobStatusEnRoute, completedAt),
		testsupport.BuildStatusEntry(job.ID, api.JobStatusEnRoute, api.JobStatusOnSite, completedAt),
		testsupport.BuildStatusEntry(job.ID, api.JobStatusOnSite, api.JobStatusCompleted, completedAt),
	)

	job = f.company.GetJob(job.ID)
	testsupport.RequireEqual(t, job.CompletedAt, &completedAt)
	testsupport.RequireEqual(t, job.Reports[2].CreatedAt, completedAt)
	testsupport.RequireEqual(t, *job.Reports[2].StatusTo, api.JobStatusCompleted)
}

func TestAReportFromTheFutureIsClampedToTheServersClock(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	f.worker.RequireAccepted(testsupport.BuildStatusEntry(job.ID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now().Add(time.Hour)))

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Reports[0].CreatedAt.After(f.server.Now()), false)
}

func TestAnOfficeEditAndAnOfflineStatusChangeBothStand(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.worker.RequireAccepted(testsupport.BuildStatusEntry(job.ID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now()))
	arrival := testsupport.BuildStatusEntry(job.ID, api.JobStatusEnRoute, api.JobStatusOnSite, time.Now())
	f.company.UpdateJob(job.ID, testsupport.Object{"address": "21 Pier Road"})

	f.worker.RequireAccepted(arrival)

	job = f.company.GetJob(job.ID)
	testsupport.RequireEqual(t, job.Address, "21 Pier Road")
	testsupport.RequireEqual(t, job.Status, api.JobStatusOnSite)
}

func TestAStatusChangeThatLosesIsLoggedAsNotApplied(t *testing.T) {
	patches := map[api.RejectionReason]testsupport.Object{
		api.RejectionReasonStatusConflict: {"status": "cancelled"},
		api.RejectionReasonReassigned:     {"assigneeId": nil},
	}
	for reason, patch := range patches {
		t.Run(string(reason), func(t *testing.T) {
			f := startFixture(t)
			patched := f.company.UpdateJob(f.company.CreateJob(f.worker).ID, patch)
			entry := testsupport.BuildStatusEntry(patched.ID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now())

			result := f.worker.RequireRejected(entry, reason)

			job := f.company.GetJob(patched.ID)
			testsupport.RequireEqual(t, result.StatusCode, http.StatusConflict)
			testsupport.RequireEqual(t, result.ServerVersion, &job.Version)
			testsupport.RequireEqual(t, job.Status, patched.Status)
			testsupport.RequireEqual(t, job.Reports[1].IsApplied, false)
		})
	}
}

func TestAStatusMoveThatWorkersDoNotHaveIsInvalid(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	for _, status := range []api.JobStatus{api.JobStatusCompleted, api.JobStatusCancelled, "unknown"} {
		f.worker.RequireRejected(testsupport.BuildStatusEntry(job.ID, api.JobStatusAssigned, status, time.Now()), api.RejectionReasonInvalid)
	}

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Job, job.Job)
}

func TestAFormerAssigneesNoteOnAClosedJobReachesTheNewAssignee(t *testing.T) {
	f := startFixture(t)
	colleague := f.company.CreateWorker()
	job := f.company.CreateJob(f.worker)
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": colleague.ID, "status": "completed"})
	workerCursor, colleagueCursor := f.worker.Pull("").Cursor, colleague.Pull("").Cursor

	f.worker.RequireAccepted(testsupport.BuildNoteEntry(job.ID, "Key is under the mat"))

	testsupport.RequireEqual(t, colleague.Pull(colleagueCursor).Jobs[0].Reports[2].Note, "Key is under the mat")
	testsupport.RequireEqual(t, f.worker.Pull(workerCursor).Jobs, []api.Job{})
}

func TestAReportSentAgainUnderANewEntryIDDoesNotMoveTheStatusAgain(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	entry := testsupport.BuildStatusEntry(job.ID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now())
	f.worker.RequireAccepted(entry)
	job = f.company.UpdateJob(job.ID, testsupport.Object{"status": "assigned"})
	entry["id"] = uuid.New()

	f.worker.RequireAccepted(entry)

	testsupport.RequireEqual(t, f.company.GetJob(job.ID), job)
}

func TestANoteHas1To1000CodePoints(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	f.worker.RequireAccepted(testsupport.BuildNoteEntry(job.ID, strings.Repeat("🔧", 1000)))
	f.worker.RequireRejected(testsupport.BuildNoteEntry(job.ID, " "), api.RejectionReasonInvalid)
	result := f.worker.RequireRejected(testsupport.BuildNoteEntry(job.ID, strings.Repeat("a", 1001)), api.RejectionReasonInvalid)

	testsupport.RequireEqual(t, *result.Detail, "note must be at most 1000 characters")
}
