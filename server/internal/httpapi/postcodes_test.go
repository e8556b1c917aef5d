package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/postcodes"
	"fielddispatch/internal/testsupport"
)

var postcodeRows = []postcodes.Row{
	{Country: "US", Code: "90210", Town: "Beverly Hills", Lat: 34.09, Lng: -118.41},
	{Country: "US", Code: "02108", Town: "Boston", Lat: 42.36, Lng: -71.06},
	{Country: "US", Code: "10115", Town: "New York", Lat: 40.81, Lng: -73.96},
	{Country: "DE", Code: "10115", Town: "Berlin", Lat: 52.53, Lng: 13.38},
	{Country: "CA", Code: "M5V", Town: "Toronto", Lat: 43.64, Lng: -79.4},
	{Country: "GB", Code: "SW1A", Town: "London", Lat: 51.5, Lng: 0},
	{Country: "GB", Code: "OX1", Town: "Boars Hill", Lat: 51.72, Lng: -1.29},
	{Country: "GB", Code: "OX1", Town: "Oxford", Lat: 51.75, Lng: -1.26},
	{Country: "GB", Code: "OX2", Town: "Oxford", Lat: 51.76, Lng: -1.26},
	{Country: "GB", Code: "OX3", Town: "Oxford", Lat: 51.78, Lng: -1.26},
}

func startPostcodeFixture(t *testing.T, country string) fixture {
	t.Helper()
	f := startFixture(t)
	testsupport.RequireNoError(t, f.server.Store.ImportPostcodes(t.Context(), postcodeRows))
	f.server.Exec(`UPDATE organizations SET country = $1`, country)
	return f
}

func lookUpPostcode(client *testsupport.Client, code string) api.PostcodeLookup {
	return testsupport.Decode[api.PostcodeLookup](client.Get("/geo/postcode/"+url.PathEscape(code)), http.StatusOK)
}

func TestLookupTakesTypedPostcodesOfTheOrganizationsCountry(t *testing.T) {
	f := startPostcodeFixture(t, "US")
	for _, testCase := range []struct{ country, code, expectedTown string }{
		{"US", " 90210 ", "Beverly Hills"},
		{"US", "90210-1234", "Beverly Hills"},
		{"US", "02108", "Boston"},
		{"US", "10115", "New York"},
		{"DE", "10115", "Berlin"},
		{"GB", "sw1a 1aa", "London"},
		{"CA", "M5V3L9", "Toronto"},
	} {
		f.server.Exec(`UPDATE organizations SET country = $1`, testCase.country)
		testsupport.RequireEqual(t, lookUpPostcode(f.worker, testCase.code).Town, testCase.expectedTown)
	}
}

func TestLookupOfAnUnknownPostcodeIsNotFound(t *testing.T) {
	f := startPostcodeFixture(t, "US")
	for _, code := range []string{"99999", "9021", "SW1A", "-", "%00", "%FF"} {
		f.worker.Get("/geo/postcode/" + code).RequireProblem(domain.CodeNotFound)
	}
}

func TestLookupListsTheTownWithTheMostPostcodesFirst(t *testing.T) {
	f := startPostcodeFixture(t, "GB")

	testsupport.RequireEqual(t, lookUpPostcode(f.worker, "OX1"), api.PostcodeLookup{
		Town: "Oxford", Lat: 51.75, Lng: -1.26,
		Towns: []api.Town{{Town: "Oxford", Lat: 51.75, Lng: -1.26}, {Town: "Boars Hill", Lat: 51.72, Lng: -1.29}},
	})
}

func TestImportReplacesOnlyThePostcodesInTheFile(t *testing.T) {
	f := startPostcodeFixture(t, "GB")
	row := postcodes.Row{Country: "GB", Code: "OX1", Town: "Wootton", Lat: 51.71, Lng: -1.32}

	testsupport.RequireNoError(t, f.server.Store.ImportPostcodes(t.Context(), []postcodes.Row{row, row}))

	testsupport.RequireEqual(t, lookUpPostcode(f.worker, "OX1").Towns, []api.Town{{Town: "Wootton", Lat: 51.71, Lng: -1.32}})
	testsupport.RequireEqual(t, lookUpPostcode(f.worker, "OX2").Town, "Oxford")
}

func TestTownsInABoxAreListedOnceAndLargestFirst(t *testing.T) {
	f := startPostcodeFixture(t, "GB")
	expected := []api.Town{{Town: "Oxford", Lat: 51.76, Lng: -1.26}, {Town: "Boars Hill", Lat: 51.72, Lng: -1.29}}

	// The second box crosses the antimeridian and covers Berlin, which is in another country.
	for _, query := range []string{"south=51&north=53&west=-2&east=-1", "south=51&north=53&west=10&east=-1"} {
		list := testsupport.Decode[api.TownList](f.dispatcher.Get("/dispatch/towns?"+query), http.StatusOK)
		testsupport.RequireEqual(t, list.Towns, expected)
	}
}

func TestOfficeJobGetsCoordinatesFromItsPostcode(t *testing.T) {
	f := startPostcodeFixture(t, "GB")
	for _, testCase := range []struct {
		details     testsupport.Object
		expectedLat *float64
	}{
		{testsupport.Object{"postcode": "ox1 2jd"}, new(51.75)},
		{testsupport.Object{"postcode": "OX1", "town": "boars hill"}, new(51.72)},
		{testsupport.Object{"postcode": "OX1", "lat": 10, "lng": 20}, new(10.0)},
		{testsupport.Object{"postcode": "ZZ9"}, nil},
	} {
		testsupport.RequireEqual(t, f.company.CreateJob(nil, testCase.details).Lat, testCase.expectedLat)
	}
}
