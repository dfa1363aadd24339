import { PROPER_NAME } from "./lexicon";

const LATIN_LETTERS: Record<string, string> = {
  ṯ: "th",
  ḫ: "kh",
  ḏ: "dh",
  š: "sh",
  ġ: "gh",
  ḷ: "l",
};

/** Uppercases the first letter that has a case: ʿālima becomes ʿĀlima. */
export function capitalizeFirstLetter(text: string): string {
  return text.replace(/[^ʾʿ]/, (letter) => letter.toUpperCase());
}

/** Spells one word's phonemes in Latin letters. */
export function transcribeWord(phonemes: string): string {
  const latin = phonemes
    // A middle dot keeps two phonemes from reading as one digraph: as·hal.
    .replace(/(?<=[tkds])h/g, "·h")
    .replace(/./g, (phoneme) => LATIN_LETTERS[phoneme] ?? phoneme);
  const isName = phonemes.startsWith("ʾaḷḷ") || PROPER_NAME.test(phonemes);
  return (isName ? latin.replace(/[^-]+$/, capitalizeFirstLetter) : latin).replace(
    /(?<=^|-)ʾ(?=[aiuāīū])/gi,
    "",
  );
}

type PhraseWord = { inPhrase: string; punctuation: string; connectingVowel: string | null };

/** Keeps the commas inside the phrase, except where a connecting alif links the words across one. */
export function transcribePhrase(words: PhraseWord[]): string {
  return words
    .map(({ inPhrase, punctuation }, index) => {
      const nextWord = words[index + 1];
      const hasComma = punctuation !== "" && nextWord?.connectingVowel === null;
      return transcribeWord(inPhrase) + (hasComma ? "," : "");
    })
    .join(" ");
}
