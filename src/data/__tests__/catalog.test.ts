import { getWords } from "@/src/domain/words";

import { catalog } from "../catalog";
import { recitationAssets } from "../recitationAssets";

const listStrings = (value) =>
  typeof value === "string" ? [value] : Object.values(value ?? {}).flatMap(listStrings);

/** The IDs of the supplications that fail `isValid`. */
const findInvalidIds = (isValid) => catalog.filter((entry) => !isValid(entry)).map(({ id }) => id);

const isChronological = (timings, durationMs) =>
  timings.every(
    ({ start_ms, end_ms }, index) =>
      start_ms >= (timings[index - 1]?.end_ms ?? 0) && start_ms < end_ms && end_ms < durationMs,
  );

test("IDs 1 to 50, to which stored progress refers, all exist", () => {
  const originalIds = Array.from({ length: 50 }, (_, index) => index + 1);
  expect(catalog.map(({ id }) => id)).toEqual(expect.arrayContaining(originalIds));
});

test("order counts from 1 without a gap", () => {
  expect(catalog.map(({ order }) => order)).toEqual(catalog.map((_, index) => index + 1));
});

test.each([
  "id",
  "title_ar",
  "title_fr",
  "text_ar",
  "translation_fr",
  "explanation_ar",
  "explanation_fr",
  "recitation_file",
])("%s is unique", (field) => {
  expect(new Set(catalog.map((entry) => entry[field])).size).toBe(catalog.length);
});

test("the asset map has exactly the catalog's recitations", () => {
  const recitationFiles = catalog.map(({ recitation_file }) => recitation_file);
  expect(Object.keys(recitationAssets).sort()).toEqual(recitationFiles.sort());
});

test("every text is NFC, trimmed, and free of U+202F, which the font lacks", () => {
  const invalidTexts = listStrings(catalog).filter(
    (text) => text !== text.normalize("NFC").trim() || text.includes("\u202F"),
  );
  expect(invalidTexts).toEqual([]);
});

test.each([
  [
    "text_ar is the words with their punctuation",
    (entry) =>
      entry.text_ar ===
      getWords(entry.phrases)
        .map((word) => word.text_ar + word.punctuation)
        .join(" "),
  ],
  [
    "translation_fr is the phrases' translations",
    (entry) =>
      entry.translation_fr === entry.phrases.map((phrase) => phrase.translation_fr).join(" "),
  ],
  [
    "every word is vowelled Arabic with a gloss and a Latin transcription",
    (entry) =>
      getWords(entry.phrases).every(
        ({ text_ar, gloss_fr, transliteration }) =>
          /^[\u0621-\u0652\u0670]+$/.test(text_ar) &&
          /[\u064B-\u0652]/.test(text_ar) &&
          gloss_fr !== "" &&
          /^[a-zāīūḥṣḍṭẓʾʿ·-]+$/i.test(transliteration),
      ),
  ],
  [
    "a phrase's transcription has one token per word",
    ({ phrases }) =>
      phrases.every(
        ({ words, transliteration }) => transliteration.split(" ").length === words.length,
      ),
  ],
  [
    "phrase timings are chronological and inside the recitation",
    ({ phrases, recitation_ms }) =>
      isChronological(
        phrases.map(({ timing }) => timing),
        recitation_ms,
      ),
  ],
  [
    "words have timings exactly when the voice is synthetic",
    (entry) =>
      getWords(entry.phrases).every(({ timing }) => (timing === null) === (entry.reciter !== null)),
  ],
  [
    "word timings cover their phrase without a gap",
    ({ phrases, reciter }) =>
      reciter !== null ||
      phrases.every(
        ({ words, timing }) =>
          words[0].timing.start_ms === timing.start_ms &&
          words.every(
            (word, index) =>
              word.timing.end_ms === (words[index + 1]?.timing.start_ms ?? timing.end_ms),
          ),
      ),
  ],
  [
    "glossary_index points to a term that contains the word",
    (entry) =>
      getWords(entry.phrases).every(
        ({ text_ar, glossary_index }) =>
          glossary_index === null ||
          entry.glossary[glossary_index].term_ar.split(" ").includes(text_ar),
      ),
  ],
  [
    "every glossary term is reachable from a word",
    (entry) =>
      entry.glossary.every((_, index) =>
        getWords(entry.phrases).some((word) => word.glossary_index === index),
      ),
  ],
  [
    "explanation audio is HTTPS and credited, or absent",
    ({ explanation_audio_url: url, explanation_audio_credit: credit }) =>
      url === null ? credit === null : url.startsWith("https://") && credit !== null,
  ],
])("%s", (_, isValid) => {
  expect(findInvalidIds(isValid)).toEqual([]);
});
