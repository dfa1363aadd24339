import { z } from "zod";

import type { Source } from "@/src/types/catalog";

import { createFieldError } from "../errors";
import { NAMES_FILE } from "../paths";
import type { Entry } from "./entries";
import { readYaml } from "./files";
import { bilingualSchema, type BilingualText } from "./text";

const nameTableSchema = z
  .record(z.string(), bilingualSchema)
  .transform((names) => new Map(Object.entries(names)));
const namesSchema = z.strictObject({ collections: nameTableSchema, graders: nameTableSchema });

export type Names = z.output<typeof namesSchema>;

export function readNames(rootDirectory: string): Names {
  return readYaml(rootDirectory, NAMES_FILE, namesSchema);
}

function joinNames(
  nameTable: Map<string, BilingualText>,
  keys: string[],
  location: { file: string; field: string },
): BilingualText {
  const names = keys.map((key) => {
    const name = nameTable.get(key);
    if (name) return name;
    const reason = `expected a key of ${NAMES_FILE}: ${[...nameTable.keys()].join(", ")}`;
    throw createFieldError({ ...location, value: key }, reason);
  });
  return {
    ar: names.map(({ ar }) => ar).join(" و"),
    fr: new Intl.ListFormat("fr").format(names.map(({ fr }) => fr)),
  };
}

export function resolveSource({ file, source }: Entry, names: Names): Source {
  const collection = joinNames(names.collections, Object.keys(source.collections), {
    file,
    field: "source.collections",
  });
  const grader = joinNames(names.graders, source.graded_by, { file, field: "source.graded_by" });
  return {
    book_number: source.book_number,
    narrator_ar: source.narrator.ar,
    narrator_fr: source.narrator.fr,
    collection_ar: collection.ar,
    collection_fr: collection.fr,
    grade: source.grade,
    grader_ar: grader.ar,
    grader_fr: grader.fr,
  };
}
