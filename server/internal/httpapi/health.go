package httpapi

import (
	"context"
	"time"

	"fielddispatch/internal/api"
)

const readinessTimeout = 2 * time.Second

func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return api.GetReadiness200JSONResponse{Status: api.HealthStatusOk}, s.store.CheckSchema(ctx)
}
