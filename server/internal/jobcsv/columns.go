package jobcsv

import (
	"strings"
	"unicode"

	"fielddispatch/internal/api"
)

// Property identifies what a column holds.
type Property string

// The properties that a column can hold. Those that are part of a job have its API property name.
const (
	PropertyCustomerName   Property = "customerName"
	PropertyFirstName      Property = "firstName"
	PropertyLastName       Property = "lastName"
	PropertyContactPhone   Property = "contactPhone"
	PropertyContactEmail   Property = "contactEmail"
	PropertyAddress        Property = "address"
	PropertyAddressLine2   Property = "addressLine2"
	PropertyTown           Property = "town"
	PropertyPostcode       Property = "postcode"
	PropertyLat            Property = "lat"
	PropertyLng            Property = "lng"
	PropertyDescription    Property = "description"
	PropertyNotes          Property = "notes"
	PropertyDate           Property = "date"
	PropertyScheduledStart Property = "scheduledStart"
	PropertyEndDate        Property = "endDate"
	PropertyScheduledEnd   Property = "scheduledEnd"
	PropertyDurationMin    Property = "durationMin"
	PropertyAssignee       Property = "assignee"
)

// headerAliases holds normalized headers. If a file has several aliases of one property, the first listed is read.
var headerAliases = map[Property]string{
	PropertyCustomerName: "customername customer clientname client company companyname businessname accountname " +
		"account fullname name contactname",
	PropertyFirstName: "firstname customerfirstname clientfirstname givenname",
	PropertyLastName:  "lastname customerlastname clientlastname surname familyname",
	PropertyContactPhone: "contactphone phone phonenumber phoneno customerphone clientphone contactnumber telephone " +
		"telephonenumber tel mobile mobilephone mobilenumber cell cellphone",
	PropertyContactEmail: "contactemail email emailaddress customeremail clientemail",
	PropertyAddress: "serviceaddress siteaddress jobaddress address streetaddress address1 addressline1 street " +
		"street1 customeraddress location",
	PropertyAddressLine2: "address2 addressline2 street2 suite apt apartment",
	PropertyTown:         "town city towncity citytown suburb locality",
	PropertyPostcode:     "postcode postalcode zip zipcode zippostalcode zippostcode",
	PropertyLat:          "lat latitude",
	PropertyLng:          "lng lon long longitude",
	PropertyDescription:  "description jobdescription workdescription details jobdetails summary task work job service",
	PropertyNotes:        "notes note jobnotes instructions comments",
	PropertyDate:         "scheduleddate startdate jobdate appointmentdate visitdate servicedate date day",
	PropertyScheduledStart: "scheduledstart startdatetime starttime start startsat scheduledat scheduledfor " +
		"scheduledtime scheduled datetime dateandtime appointmenttime appointment arrivaltime time when",
	PropertyEndDate:      "enddate finishdate",
	PropertyScheduledEnd: "scheduledend enddatetime endtime end endsat finishtime finish",
	PropertyDurationMin: "durationmin durationmins durationminutes durationinminutes durationhours durationhrs " +
		"durationhr durationh durationinhours duration estimatedduration estduration estimatedhours length " +
		"minutes mins hours hrs",
	PropertyAssignee: "username assignee assignedto worker workername technician tech engineer employee assigned",
}

// normalizeHeader keeps only the letters and digits of header, in lower case.
func normalizeHeader(header string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, header)
}

// layout maps the columns of one file to properties.
type layout struct {
	headers []string
	indexes map[Property]int
}

func newLayout(headers []string) layout {
	indexByAlias := map[string]int{}
	for index, header := range headers {
		alias := normalizeHeader(header)
		if _, isRepeated := indexByAlias[alias]; !isRepeated {
			indexByAlias[alias] = index
		}
	}
	indexes := map[Property]int{}
	for property, aliases := range headerAliases {
		for alias := range strings.FieldsSeq(aliases) {
			if index, isPresent := indexByAlias[alias]; isPresent {
				indexes[property] = index
				break
			}
		}
	}
	return layout{headers: headers, indexes: indexes}
}

// getHeader returns the header of the first of properties that has a column, or "" if none has.
func (l layout) getHeader(properties ...Property) string {
	for _, property := range properties {
		if index, isPresent := l.indexes[property]; isPresent {
			return l.headers[index]
		}
	}
	return ""
}

func (l layout) getCell(cells []string, property Property) string {
	if index, isPresent := l.indexes[property]; isPresent && index < len(cells) {
		return cells[index]
	}
	return ""
}

func (l layout) listColumns() []api.JobImportColumn {
	propertyByIndex := map[int]Property{}
	for property, index := range l.indexes {
		propertyByIndex[index] = property
	}
	columns := []api.JobImportColumn{}
	for index, header := range l.headers {
		if header != "" {
			property := toOptionalText(string(propertyByIndex[index]))
			columns = append(columns, api.JobImportColumn{Header: header, Property: property})
		}
	}
	return columns
}

// listMissingHeaders returns the usual header of each required column that the file lacks.
func (l layout) listMissingHeaders() []string {
	var missingHeaders []string
	if l.getHeader(PropertyCustomerName, PropertyFirstName, PropertyLastName) == "" {
		missingHeaders = append(missingHeaders, "Customer")
	}
	if l.getHeader(PropertyAddress) == "" {
		missingHeaders = append(missingHeaders, "Address")
	}
	if l.getHeader(PropertyScheduledStart, PropertyDate) == "" {
		missingHeaders = append(missingHeaders, "Start")
	}
	return missingHeaders
}
