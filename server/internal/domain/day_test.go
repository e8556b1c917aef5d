package domain_test

import (
	"testing"
	"time"

	"fielddispatch/internal/domain"
)

func TestGetDayBoundsFollowsDaylightSavingTime(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ timeZone, date, expectedStart, expectedEnd string }{
		{"America/New_York", "2027-03-14", "2027-03-14T00:00:00-05:00", "2027-03-15T00:00:00-04:00"},
		{"America/Havana", "2024-03-10", "2024-03-10T01:00:00-04:00", "2024-03-11T00:00:00-04:00"},
	} {
		location, locationErr := time.LoadLocation(testCase.timeZone)
		date, dateErr := time.Parse(time.DateOnly, testCase.date)
		if locationErr != nil || dateErr != nil {
			t.Fatal(locationErr, dateErr)
		}
		start, end := domain.GetDayBounds(date, location)
		if start.Format(time.RFC3339) != testCase.expectedStart || end.Format(time.RFC3339) != testCase.expectedEnd {
			t.Errorf("%+v: start = %v, end = %v", testCase, start, end)
		}
	}
}
