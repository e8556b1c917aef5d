package app

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"fielddispatch/internal/events"
)

// MetricsHandler serves /metrics in the Prometheus format.
func (a *App) MetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))
	return mux
}

func createMetrics(pool *pgxpool.Pool, hub *events.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "fielddispatch_event_sockets",
		Help: "Authenticated WebSocket connections.",
	}, func() float64 { return float64(hub.CountSubscriptions()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "fielddispatch_database_connections_in_use",
		Help: "Pool connections that are in use.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "fielddispatch_database_connection_wait_seconds_total",
		Help: "Time spent waiting for a pool connection.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	return registry
}
