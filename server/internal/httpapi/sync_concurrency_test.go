package httpapi_test

import (
	"context"
	"errors"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

// replica is the job versions that a phone has after following its cursor.
type replica struct {
	phone    *testsupport.Client
	cursor   string
	versions map[uuid.UUID]int
}

func newReplica(phone *testsupport.Client) *replica {
	return &replica{phone: phone, versions: map[uuid.UUID]int{}}
}

func (r *replica) pull() *replica {
	page := r.phone.Pull(r.cursor)
	for _, job := range page.Jobs {
		r.versions[job.ID] = job.Version
	}
	for _, jobID := range page.RemovedJobIds {
		delete(r.versions, jobID)
	}
	r.cursor = page.Cursor
	return r
}

func TestATransactionThatCommitsAfterALaterOneIsDeliveredByTheNextPull(t *testing.T) {
	f := startFixture(t)
	slowJob, fastJob := f.company.CreateJob(f.worker), f.company.CreateJob(f.worker)
	cursor := f.worker.Pull("").Cursor
	unlock := f.server.LockTable("progress_reports")
	var slowRequest sync.WaitGroup
	slowRequest.Go(func() {
		f.dispatcher.Post(formatJobPath(slowJob.ID)+"/notes", testsupport.Object{"note": "Slow"}).RequireStatus(http.StatusCreated)
	})
	f.server.WaitForBlockedQuery()

	f.company.UpdateJob(fastJob.ID, testsupport.Object{"description": "Fast"})
	pageBetweenCommits := f.worker.Pull(cursor)
	unlock()
	slowRequest.Wait()

	testsupport.RequireEqual(t, listPulledJobIDs(pageBetweenCommits), []uuid.UUID{fastJob.ID})
	testsupport.RequireEqual(t, listPulledJobIDs(f.worker.Pull(pageBetweenCommits.Cursor)), []uuid.UUID{slowJob.ID})
}

func TestADispatchersWriteThatIsCancelledDuringALockWaitIsNotStored(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	unlock := f.server.LockTable("progress_reports")
	ctx, cancel := context.WithCancel(t.Context())
	var request errgroup.Group
	request.Go(func() error {
		_, err := f.server.Store.CreateNote(ctx, f.dispatcher.Actor(), job.ID, "Timed out")
		return err
	})
	f.server.WaitForBlockedQuery()

	cancel()
	err := request.Wait()
	unlock()

	testsupport.RequireEqual(t, errors.Is(err, context.Canceled), true)
	testsupport.RequireEqual(t, f.worker.Pull("").Jobs[0].Reports, job.Reports)
}

func TestTheCursorLosesNoJobUnderConcurrentWriters(t *testing.T) {
	const writerCount, jobsPerWriter = 8, 20
	f := startFixture(t)
	jobIDs := make([]uuid.UUID, writerCount*jobsPerWriter)
	for index := range jobIDs {
		jobIDs[index] = f.company.CreateJob(nil).ID
	}
	phone := newReplica(f.worker.WithServer(f.server.StartPeer())).pull()

	// Each job changes once, so no later change can hide a lost one.
	pullDuring([]*replica{phone}, func() {
		runConcurrently(writerCount, func(writer int) {
			for _, jobID := range jobIDs[writer*jobsPerWriter:][:jobsPerWriter] {
				f.company.UpdateJob(jobID, testsupport.Object{"assigneeId": f.worker.ID})
			}
		})
	})

	testsupport.RequireEqual(t, len(phone.pull().versions), len(jobIDs))
}

func TestPhonesConvergeUnderConcurrentReassignmentsAndPushes(t *testing.T) {
	f := startFixture(t)
	workers := []*testsupport.Client{f.worker, f.company.CreateWorker(), f.company.CreateWorker()}
	jobIDs := make([]uuid.UUID, 6)
	for index := range jobIDs {
		jobIDs[index] = f.company.CreateJob(workers[index%len(workers)]).ID
	}
	phones := mapSlice(workers, newReplica)

	pullDuring(phones, func() {
		runConcurrently(8, func(writer int) {
			random := rand.New(rand.NewPCG(1, uint64(writer)))
			for range 10 {
				worker := workers[random.IntN(len(workers))]
				f.company.UpdateJob(jobIDs[random.IntN(len(jobIDs))], testsupport.Object{"assigneeId": worker.ID})
				entries := mapSlice(random.Perm(len(jobIDs)), func(index int) testsupport.Object {
					return testsupport.BuildNoteEntry(jobIDs[index], "Note")
				})
				worker.Push(append(entries, buildJobCreateEntry(uuid.New()))...)
				f.company.CreateJob(worker)
			}
		})
	})

	for _, phone := range phones {
		testsupport.RequireEqual(t, phone.pull().versions, newReplica(phone.phone).pull().versions)
	}
}

func TestTwoOrganizationsThatRaceForAJobIDGetOneAcceptance(t *testing.T) {
	f := startFixture(t)
	workers := []*testsupport.Client{f.worker, f.server.CreateCompany().CreateWorker()}

	for range 10 {
		jobID := uuid.New()
		var acceptedCount atomic.Int32
		runConcurrently(len(workers), func(index int) {
			if workers[index].Push(buildJobCreateEntry(jobID))[0].Result == api.OutboxResultResultAccepted {
				acceptedCount.Add(1)
			}
		})

		testsupport.RequireEqual(t, acceptedCount.Load(), 1)
	}
}

// pullDuring lets each replica pull continuously until write returns.
func pullDuring(replicas []*replica, write func()) {
	var isFinished atomic.Bool
	var pullers sync.WaitGroup
	for _, replica := range replicas {
		pullers.Go(func() {
			for !isFinished.Load() {
				replica.pull()
			}
		})
	}
	write()
	isFinished.Store(true)
	pullers.Wait()
}
