import dayjs, { type Dayjs } from "dayjs";

import type { Progress } from "@/src/types/models";

type ScheduledReview = { supplicationId: number; dueAt: Dayjs };

const FORECAST_DAY_COUNT = 7;

/** Returns the review of each memorized item, earliest instant first. */
function listScheduledReviews(progressRows: readonly Progress[]): ScheduledReview[] {
  return progressRows
    .flatMap(({ supplication_id, memorized, due_at }) =>
      memorized ? [{ supplicationId: supplication_id, dueAt: dayjs(due_at) }] : [],
    )
    .sort(
      (first, second) =>
        first.dueAt.valueOf() - second.dueAt.valueOf() ||
        first.supplicationId - second.supplicationId,
    );
}

function isDue(dueAt: Dayjs, now: Dayjs): boolean {
  return dueAt.valueOf() <= now.valueOf();
}

/** Returns the IDs of the due supplications, oldest `due_at` first. */
export function getDueIds(progressRows: readonly Progress[], now: Dayjs): number[] {
  return listScheduledReviews(progressRows)
    .filter(({ dueAt }) => isDue(dueAt, now))
    .map(({ supplicationId }) => supplicationId);
}

/** Returns the earliest `due_at` strictly after `now`. */
export function findNextDueAt(progressRows: readonly Progress[], now: Dayjs): Dayjs | null {
  return listScheduledReviews(progressRows).find(({ dueAt }) => !isDue(dueAt, now))?.dueAt ?? null;
}

/** Returns the difference in local dates: 0 for today, 1 for tomorrow, -1 for yesterday. */
export function countCalendarDays(now: Dayjs, dueAt: string | Dayjs): number {
  // Rounded because a day starts at 01:00 where daylight saving time skips midnight.
  return Math.round(dayjs(dueAt).startOf("day").diff(now.startOf("day"), "day", true));
}

/** Counts the reviews on each of seven local days from today. Overdue reviews count for today. */
export function forecastReviews(
  progressRows: readonly Progress[],
  now: Dayjs,
): { date: Dayjs; reviewCount: number }[] {
  const dayIndices = listScheduledReviews(progressRows).map(({ dueAt }) =>
    Math.max(countCalendarDays(now, dueAt), 0),
  );
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => ({
    date: now.add(dayIndex, "day").startOf("day"),
    reviewCount: dayIndices.filter((index) => index === dayIndex).length,
  }));
}
