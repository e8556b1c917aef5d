package domain

import (
	"time"
	// Embeds the time zone database, so that the binary does not depend on the host's.
	_ "time/tzdata"

	"golang.org/x/text/currency"
	"golang.org/x/text/language"
)

// OrganizationCreate is the input of the create-org command.
type OrganizationCreate struct {
	Name     string
	Country  string
	Currency string
	TimeZone string
}

// Validate checks every property.
func (o OrganizationCreate) Validate() error {
	var validator Validator
	validator.CheckRequiredText("name", o.Name, MaxShortTextLength)
	validator.CheckCountry("country", o.Country)
	validator.CheckCurrency("currency", o.Currency)
	validator.CheckTimeZone("timeZone", o.TimeZone)
	return validator.Err()
}

// CheckCountry checks for an upper-case ISO 3166-1 alpha-2 code.
func (v *Validator) CheckCountry(field, code string) {
	region, err := language.ParseRegion(code)
	isValid := err == nil && region.IsCountry() && region.Canonicalize().String() == code
	v.Check(isValid, field, "must be an ISO 3166-1 alpha-2 code such as US")
}

// CheckCurrency checks for an upper-case ISO 4217 code.
func (v *Validator) CheckCurrency(field, code string) {
	unit, err := currency.ParseISO(code)
	v.Check(err == nil && unit != currency.XXX && unit.String() == code, field, "must be an ISO 4217 code such as USD")
}

// CheckTimeZone checks for an IANA time zone name.
func (v *Validator) CheckTimeZone(field, name string) {
	_, err := time.LoadLocation(name)
	v.Check(err == nil && name != "" && name != "Local", field, "must be an IANA time zone such as America/New_York")
}
