package httpapi_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strings"
	"testing"

	"fielddispatch/internal/testsupport"
)

func TestExportHoldsTheFilteredJobsInLocalTime(t *testing.T) {
	f := startFixture(t)
	f.company.CreateJob(f.worker, testsupport.Object{"postcode": "02108"})
	f.company.CreateJob(nil)

	response := f.dispatcher.Get("/dispatch/job-exports?assigneeId=" + f.worker.ID.String()).RequireStatus(http.StatusOK)

	_, rows, _ := strings.Cut(string(response.Body), "\r\n")
	testsupport.RequireEqual(t, rows,
		"J-1001,Assigned,Sam Lee,,,12 Pier Road,,'02108,,,Replace the tap,2027-03-15 10:00,60,Wes Worker,"+f.worker.Username+",\r\n")
	testsupport.RequireEqual(t, strings.HasPrefix(response.Header.Get("Content-Disposition"), `attachment; filename="jobs-`), true)
}

func TestExportWritesEachJobOfSeveralPagesOnce(t *testing.T) {
	f := startFixture(t)
	const jobCount = 4001
	f.insertFillerJobs(jobCount)

	for _, query := range []string{"", "q=filler"} {
		body := f.dispatcher.Get("/dispatch/job-exports?" + query).RequireStatus(http.StatusOK).Body
		records, err := csv.NewReader(bytes.NewReader(body)).ReadAll()
		testsupport.RequireNoError(t, err)

		jobNumbers := map[string]bool{}
		for _, record := range records[1:] {
			jobNumbers[record[0]] = true
		}
		testsupport.RequireEqual(t, []int{len(records) - 1, len(jobNumbers)}, []int{jobCount, jobCount})
	}
}
