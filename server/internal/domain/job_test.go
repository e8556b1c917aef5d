package domain_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

func TestWorkerTransitionsMatchTheTableSharedWithTheApp(t *testing.T) {
	type transition struct{ From, To api.JobStatus }
	var table struct {
		Statuses          []api.JobStatus
		WorkerTransitions []transition
	}
	content, err := os.ReadFile("../../../testdata/status-transitions.json")
	if err != nil {
		t.Fatal(err)
	}
	if err := json.Unmarshal(content, &table); err != nil || len(table.Statuses) == 0 {
		t.Fatalf("the table has no statuses: %v", err)
	}

	for _, from := range table.Statuses {
		for _, to := range table.Statuses {
			expected := slices.Contains(table.WorkerTransitions, transition{from, to})
			if actual := domain.IsWorkerTransition(from, to); actual != expected {
				t.Errorf("IsWorkerTransition(%s, %s) = %t, expected %t", from, to, actual, expected)
			}
		}
	}
}
