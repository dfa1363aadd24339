import { readLatestQuizSessions } from "@/src/storage/quizSessions";
import type { QuizSession } from "@/src/types/models";

import { type StoredQuery, useStoredQuery } from "./useStoredQuery";

const LATEST_SESSION_COUNT = 5;

export const QUIZ_SESSIONS_QUERY: StoredQuery<QuizSession[]> = {
  key: "quizSessions",
  read: ({ database }) => readLatestQuizSessions(database, LATEST_SESSION_COUNT),
};

export function useLatestQuizSessions(): QuizSession[] {
  return useStoredQuery(QUIZ_SESSIONS_QUERY, (sessions) => sessions);
}
