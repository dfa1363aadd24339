import type { Page } from "@playwright/test";

import type { PreviewControls, PreviewSeed } from "@/dev/previewState";
import { STORAGE_KEYS } from "@/dev/storageKeys";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export type AppState = {
  seed?: PreviewSeed;
  controls?: Partial<PreviewControls>;
  insets?: "phone" | "compact";
};

/**
 * Opens the app alone at the `baseURL` of the context of `page`. `seed` and `controls` apply to
 * the first load only. Resolves on the load event, which precedes the first render.
 */
export async function openApp(
  page: Page,
  { seed = {}, controls = {}, insets = "phone" }: AppState,
): Promise<void> {
  await page.addInitScript(
    (items) => {
      for (const [key, value] of Object.entries(items)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
      }
    },
    { [STORAGE_KEYS.seed]: seed, [STORAGE_KEYS.controls]: controls },
  );
  await page.goto(`/?frame=off&insets=${insets}`);
}
