package httpapi

import (
	"context"

	"fielddispatch/internal/api"
)

func (s *Server) LookupPostcode(ctx context.Context, request api.LookupPostcodeRequestObject) (api.LookupPostcodeResponseObject, error) {
	towns, err := s.store.LookupPostcode(ctx, getActor(ctx).OrgID, request.Code)
	if err != nil {
		return nil, err
	}
	return api.LookupPostcode200JSONResponse{Town: towns[0].Town, Lat: towns[0].Lat, Lng: towns[0].Lng, Towns: towns}, nil
}

func (s *Server) ListTowns(ctx context.Context, request api.ListTownsRequestObject) (api.ListTownsResponseObject, error) {
	towns, err := s.store.ListTowns(ctx, getActor(ctx).OrgID, request.Params)
	return api.ListTowns200JSONResponse{Towns: towns}, err
}
