import { z } from "zod";

/** Invisible characters that editors and the clipboard add: zero-width and directional marks. */
const INVISIBLE_CHARACTERS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const TATWEEL = "\u0640";

function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").replace(/\s+/g, " ").trim();
}

/** For the supplication's own words, in which a tatweel only stretches the line. */
export function normalizeVowelledText(text: string): string {
  return normalizeText(text.replaceAll(TATWEEL, ""));
}

function applyFrenchTypography(text: string): string {
  return text
    .replaceAll("'", "’")
    .replace(/ ?([:;?!]+)(?=[ »]|$)/g, "\u00A0$1")
    .replace(/« ?/g, "«\u00A0")
    .replace(/ ?»/g, "\u00A0»");
}

export const textSchema = z.string().overwrite(normalizeText).min(1, "the text is empty");
export const frenchSchema = textSchema.overwrite(applyFrenchTypography);
export const bilingualSchema = z.strictObject({ ar: textSchema, fr: frenchSchema });

export type BilingualText = z.output<typeof bilingualSchema>;
