import type { Phrase, Word } from "@/src/types/catalog";

/** At the default size, a text with more words needs scrolling. */
export const MAX_SHORT_TEXT_WORDS = 20;

export function getWords(phrases: readonly Phrase[]): Word[] {
  return phrases.flatMap((phrase) => phrase.words);
}

export function getPunctuatedText(word: Word): string {
  return word.text_ar + word.punctuation;
}
