// Package fielddispatch embeds the API contract.
package fielddispatch

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml, from which requests are authorized and validated.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
