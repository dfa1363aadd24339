import { upsertRow } from "@/src/storage/rows";
import type { Database } from "@/src/types/dependencies";
import type { QuizSession } from "@/src/types/models";

const COLUMNS = ["id", "scope", "list_id", "mode", "started_at", "score", "total"] as const;

/** Saving the same `session.id` again updates its row. */
export function saveQuizSession(database: Database, session: QuizSession): void {
  upsertRow(database, "quiz_session", COLUMNS, session);
}

/** Returns up to `limit` sessions, newest first. `list_id` is null once the list is deleted. */
export function readLatestQuizSessions(database: Database, limit: number): QuizSession[] {
  // ISO strings with different UTC offsets do not sort as text. The sort expression is indexed.
  return database.getAllSync<QuizSession>(
    `SELECT ${COLUMNS.join()} FROM quiz_session
     ORDER BY unixepoch(started_at) DESC, rowid DESC LIMIT ?`,
    limit,
  );
}
