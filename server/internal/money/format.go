package money

import (
	"strings"

	"github.com/shopspring/decimal"
)

const digitGroupSize = 3

// GetMinorUnitDigits returns the ISO 4217 exponent of a currency: 2 for USD, 0 for JPY, 3 for KWD.
// The app has the same table; testdata/currency-minor-units.json tests both.
func GetMinorUnitDigits(currency string) int32 {
	switch currency {
	case "BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "UYI", "VND", "VUV", "XAF", "XOF", "XPF":
		return 0
	case "BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND":
		return 3
	default:
		return 2
	}
}

// FormatAmount formats a non-negative amount in English notation, such as "1,250.00 USD".
// The currency code is used because the reader's locale is unknown and "$" is ambiguous.
func FormatAmount(minorUnits int64, currency string) string {
	digitCount := GetMinorUnitDigits(currency)
	integerPart, fraction, hasFraction := strings.Cut(decimal.New(minorUnits, -digitCount).StringFixed(digitCount), ".")
	for index := len(integerPart) - digitGroupSize; index > 0; index -= digitGroupSize {
		integerPart = integerPart[:index] + "," + integerPart[index:]
	}
	if hasFraction {
		return integerPart + "." + fraction + " " + currency
	}
	return integerPart + " " + currency
}
