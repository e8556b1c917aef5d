// Package httpapi serves the API that openapi.yaml describes. Handlers are methods of Server, one file per resource.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"os"
	"sync"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/prometheus/client_golang/prometheus"

	"fielddispatch/internal/api"
	"fielddispatch/internal/auth"
	"fielddispatch/internal/consolefiles"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
	"fielddispatch/internal/filestore"
	"fielddispatch/internal/store"
)

// Options are a Server's dependencies and settings.
type Options struct {
	Store        *store.Store
	Files        filestore.Store
	Hub          *events.Hub
	AccessTokens *auth.AccessTokens
	Logger       *slog.Logger
	Metrics      prometheus.Registerer
	// TrustedProxies are the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	Browsers       BrowserPolicy
	ConsoleDir     string
	BasemapFile    string
}

// Server is the API's http.Handler.
type Server struct {
	store           *store.Store
	files           filestore.Store
	hub             *events.Hub
	logger          *slog.Logger
	options         Options
	operations      map[routeKey]*operation
	requestDuration *prometheus.HistogramVec
	sockets         sync.WaitGroup
	handler         http.Handler
}

// NewServer returns a Server with all routes.
func NewServer(options Options) (*Server, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	server := &Server{
		store:           options.Store,
		files:           options.Files,
		hub:             options.Hub,
		logger:          options.Logger,
		options:         options,
		operations:      operations,
		requestDuration: registerRequestDuration(options.Metrics),
	}
	server.handler, err = server.createRouter()
	return server, err
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.handler.ServeHTTP(w, r)
}

func (s *Server) createRouter() (http.Handler, error) {
	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.ContentTypes(compressedContentTypes))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	fallback, err := s.createFallbackHandler()
	if err != nil {
		return nil, fmt.Errorf("CONSOLE_DIR: %w", err)
	}
	router := chi.NewRouter()
	router.Use(func(next http.Handler) http.Handler { return compress(next) }, s.observeRequest, s.recoverPanic)
	if isOriginAllowed := s.options.Browsers.IsOriginAllowed; isOriginAllowed != nil {
		router.Use(cors.Handler(createCORSOptions(isOriginAllowed)))
	}
	router.NotFound(fallback.ServeHTTP)
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		s.writeProblem(w, r, domain.Errorf(domain.CodeMethodNotAllowed, "the route does not support this method"))
	})
	handlers := api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeRequestProblem,
		ResponseErrorHandlerFunc: s.writeProblem,
	})
	api.HandlerWithOptions(handlers, api.ChiServerOptions{
		BaseRouter:       router.With(s.guardOperation),
		ErrorHandlerFunc: s.writeRequestProblem,
	})
	return router, nil
}

// createFallbackHandler serves the paths that are not in the API: the console, if there is one.
func (s *Server) createFallbackHandler() (http.Handler, error) {
	notFound := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		s.writeProblem(w, r, domain.NewNotFoundError("route"))
	})
	if s.options.ConsoleDir == "" {
		return notFound, nil
	}
	return consolefiles.NewHandler(os.DirFS(s.options.ConsoleDir), notFound)
}

var compressedContentTypes = []string{
	"application/json", "application/geo+json", "image/svg+xml", "text/css", "text/csv", "text/html", "text/javascript",
}
