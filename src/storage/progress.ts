import { type Row, upsertRow } from "@/src/storage/rows";
import type { Database } from "@/src/types/dependencies";
import type { Progress } from "@/src/types/models";

const COLUMNS = [
  "supplication_id",
  "memorized",
  "memorized_at",
  "stage",
  "due_at",
  "last_reviewed_at",
  "lapses",
  "lesson_phrase_index",
] as const;

/** Returns every stored row, including those whose supplication has left the catalog. */
export function readAllProgress(database: Database): Progress[] {
  return database
    .getAllSync<Row<Progress>>(`SELECT ${COLUMNS.join()} FROM progress ORDER BY supplication_id`)
    .map((row) => ({ ...row, memorized: row.memorized === 1 }));
}

export function saveProgress(database: Database, progress: Progress): void {
  upsertRow(database, "progress", COLUMNS, progress);
}

/** Deletes all progress and quiz sessions. Lists and settings stay. */
export function resetProgress(database: Database): void {
  database.withTransactionSync(() => {
    database.runSync("DELETE FROM progress");
    database.runSync("DELETE FROM quiz_session");
  });
}
