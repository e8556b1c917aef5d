package domain

import "time"

// GetDayBounds returns when the calendar day of date begins in location, and when the next one does.
func GetDayBounds(date time.Time, location *time.Location) (start, end time.Time) {
	return getDayStart(date, location), getDayStart(date.AddDate(0, 0, 1), location)
}

func getDayStart(date time.Time, location *time.Location) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
	if start.Day() != date.Day() {
		// A daylight saving transition skips midnight, and time.Date chose a time before it.
		_, start = start.ZoneBounds()
	}
	return start
}
