import { calculateRevealOffset } from "@/src/domain/revealOffset";

const VIEWPORT = { top: 1000, height: 600 };

test.each([
  ["inside the viewport", { top: 1200, height: 100 }],
  ["that fills the viewport exactly", { top: 1000, height: 600 }],
])("returns null for a target %s", (_, target) => {
  expect(calculateRevealOffset(target, VIEWPORT)).toBeNull();
});

test.each([
  ["below", 2000, 1750],
  ["above", 500, 250],
  ["partly below", 1550, 1300],
])("centers a target %s the viewport", (_, top, expectedOffset) => {
  expect(calculateRevealOffset({ top, height: 100 }, VIEWPORT)).toBe(expectedOffset);
});

test("shows the top of a target that is taller than the viewport, with a margin", () => {
  expect(calculateRevealOffset({ top: 2000, height: 900 }, VIEWPORT)).toBe(1992);
});

test("never scrolls above the content", () => {
  expect(calculateRevealOffset({ top: 20, height: 100 }, VIEWPORT)).toBe(0);
});

test("returns null before the viewport has a height", () => {
  expect(calculateRevealOffset({ top: 2000, height: 100 }, { top: 0, height: 0 })).toBeNull();
});
