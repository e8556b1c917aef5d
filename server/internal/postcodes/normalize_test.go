package postcodes_test

import (
	"testing"

	"github.com/google/go-cmp/cmp"

	"fielddispatch/internal/postcodes"
)

func TestListLookupKeys(t *testing.T) {
	t.Parallel()
	cases := []struct {
		country, typedCode string
		expected           []string
	}{
		{"US", " 90210 ", []string{"90210"}},
		{"US", "02108", []string{"02108"}},
		{"US", "90210-1234", []string{"902101234", "90210"}},
		{"US", "902101", []string{"902101"}},
		{"GB", "sw1a 1aa", []string{"SW1A1AA", "SW1A"}},
		{"GB", "E16AN", []string{"E16AN", "E1"}},
		{"GB", "E1 6", []string{"E1"}},
		{"GB", "e16", []string{"E16"}},
		{"CA", "M5V3L9", []string{"M5V3L9", "M5V"}},
		{"NL", "1012 ab", []string{"1012AB", "1012"}},
		{"IE", "D6W X285", []string{"D6WX285", "D6W"}},
		{"SE", "114 55", []string{"11455"}},
		{"DE", "10115\x00", []string{"10115"}},
	}
	for _, testCase := range cases {
		actual := postcodes.ListLookupKeys(testCase.country, testCase.typedCode)
		if diff := cmp.Diff(testCase.expected, actual); diff != "" {
			t.Errorf("ListLookupKeys(%q, %q) (-expected +actual):\n%s", testCase.country, testCase.typedCode, diff)
		}
	}
}
