package httpapi_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/imagefile/imagetest"
	"fielddispatch/internal/testsupport"
)

// testUpload is a multipart request, which a test can change and send repeatedly.
type testUpload struct {
	t       *testing.T
	id      uuid.UUID
	path    string
	fields  map[string]string
	content []byte
}

func buildPhotoUpload(t *testing.T, jobID uuid.UUID) testUpload {
	id := uuid.New()
	fields := map[string]string{"id": id.String()}
	return testUpload{t, id, "/jobs/" + jobID.String() + "/photos", fields, imagetest.CreateJPEG(t, 32, 16)}
}

func buildSignatureUpload(t *testing.T, jobID uuid.UUID) testUpload {
	id := uuid.New()
	fields := map[string]string{"id": id.String(), "signerName": "Sam Lee"}
	return testUpload{t, id, "/jobs/" + jobID.String() + "/signature", fields, imagetest.CreatePNG(t, 32, 16)}
}

// encode names every file "photo.jpg", whatever its content.
func (u testUpload) encode() (contentType string, body []byte) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	filePart, err := writer.CreateFormFile("file", "photo.jpg")
	testsupport.RequireNoError(u.t, err)
	_, err = filePart.Write(u.content)
	testsupport.RequireNoError(u.t, err)
	for name, value := range u.fields {
		testsupport.RequireNoError(u.t, writer.WriteField(name, value))
	}
	testsupport.RequireNoError(u.t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

func (u testUpload) send(client *testsupport.Client) testsupport.Response {
	contentType, body := u.encode()
	return client.DoRaw(http.MethodPost, u.path, contentType, bytes.NewReader(body))
}

func (u testUpload) requirePhoto(client *testsupport.Client) api.Photo {
	return testsupport.Decode[api.Photo](u.send(client), http.StatusCreated)
}

func (u testUpload) requireSignature(client *testsupport.Client) api.Signature {
	return testsupport.Decode[api.Signature](u.send(client), http.StatusCreated)
}

func uploadPhotos(t *testing.T, client *testsupport.Client, jobID uuid.UUID, count int) []api.Photo {
	photos := make([]api.Photo, count)
	for index := range photos {
		photos[index] = buildPhotoUpload(t, jobID).requirePhoto(client)
	}
	return photos
}
