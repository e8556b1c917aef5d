package httpapi

import (
	"context"
	"net/http"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// pullReply is a response that reads its page while it is being written.
type pullReply func(w http.ResponseWriter) error

func (reply pullReply) VisitPullChangesResponse(w http.ResponseWriter) error {
	return reply(w)
}

func (s *Server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	session := getExchange(ctx).session
	cursor := domain.ParseCursor(domain.GetOrDefault(request.Params.Since, ""))
	readPage := func(sendJobs func(jobs []api.Job)) (api.SyncPage, error) {
		page, err := s.store.Pull(ctx, session, cursor, sendJobs)
		if err == nil {
			s.store.RecordPhoneState(session, cursor, request.Params.PendingCount, request.Params.FailedCount)
		}
		return page, err
	}
	return pullReply(func(w http.ResponseWriter) error {
		writer := pageWriter{response: w}
		err := writer.write(readPage)
		if err != nil && writer.hasStarted() {
			s.abortReply(ctx, err)
		}
		return err
	}), nil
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
