package jobcsv

import (
	"regexp"
	"strings"
)

var (
	// convertiblePattern matches text that a spreadsheet would evaluate as a formula, or convert to a number or a
	// date. Leading apostrophes are included so that unescapeText inverts escapeText for every input.
	convertiblePattern = regexp.MustCompile(`^'*(?:\s*[=+\-@]|[\t\r]|[(.]?\d[\d\s.,:/()%eE+\-]*$)`)
	// textFormulaPattern matches ="02108", which other programs export to keep leading zeros.
	textFormulaPattern = regexp.MustCompile(`^="([^"]*)"$`)
)

// escapeText prefixes an apostrophe to text that a spreadsheet would not keep as it is.
func escapeText(text string) string {
	if convertiblePattern.MatchString(text) {
		return "'" + text
	}
	return text
}

func unescapeText(cell string) string {
	if text, isEscaped := strings.CutPrefix(cell, "'"); isEscaped && convertiblePattern.MatchString(text) {
		return text
	}
	if match := textFormulaPattern.FindStringSubmatch(cell); match != nil {
		return match[1]
	}
	return cell
}
