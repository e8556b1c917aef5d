package domain

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// ImportedJob is a valid row of an import. Assignee is nil for an unassigned job.
type ImportedJob struct {
	RowNumber int
	Details   api.JobDetails
	Assignee  *api.Worker
}

// GetAssigneeID returns nil for an unassigned job.
func (j ImportedJob) GetAssigneeID() *uuid.UUID {
	if j.Assignee == nil {
		return nil
	}
	return &j.Assignee.ID
}

// JobFingerprint is equal for two jobs with the same customer, address, description and start minute.
type JobFingerprint [sha256.Size]byte

// GetJobFingerprint ignores case and white space.
func GetJobFingerprint(details api.JobDetails) JobFingerprint {
	text := strings.Join([]string{details.CustomerName, details.Address, GetOrDefault(details.Description, "")}, "\x00")
	normalizedText := strings.Join(strings.Fields(strings.ToLower(text)), "")
	return sha256.Sum256(fmt.Appendf(nil, "%d %s", details.ScheduledStart.Unix()/60, normalizedText))
}

// ImportKey identifies a row across files. Rows that differ only in their assignee are one visit by several workers,
// and each is a job: Ordinal counts them from 0.
type ImportKey struct {
	Fingerprint JobFingerprint
	Ordinal     int
}

// Encode returns the form in which the key is stored.
func (k ImportKey) Encode() []byte {
	return fmt.Appendf(k.Fingerprint[:], "%d", k.Ordinal)
}

// ListImportKeys returns the key of each of jobs. A row that repeats an earlier one has the same key.
func ListImportKeys(jobs []ImportedJob) []ImportKey {
	keys := make([]ImportKey, len(jobs))
	assigneeIDs := map[JobFingerprint][]uuid.UUID{}
	for index, job := range jobs {
		fingerprint, assigneeID := GetJobFingerprint(job.Details), GetOrDefault(job.GetAssigneeID(), uuid.Nil)
		if !slices.Contains(assigneeIDs[fingerprint], assigneeID) {
			assigneeIDs[fingerprint] = append(assigneeIDs[fingerprint], assigneeID)
		}
		keys[index] = ImportKey{Fingerprint: fingerprint, Ordinal: slices.Index(assigneeIDs[fingerprint], assigneeID)}
	}
	return keys
}
