// Package auth hashes passwords and issues tokens.
package auth

import (
	"crypto/rand"
	"fmt"
	"sync"

	"golang.org/x/crypto/bcrypt"

	"fielddispatch/internal/domain"
)

var getDecoyHash = sync.OnceValues(func() (string, error) { return HashPassword(rand.Text()) })

// HashPassword validates a new password and returns its bcrypt hash.
func HashPassword(password string) (string, error) {
	if err := domain.ValidatePassword(password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword reports whether password matches hash. An empty hash stands for an unknown username:
// it matches nothing and takes as long, so the response time does not reveal which usernames exist.
func VerifyPassword(hash, password string) bool {
	if hash == "" {
		hash, _ = getDecoyHash()
	}
	isMatch := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
	// bcrypt ignores everything after 72 bytes, so a longer password would match its own prefix.
	return isMatch && domain.ValidatePassword(password) == nil
}
