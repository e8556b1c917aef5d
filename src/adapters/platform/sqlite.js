import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      execute: (script) => database.execAsync(script),
      run: (sql, parameters = []) => database.runAsync(sql, parameters),
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
