import { statSync } from "node:fs";
import path from "node:path";

import { catalog } from "@/src/data/catalog";

import { RECITATIONS_DIRECTORY } from "../paths";
import { expectNormalizedRecitation, expectPhrasesAligned } from "./audioAssertions";
import { REPOSITORY_DIRECTORY } from "./project";

const MAX_TOTAL_BYTES = 6_500_000;

const resolveRecitation = ({ recitation_file }) =>
  path.join(REPOSITORY_DIRECTORY, RECITATIONS_DIRECTORY, recitation_file);

test.each(catalog)("$recitation_file has the target loudness and duration", (supplication) => {
  expectNormalizedRecitation(resolveRecitation(supplication), supplication.recitation_ms);
});

// A human recording may have breaths and room noise between its phrases.
test("every synthetic recitation is silent exactly between its phrases", () => {
  for (const supplication of catalog.filter(({ reciter }) => reciter === null)) {
    expectPhrasesAligned(resolveRecitation(supplication), supplication);
  }
});

test("all recitations total at most 6.5 MB", () => {
  const sizes = catalog.map((supplication) => statSync(resolveRecitation(supplication)).size);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
