import { type Outline, sampleOutline, translateOutline } from "./outline";

export type Glyph = {
  id: number;
  /** The index in the text of the character that the glyph was made from. */
  characterIndex: number;
  isMark: boolean;
  /** Relative to the left end of the text's baseline. */
  outline: Outline;
};

export type Shaper = {
  /** Returns the glyphs of Arabic `text` in logical order. */
  shapeText: (text: string) => Glyph[];
  unitsPerEm: number;
  ascender: number;
  descender: number;
};

export async function createShaper(fontData: Uint8Array): Promise<Shaper> {
  // harfbuzzjs uses top-level await, so CommonJS cannot import it statically.
  const harfbuzz = await import("harfbuzzjs");
  const face = new harfbuzz.Face(new harfbuzz.Blob(fontData));
  const font = new harfbuzz.Font(face);

  function shapeText(text: string): Glyph[] {
    const buffer = new harfbuzz.Buffer();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    buffer.setClusterLevel(harfbuzz.ClusterLevel.CHARACTERS);
    harfbuzz.shape(font, buffer);

    let penX = 0;
    return buffer
      .getGlyphInfosAndPositions()
      .map(({ codepoint: id, cluster, xAdvance = 0, xOffset = 0, yOffset = 0 }) => {
        const origin = { x: penX + xOffset, y: yOffset };
        penX += xAdvance;
        return {
          id,
          characterIndex: cluster,
          isMark: face.getGlyphClass(id) === harfbuzz.GlyphClass.MARK,
          outline: translateOutline(sampleOutline(font.glyphToJson(id)), origin),
        };
      })
      .reverse();
  }

  const { ascender, descender } = font.hExtents();
  return { shapeText, unitsPerEm: face.upem, ascender, descender };
}
