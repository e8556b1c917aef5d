package jobcsv

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"
)

const minutesPerDay = 24 * 60

var (
	clockPattern = regexp.MustCompile(
		`^(\d{1,2})(?:[:.h]?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?|h)?(?: ?([ap])\.?(?: ?m\.?)?)?$`)
	// offsetPattern requires seconds before a minus sign, since 09:00-11:00 is a range and not an offset.
	offsetPattern = regexp.MustCompile(
		`^(?:(.*\d) ?(?:z|utc|gmt)|(.*\d) ?\+([01]\d)(?::?([0-5]\d))?|(.*:\d\d:[\d.]+) ?-([01]\d)(?::?([0-5]\d))?)$`)
	// dayFractionPattern matches a time cell that was saved without a time format.
	dayFractionPattern = regexp.MustCompile(`^0[.,]\d+$`)
)

// timeOfDay is a wall-clock time to the minute. location is nil unless the text had a UTC offset.
type timeOfDay struct {
	minuteOfDay int
	location    *time.Location
}

// parseTimeOfDay parses text in the form that normalizeSpelling returns.
func parseTimeOfDay(text string) (timeOfDay, bool) {
	if dayFractionPattern.MatchString(text) {
		return timeOfDay{minuteOfDay: min(int(math.Round(parseDecimal(text)*minutesPerDay)), minutesPerDay-1)}, true
	}
	if text == "noon" {
		text = "12:00"
	}
	clockText, location := cutOffset(text)
	match := clockPattern.FindStringSubmatch(clockText)
	if match == nil {
		return timeOfDay{}, false
	}
	hour, period := parseDigits(match[1]), match[3]
	isValid := hour <= 23
	if period != "" {
		isValid = hour >= 1 && hour <= 12
		hour %= 12
	}
	if period == "p" {
		hour += 12
	}
	return timeOfDay{minuteOfDay: hour*60 + parseDigits(match[2]), location: location}, isValid
}

func cutOffset(text string) (clockText string, location *time.Location) {
	match := offsetPattern.FindStringSubmatch(text)
	if match == nil {
		return text, nil
	}
	minutesEast := parseDigits(match[3])*60 + parseDigits(match[4])
	minutesWest := parseDigits(match[6])*60 + parseDigits(match[7])
	return match[1] + match[2] + match[5], time.FixedZone("", (minutesEast-minutesWest)*60)
}

// resolveInstant returns the time on date, in defaultLocation unless it has an offset of its own. It returns false if
// a daylight saving transition skips that time.
func (t timeOfDay) resolveInstant(date time.Time, defaultLocation *time.Location) (time.Time, bool) {
	location := t.location
	if location == nil {
		location = defaultLocation
	}
	instant := time.Date(date.Year(), date.Month(), date.Day(), 0, t.minuteOfDay, 0, 0, location)
	return instant.UTC(), instant.Hour()*60+instant.Minute() == t.minuteOfDay
}

// parseDecimal parses digits with a decimal point or comma, and returns NaN for any other text.
func parseDecimal(text string) float64 {
	number, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if err != nil {
		return math.NaN()
	}
	return number
}
