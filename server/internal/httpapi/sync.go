package httpapi

import (
	"context"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

func (s *Server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	session := getExchange(ctx).session
	cursor := domain.ParseCursor(domain.GetOrDefault(request.Params.Since, ""))
	page, err := s.store.Pull(ctx, session, cursor)
	if err != nil {
		return nil, err
	}
	s.store.RecordPhoneState(session, cursor, request.Params.PendingCount, request.Params.FailedCount)
	return api.PullChanges200JSONResponse(page), nil
}
