import { createContext, use } from "react";

export const FontScaleContext = createContext(1);

/**
 * Returns the system's font scale, up to `maxScale`. Text applies it itself, because Android scales
 * `lineHeight` less than `fontSize`, which would clip vowel marks.
 */
export function useFontScale(maxScale = Infinity): number {
  return Math.min(use(FontScaleContext), maxScale);
}

/** Above this scale, two labels or a label and a badge no longer fit across a small phone. */
const LARGE_TEXT_SCALE = 1.2;

export function useIsTextLarge(): boolean {
  return useFontScale() > LARGE_TEXT_SCALE;
}
