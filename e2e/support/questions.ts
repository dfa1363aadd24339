import { expect, type Locator } from "@playwright/test";

import { getItemAt } from "@/src/domain/getItemAt";
import type { Word } from "@/src/types/catalog";
import type { Grade, QuizMode } from "@/src/types/models";

import type { AppDriver } from "./AppDriver";

export async function openReview(app: AppDriver, dueCount: number): Promise<void> {
  await app.pressButton("dueCount", { count: dueCount });
}

/** Starts a quiz on all memorized entries. */
export async function startQuiz(app: AppDriver, mode: QuizMode): Promise<void> {
  await app.openTab("Quiz");
  await app.getByRole("radio", `mode_${mode}`).click();
  await app.pressButton("start");
}

export async function gradeRecall(app: AppDriver, grade: Grade): Promise<void> {
  await app.pressButton("reveal");
  await app.pressButton(`grade_${grade}`);
}

export function getCurrentGap(app: AppDriver): Locator {
  return app.getByRole("img", "currentGap");
}

export function getGapOptions(app: AppDriver): Locator {
  return app.getByRole("group", "gapPrompt");
}

/** Returns the word of the current gap. `words` is the question's text. */
export async function findGapAnswer(app: AppDriver, words: readonly Word[]): Promise<string> {
  // The blank's grandparent is one of the paragraph's children, of which there is one per word.
  const blank = getCurrentGap(app);
  await blank.waitFor();
  const wordIndex = await blank.locator("xpath=../../preceding-sibling::*").count();
  return getItemAt(words, wordIndex).text_ar;
}

export async function pickOption(app: AppDriver, word: string): Promise<void> {
  await getGapOptions(app).getByText(word, { exact: true }).click();
}

export async function pickWrongOption(app: AppDriver, answer: string): Promise<void> {
  const answerText = app.page.getByText(answer, { exact: true });
  await getGapOptions(app).getByRole("button").filter({ hasNot: answerText }).first().click();
}

/** Picks the right word for every remaining gap. */
export async function fillGaps(app: AppDriver, words: readonly Word[]): Promise<void> {
  await expect(getGapOptions(app)).toBeVisible();
  while (await getGapOptions(app).isVisible()) {
    await pickOption(app, await findGapAnswer(app, words));
  }
}
