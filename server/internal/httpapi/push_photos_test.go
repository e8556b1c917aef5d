package httpapi_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func buildCaptionEntry(jobID, photoID uuid.UUID, caption any) testsupport.Object {
	payload := testsupport.Object{"jobId": jobID, "caption": caption}
	return testsupport.BuildEntry(api.OutboxEntityPhoto, api.OutboxOperationUpdate, photoID, payload)
}

func buildPhotoDeletionEntry(jobID, photoID uuid.UUID) testsupport.Object {
	return testsupport.BuildEntry(api.OutboxEntityPhoto, api.OutboxOperationDelete, photoID, testsupport.Object{"jobId": jobID})
}

func TestPhotoCaptionThatIsLastInTheBatchIsDelivered(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	expected := buildPhotoUpload(t, job.ID).requirePhoto(f.worker)
	cursor := f.worker.Pull("").Cursor

	f.worker.RequireAccepted(buildCaptionEntry(job.ID, expected.ID, "Old valve"), buildCaptionEntry(job.ID, expected.ID, "New valve"))

	expected.Caption = new("New valve")
	testsupport.RequireEqual(t, f.worker.Pull(cursor).Jobs[0].Photos, []api.Photo{expected})
}

func TestPhotoCaptionCanBeCleared(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	upload := buildPhotoUpload(t, job.ID)
	upload.fields["caption"] = "Old valve"
	upload.requirePhoto(f.worker)

	f.worker.RequireAccepted(buildCaptionEntry(job.ID, upload.id, nil))

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Photos[0].Caption, nil)
}

func TestPhotoCaptionThatOvertakesItsUploadIsKept(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	upload := buildPhotoUpload(t, job.ID)
	f.worker.RequireAccepted(buildCaptionEntry(job.ID, upload.id, "New valve"))
	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Photos[0].RemotePath, nil)

	photo := upload.requirePhoto(f.worker)

	testsupport.RequireEqual(t, photo.Caption, new("New valve"))
	testsupport.RequireEqual(t, f.dispatcher.Get(*photo.RemotePath).Body, upload.content)
}

func TestPhotoCaptionOverTheLimitIsRejected(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	f.worker.RequireRejected(buildCaptionEntry(job.ID, uuid.New(), strings.Repeat("x", 501)), api.RejectionReasonInvalid)
}

func TestPhotoCaptionOfARejectedUploadLeavesNoEmptyPhoto(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	uploadPhotos(t, f.worker, job.ID, 10)
	upload := buildPhotoUpload(t, job.ID)

	f.worker.RequireAccepted(buildCaptionEntry(job.ID, upload.id, "Before the rejection"))
	upload.send(f.worker).RequireProblem(domain.CodePhotoLimit)
	f.worker.RequireAccepted(buildCaptionEntry(job.ID, upload.id, "After the rejection"))

	testsupport.RequireEqual(t, len(f.company.GetJob(job.ID).Photos), 10)
}

func TestPhotoDeletionThatOvertakesItsUploadIsFinal(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	upload := buildPhotoUpload(t, job.ID)

	f.worker.RequireAccepted(buildPhotoDeletionEntry(job.ID, upload.id))
	upload.requirePhoto(f.worker)
	f.worker.RequireAccepted(buildCaptionEntry(job.ID, upload.id, "New valve"))

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Photos, []api.Photo{})
}

func TestPhotoDeletionStopsServingTheFile(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	photo := buildPhotoUpload(t, job.ID).requirePhoto(f.worker)

	f.worker.RequireAccepted(buildPhotoDeletionEntry(job.ID, photo.ID))

	f.dispatcher.Get(*photo.RemotePath).RequireProblem(domain.CodeNotFound)
}

func TestPhotoDeletionMakesRoomUnderTheLimit(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	photos := uploadPhotos(t, f.worker, job.ID, 10)

	f.worker.RequireAccepted(buildPhotoDeletionEntry(job.ID, photos[0].ID))
	added := buildPhotoUpload(t, job.ID).requirePhoto(f.worker)

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Photos[9], added)
}

func TestPhotoDeletionByAnotherWorkerIsRejected(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	photo := buildPhotoUpload(t, job.ID).requirePhoto(f.worker)

	f.company.CreateWorker().RequireRejected(buildPhotoDeletionEntry(job.ID, photo.ID), api.RejectionReasonNotFound)

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Photos, []api.Photo{photo})
}
