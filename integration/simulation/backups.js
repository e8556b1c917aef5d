const SELECT_TABLES = `
  SELECT table_name AS name, string_agg(quote_ident(column_name), ', ' ORDER BY ordinal_position) AS columns
  FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
  WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    AND table_name NOT LIKE 'river%' AND table_name <> 'schema_migrations'
  GROUP BY table_name`;

const SELECT_TABLES_WITH_TRIGGERS = `
  SELECT DISTINCT event_object_table AS name FROM information_schema.triggers WHERE event_object_schema = 'public'`;

// Foreign keys are checked at the end of a statement, so one statement can change the tables in any order.
const combineStatements = (statements) =>
  `WITH ${statements.map((statement, index) => `statement${index} AS (${statement})`).join(', ')} SELECT 1`;

/** Copies and restores every row of the server's tables. It stands in for pg_dump, which is too slow for each run. */
export async function createBackups(client) {
  const { rows: tables } = await client.query(SELECT_TABLES);
  const { rows: tablesWithTriggers } = await client.query(SELECT_TABLES_WITH_TRIGGERS);
  const alterTriggers = (verb) =>
    tablesWithTriggers.map(({ name }) => `ALTER TABLE ${name} ${verb} TRIGGER USER;`).join('');
  const selectAll = tables.map(({ name }) => `(SELECT json_agg(copy)::text FROM ${name} AS copy)`).join(', ');
  const deleteAll = combineStatements(tables.map(({ name }) => `DELETE FROM ${name}`));
  const insertAll = combineStatements(
    tables.map(
      ({ name, columns }, index) => `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
        SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $${index + 1})`,
    ),
  );

  return {
    async create() {
      const { rows } = await client.query({ text: `SELECT ${selectAll}`, rowMode: 'array' });
      return rows[0];
    },

    /** Like pg_restore, fires no triggers: the backup holds the rows that they wrote. */
    async restore(backup) {
      await client.query(`BEGIN; ${alterTriggers('DISABLE')} ${deleteAll}`);
      await client.query(insertAll, backup);
      await client.query(`${alterTriggers('ENABLE')} COMMIT`);
    },
  };
}
