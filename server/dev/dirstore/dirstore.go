// Package dirstore is the development server's filestore.Store, on a local directory.
package dirstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"fielddispatch/internal/filestore"
)

// Store keeps each file at its key's path below one directory.
type Store struct {
	directory string
}

// New returns a Store in directory, which the first Put creates.
func New(directory string) *Store {
	return &Store{directory: directory}
}

// Put implements filestore.Store. It renames a temporary file, so a concurrent Get never reads a partial one.
func (s *Store) Put(_ context.Context, key, _ string, content io.ReadSeeker) error {
	path := filepath.Join(s.directory, filepath.FromSlash(key))
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return fmt.Errorf("create directory for %q: %w", key, err)
	}
	temporaryFile, err := os.CreateTemp(filepath.Dir(path), "*.partial")
	if err != nil {
		return fmt.Errorf("create temporary file for %q: %w", key, err)
	}
	_, err = io.Copy(temporaryFile, content)
	if err = errors.Join(err, temporaryFile.Close()); err != nil {
		return fmt.Errorf("write %q: %w", key, errors.Join(err, os.Remove(temporaryFile.Name())))
	}
	return os.Rename(temporaryFile.Name(), path)
}

// Get implements filestore.Store.
func (s *Store) Get(_ context.Context, key string) (io.ReadCloser, error) {
	file, err := os.OpenInRoot(s.directory, filepath.FromSlash(key))
	if errors.Is(err, fs.ErrNotExist) {
		err = filestore.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open %q: %w", key, err)
	}
	return file, nil
}
