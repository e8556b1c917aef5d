package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func TestAFirstPullWithoutJobsHoldsTheOrganizationData(t *testing.T) {
	f := startFixture(t)

	page := f.worker.Pull("")

	testsupport.RequireEqual(t, []bool{page.IsFullSync, page.StartsFullSync, page.HasMore}, []bool{true, true, false})
	testsupport.RequireEqual(t, page.Jobs, []api.Job{})
	testsupport.RequireEqual(t, page.Organization.ID, f.company.ID)
	testsupport.RequireEqual(t, (*page.FieldDefinitions)[0].Key, "signature_required")
	testsupport.RequireEqual(t, page.PriceListItems, &[]api.PriceListItem{})
}

func TestAPullDeliversOnlyTheWorkersOwnJobsWhole(t *testing.T) {
	f := startFixture(t)
	f.company.CreateJob(nil)
	f.company.CreateJob(f.company.CreateWorker())
	job := f.company.UpdateJob(f.company.CreateJob(nil).ID, testsupport.Object{"assigneeId": f.worker.ID})

	testsupport.RequireEqual(t, f.worker.Pull("").Jobs, []api.Job{job.Job})
}

func TestAPullWithoutChangesIsEmptyAndKeepsTheCursor(t *testing.T) {
	f := startFixture(t)
	f.company.CreateJob(f.worker)
	first := f.worker.Pull("")

	page := f.worker.Pull(first.Cursor)

	testsupport.RequireEqual(t, page, api.SyncPage{
		Cursor: first.Cursor, Epoch: first.Epoch, ServerTime: page.ServerTime, Jobs: []api.Job{}, RemovedJobIds: []uuid.UUID{},
	})
}

func TestAChangeToAChildRecordDeliversOnlyItsJobWithAHigherVersion(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.company.CreateJob(f.worker)
	cursor := f.worker.Pull("").Cursor
	f.worker.RequireAccepted(testsupport.BuildNoteEntry(job.ID, "Dog in the yard"))

	page := f.worker.Pull(cursor)

	testsupport.RequireEqual(t, listPulledJobIDs(page), []uuid.UUID{job.ID})
	testsupport.RequireEqual(t, page.Jobs[0].Version, job.Version+1)
	testsupport.RequireEqual(t, page.Jobs[0].DispatchVersion, job.Version)
	testsupport.RequireEqual(t, page.IsFullSync, false)
	testsupport.RequireEqual(t, page.Organization, nil)
}

func TestOrganizationDataComesAgainWhenItsVersionChanges(t *testing.T) {
	f := startFixture(t)
	cursor := f.worker.Pull("").Cursor
	f.server.Exec(`UPDATE organizations SET name = 'Renamed', data_version = data_version + 1`)

	page := f.worker.Pull(cursor)

	testsupport.RequireEqual(t, page.Organization.Name, "Renamed")
	testsupport.RequireEqual(t, f.worker.Pull(page.Cursor).Organization, nil)
}

func TestReassignmentRemovesTheJobFromOnePhoneAndDeliversItToTheOther(t *testing.T) {
	f := startFixture(t)
	colleague := f.company.CreateWorker()
	job := f.company.CreateJob(f.worker)
	workerCursor, colleagueCursor := f.worker.Pull("").Cursor, colleague.Pull("").Cursor

	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": colleague.ID})

	page := f.worker.Pull(workerCursor)
	testsupport.RequireEqual(t, page.RemovedJobIds, []uuid.UUID{job.ID})
	testsupport.RequireEqual(t, page.Jobs, []api.Job{})
	testsupport.RequireEqual(t, listPulledJobIDs(colleague.Pull(colleagueCursor)), []uuid.UUID{job.ID})
}

func TestAssigningAJobBackClearsItsRemoval(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	cursor := f.worker.Pull("").Cursor
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": nil})
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": f.worker.ID})

	page := f.worker.Pull(cursor)

	testsupport.RequireEqual(t, page.RemovedJobIds, []uuid.UUID{})
	testsupport.RequireEqual(t, listPulledJobIDs(page), []uuid.UUID{job.ID})
}

func TestAFullPullOmitsRemovalsAndJobsClosedOver90DaysAgo(t *testing.T) {
	f := startFixture(t)
	closeJob := func(daysAgo int) uuid.UUID {
		job := f.company.UpdateJob(f.company.CreateJob(f.worker).ID, testsupport.Object{"status": "completed"})
		f.server.Exec(`UPDATE jobs SET closed_at = $2 WHERE id = $1`, job.ID, time.Now().AddDate(0, 0, -daysAgo))
		return job.ID
	}
	closeJob(91)
	recentJobID := closeJob(89)
	f.company.UpdateJob(f.company.CreateJob(f.worker).ID, testsupport.Object{"assigneeId": nil})

	page := f.worker.Pull("")

	testsupport.RequireEqual(t, listPulledJobIDs(page), []uuid.UUID{recentJobID})
	testsupport.RequireEqual(t, page.RemovedJobIds, []uuid.UUID{})
}

func TestAFullPullHas200JobsAPage(t *testing.T) {
	f := startFixture(t)
	f.createFieldJobs(201)

	first := f.worker.Pull("")
	last := f.worker.Pull(first.Cursor)

	testsupport.RequireEqual(t, []int{len(first.Jobs), len(last.Jobs)}, []int{200, 1})
	testsupport.RequireEqual(t, []bool{first.IsFullSync, first.StartsFullSync, first.HasMore}, []bool{true, true, true})
	testsupport.RequireEqual(t, []bool{last.IsFullSync, last.StartsFullSync, last.HasMore}, []bool{true, false, false})
	testsupport.RequireEqual(t, f.worker.Pull(last.Cursor).IsFullSync, false)
}

// makeJobUnreadable stores a time that the server cannot scan.
func (f fixture) makeJobUnreadable(jobID uuid.UUID) {
	f.server.Exec(`UPDATE jobs SET completed_at = 'infinity' WHERE id = $1`, jobID)
}

func TestAFailureBeforeTheFirstJobOfAPageIsAProblem(t *testing.T) {
	f := startFixture(t)
	f.makeJobUnreadable(f.company.CreateJob(f.worker).ID)

	f.worker.Get("/sync").RequireProblem(domain.CodeInternal)
}

func TestAFailureAfterTheFirstJobsOfAPageBreaksTheConnection(t *testing.T) {
	f := startFixture(t)
	f.createFieldJobs(150)
	f.makeJobUnreadable(f.company.CreateJob(f.worker).ID)

	response, err := f.worker.TryRaw(http.MethodGet, "/sync", "", nil)

	testsupport.RequireEqual(t, err != nil, true)
	testsupport.RequireEqual(t, bytes.Contains(response.Body, []byte(`"cursor"`)), false)
}

func TestAJobReassignedBetweenThePagesOfAFullPullIsRemoved(t *testing.T) {
	f := startFixture(t)
	f.createFieldJobs(201)
	first := f.worker.Pull("")

	f.company.UpdateJob(first.Jobs[0].ID, testsupport.Object{"assigneeId": nil})

	testsupport.RequireEqual(t, f.worker.Pull(first.Cursor).RemovedJobIds, []uuid.UUID{first.Jobs[0].ID})
}

func TestACursorThatCannotBeResumedStartsAFullPull(t *testing.T) {
	getCursors := map[string]func(f fixture) string{
		"malformed":         func(fixture) string { return "AAAA" },
		"of another worker": func(f fixture) string { return f.company.CreateWorker().Pull("").Cursor },
		"of another epoch": func(f fixture) string {
			defer f.server.Exec(`UPDATE sync_epoch SET epoch = gen_random_uuid()`)
			return f.worker.Pull("").Cursor
		},
		"ahead of the counter": func(f fixture) string {
			f.server.Exec(`UPDATE sync_counters SET value = value + 5`)
			defer f.server.Exec(`UPDATE sync_counters SET value = value - 5`)
			return f.worker.Pull("").Cursor
		},
	}
	for name, getCursor := range getCursors {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			job := f.company.CreateJob(f.worker)

			page := f.worker.Pull(getCursor(f))

			testsupport.RequireEqual(t, page.StartsFullSync, true)
			testsupport.RequireEqual(t, listPulledJobIDs(page), []uuid.UUID{job.ID})
		})
	}
}

func (f fixture) createFieldJobs(count int) {
	for remaining := count; remaining > 0; remaining -= 200 {
		entries := make([]testsupport.Object, min(remaining, 200))
		for index := range entries {
			entries[index] = buildJobCreateEntry(uuid.New())
		}
		f.worker.RequireAccepted(entries...)
	}
}
