import type { Phrase, Word } from "@/src/types/catalog";

export function getWords(phrases: readonly Phrase[]): Word[] {
  return phrases.flatMap((phrase) => phrase.words);
}

export function getPunctuatedText(word: Word): string {
  return word.text_ar + word.punctuation;
}
