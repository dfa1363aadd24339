import { markMemorized, unmarkMemorized } from "@/src/domain/reviewSchedule";
import { resetProgress, saveProgress } from "@/src/storage/progress";
import type { Progress } from "@/src/types/models";

import { playHaptic } from "@/src/services/haptics";
import { PROGRESS_QUERY } from "./useProgress";
import { QUIZ_SESSIONS_QUERY } from "./useQuizSessions";
import { useServices } from "./useServices";
import { writeAndRefresh } from "./useStoredQuery";

/** Each action returns false if its write failed. */
type ProgressActions = {
  storeProgress: (progress: Progress) => boolean;
  markAsMemorized: (progress: Progress) => boolean;
  unmarkWithUndo: (progress: Progress) => boolean;
  resetAllProgress: () => boolean;
};

export function useProgressActions(): ProgressActions {
  const services = useServices();
  const { showMessage } = services.messageStore;

  const storeProgress = (progress: Progress): boolean =>
    writeAndRefresh(services, [PROGRESS_QUERY], (database) => saveProgress(database, progress));

  return {
    storeProgress,
    markAsMemorized: (progress) => {
      if (!storeProgress(markMemorized(progress, services.getNow()))) return false;
      playHaptic();
      showMessage("markedMemorized");
      return true;
    },
    unmarkWithUndo: (progress) => {
      if (!storeProgress(unmarkMemorized(progress))) return false;
      playHaptic();
      showMessage("unmarkedMemorized", () => storeProgress(progress));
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
