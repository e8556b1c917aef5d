package jobcsv

import (
	"regexp"
	"strconv"
	"strings"
	"time"
)

// DateOrder says how to read a date such as 01/02/2027. The zero value means unknown.
type DateOrder string

// The supported date orders.
const (
	DayFirst   DateOrder = "day_first"
	MonthFirst DateOrder = "month_first"
)

const (
	minYear = 2000
	maxYear = 2099
	// monthNameGroup captures the first three letters of an English month name.
	monthNameGroup = `(?P<month>jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*`
	dayGroup       = `(?P<day>\d{1,2})(?:st|nd|rd|th)?`
	yearGroup      = `(?P<year>\d{4}|\d{2})`
	// timeGroup captures what follows a date and its separator.
	timeGroup = `(?:(?:t|,? at |, ?| - | )(?P<time>.+))?$`
)

var (
	weekdayPattern = regexp.MustCompile(`^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? `)
	// serialDatePattern matches a spreadsheet's day count, which a date cell without a date format is saved as.
	serialDatePattern = regexp.MustCompile(`^([3-7]\d{4})([.,]\d+)?$`)
	serialDateEpoch   = time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	// numericDatePattern matches the dates that need a DateOrder. 27-01-12 is excluded: its year could be first or last.
	numericDatePattern = regexp.MustCompile(
		`^(?P<day>\d{1,2})[/.-] ?(?P<month>\d{1,2})(?:[/.] ?` + yearGroup + `|-(?P<year>\d{4}))` + timeGroup)
	datePatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(?P<year>\d{4})[/.-](?P<month>\d{1,2})[/.-](?P<day>\d{1,2})` + timeGroup),
		regexp.MustCompile(`^(?P<year>\d{4})(?P<month>\d{2})(?P<day>\d{2})` + timeGroup),
		regexp.MustCompile(`^` + dayGroup + `(?: of |\.? |[/-])?` + monthNameGroup + `\.?,?[ /-]?` + yearGroup + timeGroup),
		regexp.MustCompile(`^` + monthNameGroup + `\.?[ /-]` + dayGroup + `(?:, ?|[ /-])` + yearGroup + timeGroup),
	}
)

// dateParts is a date as written, not yet checked against the calendar.
type dateParts struct {
	year, month, day int
	// hasNumericOrder is true if month and day were assigned day first, and a DateOrder may swap them.
	hasNumericOrder bool
}

// normalizeSpelling lowers the case of cell and replaces each run of white space with one space.
func normalizeSpelling(cell string) string {
	return strings.Join(strings.Fields(strings.ToLower(cell)), " ")
}

// cutDate splits cell into a leading date and the text of its time. The date is nil if cell does not start with one.
func cutDate(cell string) (date *dateParts, timeText string) {
	text := weekdayPattern.ReplaceAllString(normalizeSpelling(cell), "")
	for _, pattern := range datePatterns {
		if date, timeText = matchDate(pattern, text); date != nil {
			return date, timeText
		}
	}
	if date, timeText = matchDate(numericDatePattern, text); date != nil {
		date.hasNumericOrder = true
		return date, timeText
	}
	if match := serialDatePattern.FindStringSubmatch(text); match != nil {
		year, month, day := serialDateEpoch.AddDate(0, 0, parseDigits(match[1])).Date()
		if match[2] != "" {
			timeText = "0" + match[2]
		}
		return &dateParts{year: year, month: int(month), day: day}, timeText
	}
	return nil, text
}

func matchDate(pattern *regexp.Regexp, text string) (*dateParts, string) {
	match := pattern.FindStringSubmatch(text)
	if match == nil {
		return nil, ""
	}
	var date dateParts
	for index, name := range pattern.SubexpNames() {
		switch group := match[index]; {
		case name == "year" && len(group) == 2:
			date.year = minYear + parseDigits(group)
		case name == "year" && len(group) == 4:
			date.year = parseDigits(group)
		case name == "month":
			date.month = parseMonth(group)
		case name == "day":
			date.day = parseDigits(group)
		}
	}
	return &date, match[pattern.SubexpIndex("time")]
}

func parseMonth(text string) int {
	if parsed, err := time.Parse("Jan", text); err == nil {
		return int(parsed.Month())
	}
	return parseDigits(text)
}

// parseDigits parses a regular expression group of digits. An unmatched group is 0.
func parseDigits(digits string) int {
	number, err := strconv.Atoi(digits)
	if err != nil {
		return 0
	}
	return number
}

// getImpliedOrder returns the only order in which the date can be read, or "" if the date does not decide.
func (d dateParts) getImpliedOrder() DateOrder {
	switch {
	case d.hasNumericOrder && d.day > 12 && d.month <= 12:
		return DayFirst
	case d.hasNumericOrder && d.month > 12 && d.day <= 12:
		return MonthFirst
	default:
		return ""
	}
}

func (d dateParts) isAmbiguous() bool {
	return d.hasNumericOrder && d.day != d.month && d.day <= 12 && d.month <= 12
}

// resolveDate returns midnight UTC of the date, and false if the calendar has no such date.
func (d dateParts) resolveDate(order DateOrder) (time.Time, bool) {
	if d.hasNumericOrder && order == MonthFirst {
		d.month, d.day = d.day, d.month
	}
	date := time.Date(d.year, time.Month(d.month), d.day, 0, 0, 0, 0, time.UTC)
	return date, d.year >= minYear && d.year <= maxYear && int(date.Month()) == d.month && date.Day() == d.day
}

// inferDateOrder returns the order that the file's dates imply. If its dates imply none or both, and one of them
// depends on the order, it returns that cell instead.
func inferDateOrder(source table) (order DateOrder, ambiguousCell string) {
	isImplied := map[DateOrder]bool{}
	for current := range source.readDataRecords() {
		for _, property := range []Property{PropertyDate, PropertyScheduledStart, PropertyEndDate, PropertyScheduledEnd} {
			cell := source.layout.getCell(current.cells, property)
			if date, _ := cutDate(cell); date != nil {
				isImplied[date.getImpliedOrder()] = true
				if ambiguousCell == "" && date.isAmbiguous() {
					ambiguousCell = cell
				}
			}
		}
	}
	if isImplied[DayFirst] == isImplied[MonthFirst] && ambiguousCell != "" {
		return "", ambiguousCell
	}
	if isImplied[MonthFirst] {
		return MonthFirst, ""
	}
	return DayFirst, ""
}
