package httpapi_test

import (
	"net/http"
	"testing"

	"fielddispatch/internal/domain"
)

func TestAnInstanceIsNotReadyBeforeItsMigrationsAreApplied(t *testing.T) {
	for name, statement := range map[string]string{
		"never migrated":       `DROP TABLE schema_migrations`,
		"no migration":         `DELETE FROM schema_migrations`,
		"older schema":         `UPDATE schema_migrations SET version = version - 1`,
		"unfinished migration": `UPDATE schema_migrations SET dirty = true`,
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)

			f.server.Exec(statement)

			f.server.NewClient().Get("/readyz").RequireProblem(domain.CodeUnavailable)
		})
	}
}

func TestAnInstanceStaysReadyWhileALaterReleaseMigrates(t *testing.T) {
	f := startFixture(t)

	f.server.Exec(`UPDATE schema_migrations SET version = version + 1, dirty = true`)

	f.server.NewClient().Get("/readyz").RequireStatus(http.StatusOK)
}
