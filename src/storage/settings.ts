import { type Row, upsertRow } from "@/src/storage/rows";
import type { Database } from "@/src/types/dependencies";
import type { Settings } from "@/src/types/models";

const COLUMNS = [
  "ui_lang",
  "theme",
  "ar_font_pt",
  "content_font_pt",
  "show_translation",
  "show_transliteration",
  "show_phrases",
  "repeat",
  "auto_next",
  "playback_rate",
  "reminder",
  "last_page",
  "reopen_settings",
] as const;

/** Returns null until `writeSettings` has been called once. */
export function readSettings(database: Database): Settings | null {
  const row = database.getFirstSync<Row<Settings>>(`SELECT ${COLUMNS.join()} FROM settings`);
  if (!row) return null;
  return {
    ...row,
    show_translation: row.show_translation === 1,
    show_transliteration: row.show_transliteration === 1,
    show_phrases: row.show_phrases === 1,
    auto_next: row.auto_next === 1,
    reminder: row.reminder === 1,
    reopen_settings: row.reopen_settings === 1,
  };
}

export function writeSettings(database: Database, settings: Settings): void {
  upsertRow(database, "settings", ["id", ...COLUMNS], { ...settings, id: 1 });
}
