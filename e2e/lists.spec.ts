import { expect } from "@playwright/test";

import { SHORTEST_ID } from "@/test/supplications";

import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { getOptionsButtons, openList, startRowDrag } from "./support/lists";
import { insertList, insertMemorizedProgress } from "./support/seeds";

async function dragFirstRowDown(app: AppDriver, rowCount: number) {
  await startRowDrag(app, rowCount);
  await app.page.mouse.up();
}

async function expectRows(app: AppDriver, labels: string[]) {
  const readLabels = () =>
    getOptionsButtons(app).evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  await expect.poll(readLabels).toEqual(labels.map((label) => expect.stringContaining(label)));
}

test("a list created with 5 and 2, then dragged to 2, 5, plays 2 then 5", async ({ app, page }) => {
  await app.open({ seed: { settings: { playback_rate: 1.5 } } });
  await app.openTab("Lists");
  await app.pressButton("createList");
  await app.getByRole("textbox", "listName").fill("Morning");
  await app.pressButton("create");
  await app.pressButton("addSupplications");
  for (const id of [5, 2]) await page.getByRole("checkbox", { name: app.getTitle(id) }).click();
  await app.pressButton("done");
  await expectRows(app, [app.getTitle(5), app.getTitle(2)]);

  await dragFirstRowDown(app, 1);
  await expectRows(app, [app.getTitle(2), app.getTitle(5)]);
  await app.pressButton("playList");

  await app.audio.expectPlaying(5);
  expect(await app.audio.getPlayedIds()).toEqual([2, 5]);
});

test("deleting a list keeps the memorized flags", async ({ app }) => {
  await app.open({
    seed: { sql: insertList("Morning", [2, 5]) + insertMemorizedProgress([2], 1) },
  });
  await openList(app, "Morning");

  await app.pressButton("deleteList");
  await app.pressButton("delete");

  await expect(app.getText("noListsTitle")).toBeVisible();
  expect(await app.queryDatabase("SELECT supplication_id, memorized FROM progress")).toEqual([
    { supplication_id: 2, memorized: 1 },
  ]);
});

test("playback stops after the last item of a list", async ({ app }) => {
  await app.open({ seed: { sql: insertList("Morning", [SHORTEST_ID]) } });
  await openList(app, "Morning");

  await app.pressButton("playList");

  await app.audio.expectPlaybackFinished([SHORTEST_ID]);
  await expect(app.getButton("play")).toBeVisible();
});

test("the dragged order of the lists survives a reload", async ({ app, page }) => {
  const sql = ["Morning", "Noon", "Evening"].map((name) => insertList(name, [])).join("");
  await app.open({ seed: { sql } });
  await app.openTab("Lists");
  await dragFirstRowDown(app, 2);
  await expectRows(app, ["Noon", "Evening", "Morning"]);

  await page.reload();
  await app.openTab("Lists");

  await expectRows(app, ["Noon", "Evening", "Morning"]);
});
