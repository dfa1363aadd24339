import type { TranslationKey } from "@/src/i18n/translation";

import type { AppDriver } from "../support/AppDriver";
import { getOptionsButtons, openList, startRowDrag } from "../support/lists";
import { insertList } from "../support/seeds";
import type { Scene } from "./scene";

const SAMPLE = { sample: "progress" } as const;
const LONGEST_NAME = "Invocations du matin et du soir à revoir";
const LONG_ARABIC_NAME = "أدعية الصباح والمساء وبعد الصلوات الخمس";

async function pressInSampleList(app: AppDriver, key: TranslationKey): Promise<void> {
  await openList(app, "Matin");
  await app.pressButton(key);
}

async function enterListName(app: AppDriver, name: string): Promise<void> {
  await app.openTab("Lists");
  await app.pressButton("createList");
  await app.getByRole("textbox", "listName").fill(name);
}

async function openItemOptions(app: AppDriver): Promise<void> {
  await openList(app, "Matin");
  await app.getButton("playList").waitFor();
  await getOptionsButtons(app).first().click();
}

export const LIST_SCENES: Scene[] = [
  {
    name: "lists",
    isScreen: true,
    seed: { ...SAMPLE, sql: insertList(LONGEST_NAME, [6]) + insertList(LONG_ARABIC_NAME, [2]) },
    arrange: (app) => app.openTab("Lists"),
    getTarget: (app) => app.getButton("createList"),
  },
  {
    name: "lists-empty",
    arrange: (app) => app.openTab("Lists"),
    getTarget: (app) => app.getText("noListsTitle"),
  },
  {
    name: "list-options",
    isScreen: true,
    seed: SAMPLE,
    async arrange(app) {
      await app.openTab("Lists");
      await getOptionsButtons(app).first().click();
    },
    getTarget: (app) => app.getButton("moveUp"),
  },
  {
    name: "list-create",
    isScreen: true,
    arrange: (app) => enterListName(app, ""),
    getTarget: (app) => app.getButton("create"),
  },
  {
    name: "list-name-blank",
    async arrange(app) {
      await enterListName(app, " ");
      await app.pressButton("create");
    },
    getTarget: (app) => app.getText("listNameError_blank"),
  },
  {
    name: "list-name-too-long",
    arrange: (app) => enterListName(app, `${LONGEST_NAME} demain`),
    getTarget: (app) => app.getText("listNameError_tooLong", { max: 40 }),
  },
  {
    name: "list-name-discard",
    async arrange(app) {
      await enterListName(app, "Soir");
      await app.pressBackdrop();
    },
    getTarget: (app) => app.getText("discardNameQuestion"),
  },
  {
    name: "list",
    isScreen: true,
    seed: SAMPLE,
    arrange: (app) => openList(app, "Matin"),
    getTarget: (app) => app.getButton("playList"),
  },
  {
    name: "list-long-arabic-name",
    isScreen: true,
    seed: { sql: insertList(LONG_ARABIC_NAME, [2, 5]) },
    arrange: (app) => openList(app, LONG_ARABIC_NAME),
    getTarget: (app) => app.getButton("playList"),
  },
  {
    name: "list-empty",
    seed: { sql: insertList("Soir", []) },
    arrange: (app) => openList(app, "Soir"),
    getTarget: (app) => app.getText("emptyListTitle"),
  },
  {
    name: "list-dragging",
    seed: SAMPLE,
    async arrange(app) {
      await openList(app, "Matin");
      await startRowDrag(app, 1.4);
    },
    getTarget: (app) => app.getButton("playList"),
  },
  {
    name: "list-item-options",
    isScreen: true,
    seed: SAMPLE,
    arrange: openItemOptions,
    getTarget: (app) => app.getButton("removeFromList"),
  },
  {
    name: "list-item-removed",
    seed: SAMPLE,
    async arrange(app) {
      await openItemOptions(app);
      await app.pressButton("removeFromList");
    },
    getTarget: (app) => app.getText("removedFromList"),
  },
  {
    name: "list-rename",
    isScreen: true,
    seed: SAMPLE,
    arrange: (app) => pressInSampleList(app, "renameList"),
    getTarget: (app) => app.getButton("save"),
  },
  {
    name: "list-delete",
    isScreen: true,
    seed: SAMPLE,
    arrange: (app) => pressInSampleList(app, "deleteList"),
    getTarget: (app) => app.getText("deleteListTitle"),
  },
  {
    name: "list-picker",
    isScreen: true,
    seed: SAMPLE,
    arrange: (app) => pressInSampleList(app, "addSupplications"),
    getTarget: (app) => app.getButton("done"),
  },
  {
    name: "list-picker-no-results",
    seed: SAMPLE,
    async arrange(app) {
      await pressInSampleList(app, "addSupplications");
      await app.getByRole("searchbox", "search").fill("xyz");
    },
    getTarget: (app) => app.getText("noResultsMessage"),
  },
  {
    name: "add-to-list",
    isScreen: true,
    seed: SAMPLE,
    arrange: (app) => app.pressButton("addToList"),
    getTarget: (app) => app.getButton("done"),
  },
  {
    name: "add-to-list-empty",
    arrange: (app) => app.pressButton("addToList"),
    getTarget: (app) => app.getText("noListsTitle"),
  },
];
