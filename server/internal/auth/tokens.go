package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// AccessTokenLifetime is how long an access token is valid.
const AccessTokenLifetime = 15 * time.Minute

// AccessTokens issues and verifies access tokens.
type AccessTokens struct {
	secret []byte
	now    func() time.Time
	parser *jwt.Parser
}

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// NewAccessTokens returns an AccessTokens that signs with secret and reads the time from now.
func NewAccessTokens(secret string, now func() time.Time) *AccessTokens {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(now),
	)
	return &AccessTokens{secret: []byte(secret), now: now, parser: parser}
}

// Issue returns an access token for a session.
func (t *AccessTokens) Issue(workerID, sessionID uuid.UUID) (string, error) {
	now := t.now()
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   workerID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(AccessTokenLifetime)),
		},
		SessionID: sessionID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(t.secret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return token, nil
}

// Verify checks the token's signature and expiry, and returns its session's id.
func (t *AccessTokens) Verify(token string) (uuid.UUID, error) {
	var claims accessClaims
	if _, err := t.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return t.secret, nil }); err != nil {
		return uuid.Nil, fmt.Errorf("verify access token: %w", err)
	}
	return claims.SessionID, nil
}

// NewSessionToken returns a random refresh token or cookie value.
func NewSessionToken() string {
	return rand.Text()
}

// HashToken returns the form in which a session token or a rate limit key is stored.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
