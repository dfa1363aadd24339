/** In code points, the unit of SQLite's `length()`. */
export const MAX_LIST_NAME_LENGTH = 40;

// Whitespace, control and format characters, variation selectors, and blank filler glyphs.
const INVISIBLE_TEXT = /^[\s\p{Cc}\p{Cf}\uFE00-\uFE0F\u034F\u115F\u1160\u2800\u3164\uFFA0]*$/u;

export function parseListName(input: string): { name: string } | { error: "blank" | "tooLong" } {
  const name = input.trim();
  if (INVISIBLE_TEXT.test(name)) return { error: "blank" };
  if (Array.from(name).length > MAX_LIST_NAME_LENGTH) return { error: "tooLong" };
  return { name };
}
