import dayjs, { type Dayjs } from "dayjs";

import type { Progress } from "@/src/types/models";

type ScheduledReview = { supplicationId: number; dueAtMs: number };

const FORECAST_DAY_COUNT = 7;

/** Returns the review of each memorized item, earliest instant first. */
function listScheduledReviews(progressRows: readonly Progress[]): ScheduledReview[] {
  return progressRows
    .flatMap(({ supplication_id, memorized, due_at }) =>
      memorized && due_at ? [{ supplicationId: supplication_id, dueAtMs: Date.parse(due_at) }] : [],
    )
    .sort(
      (first, second) =>
        first.dueAtMs - second.dueAtMs || first.supplicationId - second.supplicationId,
    );
}

function isDue({ dueAtMs }: ScheduledReview, now: Dayjs): boolean {
  return dueAtMs <= now.valueOf();
}

/** Returns the IDs of the due supplications, oldest `due_at` first. */
export function getDueIds(progressRows: readonly Progress[], now: Dayjs): number[] {
  return listScheduledReviews(progressRows)
    .filter((review) => isDue(review, now))
    .map(({ supplicationId }) => supplicationId);
}

/** Returns the earliest `due_at` strictly after `now`. */
export function findNextDueAt(progressRows: readonly Progress[], now: Dayjs): Dayjs | null {
  const nextReview = listScheduledReviews(progressRows).find((review) => !isDue(review, now));
  return nextReview ? dayjs(nextReview.dueAtMs) : null;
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
  const reviews = listScheduledReviews(progressRows);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const date = now.add(dayIndex, "day").startOf("day");
    const startMs = dayIndex === 0 ? -Infinity : date.valueOf();
    const endMs = now
      .add(dayIndex + 1, "day")
      .startOf("day")
      .valueOf();
    return {
      date,
      reviewCount: reviews.filter(({ dueAtMs }) => dueAtMs >= startMs && dueAtMs < endMs).length,
    };
  });
}
