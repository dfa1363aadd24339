import dayjs, { type Dayjs } from "dayjs";

import { createProgress, gradeProgress, markMemorized } from "@/src/domain/reviewSchedule";
import { createList } from "@/src/storage/lists";
import { resetProgress, saveProgress } from "@/src/storage/progress";
import { saveQuizSession } from "@/src/storage/quizSessions";
import type { Catalog } from "@/src/types/catalog";
import type { Database } from "@/src/types/dependencies";
import type { Progress } from "@/src/types/models";

type Sample = {
  /** `reviewCount` successful reviews, the last of them `daysAgo` days ago. */
  histories: { supplicationId: number; reviewCount: number; daysAgo: number }[];
  lists: { name: string; supplicationIds: number[] }[];
  quizSessionCount: number;
};

const BENCHMARK_ENTRY_COUNT = 500;

/** Eight memorized entries, of which 1, 2 and 5 are due. */
const PROGRESS_SAMPLE: Sample = {
  histories: [
    { supplicationId: 1, reviewCount: 2, daysAgo: 8 },
    { supplicationId: 2, reviewCount: 0, daysAgo: 2 },
    { supplicationId: 3, reviewCount: 4, daysAgo: 6 },
    { supplicationId: 4, reviewCount: 3, daysAgo: 4 },
    { supplicationId: 5, reviewCount: 1, daysAgo: 4 },
    { supplicationId: 7, reviewCount: 2, daysAgo: 2 },
    { supplicationId: 9, reviewCount: 1, daysAgo: 1 },
    { supplicationId: 10, reviewCount: 0, daysAgo: 0 },
  ],
  lists: [
    { name: "Matin", supplicationIds: [2, 5, 1, 4] },
    { name: "بعد الصلاة", supplicationIds: [3, 7, 9] },
  ],
  quizSessionCount: 3,
};

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Half of 500 entries memorized, 200 lists of 50 items and 5,000 quiz sessions. */
function createBenchmarkSample(): Sample {
  return {
    histories: createRange(BENCHMARK_ENTRY_COUNT / 2).map((index) => ({
      supplicationId: 2 * index + 1,
      reviewCount: index % 5,
      daysAgo: index % 11,
    })),
    lists: createRange(200).map((listIndex) => ({
      name: `Liste ${listIndex + 1}`,
      supplicationIds: createRange(50).map(
        (itemIndex) => ((listIndex + 7 * itemIndex) % BENCHMARK_ENTRY_COUNT) + 1,
      ),
    })),
    quizSessionCount: 5000,
  };
}

function replayHistory(history: Sample["histories"][number], now: Dayjs): Progress {
  const reviewedAt = now.subtract(history.daysAgo, "day");
  return createRange(history.reviewCount).reduce(
    (progress) => gradeProgress(progress, "knew", reviewedAt),
    markMemorized(createProgress(history.supplicationId), reviewedAt),
  );
}

/** Replaces the progress, lists and quiz sessions in `database`. The settings stay. */
export function writeSample(
  database: Database,
  sampleName: "progress" | "benchmark",
  nowMs: number,
): void {
  const sample = sampleName === "progress" ? PROGRESS_SAMPLE : createBenchmarkSample();
  const now = dayjs(nowMs);
  resetProgress(database);
  database.runSync("DELETE FROM user_list");
  for (const list of sample.lists) {
    createList(database, { ...list, id: crypto.randomUUID(), created_at: now.format() });
  }
  database.withTransactionSync(() => {
    for (const history of sample.histories) saveProgress(database, replayHistory(history, now));
    for (const index of createRange(sample.quizSessionCount)) {
      saveQuizSession(database, {
        id: crypto.randomUUID(),
        scope: "memorized",
        list_id: null,
        mode: index % 2 === 0 ? "recall" : "gaps",
        started_at: now.subtract(index + 1, "day").format(),
        score: 7 - (index % 4),
        total: 8,
      });
    }
  });
}

/** Repeats `catalog` up to 500 entries, with IDs from 1 to 500. */
export function multiplyCatalog(catalog: Catalog): Catalog {
  return createRange(Math.ceil(BENCHMARK_ENTRY_COUNT / catalog.length))
    .flatMap(() => catalog)
    .slice(0, BENCHMARK_ENTRY_COUNT)
    .map((supplication, index) => ({ ...supplication, id: index + 1, order: index + 1 }));
}
