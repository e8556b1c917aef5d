package httpapi_test

import (
	"net/http"
	"net/netip"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"fielddispatch/internal/app"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func failSignIns(client *testsupport.Client, username string, count int) {
	for range count {
		postLogin(client, username, "wrong password").RequireProblem(domain.CodeUnauthenticated)
	}
}

func trustLoopbackProxy(options *app.Options) {
	options.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

func TestTenFailedSignInsOnAnyInstanceBlockAUsernameFor15Minutes(t *testing.T) {
	f := startFixture(t)
	client := f.server.NewClient()
	failSignIns(client, f.worker.Username, 5)
	failSignIns(f.server.StartPeer().NewClient(), " "+f.worker.Username, 5)

	response := postLogin(client, f.worker.Username, testsupport.Password)

	response.RequireProblem(domain.CodeRateLimited)
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	testsupport.RequireNoError(t, err)
	testsupport.RequireEqual(t, retryAfterSeconds > 0 && retryAfterSeconds <= 900, true)
	postLogin(client, f.dispatcher.Username, testsupport.Password).RequireStatus(http.StatusOK)
	f.server.AdvanceClock(time.Duration(retryAfterSeconds) * time.Second)
	failSignIns(client, f.worker.Username, 1)
	postLogin(client, f.worker.Username, testsupport.Password).RequireStatus(http.StatusOK)
}

func TestASuccessfulSignInClearsTheFailures(t *testing.T) {
	f := startFixture(t)

	for range 2 {
		failSignIns(f.server.NewClient(), f.worker.Username, 9)
		f.login(f.worker)
	}
}

func TestOnlyTenOfManyParallelFailedSignInsAreAnswered(t *testing.T) {
	f := startFixture(t)

	var answeredCount atomic.Int32
	runConcurrently(25, func(int) {
		if postLogin(f.server.NewClient(), f.worker.Username, "wrong password").Status == http.StatusUnauthorized {
			answeredCount.Add(1)
		}
	})

	testsupport.RequireEqual(t, answeredCount.Load(), 10)
}

func TestForwardedForIsIgnoredWithoutATrustedProxy(t *testing.T) {
	f := startFixture(t)
	failSignIns(f.server.NewClient().WithHeader("X-Forwarded-For", "192.0.2.1"), f.worker.Username, 10)

	response := postLogin(f.server.NewClient().WithHeader("X-Forwarded-For", "192.0.2.2"), f.worker.Username, testsupport.Password)

	response.RequireProblem(domain.CodeRateLimited)
}

func TestBehindATrustedProxyTheLimitIsPerClientNetwork(t *testing.T) {
	f := startFixture(t, trustLoopbackProxy)
	signInFrom := func(forwardedFor string) testsupport.Response {
		return postLogin(f.server.NewClient().WithHeader("X-Forwarded-For", forwardedFor), f.worker.Username, testsupport.Password)
	}
	failSignIns(f.server.NewClient().WithHeader("X-Forwarded-For", "2001:db8::1"), f.worker.Username, 10)

	signInFrom("2001:db8::2").RequireProblem(domain.CodeRateLimited)
	signInFrom("192.0.2.9, 2001:db8::1, 127.0.0.2").RequireProblem(domain.CodeRateLimited)
	signInFrom("192.0.2.9").RequireStatus(http.StatusOK)
}
