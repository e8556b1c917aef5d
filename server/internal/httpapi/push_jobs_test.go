package httpapi_test

import (
	"testing"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

type propertyChanges = map[string]api.PropertyChange

func buildJobUpdateEntry(jobID uuid.UUID, changes propertyChanges) testsupport.Object {
	return testsupport.BuildEntry(api.OutboxEntityJob, api.OutboxOperationUpdate, jobID, api.JobChangesPayload{Changes: changes})
}

func TestAFieldJobTakesTheOrganizationsSignatureDefault(t *testing.T) {
	f := startFixture(t)
	f.server.Exec(`UPDATE organizations SET signature_required_default = true`)
	jobID := uuid.New()

	f.worker.RequireAccepted(buildJobCreateEntry(jobID))

	testsupport.RequireEqual(t, findFieldValue(f.company.GetJob(jobID), "signature_required").Value, new("true"))
}

func TestAFieldJobCannotTakeTheIDOfAnotherJob(t *testing.T) {
	f := startFixture(t)
	otherCompany := f.server.CreateCompany()
	foreignJob := otherCompany.CreateJob(nil)

	f.worker.RequireRejected(buildJobCreateEntry(foreignJob.ID), api.RejectionReasonNotFound)
	f.worker.RequireRejected(buildJobCreateEntry(f.company.CreateJob(nil).ID), api.RejectionReasonNotFound)

	testsupport.RequireEqual(t, otherCompany.GetJob(foreignJob.ID), foreignJob)
}

func TestAFieldJobSentAgainUnderANewEntryIDIsNotOverwritten(t *testing.T) {
	f := startFixture(t)
	jobID := uuid.New()
	f.worker.RequireAccepted(buildJobCreateEntry(jobID))
	job := f.company.UpdateJob(jobID, testsupport.Object{"address": "21 Pier Road"})

	f.worker.RequireAccepted(buildJobCreateEntry(jobID))

	testsupport.RequireEqual(t, f.company.GetJob(jobID), job)
}

func TestAFieldJobWithInvalidDetailsIsRejected(t *testing.T) {
	f := startFixture(t)
	invalidDetails := []testsupport.Object{
		{"customerName": nil}, {"durationMin": 0}, {"durationMin": 1.5}, {"lat": 91, "lng": 0}, {"scheduledStart": "soon"},
	}

	for _, overrides := range invalidDetails {
		f.worker.RequireRejected(buildJobCreateEntry(uuid.New(), overrides), api.RejectionReasonInvalid)
	}

	testsupport.RequireEqual(t, f.worker.Pull("").Jobs, []api.Job{})
}

func TestEditsOfDifferentDetailsByWorkerAndOfficeBothStand(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	expected := f.company.UpdateJob(job.ID, testsupport.Object{"address": "21 Pier Road"}).JobHeader

	f.worker.RequireAccepted(buildJobUpdateEntry(job.ID, propertyChanges{
		"contactPhone":   {OldValue: nil, NewValue: "555-0100"},
		"description":    {OldValue: job.Description, NewValue: ""},
		"durationMin":    {OldValue: 60, NewValue: 90},
		"scheduledStart": {OldValue: "2027-03-15T10:00:00.000-04:00", NewValue: "2027-03-16T14:00:00Z"},
	}))

	actual := f.company.GetJob(job.ID).JobHeader
	expected.ContactPhone, expected.Description, expected.DurationMin = new("555-0100"), "", 90
	expected.ScheduledStart = job.ScheduledStart.AddDate(0, 0, 1)
	expected.Version, expected.UpdatedAt = expected.Version+1, actual.UpdatedAt
	testsupport.RequireEqual(t, actual, expected)
}

func TestAnEditWithOneStaleDetailAppliesNothing(t *testing.T) {
	f := startFixture(t)
	original := f.company.CreateJob(f.worker)
	job := f.company.UpdateJob(original.ID, testsupport.Object{"address": "21 Pier Road"})

	f.worker.RequireRejected(buildJobUpdateEntry(job.ID, propertyChanges{
		"address":      {OldValue: original.Address, NewValue: "14 Pier Road"},
		"customerName": {OldValue: original.CustomerName, NewValue: "Sam Li"},
	}), api.RejectionReasonStaleValue)

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Job, job.Job)
}

func TestTheSameEditByWorkerAndOfficeIsNoConflict(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.company.UpdateJob(job.ID, testsupport.Object{"address": "21 Pier Road"})

	f.worker.RequireAccepted(buildJobUpdateEntry(job.ID, propertyChanges{"address": {OldValue: job.Address, NewValue: "21 Pier Road"}}))
}

func TestAnEditMustLeaveValidDetailsAndChangeNothingElse(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	invalidChanges := []propertyChanges{
		{},
		{"status": {OldValue: "assigned", NewValue: "completed"}},
		{"assigneeId": {OldValue: f.worker.ID, NewValue: nil}},
		{"address": {OldValue: job.Address, NewValue: nil}},
		{"durationMin": {OldValue: 60, NewValue: "long"}},
	}

	for _, changes := range invalidChanges {
		f.worker.RequireRejected(buildJobUpdateEntry(job.ID, changes), api.RejectionReasonInvalid)
	}
}

func TestOnlyTheAssigneeOfAnActiveJobEditsItsDetails(t *testing.T) {
	f := startFixture(t)
	patches := map[api.RejectionReason]testsupport.Object{
		api.RejectionReasonJobClosed:  {"status": "completed"},
		api.RejectionReasonReassigned: {"assigneeId": nil},
	}

	for reason, patch := range patches {
		job := f.company.UpdateJob(f.company.CreateJob(f.worker).ID, patch)

		f.worker.RequireRejected(buildJobUpdateEntry(job.ID, propertyChanges{"town": {NewValue: "Salem"}}), reason)
	}
}
