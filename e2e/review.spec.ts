import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { gradeRecall, openReview } from "./support/questions";
import { insertMemorizedProgress } from "./support/seeds";

const SELECT_STAGES = "SELECT supplication_id AS id, stage, lapses FROM progress ORDER BY 1";

test("a memorized entry is due the next day until it is reviewed", async ({ app }) => {
  await app.open();
  await app.getByRole("checkbox", "memorized").click();
  await app.setControls({ dayOffset: 1 });

  await openReview(app, 1);
  await gradeRecall(app, "knew");

  await expect(app.getText("reviewOn", { day: app.t("inDays", { count: 3 }) })).toBeVisible();
  await app.pressButton("finish");
  await expect(app.getButton("dueCount", { count: 0 })).toBeVisible();
});

test("a review stores each grade and ends with the score", async ({ app }) => {
  await app.open({
    seed: { sql: insertMemorizedProgress([1], -2) + insertMemorizedProgress([2], -1) },
  });
  await openReview(app, 2);

  await gradeRecall(app, "missed");
  await gradeRecall(app, "knew");

  await expect(app.getByRole("img", "score", { score: 1, total: 2 })).toBeVisible();
  expect(await app.queryDatabase(SELECT_STAGES)).toEqual([
    { id: 1, stage: 1, lapses: 1 },
    { id: 2, stage: 2, lapses: 0 },
  ]);
});

test("a double click grades once and leaves the next item hidden", async ({ app }) => {
  await app.open({
    seed: { sql: insertMemorizedProgress([1], -2) + insertMemorizedProgress([2], -1) },
  });
  await openReview(app, 2);
  await app.pressButton("reveal");

  await app.getButton("grade_knew").dblclick();

  await expect(app.getTitleHeading(2)).toBeVisible();
  await expect(app.getByRole("group", "hiddenText")).toBeVisible();
  expect(await app.queryDatabase(SELECT_STAGES)).toEqual([
    { id: 1, stage: 2, lapses: 0 },
    { id: 2, stage: 1, lapses: 0 },
  ]);
});

test("opening Review pauses playback", async ({ app }) => {
  await app.open({ seed: { settings: { repeat: "one" } } });
  await app.pressButton("listen");
  await app.audio.expectPlaying(1);

  await openReview(app, 0);

  await app.audio.expectSilence();
});
