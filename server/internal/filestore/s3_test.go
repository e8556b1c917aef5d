package filestore_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"fielddispatch/internal/filestore"
	"fielddispatch/internal/filestore/filestoretest"
)

const bucketName = "field-dispatch"

func createS3Store(t *testing.T, handler http.Handler) *filestore.S3Store {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return filestore.NewS3Store(filestore.S3Config{
		Endpoint: server.URL, Bucket: bucketName, AccessKeyID: "configured-key", SecretAccessKey: "secret",
	})
}

func TestS3StoreContract(t *testing.T) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		t.Fatal(err)
	}

	filestoretest.RunContractTests(t, createS3Store(t, gofakes3.New(backend).Server()))
}

func TestS3StoreDoesNotReportAMissingBucketAsAMissingFile(t *testing.T) {
	store := createS3Store(t, gofakes3.New(s3mem.New()).Server())

	_, err := store.Get(t.Context(), "org/job/photo.jpg")

	if err == nil || errors.Is(err, filestore.ErrNotFound) {
		t.Errorf("error = %v, expected an error other than ErrNotFound", err)
	}
}

func TestS3StorePutFailsWhileTheServiceIsUnavailable(t *testing.T) {
	store := createS3Store(t, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusServiceUnavailable)
	}))

	if err := store.Put(t.Context(), "photo.jpg", "image/jpeg", strings.NewReader("content")); err == nil {
		t.Error("Put succeeded, expected an error")
	}
}

func TestS3StoreIgnoresCredentialsInTheEnvironment(t *testing.T) {
	t.Setenv("AWS_ACCESS_KEY_ID", "environment-key")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "environment-secret")
	authorizations := make(chan string, 1)
	store := createS3Store(t, http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		authorizations <- r.Header.Get("Authorization")
	}))

	if err := store.Put(t.Context(), "photo.jpg", "image/jpeg", strings.NewReader("content")); err != nil {
		t.Fatal(err)
	}

	if authorization := <-authorizations; !strings.Contains(authorization, "Credential=configured-key/") {
		t.Errorf("Authorization = %q, expected the configured key", authorization)
	}
}
