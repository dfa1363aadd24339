import { useQuery } from "@tanstack/react-query";
import dayjs, { type Dayjs } from "dayjs";
import { useDeferredValue } from "react";

import { countCalendarDays, findNextDueAt, getDueIds } from "@/src/domain/dueReviews";
import { createProgress, gradeProgress } from "@/src/domain/reviewSchedule";
import { readAllProgress } from "@/src/storage/progress";
import type { Grade, Progress } from "@/src/types/models";

import { useServices } from "./useServices";
import { createQueryOptions, type StoredQuery, useStoredQuery } from "./useStoredQuery";

/** Progress and the time at which it was read, since what is due depends on both. */
type ProgressSnapshot = { progressRows: Progress[]; dueIds: number[]; nowMs: number };

export const PROGRESS_QUERY: StoredQuery<ProgressSnapshot> = {
  key: "progress",
  read: ({ database, getNow, hasSupplication }) => {
    // Rows of entries that left the catalog stay stored, in case the entry returns.
    const progressRows = readAllProgress(database).filter((row) =>
      hasSupplication(row.supplication_id),
    );
    const now = getNow();
    return { progressRows, dueIds: getDueIds(progressRows, now), nowMs: now.valueOf() };
  },
};

export function useProgressValue<Value>(
  select: (progressRows: Progress[], now: Dayjs) => Value,
): Value {
  return useStoredQuery(PROGRESS_QUERY, ({ progressRows, nowMs }) =>
    select(progressRows, dayjs(nowMs)),
  );
}

export function findProgress(progressRows: readonly Progress[], supplicationId: number): Progress {
  return (
    progressRows.find((row) => row.supplication_id === supplicationId) ??
    createProgress(supplicationId)
  );
}

export function useProgress(supplicationId: number): Progress {
  return useProgressValue((progressRows) => findProgress(progressRows, supplicationId));
}

/** Deferred, so that a grade does not wait for the covered tabs that show it. */
export function useDueIds(): number[] {
  return useDeferredValue(useStoredQuery(PROGRESS_QUERY, ({ dueIds }) => dueIds));
}

/** Deferred, like `useDueIds`. */
export function useMemorizedIds(): number[] {
  const memorizedIds = useProgressValue((progressRows) =>
    progressRows.filter((row) => row.memorized).map((row) => row.supplication_id),
  );
  return useDeferredValue(memorizedIds);
}

/** Returns the calendar days until the item's review, after `grade` if given; null if it has none. */
export function useDaysUntilReview(supplicationId: number, grade?: Grade): number | null {
  return useProgressValue((progressRows, now) => {
    const progress = findProgress(progressRows, supplicationId);
    const { due_at } = grade ? gradeProgress(progress, grade, now) : progress;
    return due_at === null ? null : countCalendarDays(now, due_at);
  });
}

function calculateRefetchDelayMs({ progressRows, nowMs }: ProgressSnapshot): number {
  const now = dayjs(nowMs);
  const midnightMs = now.add(1, "day").startOf("day").valueOf();
  const nextDueMs = findNextDueAt(progressRows, now)?.valueOf() ?? Infinity;
  return Math.min(midnightMs, nextDueMs) - nowMs;
}

/** Rereads progress on return to the foreground, at midnight, and when an item falls due. */
export function useProgressRefetch(): void {
  useQuery({
    ...createQueryOptions(PROGRESS_QUERY, useServices()),
    notifyOnChangeProps: [],
    refetchOnMount: "always",
    refetchOnWindowFocus: "always",
    refetchInterval: ({ state }) => state.data && calculateRefetchDelayMs(state.data),
  });
}
