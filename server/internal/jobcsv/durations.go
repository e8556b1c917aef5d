package jobcsv

import (
	"math"
	"regexp"
	"strings"
)

const (
	// minUnitlessMinutes is the smallest number that is read as minutes when neither cell nor header has a unit.
	// A smaller one is more likely to mean hours.
	minUnitlessMinutes = 10
	amountGroup        = `(\d{0,5}[.,]\d+|\d{1,6})`
	// minuteGroup excludes separators, since 1,440 and 1.440 could be grouped or decimal.
	minuteGroup = `(\d{1,6})(?:[.,]00?)?`
)

var (
	amountPattern       = regexp.MustCompile(`^` + amountGroup + `$`)
	minuteCountPattern  = regexp.MustCompile(`^` + minuteGroup + `$`)
	clockPeriodPattern  = regexp.MustCompile(`^(\d{1,3}):([0-5]\d)(?::00)?(?: ?(?:h|hrs?|hours?))?$`)
	unitDurationPattern = regexp.MustCompile(`^(?:pt?)?(?:` + amountGroup + ` ?(?:d|days?),? ?t?)?` +
		`(?:` + amountGroup + ` ?(?:h|hrs?|hours?)\.?,? ?(?:and )?)?(?:` + minuteGroup + ` ?(?:m|mins?|minutes?)?\.?)?$`)
	hourHeaderPattern = regexp.MustCompile(`(?:hours|hrs?|durationh)$`)
)

// parseDuration returns cell in minutes. A bare number takes its unit from header.
func parseDuration(cell, header string) (int, bool) {
	text := normalizeSpelling(cell)
	if amountPattern.MatchString(text) {
		return parseUnitlessDuration(text, normalizeHeader(header))
	}
	if match := clockPeriodPattern.FindStringSubmatch(text); match != nil {
		return parseDigits(match[1])*60 + parseDigits(match[2]), true
	}
	match := unitDurationPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	minutes := parseDecimal("0"+match[1])*minutesPerDay + parseDecimal("0"+match[2])*60
	return int(math.Round(minutes)) + parseDigits(match[3]), true
}

func parseUnitlessDuration(text, normalizedHeader string) (int, bool) {
	if hourHeaderPattern.MatchString(normalizedHeader) {
		return int(math.Round(parseDecimal(text) * 60)), true
	}
	match := minuteCountPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	minutes := parseDigits(match[1])
	return minutes, minutes >= minUnitlessMinutes || strings.Contains(normalizedHeader, "min")
}
