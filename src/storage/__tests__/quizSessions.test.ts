import { readLatestQuizSessions, saveQuizSession } from "@/src/storage/quizSessions";
import { openPreparedDatabase } from "@/test/database";
import { buildQuizSession } from "@/test/records";

let database;

beforeEach(async () => {
  database = await openPreparedDatabase();
});

function saveSessions(startedAtById) {
  for (const [id, started_at] of Object.entries(startedAtById)) {
    saveQuizSession(database, buildQuizSession({ id, started_at }));
  }
}

function readLatestIds(limit) {
  return readLatestQuizSessions(database, limit).map((session) => session.id);
}

test("stores one row for a session that is saved twice", () => {
  saveQuizSession(database, buildQuizSession());
  saveQuizSession(database, buildQuizSession());

  expect(readLatestQuizSessions(database, 10)).toEqual([buildQuizSession()]);
});

test("returns the newest sessions up to the limit", () => {
  saveSessions({
    middle: "2026-05-02T09:00:00+02:00",
    newest: "2026-05-03T09:00:00+02:00",
    oldest: "2026-05-01T09:00:00+02:00",
  });

  expect(readLatestIds(2)).toEqual(["newest", "middle"]);
});

test("orders sessions by instant across UTC offsets", () => {
  saveSessions({ casablanca: "2026-05-03T09:30:00+01:00", paris: "2026-05-03T10:00:00+02:00" });

  expect(readLatestIds(2)).toEqual(["casablanca", "paris"]);
});

test("orders sessions of the same instant by insertion, latest first", () => {
  saveSessions({ first: "2026-05-03T09:00:00+02:00", second: "2026-05-03T09:00:00+02:00" });

  expect(readLatestIds(2)).toEqual(["second", "first"]);
});

test("reads the latest sessions from an index instead of sorting the table", () => {
  const getAllSync = jest.spyOn(database, "getAllSync");
  readLatestQuizSessions(database, 5);
  const [source, limit] = getAllSync.mock.calls[0];

  const queryPlan = database.getAllSync(`EXPLAIN QUERY PLAN ${source}`, limit);

  expect(queryPlan.map((step) => step.detail)).toEqual([
    "SCAN quiz_session USING INDEX quiz_session_by_start",
  ]);
});

test.each([
  { score: 4 },
  { score: -1 },
  { score: 0, total: 0 },
  { scope: "all" },
  { mode: "typing" },
  { scope: "list", list_id: "unknown" },
])("rejects a session with %j", (overrides) => {
  expect(() => saveQuizSession(database, buildQuizSession(overrides))).toThrow("constraint failed");
});
