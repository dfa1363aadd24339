import { createProject, ENTRY, ENTRY_FILE, SECOND_ENTRY, SECOND_ENTRY_FILE } from "./project";

const compileEntry = (text) => createProject({ [ENTRY_FILE]: text }).compileCatalog()[0];
const getGlossaryIndexes = ({ phrases }) =>
  phrases.flatMap(({ words }) => words.map((word) => word.glossary_index));
const addTerm = (term) =>
  ENTRY.replace("glossary:\n", `glossary:\n  - { term: ${term}, ar: شرح, fr: Note }\n`);

test("the full texts are the phrases, joined", () => {
  expect(compileEntry(ENTRY)).toMatchObject({
    text_ar: "رَبِّ اغْفِرْ لِي، رَبِّ آتِنَا حَسَنَةً",
    translation_fr: "Seigneur, pardonne-moi, Seigneur, accorde-nous un bien.",
    transliteration: "Rabbi ghfir lī, rabbi ātinā ḥasanah",
  });
});

test("a full stop starts a sentence in the transcription", () => {
  expect(compileEntry(ENTRY.replace("،:", ".:")).transliteration).toBe(
    "Rabbi ghfir lī. Rabbi ātinā ḥasanah",
  );
});

test("names are joined in both languages", () => {
  expect(compileEntry(ENTRY).source).toMatchObject({
    collection_ar: "أبو داود والترمذي",
    collection_fr: "Abu Dawud et at-Tirmidhi",
    grader_ar: "الألباني",
  });
});

test("French punctuation gets no-break spaces", () => {
  expect(compileEntry(ENTRY).explanation_fr).toBe(
    "Il disait\u00A0: «\u00A0Seigneur\u00A0» à chaque assemblée.",
  );
});

test("the catalog is sorted by order, not by file name", () => {
  const project = createProject({
    [ENTRY_FILE]: ENTRY.replace("order: 1", "order: 3"),
    [SECOND_ENTRY_FILE]: SECOND_ENTRY,
  });
  expect(project.compileCatalog().map(({ id }) => id)).toEqual([2, 1]);
});

test("every occurrence of a glossary term is marked", () => {
  expect(getGlossaryIndexes(compileEntry(ENTRY))).toEqual([0, null, null, 0, null, null]);
});

test("a word in two glossary terms points to the shorter one", () => {
  const supplication = compileEntry(addTerm("رَبِّ اغْفِرْ لِي"));
  expect(getGlossaryIndexes(supplication)).toEqual([1, 0, 0, 1, null, null]);
});

test.each([
  ["CRLF", ENTRY.replaceAll("\n", "\r\n")],
  ["a byte order mark", `\uFEFF${ENTRY}`],
  ["NFD", ENTRY.normalize("NFD")],
  ["shadda before its vowel", ENTRY.replaceAll("\u0650\u0651", "\u0651\u0650")],
  ["trailing spaces", ENTRY.replaceAll("\n", "  \n")],
  ["repeated spaces", ENTRY.replaceAll(", ", ",   ")],
  ["a space before the Arabic comma", ENTRY.replace("،", " ،")],
  ["directional marks and tatweel", ENTRY.replace("- اغْ", "- \u200Fاغْـ")],
  ["other French spacing", ENTRY.replace("disait : « Seigneur »", "disait: «Seigneur\u202F»")],
])("a file saved with %s gives the same entry", (_, text) => {
  expect(text).not.toBe(ENTRY);
  expect(compileEntry(text)).toEqual(compileEntry(ENTRY));
});

describe("an error names the file, field and value of", () => {
  test.each([
    [
      "an unvowelled letter",
      ENTRY.replace("اغْفِرْ", "اغفِرْ"),
      'phrases[0].words[1]: letter غ is unvowelled (value: {"اغفِرْ":"pardonne"})',
    ],
    [
      "an empty gloss",
      ENTRY.replace(": pardonne\n", ":\n"),
      'phrases[0].words[1]: the gloss is missing; expected one "word: gloss" pair (value: {"اغْفِرْ":null})',
    ],
    [
      "a word without a gloss",
      ENTRY.replace(": pardonne\n", "\n"),
      'phrases[0].words[1]: the gloss is missing; expected one "word: gloss" pair (value: "اغْفِرْ")',
    ],
    [
      "an HTTP URL",
      ENTRY.replace("https:", "http:"),
      'explanation_audio.url: expected an HTTPS URL (value: "http://example.test/1.mp3")',
    ],
    [
      "a glossary term that is not in the text",
      addTerm("رَبَّ"),
      'glossary[0].term: the term is not in the text with these vowels (value: "رَبَّ")',
    ],
    ["a repeated glossary term", addTerm("رَبِّ"), "glossary[1].term: other terms already explain"],
    [
      "an unknown grader",
      ENTRY.replace("[albani]", "[albany]"),
      'source.graded_by: expected a key of content/names.yaml: bukhari, muslim, albani (value: "albany")',
    ],
    [
      "a misspelled field",
      ENTRY.replace("explanation_audio", "explanation_audo"),
      'top level: Unrecognized key: "explanation_audo"',
    ],
    [
      "a phrase that starts at a hamza with sukun",
      ENTRY.replace("- رَبِّ:", "- أْجُرْنِي:"),
      "phrases[0].words[0]: a phrase cannot start at a hamza with sukun",
    ],
    [
      "a sukun before a connecting alif",
      ENTRY.replace("- رَبِّ:", "- مِنْ:"),
      "phrases[0].words[1]: the previous word ends in sukun",
    ],
    [
      "a full stop inside a phrase",
      ENTRY.replace("- رَبِّ:", "- رَبِّ.:"),
      "phrases[0].words[0]: a full stop must end its phrase",
    ],
  ])("%s", (_, text, message) => {
    expect(() => compileEntry(text)).toThrow(`${ENTRY_FILE}: ${message}`);
  });

  test.each(["id", "order"])("a duplicate %s", (field) => {
    const text = SECOND_ENTRY.replace(`${field}: 2`, `${field}: 1`);
    expect(createProject({ [SECOND_ENTRY_FILE]: text }).compileCatalog).toThrow(
      `${SECOND_ENTRY_FILE}: ${field}: duplicate of the ${field} in ${ENTRY_FILE} (value: 1)`,
    );
  });
});

test("invalid YAML is reported with its line", () => {
  expect(() => compileEntry(ENTRY.replace("Le pardon", "Le pardon: oui"))).toThrow(
    /001\.yaml: invalid YAML: .* at line 6/,
  );
});

test("another encoding is rejected", () => {
  expect(() => compileEntry(Buffer.from(`\uFEFF${ENTRY}`, "utf16le"))).toThrow("is not UTF-8");
});

test("one run reports the errors of every file", () => {
  const project = createProject({
    [ENTRY_FILE]: ENTRY.replace("sahih", "weak"),
    [SECOND_ENTRY_FILE]: SECOND_ENTRY.replace("forgiveness", "other"),
  });
  expect(project.compileCatalog).toThrow(/001\.yaml: source\.grade.*\n.*002\.yaml: topic/);
});
