import { z } from "zod";

/** Invisible characters that editors and the clipboard add: zero-width and directional marks. */
const INVISIBLE_CHARACTERS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
/** Tatweel and the zero-width joiners, which change only the shape of a letter. */
const SHAPING_CHARACTERS = /\u0640|\u200C|\u200D/g;

function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").replace(/\s+/g, " ").trim();
}

/** For the supplication's own words, which are compared letter by letter. */
export function normalizeVowelledText(text: string): string {
  return normalizeText(text.replace(SHAPING_CHARACTERS, ""));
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
