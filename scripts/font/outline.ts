import type { SvgPathCommand } from "harfbuzzjs";

/** In font units, of which Amiri has 1,000 per em. The y axis points up. */
export type Point = { x: number; y: number };

/** Points along the contours of a glyph, about SAMPLE_INTERVAL apart. */
export type Outline = Point[];

const SAMPLE_INTERVAL = 8;

function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function sampleQuadraticCurve(start: Point, control: Point, end: Point): Outline {
  const maxLength = measureDistance(start, control) + measureDistance(control, end);
  const sampleCount = Math.ceil(maxLength / SAMPLE_INTERVAL);
  return Array.from({ length: sampleCount }, (_, index) => {
    const t = index / sampleCount;
    const interpolateAxis = (axis: keyof Point): number =>
      (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control[axis] + t ** 2 * end[axis];
    return { x: interpolateAxis("x"), y: interpolateAxis("y") };
  });
}

/** Samples a TrueType path, which has only lines and quadratic curves. */
export function sampleOutline(commands: SvgPathCommand[]): Outline {
  let start = { x: 0, y: 0 };
  return commands.flatMap(({ type, values }) => {
    const [x = 0, y = 0, endX = x, endY = y] = values;
    const end = { x: endX, y: endY };
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    const control = type === "Q" ? { x, y } : midpoint;
    const samples = type === "Q" || type === "L" ? sampleQuadraticCurve(start, control, end) : [];
    start = end;
    return samples;
  });
}

export function translateOutline(outline: Outline, offset: Point): Outline {
  return outline.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
}

/** Whether the contours cross or come closer than `distance`, which must exceed SAMPLE_INTERVAL. */
export function areWithinDistance(first: Outline, second: Outline, distance: number): boolean {
  const xValues = first.map(({ x }) => x);
  const minX = Math.min(...xValues) - distance;
  const maxX = Math.max(...xValues) + distance;
  return second
    .filter(({ x }) => x > minX && x < maxX)
    .some(({ x, y }) =>
      first.some((point) => (point.x - x) ** 2 + (point.y - y) ** 2 < distance ** 2),
    );
}
