// Package filestoretest holds the tests that every filestore.Store passes.
package filestoretest

import (
	"errors"
	"io"
	"strings"
	"testing"

	"fielddispatch/internal/filestore"
)

// RunContractTests runs the Store contract against store, which must be empty.
func RunContractTests(t *testing.T, store filestore.Store) {
	t.Helper()

	t.Run("Get returns the content of Put", func(t *testing.T) {
		putFile(t, store, "org/job/first.jpg", "\xff\xd8\x00content")

		if actual := readFile(t, store, "org/job/first.jpg"); actual != "\xff\xd8\x00content" {
			t.Errorf("content = %q, expected the stored bytes", actual)
		}
	})

	t.Run("Put replaces a file with the same key", func(t *testing.T) {
		putFile(t, store, "org/job/second.jpg", "the longer old content")
		putFile(t, store, "org/job/second.jpg", "new")

		if actual := readFile(t, store, "org/job/second.jpg"); actual != "new" {
			t.Errorf("content = %q, expected %q", actual, "new")
		}
	})

	t.Run("Get of an unknown key returns ErrNotFound", func(t *testing.T) {
		if _, err := store.Get(t.Context(), "org/job/unknown.jpg"); !errors.Is(err, filestore.ErrNotFound) {
			t.Errorf("error = %v, expected ErrNotFound", err)
		}
	})
}

func putFile(t *testing.T, store filestore.Store, key, content string) {
	t.Helper()
	if err := store.Put(t.Context(), key, "image/jpeg", strings.NewReader(content)); err != nil {
		t.Fatal(err)
	}
}

func readFile(t *testing.T, store filestore.Store, key string) string {
	t.Helper()
	file, err := store.Get(t.Context(), key)
	if err != nil {
		t.Fatal(err)
	}
	content, err := io.ReadAll(file)
	if err = errors.Join(err, file.Close()); err != nil {
		t.Fatal(err)
	}
	return string(content)
}
