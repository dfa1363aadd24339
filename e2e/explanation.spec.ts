import { expect } from "@playwright/test";

import { EXPLAINED_ID, getSupplication } from "@/test/supplications";

import {
  EXPLANATION_URL,
  failRequests,
  selectExplanation,
  serveExplanation,
} from "./support/explanations";
import { test } from "./support/fixtures";

const seed = { settings: { last_page: EXPLAINED_ID } };

test("an explanation streams with its speaker credited", async ({ app }) => {
  const credit = getSupplication(EXPLAINED_ID).explanation_audio_credit!;
  await serveExplanation(app);
  await app.open({ seed });

  await selectExplanation(app);

  await app.audio.expectPlaying(EXPLANATION_URL, 1000);
  await expect(app.getSheet()).toContainText(credit.speaker_fr);
});

test("offline, the message appears and the recitation stays playable", async ({ app }) => {
  await app.open({ seed, controls: { network: "offline" } });

  await selectExplanation(app);
  await expect(app.getText("explanation_offline")).toBeVisible();
  await app.pressButton("play");

  await app.audio.expectPlaying(EXPLAINED_ID, 500);
});

test("after an HTTP error, Retry streams the explanation", async ({ app }) => {
  await failRequests(app, EXPLANATION_URL);
  await app.open({ seed });
  await selectExplanation(app);
  await expect(app.getText("explanation_error")).toBeVisible();
  await serveExplanation(app);

  await app.pressButton("retry");

  await app.audio.expectPlaying(EXPLANATION_URL, 500);
  await expect(app.getText("explanation_error")).toBeHidden();
});

test("a request without a response ends in the error", async ({ app, page }) => {
  await page.route(EXPLANATION_URL, () => {});
  await page.clock.install();
  await app.open({ seed });
  await Promise.all([page.waitForRequest(EXPLANATION_URL), selectExplanation(app)]);

  await page.clock.fastForward(15_000);

  await expect(app.getText("explanation_error")).toBeVisible();
});

test("the explanation track is disabled for an entry without one", async ({ app }) => {
  await app.open();

  await app.pressButton("openPlayer");

  await expect(app.getByRole("radio", "track_explanation")).toBeDisabled();
  await expect(app.getText("explanationNone")).toBeVisible();
});
