import { expect, type Locator, type Page } from "@playwright/test";

import type { AppState } from "@/scripts/preview/openApp";
import type { Settings } from "@/src/types/models";

import type { AppDriver } from "../support/AppDriver";

/** One state of the app, for a screenshot and an accessibility audit. */
export type Scene = Pick<AppState, "seed" | "controls"> & {
  name: string;
  /** The main state of a screen or sheet, also captured on a small phone and a tablet. */
  isScreen?: true;
  expectedError?: RegExp;
  /** Leads from the first screen to the state. */
  arrange?: (app: AppDriver) => Promise<unknown>;
  /** Returns an element that identifies the state. It is scrolled into view. */
  getTarget: (app: AppDriver) => Locator;
};

type SceneOptions = Pick<AppState, "insets"> & { settings?: Partial<Settings> };

/** Runs in the page. Seeds `Math.random`, and keeps messages and loading states from timing out. */
function installDeterministicGlobals(): void {
  const LONG_TIMEOUT_MS = 3000;
  const MODULUS = 2 ** 31 - 1;
  let state = 123_456_789;
  Math.random = () => (state = (state * 16_807) % MODULUS) / MODULUS;
  window.setTimeout = new Proxy(setTimeout, {
    apply: (target, _, args) =>
      args[1] >= LONG_TIMEOUT_MS ? 0 : Reflect.apply(target, window, args),
  });
}

/** Waits until lists have rendered their batches and the result is painted. */
async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const IDLE_FRAME_COUNT = 6;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { childList: true, subtree: true });
    while (idleFrameCount++ < IDLE_FRAME_COUNT) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

export async function showScene(
  app: AppDriver,
  scene: Scene,
  { insets, settings }: SceneOptions = {},
): Promise<void> {
  const { page } = app;
  if (scene.expectedError) app.expectedErrors.push(scene.expectedError);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.addInitScript(installDeterministicGlobals);
  const seed = { ...scene.seed, settings: { ...scene.seed?.settings, ...settings } };
  await app.open({ seed, controls: scene.controls, insets });
  await scene.arrange?.(app);
  await expect(scene.getTarget(app)).toBeVisible();
  // The app's own scrolling comes first.
  await waitForStableDom(page);
  await scene.getTarget(app).scrollIntoViewIfNeeded();
  await waitForStableDom(page);
}

/** Changes the device's color scheme, which the app follows by default. */
export async function applyColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
  await waitForStableDom(page);
}
