// Prints one line for each catalog text that the font at the path in argv renders incorrectly.
import { readFile } from "node:fs/promises";

import { catalog } from "@/src/data/catalog";
import { AMIRI_LINE_HEIGHT_RATIO } from "@/src/theme/typography";

import { findCollisions, listCatalogWords } from "./collisions";
import { createShaper, type Shaper } from "./shaper";

const MISSING_GLYPH_ID = 0;
/** Shown in Amiri outside the catalog's words: the honorific and a truncated line's ellipsis. */
const SYMBOLS = ["ﷺ", "…"];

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

async function checkFont(fontFile: string | undefined): Promise<void> {
  if (!fontFile) throw new Error("Missing argument: fontFile");
  const shaper = await createShaper(await readFile(fontFile));
  for (const text of new Set([...listCatalogWords(), ...listWordPairs(), ...SYMBOLS])) {
    const defect = findDefect(text, shaper);
    if (defect) console.log(`${defect}: ${text}`);
  }
}

void checkFont(process.argv[2]);
