import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { getBox } from "./support/gestures";

for (const locale of ["fr", "ar"]) {
  test.describe(`${locale} at a width of 320`, () => {
    test.use({ locale, viewport: { width: 320, height: 844 } });

    test("the actions keep their position when Listen becomes Pause", async ({ app }) => {
      await app.open();
      const learnBox = await getBox(app.getButton("learn"));

      await app.pressButton("listen");
      await app.audio.expectPlaying(1);

      expect(await getBox(app.getButton("learn"))).toEqual(learnBox);
    });

    test("every action label fits its column on one line", async ({ app }) => {
      await app.open();
      await app.pressButton("listen");
      await app.audio.expectPlaying(1);
      const columnBox = await getBox(app.getButton("addToList"));
      const lineHeight = (await getBox(app.getText("add"))).height;

      for (const key of ["pause", "learn", "share", "memorized"] as const) {
        const labelBox = await getBox(app.getText(key));
        expect(labelBox.height).toBe(lineHeight);
        expect(labelBox.width).toBeLessThan(columnBox.width);
      }
    });
  });
}

test("three checked French toggles fit on one line", async ({ app }) => {
  await app.open({ seed: { settings: { show_phrases: true } } });

  const firstBox = await getBox(app.getByRole("switch", "transliteration"));
  const lastBox = await getBox(app.getByRole("switch", "byPhrase"));

  expect(lastBox.y).toBe(firstBox.y);
});
