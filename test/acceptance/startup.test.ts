import { readFileSync } from "node:fs";

import { screen } from "@testing-library/react-native";

import { catalog } from "@/src/data/catalog";
import { TRANSLATIONS } from "@/src/i18n/translation";
import { readLists } from "@/src/storage/lists";
import { openTab, playFor, pressButtons } from "@/test/actions";
import { readTableNames } from "@/test/database";
import { createDevice } from "@/test/device";
import {
  getAnnouncements,
  getButton,
  getHeading,
  getPageTitle,
  queryButton,
  t,
} from "@/test/queries";
import { buildList, buildProgress } from "@/test/records";
import { launchApp, renderApp } from "@/test/renderApp";
import { getSupplication, getTitle } from "@/test/supplications";

describe("when the database cannot be opened", () => {
  async function launchWithOpenFailure(options) {
    const device = await createDevice(options);
    device.openDatabase.mockImplementationOnce(() => {
      throw new Error("unable to open database file");
    });
    await launchApp(device);
  }

  test.each(["fr", "ar"])("shows and announces the error on a device in %s", async (language) => {
    await launchWithOpenFailure({ deviceLanguageCode: language });

    const title = TRANSLATIONS[language].t("databaseFailedTitle");
    expect(getHeading(title)).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual([title]);
  });

  test("Retry opens the app with its stored state", async () => {
    await launchWithOpenFailure({ progress: [buildProgress()] });

    await pressButtons("Réessayer");

    expect(screen.getByRole("checkbox", { name: "Mémorisée" })).toBeChecked();
  });
});

describe("when the migration fails at its last table", () => {
  let device;

  beforeEach(async () => {
    device = await createDevice();
    device.database.execSync("CREATE TABLE settings (conflicting_column)");
    await launchApp(device);
  });

  test("shows the error and rolls the migration back", () => {
    expect(getHeading(t("databaseFailedTitle"))).toBeOnTheScreen();
    expect(readTableNames(device.database)).toEqual(["settings"]);
  });

  test("Retry migrates once the cause is gone", async () => {
    device.database.execSync("DROP TABLE settings");

    await pressButtons("Réessayer");

    expect(getPageTitle()).toBe(getTitle(1));
  });
});

test("offers no retry for a database of a newer schema version", async () => {
  const device = await createDevice();
  device.database.execSync("PRAGMA user_version = 99");

  await launchApp(device);

  expect(queryButton("Réessayer")).toBeNull();
});

test("refuses a database of a newer schema version and leaves it untouched", async () => {
  const device = await createDevice({ lists: [buildList()] });
  device.database.execSync("PRAGMA user_version = 99");

  await launchApp(device);

  expect(getHeading(t("newerDatabaseTitle"))).toBeOnTheScreen();
  expect(device.database.getFirstSync("PRAGMA user_version")).toEqual({ user_version: 99 });
  expect(readLists(device.database)).toEqual([buildList()]);
});

describe("when a screen throws during rendering", () => {
  // Only the expanded explanation reads the glossary.
  const corruptCatalog = [{ ...getSupplication(1), glossary: null }, ...catalog.slice(1)];
  let consoleError;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
  });

  afterEach(() => consoleError.mockRestore());

  test.each(["fr", "ar"])("shows the recovery screen in %s", async (language) => {
    const { t: translate } = TRANSLATIONS[language];
    await renderApp({ catalog: corruptCatalog, settings: { ui_lang: language } });

    await pressButtons(translate("explanation"));

    expect(getHeading(translate("renderFailedTitle"))).toBeOnTheScreen();
  });

  test("pauses playback", async () => {
    const device = await renderApp({ catalog: corruptCatalog });
    await pressButtons("Écouter");
    await playFor(device, 200);

    await pressButtons("Explication");

    expect(device.player.playing).toBe(false);
  });

  test("Retry returns to the Reader", async () => {
    await renderApp({ catalog: corruptCatalog });
    await pressButtons("Explication");

    await pressButtons("Réessayer");

    expect(getPageTitle()).toBe(getTitle(1));
  });
});

describe("the committed file of schema version 1", () => {
  const { t: translate } = TRANSLATIONS.ar;

  beforeEach(async () => {
    const fileBytes = readFileSync(require.resolve("@/test/fixtures/schema-v1.sqlite"));
    await renderApp({ fileBytes });
  });

  test("opens on its page, in its language, with its due review", () => {
    expect(getPageTitle()).toBe(getSupplication(38).title_ar);
    expect(getButton(translate("dueCount", { count: 1 }))).toBeOnTheScreen();
  });

  test("shows its lists", async () => {
    await openTab(translate("tabLists"));

    expect(getButton("أذكار المساء 🌙, دعاءان")).toBeOnTheScreen();
    expect(getButton("L’aube, دعاء واحد")).toBeOnTheScreen();
  });

  test("shows its quiz scores", async () => {
    await openTab(translate("tabQuiz"));

    expect(screen.getAllByText(/^1 من [12]$/)).toHaveLength(2);
  });
});
