package httpapi

import (
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"fielddispatch"
)

const (
	mebibyte          = 1 << 20
	defaultMaxBodyMiB = 2
)

// An operation's tag in openapi.yaml says who may call it. The tags `worker` and `dispatcher` are roles.
const (
	tagPublic  = "public"
	tagAccount = "account"
)

type routeKey struct{ method, pattern string }

// operation is what openapi.yaml says about one method of one path.
type operation struct {
	route             *routers.Route
	tag               string
	maxBodyBytes      int64
	validationOptions *openapi3filter.Options
	// isSessionCheckedByHandler leaves the lookup of an access token's session and role to the handler.
	isSessionCheckedByHandler bool
}

var loadOperations = sync.OnceValues(func() (map[routeKey]*operation, error) {
	// The validator ignores this format by default, and the decoder's error would not name the property.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	document, err := openapi3.NewLoader().LoadFromData(fielddispatch.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// guardOperation authenticates. With security requirements, the validator would also buffer every body.
	document.Security = nil

	operations := map[routeKey]*operation{}
	for pattern, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			if len(definition.Tags) != 1 {
				return nil, fmt.Errorf("operation %s must have exactly one tag", definition.OperationID)
			}
			route := &routers.Route{Spec: document, Path: pattern, PathItem: pathItem, Method: method, Operation: definition}
			operations[routeKey{method, pattern}] = newOperation(route)
		}
	}
	return operations, nil
})

func newOperation(route *routers.Route) *operation {
	extensions := route.Operation.Extensions
	maxBodyMiB, hasOwnLimit := extensions["x-max-body-mib"].(float64)
	if !hasOwnLimit {
		maxBodyMiB = defaultMaxBodyMiB
	}
	return &operation{
		route:        route,
		tag:          route.Operation.Tags[0],
		maxBodyBytes: int64(maxBodyMiB * mebibyte),
		validationOptions: &openapi3filter.Options{
			ExcludeRequestBody: extensions["x-handler-validates-body"] == true,
		},
		isSessionCheckedByHandler: extensions["x-handler-checks-session"] == true,
	}
}
