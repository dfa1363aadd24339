import * as fc from "fast-check";

import { catalog } from "@/src/data/catalog";
import { createGaps, createWordPool } from "@/src/domain/gapQuestion";
import { getWords } from "@/src/domain/words";
import { createSeededRandom } from "@/test/seededRandom";

const buildWords = (text) => text.split(" ").map((text_ar) => ({ text_ar }));
const getLetters = (text) => text.normalize("NFD").replace(/\p{M}/gu, "");

const catalogPool = createWordPool(catalog);
const wordsByEntry = catalog.map(({ phrases }) => getWords(phrases));
const catalogWords = wordsByEntry.flat();
const catalogTexts = new Set(catalogWords.map((word) => word.text_ar));

/** Runs `assertGaps(gaps, words)` on every catalog entry, with 20 reproducible seeds. */
function assertForEveryEntry(assertGaps) {
  const property = fc.property(fc.nat(), (seed) => {
    const random = createSeededRandom(seed);
    for (const words of wordsByEntry) {
      assertGaps(createGaps(words, catalogPool, random), words);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
}

function createOptionSet(answer, poolText) {
  const pool = createWordPool([{ phrases: [{ words: buildWords(poolText) }] }]);
  const [gap] = createGaps(buildWords(answer), pool, createSeededRandom(1));
  return new Set(gap.options);
}

describe("for every catalog entry", () => {
  test("the gap count is the smallest that covers 30% of the words", () => {
    assertForEveryEntry((gaps, words) => {
      expect(gaps.length * 10).toBeGreaterThanOrEqual(words.length * 3);
      expect((gaps.length - 1) * 10).toBeLessThan(words.length * 3);
    });
  });

  test("the gaps are distinct and sorted by wordIndex", () => {
    assertForEveryEntry((gaps, words) => {
      const wordIndices = gaps.map((gap) => gap.wordIndex);
      expect(wordIndices).toEqual([...words.keys()].filter((index) => wordIndices.includes(index)));
    });
  });

  test("the options include the correct word", () => {
    assertForEveryEntry((gaps, words) => {
      expect(gaps.filter((gap) => !gap.options.includes(words[gap.wordIndex].text_ar))).toEqual([]);
    });
  });

  test("there are four options, which differ in their letters", () => {
    assertForEveryEntry((gaps) => {
      const counts = gaps.map(({ options }) => [
        options.length,
        new Set(options.map(getLetters)).size,
      ]);
      expect(counts).toEqual(gaps.map(() => [4, 4]));
    });
  });

  test("the options are catalog words within two letters of the correct length", () => {
    assertForEveryEntry((gaps, words) => {
      const implausibleOptions = gaps.flatMap(({ wordIndex, options }) => {
        const { length } = getLetters(words[wordIndex].text_ar);
        return options.filter(
          (option) => !catalogTexts.has(option) || Math.abs(getLetters(option).length - length) > 2,
        );
      });
      expect(implausibleOptions).toEqual([]);
    });
  });
});

test.each([
  [1, 1],
  [3, 1],
  [4, 2],
  [10, 3],
  [67, 21],
])("%i words have %i gaps", (wordCount, expectedGapCount) => {
  const gaps = createGaps(catalogWords.slice(0, wordCount), catalogPool, createSeededRandom(1));

  expect(gaps).toHaveLength(expectedGapCount);
});

test("blanks every word with the correct option at every index, over many questions", () => {
  const words = catalogWords.slice(0, 3);
  const random = createSeededRandom(1);

  const combinations = Array.from({ length: 200 }, () => {
    const [{ wordIndex, options }] = createGaps(words, catalogPool, random);
    return `${wordIndex}-${options.indexOf(words[wordIndex].text_ar)}`;
  });

  expect(new Set(combinations).size).toBe(3 * 4);
});

test("prefers distractors with the same prefix and final vowel", () => {
  const similarWords = "وَالْجُبْنِ وَالْهَرَمِ وَالْبُخْلِ";

  const options = createOptionSet("وَالْكَسَلِ", `نِعْمَتِكَ الْقُلُوبِ وَالْغِنَى وَارْحَمْنِي ${similarWords}`);

  expect(options).toEqual(new Set(["وَالْكَسَلِ", ...similarWords.split(" ")]));
});

test("takes longer distractors rather than one that differs only in vowels or hamza", () => {
  const longerWords = "نِعْمَتِكَ الْقُلُوبِ وَالْغِنَى";

  const options = createOptionSet("أَنْ", `إِنْ أَنَّ ${longerWords}`);

  expect(options).toEqual(new Set(["أَنْ", ...longerWords.split(" ")]));
});
