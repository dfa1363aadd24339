import { getSupplicationWords, LONGEST_ID, SHORTEST_ID } from "@/test/supplications";

import {
  fillGaps,
  findGapAnswer,
  getGapOptions,
  gradeRecall,
  pickOption,
  pickWrongOption,
  startQuiz,
} from "../support/questions";
import { insertMemorizedProgress } from "../support/seeds";
import type { Scene } from "./scene";

const SINGLE_ENTRY_SEED = { sql: insertMemorizedProgress([1], 1) };
const WORDS = getSupplicationWords(1);

function createTextSizeScenes(entryName: string, supplicationId: number, size: number): Scene[] {
  const seed = {
    sql: insertMemorizedProgress([supplicationId], 1),
    settings: { ar_font_pt: size, content_font_pt: size },
  };
  return [
    {
      name: `quiz-recall-${entryName}-${size}`,
      seed,
      arrange: (app) => startQuiz(app, "recall"),
      getTarget: (app) => app.getButton("reveal"),
    },
    {
      name: `quiz-revealed-${entryName}-${size}`,
      seed,
      async arrange(app) {
        await startQuiz(app, "recall");
        await app.pressButton("reveal");
      },
      getTarget: (app) => app.getButton("grade_knew"),
    },
    {
      name: `quiz-gaps-${entryName}-${size}`,
      seed,
      arrange: (app) => startQuiz(app, "gaps"),
      getTarget: getGapOptions,
    },
  ];
}

export const QUIZ_SCENES: Scene[] = [
  {
    name: "quiz-setup",
    isScreen: true,
    seed: { sample: "progress" },
    arrange: (app) => app.openTab("Quiz"),
    getTarget: (app) => app.getByRole("heading", "tabQuiz"),
  },
  {
    name: "quiz-latest-scores",
    seed: { sample: "progress" },
    arrange: (app) => app.openTab("Quiz"),
    getTarget: (app) => app.getText("position", { position: 5, total: 8 }),
  },
  {
    name: "quiz-empty-scope",
    arrange: (app) => app.openTab("Quiz"),
    getTarget: (app) => app.getButton("start"),
  },
  {
    name: "quiz-list-picker",
    isScreen: true,
    seed: { sample: "progress" },
    async arrange(app) {
      await app.openTab("Quiz");
      await app.page.getByRole("radio", { name: app.t("scope_list") }).click();
    },
    getTarget: (app) => app.getByRole("dialog", "chooseList"),
  },
  {
    name: "quiz-gaps",
    isScreen: true,
    seed: SINGLE_ENTRY_SEED,
    async arrange(app) {
      await startQuiz(app, "gaps");
      await pickOption(app, await findGapAnswer(app, WORDS));
    },
    getTarget: getGapOptions,
  },
  {
    name: "quiz-gaps-wrong-pick",
    isScreen: true,
    seed: SINGLE_ENTRY_SEED,
    async arrange(app) {
      await startQuiz(app, "gaps");
      await pickWrongOption(app, await findGapAnswer(app, WORDS));
    },
    getTarget: (app) => app.getText("gapWrong"),
  },
  {
    name: "quiz-gaps-missed-word",
    seed: SINGLE_ENTRY_SEED,
    async arrange(app) {
      await startQuiz(app, "gaps");
      await pickWrongOption(app, await findGapAnswer(app, WORDS));
      await fillGaps(app, WORDS);
    },
    getTarget: (app) => app.getText("gapMistakeCount", { count: 1 }),
  },
  {
    name: "quiz-gaps-filled",
    seed: SINGLE_ENTRY_SEED,
    async arrange(app) {
      await startQuiz(app, "gaps");
      await fillGaps(app, WORDS);
    },
    getTarget: (app) => app.getText("gapMistakeCount", { count: 0 }),
  },
  {
    name: "quiz-translation-expanded",
    seed: { sql: insertMemorizedProgress([LONGEST_ID], 1) },
    async arrange(app) {
      await startQuiz(app, "recall");
      await app.pressButton("showMore");
    },
    getTarget: (app) => app.getButton("showLess"),
  },
  {
    name: "quiz-results",
    seed: SINGLE_ENTRY_SEED,
    async arrange(app) {
      await startQuiz(app, "recall");
      await gradeRecall(app, "knew");
    },
    getTarget: (app) => app.getText("resultsPerfect"),
  },
  ...[14, 40].flatMap((size) => [
    ...createTextSizeScenes("shortest", SHORTEST_ID, size),
    ...createTextSizeScenes("longest", LONGEST_ID, size),
  ]),
];
