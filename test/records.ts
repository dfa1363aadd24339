import type { Dayjs } from "dayjs";

import { createProgress } from "@/src/domain/reviewSchedule";
import type { Progress, QuizSession, UserList } from "@/src/types/models";

/** Returns a memorized item at stage 1, with `overrides` applied. */
export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    ...createProgress(1),
    memorized: true,
    memorized_at: "2026-05-03T09:00:00+02:00",
    stage: 1,
    due_at: "2026-05-04T09:00:00+02:00",
    ...overrides,
  };
}

/** Returns an item that is overdue at the start of a whole-app test, in every time zone. */
export function buildDueProgress(supplicationId: number, overrides: Partial<Progress> = {}) {
  return buildProgress({
    supplication_id: supplicationId,
    memorized_at: "2026-05-01T09:00:00+02:00",
    due_at: "2026-05-02T09:00:00+02:00",
    ...overrides,
  });
}

/** Returns an item that falls due at `dueAt`. */
export function buildScheduledProgress(supplicationId: number, dueAt: Dayjs) {
  return buildProgress({ supplication_id: supplicationId, due_at: dueAt.format() });
}

export function buildList(overrides: Partial<UserList> = {}): UserList {
  return {
    id: "morning",
    name: "Morning",
    created_at: "2026-05-03T09:00:00+02:00",
    supplicationIds: [],
    ...overrides,
  };
}

export function buildQuizSession(overrides: Partial<QuizSession> = {}): QuizSession {
  return {
    id: "session",
    scope: "memorized",
    list_id: null,
    mode: "recall",
    started_at: "2026-05-03T09:00:00+02:00",
    score: 2,
    total: 3,
    ...overrides,
  };
}
