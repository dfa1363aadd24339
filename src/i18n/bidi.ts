import type { Language } from "@/src/types/models";

export type Direction = "ltr" | "rtl";

const DIRECTION_MARKS: Record<Direction, string> = { ltr: "\u200E", rtl: "\u200F" };

const LETTER = /\p{L}/u;
const RTL_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFEFC]/;

export function getDirection(language: Language): Direction {
  return language === "ar" ? "rtl" : "ltr";
}

/**
 * Android takes a paragraph's direction from its first letter and ignores `writingDirection`, so
 * `text` gets a leading direction mark unless that letter already has `direction`.
 */
export function markParagraph(text: string, direction: Direction): string {
  const firstLetter = LETTER.exec(text)?.[0] ?? "";
  const letterDirection = RTL_CHARACTER.test(firstLetter) ? "rtl" : "ltr";
  return letterDirection === direction ? text : DIRECTION_MARKS[direction] + text;
}

/** Keeps text of unknown direction, such as a list name, from reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
