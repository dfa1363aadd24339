import type { Phrase, Word } from "@/src/types/catalog";

import { normalizeText } from "./textFolding";
import { getPunctuatedText } from "./words";

/** Without this word and what follows it, a phrase such as لا إله إلا الله says the opposite. */
const EXCEPTIVE_PARTICLE = "إِلَّا";

// With these, the font check finds no opening text that is wider than its line.
const CHARACTER_WIDTH_EM = 0.38;
const RESERVED_WIDTH_EM = 2;

/** Splits `phrases` where a cut is allowed: after each word, except in a phrase with إلا. */
function splitIntoSegments(phrases: readonly Phrase[]): Word[][] {
  return phrases.flatMap(({ words }) =>
    words.some((word) => word.text_ar === EXCEPTIVE_PARTICLE)
      ? [[...words]]
      : words.map((word) => [word]),
  );
}

/**
 * Returns the opening words that fit on a line of `widthEm` in Amiri. The system's own truncation
 * would cut inside a word, which can leave another word with other vowels.
 */
export function getOpeningText(phrases: readonly Phrase[], widthEm: number): string {
  const maxLength = (widthEm - RESERVED_WIDTH_EM) / CHARACTER_WIDTH_EM;
  const texts: string[] = [];
  let length = 0;
  for (const segment of splitIntoSegments(phrases)) {
    const text = segment.map(getPunctuatedText).join(" ");
    length += normalizeText(text).length;
    const spaceCount = texts.length;
    if (texts.length > 0 && length + spaceCount > maxLength) {
      return `${texts.join(" ").replace(/[،.]$/, "")}…`;
    }
    texts.push(text);
  }
  return texts.join(" ");
}
