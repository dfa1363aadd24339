import { saveProgress } from "@/src/storage/progress";
import { saveQuizSession } from "@/src/storage/quizSessions";
import type { Database } from "@/src/types/dependencies";
import type { Progress, QuizSession } from "@/src/types/models";

/** Saves a graded item and the quiz that its grade finishes, if any, together or not at all. */
export function saveGradedItem(
  database: Database,
  progress: Progress,
  finishedQuiz: QuizSession | undefined,
): void {
  database.withTransactionSync(() => {
    if (progress.memorized) saveProgress(database, progress);
    if (finishedQuiz) saveQuizSession(database, finishedQuiz);
  });
}
