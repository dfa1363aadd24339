import type { Database } from "@/src/types/dependencies";

// `supplication_id` and `last_page` have no foreign key because the catalog is a bundled file.
const CREATE_TABLES = `
  CREATE TABLE progress (
    supplication_id INTEGER PRIMARY KEY,
    memorized INTEGER NOT NULL CHECK (memorized IN (0, 1)),
    memorized_at TEXT,
    stage INTEGER NOT NULL CHECK (stage BETWEEN 0 AND 5),
    due_at TEXT,
    last_reviewed_at TEXT,
    lapses INTEGER NOT NULL CHECK (lapses >= 0),
    lesson_phrase_index INTEGER CHECK (lesson_phrase_index >= 0),
    CHECK (memorized = (stage > 0)),
    CHECK (memorized = (due_at IS NOT NULL))
  ) STRICT;

  CREATE TABLE user_list (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40 AND name = trim(name)),
    created_at TEXT NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 0)
  ) STRICT;

  CREATE TABLE list_item (
    list_id TEXT NOT NULL REFERENCES user_list (id) ON DELETE CASCADE,
    supplication_id INTEGER NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 0),
    PRIMARY KEY (list_id, supplication_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE quiz_session (
    id TEXT PRIMARY KEY,
    scope TEXT NOT NULL CHECK (scope IN ('memorized', 'list', 'due')),
    list_id TEXT REFERENCES user_list (id) ON DELETE SET NULL,
    mode TEXT NOT NULL CHECK (mode IN ('recall', 'gaps')),
    started_at TEXT NOT NULL,
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND total),
    total INTEGER NOT NULL CHECK (total > 0),
    CHECK (scope = 'list' OR list_id IS NULL)
  ) STRICT;

  CREATE INDEX quiz_session_by_start ON quiz_session (unixepoch(started_at));

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ui_lang TEXT NOT NULL CHECK (ui_lang IN ('ar', 'fr')),
    theme TEXT NOT NULL CHECK (theme IN ('light', 'dark', 'system')),
    ar_font_pt INTEGER NOT NULL CHECK (ar_font_pt BETWEEN 14 AND 40 AND ar_font_pt % 2 = 0),
    content_font_pt INTEGER NOT NULL
      CHECK (content_font_pt BETWEEN 14 AND 40 AND content_font_pt % 2 = 0),
    show_translation INTEGER NOT NULL CHECK (show_translation IN (0, 1)),
    show_transliteration INTEGER NOT NULL CHECK (show_transliteration IN (0, 1)),
    show_phrases INTEGER NOT NULL CHECK (show_phrases IN (0, 1)),
    repeat TEXT NOT NULL CHECK (repeat IN ('off', 'one', 'all')),
    auto_next INTEGER NOT NULL CHECK (auto_next IN (0, 1)),
    playback_rate REAL NOT NULL CHECK (playback_rate > 0 AND playback_rate <= 2),
    reminder INTEGER NOT NULL CHECK (reminder IN (0, 1)),
    last_page INTEGER NOT NULL,
    reopen_settings INTEGER NOT NULL CHECK (reopen_settings IN (0, 1))
  ) STRICT;
`;

/** The migration at index N upgrades `user_version` N to N + 1. Never edit a released one. */
const MIGRATIONS: readonly string[] = [CREATE_TABLES];

/** The database was written by a later version of the app. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Unsupported user_version: ${schemaVersion} (maximum ${MIGRATIONS.length})`);
    this.name = "NewerSchemaError";
  }
}

/** Configures a newly opened connection and applies the pending migrations. */
export function prepareDatabase(database: Database): void {
  const schemaVersion =
    database.getFirstSync<{ user_version: number }>("PRAGMA user_version")?.user_version ?? 0;
  // Checked before the pragmas, because changing `journal_mode` writes to the file.
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);

  database.execSync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");

  MIGRATIONS.slice(schemaVersion).forEach((migration, pendingIndex) => {
    database.withTransactionSync(() => {
      database.execSync(migration);
      // A pragma accepts no bound parameter.
      database.execSync(`PRAGMA user_version = ${schemaVersion + pendingIndex + 1}`);
    });
  });
}
