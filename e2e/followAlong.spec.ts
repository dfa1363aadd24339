import { expect, type Locator } from "@playwright/test";

import { getItemAt } from "@/src/domain/getItemAt";
import { getPunctuatedText } from "@/src/domain/words";
import { getSupplication, getSupplicationWords, LONGEST_ID } from "@/test/supplications";

import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";

/** Records the highlighted word and the position of every word, at each change of `paragraph`. */
function recordHighlights(paragraph: Locator) {
  return paragraph.evaluateHandle((element) => {
    const measureWords = () =>
      [...element.children].map((word) => {
        const { x, y } = word.getBoundingClientRect();
        return [Math.round(x), Math.round(y)];
      });
    const recording = {
      initialLayout: measureWords(),
      words: [] as string[],
      layouts: [] as unknown[],
    };
    new MutationObserver(() => {
      const word = element.querySelector('[data-testid="spoken-word"]')?.textContent;
      if (!word) return;
      recording.words.push(word);
      recording.layouts.push(measureWords());
    }).observe(element, { attributeFilter: ["data-testid"], subtree: true });
    return recording;
  });
}

test("the highlight visits every word in order and moves none", async ({ app, page }) => {
  await app.open({ seed: { settings: { playback_rate: 0.75 } } });
  const recording = await recordHighlights(page.getByText(getSupplication(1).text_ar));

  await app.pressButton("listen");
  await app.audio.expectPlaybackFinished([1]);

  const { words, layouts, initialLayout } = await recording.jsonValue();
  expect(words).toEqual(getSupplicationWords(1).map(getPunctuatedText));
  expect(layouts).toEqual(words.map(() => initialLayout));
});

async function expectLastWordFollowed(app: AppDriver, supplicationId: number) {
  const lastWord = getSupplicationWords(supplicationId).at(-1)!;
  await app.audio.expectPlaying(supplicationId);
  await app.audio.freezeAt(lastWord.timing!.start_ms + 50);

  await expect(app.getByTestId("spoken-word")).toHaveText(getPunctuatedText(lastWord));
  await expect(app.getByTestId("spoken-word")).toBeInViewport({ ratio: 0.9 });
}

test("the Reader scrolls a long text to the phrase being recited", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: LONGEST_ID } } });

  await app.pressButton("play");

  await expectLastWordFollowed(app, LONGEST_ID);
});

test("the player scrolls a long text to the phrase being recited", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: LONGEST_ID } } });
  await app.pressButton("openPlayer");

  await app.pressButton("play");

  await expectLastWordFollowed(app, LONGEST_ID);
});

test("a short text that overflows at size 40 also follows the recitation", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ seed: { settings: { ar_font_pt: 40 } }, insets: "compact" });

  await app.pressButton("play");

  await expectLastWordFollowed(app, 1);
});

test("a tap on a phrase's translation plays from that phrase", async ({ app, page }) => {
  const phrase = getItemAt(getSupplication(1).phrases, 1);
  await app.open({ seed: { settings: { show_phrases: true } } });

  await page.getByRole("button", { name: phrase.translation_fr }).click();

  await app.audio.expectPlaying(1, phrase.timing.start_ms);
  const [firstEvent] = await app.audio.getEvents("playing");
  expect(firstEvent?.positionMs).toBeGreaterThanOrEqual(phrase.timing.start_ms - 1);
});
