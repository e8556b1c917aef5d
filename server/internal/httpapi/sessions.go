package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/auth"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/store"
)

func (s *Server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	account, err := s.verifyCredentials(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	refreshToken := auth.NewSessionToken()
	sessionID, err := s.store.CreateSession(ctx, account, domain.SessionKindBearer, auth.HashToken(refreshToken))
	if err != nil {
		return nil, err
	}
	session, err := s.issueTokens(account.Worker, sessionID, refreshToken)
	return api.Login200JSONResponse(session), err
}

func (s *Server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	sessionID, worker, err := s.store.RefreshSession(ctx, auth.HashToken(request.Body.RefreshToken))
	if err != nil {
		return nil, err
	}
	session, err := s.issueTokens(worker, sessionID, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (s *Server) Logout(ctx context.Context, request api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, s.store.DeleteSession(ctx, auth.HashToken(request.Body.RefreshToken))
}

func (s *Server) CreateConsoleSession(ctx context.Context, request api.CreateConsoleSessionRequestObject) (api.CreateConsoleSessionResponseObject, error) {
	exchange := getExchange(ctx)
	if err := s.options.Browsers.checkOrigin(exchange.request); err != nil {
		return nil, err
	}
	account, err := s.verifyCredentials(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	if account.Role != api.RoleDispatcher {
		return nil, domain.Errorf(domain.CodeForbidden, "the console requires the dispatcher role")
	}
	token := auth.NewSessionToken()
	if _, err := s.store.CreateSession(ctx, account, domain.SessionKindCookie, auth.HashToken(token)); err != nil {
		return nil, err
	}
	http.SetCookie(exchange.writer, s.options.Browsers.createSessionCookie(token))
	return api.CreateConsoleSession201JSONResponse(s.describeConsoleSession(account.Worker)), nil
}

func (s *Server) GetConsoleSession(ctx context.Context, _ api.GetConsoleSessionRequestObject) (api.GetConsoleSessionResponseObject, error) {
	actor := getActor(ctx)
	member, err := s.store.GetTeamMember(ctx, actor.OrgID, actor.WorkerID)
	return api.GetConsoleSession200JSONResponse(s.describeConsoleSession(member.Worker)), err
}

func (s *Server) DeleteConsoleSession(ctx context.Context, _ api.DeleteConsoleSessionRequestObject) (api.DeleteConsoleSessionResponseObject, error) {
	exchange := getExchange(ctx)
	if err := s.options.Browsers.checkOrigin(exchange.request); err != nil {
		return nil, err
	}
	if cookie, err := exchange.request.Cookie(sessionCookieName); err == nil {
		if err := s.store.DeleteSession(ctx, auth.HashToken(cookie.Value)); err != nil {
			return nil, err
		}
	}
	http.SetCookie(exchange.writer, s.options.Browsers.createSessionCookie(""))
	return api.DeleteConsoleSession204Response{}, nil
}

// verifyCredentials returns the active account that credentials identify, within the limit of failed sign-ins.
func (s *Server) verifyCredentials(ctx context.Context, credentials api.Credentials) (store.Account, error) {
	clientNetwork := getClientNetwork(getExchange(ctx).request, s.options.TrustedProxies)
	limitKey := auth.HashToken(clientNetwork.String() + " " + domain.NormalizeUsername(credentials.Username))
	if err := s.store.CheckSignInLimit(ctx, limitKey); err != nil {
		return store.Account{}, err
	}
	account, err := s.store.GetAccount(ctx, credentials.Username)
	if err != nil && !domain.HasCode(err, domain.CodeNotFound) {
		return store.Account{}, err
	}
	if auth.VerifyPassword(account.PasswordHash, credentials.Password) && account.IsActive {
		return account, s.store.RecordSignInSuccess(ctx, limitKey)
	}
	// A client must not avoid the count by disconnecting.
	if err := s.store.RecordSignInFailure(context.WithoutCancel(ctx), limitKey); err != nil {
		return store.Account{}, err
	}
	return store.Account{}, domain.Errorf(domain.CodeUnauthenticated, "the username or the password is wrong")
}

func (s *Server) issueTokens(worker api.Worker, sessionID uuid.UUID, refreshToken string) (api.Session, error) {
	accessToken, err := s.options.AccessTokens.Issue(worker.ID, sessionID)
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, Worker: worker}, err
}

func (s *Server) describeConsoleSession(worker api.Worker) api.ConsoleSession {
	return api.ConsoleSession{Worker: worker, HasBasemap: s.options.BasemapFile != ""}
}
