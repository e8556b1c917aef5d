package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

const maxJSONBodyBytes = 2 << 20

func padJSON(document string, byteCount int) string {
	return strings.Repeat(" ", byteCount-len(document)) + document
}

func TestAuthorizationComesBeforeValidation(t *testing.T) {
	f := startFixture(t)

	f.server.NewClient().Patch("/dispatch/jobs/not-a-uuid", "invalid").RequireProblem(domain.CodeUnauthenticated)
	f.worker.Patch("/dispatch/jobs/not-a-uuid", "invalid").RequireProblem(domain.CodeForbidden)
	f.dispatcher.Get("/sync?pendingCount=-1").RequireProblem(domain.CodeForbidden)
}

func TestAJSONBodyIsAtMost2MiB(t *testing.T) {
	f := startFixture(t)
	push := func(byteCount int) testsupport.Response {
		return f.worker.DoRaw(http.MethodPost, "/sync/outbox", "application/json", strings.NewReader(padJSON(`{"entries":[]}`, byteCount)))
	}

	push(maxJSONBodyBytes).RequireStatus(http.StatusOK)
	problem := push(maxJSONBodyBytes + 1).RequireProblem(domain.CodeTooLarge)

	testsupport.RequireEqual(t, problem.Detail, "the request body exceeds the limit of 2 MiB")
}

func TestTheBodyLimitHoldsWithoutAContentLength(t *testing.T) {
	f := startFixture(t)

	for _, path := range []string{"/auth/login", "/sync/outbox"} {
		chunkedBody := io.MultiReader(strings.NewReader(padJSON(`{}`, maxJSONBodyBytes+1)))

		f.worker.DoRaw(http.MethodPost, path, "application/json", chunkedBody).RequireProblem(domain.CodeTooLarge)
	}
}

func TestABodyThatIsNotJSONIsMalformed(t *testing.T) {
	f := startFixture(t)

	for _, path := range []string{"/auth/login", "/sync/outbox"} {
		f.worker.DoRaw(http.MethodPost, path, "application/json", strings.NewReader(`{"`)).RequireProblem(domain.CodeMalformed)
		f.worker.DoRaw(http.MethodPost, path, "application/json", nil).RequireProblem(domain.CodeMalformed)
	}
}

func TestAValidationErrorNamesThePropertyAndNeverAValue(t *testing.T) {
	f := startFixture(t)
	const password = "my secret password"
	bodiesByField := map[string]testsupport.Object{
		"username": {"password": password},
		"password": {"username": "maya", "password": []string{password}},
	}

	for field, body := range bodiesByField {
		response := f.server.NewClient().Post("/auth/login", body)

		response.RequireInvalidField(field)
		testsupport.RequireEqual(t, strings.Contains(string(response.Body)+f.server.Log.String(), password), false)
	}
}

func TestAnInvalidParameterIsNamed(t *testing.T) {
	f := startFixture(t)

	f.dispatcher.Get("/dispatch/jobs/not-a-uuid").RequireInvalidField("id")
	f.worker.Get("/sync?pendingCount=-1").RequireInvalidField("pendingCount")
	f.worker.Get("/sync?failedCount=many").RequireInvalidField("failedCount")
}

func TestAMalformedIDInABodyIsNamed(t *testing.T) {
	f := startFixture(t)

	response := f.dispatcher.Post("/dispatch/jobs", testsupport.BuildJobDetails(testsupport.Object{"assigneeId": "maya"}))

	response.RequireInvalidField("assigneeId")
}

func TestUnknownRoutesAndMethodsGetProblemDetails(t *testing.T) {
	f := startFixture(t)

	f.worker.Get("/metrics").RequireProblem(domain.CodeNotFound)
	f.worker.Delete("/sync").RequireProblem(domain.CodeMethodNotAllowed)
}

func TestAnUnexpectedFailureIsLoggedAndNotDescribedToTheClient(t *testing.T) {
	f := startFixture(t)
	f.server.Exec(`ALTER TABLE price_list_items RENAME TO renamed_table`)

	problem := f.worker.Get("/sync").RequireProblem(domain.CodeInternal)

	testsupport.RequireEqual(t, problem.Detail, "internal server error")
	testsupport.RequireEqual(t, strings.Contains(f.server.Log.String(), "price_list_items"), true)
}

func TestALargeReplyIsCompressed(t *testing.T) {
	f := startFixture(t)
	f.createFieldJobs(20)

	compressed := f.worker.WithHeader("Accept-Encoding", "gzip").Get("/sync")
	plain := f.worker.WithHeader("Accept-Encoding", "identity").Get("/sync")

	testsupport.RequireEqual(t, compressed.Header.Get("Content-Encoding"), "gzip")
	testsupport.RequireEqual(t, len(compressed.Body) < len(plain.Body)/4, true)
}
