package httpapi_test

import (
	"bytes"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/imagefile"
	"fielddispatch/internal/imagefile/imagetest"
	"fielddispatch/internal/testsupport"
)

func TestUploadedPhotoReachesTheOfficeWithItsTimeAndCaption(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	upload := buildPhotoUpload(t, job.ID)
	upload.fields["takenAt"], upload.fields["caption"] = "2026-03-15T10:05:00Z", " New valve "

	upload.requirePhoto(f.worker)

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Photos, []api.Photo{{
		ID: upload.id, JobID: job.ID, AuthorID: f.worker.ID, Caption: new("New valve"),
		TakenAt: time.Date(2026, 3, 15, 10, 5, 0, 0, time.UTC), RemotePath: new(upload.path + "/" + upload.id.String()),
	}})
}

func TestUploadIsDeliveredByTheNextPull(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	cursor := f.worker.Pull("").Cursor

	signature := buildSignatureUpload(t, job.ID).requireSignature(f.worker)

	testsupport.RequireEqual(t, f.worker.Pull(cursor).Jobs[0].Signatures, []api.Signature{signature})
}

func TestUploadTimeIsClampedToTheServerClock(t *testing.T) {
	f := startFixture(t)
	upload := buildSignatureUpload(t, f.company.CreateJob(f.worker).ID)
	upload.fields["signedAt"] = f.server.Now().Add(2 * time.Hour).Format(time.RFC3339)

	if signedAt := upload.requireSignature(f.worker).SignedAt; signedAt.After(f.server.Now()) {
		t.Errorf("signedAt = %v, expected a time that is not in the future", signedAt)
	}
}

func TestUploadedSignaturesAreAllKeptOldestFirst(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	first := buildSignatureUpload(t, job.ID).requireSignature(f.worker)
	f.server.AdvanceClock(time.Minute)
	second := buildSignatureUpload(t, job.ID).requireSignature(f.worker)

	testsupport.RequireEqual(t, f.company.GetJob(job.ID).Signatures, []api.Signature{first, second})
}

func TestUploadReplayChangesNothing(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	photoUpload, signatureUpload := buildPhotoUpload(t, job.ID), buildSignatureUpload(t, job.ID)
	photo, signature := photoUpload.requirePhoto(f.worker), signatureUpload.requireSignature(f.worker)
	expectedJob, expectedContent := f.company.GetJob(job.ID), photoUpload.content
	photoUpload.content = imagetest.CreateJPEG(t, 8, 8)

	testsupport.RequireEqual(t, photoUpload.requirePhoto(f.worker), photo)
	testsupport.RequireEqual(t, signatureUpload.requireSignature(f.worker), signature)

	testsupport.RequireEqual(t, f.company.GetJob(job.ID), expectedJob)
	testsupport.RequireEqual(t, f.dispatcher.Get(*photo.RemotePath).Body, expectedContent)
}

func TestUploadedPhotoIsStoredWithoutItsLocation(t *testing.T) {
	f := startFixture(t)
	upload := buildPhotoUpload(t, f.company.CreateJob(f.worker).ID)
	expectedContent := upload.content
	upload.content = imagetest.InsertJPEGEXIF(upload.content, imagetest.CreateEXIF(1))

	photo := upload.requirePhoto(f.worker)

	testsupport.RequireEqual(t, f.dispatcher.Get(*photo.RemotePath).Body, expectedContent)
}

func TestUploadToAClosedJobIsAccepted(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	f.company.UpdateJob(job.ID, testsupport.Object{"status": "cancelled"})

	buildSignatureUpload(t, job.ID).send(f.worker).RequireStatus(http.StatusCreated)
}

func TestUploadOfAFormerAssigneeIsAcceptedAboveTenPhotos(t *testing.T) {
	f := startFixture(t)
	job, newAssignee := f.company.CreateJob(f.worker), f.company.CreateWorker()
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": newAssignee.ID})
	uploadPhotos(t, newAssignee, job.ID, 10)

	buildPhotoUpload(t, job.ID).requirePhoto(f.worker)

	testsupport.RequireEqual(t, len(f.company.GetJob(job.ID).Photos), 11)
}

func TestUploadOverThePhotoLimitIsKeptWithItsFile(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	uploadPhotos(t, f.worker, job.ID, 10)
	upload := buildPhotoUpload(t, job.ID)
	upload.content = imagetest.CreateJPEG(t, 8, 8)

	upload.send(f.worker).RequireProblem(domain.CodePhotoLimit)

	rejected := f.company.GetJob(job.ID).RejectedChanges[0]
	testsupport.RequireEqual(t, rejected.Reason, api.RejectionReasonPhotoLimit)
	testsupport.RequireEqual(t, f.dispatcher.Get(*rejected.RemotePath).Body, upload.content)
}

func TestConcurrentUploadsRespectThePhotoLimit(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)

	var uploads sync.WaitGroup
	for range 14 {
		upload := buildPhotoUpload(t, job.ID)
		uploads.Go(func() { upload.send(f.worker) })
	}
	uploads.Wait()

	stored := f.company.GetJob(job.ID)
	testsupport.RequireEqual(t, []int{len(stored.Photos), len(stored.RejectedChanges)}, []int{10, 4})
}

func TestUploadToAJobThatWasNeverTheSendersIsKeptWithItsFile(t *testing.T) {
	f := startFixture(t)
	unassignedJob, foreignJob := f.company.CreateJob(nil), f.server.CreateCompany().CreateJob(nil)

	for _, jobID := range []uuid.UUID{uuid.New(), unassignedJob.ID, foreignJob.ID} {
		upload := buildSignatureUpload(t, jobID)
		upload.send(f.worker).RequireProblem(domain.CodeNotFound)

		testsupport.RequireEqual(t, f.dispatcher.Get("/dispatch/rejected-changes/"+upload.id.String()+"/file").Body, upload.content)
	}
}

func TestUploadThatIsAcceptedLaterIsNoLongerRejected(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(nil)
	upload := buildPhotoUpload(t, job.ID)
	upload.send(f.worker).RequireProblem(domain.CodeNotFound)
	f.company.UpdateJob(job.ID, testsupport.Object{"assigneeId": f.worker.ID})

	upload.requirePhoto(f.worker)

	testsupport.RequireEqual(t, len(f.company.GetJob(job.ID).RejectedChanges), 0)
}

func TestUploadWithInvalidContentIsKeptWithoutAFile(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	invalidContents := [][]byte{nil, []byte("<html></html>"), imagetest.CreatePNGHeader(50_000, 50_000), imagetest.CreateJPEG(t, 8, 8)}

	for index, content := range invalidContents {
		upload := buildSignatureUpload(t, job.ID)
		upload.content = content
		upload.send(f.worker).RequireInvalidField("file")

		testsupport.RequireEqual(t, f.company.GetJob(job.ID).RejectedChanges[index].RemotePath, nil)
	}
}

func TestUploadRefusesInvalidTextParts(t *testing.T) {
	f := startFixture(t)
	job := f.company.CreateJob(f.worker)
	testCases := []struct {
		upload      testUpload
		name, value string
	}{
		{buildPhotoUpload(t, job.ID), "id", "7"},
		{buildPhotoUpload(t, job.ID), "takenAt", "yesterday"},
		{buildPhotoUpload(t, job.ID), "caption", strings.Repeat("🔧", 501)},
		{buildSignatureUpload(t, job.ID), "signerName", "  "},
		{buildSignatureUpload(t, job.ID), "signerName", "Sam\x00Lee"},
	}
	for _, testCase := range testCases {
		testCase.upload.fields[testCase.name] = testCase.value
		testCase.upload.send(f.worker).RequireInvalidField(testCase.name)
	}
}

func TestUploadOverTenMebibytesNamesTheLimit(t *testing.T) {
	f := startFixture(t)
	upload := buildPhotoUpload(t, f.company.CreateJob(f.worker).ID)
	upload.content = make([]byte, imagefile.MaxByteCount+1)

	problem := upload.send(f.worker).RequireProblem(domain.CodeTooLarge)

	testsupport.RequireEqual(t, problem.Detail, "file exceeds the limit of 10 MiB")
}

// A 422 would be final, and the phone would drop a photo that a proxy cut off.
func TestUploadWithATruncatedBodyIsMalformed(t *testing.T) {
	f := startFixture(t)
	upload := buildPhotoUpload(t, f.company.CreateJob(f.worker).ID)
	contentType, body := upload.encode()

	f.worker.DoRaw(http.MethodPost, upload.path, contentType, bytes.NewReader(body[:len(body)/2])).RequireProblem(domain.CodeMalformed)
}
