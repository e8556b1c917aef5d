package postcodes

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Column indexes of a GeoNames postal code file.
const (
	countryColumn   = 0
	codeColumn      = 1
	townColumn      = 2
	stateColumn     = 3
	countyColumn    = 5
	latitudeColumn  = 9
	longitudeColumn = 10
)

const (
	columnCount = 12
	// The field widths of the GeoNames format.
	maxCodeLength = 20
	maxNameLength = 180
)

var countryPattern = regexp.MustCompile(`^[A-Z]{2}$`)

// Row is one town of one postcode.
type Row struct {
	Country string
	Code    string
	Town    string
	// Region distinguishes towns of the same name within a country.
	Region string
	Lat    float64
	Lng    float64
}

// RowError describes an invalid line.
type RowError struct {
	LineNumber int
	Err        error
}

func (e RowError) Error() string {
	return fmt.Sprintf("line %d: %v", e.LineNumber, e.Err)
}

// ParseGeoNames reads a tab-separated GeoNames postal code file. It accepts a byte order mark, CRLF and blank lines.
// An invalid line yields a RowError and does not stop parsing; the error result reports a failed read.
func ParseGeoNames(reader io.Reader) ([]Row, []RowError, error) {
	var rows []Row
	var rowErrors []RowError
	scanner := bufio.NewScanner(transform.NewReader(reader, unicode.BOMOverride(unicode.UTF8.NewDecoder())))
	lineNumber := 1
	for ; scanner.Scan(); lineNumber++ {
		if strings.TrimSpace(scanner.Text()) == "" {
			continue
		}
		if row, err := parseRow(scanner.Text()); err != nil {
			rowErrors = append(rowErrors, RowError{LineNumber: lineNumber, Err: err})
		} else {
			rows = append(rows, row)
		}
	}
	if err := scanner.Err(); err != nil {
		return nil, nil, fmt.Errorf("read line %d: %w", lineNumber, err)
	}
	return rows, rowErrors, nil
}

func parseRow(line string) (Row, error) {
	columns, err := splitColumns(line)
	if err != nil {
		return Row{}, err
	}
	row := Row{
		Country: strings.ToUpper(columns[countryColumn]),
		Code:    Normalize(columns[codeColumn]),
		Town:    columns[townColumn],
		Region:  columns[stateColumn] + "/" + columns[countyColumn],
	}
	if err := validateRow(row); err != nil {
		return Row{}, err
	}
	if row.Lat, err = parseCoordinate("latitude", columns[latitudeColumn], 90); err != nil {
		return Row{}, err
	}
	row.Lng, err = parseCoordinate("longitude", columns[longitudeColumn], 180)
	return row, err
}

// splitColumns returns the columns of line with their white space trimmed and collapsed.
func splitColumns(line string) ([]string, error) {
	if strings.ContainsRune(line, utf8.RuneError) || strings.ContainsRune(line, 0) {
		return nil, errors.New("not valid UTF-8 text; save the file as UTF-8")
	}
	// The last column, accuracy, is optional, and editors strip its trailing tab.
	columns := strings.Split(strings.TrimRight(line, "\t "), "\t")
	if len(columns) < columnCount-1 || len(columns) > columnCount {
		return nil, fmt.Errorf("expected %d tab-separated columns, found %d", columnCount, len(columns))
	}
	for index, column := range columns {
		columns[index] = strings.Join(strings.Fields(column), " ")
	}
	return columns, nil
}

func validateRow(row Row) error {
	switch {
	case !countryPattern.MatchString(row.Country):
		return fmt.Errorf("country %q is not a two-letter code", row.Country)
	case row.Code == "" || utf8.RuneCountInString(row.Code) > maxCodeLength:
		return fmt.Errorf("postal code %q must have 1 to %d letters or digits", row.Code, maxCodeLength)
	case row.Town == "" || utf8.RuneCountInString(row.Town) > maxNameLength:
		return fmt.Errorf("place name must have 1 to %d characters", maxNameLength)
	}
	return nil
}

func parseCoordinate(name, text string, limit float64) (float64, error) {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(value) || math.Abs(value) > limit {
		return 0, fmt.Errorf("%s %q is not a decimal number from %v to %v", name, text, -limit, limit)
	}
	return value, nil
}
