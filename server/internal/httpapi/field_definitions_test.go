package httpapi_test

import (
	"maps"
	"net/http"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

const fieldDefinitionsPath = "/dispatch/field-definitions"

func (f fixture) postPickList(overrides testsupport.Object) testsupport.Response {
	body := testsupport.Object{"key": "fault_type", "label": "Fault type", "type": "picklist", "options": []string{"Leak"}}
	maps.Copy(body, overrides)
	return f.dispatcher.Post(fieldDefinitionsPath, body)
}

func (f fixture) createPickList(overrides testsupport.Object) api.FieldDefinition {
	return testsupport.Decode[api.FieldDefinition](f.postPickList(overrides), http.StatusCreated)
}

func listFieldDefinitions(dispatcher *testsupport.Client) []api.FieldDefinition {
	return testsupport.Decode[api.FieldDefinitionList](dispatcher.Get(fieldDefinitionsPath), http.StatusOK).FieldDefinitions
}

func TestFieldDefinitionIsTrimmedAndAddedAtTheEnd(t *testing.T) {
	f := startFixture(t)

	created := f.createPickList(testsupport.Object{"label": " Fault type ", "options": []string{"Leak ", "No heat"}, "required": true})

	testsupport.RequireEqual(t, listFieldDefinitions(f.dispatcher)[1:], []api.FieldDefinition{{
		ID: created.ID, OrgID: f.company.ID, Key: "fault_type", Label: "Fault type", Type: api.FieldTypePicklist,
		Options: []string{"Leak", "No heat"}, Required: true, Position: 1,
	}})
}

func TestFieldDefinitionRefusesInvalidProperties(t *testing.T) {
	f := startFixture(t)
	testCases := []struct {
		field string
		value any
	}{
		{"key", "fault type"},
		{"label", "  "},
		{"type", "color"},
		{"options", []string{}},
		{"options", []string{"Leak", " "}},
		{"options", []string{"Leak", "Leak "}},
	}
	for _, testCase := range testCases {
		f.postPickList(testsupport.Object{testCase.field: testCase.value}).RequireInvalidField(testCase.field)
	}
}

func TestFieldDefinitionKeyIsUniqueInItsOrganization(t *testing.T) {
	f := startFixture(t)
	f.createPickList(nil)

	f.postPickList(nil).RequireProblem(domain.CodeConflict)
}

func TestFieldDefinitionUpdateChangesOnlyTheSentProperties(t *testing.T) {
	f := startFixture(t)
	expected := f.createPickList(testsupport.Object{"type": "text", "maxLength": 20, "required": true})

	f.dispatcher.Patch(fieldDefinitionsPath+"/"+expected.ID.String(), testsupport.Object{"maxLength": nil, "isArchived": true}).
		RequireStatus(http.StatusOK)

	expected.MaxLength, expected.IsArchived = nil, true
	testsupport.RequireEqual(t, listFieldDefinitions(f.dispatcher)[1], expected)
}

func TestFieldDefinitionChangesReachThePhone(t *testing.T) {
	f := startFixture(t)
	firstPage := f.worker.Pull("")

	created := f.createPickList(nil)
	secondPage := f.worker.Pull(firstPage.Cursor)
	f.dispatcher.Patch(fieldDefinitionsPath+"/"+created.ID.String(), testsupport.Object{"label": "Fault"}).RequireStatus(http.StatusOK)
	thirdPage := f.worker.Pull(secondPage.Cursor)

	testsupport.RequireEqual(t, (*secondPage.FieldDefinitions)[1].Label, "Fault type")
	testsupport.RequireEqual(t, (*thirdPage.FieldDefinitions)[1].Label, "Fault")
}

func TestFieldDefinitionSignatureRequiredIsNeitherArchivedNorRequired(t *testing.T) {
	f := startFixture(t)
	path := fieldDefinitionsPath + "/" + listFieldDefinitions(f.dispatcher)[0].ID.String()

	for _, field := range []string{"isArchived", "required"} {
		f.dispatcher.Patch(path, testsupport.Object{field: true}).RequireInvalidField(field)
	}
}

func TestFieldDefinitionOfAnotherOrganizationIsNotFound(t *testing.T) {
	f := startFixture(t)
	path := fieldDefinitionsPath + "/" + f.createPickList(nil).ID.String()

	f.server.CreateCompany().Dispatcher.Patch(path, testsupport.Object{"label": "Mine"}).RequireProblem(domain.CodeNotFound)
}
