package cli_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"fielddispatch/internal/cli"
	"fielddispatch/internal/testsupport"
)

const postcodeLine = "US\t02108\tBoston\tMassachusetts\tMA\tSuffolk\t025\t\t\t42.36\t-71.07\t4\r\n"

func importPostcodeText(t *testing.T, server *testsupport.Server, text string) (exitCode int, output string) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "postcodes.txt")
	testsupport.RequireNoError(t, os.WriteFile(path, []byte(text), 0o600))
	var buffer strings.Builder
	program := cli.Program{Environment: map[string]string{"DATABASE_URL": server.DatabaseURL}, Stdout: &buffer, Stderr: &buffer}
	exitCode = program.Run(t.Context(), []string{"import-postcodes", path})
	return exitCode, buffer.String()
}

func TestImportPostcodesIsRepeatableAndReportsInvalidRows(t *testing.T) {
	t.Parallel()
	server := testsupport.StartServer(t)

	for range 2 {
		exitCode, output := importPostcodeText(t, server, "\ufeff"+postcodeLine+"\r\nUS\t90210\r\n")

		testsupport.RequireEqual(t, exitCode, 0)
		testsupport.RequireEqual(t, output,
			"line 3: expected 12 tab-separated columns, found 2\nRows imported: 1. Invalid rows skipped: 1.\n")
		testsupport.RequireEqual(t, testsupport.QueryValue[[]string](server, `SELECT array_agg(code) FROM postcodes`), []string{"02108"})
	}
}

func TestImportPostcodesFailsWithAShortReportWhenNoRowIsValid(t *testing.T) {
	t.Parallel()

	exitCode, output := importPostcodeText(t, testsupport.StartServer(t), strings.Repeat("a,b,c\n", 150))

	testsupport.RequireEqual(t, exitCode, 1)
	testsupport.RequireEqual(t, strings.Contains(output, "Further invalid rows: 50.\n"), true)
	testsupport.RequireEqual(t, strings.Contains(output, "has no valid rows"), true)
}
