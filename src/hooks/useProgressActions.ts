import { markMemorized, unmarkMemorized } from "@/src/domain/reviewSchedule";
import { saveGradedItem } from "@/src/storage/grades";
import { readAllProgress, resetProgress, saveProgress } from "@/src/storage/progress";
import type { Progress, QuizSession } from "@/src/types/models";

import { playHaptic } from "@/src/services/haptics";
import { findProgress, PROGRESS_QUERY } from "./useProgress";
import { QUIZ_SESSIONS_QUERY } from "./useQuizSessions";
import { useServices } from "./useServices";
import { writeAndRefresh } from "./useStoredQuery";

/** Each action returns false if its write failed. */
type ProgressActions = {
  storeProgress: (progress: Progress) => boolean;
  storeGradedItem: (progress: Progress, finishedQuiz: QuizSession | undefined) => boolean;
  /** Undoes a change to the schedule, and keeps the phrase at which a lesson now resumes. */
  restoreSchedule: (previousProgress: Progress) => boolean;
  markAsMemorized: (progress: Progress) => boolean;
  unmarkWithUndo: (progress: Progress) => boolean;
  resetAllProgress: () => boolean;
};

export function useProgressActions(): ProgressActions {
  const services = useServices();
  const { showMessage } = services.messageStore;

  const storeProgress = (progress: Progress): boolean =>
    writeAndRefresh(services, [PROGRESS_QUERY], (database) => saveProgress(database, progress));

  const restoreSchedule = (previousProgress: Progress): boolean =>
    writeAndRefresh(services, [PROGRESS_QUERY], (database) => {
      const currentProgress = findProgress(
        readAllProgress(database),
        previousProgress.supplication_id,
      );
      saveProgress(database, {
        ...previousProgress,
        lesson_phrase_index: currentProgress.lesson_phrase_index,
      });
    });

  return {
    storeProgress,
    restoreSchedule,
    storeGradedItem: (progress, finishedQuiz) => {
      const queries = finishedQuiz ? [PROGRESS_QUERY, QUIZ_SESSIONS_QUERY] : [PROGRESS_QUERY];
      return writeAndRefresh(services, queries, (database) =>
        saveGradedItem(database, progress, finishedQuiz),
      );
    },
    markAsMemorized: (progress) => {
      if (!storeProgress(markMemorized(progress, services.getNow()))) return false;
      playHaptic();
      showMessage("markedMemorized");
      return true;
    },
    unmarkWithUndo: (progress) => {
      if (!storeProgress(unmarkMemorized(progress))) return false;
      playHaptic();
      showMessage("unmarkedMemorized", () => restoreSchedule(progress));
      return true;
    },
    resetAllProgress: () => {
      if (!writeAndRefresh(services, [PROGRESS_QUERY, QUIZ_SESSIONS_QUERY], resetProgress)) {
        return false;
      }
      showMessage("resetDone");
      return true;
    },
  };
}
