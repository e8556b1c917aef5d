package domain

import (
	"fmt"
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"fielddispatch/internal/api"
)

// Limits of a document's lines. They keep the largest total under 2^53, so JavaScript holds it exactly.
const (
	MaxLineItemCount  = 200
	MaxQuantity       = 99_999
	MaxUnitPriceCents = 99_999_999
	MaxTaxRatePct     = 100
)

// decimalPattern admits no sign and no exponent, and at most 3 significant decimal places.
var decimalPattern = regexp.MustCompile(`^\d{1,10}(\.\d{1,3}0{0,10})?$`)

// CheckTaxRate checks a percentage in decimal notation.
func (v *Validator) CheckTaxRate(field, rate string) {
	v.Check(isDecimalUpTo(rate, MaxTaxRatePct), field, "must be a decimal from 0 to %d with at most 3 decimal places", MaxTaxRatePct)
}

func (v *Validator) checkLineItems(lines []api.LineItem) {
	if len(lines) > MaxLineItemCount {
		v.Check(false, "lineItems", "must have at most %d lines", MaxLineItemCount)
		return
	}
	for index, line := range lines {
		path := fmt.Sprintf("lineItems.%d.", index)
		v.CheckRequiredText(path+"description", line.Description, MaxShortTextLength)
		isQuantityValid := isDecimalUpTo(line.Quantity, MaxQuantity) && !decimal.RequireFromString(line.Quantity).IsZero()
		v.Check(isQuantityValid, path+"quantity", "must be a decimal over 0 and up to %d with at most 3 decimal places", MaxQuantity)
		isPriceValid := line.UnitPriceCents >= 0 && line.UnitPriceCents <= MaxUnitPriceCents
		v.Check(isPriceValid, path+"unitPriceCents", "must be between 0 and %d", MaxUnitPriceCents)
		v.CheckTaxRate(path+"taxRatePct", line.TaxRatePct)
	}
}

func isDecimalUpTo(text string, maximum int64) bool {
	return decimalPattern.MatchString(text) && decimal.RequireFromString(text).LessThanOrEqual(decimal.NewFromInt(maximum))
}

// normalizeLineItems returns validated lines as the store returns them: with ids, and without trailing zeros.
func normalizeLineItems(lines []api.LineItem) []api.LineItem {
	normalized := make([]api.LineItem, len(lines))
	for index, line := range lines {
		if line.ID == uuid.Nil {
			line.ID = uuid.New()
		}
		line.Quantity = decimal.RequireFromString(line.Quantity).String()
		line.TaxRatePct = decimal.RequireFromString(line.TaxRatePct).String()
		normalized[index] = line
	}
	return normalized
}

// areLineItemsEqual compares normalized lines as the customer reads them, without their ids.
func areLineItemsEqual(first, second []api.LineItem) bool {
	return slices.EqualFunc(first, second, func(firstLine, secondLine api.LineItem) bool {
		firstLine.ID = secondLine.ID
		return firstLine == secondLine
	})
}
