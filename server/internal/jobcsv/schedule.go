package jobcsv

import (
	"cmp"
	"time"
)

const defaultDurationMin = 60

// scheduleCell is a cell that holds a date, a time or both.
type scheduleCell struct {
	date *time.Time
	time *timeOfDay
}

// parseScheduleCell returns false after it has added an error.
func (p *rowParser) parseScheduleCell(property Property) (scheduleCell, bool) {
	var parsed scheduleCell
	cell := p.getCell(property)
	parts, timeText := cutDate(cell)
	if parts != nil {
		date, isValid := parts.resolveDate(cmp.Or(p.options.DateOrder, parts.getImpliedOrder()))
		if !isValid {
			p.addError(property, "%s is not a date%s. Write it as 2027-03-15.", quoteCell(cell), p.describeOrder(*parts))
			return parsed, false
		}
		parsed.date = &date
	}
	if timeText != "" {
		clock, isValid := parseTimeOfDay(timeText)
		if !isValid {
			p.addError(property, "%s is not a date or a time. Write them as 2027-03-15 and 14:30.", quoteCell(cell))
			return parsed, false
		}
		parsed.time = &clock
	}
	return parsed, true
}

// parseScheduleCells combines a date column with a time column, either of which may hold both.
func (p *rowParser) parseScheduleCells(dateProperty, timeProperty Property) (scheduleCell, bool) {
	dateCell, isDateValid := p.parseScheduleCell(dateProperty)
	timeCell, isTimeValid := p.parseScheduleCell(timeProperty)
	combined := scheduleCell{date: cmp.Or(timeCell.date, dateCell.date), time: cmp.Or(timeCell.time, dateCell.time)}
	return combined, isDateValid && isTimeValid
}

func (p *rowParser) describeOrder(parts dateParts) string {
	switch impliedOrder := parts.getImpliedOrder(); {
	case impliedOrder == MonthFirst && p.options.DateOrder == DayFirst:
		return " when the day comes first"
	case impliedOrder == DayFirst && p.options.DateOrder == MonthFirst:
		return " when the month comes first"
	default:
		return ""
	}
}

// parseSchedule returns false after it has added an error.
func (p *rowParser) parseSchedule() (start time.Time, durationMin int, isValid bool) {
	switch cell, isParsed := p.parseScheduleCells(PropertyDate, PropertyScheduledStart); {
	case !isParsed:
	case cell.date == nil:
		p.addError(PropertyDate, "The date is missing. Write it as 2027-03-15.")
	case cell.time == nil:
		p.addError(PropertyScheduledStart, "The start time is missing. Write it as 14:30 or 2:30 PM.")
	default:
		if start, isValid = p.resolveTime(PropertyScheduledStart, *cell.date, *cell.time); isValid {
			durationMin, isValid = p.parseDurationMin(*cell.date, start)
		}
	}
	return start, durationMin, isValid
}

func (p *rowParser) resolveTime(property Property, date time.Time, clock timeOfDay) (time.Time, bool) {
	instant, isValid := clock.resolveInstant(date, p.options.Location)
	if !isValid {
		p.addError(property, "The clocks go forward that night and skip this time. Choose another.")
	}
	return instant, isValid
}

func (p *rowParser) parseDurationMin(startDate, start time.Time) (int, bool) {
	cell := p.getCell(PropertyDurationMin)
	if cell == "" {
		return p.parseMinutesUntilEnd(startDate, start)
	}
	minutes, isValid := parseDuration(cell, p.layout.getHeader(PropertyDurationMin))
	if !isValid {
		p.addError(PropertyDurationMin, "%s is not a clear duration. Write it as 90 min, 1.5 h or 1:30.", quoteCell(cell))
	}
	return minutes, isValid
}

func (p *rowParser) parseMinutesUntilEnd(startDate, start time.Time) (int, bool) {
	if p.getCell(PropertyScheduledEnd) == "" && p.getCell(PropertyEndDate) == "" {
		return defaultDurationMin, true
	}
	endCell, isValid := p.parseScheduleCells(PropertyEndDate, PropertyScheduledEnd)
	if !isValid {
		return 0, false
	}
	if endCell.time == nil {
		p.addError(PropertyScheduledEnd, "The end time is missing. Write it as 14:30 or 2:30 PM.")
		return 0, false
	}
	end, isValid := p.resolveTime(PropertyScheduledEnd, *cmp.Or(endCell.date, &startDate), *endCell.time)
	if isValid && !end.After(start) {
		p.addError(PropertyScheduledEnd, "The end is not after the start. For an overnight job, add the end date.")
		return 0, false
	}
	return int(end.Sub(start).Minutes()), isValid
}
