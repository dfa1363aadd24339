/** @jest-environment ./test/timeZoneEnvironment.js */
import dayjs from "dayjs";

import {
  countCalendarDays,
  findNextDueAt,
  forecastReviews,
  getDueIds,
} from "@/src/domain/dueReviews";
import { createProgress, markMemorized } from "@/src/domain/reviewSchedule";
import { buildProgress } from "@/test/records";

/** Returns memorized rows with the IDs 1, 2, 3… */
const buildRows = (...dueDates) =>
  dueDates.map((due_at, index) => buildProgress({ supplication_id: index + 1, due_at }));

describe.each(["Europe/Paris", "Africa/Casablanca"])("in %s", (timeZone) => {
  const getNow = () => dayjs("2024-06-10T12:00:00+02:00");

  beforeEach(() => globalThis.setTimeZone(timeZone));

  test.each([
    ["a row that is not memorized", createProgress(1), []],
    ["a review one second ahead", buildProgress({ due_at: "2024-06-10T11:00:01+01:00" }), []],
    ["a review at this instant", buildProgress({ due_at: "2024-06-10T13:00:00+03:00" }), [1]],
  ])("getDueIds handles %s", (_, progress, expectedIds) => {
    expect(getDueIds([progress], getNow())).toEqual(expectedIds);
  });

  test("getDueIds returns the due items by instant, oldest first", () => {
    const rows = buildRows(
      "2024-06-10T09:30:00+01:00",
      "2024-06-10T11:30:00+01:00",
      "2024-06-10T10:00:00+02:00",
    );

    expect(getDueIds([...rows, createProgress(4)], getNow())).toEqual([3, 1]);
  });

  test("findNextDueAt returns the earliest review strictly after now", () => {
    const rows = buildRows(
      "2024-06-10T12:00:00+02:00",
      "2024-06-11T09:30:00+01:00",
      "2024-06-11T10:00:00+02:00",
    );

    expect(findNextDueAt(rows, getNow()).toISOString()).toBe("2024-06-11T08:00:00.000Z");
  });

  test("findNextDueAt returns null when every review is already due", () => {
    expect(findNextDueAt(buildRows("2024-06-01T12:00:00+02:00"), getNow())).toBeNull();
  });

  test.each([
    ["2024-06-10T00:00", "2024-06-10T23:59", 0],
    ["2024-06-30T23:59", "2024-07-01T00:00", 1],
    ["2024-06-10T00:00", "2024-06-09T23:59", -1],
    ["2024-03-01T23:30", "2024-04-01T00:30", 31],
    ["2024-04-01T00:30", "2024-11-01T23:30", 214],
  ])("countCalendarDays from %s to %s is %i", (now, dueAt, expectedDayCount) => {
    expect(countCalendarDays(dayjs(now), dayjs(dueAt))).toBe(expectedDayCount);
  });

  test("forecastReviews counts overdue reviews for today and ignores the eighth day", () => {
    const rows = buildRows(
      ...["06-01", "06-10", "06-12", "06-16", "06-17"].map((date) => `2024-${date}T20:00:00+02:00`),
    );

    const reviewCounts = forecastReviews(rows, getNow()).map((day) => day.reviewCount);

    expect(reviewCounts).toEqual([2, 0, 1, 0, 0, 0, 1]);
  });
});

test.each([
  ["Europe/Paris", "2024-03-28T23:30", ["28", "29", "30", "31", "01", "02", "03"]],
  ["Africa/Casablanca", "2024-03-08T00:30", ["08", "09", "10", "11", "12", "13", "14"]],
])(
  "in %s, the forecast has consecutive dates across a clock change",
  (timeZone, now, expectedDays) => {
    globalThis.setTimeZone(timeZone);

    expect(forecastReviews([], dayjs(now)).map((day) => day.date.format("DD"))).toEqual(
      expectedDays,
    );
  },
);

test("counts a whole day where daylight saving time skips midnight", () => {
  globalThis.setTimeZone("Africa/Cairo");

  expect(countCalendarDays(dayjs("2024-04-26T12:00"), "2024-04-27T12:00:00+03:00")).toBe(1);
});

describe("after travel from Paris to Casablanca", () => {
  let progress;

  beforeEach(() => {
    globalThis.setTimeZone("Europe/Paris");
    progress = markMemorized(createProgress(1), dayjs("2024-06-10T00:30"));
    globalThis.setTimeZone("Africa/Casablanca");
  });

  test("a review is due at the same instant", () => {
    expect(getDueIds([progress], dayjs("2024-06-10T23:29"))).toEqual([]);
    expect(getDueIds([progress], dayjs("2024-06-10T23:30"))).toEqual([1]);
  });

  test("a review falls on the new local date", () => {
    expect(countCalendarDays(dayjs("2024-06-10T12:00"), progress.due_at)).toBe(0);
  });
});
