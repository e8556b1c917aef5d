package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const selectOrganization = `SELECT ` + organizationColumns + ` FROM organizations WHERE id = $1`

// GetOrganization returns the organization's settings.
func (s *Store) GetOrganization(ctx context.Context, orgID uuid.UUID) (api.Organization, error) {
	organization, err := queryOne(ctx, s.pool, getOrganizationTargets, selectOrganization, orgID)
	organization.CanSendEmail = s.canSendEmail
	return organization, err
}

// UpdateOrganization changes the settings of the actor's organization.
func (s *Store) UpdateOrganization(ctx context.Context, actor domain.Actor, update api.OrganizationUpdate) (api.Organization, error) {
	var organization api.Organization
	err := s.write(ctx, actor, func(tx *writeTx) error {
		stored, err := queryOne(ctx, tx, getOrganizationTargets, selectOrganization+` FOR NO KEY UPDATE`, actor.OrgID)
		if err != nil {
			return err
		}
		updated, err := domain.ApplyOrganizationUpdate(stored, update)
		if err != nil {
			return err
		}
		tx.markOrganizationChanged()
		organization, err = queryOne(ctx, tx, getOrganizationTargets, `
			UPDATE organizations SET
				name = $2, country = $3, currency = $4, time_zone = $5, default_tax_rate_pct = $6, address = $7,
				phone = $8, tax_id = $9, payment_terms = $10, footer = $11, signature_required_default = $12
			WHERE id = $1 RETURNING `+organizationColumns,
			actor.OrgID, updated.Name, updated.Country, updated.Currency, updated.TimeZone, updated.DefaultTaxRatePct,
			updated.Address, updated.Phone, updated.TaxID, updated.PaymentTerms, updated.Footer, updated.SignatureRequiredDefault)
		return err
	})
	organization.CanSendEmail = s.canSendEmail
	return organization, err
}
