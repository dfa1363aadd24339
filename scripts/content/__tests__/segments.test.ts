import { createWordSegments } from "../audio/segments";
import { createUtterance } from "../audio/utterance";

const formatSegments = (segments) =>
  segments.map(({ symbol, durationMs }) => `${symbol} ${durationMs}`).join(", ");

test.each([
  ["a phrase-initial hamza is omitted", "ʾan", "a 105, n 90"],
  ["a hamza after a vowel is doubled", "saʾa", "s 120, a 105, ? 45, ? 45, a 105"],
  ["jim starts with a stop", "jajja", "d 40, Z 70, a 105, d 140, Z 70, a 105"],
  ["a geminate is one segment", "n-nurru", "n 260, u 105, r 160, u 105"],
  ["an emphatic colors its vowel", "ṣīḷḷā", "s. 120, i. 250, l 210, a. 250"],
  ["long a after a labial has three segments", "fā", "f 120, a 40, a 170, a 40"],
])("%s", (_, phonemes, expected) => {
  expect(formatSegments(createWordSegments(phonemes, "", "lā"))).toBe(expected);
});

test.each([
  ["lak", "l 90, a 130, k 170"],
  ["nār", "n 90, a 340, r 120"],
  ["lī", "l 90, i 240, i 100"],
  ["qā", "q 120, a 340"],
])("%s lengthens at the end of a phrase", (phonemes, expected) => {
  expect(formatSegments(createWordSegments(phonemes, "mā", ""))).toBe(expected);
});

test.each([
  ["a superheavy final syllable", "raḥīm", 1],
  ["a heavy penult", "ʿalayka", 1],
  ["the antepenult", "ḥasanatan", 1],
  ["the first of two light syllables", "laka", 0],
])("the stress falls on %s", (_, phonemes, expectedVowelIndex) => {
  const vowels = createWordSegments(phonemes, "", "lā").filter(({ kind }) => kind !== "consonant");
  expect(vowels.findIndex(({ kind }) => kind === "stressedVowel")).toBe(expectedVowelIndex);
});

test("timings are sums of segment durations, with a pause between phrases", () => {
  const [first, second] = createUtterance([["lam", "lak"], ["lak"]]);
  expect(first.words.map(({ timing }) => timing)).toEqual([
    { start_ms: 300, end_ms: 585 },
    { start_ms: 585, end_ms: 975 },
  ]);
  expect(second.timing).toEqual({ start_ms: 1675, end_ms: 2065 });
});
