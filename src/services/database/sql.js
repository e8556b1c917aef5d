/** Matches a list that is bound as one JSON array, so its length is not subject to SQLite's parameter limit. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export function toListParameter(values) {
  return JSON.stringify([...values]);
}

const ROWS_PER_INSERT = 100;

/** Inserts `rows` (arrays of values) in multi-row statements; `buildSql` receives the text of the VALUES list. */
export async function insertRows(connection, rows, buildSql) {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    const chunk = rows.slice(offset, offset + ROWS_PER_INSERT);
    const placeholders = `(${chunk[0].map(() => '?').join(', ')})`;
    await connection.run(buildSql(chunk.map(() => placeholders).join(', ')), chunk.flat());
  }
}
