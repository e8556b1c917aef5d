package domain

import "fielddispatch/internal/api"

// ValidatePriceListItem checks that item can become a document's line.
func ValidatePriceListItem(item api.PriceListItem) error {
	var validator Validator
	validator.CheckRequiredText("description", item.Description, MaxShortTextLength)
	if item.TaxRatePct != nil {
		validator.CheckTaxRate("taxRatePct", *item.TaxRatePct)
	}
	return validator.Err()
}

// ApplyPriceListItemUpdate returns item with the properties of update, or their validation error.
func ApplyPriceListItemUpdate(item api.PriceListItem, update api.PriceListItemUpdate) (api.PriceListItem, error) {
	item.Description = GetOrDefault(update.Description, item.Description)
	item.UnitPriceCents = GetOrDefault(update.UnitPriceCents, item.UnitPriceCents)
	if update.TaxRatePct.IsNull() {
		item.TaxRatePct = nil
	} else if update.TaxRatePct.IsSpecified() {
		item.TaxRatePct = new(update.TaxRatePct.MustGet())
	}
	return item, ValidatePriceListItem(item)
}
