import { readFileSync } from "node:fs";

import { deleteList, readLists } from "@/src/storage/lists";
import { readAllProgress } from "@/src/storage/progress";
import { readLatestQuizSessions } from "@/src/storage/quizSessions";
import { readSettings } from "@/src/storage/settings";
import { openPreparedDatabase } from "@/test/database";

let database;

beforeEach(async () => {
  const fixturePath = require.resolve("@/test/fixtures/schema-v1.sqlite");
  database = await openPreparedDatabase(readFileSync(fixturePath));
});

describe("a file of schema version 1", () => {
  test("keeps its progress", () => {
    expect(readAllProgress(database)).toEqual([
      {
        supplication_id: 2,
        memorized: true,
        memorized_at: "2026-03-20T21:15:00+01:00",
        stage: 3,
        due_at: "2026-04-05T08:30:00+02:00",
        last_reviewed_at: "2026-03-29T08:30:00+02:00",
        lapses: 1,
        lesson_phrase_index: null,
      },
      {
        supplication_id: 9,
        memorized: false,
        memorized_at: null,
        stage: 0,
        due_at: null,
        last_reviewed_at: null,
        lapses: 0,
        lesson_phrase_index: 4,
      },
    ]);
  });

  test("keeps its lists and their items", () => {
    expect(readLists(database)).toEqual([
      {
        id: "evening",
        name: "أذكار المساء 🌙",
        created_at: "2026-03-21T19:00:00+01:00",
        supplicationIds: [38, 2],
      },
      {
        id: "morning",
        name: "L’aube",
        created_at: "2026-03-20T07:00:00+01:00",
        supplicationIds: [22],
      },
    ]);
  });

  test("keeps its quiz sessions", () => {
    expect(readLatestQuizSessions(database, 10)).toEqual([
      {
        id: "second",
        scope: "due",
        list_id: null,
        mode: "recall",
        started_at: "2026-03-29T08:30:00+02:00",
        score: 1,
        total: 1,
      },
      {
        id: "first",
        scope: "list",
        list_id: "evening",
        mode: "gaps",
        started_at: "2026-03-22T20:00:00+01:00",
        score: 1,
        total: 2,
      },
    ]);
  });

  test("keeps its settings", () => {
    expect(readSettings(database)).toEqual({
      ui_lang: "ar",
      theme: "dark",
      ar_font_pt: 34,
      content_font_pt: 18,
      show_translation: true,
      show_transliteration: false,
      show_phrases: true,
      repeat: "all",
      auto_next: true,
      playback_rate: 0.75,
      reminder: true,
      last_page: 38,
      reopen_settings: false,
    });
  });

  test("enforces foreign keys although no migration ran", () => {
    deleteList(database, "evening");

    expect(database.getAllSync("SELECT list_id FROM list_item")).toEqual([{ list_id: "morning" }]);
  });
});
