import type { TranslationKey } from "@/src/i18n/translation";

import type { AppDriver } from "../support/AppDriver";
import type { Scene } from "./scene";

async function pressInSettings(app: AppDriver, ...keys: TranslationKey[]): Promise<void> {
  await app.openTab("Settings");
  for (const key of keys) await app.pressButton(key);
}

export async function toggleReminder(app: AppDriver): Promise<void> {
  await app.openTab("Settings");
  await app.page.getByRole("switch", { name: app.t("reminder") }).click();
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: "settings",
    isScreen: true,
    arrange: (app) => app.openTab("Settings"),
    getTarget: (app) => app.getByRole("radiogroup", "language"),
  },
  {
    name: "settings-text-size-limits",
    seed: { settings: { ar_font_pt: 40, content_font_pt: 14 } },
    arrange: (app) => app.openTab("Settings"),
    getTarget: (app) => app.getButton("increase_ar_font_pt"),
  },
  {
    name: "settings-reminder-on",
    isScreen: true,
    arrange: toggleReminder,
    getTarget: (app) => app.getButton("about"),
  },
  {
    name: "settings-permission-denied",
    controls: { notificationPermission: "denied" },
    arrange: toggleReminder,
    getTarget: (app) => app.getButton("openSystemSettings"),
  },
  {
    name: "settings-reset",
    isScreen: true,
    seed: { sample: "progress" },
    arrange: (app) => pressInSettings(app, "resetProgress"),
    getTarget: (app) => app.getButton("reset"),
  },
  {
    name: "settings-reset-done",
    seed: { sample: "progress" },
    arrange: (app) => pressInSettings(app, "resetProgress", "reset"),
    getTarget: (app) => app.getText("resetDone"),
  },
  {
    name: "about",
    isScreen: true,
    arrange: (app) => pressInSettings(app, "about"),
    getTarget: (app) => app.getText("aboutTagline"),
  },
  {
    name: "about-privacy",
    arrange: (app) => pressInSettings(app, "about"),
    getTarget: (app) => app.getText("aboutPrivacy"),
  },
  {
    name: "about-transliteration-key",
    arrange: (app) => pressInSettings(app, "about"),
    getTarget: (app) => app.getText("sound_hamza"),
  },
  {
    name: "licenses",
    isScreen: true,
    arrange: (app) => pressInSettings(app, "about", "licenses"),
    getTarget: (app) => app.getText("licensesVoice"),
  },
  {
    name: "licenses-expanded",
    async arrange(app) {
      await pressInSettings(app, "about", "licenses");
      await app.page
        .getByRole("button", { name: /, MIT$/ })
        .first()
        .click();
    },
    getTarget: (app) => app.page.getByRole("button", { expanded: true }),
  },
];
