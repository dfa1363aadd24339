// Writes the bundled copy of Amiri: its Arabic subset, plus a positioning rule for each catalog word
// in which a mark collides with another glyph.
import { execFileSync } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";

import subsetFont from "subset-font";

import { listCatalogWords } from "./collisions";
import { createPositioningRule } from "./markOffsets";
import { BUNDLED_FONT_FILE, SOURCE_FONT_FILE } from "./paths";
import { createShaper } from "./shaper";

const LETTERS = "ءآأؤإئاٱبةتثجحخدذرزسشصضطظعغفقكلمنهوىي";
/** Tanwin, short vowels, shadda, sukun, combining madda and hamzas, and dagger alif. */
const MARKS = "\u064B\u064C\u064D\u064E\u064F\u0650\u0651\u0652\u0653\u0654\u0655\u0670";
/** The ellipsis ends a truncated line. */
const SYMBOLS = " \u00A0.،…ﷺ";
const LICENSE_NAME_IDS = [13, 14];

async function buildFont(): Promise<void> {
  const subset = await subsetFont(await readFile(SOURCE_FONT_FILE), LETTERS + MARKS + SYMBOLS, {
    targetFormat: "sfnt",
    preserveNameIds: LICENSE_NAME_IDS,
  });
  const { shapeText } = await createShaper(subset);
  const rules = listCatalogWords()
    .map((word) => createPositioningRule(word, shapeText(word)))
    .filter((rule) => rule !== null)
    // The first matching rule applies, so a word must precede any word that is its prefix.
    .sort((first, second) => second.length - first.length);

  const font = execFileSync("python3", ["scripts/font/add_positioning_rules.py"], {
    input: JSON.stringify({ fontBase64: subset.toString("base64"), rules }),
  });
  await writeFile(BUNDLED_FONT_FILE, font);
}

void buildFont();
