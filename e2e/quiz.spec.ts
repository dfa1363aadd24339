import { expect } from "@playwright/test";

import { getSupplicationWords, LONGEST_ID } from "@/test/supplications";

import { test } from "./support/fixtures";
import { getBox } from "./support/gestures";
import {
  fillGaps,
  findGapAnswer,
  getCurrentGap,
  getGapOptions,
  gradeRecall,
  pickOption,
  pickWrongOption,
  startQuiz,
} from "./support/questions";
import { insertMemorizedProgress } from "./support/seeds";

const SELECT_SESSIONS = "SELECT mode, score, total FROM quiz_session";
const WORDS = getSupplicationWords(1);

test("Start is disabled with a hint when nothing is memorized", async ({ app }) => {
  await app.open();

  await app.openTab("Quiz");

  await expect(app.getButton("start")).toBeDisabled();
  await expect(app.getText("emptyScopeHint")).toBeInViewport();
});

test("a recall quiz shows and stores its score", async ({ app }) => {
  await app.open({ seed: { sql: insertMemorizedProgress([1, 2], 1) } });
  await startQuiz(app, "recall");

  await gradeRecall(app, "knew");
  await gradeRecall(app, "missed");

  await expect(app.getByRole("img", "score", { score: 1, total: 2 })).toBeVisible();
  expect(await app.queryDatabase(SELECT_SESSIONS)).toEqual([
    { mode: "recall", score: 1, total: 2 },
  ]);
});

test("a gap quiz without a wrong pick counts as known", async ({ app }) => {
  await app.open({ seed: { sql: insertMemorizedProgress([1], 1) } });
  await startQuiz(app, "gaps");

  await fillGaps(app, WORDS);
  await app.pressButton("continue");

  await expect(app.getByRole("img", "score", { score: 1, total: 1 })).toBeVisible();
  expect(await app.queryDatabase(SELECT_SESSIONS)).toEqual([{ mode: "gaps", score: 1, total: 1 }]);
});

test("one wrong pick makes a gap question missed", async ({ app }) => {
  await app.open({ seed: { sql: insertMemorizedProgress([1], 1) } });
  await startQuiz(app, "gaps");
  const answer = await findGapAnswer(app, WORDS);

  await pickWrongOption(app, answer);
  await pickOption(app, answer);
  await fillGaps(app, WORDS);
  await app.pressButton("continue");

  await expect(app.getByRole("img", "score", { score: 0, total: 1 })).toBeVisible();
});

test("each gap of the longest entry scrolls into view above fixed options", async ({ app }) => {
  const words = getSupplicationWords(LONGEST_ID);
  const gapCount = 21;
  await app.open({
    seed: { sql: insertMemorizedProgress([LONGEST_ID], 1), settings: { ar_font_pt: 40 } },
  });
  await startQuiz(app, "gaps");
  const optionsBox = await getBox(getGapOptions(app));

  for (let position = 1; position <= gapCount; position++) {
    await expect(app.getText("position", { position, total: gapCount })).toBeVisible();
    await expect(getCurrentGap(app)).toBeInViewport({ ratio: 0.99 });
    expect(await getBox(getGapOptions(app))).toEqual(optionsBox);
    await pickOption(app, await findGapAnswer(app, words));
  }

  await expect(app.getText("gapMistakeCount", { count: 0 })).toBeVisible();
});
