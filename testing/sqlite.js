// This build embeds its WebAssembly, so it also loads under the React Native presets.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

let sqlJsPromise;

function queryRows(database, sql, parameters) {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * The `sqlite` adapter on real SQLite in memory. A database outlives its connection, as a file does, and closing a
 * connection rolls back its open transaction, as the death of a process does.
 */
export function createMemorySqlite() {
  const contentsByName = new Map();

  return {
    async openDatabase(name) {
      const { Database } = await (sqlJsPromise ??= initSqlJs());
      const database = new Database(contentsByName.get(name));
      contentsByName.set(name, contentsByName.get(name));
      return {
        execute: async (script) => void database.exec(script),
        run: async (sql, parameters = []) => void database.run(sql, parameters),
        query: async (sql, parameters = []) => queryRows(database, sql, parameters),
        async close() {
          // The savepoint starts a transaction if none is open, so that ROLLBACK cannot fail.
          database.exec('SAVEPOINT closing; ROLLBACK');
          contentsByName.set(name, database.export());
          database.close();
        },
      };
    },
    deleteDatabase: async (name) => void contentsByName.delete(name),
    listDatabaseNames: () => [...contentsByName.keys()],
  };
}
