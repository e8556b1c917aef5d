package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"fielddispatch/internal/auth"
)

const secret = "a secret of at least 32 bytes for tests"

func TestVerifyAcceptsOnlyExpiringHS256TokensOfItsSecret(t *testing.T) {
	sessionID := uuid.New()
	claims := jwt.MapClaims{"sid": sessionID, "exp": time.Now().Add(time.Hour).Unix()}
	testCases := map[string]struct {
		method  jwt.SigningMethod
		key     any
		claims  jwt.MapClaims
		isValid bool
	}{
		"valid":             {jwt.SigningMethodHS256, []byte(secret), claims, true},
		"another secret":    {jwt.SigningMethodHS256, []byte("another secret"), claims, false},
		"another algorithm": {jwt.SigningMethodHS512, []byte(secret), claims, false},
		"unsigned":          {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims, false},
		"no expiry":         {jwt.SigningMethodHS256, []byte(secret), jwt.MapClaims{"sid": sessionID}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			if err != nil {
				t.Fatal(err)
			}

			verifiedID, err := auth.NewAccessTokens(secret, time.Now).Verify(token)

			if isAccepted := err == nil && verifiedID == sessionID; isAccepted != testCase.isValid {
				t.Fatalf("accepted = %t, expected %t (error: %v)", isAccepted, testCase.isValid, err)
			}
		})
	}
}
