package httpapi

import (
	"context"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/store"
)

func (s *Server) ListJobs(ctx context.Context, request api.ListJobsRequestObject) (api.ListJobsResponseObject, error) {
	params := request.Params
	cursor, err := domain.ParsePageCursor(params.Cursor)
	if err != nil {
		return nil, err
	}
	filter, _, err := s.createJobFilter(ctx, api.ExportJobsParams{
		Q: params.Q, Status: params.Status, AssigneeID: params.AssigneeID, IsUnassigned: params.IsUnassigned,
		From: params.From, To: params.To,
	})
	if err != nil {
		return nil, err
	}
	page, err := s.store.ListJobs(ctx, filter, cursor, domain.GetOrDefault(params.Limit, domain.DefaultPageSize))
	return api.ListJobs200JSONResponse(page), err
}

func (s *Server) GetBoard(ctx context.Context, request api.GetBoardRequestObject) (api.GetBoardResponseObject, error) {
	orgID := getActor(ctx).OrgID
	location, err := s.store.GetTimeZone(ctx, orgID)
	if err != nil {
		return nil, err
	}
	dayStart, dayEnd := domain.GetDayBounds(request.Params.Date.Time, location)
	board, err := s.store.GetBoard(ctx, orgID, dayStart, dayEnd)
	return api.GetBoard200JSONResponse(board), err
}

func (s *Server) ListActivity(ctx context.Context, _ api.ListActivityRequestObject) (api.ListActivityResponseObject, error) {
	activities, err := s.store.ListActivity(ctx, getActor(ctx).OrgID)
	return api.ListActivity200JSONResponse{Activities: activities}, err
}

// createJobFilter also returns the organization's time zone, in which it reads the days of params.
func (s *Server) createJobFilter(ctx context.Context, params api.ExportJobsParams) (store.JobFilter, *time.Location, error) {
	filter := store.JobFilter{
		OrgID:        getActor(ctx).OrgID,
		SearchText:   domain.GetOrDefault(params.Q, ""),
		Statuses:     domain.GetOrDefault(params.Status, nil),
		AssigneeID:   params.AssigneeID,
		IsUnassigned: domain.GetOrDefault(params.IsUnassigned, false),
	}
	var validator domain.Validator
	validator.CheckText("q", filter.SearchText, domain.MaxShortTextLength)
	if err := validator.Err(); err != nil {
		return filter, nil, err
	}
	location, err := s.store.GetTimeZone(ctx, filter.OrgID)
	if err != nil {
		return filter, nil, err
	}
	if params.From != nil {
		dayStart, _ := domain.GetDayBounds(params.From.Time, location)
		filter.StartsFrom = &dayStart
	}
	if params.To != nil {
		_, dayEnd := domain.GetDayBounds(params.To.Time, location)
		filter.StartsBefore = &dayEnd
	}
	return filter, location, nil
}
