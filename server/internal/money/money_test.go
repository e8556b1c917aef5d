package money_test

import (
	"encoding/json"
	"io/fs"
	"os"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/money"
)

func readSharedCases[T any](t *testing.T, name string) T {
	t.Helper()
	data, err := fs.ReadFile(os.DirFS("../../../testdata"), name)
	if err != nil {
		t.Fatal(err)
	}
	var cases T
	if err := json.Unmarshal(data, &cases); err != nil {
		t.Fatal(err)
	}
	return cases
}

func TestCalculateTotalsMatchesTheSharedCases(t *testing.T) {
	t.Parallel()
	type totalsCase struct {
		Name      string
		LineItems []api.LineItem
		Expected  money.Totals
	}
	for _, testCase := range readSharedCases[[]totalsCase](t, "document-totals.json") {
		if actual := money.CalculateTotals(testCase.LineItems); actual != testCase.Expected {
			t.Errorf("%s: totals = %+v, expected %+v", testCase.Name, actual, testCase.Expected)
		}
	}
}

func TestGetMinorUnitDigitsMatchesTheSharedCases(t *testing.T) {
	t.Parallel()
	for currency, expected := range readSharedCases[map[string]int32](t, "currency-minor-units.json") {
		if actual := money.GetMinorUnitDigits(currency); actual != expected {
			t.Errorf("%s: digits = %d, expected %d", currency, actual, expected)
		}
	}
}

func TestFormatAmount(t *testing.T) {
	t.Parallel()
	cases := []struct {
		minorUnits         int64
		currency, expected string
	}{
		{5, "USD", "0.05 USD"},
		{11900, "USD", "119.00 USD"},
		{4500, "JPY", "4,500 JPY"},
		{4500, "KWD", "4.500 KWD"},
		{3999959960000399, "USD", "39,999,599,600,003.99 USD"},
	}
	for _, testCase := range cases {
		if actual := money.FormatAmount(testCase.minorUnits, testCase.currency); actual != testCase.expected {
			t.Errorf("FormatAmount(%d) = %q, expected %q", testCase.minorUnits, actual, testCase.expected)
		}
	}
}
