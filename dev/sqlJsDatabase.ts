import type { SQLiteBindParams, SQLiteBindValue, SQLiteRunResult } from "expo-sqlite";
import type { BindParams, Database as SqlJsDatabase } from "sql.js";

import type { Database } from "@/src/types/dependencies";

/** expo-sqlite takes variadic values, one array, or one object of named values. */
type BindArguments = (SQLiteBindValue | SQLiteBindParams)[];

function toBindParams(bindArguments: BindArguments): BindParams {
  const [firstArgument] = bindArguments;
  const isCollection =
    typeof firstArgument === "object" &&
    firstArgument !== null &&
    !ArrayBuffer.isView(firstArgument);
  // sql.js binds booleans as 0 and 1, as expo-sqlite does, although its types omit them.
  return (isCollection ? firstArgument : bindArguments) as BindParams;
}

/**
 * Adapts a sql.js connection to the synchronous API of expo-sqlite. `onCommit` runs after each
 * transaction and after each write outside one.
 */
export function createSqlJsDatabase(sqlJsDatabase: SqlJsDatabase, onCommit?: () => void): Database {
  let isInTransaction = false;

  function readRows<Row>(source: string, ...bindArguments: BindArguments): Row[] {
    const statement = sqlJsDatabase.prepare(source);
    try {
      statement.bind(toBindParams(bindArguments));
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  function notifyCommit(): void {
    if (!isInTransaction) onCommit?.();
  }

  return {
    execSync(source: string): void {
      sqlJsDatabase.exec(source);
      notifyCommit();
    },
    runSync(source: string, ...bindArguments: BindArguments): SQLiteRunResult {
      readRows(source, ...bindArguments);
      const result = {
        changes: sqlJsDatabase.getRowsModified(),
        lastInsertRowId: Number(
          sqlJsDatabase.exec("SELECT last_insert_rowid()")[0]?.values[0]?.[0],
        ),
      };
      notifyCommit();
      return result;
    },
    getAllSync: readRows,
    getFirstSync<Row>(source: string, ...bindArguments: BindArguments): Row | null {
      return readRows<Row>(source, ...bindArguments)[0] ?? null;
    },
    withTransactionSync(task: () => void): void {
      try {
        sqlJsDatabase.exec("BEGIN");
        isInTransaction = true;
        task();
        sqlJsDatabase.exec("COMMIT");
      } catch (error) {
        sqlJsDatabase.exec("ROLLBACK");
        throw error;
      } finally {
        isInTransaction = false;
      }
      notifyCommit();
    },
    closeSync(): void {
      sqlJsDatabase.close();
    },
  };
}
