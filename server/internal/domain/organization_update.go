package domain

import (
	"fielddispatch/internal/api"
)

// ApplyOrganizationUpdate returns organization with the properties of update, or their validation error.
func ApplyOrganizationUpdate(organization api.Organization, update api.OrganizationUpdate) (api.Organization, error) {
	organization.Name = GetOrDefault(update.Name, organization.Name)
	organization.Country = GetOrDefault(update.Country, organization.Country)
	organization.Currency = GetOrDefault(update.Currency, organization.Currency)
	organization.TimeZone = GetOrDefault(update.TimeZone, organization.TimeZone)
	organization.DefaultTaxRatePct = GetOrDefault(update.DefaultTaxRatePct, organization.DefaultTaxRatePct)
	organization.Address = GetOrDefault(update.Address, organization.Address)
	organization.Phone = GetOrDefault(update.Phone, organization.Phone)
	organization.TaxID = GetOrDefault(update.TaxID, organization.TaxID)
	organization.PaymentTerms = GetOrDefault(update.PaymentTerms, organization.PaymentTerms)
	organization.Footer = GetOrDefault(update.Footer, organization.Footer)
	organization.SignatureRequiredDefault = GetOrDefault(update.SignatureRequiredDefault, organization.SignatureRequiredDefault)

	var validator Validator
	validator.checkIssuer("", getIssuer(organization))
	validator.CheckCountry("country", organization.Country)
	validator.CheckCurrency("currency", organization.Currency)
	validator.CheckTimeZone("timeZone", organization.TimeZone)
	validator.CheckTaxRate("defaultTaxRatePct", organization.DefaultTaxRatePct)
	return organization, validator.Err()
}
