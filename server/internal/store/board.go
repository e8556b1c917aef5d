package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const maxBoardUnassignedJobs = 200

// GetBoard returns the assigned jobs that overlap the day from dayStart to dayEnd, and the first unassigned ones.
func (s *Store) GetBoard(ctx context.Context, orgID uuid.UUID, dayStart, dayEnd time.Time) (api.Board, error) {
	var board api.Board
	earliestStart := dayStart.Add(-domain.MaxJobDurationMin * time.Minute)
	err := s.read(ctx, func(tx pgx.Tx) (err error) {
		board.Jobs, err = queryAll(ctx, tx, getJobSummaryTargets, `
			SELECT `+jobSummaryColumns+` FROM jobs
			WHERE org_id = $1 AND assignee_id IS NOT NULL AND scheduled_start > $2 AND scheduled_start < $4
				AND scheduled_start + make_interval(mins => duration_min) > $3
			ORDER BY scheduled_start, id`, customPlan, orgID, earliestStart, dayStart, dayEnd)
		if err != nil {
			return err
		}
		board.UnassignedJobs, err = queryAll(ctx, tx, getJobSummaryTargets, `
			SELECT `+jobSummaryColumns+` FROM jobs
			WHERE org_id = $1 AND assignee_id IS NULL AND closed_at IS NULL
			ORDER BY scheduled_start, id LIMIT $2`, customPlan, orgID, maxBoardUnassignedJobs+1)
		return err
	})
	if len(board.UnassignedJobs) > maxBoardUnassignedJobs {
		board.UnassignedJobs, board.HasMoreUnassignedJobs = board.UnassignedJobs[:maxBoardUnassignedJobs], true
	}
	return board, err
}
