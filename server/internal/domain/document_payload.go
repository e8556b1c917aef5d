package domain

import (
	"net/mail"

	"fielddispatch/internal/api"
)

const maxDocumentNumberLength = 64

// ValidateDocumentPayload checks the payload of a document's create or update entry.
func ValidateDocumentPayload(payload api.DocumentPayload) error {
	var validator Validator
	kind, state := GetOrDefault(payload.Kind, ""), GetOrDefault(payload.State, "")
	lines := GetOrDefault(payload.LineItems, nil)
	validator.Check(kind.Valid(), "kind", "must be quote or invoice")
	validator.Check(state == api.DocumentStateDraft || state == api.DocumentStateIssued, "state", "must be draft or issued")
	validator.CheckCurrency("currency", GetOrDefault(payload.Currency, ""))
	validator.checkLineItems(lines)
	validator.Check(payload.SourceQuoteID == nil || kind == api.DocumentKindInvoice, "sourceQuoteId", "is only for an invoice")
	if state == api.DocumentStateIssued {
		validator.Check(len(lines) > 0, "lineItems", "must have at least one line to be issued")
		validator.checkIssueDetails(payload)
	}
	return validator.Err()
}

func (v *Validator) checkIssueDetails(payload api.DocumentPayload) {
	v.CheckRequiredText("number", GetOrDefault(payload.Number, ""), maxDocumentNumberLength)
	v.CheckOptionalText("recipientEmail", payload.RecipientEmail, MaxShortTextLength)
	if payload.IssuedAt != nil {
		v.CheckTime("issuedAt", *payload.IssuedAt)
	}
	if payload.Issuer != nil {
		v.checkIssuer("issuer.", *payload.Issuer)
	}
	if customer := payload.Customer; customer != nil {
		v.CheckRequiredText("customer.name", customer.Name, MaxShortTextLength)
		v.CheckText("customer.address", customer.Address, MaxShortTextLength)
		v.CheckOptionalText("customer.town", customer.Town, MaxShortTextLength)
		v.CheckOptionalText("customer.postcode", customer.Postcode, MaxShortTextLength)
		v.CheckOptionalText("customer.phone", customer.Phone, MaxShortTextLength)
		v.CheckOptionalText("customer.email", customer.Email, MaxShortTextLength)
	}
}

func (v *Validator) checkIssuer(pathPrefix string, issuer api.DocumentIssuer) {
	v.CheckRequiredText(pathPrefix+"name", issuer.Name, MaxShortTextLength)
	v.CheckText(pathPrefix+"address", issuer.Address, MaxShortTextLength)
	v.CheckText(pathPrefix+"phone", issuer.Phone, MaxShortTextLength)
	v.CheckText(pathPrefix+"taxId", issuer.TaxID, MaxShortTextLength)
	v.CheckText(pathPrefix+"paymentTerms", issuer.PaymentTerms, MaxLongTextLength)
	v.CheckText(pathPrefix+"footer", issuer.Footer, MaxLongTextLength)
}

// IsEmailAddress reports whether text is exactly one address, with no display name.
func IsEmailAddress(text string) bool {
	address, err := mail.ParseAddress(text)
	return err == nil && address.Address == text
}

func getIssuer(organization api.Organization) api.DocumentIssuer {
	return api.DocumentIssuer{
		Name: organization.Name, Address: organization.Address, Phone: organization.Phone, TaxID: organization.TaxID,
		PaymentTerms: organization.PaymentTerms, Footer: organization.Footer,
	}
}

func getCustomer(job *JobState) api.DocumentCustomer {
	return api.DocumentCustomer{
		Name: job.CustomerName, Address: job.Address, Town: job.Town, Postcode: job.Postcode,
		Phone: job.ContactPhone, Email: job.ContactEmail,
	}
}
