import type { AppDependencies } from "@/src/types/dependencies";
import type { Language } from "@/src/types/models";

import type { SettingsStore } from "./settingsStore";

/** Both flags persist, and React Native reads them at the next launch or reload. */
export function storeLayoutDirection(
  i18nManager: AppDependencies["i18nManager"],
  language: Language,
): void {
  i18nManager.allowRTL(language === "ar");
  i18nManager.forceRTL(language === "ar");
}

export async function changeLanguage(
  { i18nManager, reloadApp }: Pick<AppDependencies, "i18nManager" | "reloadApp">,
  settingsStore: SettingsStore,
  language: Language,
): Promise<void> {
  if (settingsStore.updateSettings({ ui_lang: language, reopen_settings: true })) {
    storeLayoutDirection(i18nManager, language);
    await reloadApp();
  }
}
