import { DatabaseClosedError, openDatabase } from './database';
import { createMemorySqlite } from '../../../testing/sqlite';

const CREATE_ITEMS = 'CREATE TABLE items (name TEXT)';
const openItems = (sqlite = createMemorySqlite(), migrations = [CREATE_ITEMS]) =>
  openDatabase(sqlite, 'test.db', migrations);
const insertItem = (connection, name) => connection.run('INSERT INTO items (name) VALUES (?)', [name]);

test('runs only the migrations that are new, and keeps the data', async () => {
  const sqlite = createMemorySqlite();
  const firstVersion = await openItems(sqlite);
  await insertItem(firstVersion, 'valve');
  await firstVersion.close();

  const database = await openItems(sqlite, [CREATE_ITEMS, 'ALTER TABLE items ADD quantity INTEGER DEFAULT 1']);

  expect(await database.query('SELECT * FROM items')).toEqual([{ name: 'valve', quantity: 1 }]);
});

test('a migration that fails leaves the earlier version intact', async () => {
  const sqlite = createMemorySqlite();
  await expect(openItems(sqlite, [CREATE_ITEMS, 'DROP TABLE items; NOT SQL'])).rejects.toThrow('syntax error');

  const database = await openItems(sqlite);

  expect(await database.query('SELECT * FROM items')).toEqual([]);
});

test('a transaction that fails rolls back without taking a concurrent write with it', async () => {
  const database = await openItems();
  const failing = database.transaction(async (connection) => {
    await insertItem(connection, 'lost');
    throw new Error('disk full');
  });
  const concurrent = insertItem(database, 'kept');

  await expect(failing).rejects.toThrow('disk full');
  await concurrent;
  expect(await database.query('SELECT * FROM items')).toEqual([{ name: 'kept' }]);
});

test('closing finishes queued work and refuses later work', async () => {
  const sqlite = createMemorySqlite();
  const database = await openItems(sqlite);
  insertItem(database, 'queued');
  const closing = database.close();

  await expect(insertItem(database, 'late')).rejects.toThrow(DatabaseClosedError);
  await closing;
  expect(await (await openItems(sqlite)).query('SELECT * FROM items')).toEqual([{ name: 'queued' }]);
});
