import { markMemorized, unmarkMemorized } from "@/src/domain/reviewSchedule";
import { playHaptic } from "@/src/services/haptics";
import { readAllProgress, resetProgress, saveProgress } from "@/src/storage/progress";
import type { Progress } from "@/src/types/models";

import { findProgress, PROGRESS_QUERY } from "./useProgress";
import { QUIZ_SESSIONS_QUERY } from "./useQuizSessions";
import { useServices } from "./useServices";
import { writeAndRefresh } from "./useStoredQuery";

/** Each action returns false if its write failed. */
type ProgressActions = {
  storeProgress: (progress: Progress) => boolean;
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
