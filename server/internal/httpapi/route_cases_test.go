package httpapi_test

import (
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/app"
	"fielddispatch/internal/testsupport"
)

// privateText is in every record of the route fixture's company.
const privateText = "Confidential"

// routeAccess says who may call a route. It repeats the tags of openapi.yaml on purpose: a changed tag must fail here.
type routeAccess string

const (
	accessPublic     routeAccess = "public"
	accessAccount    routeAccess = "account"
	accessWorker     routeAccess = "worker"
	accessDispatcher routeAccess = "dispatcher"
)

// routeCase is a valid request of one operation. body is sent as JSON, unless it is a testUpload or a CSV string.
type routeCase struct {
	access routeAccess
	path   string
	body   any
	// hasOwnedID is true if the request names a record of the fixture's company.
	hasOwnedID bool
}

// startRouteFixture creates a record of every kind, and returns a case for each operationId.
func startRouteFixture(t *testing.T) (fixture, map[string]routeCase) {
	basemapPath := filepath.Join(t.TempDir(), "basemap.pmtiles")
	testsupport.RequireNoError(t, os.WriteFile(basemapPath, []byte("PMTiles"), 0o600))
	f := startFixture(t, func(options *app.Options) {
		options.Config.BasemapFile, options.Services.Mail = basemapPath, &fakeSender{}
	})
	testsupport.RequireNoError(t, f.server.Store.ImportPostcodes(t.Context(), postcodeRows))
	cases := buildSharedRouteCases(f)
	addJobRouteCases(t, f, cases)
	addSettingsRouteCases(f, cases)
	return f, cases
}

func buildSharedRouteCases(f fixture) map[string]routeCase {
	type object = testsupport.Object
	today := f.server.Now().In(time.FixedZone("", -5*60*60)).Format(time.DateOnly)
	colleague := f.company.CreateAccount(privateText, api.RoleWorker)
	workerPath, colleaguePath := "/dispatch/workers/"+f.worker.ID.String(), "/dispatch/workers/"+colleague.ID.String()
	setSharing(f.worker, true)
	sendPings(f.worker, buildPing(40, f.server.Now()))

	cases := map[string]routeCase{
		"pullChanges":         {accessWorker, "/sync", nil, false},
		"createPings":         {accessWorker, "/location/pings", []any{}, false},
		"setLocationSharing":  {accessWorker, "/location/sharing", object{"sharingLocation": true}, false},
		"lookupPostcode":      {accessAccount, "/geo/postcode/10115", nil, false},
		"getConsoleSession":   {accessDispatcher, "/auth/session", nil, false},
		"listWorkers":         {accessDispatcher, "/dispatch/workers", nil, false},
		"getWorker":           {accessDispatcher, workerPath, nil, true},
		"updateWorker":        {accessDispatcher, colleaguePath, object{"displayName": "Renamed"}, true},
		"resetWorkerPassword": {accessDispatcher, colleaguePath + "/password", object{"password": "another password"}, true},
		"listWorkerPings":     {accessDispatcher, workerPath + "/pings?date=" + today, nil, true},
		"listRejectedChanges": {accessDispatcher, workerPath + "/rejected-changes", nil, true},
		"listLocations":       {accessDispatcher, "/dispatch/locations", nil, false},
		"listTowns":           {accessDispatcher, "/dispatch/towns?south=40&west=-75&north=41&east=-73", nil, false},
		"getBasemap":          {accessDispatcher, "/dispatch/basemap", nil, false},
		"createWorker": {accessDispatcher, "/dispatch/workers",
			object{"username": "new", "displayName": "New", "password": "a new password", "role": "worker"}, false},
	}
	for operationID := range strings.FieldsSeq(
		"getHealth getReadiness login refreshSession logout createConsoleSession deleteConsoleSession openEvents") {
		cases[operationID] = routeCase{access: accessPublic}
	}
	return cases
}

func addJobRouteCases(t *testing.T, f fixture, cases map[string]routeCase) {
	type object = testsupport.Object
	job := f.company.CreateJob(f.worker, object{"customerName": privateText})
	f.company.CreateJob(nil, object{"customerName": privateText})
	photo := uploadPhotos(t, f.worker, job.ID, 10)[0]
	rejectedUpload := buildPhotoUpload(t, job.ID)
	rejectedUpload.send(f.worker).RequireStatus(http.StatusConflict)
	signature := buildSignatureUpload(t, job.ID).requireSignature(f.worker)
	invoice := buildInvoice(job.ID)
	f.worker.RequireAccepted(invoice.issueNew(f.formatNumber("I", 1)))
	jobPath := "/dispatch/jobs/" + job.ID.String()

	maps.Copy(cases, map[string]routeCase{
		"pushOutbox":       {accessWorker, "/sync/outbox", object{"entries": []object{testsupport.BuildNoteEntry(job.ID, "A note")}}, false},
		"uploadPhoto":      {accessWorker, "", buildPhotoUpload(t, f.company.CreateJob(f.worker).ID), true},
		"uploadSignature":  {accessWorker, "", buildSignatureUpload(t, job.ID), true},
		"getPhotoFile":     {accessAccount, *photo.RemotePath, nil, true},
		"getSignatureFile": {accessAccount, signature.RemotePath, nil, true},
		"getRejectedFile":  {accessDispatcher, "/dispatch/rejected-changes/" + rejectedUpload.id.String() + "/file", nil, true},
		"listJobs":         {accessDispatcher, "/dispatch/jobs?q=" + privateText + "&assigneeId=" + f.worker.ID.String(), nil, false},
		"exportJobs":       {accessDispatcher, "/dispatch/job-exports", nil, false},
		"importJobs":       {accessDispatcher, "/dispatch/job-imports", "Customer,Address,Start\nA,B,2027-03-15 09:00", false},
		"getBoard":         {accessDispatcher, "/dispatch/board?date=2027-03-15", nil, false},
		"listActivity":     {accessDispatcher, "/dispatch/activity", nil, false},
		"createJob":        {accessDispatcher, "/dispatch/jobs", testsupport.BuildJobDetails(object{"assigneeId": f.worker.ID}), true},
		"getJob":           {accessDispatcher, jobPath, nil, true},
		"updateJob":        {accessDispatcher, jobPath, object{"address": "Moved"}, true},
		"setJobFieldValue": {accessDispatcher, jobPath + "/fields/signature_required", object{"value": "true"}, true},
		"createJobNote":    {accessDispatcher, jobPath + "/notes", object{"note": "A note"}, true},

		"listDocuments":      {accessDispatcher, "/dispatch/documents", nil, false},
		"getDocument":        {accessDispatcher, invoice.getPath(), nil, true},
		"sendDocumentEmail":  {accessDispatcher, invoice.getPath() + "/emails", object{"recipientEmail": "a@example.com"}, true},
		"setDocumentPayment": {accessDispatcher, invoice.getPath() + "/payment", object{"paymentState": "void"}, true},
	})
}

func addSettingsRouteCases(f fixture, cases map[string]routeCase) {
	type object = testsupport.Object
	const definitionsPath, itemsPath = "/dispatch/field-definitions", "/dispatch/price-list-items"
	createRecord := func(path string, body object) (recordPath string) {
		return path + "/" + testsupport.Decode[struct{ ID string }](f.dispatcher.Post(path, body), http.StatusCreated).ID
	}
	f.dispatcher.Patch("/dispatch/organization", object{"name": privateText}).RequireStatus(http.StatusOK)
	definitionPath := createRecord(definitionsPath, object{"key": "meter", "label": privateText, "type": "text"})
	privateItem := object{"description": privateText, "unitPriceCents": 100}

	maps.Copy(cases, map[string]routeCase{
		"getOrganization":       {accessDispatcher, "/dispatch/organization", nil, false},
		"updateOrganization":    {accessDispatcher, "/dispatch/organization", object{"footer": "Changed"}, false},
		"listFieldDefinitions":  {accessDispatcher, definitionsPath, nil, false},
		"createFieldDefinition": {accessDispatcher, definitionsPath, object{"key": "new", "label": "New", "type": "text"}, false},
		"updateFieldDefinition": {accessDispatcher, definitionPath, object{"label": "Changed"}, true},
		"listPriceListItems":    {accessDispatcher, itemsPath, nil, false},
		"createPriceListItem":   {accessDispatcher, itemsPath, object{"description": "New", "unitPriceCents": 1}, false},
		"updatePriceListItem":   {accessDispatcher, createRecord(itemsPath, privateItem), object{"unitPriceCents": 1}, true},
		"deletePriceListItem":   {accessDispatcher, createRecord(itemsPath, privateItem), nil, true},
	})
}
