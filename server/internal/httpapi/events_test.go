package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

const closeCodeUnauthenticated = 4401

func TestAnAssignmentOnOneInstanceReachesSocketsOnAnother(t *testing.T) {
	f := startFixture(t)
	peer := f.server.StartPeer()
	phone, console := f.worker.WithServer(peer).OpenEvents(), f.dispatcher.WithServer(peer).OpenEvents()

	job := f.company.CreateJob(f.worker)

	testsupport.RequireEqual(t, phone.ReadEvent(), api.Event{Type: api.EventTypeSync})
	testsupport.RequireEqual(t, len(f.worker.WithServer(peer).Pull("").Jobs), 1)
	testsupport.RequireEqual(t, console.WaitForEvent(api.EventTypeJob).JobID, &job.ID)
}

func TestAFormerAssigneeIsToldToSync(t *testing.T) {
	f := startFixture(t)
	phone := f.worker.OpenEvents()
	job := f.company.CreateJob(f.worker)
	phone.WaitForEvent(api.EventTypeSync)

	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": nil})

	testsupport.RequireEqual(t, phone.ReadEvent().Type, api.EventTypeSync)
}

func TestADispatcherGetsNoEventOfAnotherOrganization(t *testing.T) {
	f := startFixture(t)
	console := f.dispatcher.OpenEvents()

	f.server.CreateCompany().CreateJob(nil)
	ownJob := f.company.CreateJob(nil)

	testsupport.RequireEqual(t, console.WaitForEvent(api.EventTypeJob).JobID, &ownJob.ID)
}

func TestDispatchersHearOfAConfirmationAndOfARejectedChange(t *testing.T) {
	f := startFixture(t)
	console := f.dispatcher.OpenEvents()
	job := f.company.CreateJob(f.worker)
	console.WaitForEvent(api.EventTypeJob)

	f.worker.Pull(f.worker.Pull("").Cursor)
	console.WaitForEvent(api.EventTypeJob)
	testsupport.RequireEqual(t, f.company.GetJob(job.ID).IsOnPhone, true)

	f.worker.RequireRejected(buildFieldEntry(job.ID, "undefined", "1", time.Now()), api.RejectionReasonInvalid)
	testsupport.RequireEqual(t, console.WaitForEvent(api.EventTypeJob).JobID, &job.ID)
}

func TestASocketWithoutAValidTokenIsClosed(t *testing.T) {
	f := startFixture(t)

	for _, frame := range []string{`{"accessToken":"invalid"}`, `not JSON`} {
		socket, _ := f.server.NewClient().DialEvents()
		testsupport.RequireNoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(frame)))

		testsupport.RequireEqual(t, socket.WaitForClose(), closeCodeUnauthenticated)
	}
}

func TestDeactivationDisconnectsASocketOnAnotherInstance(t *testing.T) {
	f := startFixture(t)
	phone := f.worker.WithServer(f.server.StartPeer()).OpenEvents()

	f.deactivate(f.worker).RequireStatus(http.StatusOK)

	testsupport.RequireEqual(t, phone.WaitForClose(), closeCodeUnauthenticated)
}

func TestRotatingTheEpochTellsEveryClientToSync(t *testing.T) {
	f := startFixture(t)
	phone := f.worker.OpenEvents()

	testsupport.RequireNoError(t, f.server.Store.RotateSyncEpoch(t.Context()))

	testsupport.RequireEqual(t, phone.ReadEvent().Type, api.EventTypeSync)
}

func TestAPlainRequestForEventsIsMalformed(t *testing.T) {
	f := startFixture(t)

	f.worker.Get("/events").RequireProblem(domain.CodeMalformed)
}
