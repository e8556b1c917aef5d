package domain

import (
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"fielddispatch/internal/api"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the most that bcrypt hashes.
	maxPasswordBytes = 72
)

// After MaxSignInFailures within SignInFailureWindow, a username is refused from that client address.
const (
	MaxSignInFailures   = 10
	SignInFailureWindow = 15 * time.Minute
)

// Actor is the signed-in account on whose behalf a request runs.
type Actor struct {
	WorkerID uuid.UUID
	OrgID    uuid.UUID
	Role     api.Role
}

// IsDispatcher reports whether the actor has the dispatcher role.
func (a Actor) IsDispatcher() bool {
	return a.Role == api.RoleDispatcher
}

// CheckRole returns CodeForbidden unless the actor has role.
func (a Actor) CheckRole(role api.Role) error {
	if a.Role != role {
		return Errorf(CodeForbidden, "the operation requires the %s role", role)
	}
	return nil
}

// SessionKind says how a session's secret travels.
type SessionKind string

// A bearer session's secret is a refresh token; a cookie session's is the console's cookie.
const (
	SessionKindBearer SessionKind = "bearer"
	SessionKindCookie SessionKind = "cookie"
)

// Lifetime is counted from the last refresh of a bearer session, and from the sign-in of a cookie session.
func (k SessionKind) Lifetime() time.Duration {
	if k == SessionKindCookie {
		return 14 * 24 * time.Hour
	}
	return 60 * 24 * time.Hour
}

// Session is an authenticated session. It includes the SyncHead, so a pull without changes needs no second query.
type Session struct {
	ID       uuid.UUID
	Actor    Actor
	SyncHead SyncHead
}

// NormalizeUsername returns the stored form of a username, in which case and surrounding spaces do not matter.
func NormalizeUsername(username string) string {
	return norm.NFC.String(strings.ToLower(strings.TrimSpace(username)))
}

// ValidatePassword checks the length of a new password.
func ValidatePassword(password string) error {
	var validator Validator
	validator.checkPassword(password)
	return validator.Err()
}

// ValidateWorkerCreate checks a new account.
func ValidateWorkerCreate(account api.WorkerCreate) error {
	var validator Validator
	validator.CheckRequiredText("username", account.Username, MaxShortTextLength)
	validator.CheckRequiredText("displayName", account.DisplayName, MaxShortTextLength)
	validator.checkPassword(account.Password)
	return validator.Err()
}

// ValidateWorkerUpdate checks the changes to an account.
func ValidateWorkerUpdate(update api.WorkerUpdate) error {
	var validator Validator
	if update.DisplayName != nil {
		validator.CheckRequiredText("displayName", *update.DisplayName, MaxShortTextLength)
	}
	return validator.Err()
}

func (v *Validator) checkPassword(password string) {
	isLongEnough := utf8.RuneCountInString(password) >= minPasswordLength
	v.Check(isLongEnough, "password", "must be at least %d characters", minPasswordLength)
	v.Check(len(password) <= maxPasswordBytes, "password", "must be at most %d bytes", maxPasswordBytes)
}
