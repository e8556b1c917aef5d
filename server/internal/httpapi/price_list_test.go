package httpapi_test

import (
	"net/http"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

const priceListPath = "/dispatch/price-list-items"

func (f fixture) createPriceListItem() (item api.PriceListItem, path string) {
	body := testsupport.Object{"description": "Labor", "unitPriceCents": 4500, "taxRatePct": "8.875"}
	item = testsupport.Decode[api.PriceListItem](f.dispatcher.Post(priceListPath, body), http.StatusCreated)
	return item, priceListPath + "/" + item.ID.String()
}

func TestPriceListChangesReachThePhone(t *testing.T) {
	f := startFixture(t)
	page := f.worker.Pull("")

	item, path := f.createPriceListItem()
	page = f.worker.Pull(page.Cursor)
	testsupport.RequireEqual(t, *page.PriceListItems, []api.PriceListItem{item})

	f.dispatcher.Patch(path, testsupport.Object{"unitPriceCents": 5000}).RequireStatus(http.StatusOK)
	item.UnitPriceCents = 5000
	page = f.worker.Pull(page.Cursor)
	testsupport.RequireEqual(t, *page.PriceListItems, []api.PriceListItem{item})

	f.dispatcher.Delete(path).RequireStatus(http.StatusNoContent)
	testsupport.RequireEqual(t, *f.worker.Pull(page.Cursor).PriceListItems, []api.PriceListItem{})
}

func TestNullTaxRateReturnsAnItemToTheDefaultRate(t *testing.T) {
	f := startFixture(t)
	_, path := f.createPriceListItem()

	response := f.dispatcher.Patch(path, testsupport.Object{"taxRatePct": nil})

	testsupport.RequireEqual(t, testsupport.Decode[api.PriceListItem](response, http.StatusOK).TaxRatePct, nil)
}

func TestPriceListRefusesInvalidValues(t *testing.T) {
	f := startFixture(t)
	_, path := f.createPriceListItem()

	for field, value := range (testsupport.Object{"description": " ", "unitPriceCents": 100_000_000, "taxRatePct": "1e1"}) {
		f.dispatcher.Patch(path, testsupport.Object{field: value}).RequireInvalidField(field)
	}
}

func TestPriceListIsScopedToTheOrganization(t *testing.T) {
	f := startFixture(t)
	_, path := f.createPriceListItem()
	otherDispatcher := f.server.CreateCompany().Dispatcher

	otherDispatcher.Patch(path, testsupport.Object{"unitPriceCents": 1}).RequireProblem(domain.CodeNotFound)
	otherDispatcher.Delete(path).RequireProblem(domain.CodeNotFound)
	list := testsupport.Decode[api.PriceListItemList](otherDispatcher.Get(priceListPath), http.StatusOK)
	testsupport.RequireEqual(t, len(list.PriceListItems), 0)
}
