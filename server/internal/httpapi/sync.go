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

func (s *Server) PushOutbox(ctx context.Context, request api.PushOutboxRequestObject) (api.PushOutboxResponseObject, error) {
	session := getExchange(ctx).session
	cursor := domain.GetOrDefault(request.Body.Cursor, "")
	if cursor != "" && domain.ParseCursor(cursor).Epoch != session.SyncHead.Epoch {
		return nil, domain.Errorf(domain.CodeEpochChanged, "cursor is of another epoch; resend the accepted entries first")
	}
	entries, err := domain.ParseEntries(request.Body.Entries)
	if err != nil {
		return nil, err
	}
	results, err := s.store.Push(ctx, session.Actor, entries)
	return api.PushOutbox200JSONResponse{Results: results}, err
}
