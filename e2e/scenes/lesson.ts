import { getItemAt } from "@/src/domain/getItemAt";
import { getSupplication, getSupplicationWords, SHORTEST_ID } from "@/test/supplications";

import type { AppDriver } from "../support/AppDriver";
import { fillGaps, getGapOptions } from "../support/questions";
import { insertLessonProgress, insertMemorizedProgress } from "../support/seeds";
import type { Scene } from "./scene";

const FIRST_PHRASE = getItemAt(getSupplication(1).phrases, 0);
const SHORTEST_SEED = { settings: { last_page: SHORTEST_ID } };

async function openCompleteStep(app: AppDriver): Promise<void> {
  await app.pressButton("learn");
  await app.pressButton("continue");
}

async function openReciteStep(app: AppDriver, words = FIRST_PHRASE.words): Promise<void> {
  await openCompleteStep(app);
  await fillGaps(app, words);
  await app.pressButton("continue");
}

async function finishShortestLesson(app: AppDriver): Promise<void> {
  await openReciteStep(app, getSupplicationWords(SHORTEST_ID));
  await app.pressButton("reveal");
  await app.pressButton("continue");
}

export const LESSON_SCENES: Scene[] = [
  {
    name: "lesson-listen",
    isScreen: true,
    async arrange(app) {
      await app.pressButton("learn");
      await app.audio.expectPlaying(1, FIRST_PHRASE.timing.start_ms);
      await app.audio.freezeAt(1800);
    },
    getTarget: (app) => app.getByTestId("spoken-word"),
  },
  {
    name: "lesson-repeat",
    arrange: (app) => app.pressButton("learn"),
    getTarget: (app) => app.getText("repetition_repeating"),
  },
  {
    name: "lesson-paused",
    seed: { sql: insertLessonProgress(1, 1) },
    async arrange(app) {
      await app.pressButton("learn");
      await app.pressButton("resume");
      await app.pressButton("pause");
    },
    getTarget: (app) => app.getText("repetition_paused"),
  },
  { name: "lesson-complete", isScreen: true, arrange: openCompleteStep, getTarget: getGapOptions },
  {
    name: "lesson-recite",
    isScreen: true,
    async arrange(app) {
      await openReciteStep(app);
      await app.pressButton("revealWord", { position: 1 });
    },
    getTarget: (app) => app.getButton("reveal"),
  },
  {
    name: "lesson-whole-text-revealed",
    seed: SHORTEST_SEED,
    async arrange(app) {
      await openReciteStep(app, getSupplicationWords(SHORTEST_ID));
      await app.pressButton("reveal");
    },
    getTarget: (app) => app.getText("continueOrRedo"),
  },
  {
    name: "lesson-resume",
    isScreen: true,
    seed: { sql: insertLessonProgress(1, 1) },
    arrange: (app) => app.pressButton("learn"),
    getTarget: (app) => app.getButton("resume"),
  },
  {
    name: "lesson-finished",
    isScreen: true,
    seed: SHORTEST_SEED,
    arrange: finishShortestLesson,
    getTarget: (app) => app.getButton("markMemorized"),
  },
  {
    name: "lesson-finished-already-memorized",
    seed: { ...SHORTEST_SEED, sql: insertMemorizedProgress([SHORTEST_ID], 1) },
    arrange: finishShortestLesson,
    getTarget: (app) => app.getText("alreadyMemorized"),
  },
];
