package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

func TestTheLatestValueOfAFieldInABatchWins(t *testing.T) {
	f := startFixture(t)
	f.defineField("meter", api.FieldTypeNumber)
	job := f.company.CreateJob(f.worker)
	start := time.Now().Add(-time.Hour)

	results := f.worker.Push(
		buildFieldEntry(job.ID, "meter", "10", start),
		buildFieldEntry(job.ID, "meter", "12", start.Add(time.Millisecond)),
		buildFieldEntry(job.ID, "meter", "9", start),
	)

	reasons := mapSlice(results, func(result api.OutboxResult) *api.RejectionReason { return result.Reason })
	testsupport.RequireEqual(t, reasons, []*api.RejectionReason{nil, nil, new(api.RejectionReasonStaleValue)})
	testsupport.RequireEqual(t, findFieldValue(f.company.GetJob(job.ID), "meter").Value, new("12"))
}

func TestADispatchersLaterValueStandsAgainstAnEarlierOfflineEdit(t *testing.T) {
	f := startFixture(t)
	f.defineField("meter", api.FieldTypeNumber)
	job := f.company.CreateJob(f.worker)
	offlineEdit := buildFieldEntry(job.ID, "meter", "10", f.worker.Pull("").ServerTime)
	f.server.AdvanceClock(30 * time.Minute)
	f.dispatcher.Put(formatJobPath(job.ID)+"/fields/meter", testsupport.Object{"value": "30"}).RequireStatus(http.StatusOK)

	f.worker.RequireRejected(offlineEdit, api.RejectionReasonStaleValue)

	testsupport.RequireEqual(t, findFieldValue(f.company.GetJob(job.ID), "meter").Value, new("30"))
}

func TestAValueFromAFastClockDoesNotBlockLaterEdits(t *testing.T) {
	f := startFixture(t)
	f.defineField("meter", api.FieldTypeNumber)
	job := f.company.CreateJob(f.worker)
	f.worker.RequireAccepted(buildFieldEntry(job.ID, "meter", "10", f.server.Now().Add(2*time.Hour)))
	f.server.AdvanceClock(time.Minute)

	f.worker.RequireAccepted(buildFieldEntry(job.ID, "meter", nil, f.server.Now()))

	testsupport.RequireEqual(t, findFieldValue(f.company.GetJob(job.ID), "meter").Value, nil)
}

func TestAFormerAssigneeCannotSetAField(t *testing.T) {
	f := startFixture(t)
	f.defineField("meter", api.FieldTypeNumber)
	job := f.company.UpdateJob(f.company.CreateJob(f.worker).ID, testsupport.Object{"assigneeId": nil})

	f.worker.RequireRejected(buildFieldEntry(job.ID, "meter", "10", time.Now()), api.RejectionReasonReassigned)
}

func TestAWorkersValueMustFitItsField(t *testing.T) {
	f := startFixture(t)
	for _, fieldType := range []api.FieldType{api.FieldTypeText, api.FieldTypeNumber, api.FieldTypeDate, api.FieldTypeCheckbox} {
		f.defineField(string(fieldType), fieldType)
	}
	job := f.company.CreateJob(f.worker)
	testCases := []struct{ key, validValue, invalidValue string }{
		{"text", strings.Repeat("🔧", 5000), strings.Repeat("a", 5001)},
		{"number", "-0.5", "1e3"},
		{"date", "2028-02-29", "2027-02-29"},
		{"checkbox", "false", "yes"},
	}

	for _, testCase := range testCases {
		f.worker.RequireRejected(buildFieldEntry(job.ID, testCase.key, testCase.invalidValue, time.Now()), api.RejectionReasonInvalid)
		f.worker.RequireAccepted(buildFieldEntry(job.ID, testCase.key, testCase.validValue, time.Now()))
	}
}

func TestAWorkerCannotSetAnUndefinedFieldOrSignatureRequired(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	for _, key := range []string{"undefined", "signature_required"} {
		f.worker.RequireRejected(buildFieldEntry(job.ID, key, "true", time.Now().Add(time.Minute)), api.RejectionReasonInvalid)
	}
}

func TestAWorkersValueIsAcceptedAfterItsOptionWasRemoved(t *testing.T) {
	f := startFixture(t)
	f.defineField("outcome", api.FieldTypePicklist, "Repaired")
	job := f.company.CreateJob(f.worker)

	f.worker.RequireAccepted(buildFieldEntry(job.ID, "outcome", "Replaced", time.Now()))

	testsupport.RequireEqual(t, findFieldValue(f.company.GetJob(job.ID), "outcome").Value, new("Replaced"))
}
