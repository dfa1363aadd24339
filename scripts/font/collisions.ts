import { catalog } from "@/src/data/catalog";
import { getPunctuatedText, getWords } from "@/src/domain/words";

import { areWithinDistance } from "./outline";
import type { Glyph } from "./shaper";

/** The least distance, in font units, from a mark to any other glyph: 2.5 px at 28 pt and 3×. */
const MIN_CLEARANCE = 30;

/** Every distinct word, with and without its punctuation. Glossary terms consist of these. */
export function listCatalogWords(): string[] {
  const words = catalog.flatMap(({ phrases }) => getWords(phrases));
  return [...new Set(words.flatMap((word) => [word.text_ar, getPunctuatedText(word)]))];
}

/** Returns each mark paired with each other glyph that is closer to it than MIN_CLEARANCE. */
export function findCollisions(glyphs: Glyph[]): [Glyph, Glyph][] {
  return glyphs
    .filter(({ isMark }) => isMark)
    .flatMap((mark) =>
      glyphs
        .filter(
          (glyph) =>
            glyph !== mark && areWithinDistance(mark.outline, glyph.outline, MIN_CLEARANCE),
        )
        .map((glyph): [Glyph, Glyph] => [mark, glyph]),
    );
}
