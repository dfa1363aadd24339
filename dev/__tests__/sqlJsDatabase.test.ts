import { createSqlJsDatabase } from "@/dev/sqlJsDatabase";
import { openSqlJsConnection, openTestDatabase } from "@/test/database";

async function openObservedDatabase() {
  const connection = await openSqlJsConnection();
  connection.exec("CREATE TABLE numbers (value INTEGER)");
  const onCommit = jest.fn();
  return { database: createSqlJsDatabase(connection, onCommit), onCommit };
}

test.each([
  ["variadic values", "SELECT ? AS first, ? AS second", [null, true]],
  ["an array", "SELECT ? AS first, ? AS second", [[null, true]]],
  ["named values", "SELECT $a AS first, $b AS second", [{ $a: null, $b: true }]],
])("binds %s", async (_, source, bindArguments) => {
  const database = await openTestDatabase();

  expect(database.getAllSync(source, ...bindArguments)).toEqual([{ first: null, second: 1 }]);
});

test("returns null when a query has no first row", async () => {
  const database = await openTestDatabase();

  expect(database.getFirstSync("SELECT 1 WHERE FALSE")).toBeNull();
});

test("returns the change count and last row ID of a write", async () => {
  const { database } = await openObservedDatabase();

  const result = database.runSync("INSERT INTO numbers VALUES (7), (8)");

  expect(result).toEqual({ changes: 2, lastInsertRowId: 2 });
});

test("calls onCommit after a write outside a transaction", async () => {
  const { database, onCommit } = await openObservedDatabase();

  database.runSync("INSERT INTO numbers VALUES (7)");

  expect(onCommit).toHaveBeenCalledTimes(1);
});

test("calls onCommit once for a transaction of two writes", async () => {
  const { database, onCommit } = await openObservedDatabase();

  database.withTransactionSync(() => {
    database.runSync("INSERT INTO numbers VALUES (7)");
    database.execSync("INSERT INTO numbers VALUES (8)");
  });

  expect(onCommit).toHaveBeenCalledTimes(1);
});

test("rolls back a transaction that throws, without calling onCommit", async () => {
  const { database, onCommit } = await openObservedDatabase();

  expect(() =>
    database.withTransactionSync(() => {
      database.runSync("INSERT INTO numbers VALUES (7)");
      throw new Error("Task failed");
    }),
  ).toThrow("Task failed");

  expect(database.getAllSync("SELECT * FROM numbers")).toEqual([]);
  expect(onCommit).not.toHaveBeenCalled();
});
