package jobcsv_test

import (
	"encoding/csv"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/jobcsv"
)

const customerColumnIndex = 2

func exportJob(t *testing.T, job api.JobHeader, assignee api.Worker) string {
	t.Helper()
	var output strings.Builder
	writer, err := jobcsv.NewWriter(&output, newOptions(t).Location)
	if err != nil {
		t.Fatal(err)
	}
	if err := writer.WriteJob(job, assignee); err != nil {
		t.Fatal(err)
	}
	if err := writer.Flush(); err != nil {
		t.Fatal(err)
	}
	return output.String()
}

func TestWriterKeepsACellAsText(t *testing.T) {
	t.Parallel()
	for text, expectedCell := range map[string]string{
		"=1+1": "'=1+1", "+44 20": "'+44 20", "-A1": "'-A1", "@SUM(A1)": "'@SUM(A1)", "\t=1": "'\t=1", " =1": "' =1",
		"02108": "'02108", "1-2": "'1-2", "1E5": "'1E5", "12 Main St": "12 Main St", "O'Brien": "O'Brien",
	} {
		exported := exportJob(t, api.JobHeader{CustomerName: text}, api.Worker{})
		records, err := csv.NewReader(strings.NewReader(exported)).ReadAll()
		if err != nil {
			t.Fatal(err)
		}
		if cell := records[1][customerColumnIndex]; cell != expectedCell {
			t.Errorf("text %q: cell = %q, expected %q", text, cell, expectedCell)
		}
	}
}

func TestAnExportImportsBack(t *testing.T) {
	t.Parallel()
	// 01:30 occurs twice in New York on this day; this is the second.
	repeatedLocalTime := time.Date(2027, time.November, 7, 6, 30, 0, 0, time.UTC)
	job := api.JobHeader{
		CustomerName: `=HYPERLINK("x")`, ContactPhone: new("+1 415 555 0142"), ContactEmail: new("a@example.com"),
		Address: "1 Main St; rear, left", Town: new("'=Zürich"), Postcode: new("02108"), Lat: new(42.35), Lng: new(-71.06),
		Description: "- 3/4\" valve\n- tap", ScheduledStart: repeatedLocalTime, DurationMin: 5,
	}
	assignee := newOptions(t).Workers[2]
	expected := domain.ImportedJob{RowNumber: 2, Assignee: &assignee, Details: api.JobDetails{
		CustomerName: job.CustomerName, ContactPhone: job.ContactPhone, ContactEmail: job.ContactEmail,
		Address: job.Address, Town: job.Town, Postcode: job.Postcode, Lat: job.Lat, Lng: job.Lng,
		Description: &job.Description, ScheduledStart: job.ScheduledStart, DurationMin: job.DurationMin,
	}}
	if diff := cmp.Diff(expected, readOnlyRow(t, exportJob(t, job, assignee))); diff != "" {
		t.Errorf("row (-expected +actual):\n%s", diff)
	}
}
