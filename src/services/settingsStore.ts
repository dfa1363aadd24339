import { shallow } from "zustand/vanilla/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";

import { readSettings, writeSettings } from "@/src/storage/settings";
import type { Database } from "@/src/types/dependencies";
import type { Language, Settings } from "@/src/types/models";

export type SettingsStore = Pick<
  StoreApi<Settings>,
  "getState" | "getInitialState" | "subscribe"
> & {
  /** Writes `changes` before publishing them. Returns false, with no change, if the write fails. */
  updateSettings(changes: Partial<Settings>): boolean;
};

type SettingsStoreOptions = {
  database: Database;
  deviceLanguageCode: string | null;
  firstSupplicationId: number;
  onWriteError: () => void;
};

export function getInitialLanguage(deviceLanguageCode: string | null): Language {
  return deviceLanguageCode === "ar" ? "ar" : "fr";
}

function createDefaultSettings(
  deviceLanguageCode: string | null,
  firstSupplicationId: number,
): Settings {
  const language = getInitialLanguage(deviceLanguageCode);
  return {
    ui_lang: language,
    theme: "system",
    ar_font_pt: 28,
    content_font_pt: 16,
    show_translation: language === "fr",
    show_transliteration: language === "fr",
    show_phrases: false,
    repeat: "off",
    auto_next: false,
    playback_rate: 1,
    reminder: false,
    last_page: firstSupplicationId,
    reopen_settings: false,
  };
}

/** Loads the settings, storing the defaults on the first launch. Throws if either step fails. */
export function createSettingsStore({
  database,
  deviceLanguageCode,
  firstSupplicationId,
  onWriteError,
}: SettingsStoreOptions): SettingsStore {
  const storedSettings = readSettings(database);
  const initialSettings =
    storedSettings ?? createDefaultSettings(deviceLanguageCode, firstSupplicationId);
  if (!storedSettings) writeSettings(database, initialSettings);

  const { getState, getInitialState, setState, subscribe } = createStore(() => initialSettings);

  function updateSettings(changes: Partial<Settings>): boolean {
    const nextSettings = { ...getState(), ...changes };
    if (shallow(getState(), nextSettings)) return true;
    try {
      writeSettings(database, nextSettings);
    } catch {
      onWriteError();
      return false;
    }
    setState(nextSettings);
    return true;
  }

  return { getState, getInitialState, subscribe, updateSettings };
}
