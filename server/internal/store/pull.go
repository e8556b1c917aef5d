package store

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

const (
	pullPageSize = 200
	// pullChunkSize is the number of jobs that Pull reads before it passes them on.
	pullChunkSize = 40
	// MaxPullChunkCount is the number of chunks in a full page.
	MaxPullChunkCount = (pullPageSize + pullChunkSize - 1) / pullChunkSize
	// closedJobWindow is how long a closed job stays in a full pull.
	closedJobWindow = 90 * 24 * time.Hour
)

// pullTxOptions reads in one snapshot.
var pullTxOptions = pgx.TxOptions{BeginQuery: `BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; ` + useCachedPlans}

// syncHeadColumns selects a SyncHead for a row of workers that has syncHeadJoins.
const (
	syncHeadColumns = `workers.id, (SELECT epoch FROM sync_epoch), sync_counters.value, organizations.data_version,
		workers.quote_sequence, workers.invoice_sequence`
	syncHeadJoins = `JOIN sync_counters ON sync_counters.worker_id = workers.id
		JOIN organizations ON organizations.id = workers.org_id`
)

func getSyncHeadTargets(head *domain.SyncHead) []any {
	return []any{
		&head.WorkerID, &head.Epoch, &head.Counter, &head.DataVersion,
		&head.DocumentSequences.Quote, &head.DocumentSequences.Invoice,
	}
}

type feedRow struct {
	jobID     uuid.UUID
	counter   int64
	isRemoved bool
}

// Pull returns the next page of the session's change feed after cursor.
// If cursor is at the head that authentication read, it makes no query.
//
// The page's jobs go to handleJobs instead, in chunks and in order, while PostgreSQL reads the next ones.
// handleJobs must not block, because Pull holds a connection.
func (s *Store) Pull(
	ctx context.Context, session domain.Session, cursor domain.Cursor, handleJobs func(jobs []api.Job),
) (api.SyncPage, error) {
	session.SyncHead.CanSendEmail = s.canSendEmail
	if cursor == session.SyncHead.EndCursor() {
		return s.createEmptyPage(session.SyncHead), nil
	}
	var page api.SyncPage
	err := pgx.BeginTxFunc(ctx, s.pool, pullTxOptions, func(tx pgx.Tx) (err error) {
		page, err = s.readPage(ctx, tx, session.Actor, cursor, handleJobs)
		return err
	})
	return page, err
}

func (s *Store) createEmptyPage(head domain.SyncHead) api.SyncPage {
	return api.SyncPage{
		Cursor:            head.EndCursor().String(),
		Epoch:             head.Epoch.String(),
		ServerTime:        s.now(),
		Jobs:              []api.Job{},
		RemovedJobIds:     []uuid.UUID{},
		DocumentSequences: head.DocumentSequences,
	}
}

// readPage reads the head again, because the counter and the rows must come from one snapshot.
func (s *Store) readPage(
	ctx context.Context, tx pgx.Tx, actor domain.Actor, cursor domain.Cursor, handleJobs func(jobs []api.Job),
) (api.SyncPage, error) {
	head, err := queryOne(ctx, tx, getSyncHeadTargets,
		`SELECT `+syncHeadColumns+` FROM workers `+syncHeadJoins+` WHERE workers.id = $1`, actor.WorkerID)
	if err != nil {
		return api.SyncPage{}, err
	}
	head.CanSendEmail = s.canSendEmail
	page := s.createEmptyPage(head)
	if !head.CanResume(cursor) {
		cursor, page.StartsFullSync = head.FullSyncCursor(), true
	}
	page.IsFullSync = page.StartsFullSync || cursor.IsFullSync()

	rows, err := s.readFeed(ctx, tx, cursor)
	if err != nil {
		return page, err
	}
	if len(rows) > pullPageSize {
		rows = rows[:pullPageSize]
		next := head.EndCursor()
		next.Counter, next.FullSyncCounter, next.HasMore = rows[len(rows)-1].counter, cursor.FullSyncCounter, true
		page.Cursor, page.HasMore = next.String(), true
	}
	var batch pgx.Batch
	if cursor.DataVersion != head.DataVersion || cursor.CanSendEmail != head.CanSendEmail {
		s.queueOrganizationData(&batch, actor.OrgID, &page)
	}
	var jobIDs []uuid.UUID
	jobIDs, page.RemovedJobIds = splitFeed(rows)
	for chunk := range slices.Chunk(jobIDs, pullChunkSize) {
		queueWholeJobs(&batch, actor.OrgID, chunk, handleJobs)
	}
	err = tx.SendBatch(ctx, &batch).Close()
	return page, err
}

// readFeed returns up to one row more than a page.
func (s *Store) readFeed(ctx context.Context, tx pgx.Tx, cursor domain.Cursor) ([]feedRow, error) {
	getTargets := func(row *feedRow) []any { return []any{&row.jobID, &row.counter, &row.isRemoved} }
	return queryAll(ctx, tx, getTargets, `
		SELECT job_id, change_counter, is_removed FROM job_assignments
		WHERE worker_id = $1 AND change_counter > $2 AND (
			change_counter > $3
			OR NOT is_removed AND (SELECT closed_at IS NULL OR closed_at > $4 FROM jobs WHERE jobs.id = job_id))
		ORDER BY change_counter LIMIT $5`,
		cursor.WorkerID, cursor.Counter, cursor.FullSyncCounter, s.now().Add(-closedJobWindow), pullPageSize+1)
}

func splitFeed(rows []feedRow) (changedJobIDs, removedJobIDs []uuid.UUID) {
	removedJobIDs = []uuid.UUID{}
	for _, row := range rows {
		if row.isRemoved {
			removedJobIDs = append(removedJobIDs, row.jobID)
		} else {
			changedJobIDs = append(changedJobIDs, row.jobID)
		}
	}
	return changedJobIDs, removedJobIDs
}

func (s *Store) queueOrganizationData(batch *pgx.Batch, orgID uuid.UUID, page *api.SyncPage) {
	definitions, items := []api.FieldDefinition{}, []api.PriceListItem{}
	page.FieldDefinitions, page.PriceListItems = &definitions, &items
	queueQuery(batch, getOrganizationTargets, func(organization api.Organization) {
		organization.CanSendEmail = s.canSendEmail
		page.Organization = &organization
	}, `SELECT `+organizationColumns+` FROM organizations WHERE id = $1`, orgID)
	queueQuery(batch, getFieldDefinitionTargets,
		func(definition api.FieldDefinition) { definitions = append(definitions, definition) }, selectFieldDefinitions, orgID)
	queueQuery(batch, getPriceListItemTargets,
		func(item api.PriceListItem) { items = append(items, item) }, selectPriceListItems, orgID)
}

// RotateSyncEpoch invalidates every cursor, so that each phone resends its accepted entries and pulls in full.
func (s *Store) RotateSyncEpoch(ctx context.Context) error {
	return s.write(ctx, domain.Actor{}, func(tx *writeTx) error {
		tx.queue(`UPDATE sync_epoch SET epoch = gen_random_uuid()`)
		tx.publish(events.NewSyncMessage(uuid.Nil))
		return nil
	})
}
