import { FINAL_ROOT_HA, FIRST_PERSON_PRONOUN } from "./lexicon";
import type { ParsedWord } from "./word";

type Pronunciation = {
  /** The phonemes as recited between the word's neighbors. */
  inPhrase: string;
  /** The phonemes without the neighbors' influence. A phrase's last word keeps its pausal form. */
  isolated: string;
};

const SHORT_VOWELS: Record<string, string> = { ā: "a", ī: "i", ū: "u" };

function shortenFinalVowel(phonemes: string): string {
  return phonemes.replace(/[āīū]$/, (vowel) => SHORT_VOWELS[vowel] ?? vowel);
}

/** A hamza with sukun cannot follow the connecting hamza, and lengthens its vowel instead. */
function mergeInitialHamzas(phonemes: string): string {
  return phonemes.replace(/^ʾuʾ(?![aiuāīū])/, "ʾū").replace(/^ʾiʾ(?![aiuāīū])/, "ʾī");
}

function getPausalForm({ phonemes, hasTanwin, hasTaMarbuta }: ParsedWord): string {
  if (hasTaMarbuta) return phonemes.replace(/t(?:[aiu]n?)?$/, "h");
  const withoutEnding = hasTanwin
    ? phonemes.replace(/an$/, "ā").replace(/[iu]n$/, "")
    : phonemes.replace(/(?<=[aiuāīū].+)[aiu]$/, "");
  return withoutEnding.replace(/iy$/, "ī").replace(/uw$/, "ū");
}

function lengthenPronounHa(phonemes: string): string {
  if (FINAL_ROOT_HA.test(phonemes)) return phonemes;
  return phonemes.replace(/(?<=[aiu]h)i$/, "ī").replace(/(?<=[aiu]h)u$/, "ū");
}

function getLinkedForm({ phonemes, hasTanwin }: ParsedWord, nextWord: ParsedWord): string {
  if (nextWord.connectingVowel) return hasTanwin ? `${phonemes}i` : shortenFinalVowel(phonemes);
  if (FIRST_PERSON_PRONOUN.test(phonemes)) return shortenFinalVowel(phonemes);
  return lengthenPronounHa(phonemes);
}

/** The lam of the divine name is light after i, in the same word or at the end of the previous one. */
function lightenLam(phonemes: string, previousPhonemes: string): string {
  const isAfterI = /i-?ḷ/.test(previousPhonemes.slice(-1) + phonemes);
  return isAfterI ? phonemes.replaceAll("ḷ", "l") : phonemes;
}

/** Why `word` cannot follow `previousWord`, or start a phrase if that is undefined; else null. */
export function findJunctionProblem(
  word: ParsedWord,
  previousWord: ParsedWord | undefined,
): string | null {
  if (!word.connectingVowel) return null;
  if (!previousWord) {
    return word.phonemes.startsWith("ʾ") ? "a phrase cannot start at a hamza with sukun" : null;
  }
  return /[aiuāīū]$/.test(getLinkedForm(previousWord, word))
    ? null
    : "the previous word ends in sukun; write its linking vowel before this connecting alif";
}

/** Applies the rules that depend on a word's neighbors and on the pause after the last word. */
export function pronouncePhrase<Word extends ParsedWord>(words: Word[]): (Word & Pronunciation)[] {
  let previousPhonemes = "";
  return words.map((word, index) => {
    const nextWord = words[index + 1];
    const onset = word.connectingVowel ? `ʾ${word.connectingVowel}` : "";
    const recitedForm = nextWord ? getLinkedForm(word, nextWord) : getPausalForm(word);
    const inPhrase = lightenLam((index === 0 ? onset : "") + recitedForm, previousPhonemes);
    previousPhonemes = inPhrase;
    const unlinkedForm = nextWord ? lengthenPronounHa(word.phonemes) : recitedForm;
    const isolated = mergeInitialHamzas(onset + unlinkedForm);
    return { ...word, inPhrase, isolated };
  });
}
