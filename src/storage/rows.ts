import type { SQLiteBindValue } from "expo-sqlite";

import type { Database } from "@/src/types/dependencies";

/** `Model` as SQLite returns it, with 0 or 1 for each boolean. */
export type Row<Model> = {
  [Column in keyof Model]: Model[Column] extends boolean ? 0 | 1 : Model[Column];
};

/**
 * Inserts `row` into `table`, or updates the row that has the same primary key.
 * `table` and `columns` are written into the statement, so they must be constants.
 */
export function upsertRow<Column extends string>(
  database: Database,
  table: string,
  columns: readonly Column[],
  row: Record<NoInfer<Column>, SQLiteBindValue>,
): void {
  const placeholders = columns.map(() => "?");
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  database.runSync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    columns.map((column) => row[column]),
  );
}
