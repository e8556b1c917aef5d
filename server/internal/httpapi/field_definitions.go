package httpapi

import (
	"context"

	"fielddispatch/internal/api"
)

func (s *Server) ListFieldDefinitions(ctx context.Context, _ api.ListFieldDefinitionsRequestObject) (api.ListFieldDefinitionsResponseObject, error) {
	definitions, err := s.store.ListFieldDefinitions(ctx, getActor(ctx).OrgID)
	return api.ListFieldDefinitions200JSONResponse{FieldDefinitions: definitions}, err
}

func (s *Server) CreateFieldDefinition(ctx context.Context, request api.CreateFieldDefinitionRequestObject) (api.CreateFieldDefinitionResponseObject, error) {
	definition, err := s.store.CreateFieldDefinition(ctx, getActor(ctx), *request.Body)
	return api.CreateFieldDefinition201JSONResponse(definition), err
}

func (s *Server) UpdateFieldDefinition(ctx context.Context, request api.UpdateFieldDefinitionRequestObject) (api.UpdateFieldDefinitionResponseObject, error) {
	definition, err := s.store.UpdateFieldDefinition(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateFieldDefinition200JSONResponse(definition), err
}
