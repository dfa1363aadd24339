import { shuffleItems } from "@/src/domain/arrays";
import { foldArabic } from "@/src/domain/textFolding";
import type { Catalog, Word } from "@/src/types/catalog";

/** The correct option is `words[wordIndex].text_ar`. */
export type Gap = { wordIndex: number; options: string[] };

type PoolWord = {
  text: string;
  /** Equal for words that differ only in their vowels or hamza. */
  letters: string;
  /** The groups of similar words that this word belongs to, most specific first. */
  formKeys: string[];
};

/** The catalog's distinct words, by form key and then by letter count. */
export type WordPool = ReadonlyMap<string, ReadonlyMap<number, readonly PoolWord[]>>;

const GAP_PERCENTAGE = 30;
const OPTION_COUNT = 4;
const ANY_FORM_KEY = "";
/** A conjunction, a preposition and the article, each optional: وَ, فَ, بِ, ال. */
const PROCLITICS = /^(?:[وف]\u064E)?(?:ب\u0650)?(?:ال)?/;
/** The last letter, then its marks. */
const ENDING = /[^\u064B-\u0652]([\u064B-\u0652]*)$/;

function createPoolWord(text: string): PoolWord {
  const proclitics = PROCLITICS.exec(text)?.[0] ?? "";
  const [ending = "", finalMarks = ""] = ENDING.exec(text) ?? [];
  return {
    text,
    letters: foldArabic(text),
    formKeys: [
      `${proclitics}|ending|${ending}`,
      `${proclitics}|marks|${finalMarks}`,
      `${proclitics}|`,
      ANY_FORM_KEY,
    ],
  };
}

export function createWordPool(catalog: Catalog): WordPool {
  const texts = new Set(
    catalog.flatMap(({ phrases }) =>
      phrases.flatMap(({ words }) => words.map((word) => word.text_ar)),
    ),
  );
  const pool = new Map<string, Map<number, PoolWord[]>>();
  for (const word of Array.from(texts, createPoolWord)) {
    for (const formKey of word.formKeys) {
      const wordsByLength = pool.get(formKey) ?? new Map<number, PoolWord[]>();
      const group = wordsByLength.get(word.letters.length) ?? [];
      group.push(word);
      pool.set(formKey, wordsByLength.set(word.letters.length, group));
    }
  }
  return pool;
}

/** Returns the groups of candidate distractors for `answer`, most plausible first. */
function listCandidateGroups(answer: PoolWord, pool: WordPool): (readonly PoolWord[])[] {
  const { length } = answer.letters;
  const similarGroups = answer.formKeys.map((formKey) =>
    [length - 1, length, length + 1].flatMap((count) => pool.get(formKey)?.get(count) ?? []),
  );
  const groupsByDistance = [...(pool.get(ANY_FORM_KEY) ?? [])]
    .sort(([first], [second]) => Math.abs(first - length) - Math.abs(second - length))
    .map(([, group]) => group);
  return [...similarGroups, ...groupsByDistance];
}

function createOptions(answerText: string, pool: WordPool, random: () => number): string[] {
  const answer = createPoolWord(answerText);
  const textByLetters = new Map([[answer.letters, answer.text]]);
  for (const group of listCandidateGroups(answer, pool)) {
    const candidates = [...group];
    while (textByLetters.size < OPTION_COUNT && candidates.length > 0) {
      const [candidate] = candidates.splice(Math.floor(random() * candidates.length), 1);
      if (candidate && !textByLetters.has(candidate.letters)) {
        textByLetters.set(candidate.letters, candidate.text);
      }
    }
    if (textByLetters.size === OPTION_COUNT) break;
  }
  return shuffleItems([...textByLetters.values()], random);
}

/** Blanks 30% of `words`, rounded up, and returns the gaps sorted by `wordIndex`. */
export function createGaps(words: readonly Word[], pool: WordPool, random: () => number): Gap[] {
  const gapCount = Math.ceil((words.length * GAP_PERCENTAGE) / 100);
  return shuffleItems([...words.entries()], random)
    .slice(0, gapCount)
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([wordIndex, word]) => ({
      wordIndex,
      options: createOptions(word.text_ar, pool, random),
    }));
}
