package httpapi

import (
	"context"
	"net/http"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"fielddispatch/internal/domain"
)

type exchangeKey struct{}

// exchange holds what the generated handler interface does not pass to a handler.
type exchange struct {
	request *http.Request
	writer  http.ResponseWriter
	session domain.Session
}

func getExchange(ctx context.Context) *exchange {
	return ctx.Value(exchangeKey{}).(*exchange)
}

// getActor returns the signed-in account of an operation that is not public.
func getActor(ctx context.Context) domain.Actor {
	return getExchange(ctx).session.Actor
}

// guardOperation runs between routing and a handler. It authorizes and limits the request before validating it,
// because validation reads the whole body.
func (s *Server) guardOperation(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		operation := s.operations[routeKey{r.Method, chi.RouteContext(r.Context()).RoutePattern()}]

		session, err := s.authorize(r, operation)
		if err == nil {
			err = limitBody(w, r, operation.maxBodyBytes)
		}
		if err == nil {
			err = validateRequest(r, operation)
		}
		if err != nil {
			s.writeProblem(w, r, err)
			return
		}
		ctx := context.WithValue(r.Context(), exchangeKey{}, &exchange{request: r, writer: w, session: session})
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func limitBody(w http.ResponseWriter, r *http.Request, maxBodyBytes int64) error {
	if r.ContentLength > maxBodyBytes {
		return &http.MaxBytesError{Limit: maxBodyBytes}
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
	return nil
}

func validateRequest(r *http.Request, operation *operation) error {
	routeParams := chi.RouteContext(r.Context()).URLParams
	pathParams := make(map[string]string, len(routeParams.Keys))
	for index, key := range routeParams.Keys {
		pathParams[key] = routeParams.Values[index]
		if unescaped, err := url.PathUnescape(pathParams[key]); err == nil {
			pathParams[key] = unescaped
		}
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: pathParams, Route: operation.route, Options: operation.validationOptions,
	})
	if err != nil {
		return describeRequestError(err)
	}
	return nil
}
