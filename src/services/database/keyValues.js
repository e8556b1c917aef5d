/** Returns the JSON value stored under `key`, or null. `connection` is the database or one of its transactions. */
export async function getValue(connection, key) {
  const [row] = await connection.query('SELECT value FROM key_values WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export async function setValue(connection, key, value) {
  await connection.run('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
}

export function createKeyValueStore(database) {
  return {
    get: (key) => getValue(database, key),
    set: (key, value) => setValue(database, key, value),
    async delete(key) {
      await database.run('DELETE FROM key_values WHERE key = ?', [key]);
    },
  };
}
