/** @jest-environment ./test/timeZoneEnvironment.js */
import dayjs from "dayjs";

import {
  createProgress,
  gradeProgress,
  markMemorized,
  unmarkMemorized,
} from "@/src/domain/reviewSchedule";
import { buildProgress } from "@/test/records";

const getDueAt = (stage, now) => gradeProgress(buildProgress({ stage }), "knew", dayjs(now)).due_at;

describe.each([
  ["Europe/Paris", "+02:00"],
  ["Africa/Casablanca", "+01:00"],
])("in %s", (timeZone, offset) => {
  const formatLocal = (date) => `${date}T09:30:00${offset}`;
  const getNow = () => dayjs("2024-06-10T09:30:00");

  beforeEach(() => globalThis.setTimeZone(timeZone));

  test(`the local UTC offset in June is ${offset}`, () => {
    expect(getNow().format("Z")).toBe(offset);
  });

  test("marking starts stage 1, due a day later", () => {
    expect(markMemorized(createProgress(4), getNow())).toEqual({
      ...createProgress(4),
      memorized: true,
      memorized_at: formatLocal("2024-06-10"),
      stage: 1,
      due_at: formatLocal("2024-06-11"),
    });
  });

  test("marking a memorized item keeps its schedule", () => {
    const progress = buildProgress({ stage: 4 });

    expect(markMemorized(progress, getNow())).toBe(progress);
  });

  test.each([
    [1, 2, "2024-06-13"],
    [2, 3, "2024-06-17"],
    [3, 4, "2024-06-24"],
    [4, 5, "2024-07-10"],
    [5, 5, "2024-07-10"],
  ])("knew moves stage %i to %i, due on %s", (stage, expectedStage, expectedDate) => {
    expect(gradeProgress(buildProgress({ stage }), "knew", getNow())).toEqual(
      buildProgress({
        stage: expectedStage,
        due_at: formatLocal(expectedDate),
        last_reviewed_at: formatLocal("2024-06-10"),
      }),
    );
  });

  test("missed returns to stage 1, due a day later, and counts a lapse", () => {
    expect(gradeProgress(buildProgress({ stage: 3, lapses: 2 }), "missed", getNow())).toEqual(
      buildProgress({
        stage: 1,
        due_at: formatLocal("2024-06-11"),
        last_reviewed_at: formatLocal("2024-06-10"),
        lapses: 3,
      }),
    );
  });

  test.each(["knew", "missed"])("%s leaves an item that is not memorized unchanged", (grade) => {
    expect(gradeProgress(createProgress(4), grade, getNow())).toEqual(createProgress(4));
  });

  test.each([
    ["2023-01-31", "2023-03-02"],
    ["2024-01-30", "2024-02-29"],
    ["2023-12-31", "2024-01-30"],
  ])("30 days after %s is %s", (date, expectedDate) => {
    expect(getDueAt(5, `${date}T23:45:00`)).toBe(`${expectedDate}T23:45:00+01:00`);
  });
});

// Casablanca moves its clocks back for Ramadan and forward after it.
test.each([
  ["Europe/Paris", "2024-03-29T09:00:00+01:00", "2024-04-01T09:00:00+02:00"],
  ["Europe/Paris", "2024-10-25T09:00:00+02:00", "2024-10-28T09:00:00+01:00"],
  ["Africa/Casablanca", "2024-03-08T09:00:00+01:00", "2024-03-11T09:00:00+00:00"],
  ["Africa/Casablanca", "2024-04-12T09:00:00+00:00", "2024-04-15T09:00:00+01:00"],
])("in %s, 3 days after %s keeps the local time", (timeZone, now, expectedDueAt) => {
  globalThis.setTimeZone(timeZone);

  expect(getDueAt(1, now)).toBe(expectedDueAt);
});

test.each([
  ["Europe/Paris", "2024-03-28T02:30:00+01:00", "2024-03-31T03:30:00+02:00"],
  ["Africa/Casablanca", "2024-04-11T02:30:00+00:00", "2024-04-14T03:30:00+01:00"],
])("in %s, a review in the skipped hour is due an hour later", (timeZone, now, expectedDueAt) => {
  globalThis.setTimeZone(timeZone);

  expect(getDueAt(1, now)).toBe(expectedDueAt);
});

test("unmarking clears the schedule and keeps the history", () => {
  const history = { lapses: 2, last_reviewed_at: "2026-05-03T10:00:00+02:00" };

  expect(unmarkMemorized(buildProgress({ stage: 3, ...history }))).toEqual({
    ...createProgress(1),
    ...history,
  });
});
