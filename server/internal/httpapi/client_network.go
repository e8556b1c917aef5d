package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6SubscriberBits is the prefix that one subscriber normally controls.
const ipv6SubscriberBits = 64

// getClientNetwork returns the client's IPv4 address or IPv6 /64 network.
// It follows X-Forwarded-For from the right, and only through trusted proxies, because a client can forge the rest.
func getClientNetwork(r *http.Request, trustedProxies []netip.Prefix) netip.Prefix {
	// net/http always sets RemoteAddr to an address and a port.
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isProxy := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isProxy || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6SubscriberBits)).Masked()
}
