import { ContentError } from "../errors";
import {
  ALIF,
  ALIF_MADDA,
  ALIF_MAQSURA,
  CONSONANTS,
  isBare,
  LAM,
  type Letter,
  WAW,
  YA,
} from "./letters";

const SUN_LETTERS = new Set("تثدذرزسشصضطظلن");

/** What a letter without a sign does to the phonemes before it: a pattern and its replacement. */
const VOWEL_LETTER_RULES: Record<string, [RegExp, string]> = {
  [ALIF]: [/[aā]$/, "ā"],
  [ALIF_MAQSURA]: [/[aā]$/, "ā"],
  [WAW]: [/u$/, "ū"],
  [YA]: [/i$/, "ī"],
};

/** The final alif after fathatan or after the plural waw. */
export function hasSilentFinalAlif(letters: Letter[]): boolean {
  const [previous, last] = [letters.at(-2), letters.at(-1)];
  if (previous?.mark === "an") return isBare(last, ALIF) || isBare(last, ALIF_MAQSURA);
  return previous?.base === WAW && !previous.mark && isBare(last, ALIF);
}

function appendLetter(phonemes: string, letter: Letter): string {
  const { base, mark, hasShadda, hasDaggerAlif } = letter;
  if (isBare(letter, ALIF_MADDA)) return `${phonemes}ʾā`;

  const vowelRule = VOWEL_LETTER_RULES[base];
  const isVowelLetter = !mark && !hasShadda && vowelRule?.[0].test(phonemes);
  if (vowelRule && isVowelLetter) return phonemes.replace(...vowelRule);

  const consonant = CONSONANTS[base];
  if (consonant === undefined) {
    throw new ContentError(`letter ${base} takes no sign, and follows a fatha unless it connects`);
  }
  if (mark === null && !hasDaggerAlif) throw new ContentError(`letter ${base} is unvowelled`);
  return phonemes + consonant.repeat(hasShadda ? 2 : 1) + (hasDaggerAlif ? "ā" : mark);
}

/** Converts letters that contain neither a connecting alif nor the article. */
export function convertLetters(letters: Letter[]): string {
  return letters.reduce(appendLetter, "");
}

/** Converts the letters after a connecting alif, with a hyphen after the article if they have one. */
export function convertConnectedLetters(letters: Letter[]): string {
  const [first, second] = letters;
  if (first?.base !== LAM || first.hasShadda || !second) return convertLetters(letters);

  const isBeforeSunLetter = SUN_LETTERS.has(second.base);
  if (isBeforeSunLetter && second.hasShadda) {
    if (first.mark !== null) {
      throw new ContentError(`the article's lam takes no sign before sun letter ${second.base}`);
    }
    return convertLetters(letters.slice(1)).replace(/^./, "$&-");
  }
  if (!isBeforeSunLetter && first.mark === "") return `l-${convertLetters(letters.slice(1))}`;
  // The article before a second connecting alif, as in al-istiqāmah.
  if (first.mark === "i" && isBare(second, ALIF)) return `l-i${convertLetters(letters.slice(2))}`;
  return convertLetters(letters);
}
