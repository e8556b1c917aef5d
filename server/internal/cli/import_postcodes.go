package cli

import (
	"context"
	"errors"
	"fmt"
	"os"

	"fielddispatch/internal/postcodes"
	"fielddispatch/internal/store"
)

// maxReportedRowErrorCount keeps the report on a file of the wrong format readable.
const maxReportedRowErrorCount = 100

func (p Program) importPostcodes(ctx context.Context, args []string) error {
	if len(args) != 1 {
		return usageError{errors.New("import-postcodes takes one FILE")}
	}
	rows, rowErrors, err := readPostcodeFile(args[0])
	if err != nil {
		return err
	}
	p.reportRowErrors(rowErrors)
	if len(rows) == 0 {
		return fmt.Errorf("%s has no valid rows; expected an unzipped GeoNames postal code file", args[0])
	}
	return p.withStore(ctx, func(database *store.Store) error {
		if err := database.ImportPostcodes(ctx, rows); err != nil {
			return err
		}
		fmt.Fprintf(p.Stdout, "Rows imported: %d. Invalid rows skipped: %d.\n", len(rows), len(rowErrors))
		return nil
	})
}

func readPostcodeFile(path string) ([]postcodes.Row, []postcodes.RowError, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, nil, err
	}
	defer file.Close()
	return postcodes.ParseGeoNames(file)
}

func (p Program) reportRowErrors(rowErrors []postcodes.RowError) {
	for index, rowError := range rowErrors {
		if index == maxReportedRowErrorCount {
			fmt.Fprintf(p.Stderr, "Further invalid rows: %d.\n", len(rowErrors)-index)
			return
		}
		fmt.Fprintln(p.Stderr, rowError)
	}
}
