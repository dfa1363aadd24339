/** Readex Pro's mean advance is 0.45 to 0.5 em in each of the catalog's French translations. */
const CHARACTER_WIDTH_EM = 0.5;

/** Returns about how many lines the French `text` takes when it wraps at `lineWidthEm`. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  const charactersPerLine = lineWidthEm / CHARACTER_WIDTH_EM;
  let lineCount = 0;
  let remainingCharacterCount = 0;
  for (const word of text.split(" ")) {
    if (word.length > remainingCharacterCount) {
      lineCount += 1;
      remainingCharacterCount = charactersPerLine;
    }
    remainingCharacterCount -= word.length + 1;
  }
  return lineCount;
}
