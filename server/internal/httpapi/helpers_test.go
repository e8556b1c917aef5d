package httpapi_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/app"
	"fielddispatch/internal/testsupport"
)

// fixture is a server with one company and one worker.
type fixture struct {
	server     *testsupport.Server
	company    *testsupport.Company
	dispatcher *testsupport.Client
	worker     *testsupport.Client
}

// startFixture marks the test as parallel and starts its fixture.
func startFixture(t *testing.T, configure ...func(options *app.Options)) fixture {
	t.Helper()
	t.Parallel()
	server := testsupport.StartServer(t, configure...)
	company := server.CreateCompany()
	return fixture{server: server, company: company, dispatcher: company.Dispatcher, worker: company.CreateWorker()}
}

func (f fixture) defineField(key string, fieldType api.FieldType, options ...string) {
	f.server.Exec(`INSERT INTO field_definitions (org_id, key, label, type, options) VALUES ($1, $2, $2, $3, $4)`,
		f.company.ID, key, fieldType, append([]string{}, options...))
}

func formatJobPath(jobID uuid.UUID) string {
	return "/dispatch/jobs/" + jobID.String()
}

func buildFieldEntry(jobID uuid.UUID, key string, value any, updatedAt time.Time) testsupport.Object {
	payload := testsupport.Object{"jobId": jobID, "fieldKey": key, "value": value, "updatedAt": updatedAt}
	return testsupport.BuildEntry(api.OutboxEntityFieldValue, api.OutboxOperationUpdate, jobID, payload)
}

func buildJobCreateEntry(jobID uuid.UUID, overrides ...testsupport.Object) testsupport.Object {
	return testsupport.BuildEntry(api.OutboxEntityJob, api.OutboxOperationCreate, jobID, testsupport.BuildJobDetails(overrides...))
}

func findFieldValue(job api.DispatchJob, key string) api.FieldValue {
	index := slices.IndexFunc(job.FieldValues, func(value api.FieldValue) bool { return value.FieldKey == key })
	if index < 0 {
		return api.FieldValue{}
	}
	return job.FieldValues[index]
}

func mapSlice[T, U any](values []T, convert func(T) U) []U {
	converted := make([]U, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

func listPulledJobIDs(page api.SyncPage) []uuid.UUID {
	return mapSlice(page.Jobs, func(job api.Job) uuid.UUID { return job.ID })
}

func listNotes(job api.DispatchJob) []string {
	return mapSlice(job.Reports, func(report api.ProgressReport) string { return report.Note })
}

// runConcurrently calls run with each index below count, all at once.
func runConcurrently(count int, run func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { run(index) })
	}
	group.Wait()
}

func formatWorkerPath(account *testsupport.Client) string {
	return "/dispatch/workers/" + account.ID.String()
}
