import { createProgress } from "@/src/domain/reviewSchedule";
import { createList, readLists } from "@/src/storage/lists";
import { readAllProgress, resetProgress, saveProgress } from "@/src/storage/progress";
import { readLatestQuizSessions, saveQuizSession } from "@/src/storage/quizSessions";
import { failWrites, openPreparedDatabase } from "@/test/database";
import { buildList, buildProgress, buildQuizSession } from "@/test/records";

let database;

beforeEach(async () => {
  database = await openPreparedDatabase();
});

describe("saveProgress", () => {
  test("stores every field", () => {
    const progress = buildProgress({
      stage: 4,
      last_reviewed_at: "2026-05-03T10:00:00+02:00",
      lapses: 2,
      lesson_phrase_index: 0,
    });

    saveProgress(database, progress);

    expect(readAllProgress(database)).toEqual([progress]);
  });

  test("replaces the row of the same supplication only", () => {
    saveProgress(database, buildProgress({ supplication_id: 1 }));
    saveProgress(database, buildProgress({ supplication_id: 2 }));

    saveProgress(database, createProgress(1));

    expect(readAllProgress(database)).toEqual([
      createProgress(1),
      buildProgress({ supplication_id: 2 }),
    ]);
  });

  test.each([
    { stage: 6 },
    { stage: 0 },
    { due_at: null },
    { memorized: false },
    { lapses: -1 },
    { lesson_phrase_index: -1 },
  ])("rejects a memorized row changed to %j", (overrides) => {
    expect(() => saveProgress(database, buildProgress(overrides))).toThrow("CHECK constraint");
  });
});

describe("resetProgress", () => {
  const list = buildList({ supplicationIds: [1] });

  beforeEach(() => {
    saveProgress(database, buildProgress());
    saveQuizSession(database, buildQuizSession());
    createList(database, list);
  });

  test("deletes progress and quiz sessions", () => {
    resetProgress(database);

    expect(readAllProgress(database)).toEqual([]);
    expect(readLatestQuizSessions(database, 10)).toEqual([]);
  });

  test("keeps lists", () => {
    resetProgress(database);

    expect(readLists(database)).toEqual([list]);
  });

  test("changes nothing when its second delete fails", () => {
    failWrites(database, { table: "quiz_session" });

    expect(() => resetProgress(database)).toThrow("Simulated write failure");

    expect(readAllProgress(database)).toEqual([buildProgress()]);
    expect(readLatestQuizSessions(database, 10)).toEqual([buildQuizSession()]);
  });
});
