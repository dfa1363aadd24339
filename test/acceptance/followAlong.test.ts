import { screen } from "@testing-library/react-native";

import { getPunctuatedText } from "@/src/domain/words";
import { dragSeekBar, playFor, pressElement, pressButtons, pressRole } from "@/test/actions";
import { getHeading, getHighlightedWords, getText, queryText, t } from "@/test/queries";
import { launchApp, renderApp } from "@/test/renderApp";
import { getSupplication, getSupplicationWords } from "@/test/supplications";

const supplication = getSupplication(1);
const { phrases } = supplication;
const words = getSupplicationWords(1);

/** Plays to the end of the track and returns each distinct highlight, in order. */
async function collectHighlights(device) {
  const highlights = [];
  while (device.player.playing) {
    const highlight = getHighlightedWords().join(" ");
    if (highlight !== "" && highlight !== highlights.at(-1)) highlights.push(highlight);
    await playFor(device, 100);
  }
  return highlights;
}

describe("highlighting", () => {
  test.each([0.75, 1, 1.5])("visits every word in the Reader at speed %d", async (rate) => {
    const device = await renderApp({ settings: { playback_rate: rate } });

    await pressButtons("Écouter");

    expect(await collectHighlights(device)).toEqual(words.map(getPunctuatedText));
  });

  test("follows a seek in the player", async () => {
    await renderApp();
    await pressButtons("Écouter", "Ouvrir le lecteur");

    await dragSeekBar((words[6].timing.start_ms + 10) / supplication.recitation_ms);

    expect(getHighlightedWords()).toEqual([getPunctuatedText(words[6])]);
  });

  test("changes only colors, so that line breaks stay", async () => {
    const device = await renderApp();
    await pressButtons("Écouter");

    await playFor(device, 500);

    const { style } = screen.getByTestId("spoken-word").props;
    expect(Object.keys(style).sort()).toEqual(["backgroundColor", "color"]);
  });
});

describe("a human recording", () => {
  const catalog = [
    {
      ...supplication,
      reciter: { name_ar: "قارئ تجريبي", name_fr: "Récitant d’essai" },
      phrases: phrases.map((phrase) => ({
        ...phrase,
        words: phrase.words.map((word) => ({ ...word, timing: null })),
      })),
    },
  ];

  test("highlights whole phrases", async () => {
    const device = await renderApp({ catalog });

    await pressButtons("Écouter");

    expect(await collectHighlights(device)).toEqual(
      phrases.map((phrase) => phrase.words.map(getPunctuatedText).join(" ")),
    );
  });

  test("names its reciter instead of the synthetic voice", async () => {
    await renderApp({ catalog });

    await pressButtons("Ouvrir le lecteur");

    expect(getText("Toutes les invocations · Récitant d’essai")).toBeOnTheScreen();
  });
});

describe("the phrase view", () => {
  test("shows each phrase's transcription and translation, also after a restart", async () => {
    const device = await renderApp();

    await pressRole("switch", "Par passage");
    await launchApp(device);

    for (const phrase of phrases) {
      expect(getText(phrase.transliteration)).toBeOnTheScreen();
      expect(getText(phrase.translation_fr)).toBeOnTheScreen();
    }
    expect(queryText(supplication.translation_fr)).toBeNull();
  });

  test("plays from the phrase whose translation is tapped to the end", async () => {
    const device = await renderApp({ settings: { show_phrases: true } });

    await pressElement(getText(phrases[1].translation_fr));

    expect(await collectHighlights(device)).toEqual(
      [...phrases[1].words, ...phrases[2].words].map(getPunctuatedText),
    );
  });
});

describe("the word sheet", () => {
  const glossaryWord = phrases[0].words[1];

  test("shows the word's transcription, gloss and glossary note", async () => {
    await renderApp();

    await pressElement(getText(glossaryWord.text_ar));

    expect(getHeading(glossaryWord.text_ar)).toBeOnTheScreen();
    expect(getText(glossaryWord.transliteration)).toBeOnTheScreen();
    expect(getText(glossaryWord.gloss_fr)).toBeOnTheScreen();
    expect(getText(supplication.glossary[glossaryWord.glossary_index].note_fr)).toBeOnTheScreen();
  });

  test("puts the Arabic note before the French gloss in the Arabic interface", async () => {
    const { note_ar } = supplication.glossary[glossaryWord.glossary_index];
    await renderApp({ deviceLanguageCode: "ar" });

    await pressElement(getText(glossaryWord.text_ar));

    const texts = screen.getAllByText(/./).map((element) => element.props.children);
    expect(texts.filter((text) => [note_ar, glossaryWord.gloss_fr].includes(text))).toEqual([
      note_ar,
      glossaryWord.gloss_fr,
    ]);
  });

  test("plays the word's phrase and stops before the next, despite repeat and auto-next", async () => {
    const device = await renderApp({ settings: { repeat: "all", auto_next: true } });
    const { start_ms, end_ms } = phrases[1].timing;
    await pressElement(getText(phrases[1].words[1].text_ar));

    await pressButtons(t("playPhrase"));
    await playFor(device, end_ms - start_ms - 100);
    expect(device.player).toMatchObject({ playing: true, positionMs: end_ms - 100 });

    await playFor(device, phrases[2].timing.start_ms - end_ms);
    expect(device.player).toMatchObject({ playing: false, playedSources: [1] });
  });

  test("stops its phrase when it closes", async () => {
    const { player } = await renderApp();
    await pressElement(getText(glossaryWord.text_ar));
    await pressButtons(t("playPhrase"));

    await pressButtons("Fermer");

    expect(player.playing).toBe(false);
  });
});
