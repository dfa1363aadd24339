import { gradeRecall, openReview } from "../support/questions";
import { insertMemorizedProgress } from "../support/seeds";
import type { Scene } from "./scene";

const DUE_AT_END_OF_DAY = "UPDATE progress SET due_at = date('now') || 'T23:59:59+00:00';";

export const REVIEW_SCENES: Scene[] = [
  {
    name: "review-hidden",
    isScreen: true,
    seed: { sample: "progress" },
    arrange: (app) => openReview(app, 3),
    getTarget: (app) => app.getButton("reveal"),
  },
  {
    name: "review-hint",
    seed: { sample: "progress" },
    async arrange(app) {
      await openReview(app, 3);
      await gradeRecall(app, "knew");
      await app.pressButton("hint");
      await app.pressButton("hint");
    },
    getTarget: (app) => app.getButton("undoGrade"),
  },
  {
    name: "review-revealed",
    isScreen: true,
    seed: { sample: "progress" },
    async arrange(app) {
      await openReview(app, 3);
      await app.pressButton("reveal");
    },
    getTarget: (app) => app.getButton("grade_knew"),
  },
  {
    name: "review-results",
    isScreen: true,
    seed: { sample: "progress" },
    async arrange(app) {
      await openReview(app, 3);
      for (const grade of ["knew", "missed", "knew"] as const) await gradeRecall(app, grade);
    },
    getTarget: (app) => app.getByRole("img", "score", { score: 2, total: 3 }),
  },
  {
    name: "review-nothing-memorized",
    isScreen: true,
    arrange: (app) => openReview(app, 0),
    getTarget: (app) => app.getText("nothingMemorized"),
  },
  {
    name: "review-nothing-due-today",
    seed: { sql: insertMemorizedProgress([1], 3) },
    arrange: (app) => openReview(app, 0),
    getTarget: (app) => app.getText("nothingDueToday"),
  },
  {
    name: "review-nothing-due-now",
    seed: { sql: insertMemorizedProgress([1], 0) + DUE_AT_END_OF_DAY },
    arrange: (app) => openReview(app, 0),
    getTarget: (app) => app.getText("nothingDueNow"),
  },
];
