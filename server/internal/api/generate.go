// Package api holds the models and handler interfaces that are generated from openapi.yaml.
// The models are the record types of every layer, so no layer copies them into types of its own.
package api

//go:generate go tool oapi-codegen -config models.yaml ../../openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml ../../openapi.yaml
