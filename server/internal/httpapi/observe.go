package httpapi

import (
	"cmp"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

func registerRequestDuration(registerer prometheus.Registerer) *prometheus.HistogramVec {
	return promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "fielddispatch_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10},
	}, []string{"method", "route", "status"})
}

// observeRequest logs and measures each request. It records the route's pattern, never the URL, a header or a body.
func (s *Server) observeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)

		duration := time.Since(start)
		method, route := r.Method, getRoutePattern(r)
		if route == "" {
			// The client chose both, so they would make the number of metric series unbounded.
			method, route = "other", "other"
		}
		// Only a hijacked connection has no status.
		status := cmp.Or(recorder.Status(), http.StatusSwitchingProtocols)
		s.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
		s.logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("method", r.Method), slog.String("route", route), slog.Int("status", status),
			slog.Float64("duration_ms", float64(duration.Microseconds())/1000))
	})
}

func (s *Server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch value := recover(); value {
			case nil:
			case http.ErrAbortHandler:
				panic(value)
			default:
				s.writeProblem(w, r, describePanic(value))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func describePanic(value any) error {
	return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}
