package store

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"fielddispatch/internal/domain"
	"fielddispatch/migrations"
)

// Migrate applies the pending migrations of the task queue and of the schema.
func (s *Store) Migrate(ctx context.Context) error {
	if err := s.migrateTaskQueue(ctx); err != nil {
		return fmt.Errorf("migrate the task queue: %w", err)
	}
	if err := s.migrateSchema(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("migrate the schema: %w", err)
	}
	return nil
}

// CheckSchema returns an error unless the database answers and has every migration of this release.
// A later migration passes even while it runs, so that an upgrade takes no instance out of service.
func (s *Store) CheckSchema(ctx context.Context) error {
	requiredVersion, err := migrations.GetLatestVersion()
	if err != nil {
		return err
	}
	isMigrated, err := queryOne(ctx, s.pool, getValueTarget[bool],
		`SELECT EXISTS (SELECT FROM schema_migrations WHERE version > $1 OR version = $1 AND NOT dirty)`, requiredVersion)
	if (err == nil && !isMigrated) || hasSQLState(err, pgerrcode.UndefinedTable) {
		return domain.Errorf(domain.CodeUnavailable, "the database lacks migration %d; run fielddispatch migrate", requiredVersion)
	}
	return err
}

func (s *Store) migrateTaskQueue(ctx context.Context) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(s.pool), nil)
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}

func (s *Store) migrateSchema() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	database := stdlib.OpenDBFromPool(s.pool)
	defer database.Close()
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	return migrator.Up()
}
