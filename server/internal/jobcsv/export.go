package jobcsv

import (
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"time"

	"fielddispatch/internal/api"
)

const (
	// byteOrderMark makes Excel decode the file as UTF-8.
	byteOrderMark   = "\uFEFF"
	localTimeLayout = "2006-01-02 15:04"
)

var exportHeaders = []string{
	"Job number", "Status", "Customer", "Phone", "Email", "Address", "Town", "Postcode", "Latitude", "Longitude",
	"Description", "Start", "Duration (min)", "Worker", "Username", "Completed",
}

var statusLabels = map[api.JobStatus]string{
	api.JobStatusAssigned:  "Assigned",
	api.JobStatusEnRoute:   "En route",
	api.JobStatusOnSite:    "On site",
	api.JobStatusPaused:    "Paused",
	api.JobStatusCompleted: "Completed",
	api.JobStatusCancelled: "Cancelled",
}

// Writer writes an export that Read accepts.
type Writer struct {
	csvWriter *csv.Writer
	location  *time.Location
}

// NewWriter writes the header row to output. Times are written in location.
func NewWriter(output io.Writer, location *time.Location) (*Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, fmt.Errorf("write byte order mark: %w", err)
	}
	csvWriter := csv.NewWriter(output)
	csvWriter.UseCRLF = true
	return &Writer{csvWriter: csvWriter, location: location}, csvWriter.Write(exportHeaders)
}

// WriteJob buffers one row. assignee is the zero value for an unassigned job.
func (w *Writer) WriteJob(job api.JobHeader, assignee api.Worker) error {
	return w.csvWriter.Write([]string{
		job.Number,
		statusLabels[job.Status],
		escapeText(job.CustomerName),
		formatText(job.ContactPhone),
		formatText(job.ContactEmail),
		escapeText(job.Address),
		formatText(job.Town),
		formatText(job.Postcode),
		formatCoordinate(job.Lat),
		formatCoordinate(job.Lng),
		escapeText(job.Description),
		w.formatTime(&job.ScheduledStart),
		strconv.Itoa(job.DurationMin),
		escapeText(assignee.DisplayName),
		escapeText(assignee.Username),
		w.formatTime(job.CompletedAt),
	})
}

// Flush writes the buffered rows to the output.
func (w *Writer) Flush() error {
	w.csvWriter.Flush()
	return w.csvWriter.Error()
}

// formatTime adds the UTC offset only where a daylight saving transition repeats the local time.
func (w *Writer) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	local := instant.In(w.location).Truncate(time.Minute)
	parsed, _ := timeOfDay{minuteOfDay: local.Hour()*60 + local.Minute()}.resolveInstant(local, w.location)
	if !parsed.Equal(local) {
		return local.Format(time.RFC3339)
	}
	return local.Format(localTimeLayout)
}

func formatText(text *string) string {
	if text == nil {
		return ""
	}
	return escapeText(*text)
}

func formatCoordinate(degrees *float64) string {
	if degrees == nil {
		return ""
	}
	return strconv.FormatFloat(*degrees, 'f', -1, 64)
}
