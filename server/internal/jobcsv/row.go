package jobcsv

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const maxQuotedCellLength = 40

var (
	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+?\d+$`)
	shortPostcodePattern      = regexp.MustCompile(`^\d{3,4}$`)
	// fiveDigitPostcodeCountries have numeric postcodes whose leading zeros a spreadsheet drops.
	fiveDigitPostcodeCountries = []string{"DE", "ES", "FI", "FR", "IT", "MX", "PR", "US"}
	// substituteProperties names the column that an error is reported in when the file has none for its property.
	substituteProperties = map[Property]Property{
		PropertyCustomerName:   PropertyLastName,
		PropertyDescription:    PropertyNotes,
		PropertyDate:           PropertyScheduledStart,
		PropertyScheduledStart: PropertyDate,
		PropertyScheduledEnd:   PropertyEndDate,
		PropertyDurationMin:    PropertyScheduledEnd,
	}
)

// rowParser converts one record and collects its errors.
type rowParser struct {
	record  record
	layout  layout
	options Options
	workers workerIndex
	errors  []api.JobImportError
}

func (p *rowParser) parseRow() domain.ImportedJob {
	if p.checkStructure(); len(p.errors) > 0 {
		return domain.ImportedJob{}
	}
	details := api.JobDetails{
		CustomerName: cmp.Or(p.getCell(PropertyCustomerName), p.joinCells(" ", PropertyFirstName, PropertyLastName)),
		ContactPhone: p.parsePhone(),
		ContactEmail: toOptionalText(p.getCell(PropertyContactEmail)),
		Address:      p.joinCells(", ", PropertyAddress, PropertyAddressLine2),
		Town:         toOptionalText(p.getCell(PropertyTown)),
		Postcode:     p.parsePostcode(),
		Lat:          p.parseCoordinate(PropertyLat),
		Lng:          p.parseCoordinate(PropertyLng),
		Description:  new(p.joinCells("\n", PropertyDescription, PropertyNotes)),
	}
	var hasSchedule bool
	if details.ScheduledStart, details.DurationMin, hasSchedule = p.parseSchedule(); !hasSchedule {
		// The schedule already has its error. Valid values let validation report only the other properties.
		details.ScheduledStart, details.DurationMin = time.Now(), defaultDurationMin
	}
	p.validateDetails(details)
	return domain.ImportedJob{RowNumber: p.record.rowNumber, Details: details, Assignee: p.parseAssignee()}
}

func (p *rowParser) checkStructure() {
	switch {
	case p.record.isMalformed:
		p.addError("", `A quotation mark is out of place. Put the whole cell in quotation marks, and write "" inside it.`)
	case len(p.record.cells) > len(p.layout.headers):
		p.addError("", "This row has more cells than there are headers. Put a cell with a comma in quotation marks.")
	default:
		for index, cell := range p.record.cells {
			if strings.ContainsAny(cell, "\x00\uFFFD") {
				p.errors = append(p.errors, api.JobImportError{
					Row:     p.record.rowNumber,
					Column:  p.layout.headers[index],
					Message: "Some characters cannot be read. In your spreadsheet, save the file as CSV UTF-8.",
				})
			}
		}
	}
}

func (p *rowParser) validateDetails(details api.JobDetails) {
	invalid, isInvalid := errors.AsType[*domain.Error](domain.ValidateJobDetails(details))
	if !isInvalid {
		return
	}
	for _, fieldError := range invalid.Fields {
		switch property := Property(fieldError.Field); property {
		case PropertyDurationMin:
			p.addError(property, "A job lasts from 1 minute to %d days.", domain.MaxJobDurationMin/minutesPerDay)
		case PropertyLat, PropertyLng:
			p.addError(property, "Give both a latitude (-90 to 90) and a longitude (-180 to 180), or neither.")
		default:
			p.addError(property, "This cell %s.", fieldError.Message)
		}
	}
}

func (p *rowParser) parsePhone() *string {
	cell := p.getCell(PropertyContactPhone)
	if scientificNotationPattern.MatchString(cell) {
		p.addError(PropertyContactPhone,
			"The spreadsheet shortened this number to %s. Format the column as text and type it again.", quoteCell(cell))
	}
	return toOptionalText(cell)
}

func (p *rowParser) parsePostcode() *string {
	cell := p.getCell(PropertyPostcode)
	if shortPostcodePattern.MatchString(cell) && slices.Contains(fiveDigitPostcodeCountries, p.options.Country) {
		return new(fmt.Sprintf("%05s", cell))
	}
	return toOptionalText(cell)
}

func (p *rowParser) parseCoordinate(property Property) *float64 {
	cell := p.getCell(property)
	if cell == "" {
		return nil
	}
	degrees := parseDecimal(strings.Replace(cell, "\u2212", "-", 1))
	if math.IsNaN(degrees) || math.IsInf(degrees, 0) {
		p.addError(property, "%s is not a coordinate. Write it in degrees, such as 37.7749.", quoteCell(cell))
		degrees = 0
	}
	return &degrees
}

func (p *rowParser) getCell(property Property) string {
	return p.layout.getCell(p.record.cells, property)
}

func (p *rowParser) joinCells(separator string, first, second Property) string {
	firstCell, secondCell := p.getCell(first), p.getCell(second)
	if firstCell == "" || secondCell == "" {
		return firstCell + secondCell
	}
	return firstCell + separator + secondCell
}

// addError reports an error in the column of property, or in the whole row if property is empty.
func (p *rowParser) addError(property Property, format string, arguments ...any) {
	p.errors = append(p.errors, api.JobImportError{
		Row:     p.record.rowNumber,
		Column:  p.layout.getHeader(property, substituteProperties[property]),
		Message: fmt.Sprintf(format, arguments...),
	})
}

func quoteCell(cell string) string {
	return fmt.Sprintf("“%.*s”", maxQuotedCellLength, cell)
}

func toOptionalText(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
