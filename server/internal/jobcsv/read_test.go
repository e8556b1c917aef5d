package jobcsv_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"golang.org/x/text/encoding/unicode"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/jobcsv"
)

func newOptions(t *testing.T) jobcsv.Options {
	t.Helper()
	location, err := time.LoadLocation("America/New_York")
	if err != nil {
		t.Fatal(err)
	}
	return jobcsv.Options{Location: location, Country: "US", Workers: []api.Worker{
		{Username: "marco", DisplayName: "Marco Ortiz", Role: api.RoleWorker, IsActive: true},
		{Username: "june1", DisplayName: "June Li", Role: api.RoleWorker, IsActive: true},
		{Username: "june2", DisplayName: "June Li", Role: api.RoleWorker, IsActive: true},
		{Username: "former", DisplayName: "Dan Walsh", Role: api.RoleWorker},
		{Username: "desk", DisplayName: "Ana Reyes", Role: api.RoleDispatcher, IsActive: true},
	}}
}

func readFile(t *testing.T, content string, options jobcsv.Options) jobcsv.File {
	t.Helper()
	file, err := jobcsv.Read([]byte(content), options)
	if err != nil {
		t.Fatal(err)
	}
	return file
}

func readOnlyRow(t *testing.T, content string) domain.ImportedJob {
	t.Helper()
	file := readFile(t, content, newOptions(t))
	if len(file.Jobs) != 1 || file.ErrorCount != 0 {
		t.Fatalf("Read(%q) = %+v, expected one row and no errors", content, file)
	}
	return file.Jobs[0]
}

func assertOnlyError(t *testing.T, content string, expected api.JobImportError) {
	t.Helper()
	errors := readFile(t, content, newOptions(t)).Errors
	if len(errors) != 1 || errors[0].Row != expected.Row || errors[0].Column != expected.Column ||
		!strings.Contains(errors[0].Message, expected.Message) {
		t.Errorf("Read(%.200q): errors = %+v, expected %+v", content, errors, expected)
	}
}

func TestReadAcceptsFilesAsSpreadsheetsSaveThem(t *testing.T) {
	t.Parallel()
	const plain = "Customer,Address,Start\nCafé Olé,1 Main St,2027-03-15 09:00\n"
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(plain)
	if err != nil {
		t.Fatal(err)
	}
	expected := api.JobDetails{
		CustomerName: "Café Olé", Address: "1 Main St", Description: new(""),
		ScheduledStart: time.Date(2027, time.March, 15, 13, 0, 0, 0, time.UTC), DurationMin: 60,
	}
	for name, content := range map[string]string{
		"plain":             plain,
		"byte order mark":   "\uFEFF" + plain,
		"UTF-16":            utf16,
		"CRLF":              strings.ReplaceAll(plain, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(plain, "\n", "\r"),
		"semicolons":        "sep=;\n" + strings.ReplaceAll(plain, ",", ";"),
		"tabs":              strings.ReplaceAll(plain, ",", "\t"),
		"padded cells":      strings.ReplaceAll(plain, ",", " , "),
		"empty rows":        strings.ReplaceAll(plain, "\n", "\n\n,,\n"),
		"title rows":        "Jobs, week 11\nCustomer\n\n" + plain,
		"repeated header":   plain + "Customer,Address,Start\n",
		"header spellings":  "CLIENT_NAME,Street address,scheduledStart\nCafé Olé,1 Main St,2027-03-15 09:00",
		"date and time":     "Date,Time,Customer,Address\n2027-03-15,9am,Café Olé,1 Main St",
		"first and last":    "First name,Last name,Address,Start\nCafé,Olé,1 Main St,2027-03-15 09:00",
		"competing headers": "Name,Customer,Address,Start\nBoiler,Café Olé,1 Main St,2027-03-15 09:00",
	} {
		if diff := cmp.Diff(expected, readOnlyRow(t, content).Details); diff != "" {
			t.Errorf("%s (-expected +actual):\n%s", name, diff)
		}
	}
}

func TestReadListsIgnoredColumns(t *testing.T) {
	t.Parallel()
	columns := readFile(t, "Client,Colour,Address,Start\n", newOptions(t)).Columns
	expected := []api.JobImportColumn{{Header: "Client", Property: new("customerName")}, {Header: "Colour"}}
	if diff := cmp.Diff(expected, columns[:2]); diff != "" {
		t.Errorf("columns (-expected +actual):\n%s", diff)
	}
}

func TestReadRestoresTheLeadingZerosOfAPostcode(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"2108", "02108", "'02108", `"=""02108"""`} {
		row := readOnlyRow(t, "Customer,Address,Start,ZIP\nA,B,2027-03-15 09:00,"+cell)
		if *row.Details.Postcode != "02108" {
			t.Errorf("cell %s: postcode = %q, expected 02108", cell, *row.Details.Postcode)
		}
	}
}

func TestReadFindsTheAssignee(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"marco", "MARCO", "marco  ortiz", `"Ortiz, Marco"`} {
		row := readOnlyRow(t, "Customer,Address,Start,Technician\nA,B,2027-03-15 09:00,"+cell)
		if row.Assignee == nil || row.Assignee.Username != "marco" {
			t.Errorf("cell %s: assignee = %+v, expected marco", cell, row.Assignee)
		}
	}
}

func TestReadReportsErrorsByRowAndColumn(t *testing.T) {
	t.Parallel()
	const header = "Client,Address,Start,Worker,Phone,Lat,Lng\n"
	for row, expected := range map[string]api.JobImportError{
		",B,2027-03-15 09:00":                        {Row: 2, Column: "Client"},
		"A,B,2027-03-15 09:00,June Li":               {Row: 2, Column: "Worker", Message: "Several workers"},
		"A,B,2027-03-15 09:00,former":                {Row: 2, Column: "Worker", Message: "No active worker"},
		"A,B,2027-03-15 09:00,desk":                  {Row: 2, Column: "Worker", Message: "No active worker"},
		"A,B,2027-03-15 09:00,,4.15556E+09":          {Row: 2, Column: "Phone", Message: "shortened"},
		"A,B,2027-03-15 09:00,,,NaN,1":               {Row: 2, Column: "Lat", Message: "not a coordinate"},
		"A,B,2027-03-15 09:00,,,91,1":                {Row: 2, Column: "Lat"},
		"Caf\xe9,B,2027-03-15 09:00":                 {Row: 2, Column: "Client", Message: "CSV UTF-8"},
		"A\x00,B,2027-03-15 09:00":                   {Row: 2, Column: "Client", Message: "CSV UTF-8"},
		"A,B,2027-03-15 09:00,,,,,extra":             {Row: 2, Message: "more cells"},
		"\"A,B,2027-03-15 09:00\nC,D,2027-03-15":     {Row: 2, Message: "quotation mark"},
		"A,\"B\nC\",2027-03-15 09:00\n\n,,\nA,B,now": {Row: 5, Column: "Start"},
		strings.Repeat(",", 70_000):                  {Row: 2, Message: "64 KB"},
	} {
		assertOnlyError(t, header+row, expected)
	}
}

func TestReadExplainsAFileWithoutJobs(t *testing.T) {
	t.Parallel()
	for content, expectedMessage := range map[string]string{
		"":                         "No header row",
		"PK\x03\x04\x00\x00":       "not a CSV file",
		"Customer,Start\nA,B":      "missing: Address",
		"Customer,Address,Start\n": "no jobs",
	} {
		assertOnlyError(t, content, api.JobImportError{Row: 1, Message: expectedMessage})
	}
}

func TestReadCountsEveryErrorAndReportsTheFirst200(t *testing.T) {
	t.Parallel()
	file := readFile(t, "Customer,Address,Start\n"+strings.Repeat("A,B,soon\n", 250), newOptions(t))
	if file.ErrorCount != 250 || len(file.Errors) != 200 {
		t.Errorf("ErrorCount = %d, len(Errors) = %d, expected 250 and 200", file.ErrorCount, len(file.Errors))
	}
}

func TestReadRefusesMoreRowsThanTheLimit(t *testing.T) {
	t.Parallel()
	content := "Customer,Address,Start\n" + strings.Repeat("A,B,2027-03-15 09:00\n", 200_001)

	file := readFile(t, content, newOptions(t))

	if len(file.Jobs) != 0 || len(file.Errors) != 1 || !strings.Contains(file.Errors[0].Message, "200,000") {
		t.Errorf("job count = %d, errors = %+v, expected only an error that names the limit", len(file.Jobs), file.Errors)
	}
}
