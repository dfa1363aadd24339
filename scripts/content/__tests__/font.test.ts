import { execFileSync } from "node:child_process";

import { BUNDLED_FONT_FILE, SOURCE_FONT_FILE } from "../../font/paths";
import { REPOSITORY_DIRECTORY } from "./project";

// The check runs in a child process because Jest cannot load harfbuzzjs, an ES module.
const listDefects = (fontFile) =>
  execFileSync(process.execPath, ["--import", "tsx", "scripts/font/check.ts", fontFile], {
    cwd: REPOSITORY_DIRECTORY,
    encoding: "utf8",
  })
    .split("\n")
    .filter(Boolean);

test("the font from `npm run font:build` renders the catalog without a defect", () => {
  expect(listDefects(BUNDLED_FONT_FILE)).toEqual([]);
});

test("the check reports mark-to-mark and mark-to-letter collisions in unmodified Amiri", () => {
  expect(listDefects(SOURCE_FONT_FILE)).toEqual(
    expect.arrayContaining(["mark collision: أَسْأَلُكَ", "mark collision: عِلْمٍ"]),
  );
});

test("the check reports missing glyphs in a font without Arabic", () => {
  expect(listDefects("assets/fonts/icons.ttf")).toContain("missing glyph: ﷺ");
});
