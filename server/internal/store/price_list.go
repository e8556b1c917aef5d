package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const priceListItemName = "price list item"

// ListPriceListItems returns the price list in alphabetical order.
func (s *Store) ListPriceListItems(ctx context.Context, orgID uuid.UUID) ([]api.PriceListItem, error) {
	return queryAll(ctx, s.pool, getPriceListItemTargets, selectPriceListItems, orgID)
}

// CreatePriceListItem adds an item to the price list.
func (s *Store) CreatePriceListItem(ctx context.Context, actor domain.Actor, create api.PriceListItemCreate) (api.PriceListItem, error) {
	item := api.PriceListItem{Description: create.Description, UnitPriceCents: create.UnitPriceCents, TaxRatePct: create.TaxRatePct}
	if err := domain.ValidatePriceListItem(item); err != nil {
		return item, err
	}
	err := s.write(ctx, actor, func(tx *writeTx) (err error) {
		tx.markOrganizationChanged()
		item, err = queryOne(ctx, tx, getPriceListItemTargets, `
			INSERT INTO price_list_items (org_id, description, unit_price_cents, tax_rate_pct) VALUES ($1, $2, $3, $4)
			RETURNING `+priceListItemColumns, actor.OrgID, item.Description, item.UnitPriceCents, item.TaxRatePct)
		return err
	})
	return item, err
}

// UpdatePriceListItem changes an item. Lines that were made from it keep their values.
func (s *Store) UpdatePriceListItem(ctx context.Context, actor domain.Actor, itemID uuid.UUID, update api.PriceListItemUpdate) (api.PriceListItem, error) {
	var item api.PriceListItem
	err := s.write(ctx, actor, func(tx *writeTx) error {
		stored, err := queryOne(ctx, tx, getPriceListItemTargets,
			`SELECT `+priceListItemColumns+` FROM price_list_items WHERE id = $1 AND org_id = $2 FOR UPDATE`, itemID, actor.OrgID)
		if err != nil {
			return mapNoRows(err, priceListItemName)
		}
		if item, err = domain.ApplyPriceListItemUpdate(stored, update); err != nil {
			return err
		}
		tx.markOrganizationChanged()
		item, err = queryOne(ctx, tx, getPriceListItemTargets, `
			UPDATE price_list_items SET description = $2, unit_price_cents = $3, tax_rate_pct = $4 WHERE id = $1
			RETURNING `+priceListItemColumns, itemID, item.Description, item.UnitPriceCents, item.TaxRatePct)
		return err
	})
	return item, err
}

// DeletePriceListItem removes an item from the price list.
func (s *Store) DeletePriceListItem(ctx context.Context, actor domain.Actor, itemID uuid.UUID) error {
	return s.write(ctx, actor, func(tx *writeTx) error {
		tx.markOrganizationChanged()
		_, err := queryOne(ctx, tx, getValueTarget[uuid.UUID],
			`DELETE FROM price_list_items WHERE id = $1 AND org_id = $2 RETURNING id`, itemID, actor.OrgID)
		return mapNoRows(err, priceListItemName)
	})
}
