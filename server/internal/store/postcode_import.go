package store

import (
	"context"

	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/postcodes"
)

// A town's position is that of its postcode nearest to the mean, which stays on land and in one of two namesakes.
const replacePostcodes = `
	LOCK TABLE postcodes, towns IN EXCLUSIVE MODE;

	DELETE FROM postcodes WHERE (country, code) IN (SELECT country, code FROM imported_postcodes);
	INSERT INTO postcodes SELECT * FROM imported_postcodes ON CONFLICT DO NOTHING;

	DELETE FROM towns WHERE country IN (SELECT country FROM imported_postcodes);
	INSERT INTO towns (country, region, town, lat, lng, postcode_count)
	SELECT DISTINCT ON (country, region, town) country, region, town, lat, lng, count(*) OVER same_town
	FROM postcodes WHERE country IN (SELECT country FROM imported_postcodes)
	WINDOW same_town AS (PARTITION BY country, region, town)
	ORDER BY country, region, town, (lat - avg(lat) OVER same_town) ^ 2 + (lng - avg(lng) OVER same_town) ^ 2, code;

	ANALYZE postcodes, towns`

// ImportPostcodes replaces the towns of each postcode in rows, in one transaction. Other postcodes are kept.
func (s *Store) ImportPostcodes(ctx context.Context, rows []postcodes.Row) error {
	source := pgx.CopyFromSlice(len(rows), func(index int) ([]any, error) {
		row := rows[index]
		return []any{row.Country, row.Code, row.Town, row.Region, row.Lat, row.Lng}, nil
	})
	columns := []string{"country", "code", "town", "region", "lat", "lng"}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `CREATE TEMPORARY TABLE imported_postcodes (LIKE postcodes) ON COMMIT DROP`); err != nil {
			return err
		}
		if _, err := tx.CopyFrom(ctx, pgx.Identifier{"imported_postcodes"}, columns, source); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, replacePostcodes)
		return err
	})
}
