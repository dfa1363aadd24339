import { getItemAt } from "@/src/domain/getItemAt";
import {
  EXPLAINED_ID,
  getSupplication,
  getSupplicationWords,
  LONGEST_ID,
  SHORTEST_ID,
} from "@/test/supplications";

import type { AppDriver } from "../support/AppDriver";
import { openList } from "../support/lists";
import type { Scene } from "./scene";

/** Plays entry 1 and keeps it on its fourth word. */
export async function playToFourthWord(app: AppDriver): Promise<void> {
  await app.pressButton("play");
  await app.audio.expectPlaying(1);
  await app.audio.freezeAt(3000);
}

export const READER_SCENES: Scene[] = [
  {
    name: "reader",
    isScreen: true,
    seed: { sample: "progress" },
    getTarget: (app) => app.getTitleHeading(1),
  },
  { name: "reader-first-launch", getTarget: (app) => app.getTitleHeading(1) },
  {
    name: "reader-playing",
    seed: { sample: "progress" },
    arrange: playToFourthWord,
    getTarget: (app) => app.getByTestId("spoken-word"),
  },
  {
    name: "reader-controls",
    isScreen: true,
    arrange: (app) => app.getButton("learn").evaluate((button) => button.scrollIntoView()),
    getTarget: (app) => app.getByRole("switch", "byPhrase"),
  },
  {
    name: "reader-shortest",
    seed: { settings: { last_page: SHORTEST_ID } },
    getTarget: (app) => app.getTitleHeading(SHORTEST_ID),
  },
  {
    name: "reader-longest",
    seed: { settings: { last_page: LONGEST_ID } },
    getTarget: (app) => app.getTitleHeading(LONGEST_ID),
  },
  {
    name: "reader-phrases",
    isScreen: true,
    seed: {
      settings: {
        last_page: 2,
        show_phrases: true,
        show_translation: true,
        show_transliteration: true,
      },
    },
    getTarget: (app) => app.getTitleHeading(2),
  },
  {
    name: "reader-phrases-without-aids",
    seed: {
      settings: { show_phrases: true, show_translation: false, show_transliteration: false },
    },
    getTarget: (app) => app.getButton("playFromPhrase").first(),
  },
  {
    name: "reader-explanation",
    isScreen: true,
    seed: { settings: { last_page: EXPLAINED_ID } },
    arrange: (app) => app.pressButton("explanation"),
    getTarget: (app) => app.getButton("listenToExplanation"),
  },
  {
    name: "reader-glossary",
    arrange: (app) => app.pressButton("explanation"),
    getTarget: (app) =>
      app.page.getByText(getItemAt(getSupplication(1).glossary, 1)[`note_${app.language}`]),
  },
  {
    name: "reader-marked",
    arrange: (app) => app.getByRole("checkbox", "memorized").click(),
    getTarget: (app) => app.getText("markedMemorized"),
  },
  {
    name: "reader-unmarked",
    seed: { sample: "progress" },
    arrange: (app) => app.getByRole("checkbox", "memorized").click(),
    getTarget: (app) => app.getButton("undo"),
  },
  {
    name: "reader-list",
    seed: { sample: "progress" },
    async arrange(app) {
      await openList(app, "Matin");
      await app.pressButton("readList");
    },
    getTarget: (app) => app.page.getByRole("button", { name: app.t("leaveList") }),
  },
  {
    name: "word-sheet",
    isScreen: true,
    arrange: (app) =>
      app.page
        .getByText(getItemAt(getSupplicationWords(1), 1).text_ar, { exact: true })
        .first()
        .click(),
    getTarget: (app) => app.getButton("playPhrase"),
  },
];
