package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

func (f fixture) isJobOnPhone(jobID uuid.UUID) bool {
	f.server.Store.FlushPhoneStates()
	return f.company.GetJob(jobID).IsOnPhone
}

func (f fixture) getTeamMember(account *testsupport.Client) api.TeamMember {
	return testsupport.Decode[api.TeamMember](f.dispatcher.Get(formatWorkerPath(account)), http.StatusOK)
}

func TestAJobIsOnThePhoneOnceTheNextPullConfirmsIt(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	cursor := f.worker.Pull("").Cursor
	testsupport.RequireEqual(t, f.isJobOnPhone(job.ID), false)

	f.worker.Pull(cursor)
	testsupport.RequireEqual(t, f.isJobOnPhone(job.ID), true)
}

func TestOnlyADispatchersChangeTakesAJobOffThePhone(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.worker.Pull(f.worker.Pull("").Cursor)

	f.worker.RequireAccepted(testsupport.BuildNoteEntry(job.ID, "From the phone"))
	testsupport.RequireEqual(t, f.isJobOnPhone(job.ID), true)

	f.company.UpdateJob(job.ID, testsupport.Object{"durationMin": 30})
	testsupport.RequireEqual(t, f.isJobOnPhone(job.ID), false)
}

func TestACursorBetweenPagesConfirmsNothing(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.createFieldJobs(200)
	f.worker.RequireAccepted(testsupport.BuildNoteEntry(job.ID, "Moves the job to the second page"))

	f.worker.Pull(f.worker.Pull("").Cursor)

	testsupport.RequireEqual(t, f.isJobOnPhone(job.ID), false)
}

func TestAPullRecordsTheSyncTimeAndThePhonesCounts(t *testing.T) {
	f := startFixture(t)
	testsupport.RequireEqual(t, f.getTeamMember(f.worker).LastSyncAt, nil)

	f.worker.Get("/sync?pendingCount=3&failedCount=1").RequireStatus(http.StatusOK)

	testsupport.WaitUntil(t, "the sync is recorded", func() bool { return f.getTeamMember(f.worker).LastSyncAt != nil })
	member := f.getTeamMember(f.worker)
	testsupport.RequireEqual(t, []int{member.PendingCount, member.FailedCount}, []int{3, 1})
}

func TestAPullWithoutCountsKeepsTheLastReportedOnes(t *testing.T) {
	f := startFixture(t)
	f.worker.Get("/sync?pendingCount=3").RequireStatus(http.StatusOK)
	f.server.Store.FlushPhoneStates()

	f.worker.Pull("")
	f.server.Store.FlushPhoneStates()

	testsupport.RequireEqual(t, f.getTeamMember(f.worker).PendingCount, 3)
}
