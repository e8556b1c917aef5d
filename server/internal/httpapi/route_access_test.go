package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"

	"fielddispatch"
	"fielddispatch/internal/testsupport"
)

// route is an operation of openapi.yaml with its case.
type route struct {
	routeCase
	operationID, method string
}

// listProtectedRoutes fails the test if an operation has no case, so a new route cannot go unchecked.
func listProtectedRoutes(t *testing.T, cases map[string]routeCase) []route {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(fielddispatch.OpenAPIDocument)
	testsupport.RequireNoError(t, err)
	var routes []route
	for _, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			testCase, hasCase := cases[operation.OperationID]
			if !hasCase {
				t.Fatalf("operation %s has no routeCase", operation.OperationID)
			}
			if testCase.access != accessPublic {
				routes = append(routes, route{routeCase: testCase, operationID: operation.OperationID, method: method})
			}
		}
	}
	return routes
}

func (r route) send(client *testsupport.Client) testsupport.Response {
	switch body := r.body.(type) {
	case testUpload:
		return body.send(client)
	case string:
		return client.DoRaw(r.method, r.path, "text/csv", strings.NewReader(body))
	default:
		return client.Do(r.method, r.path, body)
	}
}

func (r route) isOpenTo(client *testsupport.Client) bool {
	return r.access == accessAccount || string(r.access) == string(client.Role)
}

func (r route) assertStatus(t *testing.T, response testsupport.Response, expected int) {
	t.Helper()
	if response.Status != expected {
		t.Errorf("%s: status = %d, expected %d; body: %.300s", r.operationID, response.Status, expected, response.Body)
	}
}

func (r route) assertSuccess(t *testing.T, response testsupport.Response) {
	t.Helper()
	if response.Status >= http.StatusMultipleChoices {
		t.Errorf("%s: status = %d, expected 2xx; body: %.300s", r.operationID, response.Status, response.Body)
	}
}

// dumpCompany returns the company's rows as text. A change to a job's child record raises the job's version.
func (f fixture) dumpCompany() string {
	dump := testsupport.QueryValue[string](f.server, `SELECT organizations::text FROM organizations WHERE id = $1`, f.company.ID)
	for _, table := range []string{"workers", "jobs", "documents", "field_definitions", "price_list_items", "rejected_changes"} {
		dump += testsupport.QueryValue[string](f.server,
			`SELECT string_agg(record::text, E'\n' ORDER BY id) FROM `+table+` AS record WHERE org_id = $1`, f.company.ID)
	}
	return dump
}

func TestEveryProtectedRouteRefusesAnAnonymousCaller(t *testing.T) {
	f, cases := startRouteFixture(t)

	for _, route := range listProtectedRoutes(t, cases) {
		route.assertStatus(t, route.send(f.server.NewClient()), http.StatusUnauthorized)
	}
}

func TestEveryProtectedRouteServesOnlyItsRole(t *testing.T) {
	f, cases := startRouteFixture(t)

	for _, route := range listProtectedRoutes(t, cases) {
		for _, client := range []*testsupport.Client{f.worker, f.dispatcher} {
			if response := route.send(client); route.isOpenTo(client) {
				route.assertSuccess(t, response)
			} else {
				route.assertStatus(t, response, http.StatusForbidden)
			}
		}
	}
}

func TestNoRouteRevealsOrChangesAnotherOrganization(t *testing.T) {
	f, cases := startRouteFixture(t)
	otherCompany := f.server.CreateCompany()
	otherClients := []*testsupport.Client{otherCompany.Dispatcher, otherCompany.CreateWorker()}
	dumpBefore := f.dumpCompany()

	for _, route := range listProtectedRoutes(t, cases) {
		for _, client := range otherClients {
			response := route.send(client)
			switch {
			case !route.isOpenTo(client):
				route.assertStatus(t, response, http.StatusForbidden)
			case route.hasOwnedID:
				route.assertStatus(t, response, http.StatusNotFound)
			default:
				route.assertSuccess(t, response)
			}
			for _, text := range []string{privateText, f.company.ID.String(), f.worker.ID.String()} {
				if strings.Contains(string(response.Body), text) {
					t.Errorf("%s: body contains %q: %.300s", route.operationID, text, response.Body)
				}
			}
		}
	}
	testsupport.RequireEqual(t, f.dumpCompany(), dumpBefore)
}
