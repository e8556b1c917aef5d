package jobcsv_test

import (
	"strings"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/jobcsv"
)

func buildFileWithStarts(cells ...string) string {
	return "Customer;Address;Start\nA;B;" + strings.Join(cells, "\nA;B;")
}

func TestReadAcceptsDateAndTimeSpellings(t *testing.T) {
	t.Parallel()
	expected := time.Date(2027, time.March, 15, 18, 30, 0, 0, time.UTC)
	for _, cell := range []string{
		"2027-03-15 14:30", "2027-03-15T14:30:00", "2027/3/15 2:30 PM", "20270315 1430", "15/03/2027 14:30",
		"3/15/27 2:30pm", "15.03.2027, 14.30", "15-03-2027 14h30", "15-Mar-27 2:30\u202fp.m.", "15 March 2027 14:30",
		"Monday, March 15th, 2027 at 2:30 PM", "Mar 15, 2027 14:30:00", "46461.604166667", "2027-03-15T18:30:00.000Z",
		"2027-03-15T11:30:00-07:00", "2027-03-15 19:30 +01:00", "2027-03-15 18:30 UTC",
	} {
		if start := readOnlyRow(t, buildFileWithStarts(cell)).Details.ScheduledStart; !start.Equal(expected) {
			t.Errorf("cell %q: start = %v, expected %v", cell, start, expected)
		}
	}
}

func TestReadTellsMidnightFromNoon(t *testing.T) {
	t.Parallel()
	for cell, expectedUTCHour := range map[string]int{"12:00 AM": 4, "12 pm": 16, "noon": 16, "0:00": 4} {
		if start := readOnlyRow(t, buildFileWithStarts("2027-03-15 "+cell)).Details.ScheduledStart; start.Hour() != expectedUTCHour {
			t.Errorf("cell %q: start = %v, expected hour %d", cell, start, expectedUTCHour)
		}
	}
}

func TestReadRejectsAStartThatItCouldMisread(t *testing.T) {
	t.Parallel()
	for cell, expectedMessage := range map[string]string{
		"2027-02-30 09:00":       "not a date",
		"13/13/2027 09:00":       "not a date",
		"1927-03-15 09:00":       "not a date",
		"27-03-15 09:00":         "not a date",
		"2027-03-15 09:00-11:00": "not a date or a time",
		"2027-03-15 14:30 PM":    "not a date or a time",
		"2027-03-15":             "time is missing",
		"09:00":                  "date is missing",
		"2027-03-14 02:30":       "clocks go forward",
	} {
		assertOnlyError(t, buildFileWithStarts(cell), api.JobImportError{Row: 2, Column: "Start", Message: expectedMessage})
	}
}

func TestReadAsksWhenDayAndMonthAreAmbiguous(t *testing.T) {
	t.Parallel()
	for _, cells := range [][]string{
		{"03/04/2027 09:00"},
		{"15/03/2027 09:00", "03/15/2027 09:00", "03/04/2027 09:00"},
	} {
		file := readFile(t, buildFileWithStarts(cells...), newOptions(t))
		if file.AmbiguousDate == nil || *file.AmbiguousDate != "03/04/2027 09:00" || len(file.Jobs) != 0 {
			t.Errorf("cells %q: file = %+v, expected only the ambiguous date", cells, file)
		}
	}
}

func TestReadTakesTheDateOrderFromTheOptionOrAnotherRow(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		order         jobcsv.DateOrder
		otherCell     string
		expectedMonth time.Month
	}{
		{jobcsv.DayFirst, "2027-01-01 09:00", time.April},
		{jobcsv.MonthFirst, "2027-01-01 09:00", time.March},
		{"", "15/03/2027 09:00", time.April},
		{"", "03/15/2027 09:00", time.March},
	} {
		options := newOptions(t)
		options.DateOrder = testCase.order
		file := readFile(t, buildFileWithStarts("03/04/2027 09:00", testCase.otherCell), options)
		if len(file.Jobs) != 2 || file.Jobs[0].Details.ScheduledStart.Month() != testCase.expectedMonth {
			t.Errorf("%+v: file = %+v", testCase, file)
		}
	}
}

func TestReadRejectsADateInTheOtherOrder(t *testing.T) {
	t.Parallel()
	assertOnlyError(t, buildFileWithStarts("03/15/2027 09:00", "15/03/2027 09:00"),
		api.JobImportError{Row: 3, Column: "Start", Message: "when the month comes first"})
}

func TestReadAcceptsDurationSpellings(t *testing.T) {
	t.Parallel()
	for header, cells := range map[string][]string{
		"Duration":         {"90", "90.0", "90 min", "1:30", "01:30:00", "1h 30m", "1h30", "1.5 h", "1,5 hours", "PT1H30M"},
		"Duration (hours)": {"1.5", "1,50", "1:30", "90 minutes"},
		"End":              {"10:30", "10:30 AM", "2027-03-15 10:30"},
	} {
		for _, cell := range cells {
			row := readOnlyRow(t, "Customer;Address;Start;"+header+"\nA;B;2027-03-15 09:00;"+cell)
			if row.Details.DurationMin != 90 {
				t.Errorf("%s %q: durationMin = %d, expected 90", header, cell, row.Details.DurationMin)
			}
		}
	}
}

func TestReadCombinesAnEndDateWithAnEndTime(t *testing.T) {
	t.Parallel()
	row := readOnlyRow(t, "Customer,Address,Start date,Start time,End date,End time\nA,B,2027-03-15,9:00,2027-03-16,10:00")
	if row.Details.DurationMin != 25*60 {
		t.Errorf("durationMin = %d, expected 25 hours", row.Details.DurationMin)
	}
}

func TestReadRejectsADurationThatItCouldMisread(t *testing.T) {
	t.Parallel()
	for header, cells := range map[string][]string{
		"Duration": {"2", "1.5", "all day", "-30", "0 min", "8 days"},
		"Minutes":  {"1,000", "1.440"},
		"End":      {"8:00", "2027-03-16"},
	} {
		for _, cell := range cells {
			assertOnlyError(t, "Customer;Address;Start;"+header+"\nA;B;2027-03-15 09:00;"+cell,
				api.JobImportError{Row: 2, Column: header})
		}
	}
}
