import { createContext, use } from "react";

export const FontScaleContext = createContext(1);

/**
 * Returns the system's font scale, up to `maxScale`. Text applies it itself, because Android scales
 * `lineHeight` less than `fontSize`, which would clip vowel marks.
 */
export function useFontScale(maxScale = Infinity): number {
  return Math.min(use(FontScaleContext), maxScale);
}
