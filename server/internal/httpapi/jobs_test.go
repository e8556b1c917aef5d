package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/postcodes"
	"fielddispatch/internal/testsupport"
)

func TestACreatedJobHasItsDetailsAndValues(t *testing.T) {
	f := startFixture(t)
	f.defineField("meter", api.FieldTypeNumber)

	job := f.company.CreateJob(f.worker, testsupport.Object{
		"lat": 37.774929123, "lng": -122.419415987, "scheduledStart": "2027-03-15T09:00:00-04:00",
		"fieldValues": []testsupport.Object{{"fieldKey": "meter", "value": "7"}, {"fieldKey": "signature_required", "value": "true"}},
	})

	testsupport.RequireEqual(t, job.Status, api.JobStatusAssigned)
	testsupport.RequireEqual(t, job.AssigneeName, &f.worker.DisplayName)
	testsupport.RequireEqual(t, []float64{*job.Lat, *job.Lng}, []float64{37.774929123, -122.419415987})
	testsupport.RequireEqual(t, job.ScheduledStart.Format(time.RFC3339), "2027-03-15T13:00:00Z")
	testsupport.RequireEqual(t, findFieldValue(job, "meter").Value, new("7"))
	testsupport.RequireEqual(t, findFieldValue(job, "signature_required").Value, new("true"))
}

func TestConcurrentlyCreatedJobsGetConsecutiveNumbersPerOrganization(t *testing.T) {
	f := startFixture(t)
	f.server.CreateCompany().CreateJob(nil)

	numbers := make([]string, 4)
	runConcurrently(len(numbers), func(index int) { numbers[index] = f.company.CreateJob(f.worker).Number })

	slices.Sort(numbers)
	testsupport.RequireEqual(t, numbers, []string{"J-1001", "J-1002", "J-1003", "J-1004"})
}

func TestAnInvalidJobIsRefusedByProperty(t *testing.T) {
	f := startFixture(t)
	signatureValue := testsupport.Object{"fieldKey": "signature_required", "value": "true"}
	overridesByField := map[string]testsupport.Object{
		"customerName":   {"customerName": "  "},
		"address":        {"address": strings.Repeat("a", 501)},
		"description":    {"description": strings.Repeat("a", 5001)},
		"town":           {"town": "NUL \x00"},
		"durationMin":    {"durationMin": 0},
		"scheduledStart": {"scheduledStart": "0001-01-01T00:00:00Z"},
		"lng":            {"lat": 10},
		"assigneeId":     {"assigneeId": f.dispatcher.ID},
		"fieldKey":       {"fieldValues": []testsupport.Object{{"fieldKey": "undefined", "value": "1"}}},
		"fieldValues":    {"fieldValues": []testsupport.Object{signatureValue, signatureValue}},
	}

	for field, overrides := range overridesByField {
		f.dispatcher.Post("/dispatch/jobs", testsupport.BuildJobDetails(overrides)).RequireInvalidField(field)
	}

	testsupport.RequireEqual(t, f.company.CreateJob(nil).Number, "J-1001")
}

func TestTextLimitsCountCodePoints(t *testing.T) {
	f := startFixture(t)
	name, description := strings.Repeat("🔧", 500), strings.Repeat("🔧", 5000)

	job := f.company.CreateJob(nil, testsupport.Object{"customerName": name, "description": description})

	testsupport.RequireEqual(t, []string{job.CustomerName, job.Description}, []string{name, description})
}

func TestAPatchChangesOnlyItsPropertiesAndNullClearsOne(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker, testsupport.Object{"contactPhone": "555-0100", "town": "Salem"})

	updated := f.company.UpdateJob(job.ID, testsupport.Object{"contactPhone": nil, "durationMin": 45})

	job.ContactPhone, job.DurationMin = nil, 45
	job.Version, job.DispatchVersion, job.UpdatedAt = 2, 2, updated.UpdatedAt
	testsupport.RequireEqual(t, updated, job)
}

func TestAPatchThatChangesNothingKeepsTheVersion(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	updated := f.company.UpdateJob(job.ID, testsupport.Object{"address": job.Address, "assigneeId": f.worker.ID, "status": "assigned"})

	testsupport.RequireEqual(t, updated, job)
}

func TestReassigningAnActiveJobReturnsItToAssignedAndIsLogged(t *testing.T) {
	f := startFixture(t)
	colleague := f.company.CreateAccount("Cora Colleague", api.RoleWorker)
	job := f.company.CreateJob(f.worker)
	f.worker.RequireAccepted(testsupport.BuildStatusEntry(job.ID, api.JobStatusAssigned, api.JobStatusEnRoute, time.Now().Add(-time.Minute)))

	job = f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": colleague.ID})

	report := job.Reports[1]
	testsupport.RequireEqual(t, job.Status, api.JobStatusAssigned)
	testsupport.RequireEqual(t, report.Note, "Reassigned to Cora Colleague")
	testsupport.RequireEqual(t, report.AuthorRole, api.RoleDispatcher)
	testsupport.RequireEqual(t, []api.JobStatus{report.StatusFrom, *report.StatusTo}, []api.JobStatus{"en_route", "assigned"})
}

func TestEachStatusChangeByADispatcherIsLogged(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	completed := f.company.UpdateJob(job.ID, testsupport.Object{"status": "completed"})
	reopened := f.company.UpdateJob(job.ID, testsupport.Object{"status": "assigned"})
	cancelled := f.company.UpdateJob(job.ID, testsupport.Object{"status": "cancelled"})

	testsupport.RequireEqual(t, completed.CompletedAt, &completed.Reports[0].CreatedAt)
	testsupport.RequireEqual(t, reopened.CompletedAt, nil)
	testsupport.RequireEqual(t, listNotes(cancelled), []string{"Marked completed", "Returned to Assigned", "Cancelled"})
}

func TestADispatcherCannotSetAWorkersStatus(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	f.dispatcher.Patch(formatJobPath(job.ID), testsupport.Object{"status": "on_site"}).RequireInvalidField("status")
}

func TestAClosedJobIsReadOnlyUnlessThePatchReopensIt(t *testing.T) {
	f := startFixture(t)
	job := f.company.UpdateJob(f.company.CreateJob(f.worker).ID, testsupport.Object{"status": "completed"})
	path := formatJobPath(job.ID)

	f.dispatcher.Patch(path, testsupport.Object{"address": "21 Pier Road"}).RequireProblem(domain.CodeJobClosed)
	f.dispatcher.Patch(path, testsupport.Object{"assigneeId": nil}).RequireProblem(domain.CodeJobClosed)
	f.dispatcher.Put(path+"/fields/signature_required", testsupport.Object{"value": "true"}).RequireProblem(domain.CodeJobClosed)

	reopened := f.company.UpdateJob(job.ID, testsupport.Object{"address": "21 Pier Road", "status": "assigned"})
	testsupport.RequireEqual(t, reopened.Address, "21 Pier Road")
}

func TestADeactivatedWorkerCannotBeAssigned(t *testing.T) {
	f := startFixture(t)
	f.deactivate(f.worker).RequireStatus(http.StatusOK)

	response := f.dispatcher.Patch(formatJobPath(f.company.CreateJob(nil).ID), testsupport.Object{"assigneeId": f.worker.ID})

	response.RequireInvalidField("assigneeId")
}

func TestIDsOfAnotherOrganizationAreNotFound(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	outsider, path := f.server.CreateCompany().Dispatcher, formatJobPath(job.ID)

	responses := []testsupport.Response{
		outsider.Get(path),
		outsider.Patch(path, testsupport.Object{"status": "cancelled"}),
		outsider.Post(path+"/notes", testsupport.Object{"note": "Note"}),
		outsider.Put(path+"/fields/signature_required", testsupport.Object{"value": "true"}),
		outsider.Post("/dispatch/jobs", testsupport.BuildJobDetails(testsupport.Object{"assigneeId": f.worker.ID})),
	}

	for _, response := range responses {
		response.RequireProblem(domain.CodeNotFound)
	}
	testsupport.RequireEqual(t, f.company.GetJob(job.ID), job)
}

func TestADispatchersNoteReachesThePhone(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	cursor := f.worker.Pull("").Cursor

	response := f.dispatcher.Post(formatJobPath(job.ID)+"/notes", testsupport.Object{"note": "Ring twice"})

	report := testsupport.Decode[api.ProgressReport](response, http.StatusCreated)
	testsupport.RequireEqual(t, report.AuthorName, f.dispatcher.DisplayName)
	testsupport.RequireEqual(t, f.worker.Pull(cursor).Jobs[0].Reports, []api.ProgressReport{report})
}

func TestADispatchersValueReachesThePhone(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	cursor := f.worker.Pull("").Cursor

	response := f.dispatcher.Put(formatJobPath(job.ID)+"/fields/signature_required", testsupport.Object{"value": "true"})

	value := testsupport.Decode[api.FieldValue](response, http.StatusOK)
	testsupport.RequireEqual(t, f.worker.Pull(cursor).Jobs[0].FieldValues, []api.FieldValue{value})
}

func TestADispatchersValueMustFitTheOptionsAndTheMaximumLength(t *testing.T) {
	f := startFixture(t)
	f.defineField("outcome", api.FieldTypePicklist, "Repaired")
	f.defineField("serial", api.FieldTypeText)
	f.server.Exec(`UPDATE field_definitions SET max_length = 4 WHERE key = 'serial'`)
	path := formatJobPath(f.company.CreateJob(f.worker).ID) + "/fields/"

	f.dispatcher.Put(path+"outcome", testsupport.Object{"value": "Replaced"}).RequireInvalidField("outcome")
	f.dispatcher.Put(path+"serial", testsupport.Object{"value": "12345"}).RequireInvalidField("serial")
}

func TestANewPostcodeReplacesTheCoordinatesOfTheOldOne(t *testing.T) {
	f := startFixture(t)
	rows := []postcodes.Row{{Country: "US", Code: "02108", Town: "Boston", Lat: 42.36, Lng: -71.06}}
	testsupport.RequireNoError(t, f.server.Store.ImportPostcodes(t.Context(), rows))
	job := f.company.CreateJob(f.worker, testsupport.Object{"postcode": "90210", "lat": 34.09, "lng": -118.41})

	testsupport.RequireEqual(t, f.company.UpdateJob(job.ID, testsupport.Object{"postcode": "90210"}).Lat, new(34.09))
	testsupport.RequireEqual(t, f.company.UpdateJob(job.ID, testsupport.Object{"postcode": "02108"}).Lat, new(42.36))
	testsupport.RequireEqual(t, f.company.UpdateJob(job.ID, testsupport.Object{"postcode": "00000"}).Lat, nil)
}
