import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import { createSqlJsDatabase } from "@/dev/sqlJsDatabase";
import { prepareDatabase } from "@/src/storage/migrations";
import type { Database } from "@/src/types/dependencies";

type WriteFilter = {
  table: "progress" | "user_list" | "list_item" | "quiz_session" | "settings";
  /** Defaults to all three operations. */
  operation?: "INSERT" | "UPDATE" | "DELETE";
  /** A trigger condition that selects the failing rows, such as `NEW.supplication_id = 5`. */
  condition?: string;
};

/** Opens an in-memory sql.js connection: empty, or on a copy of `fileBytes`. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes && Uint8Array.from(fileBytes));
}

/** Opens an in-memory database without running the migrations, as `openDatabase` does. */
export async function openTestDatabase(fileBytes?: Uint8Array): Promise<Database> {
  return createSqlJsDatabase(await openSqlJsConnection(fileBytes));
}

/** Opens an in-memory database with the current schema. */
export async function openPreparedDatabase(fileBytes?: Uint8Array): Promise<Database> {
  const database = await openTestDatabase(fileBytes);
  prepareDatabase(database);
  return database;
}

export function readTableNames(database: Database): string[] {
  return database
    .getAllSync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    )
    .map((row) => row.name);
}

/**
 * Makes the matching writes throw "Simulated write failure" until the returned function is called.
 * `RAISE(FAIL)` keeps the rows that the statement already changed, so only a transaction undoes them.
 */
export function failWrites(
  database: Database,
  { table, operation, condition = "TRUE" }: WriteFilter,
): () => void {
  const operations = operation ? [operation] : ["INSERT", "UPDATE", "DELETE"];
  for (const name of operations) {
    database.execSync(
      `CREATE TEMP TRIGGER fail_${name}_${table} BEFORE ${name} ON ${table} WHEN ${condition}
       BEGIN SELECT RAISE(FAIL, 'Simulated write failure'); END`,
    );
  }
  return () => {
    for (const name of operations) database.execSync(`DROP TRIGGER fail_${name}_${table}`);
  };
}
