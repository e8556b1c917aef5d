package jobcsv

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"slices"
	"strings"
)

const (
	// maxTitleRowCount is how many non-empty rows may precede the header row.
	maxTitleRowCount = 20
	// maxLineBytes bounds the memory of one row, since csv.Reader allocates some 40 bytes for each empty cell.
	maxLineBytes = 64 << 10
	// maxDataRowCount bounds the memory of a file of short rows, of which 20 MiB hold over a million.
	maxDataRowCount = 200_000
)

var (
	delimiters       = []rune{',', ';', '\t', '|'}
	lineEndingMapper = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// record is a non-empty row. rowNumber counts as a spreadsheet does: empty rows count, and line breaks in cells do not.
type record struct {
	rowNumber   int
	cells       []string
	isMalformed bool
}

// table is the text of a file with its detected delimiter and header row.
type table struct {
	text            string
	delimiter       rune
	headerRowNumber int
	layout          layout
}

// findLongLine returns the number of the first line over maxLineBytes, or 0 if there is none.
func findLongLine(text string) int {
	lineNumber := 0
	for line := range strings.Lines(text) {
		if lineNumber++; len(line) > maxLineBytes {
			return lineNumber
		}
	}
	return 0
}

// findTable selects the delimiter and the row that together yield the most known headers.
func findTable(text string) table {
	best := table{text: text, headerRowNumber: 1}
	for _, delimiter := range delimiters {
		rowCount := 0
		for candidate := range readRecords(text, delimiter) {
			if candidateLayout := newLayout(candidate.cells); len(candidateLayout.indexes) > len(best.layout.indexes) {
				best.delimiter, best.headerRowNumber, best.layout = delimiter, candidate.rowNumber, candidateLayout
			}
			if rowCount++; rowCount > maxTitleRowCount {
				break
			}
		}
	}
	return best
}

// readDataRecords yields the records below the header row, except repetitions of it.
func (t table) readDataRecords() iter.Seq[record] {
	return func(yield func(record) bool) {
		for current := range readRecords(t.text, t.delimiter) {
			isData := current.rowNumber > t.headerRowNumber && !slices.Equal(current.cells, t.layout.headers)
			if isData && !yield(current) {
				return
			}
		}
	}
}

// findExcessRow returns the number of the first row past maxDataRowCount, or 0 if there is none.
func (t table) findExcessRow() int {
	if strings.Count(t.text, "\n") <= maxDataRowCount {
		return 0
	}
	rowCount := 0
	for current := range t.readDataRecords() {
		if rowCount++; rowCount > maxDataRowCount {
			return current.rowNumber
		}
	}
	return 0
}

func readRecords(text string, delimiter rune) iter.Seq[record] {
	return func(yield func(record) bool) {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = delimiter != '\t'
		for rowNumber := 1; ; rowNumber++ {
			remainder := text[reader.InputOffset():]
			// csv.Reader skips empty lines without reporting them.
			rowNumber += len(remainder) - len(strings.TrimLeft(remainder, "\n"))
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			current := record{rowNumber: rowNumber, cells: cleanCells(cells), isMalformed: err != nil}
			if (current.isMalformed || len(current.cells) > 0) && !yield(current) {
				return
			}
		}
	}
}

// cleanCells trims and unescapes each cell, and drops trailing empty cells.
func cleanCells(cells []string) []string {
	length := 0
	for index, cell := range cells {
		cells[index] = strings.TrimSpace(unescapeText(strings.TrimSpace(cell)))
		if cells[index] != "" {
			length = index + 1
		}
	}
	return cells[:length]
}
