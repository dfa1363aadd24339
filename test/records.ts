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
