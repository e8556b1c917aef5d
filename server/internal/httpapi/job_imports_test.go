package httpapi_test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

const twoJobFile = "Customer;Address;Start;Worker\nAsh;1 Main St;2027-03-15 09:00;Wes Worker\nBirch;2 Main St;2027-03-15 11:00;\n"

func (f fixture) postJobFile(query, content string) testsupport.Response {
	return f.dispatcher.DoRaw(http.MethodPost, "/dispatch/job-imports?"+query, "text/csv", strings.NewReader(content))
}

func (f fixture) importJobFile(query, content string) api.JobImport {
	return testsupport.Decode[api.JobImport](f.postJobFile(query, content), http.StatusOK)
}

func requireImportCounts(t *testing.T, result api.JobImport, expectedNewCount, expectedDuplicateCount int) {
	t.Helper()
	if result.NewCount != expectedNewCount || result.DuplicateCount != expectedDuplicateCount {
		t.Fatalf("result = %+v, expected %d new and %d duplicates", result, expectedNewCount, expectedDuplicateCount)
	}
}

func TestImportCreatesJobsAndDeliversThemToTheirWorkers(t *testing.T) {
	f := startFixture(t)
	cursor := f.worker.Pull("").Cursor

	result := f.importJobFile("", twoJobFile)

	testsupport.RequireEqual(t, result.IsImported, true)
	testsupport.RequireEqual(t, getCustomerNames(f.listJobs("q=main").Jobs), []string{"Birch", "Ash"})
	pulledJobs := f.worker.Pull(cursor).Jobs
	testsupport.RequireEqual(t, len(pulledJobs), 1)
	testsupport.RequireEqual(t, pulledJobs[0].ScheduledStart.Format("15:04Z07:00"), "13:00Z")
}

func TestImportPreviewCreatesNothing(t *testing.T) {
	f := startFixture(t)

	result := f.importJobFile("isPreview=true", twoJobFile)

	requireImportCounts(t, result, 2, 0)
	testsupport.RequireEqual(t, result.Rows[0].AssigneeName, new("Wes Worker"))
	testsupport.RequireEqual(t, f.listJobs("").Jobs, []api.JobSummary{})
}

func TestImportCreatesNothingIfOneRowIsInvalid(t *testing.T) {
	f := startFixture(t)

	result := f.importJobFile("", twoJobFile+"Cedar;;2027-03-15 12:00;\n")

	testsupport.RequireEqual(t, result.Errors, []api.JobImportError{{Row: 4, Column: "Address", Message: "This cell must not be blank."}})
	testsupport.RequireEqual(t, result.IsImported, false)
	testsupport.RequireEqual(t, f.listJobs("").Jobs, []api.JobSummary{})
}

func TestImportWaitsForTheDateOrder(t *testing.T) {
	f := startFixture(t)
	const content = "Customer,Address,Start\nAsh,1 Main St,03/04/2027 09:00"

	testsupport.RequireEqual(t, f.importJobFile("", content).IsImported, false)
	f.importJobFile("dateOrder=day_first", content)

	testsupport.RequireEqual(t, getCustomerNames(f.listJobs("from=2027-04-03&to=2027-04-03").Jobs), []string{"Ash"})
}

func TestImportSkipsARowWhoseJobWasEditedSince(t *testing.T) {
	f := startFixture(t)
	f.importJobFile("", twoJobFile)
	f.company.UpdateJob(f.listJobs("").Jobs[0].ID, testsupport.Object{"scheduledStart": "2027-04-01T14:00:00Z", "customerName": "Birch Ltd"})

	requireImportCounts(t, f.importJobFile("", twoJobFile+"Cedar;3 Main St;2027-03-15 12:00;\n"), 1, 2)
}

func TestImportSkipsARepeatedRowButNotASecondWorkersRow(t *testing.T) {
	f := startFixture(t)
	f.company.CreateAccount("June Li", api.RoleWorker)
	const content = twoJobFile + "ASH;1  Main St;2027-03-15 9:00 AM;Wes Worker\nAsh;1 Main St;2027-03-15 09:00;June Li\n"

	requireImportCounts(t, f.importJobFile("", content), 3, 1)
	requireImportCounts(t, f.importJobFile("", content), 0, 4)
}

func TestConcurrentImportsOfOneFileCreateItsJobsOnce(t *testing.T) {
	f := startFixture(t)

	var imports sync.WaitGroup
	for range 5 {
		imports.Go(func() { f.importJobFile("", twoJobFile) })
	}
	imports.Wait()

	testsupport.RequireEqual(t, getCustomerNames(f.listJobs("").Jobs), []string{"Birch", "Ash"})
}

func TestImportIgnoresTheImportsOfAnotherOrganization(t *testing.T) {
	f := startFixture(t)
	const content = "Customer,Address,Start\nAsh,1 Main St,2027-03-15 09:00"
	f.importJobFile("", content)
	f.dispatcher = f.server.CreateCompany().Dispatcher

	requireImportCounts(t, f.importJobFile("", content), 1, 0)
}

func TestImportRefusesAFileOver20MiB(t *testing.T) {
	f := startFixture(t)
	f.dispatcher = f.dispatcher.WithHeader("Expect", "100-continue")

	problem := f.postJobFile("", strings.Repeat("\n", 20<<20+1)).RequireProblem(domain.CodeTooLarge)

	testsupport.RequireEqual(t, strings.Contains(problem.Detail, "20 MiB"), true)
}

func TestImportOfAnExportFindsOnlyDuplicates(t *testing.T) {
	f := startFixture(t)
	f.company.CreateJob(f.worker, testsupport.Object{"customerName": "=Ash", "scheduledStart": "2027-03-15T14:00:42Z"})
	f.company.CreateJob(nil, testsupport.Object{"description": "Two\r\nlines "})

	exported := f.dispatcher.Get("/dispatch/job-exports").RequireStatus(http.StatusOK)

	requireImportCounts(t, f.importJobFile("", string(exported.Body)), 0, 2)
}

func TestImportTakesCoordinatesFromThePostcodeTable(t *testing.T) {
	f := startPostcodeFixture(t, "US")
	expected := lookUpPostcode(f.dispatcher, "10115")

	f.importJobFile("", "Customer,Address,Start,ZIP\nAsh,1 Main St,2027-03-15 09:00,10115")

	testsupport.RequireEqual(t, f.listJobs("").Jobs[0].Lat, &expected.Lat)
}

func TestAPhoneRaisesAJobWhileAnImportIsRunning(t *testing.T) {
	f := startFixture(t)
	otherWorker := f.company.CreateAccount("Olive Other", api.RoleWorker)
	// The import's last statement needs this row, so it blocks after it has inserted its jobs.
	blocker, err := f.server.Store.Pool().Begin(t.Context())
	testsupport.RequireNoError(t, err)
	unblock := sync.OnceFunc(func() { testsupport.RequireNoError(t, blocker.Rollback(context.Background())) })
	defer unblock()
	_, err = blocker.Exec(t.Context(), `SELECT FROM sync_counters WHERE worker_id = $1 FOR UPDATE`, f.worker.ID)
	testsupport.RequireNoError(t, err)
	var requests sync.WaitGroup
	requests.Go(func() { f.importJobFile("", twoJobFile) })
	f.server.WaitForBlockedQuery()

	requests.Go(func() { otherWorker.RequireAccepted(buildJobCreateEntry(uuid.New())) })

	testsupport.WaitUntil(t, "the phone's job exists", func() bool { return len(f.listJobs("").Jobs) == 1 })
	unblock()
	requests.Wait()
	numbers := mapSlice(f.listJobs("").Jobs, func(job api.JobSummary) string { return job.Number })
	testsupport.RequireEqual(t, slices.Sorted(slices.Values(numbers)), []string{"J-1001", "J-1002", "J-1003"})
}
