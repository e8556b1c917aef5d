package store

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

var (
	jobNumberPattern      = regexp.MustCompile(`^(?:J-?|#)(\d+)$`)
	documentNumberPattern = regexp.MustCompile(`^[IQ]-[A-Z\d]+(?:-\d+)+$`)
)

// JobFilter selects jobs of one organization. A zero property selects all.
type JobFilter struct {
	OrgID        uuid.UUID
	SearchText   string
	Statuses     []api.JobStatus
	AssigneeID   *uuid.UUID
	IsUnassigned bool
	// StartsFrom is inclusive and StartsBefore is exclusive.
	StartsFrom, StartsBefore *time.Time
}

// jobQuery is a JobFilter and a page cursor as SQL. It contains only the conditions in use, so each can have an index.
type jobQuery struct {
	// rangeConditions and assigneeConditions apply to both jobs and job_search; jobConditions only to jobs.
	rangeConditions, assigneeConditions, jobConditions []string
	// searchText is what remains for the full-text search.
	searchText string
	args       pgx.NamedArgs
}

func newJobQuery(filter JobFilter, cursor *domain.PageCursor) *jobQuery {
	query := &jobQuery{rangeConditions: []string{`org_id = @org_id`}, args: pgx.NamedArgs{
		"org_id":        filter.OrgID,
		"statuses":      filter.Statuses,
		"assignee_id":   filter.AssigneeID,
		"starts_from":   filter.StartsFrom,
		"starts_before": filter.StartsBefore,
	}}
	if filter.StartsFrom != nil {
		query.rangeConditions = append(query.rangeConditions, `scheduled_start >= @starts_from`)
	}
	if filter.StartsBefore != nil {
		query.rangeConditions = append(query.rangeConditions, `scheduled_start < @starts_before`)
	}
	if cursor != nil {
		query.rangeConditions = append(query.rangeConditions, `(scheduled_start, id) < (@cursor_start, @cursor_id)`)
		query.args["cursor_start"], query.args["cursor_id"] = cursor.Time, cursor.ID
	}
	if filter.AssigneeID != nil {
		query.assigneeConditions = append(query.assigneeConditions, `assignee_id = @assignee_id`)
	}
	if filter.IsUnassigned {
		query.assigneeConditions = append(query.assigneeConditions, `assignee_id IS NULL`)
	}
	query.addStatuses(filter.Statuses)
	query.addSearchText(strings.TrimSpace(filter.SearchText))
	return query
}

// addStatuses also adds the condition of a partial index that statuses implies, because status itself has no index.
func (q *jobQuery) addStatuses(statuses []api.JobStatus) {
	if len(statuses) == 0 {
		return
	}
	q.jobConditions = append(q.jobConditions, `status = ANY(@statuses::text[])`)
	switch {
	case slices.Contains(statuses, api.JobStatusCompleted):
	case slices.Contains(statuses, api.JobStatusCancelled):
		q.jobConditions = append(q.jobConditions, `completed_at IS NULL`)
	default:
		q.jobConditions = append(q.jobConditions, `closed_at IS NULL`)
	}
}

func (q *jobQuery) addSearchText(text string) {
	upperText := strings.ToUpper(text)
	switch match := jobNumberPattern.FindStringSubmatch(upperText); {
	case match != nil:
		q.jobConditions = append(q.jobConditions, `number = @number`)
		q.args["number"] = "J-" + match[1]
	case documentNumberPattern.MatchString(upperText):
		q.jobConditions = append(q.jobConditions, `id = ANY(ARRAY(
			SELECT job_id FROM documents
			WHERE documents.org_id = @org_id AND (documents.number = @number OR original_number = @number)))`)
		q.args["number"] = upperText
	default:
		q.searchText = text
	}
}

// getCondition returns the whole condition on jobs, except the full-text search.
func (q *jobQuery) getCondition() string {
	return joinConditions(q.rangeConditions, q.assigneeConditions, q.jobConditions)
}

func joinConditions(conditions ...[]string) string {
	return strings.Join(slices.Concat(conditions...), " AND ")
}
