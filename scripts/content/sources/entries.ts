import { z } from "zod";

import { ContentError, createFieldError, mapCollectingErrors } from "../errors";
import { ENTRIES_DIRECTORY } from "../paths";
import { listFiles, readYaml } from "./files";
import { phraseSchema } from "./phraseSchema";
import { bilingualSchema, normalizeVowelledText, textSchema } from "./text";

const positiveIntegerSchema = z.int().positive();

const entrySchema = z.strictObject({
  id: positiveIntegerSchema,
  order: positiveIntegerSchema,
  topic: z.enum(["guidance", "refuge", "forgiveness", "daily", "wellbeing", "prayer"]),
  title: bilingualSchema,
  source: z.strictObject({
    book_number: positiveIntegerSchema,
    narrator: bilingualSchema,
    collections: z
      .record(z.string(), positiveIntegerSchema)
      .refine((numbers) => Object.keys(numbers).length > 0, "expected at least one collection"),
    grade: z.enum(["sahih", "hasan"]),
    graded_by: z.array(textSchema).min(1),
  }),
  phrases: z.array(phraseSchema).min(1),
  explanation: bilingualSchema,
  glossary: z
    .array(bilingualSchema.extend({ term: textSchema.overwrite(normalizeVowelledText) }))
    .min(1),
  explanation_audio: z
    .strictObject({
      url: textSchema.pipe(z.url({ protocol: /^https$/, error: "expected an HTTPS URL" })),
      speaker: bilingualSchema,
      site: textSchema,
    })
    .nullish(),
});

export type Entry = z.output<typeof entrySchema> & { file: string };

function checkUniqueField(entries: Entry[], field: "id" | "order"): void {
  mapCollectingErrors(entries, (entry) => {
    const firstEntry = entries.find((other) => other[field] === entry[field]);
    if (firstEntry === entry) return;
    throw createFieldError(
      { file: entry.file, field, value: entry[field] },
      `duplicate of the ${field} in ${firstEntry?.file}`,
    );
  });
}

/** Reads and validates every authored entry, and returns them sorted by `order`. */
export function readEntries(rootDirectory: string): Entry[] {
  const entries = mapCollectingErrors(listFiles(rootDirectory, ENTRIES_DIRECTORY), (name) => {
    const file = `${ENTRIES_DIRECTORY}/${name}`;
    if (!/\.ya?ml$/i.test(name)) throw new ContentError(`${file}: expected a .yaml file`);
    return { ...readYaml(rootDirectory, file, entrySchema), file };
  });
  if (entries.length === 0) throw new ContentError(`${ENTRIES_DIRECTORY}: no entry found`);
  checkUniqueField(entries, "id");
  checkUniqueField(entries, "order");
  return entries.sort((first, second) => first.order - second.order);
}
