package store

import (
	"context"
	"regexp"
	"slices"
	"strings"
)

const (
	maxSearchWords = 12
	// A word is common if it matches minCommonWordMatches of the organization's latest wordSampleSize jobs.
	wordSampleSize       = 200
	minCommonWordMatches = 10
	minPhoneDigits       = 7
	// phoneSuffixDigits is the longer ending that build_job_search_terms stores. It excludes any country code.
	phoneSuffixDigits = 9
)

var phoneNumberPattern = regexp.MustCompile(`^[\d\s().+/-]+$`)

// searchWord comes from split_search_words, which leaves no character that has a meaning in a tsquery.
type searchWord struct {
	text     string
	isCommon bool
}

func querySearchWords(ctx context.Context, db querier, query *jobQuery) ([]searchWord, error) {
	return queryAll(ctx, db, func(word *searchWord) []any { return []any{&word.text, &word.isCommon} }, `
		WITH sample AS MATERIALIZED (SELECT terms FROM job_search WHERE org_id = $1 `+latestFirst+` LIMIT $3)
		SELECT word, (SELECT count(*) FROM sample WHERE terms @@ (word || ':*')::tsquery) >= $4
		FROM unnest(split_search_words($2)) AS word LIMIT $5`,
		customPlan, query.args["org_id"], query.searchText, wordSampleSize, minCommonWordMatches, maxSearchWords)
}

// buildTextQueries returns the tsquery that a job must match, and a wider one for the GIN index. That one omits
// common words such as "street", since the index reads every entry that a prefix matches.
func buildTextQueries(searchText string, words []searchWord) (textQuery, indexQuery string) {
	if digits := joinWords(words, ""); phoneNumberPattern.MatchString(searchText) && len(digits) >= minPhoneDigits {
		suffix := digits[max(len(digits)-phoneSuffixDigits, 0):]
		textQuery = joinWords(words, " & ") + " | " + digits + ":* | " + suffix
		return textQuery, textQuery
	}
	rareWords := slices.DeleteFunc(slices.Clone(words), func(word searchWord) bool { return word.isCommon })
	if len(rareWords) == 0 {
		rareWords = words
	}
	return joinWords(words, ":* & ") + ":*", joinWords(rareWords, ":* & ") + ":*"
}

func joinWords(words []searchWord, separator string) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.text
	}
	return strings.Join(texts, separator)
}
