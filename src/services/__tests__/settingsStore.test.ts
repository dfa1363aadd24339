import { FONT_STEP_PT, MAX_FONT_PT, MIN_FONT_PT } from "@/src/domain/fontSize";
import { createSettingsStore } from "@/src/services/settingsStore";
import { resetProgress } from "@/src/storage/progress";
import { readSettings } from "@/src/storage/settings";
import { failWrites, openPreparedDatabase } from "@/test/database";

let database;
let onWriteError;

beforeEach(async () => {
  database = await openPreparedDatabase();
  onWriteError = jest.fn();
});

function openStore(deviceLanguageCode = "fr") {
  return createSettingsStore({
    database,
    deviceLanguageCode,
    firstSupplicationId: 7,
    onWriteError,
  });
}

describe("the first launch", () => {
  test("stores the defaults", () => {
    openStore();

    expect(readSettings(database)).toEqual({
      ui_lang: "fr",
      theme: "system",
      ar_font_pt: 28,
      content_font_pt: 16,
      show_translation: true,
      show_transliteration: true,
      show_phrases: false,
      repeat: "off",
      auto_next: false,
      playback_rate: 1,
      reminder: false,
      last_page: 7,
      reopen_settings: false,
    });
  });

  test("is Arabic, without translation or transcription, on an Arabic device", () => {
    expect(openStore("ar").getState()).toMatchObject({
      ui_lang: "ar",
      show_translation: false,
      show_transliteration: false,
    });
  });

  test.each(["en", null])("is French when deviceLanguageCode is %p", (deviceLanguageCode) => {
    expect(openStore(deviceLanguageCode).getState().ui_lang).toBe("fr");
  });
});

test("keeps the stored language when the device language changes", () => {
  openStore("fr");

  expect(openStore("ar").getState().ui_lang).toBe("fr");
});

test("keeps the settings when progress is reset", () => {
  openStore().updateSettings({ theme: "dark" });

  resetProgress(database);

  expect(openStore().getState().theme).toBe("dark");
});

describe("updateSettings", () => {
  test("persists every field across a restart", () => {
    const settings = {
      ui_lang: "ar",
      theme: "dark",
      ar_font_pt: MAX_FONT_PT,
      content_font_pt: MIN_FONT_PT,
      show_translation: false,
      show_transliteration: false,
      show_phrases: true,
      repeat: "one",
      auto_next: true,
      playback_rate: 0.75,
      reminder: true,
      last_page: 12,
      reopen_settings: true,
    };

    expect(openStore().updateSettings(settings)).toBe(true);

    expect(openStore().getState()).toEqual(settings);
  });

  test("writes before it notifies subscribers", () => {
    const store = openStore();
    const notifications = [];
    store.subscribe((state) => notifications.push([state.theme, readSettings(database).theme]));

    store.updateSettings({ theme: "dark" });

    expect(notifications).toEqual([["dark", "dark"]]);
  });

  test("neither writes nor notifies when no value changes", () => {
    const store = openStore();
    const listener = jest.fn();
    store.subscribe(listener);
    failWrites(database, { table: "settings" });

    expect(store.updateSettings({ theme: "system" })).toBe(true);

    expect(listener).not.toHaveBeenCalled();
  });

  test("reports a failed write and keeps the state", () => {
    const store = openStore();
    failWrites(database, { table: "settings" });

    expect(store.updateSettings({ theme: "dark" })).toBe(false);

    expect(onWriteError).toHaveBeenCalledTimes(1);
    expect(store.getState().theme).toBe("system");
  });

  test("leaves a failed change out of the next write", () => {
    const store = openStore();
    const restoreWrites = failWrites(database, { table: "settings" });
    store.updateSettings({ theme: "dark" });
    restoreWrites();

    store.updateSettings({ last_page: 3 });

    expect(readSettings(database)).toMatchObject({ theme: "system", last_page: 3 });
  });

  test.each([
    { ar_font_pt: MAX_FONT_PT + FONT_STEP_PT },
    { content_font_pt: MIN_FONT_PT - FONT_STEP_PT },
    { ar_font_pt: MIN_FONT_PT + 1 },
    { playback_rate: 0 },
    { ui_lang: "en" },
  ])("rejects %j", (changes) => {
    expect(openStore().updateSettings(changes)).toBe(false);
  });
});
