package store

import (
	"context"
	"math"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const (
	newestDocumentFirst = `ORDER BY issued_at DESC, id DESC`
	// documentScanRows bounds the first step of a search.
	documentScanRows = 2000
	// maxSearchTermLength is the longest prefix that build_prefix_terms stores.
	maxSearchTermLength = 12
)

// documentQuery is the filter of the document list, as SQL over the table documents.
type documentQuery struct {
	condition string
	args      pgx.NamedArgs
}

// ListDocuments returns a page of issued documents, newest first, and the organization's outstanding totals.
func (s *Store) ListDocuments(ctx context.Context, orgID uuid.UUID, params api.ListDocumentsParams) (api.DocumentPage, error) {
	var page api.DocumentPage
	pageSize := domain.GetOrDefault(params.Limit, domain.DefaultPageSize)
	query, err := buildDocumentQuery(orgID, params)
	if err != nil {
		return page, err
	}
	err = s.read(ctx, func(tx pgx.Tx) error {
		documentIDs, err := findDocumentIDs(ctx, tx, query, domain.GetOrDefault(params.Q, ""), pageSize+1)
		if err != nil {
			return err
		}
		if page.Documents, err = getDocumentSummaries(ctx, tx, orgID, documentIDs); err != nil {
			return err
		}
		page.Outstanding, err = getOutstandingTotals(ctx, tx, orgID)
		return err
	})
	if len(page.Documents) > pageSize {
		page.Documents = page.Documents[:pageSize]
		last := page.Documents[pageSize-1]
		page.NextCursor = new(domain.PageCursor{Time: last.IssuedAt, ID: last.ID}.Encode())
	}
	return page, err
}

func buildDocumentQuery(orgID uuid.UUID, params api.ListDocumentsParams) (documentQuery, error) {
	cursor, err := domain.ParsePageCursor(params.Cursor)
	conditions := []string{`org_id = @org_id`, `issued_at IS NOT NULL`}
	args := pgx.NamedArgs{"org_id": orgID, "kind": params.Kind, "payment_state": params.PaymentState}
	if params.Kind != nil {
		conditions = append(conditions, `kind = @kind`)
	}
	if params.PaymentState != nil {
		conditions = append(conditions, `payment_state = @payment_state`)
	}
	if params.PaymentState != nil && domain.GetOrDefault(params.Kind, "") == api.DocumentKindQuote {
		// A quote has no payment state, and without this the query would scan every quote to find that out.
		conditions = append(conditions, `false`)
	}
	if cursor != nil {
		conditions = append(conditions, `(issued_at, id) < (@cursor_time, @cursor_id)`)
		args["cursor_time"], args["cursor_id"] = cursor.Time, cursor.ID
	}
	return documentQuery{condition: strings.Join(conditions, " AND "), args: args}, err
}

func findDocumentIDs(ctx context.Context, db querier, query documentQuery, searchText string, limit int) ([]uuid.UUID, error) {
	query.args["limit"] = limit
	if domain.IsBlank(searchText) {
		return queryAll(ctx, db, getValueTarget[uuid.UUID],
			`SELECT id FROM documents WHERE `+query.condition+` `+newestDocumentFirst+` LIMIT @limit`, customPlan, query.args)
	}
	terms, err := queryOne(ctx, db, getValueTarget[[]string],
		`SELECT ARRAY(SELECT left(unnest(split_search_words($1)), $2))`, searchText, maxSearchTermLength)
	if err != nil || len(terms) == 0 {
		return nil, err
	}
	query.args["terms"] = terms
	documentIDs, err := scanNewestDocuments(ctx, db, query)
	if err != nil || len(documentIDs) == limit {
		return documentIDs, err
	}
	return searchDocumentPeriods(ctx, db, query)
}

// scanNewestDocuments fills the page for frequent terms, whose matches the index would return in great number.
func scanNewestDocuments(ctx context.Context, db querier, query documentQuery) ([]uuid.UUID, error) {
	query.args["scan_limit"] = documentScanRows
	return queryAll(ctx, db, getValueTarget[uuid.UUID], `
		SELECT id FROM (
			SELECT id, issued_at, search_terms FROM documents WHERE `+query.condition+` `+newestDocumentFirst+` LIMIT @scan_limit
		) AS newest
		WHERE search_terms @> @terms `+newestDocumentFirst+` LIMIT @limit`, customPlan, query.args)
}

// searchDocumentPeriods probes the index period by period, newest first, and stops once the page is full.
// OFFSET 0 keeps the other conditions out of the probe, so that the planner has no other index to choose.
func searchDocumentPeriods(ctx context.Context, db querier, query documentQuery) ([]uuid.UUID, error) {
	return queryAll(ctx, db, getValueTarget[uuid.UUID], `
		SELECT id
		FROM generate_series(
			(SELECT get_search_period(max(issued_at)) FROM documents WHERE `+query.condition+`),
			(SELECT get_search_period(min(issued_at)) FROM documents WHERE `+query.condition+`),
			-1
		) WITH ORDINALITY AS periods (period, period_rank), LATERAL (
			SELECT org_id, id, issued_at, kind, payment_state FROM documents
			WHERE search_terms @> (@terms::text[] || (@org_id::uuid || '/' || period)) OFFSET 0
		) AS matches
		WHERE `+query.condition+`
		ORDER BY period_rank, issued_at DESC, id DESC LIMIT @limit`, customPlan, query.args)
}

func getDocumentSummaries(ctx context.Context, db querier, orgID uuid.UUID, documentIDs []uuid.UUID) ([]api.DocumentSummary, error) {
	getTargets := func(summary *api.DocumentSummary) []any {
		return []any{
			&summary.ID, &summary.JobID, &summary.JobNumber, &summary.CustomerName, &summary.AuthorName, &summary.Kind,
			&summary.Number, &summary.OriginalNumber, &summary.State, &summary.Currency, &summary.Total, &summary.IssuedAt,
			&summary.RecipientEmail, &summary.EmailState, &summary.PaymentState, &summary.NeedsReview,
		}
	}
	return queryAll(ctx, db, getTargets, `
		SELECT id, job_id, (SELECT number FROM jobs WHERE jobs.id = job_id), customer ->> 'name',
			(SELECT display_name FROM workers WHERE workers.id = author_id), kind,
			number, original_number, state, currency, total, issued_at,
			recipient_email, email_state, payment_state, needs_review
		FROM documents WHERE org_id = $1 AND id = ANY($2) `+newestDocumentFirst, customPlan, orgID, documentIDs)
}

func getOutstandingTotals(ctx context.Context, db querier, orgID uuid.UUID) ([]api.OutstandingTotal, error) {
	getTargets := func(total *api.OutstandingTotal) []any {
		return []any{&total.Currency, &total.Total, &total.InvoiceCount}
	}
	return queryAll(ctx, db, getTargets, `
		SELECT currency, least(total, $2::bigint)::bigint, invoice_count FROM outstanding_totals
		WHERE org_id = $1 AND invoice_count > 0 ORDER BY currency`, orgID, int64(math.MaxInt64))
}
