package postcodes_test

import (
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"golang.org/x/text/encoding/unicode"

	"fielddispatch/internal/postcodes"
)

const validLine = "GB\tZZ1\tMünster Green\tEngland\tENG\tShire\t\t\t\t51.5\t0\t"

func TestParseGeoNamesAcceptsFileVariants(t *testing.T) {
	t.Parallel()
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(validLine)
	if err != nil {
		t.Fatal(err)
	}
	expected := []postcodes.Row{{Country: "GB", Code: "ZZ1", Town: "Münster Green", Region: "England/Shire", Lat: 51.5}}
	for name, text := range map[string]string{
		"empty accuracy":        validLine + "\n",
		"stripped trailing tab": strings.TrimSuffix(validLine, "\t"),
		"byte order mark":       "\ufeff" + validLine,
		"UTF-16":                utf16Text,
		"CRLF and blank lines":  "\r\n" + validLine + "4\r\n\t\t\r\n",
		"stray spaces":          strings.Replace(validLine, "Münster Green", " Münster  Green ", 1),
	} {
		rows, rowErrors, err := postcodes.ParseGeoNames(strings.NewReader(text))
		if err != nil || len(rowErrors) > 0 {
			t.Errorf("%s: error %v, row errors %v", name, err, rowErrors)
		}
		if diff := cmp.Diff(expected, rows); diff != "" {
			t.Errorf("%s (-expected +actual):\n%s", name, diff)
		}
	}
}

func TestParseGeoNamesReportsInvalidRowsByLine(t *testing.T) {
	t.Parallel()
	cases := []struct{ oldText, newText, expected string }{
		{"\t", ",", "line 3: expected 12 tab-separated columns, found 1"},
		{"GB", "GBR", `line 3: country "GBR" is not a two-letter code`},
		{"ZZ1", "-", `line 3: postal code "" must have 1 to 20 letters or digits`},
		{"Münster Green", " ", "line 3: place name must have 1 to 180 characters"},
		{"ü", "\xfc", "line 3: not valid UTF-8 text; save the file as UTF-8"},
		{"ü", "\x00", "line 3: not valid UTF-8 text; save the file as UTF-8"},
		{"51.5", "91", `line 3: latitude "91" is not a decimal number from -90 to 90`},
		{"51.5", "NaN", `line 3: latitude "NaN" is not a decimal number from -90 to 90`},
		{"\t0\t", "\t0,5\t", `line 3: longitude "0,5" is not a decimal number from -180 to 180`},
	}
	for _, testCase := range cases {
		invalidLine := strings.ReplaceAll(validLine, testCase.oldText, testCase.newText)
		rows, rowErrors, err := postcodes.ParseGeoNames(strings.NewReader(validLine + "\n\n" + invalidLine + "\n" + validLine))
		if err != nil || len(rows) != 2 || len(rowErrors) != 1 || rowErrors[0].Error() != testCase.expected {
			t.Errorf("expected 2 rows and %q; got %d rows, %v, error %v", testCase.expected, len(rows), rowErrors, err)
		}
	}
}

func TestParseGeoNamesFailsOnAnOversizedLine(t *testing.T) {
	t.Parallel()
	_, _, err := postcodes.ParseGeoNames(strings.NewReader(validLine + "\n" + strings.Repeat("x", 1<<17)))
	if err == nil || !strings.HasPrefix(err.Error(), "read line 2:") {
		t.Errorf("expected an error that names line 2, got %v", err)
	}
}
