package httpapi

import (
	"context"

	"fielddispatch/internal/api"
)

func (s *Server) GetOrganization(ctx context.Context, _ api.GetOrganizationRequestObject) (api.GetOrganizationResponseObject, error) {
	organization, err := s.store.GetOrganization(ctx, getActor(ctx).OrgID)
	return api.GetOrganization200JSONResponse(organization), err
}

func (s *Server) UpdateOrganization(ctx context.Context, request api.UpdateOrganizationRequestObject) (api.UpdateOrganizationResponseObject, error) {
	organization, err := s.store.UpdateOrganization(ctx, getActor(ctx), *request.Body)
	return api.UpdateOrganization200JSONResponse(organization), err
}
