import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { SCENES } from "./scenes";
import { applyColorScheme, showScene } from "./scenes/scene";
import { test } from "./support/fixtures";

async function findSeriousViolations(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

// Both languages render the same elements, so each scene is audited in one of them.
const SCENES_BY_LOCALE = {
  ar: SCENES.filter((scene) => scene.isScreen),
  fr: SCENES.filter((scene) => !scene.isScreen),
};

for (const [locale, scenes] of Object.entries(SCENES_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const scene of scenes) {
      test(`${scene.name} has no serious axe violation in either theme`, async ({ app, page }) => {
        await showScene(app, scene);

        // Legacy mode differs only for cross-origin frames, and opens no second page.
        const createAxe = () => new AxeBuilder({ page }).setLegacyMode();
        const light = await findSeriousViolations(createAxe());
        await applyColorScheme(page, "dark");
        const dark = await findSeriousViolations(createAxe().withRules("color-contrast"));

        expect({ light, dark }).toEqual({ light: [], dark: [] });
      });
    }
  });
}
