import type { Page } from "@playwright/test";

import type { PreviewControls, PreviewSeed } from "@/dev/previewState";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export type AppState = {
  seed?: PreviewSeed;
  controls?: Partial<PreviewControls>;
  insets?: "phone" | "compact";
};

/**
 * Opens the app alone at the `baseURL` of the context of `page`. A reload keeps
 * the changes made since. Resolves on the load event, which precedes the first render.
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
    { "jawami.preview.seed": seed, "jawami.preview.controls": controls },
  );
  await page.goto(`/?frame=off&insets=${insets}`);
}
