// Package jobcsv reads and writes jobs as CSV files, in the forms that spreadsheets save.
// Error messages are shown to the dispatcher who chose the file.
package jobcsv

import (
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const maxReportedErrorCount = 200

// Options is the context in which a file is read.
type Options struct {
	// Location is the time zone of times that have no UTC offset.
	Location *time.Location
	// Country is an ISO 3166-1 alpha-2 code.
	Country string
	// DateOrder is inferred from the file if it is empty.
	DateOrder DateOrder
	Workers   []api.Worker
}

// File is the result of Read. If AmbiguousDate is set, no row was read.
type File struct {
	Columns       []api.JobImportColumn
	Jobs          []domain.ImportedJob
	Errors        []api.JobImportError
	ErrorCount    int
	AmbiguousDate *string
}

// Read parses content, which is UTF-8, or UTF-16 with a byte order mark. Faults in content are reported in File.Errors.
func Read(content []byte, options Options) (File, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return File{}, fmt.Errorf("decode CSV content: %w", err)
	}
	file := File{Columns: []api.JobImportColumn{}, Errors: []api.JobImportError{}}
	text := lineEndingMapper.Replace(string(decoded))
	if lineNumber := findLongLine(text); lineNumber > 0 {
		file.addErrors(api.JobImportError{Row: lineNumber, Message: "This row is over 64 KB long. Is this a CSV file?"})
		return file, nil
	}
	source := findTable(text)
	file.Columns = source.layout.listColumns()
	if message := describeHeaderFault(source); message != "" {
		file.addErrors(api.JobImportError{Row: source.headerRowNumber, Message: message})
		return file, nil
	}
	if rowNumber := source.findExcessRow(); rowNumber > 0 {
		file.addErrors(api.JobImportError{Row: rowNumber, Message: "A file can hold up to 200,000 jobs. Split it before this row."})
		return file, nil
	}
	if options.DateOrder == "" {
		var ambiguousCell string
		if options.DateOrder, ambiguousCell = inferDateOrder(source); ambiguousCell != "" {
			file.AmbiguousDate = &ambiguousCell
			return file, nil
		}
	}
	file.readRows(source, options)
	return file, nil
}

// describeHeaderFault returns "" if source has every required column.
func describeHeaderFault(source table) string {
	missingHeaders := source.layout.listMissingHeaders()
	switch {
	case len(missingHeaders) == 0:
		return ""
	case strings.ContainsRune(source.text, 0):
		return "This is not a CSV file. In your spreadsheet, save it as CSV UTF-8."
	case len(source.layout.indexes) == 0:
		return "No header row was found. Name the columns Customer, Address and Start in the first row."
	default:
		return "A column is missing: " + strings.Join(missingHeaders, ", ") + ". Add it, or rename the one that holds it."
	}
}

func (f *File) readRows(source table, options Options) {
	workers := newWorkerIndex(options.Workers)
	for current := range source.readDataRecords() {
		parser := rowParser{record: current, layout: source.layout, options: options, workers: workers}
		if job := parser.parseRow(); len(parser.errors) == 0 {
			f.Jobs = append(f.Jobs, job)
		}
		f.addErrors(parser.errors...)
	}
	if len(f.Jobs) == 0 && f.ErrorCount == 0 {
		f.addErrors(api.JobImportError{Row: source.headerRowNumber, Message: "There are no jobs below the header row."})
	}
}

func (f *File) addErrors(rowErrors ...api.JobImportError) {
	f.ErrorCount += len(rowErrors)
	f.Errors = append(f.Errors, rowErrors[:min(len(rowErrors), maxReportedErrorCount-len(f.Errors))]...)
}
