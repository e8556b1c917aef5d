// Package postcodes parses GeoNames postal code files and normalizes postcodes for lookup.
package postcodes

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	zipPlusFourPattern = regexp.MustCompile(`^(\d{5})\d{4}$`)
	outwardCodePattern = regexp.MustCompile(`^([A-Z]{1,2}\d[A-Z\d]?)\d[A-Z]{2}$`)
)

// areaPatterns holds the countries for which GeoNames lists only the area part of a postcode. Each pattern matches
// a whole normalized postcode and captures that part.
var areaPatterns = map[string]*regexp.Regexp{
	"CA": regexp.MustCompile(`^([A-Z]\d[A-Z])\d[A-Z]\d$`),
	"GB": outwardCodePattern,
	"GG": outwardCodePattern,
	"IE": regexp.MustCompile(`^([A-Z]\d[\dW])[A-Z\d]{4}$`),
	"IM": outwardCodePattern,
	"JE": outwardCodePattern,
	"NL": regexp.MustCompile(`^(\d{4})[A-Z]{2}$`),
	"PR": zipPlusFourPattern,
	"US": zipPlusFourPattern,
}

// Normalize returns the letters and digits of code in upper case, which is how codes are stored.
func Normalize(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, code)
}

// ListLookupKeys returns the stored codes that can match a typed postcode in country, most specific first.
func ListLookupKeys(country, typedCode string) []string {
	code := Normalize(typedCode)
	if pattern, ok := areaPatterns[country]; ok {
		if match := pattern.FindStringSubmatch(code); match != nil {
			return []string{code, match[1]}
		}
		// The incomplete "E1 6" belongs to the area E1, not E16.
		if parts := strings.Fields(typedCode); pattern == outwardCodePattern && len(parts) > 1 {
			return []string{Normalize(parts[0])}
		}
	}
	return []string{code}
}
