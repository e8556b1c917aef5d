package store

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"fielddispatch/internal/domain"
)

// assignJobNumbers gives jobs the organization's next numbers. The counter stays locked until db's transaction ends.
func assignJobNumbers(ctx context.Context, db querier, orgID uuid.UUID, jobs []*domain.JobState) error {
	if len(jobs) == 0 {
		return nil
	}
	previousNumber, err := queryOne(ctx, db, getValueTarget[int], `
		UPDATE job_number_counters SET last_number = last_number + $2 WHERE org_id = $1
		RETURNING last_number - $2`, orgID, len(jobs))
	if err != nil {
		return err
	}
	for index, job := range jobs {
		job.Number = "J-" + strconv.Itoa(previousNumber+index+1)
	}
	return nil
}
