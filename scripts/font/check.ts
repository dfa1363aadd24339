// Prints one line for each catalog text that the font at the path in argv renders incorrectly.
import { readFile } from "node:fs/promises";

import { catalog } from "@/src/data/catalog";
import { getOpeningText } from "@/src/domain/openingText";
import { AMIRI_LINE_HEIGHT_RATIO } from "@/src/theme/typography";

import { findCollisions, listCatalogWords } from "./collisions";
import { createShaper, type Shaper } from "./shaper";

const MISSING_GLYPH_ID = 0;
/** Shown in Amiri outside the catalog's words: the honorific and a truncated line's ellipsis. */
const SYMBOLS = ["ﷺ", "…"];

/** From a list on a small phone to the Index on a tablet. */
const ROW_WIDTHS_EM = [6, 8, 10, 12, 14, 16, 27];

function findDefect(text: string, shaper: Shaper): string | undefined {
  const glyphs = shaper.shapeText(text);
  if (glyphs.some(({ id }) => id === MISSING_GLYPH_ID)) return "missing glyph";
  if (findCollisions(glyphs).length > 0) return "mark collision";

  // A line box is centered between the font's ascender and descender.
  const centerY = (shaper.ascender + shaper.descender) / 2;
  const maxDistance = (AMIRI_LINE_HEIGHT_RATIO * shaper.unitsPerEm) / 2;
  const points = glyphs.flatMap(({ outline }) => outline);
  return points.some(({ y }) => Math.abs(y - centerY) > maxDistance) ? "line overflow" : undefined;
}

/** Pairs of consecutive words, whose marks could collide across the space. */
function listWordPairs(): string[] {
  return catalog.flatMap(({ text_ar }) => {
    const words = text_ar.split(" ");
    return words.slice(1).map((word, index) => `${words[index]} ${word}`);
  });
}

/** Returns the opening texts that are wider than their line although they could be shorter. */
function listOverflowingOpenings(shaper: Shaper): string[] {
  return catalog.flatMap(({ phrases }) =>
    ROW_WIDTHS_EM.flatMap((widthEm) => {
      const text = getOpeningText(phrases, widthEm);
      const xValues = shaper.shapeText(text).flatMap(({ outline }) => outline.map(({ x }) => x));
      const isOverflowing = Math.max(...xValues) > widthEm * shaper.unitsPerEm;
      return isOverflowing && text !== getOpeningText(phrases, 0) ? [text] : [];
    }),
  );
}

async function checkFont(fontFile: string | undefined): Promise<void> {
  if (!fontFile) throw new Error("Missing argument: fontFile");
  const shaper = await createShaper(await readFile(fontFile));
  for (const text of new Set([...listCatalogWords(), ...listWordPairs(), ...SYMBOLS])) {
    const defect = findDefect(text, shaper);
    if (defect) console.log(`${defect}: ${text}`);
  }
  for (const text of listOverflowingOpenings(shaper)) console.log(`row overflow: ${text}`);
}

void checkFont(process.argv[2]);
