package testsupport

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

// waitTimeout only bounds a failing test; nothing is asserted about durations.
const waitTimeout = 30 * time.Second

// RequireNoError stops the test if err is not nil.
func RequireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

// RequireEqual stops the test with a diff if the values differ.
func RequireEqual[T any](t testing.TB, actual, expected T, options ...cmp.Option) {
	t.Helper()
	if diff := cmp.Diff(expected, actual, options...); diff != "" {
		t.Fatalf("values differ (-expected +actual):\n%s", diff)
	}
}

// WaitUntil polls until isMet returns true, and stops the test if it never does.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout while waiting until %s", description)
		}
	}
}
