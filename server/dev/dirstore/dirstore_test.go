package dirstore_test

import (
	"path/filepath"
	"testing"

	"fielddispatch/dev/dirstore"
	"fielddispatch/internal/filestore/filestoretest"
)

func TestStoreContract(t *testing.T) {
	filestoretest.RunContractTests(t, dirstore.New(filepath.Join(t.TempDir(), "files")))
}
