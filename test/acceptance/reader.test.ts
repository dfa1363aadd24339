import { screen, within } from "@testing-library/react-native";

import { playFor, pressElement, pressButtons, pressRole } from "@/test/actions";
import { createDevice } from "@/test/device";
import { getAnnouncements, getPageTitle, getText, queryText, t } from "@/test/queries";
import { launchApp, renderApp } from "@/test/renderApp";
import { getSupplication, getTitle } from "@/test/supplications";

const supplication = getSupplication(1);

test("check 1: a fresh offline install shows supplication 1 vowelled and plays it", async () => {
  const device = await createDevice();
  device.explanationSource.mode = "offline";
  await launchApp(device);

  await pressButtons("Écouter");
  await playFor(device, 1000);

  expect(getPageTitle()).toBe(getTitle(1));
  expect(getText(supplication.text_ar)).toHaveTextContent(/[\u064B-\u0652]/);
  expect(device.player).toMatchObject({ source: 1, playing: true, positionMs: 1000 });
});

test("check 12: Share opens the system sheet with the title, text and translation", async () => {
  const { share } = await renderApp();

  await pressButtons("Partager");

  expect(share).toHaveBeenCalledTimes(1);
  expect(share.mock.calls[0][0].message.split("\n\n")).toEqual([
    supplication.title_fr,
    supplication.text_ar,
    supplication.translation_fr,
    expect.stringContaining("Riyad as-Salihin 1467"),
  ]);
});

test("shares no link", async () => {
  const { share } = await renderApp({ settings: { last_page: 8 } });

  await pressButtons("Partager");

  expect(share).toHaveBeenCalledWith({ message: expect.not.stringMatching(/https?:|www\./) });
});

test("shows and announces a message when the share sheet fails", async () => {
  const { share } = await renderApp();
  share.mockRejectedValueOnce(new Error("No share target"));

  await pressButtons("Partager");

  expect(getText(t("shareFailed"))).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual([t("shareFailed")]);
});

test("shows the hadith number, collection and grade", async () => {
  await renderApp();

  expect(getText("Riyad as-Salihin 1467 · al-Bukhari et Muslim · authentique")).toBeOnTheScreen();
});

test("names the grader of a hadith that its collector did not grade", async () => {
  await renderApp({ settings: { last_page: 20 } });

  expect(getText(/^Riyad as-Salihin .* authentique .* al-Albani$/)).toBeOnTheScreen();
});

test.each([
  ["Traduction", "translation_fr", "transliteration"],
  ["Phonétique", "transliteration", "translation_fr"],
])("the %s switch hides only its text, also after a restart", async (name, hiddenKey, shownKey) => {
  const device = await renderApp();

  await pressRole("switch", name);
  await launchApp(device);

  expect(screen.getByRole("switch", { name })).not.toBeChecked();
  expect(queryText(supplication[hiddenKey])).toBeNull();
  expect(getText(supplication[shownKey])).toBeOnTheScreen();
});

test("starts with the explanation collapsed", async () => {
  await renderApp();

  expect(screen.getByRole("button", { name: "Explication" })).toBeCollapsed();
  expect(queryText(supplication.explanation_fr)).toBeNull();
});

test("expands the explanation with its glossary", async () => {
  await renderApp();

  await pressButtons("Explication");

  expect(getText(supplication.explanation_fr)).toBeOnTheScreen();
  for (const { note_fr } of supplication.glossary) expect(getText(note_fr)).toBeOnTheScreen();
});

test("pauses the recitation from the page", async () => {
  const { player } = await renderApp();
  await pressButtons("Écouter");

  await pressElement(
    within(screen.getByTestId("reader-pager")).getByRole("button", { name: "Pause" }),
  );

  expect(player.playing).toBe(false);
});
