import { screen } from "@testing-library/react-native";

import appConfig from "@/app.json";
import licenses from "@/src/components/about/licenses.json";
import { readLists } from "@/src/storage/lists";
import { readAllProgress } from "@/src/storage/progress";
import { readLatestQuizSessions } from "@/src/storage/quizSessions";
import { readSettings } from "@/src/storage/settings";
import { COLORS } from "@/src/theme/colors";
import { openTab, pressButtons, pressRole } from "@/test/actions";
import { runInAct } from "@/test/clock";
import { getButton, getHeading, getText, queryText, t } from "@/test/queries";
import { buildDueProgress, buildList, buildQuizSession } from "@/test/records";
import { launchApp, renderApp } from "@/test/renderApp";
import { EXPLAINED_ID, getSupplication, SHORTEST_ID } from "@/test/supplications";

async function openSettings(options) {
  const device = await renderApp(options);
  await openTab("Réglages");
  return device;
}

function expectColorScheme(colorScheme) {
  const backgroundColor = COLORS[colorScheme].background;
  expect(screen.getByTestId("root-view")).toHaveStyle({ backgroundColor });
}

describe("the theme", () => {
  test("applies at once, also to the system's views", async () => {
    const { appearance } = await openSettings();

    await pressRole("radio", "Sombre");

    expectColorScheme("dark");
    expect(appearance.override).toBe("dark");
  });

  test("persists across a restart", async () => {
    const device = await openSettings();
    await pressRole("radio", "Sombre");

    await launchApp(device);

    expectColorScheme("dark");
  });

  test("follows the system by default", async () => {
    const { appearance } = await renderApp();
    expectColorScheme("light");

    await runInAct(() => appearance.setSystemScheme("dark"));

    expectColorScheme("dark");
  });

  test("ignores the system until System is chosen again", async () => {
    const { appearance } = await openSettings({ settings: { theme: "light" } });

    await runInAct(() => appearance.setSystemScheme("dark"));
    expectColorScheme("light");

    await pressRole("radio", "Système");
    expectColorScheme("dark");
  });
});

describe.each([
  ["ar_font_pt", "text_ar"],
  ["content_font_pt", "translation_fr"],
])("the size %s", (settingKey, textKey) => {
  test("applies at once to the sample and the Reader, in steps of 2", async () => {
    await openSettings({ settings: { [settingKey]: 20 } });

    await pressButtons(t(`increase_${settingKey}`));
    expect(getText(getSupplication(SHORTEST_ID)[textKey])).toHaveStyle({ fontSize: 22 });

    await openTab("Lecture");
    expect(getText(getSupplication(1)[textKey])).toHaveStyle({ fontSize: 22 });
  });

  test.each([
    ["decrease", 16, 14],
    ["increase", 38, 40],
  ])("cannot %s from %i beyond %i", async (direction, initialSize, limit) => {
    const { database } = await openSettings({ settings: { [settingKey]: initialSize } });

    await pressButtons(t(`${direction}_${settingKey}`));

    expect(readSettings(database)[settingKey]).toBe(limit);
    expect(getButton(t(`${direction}_${settingKey}`))).toBeDisabled();
  });
});

describe("Reset progress", () => {
  const storedState = {
    settings: { theme: "dark" },
    progress: [buildDueProgress(1, { lesson_phrase_index: 1 })],
    lists: [buildList({ supplicationIds: [1] })],
    quizSessions: [buildQuizSession()],
  };

  test("clears progress, lessons and scores, and keeps lists and settings", async () => {
    const { database } = await openSettings(storedState);

    await pressButtons("Réinitialiser la progression", "Réinitialiser");

    expect(readAllProgress(database)).toEqual([]);
    expect(readLatestQuizSessions(database, 5)).toEqual([]);
    expect(readLists(database)).toEqual(storedState.lists);
    expect(readSettings(database).theme).toBe("dark");
  });

  test("updates the screens that are already open", async () => {
    await renderApp(storedState);
    await openTab("Quiz");
    await openTab("Réglages");

    await pressButtons("Réinitialiser la progression", "Réinitialiser");
    await openTab("Quiz");

    expect(getButton("0 à réviser")).toBeOnTheScreen();
    expect(queryText("Derniers scores")).toBeNull();
  });

  test("changes nothing when it is cancelled", async () => {
    const { database } = await openSettings(storedState);

    await pressButtons("Réinitialiser la progression", "Annuler");

    expect(readAllProgress(database)).toEqual(storedState.progress);
  });
});

describe("About", () => {
  beforeEach(async () => {
    await openSettings();
    await pressButtons("À propos");
  });

  test("gives the version, source, status of the content, privacy and transcription key", () => {
    expect(getText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
    for (const key of ["aboutSource", "aboutStatus", "aboutVoice", "aboutPrivacy"]) {
      expect(getText(t(key))).toBeOnTheScreen();
    }
    expect(getHeading(t("transliterationKeyTitle"))).toBeOnTheScreen();
  });

  test("names the host of the audio explanations", () => {
    const { hostname } = new URL(getSupplication(EXPLAINED_ID).explanation_audio_url);

    expect(getText(t("aboutPrivacy"))).toHaveTextContent(hostname, { exact: false });
  });

  test("leads to the third-party licenses", async () => {
    const [{ name, license }] = licenses;

    await pressButtons("Licences", `${name}, ${license}`);

    expect(getButton(`${name}, ${license}`)).toBeExpanded();
  });
});

describe("the content size sample in the Arabic interface", () => {
  const { explanation_ar, translation_fr } = getSupplication(SHORTEST_ID);
  const sample = new RegExp(`^${explanation_ar.split("،")[0]}`);

  beforeEach(async () => {
    await renderApp({ deviceLanguageCode: "ar", settings: { content_font_pt: 20 } });
    await openTab("الإعدادات");
  });

  test("is Arabic instead of French", () => {
    expect(getText(sample)).toBeOnTheScreen();
    expect(screen.queryByText(translation_fr)).toBeNull();
  });

  test("has the chosen size", () => {
    expect(getText(sample)).toHaveStyle({ fontSize: 20 });
  });
});
