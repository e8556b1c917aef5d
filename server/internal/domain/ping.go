package domain

import (
	"bytes"
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

const (
	// MaxPingBatchSize is the number of pings that one request may hold.
	MaxPingBatchSize = 1000
	// MaxShiftDuration is how long a phone shares its location before it stops by itself.
	MaxShiftDuration = 16 * time.Hour
)

// ParsePings decodes a batch and returns its valid pings, newest first. A time after now is clamped.
func ParsePings(items []json.RawMessage, now time.Time) ([]api.LocationPing, error) {
	if len(items) > MaxPingBatchSize {
		return nil, Errorf(CodeInvalid, "a batch holds at most %d pings", MaxPingBatchSize)
	}
	pings := make([]api.LocationPing, 0, len(items))
	for _, item := range items {
		if ping, isValid := parsePing(item); isValid {
			pings = append(pings, ping)
		}
	}
	// The fixed order also keeps concurrent replays of one batch from deadlocking.
	slices.SortFunc(pings, func(first, second api.LocationPing) int {
		return cmp.Or(second.RecordedAt.Compare(first.RecordedAt), bytes.Compare(first.ID[:], second.ID[:]))
	})
	for index := range pings {
		// Clamped pings stay a microsecond apart, which preserves their order.
		if limit := now.Add(-time.Duration(index) * time.Microsecond); pings[index].RecordedAt.After(limit) {
			pings[index].RecordedAt = limit
		}
	}
	return pings, nil
}

func parsePing(item json.RawMessage) (api.LocationPing, bool) {
	// A missing or null number leaves its NaN, which fails every range check.
	ping := api.LocationPing{Lat: math.NaN(), Lng: math.NaN(), AccuracyM: math.NaN()}
	if json.Unmarshal(item, &ping) != nil {
		return ping, false
	}
	batteryPct := GetOrDefault(ping.BatteryPct, 0)
	return ping, ping.ID != uuid.Nil && IsPlausibleTime(ping.RecordedAt) &&
		math.Abs(ping.Lat) <= 90 && math.Abs(ping.Lng) <= 180 && ping.AccuracyM >= 0 &&
		batteryPct >= 0 && batteryPct <= 100
}
