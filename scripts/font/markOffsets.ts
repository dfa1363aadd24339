import { findCollisions } from "./collisions";
import { areWithinDistance, type Point, translateOutline } from "./outline";
import type { Glyph } from "./shaper";

/** A word's glyphs in logical order. `offset` is added to the position that the font gives. */
export type PositioningRule = { glyphId: number; offset: Point | null }[];

type Move = { mark: Glyph; offset: Point };

// Lengths are in font units.
/** More than MIN_CLEARANCE, so that a moved mark is clearly separate at small sizes too. */
const TARGET_CLEARANCE = 45;
const OFFSET_STEP = 10;
const MAX_OFFSET = 120;
/** Vertical offsets cost more, because two stacked vowels would look like a tanwin. */
const VERTICAL_COST_FACTOR = 2;

/** Tanwin, short vowels and sukun. A shadda or hamza stays fixed, because marks attach to it. */
const MOVABLE_MARK = /[\u064B-\u0650\u0652]/;

function getOffsetCost({ x, y }: Point): number {
  return Math.hypot(x, y * VERTICAL_COST_FACTOR);
}

const AXIS_OFFSETS = Array.from(
  { length: (2 * MAX_OFFSET) / OFFSET_STEP + 1 },
  (_, index) => index * OFFSET_STEP - MAX_OFFSET,
);
const OFFSETS_BY_COST = AXIS_OFFSETS.flatMap((x) => AXIS_OFFSETS.map((y) => ({ x, y }))).sort(
  (first, second) => getOffsetCost(first) - getOffsetCost(second),
);

/** Returns the alternatives for `offset`: both `marks` move in opposite directions, or one moves. */
function listMoveSets(marks: Glyph[], offset: Point): Move[][] {
  const oppositeOffset = { x: -offset.x, y: -offset.y };
  return [
    marks.map((mark, index) => ({ mark, offset: index === 0 ? offset : oppositeOffset })),
    ...marks.map((mark) => [{ mark, offset }]),
  ];
}

/** Whether `moves` would put each moved mark TARGET_CLEARANCE from the rest of `glyphs`. */
function hasClearance(moves: Move[], glyphs: Glyph[]): boolean {
  const outlinesByMark = new Map(
    moves.map(({ mark, offset }) => [mark, translateOutline(mark.outline, offset)]),
  );
  return [...outlinesByMark].every(([mark, outline]) =>
    glyphs.every(
      (glyph) =>
        glyph === mark ||
        !areWithinDistance(outline, outlinesByMark.get(glyph) ?? glyph.outline, TARGET_CLEARANCE),
    ),
  );
}

/** Returns the rule that removes every collision from `shapedGlyphs`, or null if they have none. */
export function createPositioningRule(word: string, shapedGlyphs: Glyph[]): PositioningRule | null {
  const glyphs = structuredClone(shapedGlyphs);
  const offsetsByMark = new Map<Glyph, Point>();
  const isMovable = (glyph: Glyph): boolean =>
    MOVABLE_MARK.test(word.charAt(glyph.characterIndex)) && !offsetsByMark.has(glyph);
  // A collision with a fixed glyph comes first, because only one of its glyphs can move.
  const findMarksToMove = (): Glyph[] | undefined =>
    findCollisions(glyphs)
      .map((collision) => collision.filter(isMovable))
      .sort((first, second) => first.length - second.length)[0];

  for (let marks = findMarksToMove(); marks; marks = findMarksToMove()) {
    // Other movable marks are no obstacle: a later iteration moves them if it must.
    const obstacles = glyphs.filter((glyph) => marks.includes(glyph) || !isMovable(glyph));
    const moves = OFFSETS_BY_COST.flatMap((offset) => listMoveSets(marks, offset)).find((moveSet) =>
      hasClearance(moveSet, obstacles),
    );
    if (!moves?.length) {
      throw new Error(`No offset up to ${MAX_OFFSET} units separates the marks of word: ${word}`);
    }
    for (const { mark, offset } of moves) {
      mark.outline = translateOutline(mark.outline, offset);
      offsetsByMark.set(mark, offset);
    }
  }

  if (offsetsByMark.size === 0) return null;
  return glyphs.map((glyph) => ({ glyphId: glyph.id, offset: offsetsByMark.get(glyph) ?? null }));
}
