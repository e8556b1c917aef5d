package httpapi_test

import (
	"net/http"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

func (f fixture) getBoard(date string) api.Board {
	return testsupport.Decode[api.Board](f.dispatcher.Get("/dispatch/board?date="+date), http.StatusOK)
}

func TestBoardHoldsTheJobsThatOverlapTheOrganizationsDay(t *testing.T) {
	f := startFixture(t)
	// In New York this day runs for 23 hours, from 05:00Z to 04:00Z.
	f.company.CreateJob(f.worker, testsupport.Object{"customerName": "Week long", "scheduledStart": "2027-03-07T06:00:00Z", "durationMin": 10080})
	f.createNamedJob(f.worker, "Ends at midnight", "2027-03-14T04:00:00Z")
	f.createNamedJob(f.worker, "Overnight", "2027-03-14T04:30:00Z")
	f.createNamedJob(f.worker, "Last minute", "2027-03-15T03:59:00Z")
	f.createNamedJob(f.worker, "Next day", "2027-03-15T04:00:00Z")

	jobs := f.getBoard("2027-03-14").Jobs

	testsupport.RequireEqual(t, getCustomerNames(jobs), []string{"Week long", "Overnight", "Last minute"})
	testsupport.RequireEqual(t, jobs[0].JobDelivery, api.JobDelivery{AssigneeName: &f.worker.DisplayName})
}

func TestBoardListsTheActiveUnassignedJobsOfAnyDay(t *testing.T) {
	f := startFixture(t)
	f.createNamedJob(nil, "Later", "2027-06-01T14:00:00Z")
	f.createNamedJob(nil, "Today", "2027-03-14T14:00:00Z")
	f.company.UpdateJob(f.company.CreateJob(nil).ID, testsupport.Object{"status": "cancelled"})

	board := f.getBoard("2027-03-14")

	testsupport.RequireEqual(t, getCustomerNames(board.UnassignedJobs), []string{"Today", "Later"})
	testsupport.RequireEqual(t, board.Jobs, []api.JobSummary{})
	testsupport.RequireEqual(t, board.HasMoreUnassignedJobs, false)
}

func TestBoardSaysWhenItOmitsUnassignedJobs(t *testing.T) {
	f := startFixture(t)
	f.insertFillerJobs(201)

	board := f.getBoard("2027-03-14")

	testsupport.RequireEqual(t, len(board.UnassignedJobs), 200)
	testsupport.RequireEqual(t, board.HasMoreUnassignedJobs, true)
}
