package httpapi_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"sync/atomic"
	"testing"

	"fielddispatch/internal/app"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/filestore"
	"fielddispatch/internal/imagefile/imagetest"
	"fielddispatch/internal/testsupport"
)

// switchableFileStore fails while isDown is set.
type switchableFileStore struct {
	filestore.Store
	isDown atomic.Bool
}

var errFileStoreDown = errors.New("connection refused")

func (s *switchableFileStore) install(options *app.Options) {
	s.Store, options.Services.Files = options.Services.Files, s
}

func (s *switchableFileStore) Put(ctx context.Context, key, contentType string, content io.ReadSeeker) error {
	if s.isDown.Load() {
		return errFileStoreDown
	}
	return s.Store.Put(ctx, key, contentType, content)
}

func (s *switchableFileStore) Get(ctx context.Context, key string) (io.ReadCloser, error) {
	if s.isDown.Load() {
		return nil, errFileStoreDown
	}
	return s.Store.Get(ctx, key)
}

func TestUploadGets503WhileFileStorageIsDownAndSucceedsAfterwards(t *testing.T) {
	var files switchableFileStore
	f := startFixture(t, files.install)
	job := f.company.CreateJob(f.worker)
	upload := buildPhotoUpload(t, job.ID)

	files.isDown.Store(true)
	upload.send(f.worker).RequireProblem(domain.CodeUnavailable)
	testsupport.RequireEqual(t, f.company.GetJob(job.ID), job)

	files.isDown.Store(false)
	upload.send(f.worker).RequireStatus(http.StatusCreated)
}

func TestDownloadGets503WhileFileStorageIsDown(t *testing.T) {
	var files switchableFileStore
	f := startFixture(t, files.install)
	photo := buildPhotoUpload(t, f.company.CreateJob(f.worker).ID).requirePhoto(f.worker)

	files.isDown.Store(true)

	f.worker.Get(*photo.RemotePath).RequireProblem(domain.CodeUnavailable)
}

func TestDownloadHasTheTypeOfTheContentAndNotOfTheFileName(t *testing.T) {
	f := startFixture(t)
	upload := buildPhotoUpload(t, f.company.CreateJob(f.worker).ID)
	upload.content = imagetest.CreatePNG(t, 8, 8)

	response := f.worker.Get(*upload.requirePhoto(f.worker).RemotePath)

	testsupport.RequireEqual(t, response.Header.Get("Content-Type"), "image/png")
}

func TestDownloadIsLimitedToDispatchersTheAssigneeAndTheAuthor(t *testing.T) {
	f := startFixture(t)
	formerAssignee, assignee := f.company.CreateWorker(), f.company.CreateWorker()
	job := f.company.CreateJob(formerAssignee)
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": f.worker.ID})
	photo := buildPhotoUpload(t, job.ID).requirePhoto(f.worker)
	signature := buildSignatureUpload(t, job.ID).requireSignature(f.worker)
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": assignee.ID})
	outsiders := []*testsupport.Client{formerAssignee, f.company.CreateWorker(), f.server.CreateCompany().Dispatcher}

	for _, path := range []string{*photo.RemotePath, signature.RemotePath} {
		for _, reader := range []*testsupport.Client{f.dispatcher, assignee, f.worker} {
			reader.Get(path).RequireStatus(http.StatusOK)
		}
		for _, outsider := range outsiders {
			outsider.Get(path).RequireProblem(domain.CodeNotFound)
		}
	}
}

func TestDownloadOfAnotherOrganizationsRejectedFileIsNotFound(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(nil)
	buildPhotoUpload(t, job.ID).send(f.worker).RequireProblem(domain.CodeNotFound)
	path := *f.company.GetJob(job.ID).RejectedChanges[0].RemotePath

	f.server.CreateCompany().Dispatcher.Get(path).RequireProblem(domain.CodeNotFound)
}
