import { useDeferredValue, useEffect, useState } from "react";

import { gradeProgress } from "@/src/domain/reviewSchedule";
import { playHaptic } from "@/src/services/haptics";
import { saveGradedItem } from "@/src/storage/grades";
import type { Grade, Progress, QuizSession } from "@/src/types/models";

import { findProgress, PROGRESS_QUERY, useProgressValue } from "./useProgress";
import { useProgressActions } from "./useProgressActions";
import { QUIZ_SESSIONS_QUERY } from "./useQuizSessions";
import { useServices } from "./useServices";
import { refreshQuery, writeAndRefresh } from "./useStoredQuery";

export type GradeResult = { supplicationId: number; grade: Grade; previousProgress: Progress };

type GradingSession = {
  /** Undefined after the last item. */
  currentId: number | undefined;
  currentIndex: number;
  results: GradeResult[];
  /** Saves the current item's grade, once, and stays on it. Returns false if the write failed. */
  saveGrade: (grade: Grade) => boolean;
  saveGradeAndAdvance: (grade: Grade) => void;
  undoLastGrade: () => void;
};

export function countKnown(results: readonly GradeResult[]): number {
  return results.filter((result) => result.grade === "knew").length;
}

/** Steps through `supplicationIds` for Review and Quiz. A quiz is stored with its last grade. */
export function useGradingSession(
  supplicationIds: readonly number[],
  createQuizSession?: (results: GradeResult[]) => QuizSession,
): GradingSession {
  const services = useServices();
  const { restoreSchedule } = useProgressActions();
  const progressRows = useProgressValue((rows) => rows);
  const [results, setResults] = useState<GradeResult[]>([]);
  const [currentIndex, setCurrentIndex] = useState(0);
  const currentId = supplicationIds[currentIndex];

  // Only the covered tabs show an earlier item's grade, so progress is reread after the next
  // question has rendered, or on unmount if that is sooner.
  const renderedResults = useDeferredValue(results);
  useEffect(() => () => refreshQuery(services, PROGRESS_QUERY), [services, renderedResults]);

  const saveGrade = (grade: Grade): boolean => {
    if (currentId === undefined || results.length > currentIndex) return true;
    const previousProgress = findProgress(progressRows, currentId);
    const nextResults = [...results, { supplicationId: currentId, grade, previousProgress }];
    const isLastItem = nextResults.length === supplicationIds.length;
    const finishedQuiz = isLastItem ? createQuizSession?.(nextResults) : undefined;
    const progress = gradeProgress(previousProgress, grade, services.getNow());
    const queries = [
      ...(isLastItem ? [PROGRESS_QUERY] : []),
      ...(finishedQuiz ? [QUIZ_SESSIONS_QUERY] : []),
    ];
    const isSaved = writeAndRefresh(services, queries, (database) =>
      saveGradedItem(database, progress, finishedQuiz),
    );
    if (!isSaved) return false;

    playHaptic();
    setResults(nextResults);
    return true;
  };

  return {
    currentId,
    currentIndex,
    results,
    saveGrade,
    saveGradeAndAdvance: (grade) => {
      if (saveGrade(grade)) setCurrentIndex(currentIndex + 1);
    },
    undoLastGrade: () => {
      const lastResult = results.at(-1);
      if (lastResult && restoreSchedule(lastResult.previousProgress)) {
        setResults(results.slice(0, -1));
        setCurrentIndex(results.length - 1);
      }
    },
  };
}
