package domain

import (
	"regexp"
	"strconv"

	"fielddispatch/internal/api"
)

// The sequence has at most 9 digits, so that it fits its integer column.
var documentNumberPattern = regexp.MustCompile(`^([QI])-([^-]+)-(\d{1,9})$`)

// DocumentNumbers makes the numbers that one worker's phones chose unique in the organization.
type DocumentNumbers struct {
	// ShortID is the worker's.
	ShortID string
	// Taken holds at least the stored numbers that start with a requested one.
	Taken map[string]bool
	// HighestSequences covers the numbers that were reserved in this push.
	HighestSequences api.DocumentSequences
}

// Reserve returns requested, or, if that is taken, requested with the first free suffix from -2.
// It never returns the next number in the sequence, which another customer may already hold on paper.
func (n *DocumentNumbers) Reserve(requested string) string {
	number := requested
	for suffix := 2; n.Taken[number]; suffix++ {
		number = requested + "-" + strconv.Itoa(suffix)
	}
	n.Taken[number] = true
	n.recordSequence(requested)
	return number
}

func (n *DocumentNumbers) recordSequence(number string) {
	match := documentNumberPattern.FindStringSubmatch(number)
	if match == nil || match[2] != n.ShortID {
		return
	}
	highest := &n.HighestSequences.Invoice
	if match[1] == "Q" {
		highest = &n.HighestSequences.Quote
	}
	if sequence, err := strconv.Atoi(match[3]); err == nil {
		*highest = max(*highest, sequence)
	}
}
