import { createSqlJsDatabase } from "@/dev/sqlJsDatabase";
import { NewerSchemaError, prepareDatabase } from "@/src/storage/migrations";
import {
  openPreparedDatabase,
  openSqlJsConnection,
  openTestDatabase,
  readTableNames,
} from "@/test/database";

/** The migration creates `settings` last, so a view of that name makes it fail partway. */
async function openConflictingDatabase() {
  const database = await openTestDatabase();
  database.execSync("CREATE VIEW settings AS SELECT 1");
  return database;
}

const TABLE_NAMES = ["list_item", "progress", "quiz_session", "settings", "user_list"];

test("creates the five tables in an empty database", async () => {
  expect(readTableNames(await openPreparedDatabase())).toEqual(TABLE_NAMES);
});

test.each([
  ["user_version", 1],
  ["foreign_keys", 1],
  ["journal_mode", "wal"],
])("sets the %s pragma to %p", async (pragma, expectedValue) => {
  const database = await openPreparedDatabase();

  expect(database.getFirstSync(`PRAGMA ${pragma}`)).toEqual({ [pragma]: expectedValue });
});

test("rolls back a migration that fails partway", async () => {
  const database = await openConflictingDatabase();

  expect(() => prepareDatabase(database)).toThrow("settings already exists");

  expect(readTableNames(database)).toEqual([]);
  expect(database.getFirstSync("PRAGMA user_version")).toEqual({ user_version: 0 });
});

test("applies a failed migration on retry", async () => {
  const database = await openConflictingDatabase();
  expect(() => prepareDatabase(database)).toThrow("settings already exists");
  database.execSync("DROP VIEW settings");

  prepareDatabase(database);

  expect(readTableNames(database)).toEqual(TABLE_NAMES);
});

test("refuses a newer schema version without changing a byte of the file", async () => {
  const connection = await openSqlJsConnection();
  connection.exec("CREATE TABLE future (value TEXT); PRAGMA user_version = 99");
  const expectedBytes = Array.from(connection.export());

  expect(() => prepareDatabase(createSqlJsDatabase(connection))).toThrow(NewerSchemaError);

  expect(Array.from(connection.export())).toEqual(expectedBytes);
});

test("throws for a file that is not a database", async () => {
  const database = await openTestDatabase(new Uint8Array(1024).fill(7));

  expect(() => prepareDatabase(database)).toThrow("file is not a database");
});
