// Package filestore stores the image files of photos and signatures, and the receipts of sent emails.
package filestore

import (
	"context"
	"errors"
	"io"
)

// ErrNotFound means that the store is reachable and has no file with the key.
var ErrNotFound = errors.New("file not found")

// Store is a key-value store of files. A key is a slash-separated relative path.
type Store interface {
	// Put stores content under key and replaces any file with that key.
	Put(ctx context.Context, key, contentType string, content io.ReadSeeker) error
	// Get opens the file with key, or returns an error that wraps ErrNotFound. The caller closes the reader.
	Get(ctx context.Context, key string) (io.ReadCloser, error)
}
