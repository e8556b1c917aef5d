package httpapi

import (
	"context"

	"fielddispatch/internal/api"
)

func (s *Server) CreateJob(ctx context.Context, request api.CreateJobRequestObject) (api.CreateJobResponseObject, error) {
	job, err := s.store.CreateJob(ctx, getActor(ctx), *request.Body)
	return api.CreateJob201JSONResponse(job), err
}

func (s *Server) GetJob(ctx context.Context, request api.GetJobRequestObject) (api.GetJobResponseObject, error) {
	job, err := s.store.GetDispatchJob(ctx, getActor(ctx).OrgID, request.ID)
	return api.GetJob200JSONResponse(job), err
}

func (s *Server) UpdateJob(ctx context.Context, request api.UpdateJobRequestObject) (api.UpdateJobResponseObject, error) {
	job, err := s.store.UpdateJob(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateJob200JSONResponse(job), err
}

func (s *Server) SetJobFieldValue(ctx context.Context, request api.SetJobFieldValueRequestObject) (api.SetJobFieldValueResponseObject, error) {
	input := api.FieldValueCreate{FieldKey: request.Key, Value: request.Body.Value}
	value, err := s.store.SetFieldValue(ctx, getActor(ctx), request.ID, input)
	return api.SetJobFieldValue200JSONResponse(value), err
}

func (s *Server) CreateJobNote(ctx context.Context, request api.CreateJobNoteRequestObject) (api.CreateJobNoteResponseObject, error) {
	report, err := s.store.CreateNote(ctx, getActor(ctx), request.ID, request.Body.Note)
	return api.CreateJobNote201JSONResponse(report), err
}
