package testsupport

import (
	"crypto/rand"
	"maps"
	"net/http"
	"strings"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"fielddispatch/internal/api"
	"fielddispatch/internal/auth"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/store"
)

// Password is the password of every account that the factories create.
const Password = "password for tests"

// The minimum cost keeps tests fast under the race detector.
var getPasswordHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// Company is an organization in the US, with USD and New York time, and its first dispatcher.
type Company struct {
	ID         uuid.UUID
	Dispatcher *Client

	server *Server
}

// CreateCompany creates an organization and signs its dispatcher in.
func (s *Server) CreateCompany() *Company {
	s.t.Helper()
	organization := domain.OrganizationCreate{Name: "Harbor Plumbing", Country: "US", Currency: "USD", TimeZone: "America/New_York"}
	account := s.buildAccount("Dana Dispatcher", api.RoleDispatcher)
	dispatcher, err := s.Store.CreateOrganization(s.t.Context(), organization, account)
	RequireNoError(s.t, err)
	return &Company{ID: dispatcher.OrgID, Dispatcher: s.signIn(dispatcher, account), server: s}
}

// CreateWorker creates a worker and signs it in.
func (c *Company) CreateWorker() *Client {
	c.server.t.Helper()
	return c.CreateAccount("Wes Worker", api.RoleWorker)
}

// CreateAccount creates an account and signs it in.
func (c *Company) CreateAccount(displayName string, role api.Role) *Client {
	server := c.server
	server.t.Helper()
	account := server.buildAccount(displayName, role)
	worker, err := server.Store.CreateWorker(server.t.Context(), c.Dispatcher.Actor(), account)
	RequireNoError(server.t, err)
	return server.signIn(worker, account)
}

// BuildJobDetails returns valid job details, with the properties of overrides.
func BuildJobDetails(overrides ...Object) Object {
	details := Object{
		"customerName":   "Sam Lee",
		"address":        "12 Pier Road",
		"description":    "Replace the tap",
		"scheduledStart": "2027-03-15T14:00:00Z",
		"durationMin":    60,
	}
	for _, override := range overrides {
		maps.Copy(details, override)
	}
	return details
}

// CreateJob creates a job for assignee, or an unassigned one if assignee is nil.
func (c *Company) CreateJob(assignee *Client, overrides ...Object) api.DispatchJob {
	c.server.t.Helper()
	body := BuildJobDetails(overrides...)
	if assignee != nil {
		body["assigneeId"] = assignee.ID
	}
	return Decode[api.DispatchJob](c.Dispatcher.Post("/dispatch/jobs", body), http.StatusCreated)
}

// GetJob reads a job as the dispatcher.
func (c *Company) GetJob(jobID uuid.UUID) api.DispatchJob {
	c.server.t.Helper()
	return Decode[api.DispatchJob](c.Dispatcher.Get("/dispatch/jobs/"+jobID.String()), http.StatusOK)
}

// UpdateJob patches a job as the dispatcher.
func (c *Company) UpdateJob(jobID uuid.UUID, patch Object) api.DispatchJob {
	c.server.t.Helper()
	return Decode[api.DispatchJob](c.Dispatcher.Patch("/dispatch/jobs/"+jobID.String(), patch), http.StatusOK)
}

func (s *Server) buildAccount(displayName string, role api.Role) store.NewAccount {
	passwordHash, err := getPasswordHash()
	RequireNoError(s.t, err)
	username := string(role) + "-" + strings.ToLower(rand.Text()[:8])
	return store.NewAccount{Username: username, DisplayName: displayName, Role: role, PasswordHash: string(passwordHash)}
}

func (s *Server) signIn(worker api.Worker, account store.NewAccount) *Client {
	s.t.Helper()
	sessionID, err := s.Store.CreateSession(s.t.Context(), store.Account{Worker: worker, PasswordHash: account.PasswordHash},
		domain.SessionKindBearer, auth.HashToken(auth.NewSessionToken()))
	RequireNoError(s.t, err)
	client := s.NewClient()
	client.Worker, client.sessionID = worker, sessionID
	return client
}
