package httpapi

import (
	"context"

	"fielddispatch/internal/api"
	"fielddispatch/internal/auth"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/store"
)

func (s *Server) ListWorkers(ctx context.Context, _ api.ListWorkersRequestObject) (api.ListWorkersResponseObject, error) {
	members, err := s.store.ListTeamMembers(ctx, getActor(ctx).OrgID)
	return api.ListWorkers200JSONResponse{Workers: members}, err
}

func (s *Server) GetWorker(ctx context.Context, request api.GetWorkerRequestObject) (api.GetWorkerResponseObject, error) {
	member, err := s.store.GetTeamMember(ctx, getActor(ctx).OrgID, request.ID)
	return api.GetWorker200JSONResponse(member), err
}

func (s *Server) CreateWorker(ctx context.Context, request api.CreateWorkerRequestObject) (api.CreateWorkerResponseObject, error) {
	body := *request.Body
	if err := domain.ValidateWorkerCreate(body); err != nil {
		return nil, err
	}
	passwordHash, err := auth.HashPassword(body.Password)
	if err != nil {
		return nil, err
	}
	worker, err := s.store.CreateWorker(ctx, getActor(ctx), store.NewAccount{
		Username: body.Username, DisplayName: body.DisplayName, Role: body.Role, PasswordHash: passwordHash,
	})
	return api.CreateWorker201JSONResponse{Worker: worker}, err
}

func (s *Server) UpdateWorker(ctx context.Context, request api.UpdateWorkerRequestObject) (api.UpdateWorkerResponseObject, error) {
	if err := domain.ValidateWorkerUpdate(*request.Body); err != nil {
		return nil, err
	}
	member, err := s.store.UpdateWorker(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateWorker200JSONResponse(member), err
}

func (s *Server) ResetWorkerPassword(ctx context.Context, request api.ResetWorkerPasswordRequestObject) (api.ResetWorkerPasswordResponseObject, error) {
	passwordHash, err := auth.HashPassword(request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.ResetWorkerPassword204Response{}, s.store.ResetPassword(ctx, getActor(ctx).OrgID, request.ID, passwordHash)
}

func (s *Server) ListRejectedChanges(ctx context.Context, request api.ListRejectedChangesRequestObject) (api.ListRejectedChangesResponseObject, error) {
	changes, err := s.store.ListRejectedChanges(ctx, getActor(ctx).OrgID, request.ID)
	return api.ListRejectedChanges200JSONResponse{RejectedChanges: changes}, err
}
