package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// CreateOrganization creates an organization with its signature_required field, and returns its first dispatcher.
func (s *Store) CreateOrganization(ctx context.Context, organization domain.OrganizationCreate, dispatcher NewAccount) (api.Worker, error) {
	var worker api.Worker
	orgID := uuid.New()
	err := s.write(ctx, domain.Actor{OrgID: orgID}, func(tx *writeTx) (err error) {
		tx.queue(`INSERT INTO organizations (id, name, country, currency, time_zone) VALUES ($1, $2, $3, $4, $5)`,
			orgID, organization.Name, organization.Country, organization.Currency, organization.TimeZone)
		tx.queue(`INSERT INTO job_number_counters (org_id) VALUES ($1)`, orgID)
		tx.queue(`INSERT INTO field_definitions (org_id, key, label, type) VALUES ($1, $2, 'Signature required', 'checkbox')`,
			orgID, domain.SignatureRequiredKey)
		if err := tx.flush(ctx); err != nil {
			return err
		}
		worker, err = tx.insertWorker(ctx, dispatcher)
		return err
	})
	return worker, err
}
