package httpapi_test

import (
	"net/http"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

const organizationPath = "/dispatch/organization"

func TestUpdateOrganizationChangesOnlyTheGivenProperties(t *testing.T) {
	f := startFixture(t)
	expected := testsupport.Decode[api.Organization](f.dispatcher.Get(organizationPath), http.StatusOK)
	expected.DefaultTaxRatePct, expected.TaxID = "8.5", "95-0000000"

	response := f.dispatcher.Patch(organizationPath, testsupport.Object{"defaultTaxRatePct": "8.50", "taxId": "95-0000000"})

	testsupport.RequireEqual(t, testsupport.Decode[api.Organization](response, http.StatusOK), expected)
}

func TestUpdateOrganizationReachesThePhone(t *testing.T) {
	f := startFixture(t)
	cursor := f.worker.Pull("").Cursor

	f.dispatcher.Patch(organizationPath, testsupport.Object{"paymentTerms": "Net 14"}).RequireStatus(http.StatusOK)

	testsupport.RequireEqual(t, f.worker.Pull(cursor).Organization.PaymentTerms, "Net 14")
}

func TestUpdateOrganizationRefusesInvalidValues(t *testing.T) {
	f := startFixture(t)
	invalidValues := testsupport.Object{
		"name": " ", "country": "USA", "currency": "usd", "timeZone": "Mars/Olympus", "defaultTaxRatePct": "100.5",
	}

	for field, value := range invalidValues {
		f.dispatcher.Patch(organizationPath, testsupport.Object{field: value}).RequireInvalidField(field)
	}
}
