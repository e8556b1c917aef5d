// Package money calculates and formats amounts, which are integers in a currency's minor unit.
package money

import (
	"github.com/shopspring/decimal"

	"fielddispatch/internal/api"
)

// Totals are the sums of a document's lines.
type Totals struct {
	Subtotal int64
	Tax      int64
	Total    int64
}

// CalculateLine returns the net amount and the tax of a validated line. Tax applies to the rounded amount,
// and both round a half up.
func CalculateLine(line api.LineItem) (amount, tax int64) {
	net := decimal.RequireFromString(line.Quantity).Mul(decimal.NewFromInt(line.UnitPriceCents)).Round(0)
	taxRate := decimal.RequireFromString(line.TaxRatePct).Shift(-2)
	return net.IntPart(), net.Mul(taxRate).Round(0).IntPart()
}

// CalculateTotals sums validated lines.
func CalculateTotals(lines []api.LineItem) Totals {
	var totals Totals
	for _, line := range lines {
		amount, tax := CalculateLine(line)
		totals.Subtotal += amount
		totals.Tax += tax
	}
	totals.Total = totals.Subtotal + totals.Tax
	return totals
}
