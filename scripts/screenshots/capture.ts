/**
 * Writes artifacts/screenshots/<device>/<scene>.<language>.<color scheme>.png, and the README's
 * selection to screenshots/. To filter by name: `npm run screenshots -- --grep "phone ar quiz"`.
 */
import { copyFile } from "node:fs/promises";
import path from "node:path";

import { SCENES } from "@/e2e/scenes";
import { applyColorScheme, showScene } from "@/e2e/scenes/scene";
import { test } from "@/e2e/support/fixtures";

import { PHONE_VIEWPORT } from "../preview/openApp";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../artifacts/screenshots");
const SELECTION_DIRECTORY = path.resolve(__dirname, "../../screenshots");

const SELECTION = new Set([
  "phone/reader-playing.fr.light.png",
  "phone/reader.ar.dark.png",
  "phone/player.fr.light.png",
  "phone/index.ar.light.png",
  "phone/lesson-listen.fr.light.png",
  "phone/quiz-gaps.ar.dark.png",
  "phone/quiz-setup.fr.dark.png",
  "phone/review-revealed.fr.light.png",
]);

const SCREEN_SCENES = SCENES.filter((scene) => scene.isScreen);

const DEVICES = [
  {
    name: "phone",
    viewport: PHONE_VIEWPORT,
    scenes: SCENES,
    colorSchemes: ["light", "dark"],
    options: {},
  },
  {
    name: "small",
    viewport: { width: 320, height: 568 },
    scenes: SCREEN_SCENES,
    colorSchemes: ["light"],
    options: { insets: "compact", settings: { ar_font_pt: 40, content_font_pt: 40 } },
  },
  {
    name: "tablet",
    viewport: { width: 820, height: 1180 },
    scenes: SCREEN_SCENES,
    colorSchemes: ["light"],
    options: { insets: "compact" },
  },
] as const;

for (const { name, viewport, scenes, colorSchemes, options } of DEVICES) {
  for (const locale of ["fr", "ar"]) {
    test.describe(`${name} ${locale}`, () => {
      test.use({ viewport, locale });

      for (const scene of scenes) {
        test(scene.name, async ({ app, page }) => {
          await showScene(app, scene, options);
          for (const colorScheme of colorSchemes) {
            const fileName = `${scene.name}.${locale}.${colorScheme}.png`;
            const outputPath = path.join(OUTPUT_DIRECTORY, name, fileName);
            await applyColorScheme(page, colorScheme);
            await page.screenshot({ path: outputPath, animations: "disabled" });
            if (SELECTION.has(`${name}/${fileName}`)) {
              await copyFile(outputPath, path.join(SELECTION_DIRECTORY, fileName));
            }
          }
        });
      }
    });
  }
}
