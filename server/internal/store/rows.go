package store

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// A scanTargets function returns pointers to a record's fields, in the order of the matching column list.
type scanTargets[T any] func(record *T) []any

// forEachRow scans each row into a new record and passes it to handle.
func forEachRow[T any](rows pgx.Rows, getTargets scanTargets[T], handle func(record T)) error {
	var record, zero T
	_, err := pgx.ForEachRow(rows, getTargets(&record), func() error {
		handle(record)
		record = zero
		return nil
	})
	return err
}

// queryAll returns every row of a query, and an empty slice rather than nil.
func queryAll[T any](ctx context.Context, db querier, getTargets scanTargets[T], sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	records := []T{}
	err = forEachRow(rows, getTargets, func(record T) { records = append(records, record) })
	return records, err
}

// queryOne returns the first row of a query, or pgx.ErrNoRows.
func queryOne[T any](ctx context.Context, db querier, getTargets scanTargets[T], sql string, args ...any) (T, error) {
	var record T
	err := db.QueryRow(ctx, sql, args...).Scan(getTargets(&record)...)
	return record, err
}

// queueQuery adds a query to batch. handle receives each row when the batch is sent.
func queueQuery[T any](batch *pgx.Batch, getTargets scanTargets[T], handle func(record T), sql string, args ...any) {
	batch.Queue(sql, args...).Query(func(rows pgx.Rows) error { return forEachRow(rows, getTargets, handle) })
}

// afterLastQuery calls done once the latest query that queueQuery added to batch has delivered its rows.
func afterLastQuery(batch *pgx.Batch, done func()) {
	query := batch.QueuedQueries[batch.Len()-1]
	readRows := query.Fn
	query.Fn = func(results pgx.BatchResults) error {
		if err := readRows(results); err != nil {
			return err
		}
		done()
		return nil
	}
}

// getValueTarget is the scanTargets function of a query with one column.
func getValueTarget[T any](value *T) []any {
	return []any{value}
}
