package httpapi

import (
	"context"

	"fielddispatch/internal/api"
)

func (s *Server) CreatePings(ctx context.Context, request api.CreatePingsRequestObject) (api.CreatePingsResponseObject, error) {
	skippedCount, err := s.store.CreatePings(ctx, getExchange(ctx).session.ID, *request.Body)
	return api.CreatePings200JSONResponse{SkippedCount: skippedCount}, err
}

func (s *Server) SetLocationSharing(ctx context.Context, request api.SetLocationSharingRequestObject) (api.SetLocationSharingResponseObject, error) {
	err := s.store.SetLocationSharing(ctx, getActor(ctx), request.Body.SharingLocation)
	return api.SetLocationSharing200JSONResponse(*request.Body), err
}

func (s *Server) ListLocations(ctx context.Context, _ api.ListLocationsRequestObject) (api.ListLocationsResponseObject, error) {
	locations, err := s.store.ListLocations(ctx, getActor(ctx).OrgID)
	return api.ListLocations200JSONResponse{Locations: locations}, err
}

func (s *Server) ListWorkerPings(ctx context.Context, request api.ListWorkerPingsRequestObject) (api.ListWorkerPingsResponseObject, error) {
	locations, err := s.store.ListWorkerPings(ctx, getActor(ctx).OrgID, request.ID, request.Params.Date.Time)
	return api.ListWorkerPings200JSONResponse{Locations: locations}, err
}
