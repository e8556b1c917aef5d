package httpapi_test

import (
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

func TestPullDeliversAWholeJobAsTheDispatcherSeesIt(t *testing.T) {
	f := startFixture(t)
	socket := f.worker.OpenEvents()
	job := f.company.CreateJob(nil)
	job = f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": f.worker.ID})
	socket.WaitForEvent(api.EventTypeSync)

	page := f.worker.Pull("")

	testsupport.RequireEqual(t, page.Jobs, []api.Job{job.Job})
	f.worker.Pull(page.Cursor)
	testsupport.WaitUntil(t, "on phone", func() bool { return f.company.GetJob(job.ID).IsOnPhone })
}
